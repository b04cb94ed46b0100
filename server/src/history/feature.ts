import type {
  HistoryResponse,
  VersionContent,
} from '@inkleaf/model/historyProtocol';
import Type from 'typebox';
import type {Session} from '../auth/sessions';
import type {ServerContext} from '../core/context';
import type {Queryable} from '../core/database';
import type {ServerFeature} from '../core/feature';
import {
  IdParamsSchema,
  NullableIntegerSchema,
  NullableStringSchema,
  UuidSchema,
} from '../core/schemas';
import {
  BlocksResponseSchema,
  FormatSchema,
  VersionSchema,
} from '../notes/schemas';
import {writeSnapshots} from '../notes/snapshot/writeSnapshots';
import {authorizeNote, type NoteAccess} from '../policy/authorization';
import {readHistory, readVersionContent} from './readHistory';
import {recordHistory} from './recordHistory';
import {historyMigration} from './tables';

const ConflictCopySchema = Type.Object({
  version: Type.Integer(),
  fieldName: Type.String(),
  value: Type.Unknown({description: 'The text with its marks'}),
  text: Type.String(),
  authorId: UuidSchema,
  displacedBy: UuidSchema,
  createdAt: Type.String(),
});

const HistorySchema = Type.Unsafe<HistoryResponse>(
  Type.Object({
    versions: Type.Array(
      Type.Object({
        version: Type.Integer(),
        authorIds: Type.Array(UuidSchema),
        startedAt: Type.String(),
        endedAt: Type.String(),
      }),
    ),
    conflictCopies: Type.Array(
      Type.Object({
        id: Type.String(),
        blockId: NullableStringSchema,
        blockType: NullableStringSchema,
        copies: Type.Array(ConflictCopySchema),
      }),
    ),
    authors: Type.Array(
      Type.Object({id: UuidSchema, displayName: Type.String()}),
    ),
    nextBefore: NullableIntegerSchema,
  }),
);

const VersionContentSchema = Type.Unsafe<VersionContent>(
  Type.Object({
    version: Type.Integer(),
    title: Type.String(),
    format: FormatSchema,
    blocks: BlocksResponseSchema,
    cipher: Type.Optional(Type.String()),
  }),
);

/** Records the note's newest ops in its history, then authorizes and runs `read` in one database snapshot. */
async function queryCurrentHistory<Result>(
  context: ServerContext,
  {userId}: Session,
  noteId: string,
  read: (db: Queryable, access: NoteAccess) => Promise<Result>,
): Promise<Result> {
  const {db} = context;
  await authorizeNote(db, userId, noteId, 'read');
  await db
    .transaction()
    .execute(transaction => writeSnapshots(context, transaction, [noteId]));
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async transaction =>
      read(
        transaction,
        await authorizeNote(transaction, userId, noteId, 'read'),
      ),
    );
}

export const historyFeature: ServerFeature = {
  migrations: {'016_history': historyMigration},
  registerFeature(server, context) {
    context.hooks.addHandler('snapshotsWritten', (transaction, {loadedNotes}) =>
      recordHistory(context, transaction, loadedNotes),
    );

    server.get(
      '/notes/:id/history',
      {
        schema: {
          summary: 'List the versions and conflict copies of a note',
          params: IdParamsSchema,
          querystring: Type.Object({before: Type.Optional(VersionSchema)}),
          response: {200: HistorySchema},
        },
      },
      ({session, params, query}) =>
        queryCurrentHistory(context, session, params.id, (db, access) =>
          readHistory(db, access, query.before),
        ),
    );

    server.get(
      '/notes/:id/history/:version',
      {
        schema: {
          summary: 'Read a version of a note',
          params: Type.Object({id: UuidSchema, version: VersionSchema}),
          response: {200: VersionContentSchema},
        },
      },
      ({session, params}) =>
        queryCurrentHistory(context, session, params.id, (db, access) =>
          readVersionContent(db, access, params.version),
        ),
    );
  },
};
