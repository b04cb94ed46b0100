import type {ServerContext} from '../core/context';
import type {HttpServer} from '../core/feature';
import {IdParamsSchema} from '../core/schemas';
import {authorizeNote} from '../policy/authorization';
import {createNote} from './createNote';
import {getNote} from './loadNotes';
import {getNoteDelta} from './opLog';
import {parseNewNote} from './parseNewNote';
import {addProjections} from './projectNote';
import {
  CreateNoteRequestSchema,
  NoteSchema,
  SubmitOpsRequestSchema,
  SubmitOpsResponseSchema,
  UpdateNoteRequestSchema,
} from './schemas';
import {updateNote} from './updateNote';

export function registerNoteRoutes(
  server: HttpServer,
  context: ServerContext,
): void {
  const {db} = context;

  server.post(
    '/notes',
    {
      schema: {
        summary: 'Create a note',
        body: CreateNoteRequestSchema,
        response: {200: NoteSchema},
      },
    },
    async ({session, body}) => {
      const newNote = parseNewNote(body);
      const note = await db
        .transaction()
        .execute(transaction =>
          createNote(context, transaction, session.userId, newNote),
        );
      return addProjections(context, note);
    },
  );

  server.get(
    '/notes/:id',
    {
      schema: {
        summary: 'Read a note',
        params: IdParamsSchema,
        response: {200: NoteSchema},
      },
    },
    async ({session, params}) => {
      // Authorize last, so that the response holds no op that was committed after a revocation.
      const note = await getNote(db, params.id);
      await authorizeNote(db, session.userId, params.id, 'read');
      return addProjections(context, note);
    },
  );

  server.patch(
    '/notes/:id',
    {
      schema: {
        summary: 'Move or pin a note, or mark it as a template',
        params: IdParamsSchema,
        body: UpdateNoteRequestSchema,
        response: {200: NoteSchema},
      },
    },
    async ({session, params, body}) => {
      const note = await db.transaction().execute(async transaction => {
        await updateNote(context, transaction, session.userId, params.id, body);
        return getNote(transaction, params.id);
      });
      return addProjections(context, note);
    },
  );

  server.post(
    '/notes/:id/ops',
    {
      schema: {
        summary: 'Merge ops into a note',
        params: IdParamsSchema,
        body: SubmitOpsRequestSchema,
        response: {200: SubmitOpsResponseSchema},
      },
    },
    async ({
      session: {userId},
      params: {id: noteId},
      body: {clientId, epoch, knownVersion, ops},
    }) => {
      const {
        state,
        ops: recentOps,
        historyFloor,
        conflictCopies,
        deletedAt,
      } = await server.opWriter.commitOps({
        noteId,
        userId,
        clientId,
        epoch,
        ops,
      });
      const delta =
        knownVersion === undefined
          ? {version: state.version}
          : await getNoteDelta(db, {
              noteId,
              state,
              knownVersion,
              historyFloor,
              recentOps,
            });
      return {...delta, conflictCount: conflictCopies.length, deletedAt};
    },
  );
}
