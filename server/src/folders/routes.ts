import {createId} from '@inkleaf/model/ids';
import Type from 'typebox';
import type {ServerContext} from '../core/context';
import type {HttpServer} from '../core/feature';
import {commitChange} from '../core/http/commitChange';
import {
  EmptyResponseSchema,
  IdParamsSchema,
  NullableIdSchema,
  NullableStringSchema,
  UuidSchema,
} from '../core/schemas';
import {createFolder, deleteFolder, updateFolder} from './folders';

const SortSchema = Type.Integer({format: 'int32'});
const PolicySchema = Type.Enum(['reject', 'rename']);

const FolderSchema = Type.Object({
  id: UuidSchema,
  spaceId: UuidSchema,
  parentId: NullableIdSchema,
  name: Type.String(),
  depth: Type.Integer(),
  sort: SortSchema,
  propertiesChangedAt: Type.Optional(NullableStringSchema),
});

const CreateFolderSchema = Type.Object({
  id: Type.Optional(UuidSchema),
  spaceId: UuidSchema,
  parentId: Type.Optional(NullableIdSchema),
  name: Type.String(),
  onNameConflict: Type.Optional(PolicySchema),
});

const UpdateFolderSchema = Type.Partial(
  Type.Object({
    parentId: NullableIdSchema,
    name: Type.String(),
    sort: SortSchema,
    onNameConflict: PolicySchema,
  }),
);

export function registerFolderRoutes(
  server: HttpServer,
  context: ServerContext,
): void {
  const {db} = context;

  server.post(
    '/folders',
    {
      schema: {
        summary: 'Create a folder',
        body: CreateFolderSchema,
        response: {200: FolderSchema},
      },
    },
    ({session, body}) =>
      db.transaction().execute(transaction =>
        createFolder(transaction, session.userId, {
          id: createId(),
          parentId: null,
          ...body,
        }),
      ),
  );

  server.patch(
    '/folders/:id',
    {
      schema: {
        summary: 'Rename or move a folder',
        params: IdParamsSchema,
        body: UpdateFolderSchema,
        response: {200: FolderSchema},
      },
    },
    ({session, params, body}) =>
      db
        .transaction()
        .execute(transaction =>
          updateFolder(transaction, session.userId, params.id, body),
        ),
  );

  server.delete(
    '/folders/:id',
    {
      schema: {
        summary: 'Delete a folder and move its notes to Trash',
        params: IdParamsSchema,
        response: {200: EmptyResponseSchema},
      },
    },
    ({session, params}) =>
      commitChange(db, transaction =>
        deleteFolder(context, transaction, session.userId, params.id),
      ),
  );
}
