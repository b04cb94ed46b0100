import multipart from '@fastify/multipart';
import type {StagedFileResponse} from '@inkleaf/model/encryptionProtocol';
import type {FastifyRequest} from 'fastify';
import Type from 'typebox';
import {authorizeAttachment} from '../attachments/access';
import {scheduleBlobDeletion} from '../attachments/blobDeletion';
import {MAX_CIPHER_LENGTH} from '../attachments/schemas';
import {stageFile, type StagedFile} from '../attachments/stageFile';
import {getTimestamp} from '../core/clock';
import type {ServerContext} from '../core/context';
import type {HttpServer} from '../core/feature';
import {
  createFormError,
  discardRequestBody,
  getPartFileName,
  translateFormErrors,
} from '../core/http/multipart';
import {IdParamsSchema} from '../core/schemas';
import {lockNoteRows} from '../notes/lockNotes';
import {authorizeNote} from '../policy/authorization';

async function receiveFile(
  context: ServerContext,
  request: FastifyRequest,
): Promise<StagedFile> {
  const part = await request
    .file({
      limits: {
        fileSize: Infinity,
        files: 1,
        fields: 1,
        fieldSize: MAX_CIPHER_LENGTH,
      },
    })
    .catch(() => undefined);
  const [cipherField] = [part?.fields.cipher].flat();
  if (
    !part ||
    (cipherField &&
      (cipherField.type !== 'field' || cipherField.valueTruncated))
  ) {
    throw createFormError(
      `send one file, after a cipher of at most ${MAX_CIPHER_LENGTH} characters`,
    );
  }
  return stageFile(context, {
    userId: request.session.userId,
    content: translateFormErrors(part.file),
    fileName: getPartFileName(part),
    mime: part.mimetype,
    cipher: cipherField && String(cipherField.value),
  });
}

async function stageConvertedFile(
  context: ServerContext,
  request: FastifyRequest,
  attachmentId: string,
): Promise<StagedFileResponse> {
  const {db, clock} = context;
  const {userId} = request.session;
  const {noteId} = await authorizeAttachment(
    db,
    userId,
    {id: attachmentId},
    'read',
  );
  await authorizeNote(db, userId, noteId, 'encrypt');
  const file = await receiveFile(context, request);
  await db.transaction().execute(async transaction => {
    await lockNoteRows(transaction, [noteId]);
    await authorizeAttachment(transaction, userId, {id: attachmentId}, 'edit');
    const replaced = await transaction
      .deleteFrom('stagedFiles')
      .where('attachmentId', '=', attachmentId)
      .returning('file')
      .executeTakeFirst();
    if (replaced) {
      await scheduleBlobDeletion(
        context,
        transaction,
        replaced.file.storageKey,
      );
    }
    await transaction
      .insertInto('stagedFiles')
      .values({attachmentId, file, createdAt: getTimestamp(clock)})
      .execute();
  });
  return {storageKey: file.storageKey};
}

/** Adds the multipart parser to `server`, which should be a scope of its own. */
export async function registerStagingRoute(
  server: HttpServer,
  context: ServerContext,
): Promise<void> {
  await server.register(multipart);
  server.post(
    '/attachments/:id/staged',
    {
      schema: {
        summary:
          'Upload the encrypted or decrypted content of a file, for the conversion of its note',
        description:
          'A multipart form with `file`, preceded by `cipher` if the file is encrypted.',
        params: IdParamsSchema,
        response: {200: Type.Object({storageKey: Type.String()})},
      },
    },
    request =>
      stageConvertedFile(context, request, request.params.id).finally(() =>
        discardRequestBody(request),
      ),
  );
}
