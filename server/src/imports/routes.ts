import multipart from '@fastify/multipart';
import Type from 'typebox';
import type {ServerContext} from '../core/context';
import {createNotFoundError} from '../core/errors';
import type {HttpServer} from '../core/feature';
import {
  IdParamsSchema,
  NullableIdSchema,
  NullableIntegerSchema,
  NullableStringSchema,
  UuidSchema,
} from '../core/schemas';
import {updatePendingImport} from './ImportReport';
import {receiveImport} from './receiveImport';
import {deleteUpload} from './runImport';

const RECENT_IMPORT_COUNT = 20;

const RemarksSchema = Type.Array(
  Type.Object({title: Type.String(), reason: Type.String()}),
);

const ImportSchema = Type.Object({
  id: UuidSchema,
  spaceId: UuidSchema,
  folderId: NullableIdSchema,
  fileName: Type.String(),
  createdAt: Type.String(),
  status: Type.Enum(['pending', 'done', 'failed', 'cancelled']),
  totalCount: NullableIntegerSchema,
  processedCount: Type.Integer(),
  importedCount: Type.Integer(),
  skippedCount: Type.Integer(),
  failures: RemarksSchema,
  adaptations: RemarksSchema,
  errorMessage: NullableStringSchema,
});

/** Adds the multipart parser to `server`, which should be a scope of its own. */
export async function registerImportRoutes(
  server: HttpServer,
  context: ServerContext,
): Promise<void> {
  const {db} = context;
  const response = {200: ImportSchema};
  const selectImports = (userId: string) =>
    db.selectFrom('imports').selectAll().where('userId', '=', userId);
  const getImport = (userId: string, id: string) =>
    selectImports(userId)
      .where('id', '=', id)
      .executeTakeFirstOrThrow(() =>
        createNotFoundError('This import no longer exists.'),
      );
  await server.register(multipart);

  server.post(
    '/imports',
    {
      schema: {
        summary: 'Start an import',
        description:
          'A multipart form with `spaceId` and `file`, and optionally `folderId`.',
        response,
      },
    },
    request => receiveImport(context, request),
  );

  server.get(
    '/imports',
    {
      schema: {
        summary: "List the caller's recent imports",
        response: {200: Type.Object({imports: Type.Array(ImportSchema)})},
      },
    },
    async ({session}) => ({
      imports: await selectImports(session.userId)
        .orderBy('createdAt', 'desc')
        .limit(RECENT_IMPORT_COUNT)
        .execute(),
    }),
  );

  server.get(
    '/imports/:id',
    {
      schema: {
        summary: "Read an import's progress and summary",
        params: IdParamsSchema,
        response,
      },
    },
    ({session, params}) => getImport(session.userId, params.id),
  );

  server.post(
    '/imports/:id/cancel',
    {
      schema: {
        summary: 'Stop an import, keeping the notes saved so far',
        params: IdParamsSchema,
        response,
      },
    },
    async ({session, params}) => {
      const {id, storageKey} = await getImport(session.userId, params.id);
      await updatePendingImport(db, id).set({status: 'cancelled'}).execute();
      await deleteUpload(context, storageKey);
      return getImport(session.userId, id);
    },
  );
}
