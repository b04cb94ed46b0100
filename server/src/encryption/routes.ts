import Type from 'typebox';
import type {Session} from '../auth/sessions';
import type {ServerContext} from '../core/context';
import type {DatabaseTransaction} from '../core/database';
import type {HttpServer} from '../core/feature';
import {EmptyResponseSchema, IdParamsSchema} from '../core/schemas';
import {authorizeNote} from '../policy/authorization';
import {setCertificate} from './certificates';
import {decryptNote, encryptNote} from './convertNote';
import {addRecipient, listReaders, type NoteActor} from './recipients';
import {saveCipher} from './saveCipher';
import {
  DecryptNoteRequestSchema,
  EncryptNoteRequestSchema,
  NoteCipherSchema,
  ReadersResponseSchema,
  RecipientSchema,
  SaveCipherRequestSchema,
  SetCertificateRequestSchema,
} from './schemas';

const NOTE_CHANGE_SCHEMA = {
  params: IdParamsSchema,
  response: {200: EmptyResponseSchema},
};

export function registerEncryptionRoutes(
  server: HttpServer,
  context: ServerContext,
): void {
  const {db} = context;

  async function changeNote(
    {session, params}: {session: Session; params: {id: string}},
    applyChange: (
      transaction: DatabaseTransaction,
      actor: NoteActor,
    ) => Promise<void>,
  ) {
    await db
      .transaction()
      .execute(transaction =>
        applyChange(transaction, {noteId: params.id, userId: session.userId}),
      );
    return {};
  }

  server.put(
    '/account/certificate',
    {
      schema: {
        summary: 'Store the public key and the wrapped private key',
        body: SetCertificateRequestSchema,
        response: {200: EmptyResponseSchema},
      },
    },
    async ({session, body}) => {
      await setCertificate(context, session, body);
      return {};
    },
  );

  server.get(
    '/notes/:id/readers',
    {
      schema: {
        summary: 'List the people who can reach a note, with their public keys',
        params: IdParamsSchema,
        response: {200: ReadersResponseSchema},
      },
    },
    async ({session, params: {id}}) => {
      const {spaceId} = await authorizeNote(db, session.userId, id, 'read');
      return {readers: await listReaders(db, {id, spaceId})};
    },
  );

  server.post(
    '/notes/:id/encrypt',
    {
      schema: {
        ...NOTE_CHANGE_SCHEMA,
        summary: 'Encrypt a note and erase its plaintext and history',
        body: EncryptNoteRequestSchema,
      },
    },
    request =>
      changeNote(request, (transaction, actor) =>
        encryptNote(context, transaction, actor, request.body),
      ),
  );

  server.post(
    '/notes/:id/decrypt',
    {
      schema: {
        ...NOTE_CHANGE_SCHEMA,
        summary: 'Remove the encryption of a note and erase its history',
        body: DecryptNoteRequestSchema,
      },
    },
    request =>
      changeNote(request, (transaction, actor) =>
        decryptNote(context, transaction, actor, request.body),
      ),
  );

  server.put(
    '/notes/:id/cipher',
    {
      schema: {
        ...NOTE_CHANGE_SCHEMA,
        summary: 'Save an encrypted note',
        body: SaveCipherRequestSchema,
      },
    },
    request =>
      changeNote(request, (transaction, actor) =>
        saveCipher(context, transaction, actor, request.body),
      ),
  );

  server.post(
    '/notes/:id/recipients',
    {
      schema: {
        ...NOTE_CHANGE_SCHEMA,
        summary: 'Give a reader the key of an encrypted note',
        body: Type.Object({
          ...RecipientSchema.properties,
          keyId: NoteCipherSchema.properties.keyId,
        }),
      },
    },
    request =>
      changeNote(request, (transaction, actor) =>
        addRecipient(transaction, actor, request.body),
      ),
  );
}
