import {isBodyEmpty} from '@inkleaf/model/projections';
import {sql, type SqlBool} from 'kysely';
import Type from 'typebox';
import type {ServerContext} from '../core/context';
import {HttpError} from '../core/errors';
import type {HttpServer} from '../core/feature';
import {EmptyResponseSchema, IdParamsSchema, UuidSchema} from '../core/schemas';
import {isAnyOf} from '../utils/sqlConditions';
import {getNote, type NoteWithBlocks} from '../notes/loadNotes';
import {lockNotes} from '../notes/lockNotes';
import {addProjections} from '../notes/projectNote';
import {NoteSchema} from '../notes/schemas';
import {authorizeNote, authorizeSpace} from '../policy/authorization';
import {purgeNoteBatch, purgeNotes} from './purge';
import {restoreNote, trashNotes} from './trashNotes';

const DELETION_SCHEMA = {
  params: IdParamsSchema,
  response: {200: EmptyResponseSchema},
};

const EmptyTrashSchema = Type.Object({
  noteIds: Type.Optional(
    Type.Array(UuidSchema, {
      description:
        'Limits the deletion to the notes that the user saw in Trash',
    }),
  ),
});

/** An editor may purge such a note, since it never had content. */
function isBlankNoteOf(note: NoteWithBlocks, userId: string): boolean {
  return (
    note.createdBy === userId &&
    note.version === 0 &&
    !note.encrypted &&
    note.title === '' &&
    isBodyEmpty(note.blocks)
  );
}

export function registerTrashRoutes(
  server: HttpServer,
  context: ServerContext,
): void {
  const {db} = context;

  server.delete(
    '/notes/:id',
    {schema: {summary: 'Move a note to Trash', ...DELETION_SCHEMA}},
    ({session, params: {id}}) =>
      db.transaction().execute(async transaction => {
        const [note] = await lockNotes(transaction, [id]);
        if (note) {
          await authorizeNote(transaction, session.userId, id, 'trash');
          await trashNotes(context, transaction, isAnyOf('id', [id]));
        }
        return {};
      }),
  );

  server.post(
    '/notes/:id/restore',
    {
      schema: {
        summary: 'Restore a note from Trash',
        params: IdParamsSchema,
        response: {200: NoteSchema},
      },
    },
    async ({session, params: {id}}) => {
      const note = await db.transaction().execute(async transaction => {
        await lockNotes(transaction, [id]);
        await authorizeNote(transaction, session.userId, id, 'restore');
        await restoreNote(transaction, id);
        return getNote(transaction, id);
      });
      return addProjections(context, note);
    },
  );

  server.delete(
    '/trash/:id',
    {
      schema: {
        summary: 'Delete a note in Trash permanently',
        ...DELETION_SCHEMA,
      },
    },
    ({session, params: {id}}) =>
      db.transaction().execute(async transaction => {
        const [note] = await lockNotes(transaction, [id]);
        if (note) {
          const {userId} = session;
          const isOwnBlankNote = isBlankNoteOf(
            await getNote(transaction, id),
            userId,
          );
          await authorizeNote(
            transaction,
            userId,
            id,
            isOwnBlankNote ? 'trash' : 'purge',
          );
          if (note.deletedAt === null) {
            throw new HttpError(
              409,
              'note_not_trashed',
              'This note is not in Trash.',
            );
          }
          await purgeNoteBatch(context, transaction, isAnyOf('id', [id]));
        }
        return {};
      }),
  );

  server.delete(
    '/spaces/:id/trash',
    {
      schema: {
        summary: 'Empty the Trash of a space',
        body: EmptyTrashSchema,
        ...DELETION_SCHEMA,
      },
    },
    async ({session, params, body}) => {
      await authorizeSpace(db, session.userId, params.id, 'emptyTrash');
      const isListed = body.noteIds ? isAnyOf('id', body.noteIds) : true;
      await purgeNotes(
        context,
        sql<SqlBool>`space_id = ${params.id} AND deleted_at IS NOT NULL AND ${isListed}`,
      );
      return {};
    },
  );
}
