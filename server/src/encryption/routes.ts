import Type, {type Static, type TSchema} from 'typebox';
import type {ServerContext} from '../core/context';
import type {DatabaseTransaction} from '../core/database';
import type {HttpServer} from '../core/feature';
import {commitChange} from '../core/http/commitChange';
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

export function registerEncryptionRoutes(
  server: HttpServer,
  context: ServerContext,
): void {
  const {db} = context;

  function registerNoteChange<Schema extends TSchema>(
    {
      method,
      url,
      ...schema
    }: {method: 'POST' | 'PUT'; url: string; summary: string; body: Schema},
    applyChange: (
      context: ServerContext,
      transaction: DatabaseTransaction,
      actor: NoteActor,
      request: Static<Schema>,
    ) => Promise<void>,
  ) {
    server.route<{Params: {id: string}; Body: unknown}>({
      method,
      url,
      schema: {
        ...schema,
        params: IdParamsSchema,
        response: {200: EmptyResponseSchema},
      },
      handler: ({session: {userId}, params, body}) =>
        commitChange(db, transaction =>
          applyChange(
            context,
            transaction,
            {noteId: params.id, userId},
            body as Static<Schema>,
          ),
        ),
    });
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
      return {readers: await listReaders(db, session.userId, {id, spaceId})};
    },
  );

  registerNoteChange(
    {
      method: 'POST',
      url: '/notes/:id/encrypt',
      summary: 'Encrypt a note and erase its plaintext and history',
      body: EncryptNoteRequestSchema,
    },
    encryptNote,
  );
  registerNoteChange(
    {
      method: 'POST',
      url: '/notes/:id/decrypt',
      summary: 'Remove the encryption of a note and erase its history',
      body: DecryptNoteRequestSchema,
    },
    decryptNote,
  );
  registerNoteChange(
    {
      method: 'PUT',
      url: '/notes/:id/cipher',
      summary: 'Save an encrypted note',
      body: SaveCipherRequestSchema,
    },
    saveCipher,
  );
  registerNoteChange(
    {
      method: 'POST',
      url: '/notes/:id/recipients',
      summary: 'Give a reader the key of an encrypted note',
      body: Type.Object({
        ...RecipientSchema.properties,
        keyId: NoteCipherSchema.properties.keyId,
      }),
    },
    (_context, ...parameters) => addRecipient(...parameters),
  );
}
