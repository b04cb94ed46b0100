import Type from 'typebox';
import type {ServerContext} from '../core/context';
import type {HttpServer} from '../core/feature';
import {IdParamsSchema} from '../core/schemas';
import {authorizeNote} from '../policy/authorization';
import {
  createComment,
  deleteComment,
  editComment,
  setThreadResolved,
} from './comments';
import {
  CommentSchema,
  ContentRequestSchema,
  CreateCommentRequestSchema,
} from './schemas';
import {COMMENT_COLUMNS} from './tables';

const COMMENT_ROUTE_SCHEMA = {
  params: IdParamsSchema,
  response: {200: CommentSchema},
};

export function registerCommentRoutes(
  server: HttpServer,
  context: ServerContext,
): void {
  const {db} = context;

  server.get(
    '/notes/:id/comments',
    {
      schema: {
        summary: 'List the comments of a note, oldest first',
        params: IdParamsSchema,
        response: {200: Type.Object({comments: Type.Array(CommentSchema)})},
      },
    },
    async ({session, params}) => {
      await authorizeNote(db, session.userId, params.id, 'read');
      const comments = await db
        .selectFrom('comments')
        .select(COMMENT_COLUMNS)
        .where('noteId', '=', params.id)
        .orderBy('createdAt')
        .execute();
      return {comments};
    },
  );

  server.post(
    '/notes/:id/comments',
    {
      schema: {
        ...COMMENT_ROUTE_SCHEMA,
        summary: 'Start a thread or reply to one',
        body: CreateCommentRequestSchema,
      },
    },
    ({session: {userId}, params: {id: noteId}, body}) =>
      db
        .transaction()
        .execute(transaction =>
          createComment(context, transaction, {userId, noteId}, body),
        ),
  );

  server.patch(
    '/comments/:id',
    {
      schema: {
        ...COMMENT_ROUTE_SCHEMA,
        summary: 'Edit your own comment',
        body: ContentRequestSchema,
      },
    },
    ({session: {userId}, params: {id: commentId}, body}) =>
      db
        .transaction()
        .execute(transaction =>
          editComment(context, transaction, {userId, commentId}, body),
        ),
  );

  server.delete(
    '/comments/:id',
    {
      schema: {
        ...COMMENT_ROUTE_SCHEMA,
        summary: 'Erase your own comment; its replies stay',
      },
    },
    ({session: {userId}, params: {id: commentId}}) =>
      db
        .transaction()
        .execute(transaction =>
          deleteComment(context, transaction, {userId, commentId}),
        ),
  );

  server.put(
    '/comments/:id/resolved',
    {
      schema: {
        ...COMMENT_ROUTE_SCHEMA,
        summary: 'Resolve or reopen the thread of a comment',
        body: Type.Object({resolved: Type.Boolean()}),
      },
    },
    ({session: {userId}, params: {id: commentId}, body}) =>
      db
        .transaction()
        .execute(transaction =>
          setThreadResolved(transaction, {userId, commentId}, body.resolved),
        ),
  );
}
