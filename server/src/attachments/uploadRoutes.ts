import multipart from '@fastify/multipart';
import type {ServerContext} from '../core/context';
import type {HttpServer} from '../core/feature';
import {createFormError} from '../core/http/multipart';
import {IdParamsSchema} from '../core/schemas';
import {authorizeAttachment} from './access';
import {receiveUpload} from './receiveUpload';
import {checkReplacement, replaceAttachment} from './replaceAttachment';
import {AttachmentSchema} from './schemas';
import {checkNewAttachment, insertAttachment} from './storeAttachment';

const UPLOAD_SCHEMA = {
  description:
    'A multipart form with `noteId` and `file`, and optionally `id` (an idempotency key) and `cipher`.',
  response: {200: AttachmentSchema},
};

/** Adds the multipart parser to `server`, which should be a scope of its own. */
export async function registerUploadRoutes(
  server: HttpServer,
  context: ServerContext,
): Promise<void> {
  const {db} = context;
  await server.register(multipart);

  server.post(
    '/attachments',
    {schema: {summary: 'Add a file to a note', ...UPLOAD_SCHEMA}},
    request => {
      const {userId} = request.session;
      return receiveUpload(context, request, {
        checkFields: async ({id, noteId, cipher}) =>
          noteId
            ? checkNewAttachment(db, {id, noteId, userId}, cipher)
            : undefined,
        commitFile(transaction, {id, noteId}, file) {
          if (!noteId) {
            throw createFormError('noteId is missing');
          }
          return insertAttachment(
            context,
            transaction,
            {id, noteId, userId},
            file,
          );
        },
      });
    },
  );

  server.post(
    '/attachments/:id/replace',
    {
      schema: {
        summary: 'Upload a new version of a file',
        params: IdParamsSchema,
        ...UPLOAD_SCHEMA,
      },
    },
    async request => {
      const {userId} = request.session;
      const {id, noteId} = await authorizeAttachment(
        db,
        userId,
        request.params,
        'edit',
      );
      return receiveUpload(context, request, {
        checkFields: ({id: uploadId, cipher}) =>
          checkReplacement(db, {id, noteId, userId, uploadId}, cipher),
        commitFile: (transaction, {id: uploadId}, file) =>
          replaceAttachment(
            context,
            transaction,
            {id, noteId, userId, uploadId},
            file,
          ),
      });
    },
  );
}
