import {THEME_NAMES} from '@inkleaf/model/entities';
import {createId} from '@inkleaf/model/ids';
import Type from 'typebox';
import type {ServerContext} from '../core/context';
import type {HttpServer} from '../core/feature';
import {commitChange} from '../core/http/commitChange';
import {EmptyResponseSchema, IdParamsSchema, UuidSchema} from '../core/schemas';
import {
  createGroup,
  deleteGroup,
  listDeletedGroups,
  restoreGroup,
  updateGroup,
} from './groups';

const ThemeSchema = Type.Enum(THEME_NAMES);
const GROUP_PROPERTIES = {name: Type.String(), theme: ThemeSchema};

const SpaceSchema = Type.Object({
  id: UuidSchema,
  type: Type.Enum(['personal', 'group']),
  ...GROUP_PROPERTIES,
  ownerId: UuidSchema,
  inboxAddress: Type.String(),
  createdAt: Type.String(),
});

const CreateGroupSchema = Type.Object({
  id: Type.Optional(UuidSchema),
  name: Type.String(),
  theme: Type.Optional(ThemeSchema),
});

const DeletedGroupSchema = Type.Object({
  id: UuidSchema,
  ...GROUP_PROPERTIES,
  deletedAt: Type.String(),
});

export function registerGroupRoutes(
  server: HttpServer,
  context: ServerContext,
): void {
  const {db} = context;

  server.post(
    '/spaces',
    {
      schema: {
        summary: 'Create a group',
        body: CreateGroupSchema,
        response: {200: SpaceSchema},
      },
    },
    ({session, body}) =>
      db.transaction().execute(transaction =>
        createGroup(context, transaction, session.userId, {
          id: createId(),
          ...body,
        }),
      ),
  );

  server.patch(
    '/spaces/:id',
    {
      schema: {
        summary: 'Rename a group or change its theme',
        params: IdParamsSchema,
        body: Type.Partial(Type.Object(GROUP_PROPERTIES)),
        response: {200: SpaceSchema},
      },
    },
    ({session, params: {id}, body}) =>
      db
        .transaction()
        .execute(transaction =>
          updateGroup(context, transaction, session.userId, {...body, id}),
        ),
  );

  server.delete(
    '/spaces/:id',
    {
      schema: {
        summary: 'Delete a group, which stays recoverable for 30 days',
        params: IdParamsSchema,
        response: {200: EmptyResponseSchema},
      },
    },
    ({session, params}) =>
      commitChange(db, transaction =>
        deleteGroup(context, transaction, session.userId, params.id),
      ),
  );

  server.get(
    '/spaces/deleted',
    {
      schema: {
        summary: 'List the deleted groups that the user can recover',
        response: {200: Type.Object({groups: Type.Array(DeletedGroupSchema)})},
      },
    },
    async ({session}) => ({
      groups: await listDeletedGroups(context, session.userId),
    }),
  );

  server.post(
    '/spaces/:id/restore',
    {
      schema: {
        summary: 'Recover a deleted group',
        params: IdParamsSchema,
        response: {200: SpaceSchema},
      },
    },
    ({session, params}) =>
      db
        .transaction()
        .execute(transaction =>
          restoreGroup(context, transaction, session.userId, params.id),
        ),
  );
}
