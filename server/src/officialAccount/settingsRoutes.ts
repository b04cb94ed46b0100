import Type from 'typebox';
import type {ServerContext} from '../core/context';
import {createNotFoundError} from '../core/errors';
import type {HttpServer} from '../core/feature';
import {commitChange} from '../core/http/commitChange';
import {
  EmptyResponseSchema,
  NullableIdSchema,
  NullableStringSchema,
  UuidSchema,
} from '../core/schemas';
import {
  createLinkCode,
  getLinkStatus,
  setLinkLocation,
  unlinkUser,
} from './links';

const LocationSchema = Type.Object({
  spaceId: UuidSchema,
  folderId: NullableIdSchema,
});

const StatusSchema = Type.Object({
  accountName: NullableStringSchema,
  isLinked: Type.Boolean(),
  location: LocationSchema,
});

export function registerSettingsRoutes(
  server: HttpServer,
  context: ServerContext,
): void {
  const {config, db} = context;

  server.get(
    '/official-account',
    {
      schema: {
        summary: "Read the user's link to the official account",
        response: {200: StatusSchema},
      },
    },
    async ({session}) => ({
      accountName: config.officialAccount?.name ?? null,
      ...(await getLinkStatus(db, session.userId)),
    }),
  );

  server.post(
    '/official-account/link-code',
    {
      schema: {
        summary: 'Create the code that links a follower to the user',
        response: {
          200: Type.Object({code: Type.String(), expiresAt: Type.String()}),
        },
      },
    },
    ({session}) => {
      if (!config.officialAccount) {
        throw createNotFoundError('This server has no official account.');
      }
      return createLinkCode(context, session.userId);
    },
  );

  server.put(
    '/official-account/location',
    {
      schema: {
        summary: 'Choose where the official account saves notes',
        body: LocationSchema,
        response: {200: EmptyResponseSchema},
      },
    },
    ({session, body}) =>
      commitChange(db, transaction =>
        setLinkLocation(transaction, session.userId, body),
      ),
  );

  server.delete(
    '/official-account/link',
    {
      schema: {
        summary: 'Unlink the official account',
        response: {200: EmptyResponseSchema},
      },
    },
    async ({session}) => {
      await unlinkUser(db, session.userId);
      return {};
    },
  );
}
