import {sql} from 'kysely';
import Type from 'typebox';
import type {ServerContext} from '../core/context';
import type {DatabaseTransaction} from '../core/database';
import {HttpError} from '../core/errors';
import type {HttpServer} from '../core/feature';
import {EmptyResponseSchema, IdParamsSchema, UuidSchema} from '../core/schemas';
import {lockNoteRows} from '../notes/lockNotes';
import {VersionSchema} from '../notes/schemas';
import {isAnyOf} from '../utils/sqlConditions';
import {authorizeVersions} from './access';
import {deleteAttachments, deleteVersions} from './deleteAttachments';
import {toAttachment} from './queries';
import {AttachmentSchema} from './schemas';
import {copyAttachment} from './storeAttachment';

/** Locks the attachment's note. Returns the version numbers that `userId` may delete, newest first. */
async function lockDeletableVersions(
  transaction: DatabaseTransaction,
  userId: string,
  attachmentId: string,
): Promise<number[]> {
  const attachment = await transaction
    .selectFrom('attachments')
    .select('noteId')
    .where('id', '=', attachmentId)
    .executeTakeFirst();
  if (!attachment) {
    return [];
  }
  await lockNoteRows(transaction, [attachment.noteId]);
  const rows = await authorizeVersions(
    transaction,
    userId,
    attachmentId,
    'edit',
  );
  return rows.map(row => row.version);
}

export function registerManagementRoutes(
  server: HttpServer,
  context: ServerContext,
): void {
  const {db} = context;

  server.post(
    '/attachments/:id/copy',
    {
      schema: {
        summary: 'Copy a file to another note',
        params: IdParamsSchema,
        body: Type.Object({id: UuidSchema, noteId: UuidSchema}),
        response: {200: AttachmentSchema},
      },
    },
    ({session, params, body}) =>
      copyAttachment(context, session.userId, params.id, body),
  );

  server.get(
    '/attachments/:id/versions',
    {
      schema: {
        summary: 'List the versions of a file',
        params: IdParamsSchema,
        response: {200: Type.Object({versions: Type.Array(AttachmentSchema)})},
      },
    },
    async ({session, params}) => {
      const rows = await authorizeVersions(
        db,
        session.userId,
        params.id,
        'read',
      );
      return {versions: rows.map(toAttachment)};
    },
  );

  server.delete(
    '/attachments/:id/versions/:version',
    {
      schema: {
        summary: 'Delete an earlier version of a file',
        params: Type.Object({id: UuidSchema, version: VersionSchema}),
        response: {200: EmptyResponseSchema},
      },
    },
    ({session, params: {id, version}}) =>
      db.transaction().execute(async transaction => {
        const versions = await lockDeletableVersions(
          transaction,
          session.userId,
          id,
        );
        if (version === versions[0]) {
          throw new HttpError(
            409,
            'current_version',
            'This is the newest version. Delete the file instead.',
          );
        }
        if (versions.includes(version)) {
          await deleteVersions(
            context,
            transaction,
            sql`attachment_id = ${id} AND version = ${version}`,
          );
        }
        return {};
      }),
  );

  server.delete(
    '/attachments/:id',
    {
      schema: {
        summary: 'Delete a file and its versions permanently',
        params: IdParamsSchema,
        response: {200: EmptyResponseSchema},
      },
    },
    ({session, params: {id}}) =>
      db.transaction().execute(async transaction => {
        const versions = await lockDeletableVersions(
          transaction,
          session.userId,
          id,
        );
        if (versions.length > 0) {
          await deleteAttachments(context, transaction, isAnyOf('id', [id]));
        }
        return {};
      }),
  );
}
