import type {SessionsResponse} from '@inkleaf/model/accountProtocol';
import Type from 'typebox';
import {revokeSession, selectActiveSessions} from '../auth/sessions';
import type {ServerContext} from '../core/context';
import {createNotFoundError} from '../core/errors';
import type {HttpServer} from '../core/feature';
import {EmptyResponseSchema, IdParamsSchema} from '../core/schemas';

const DeviceSessionSchema = Type.Object({
  id: Type.String(),
  deviceName: Type.String(),
  createdAt: Type.String(),
  lastUsedAt: Type.String(),
  isCurrent: Type.Boolean(),
});

export function registerSessionRoutes(
  server: HttpServer,
  context: ServerContext,
): void {
  server.get(
    '/account/sessions',
    {
      schema: {
        summary: 'List the signed-in devices',
        response: {
          200: Type.Object({sessions: Type.Array(DeviceSessionSchema)}),
        },
      },
    },
    async ({session}): Promise<SessionsResponse> => {
      const rows = await selectActiveSessions(context)
        .select(['id', 'deviceName', 'createdAt', 'lastUsedAt'])
        .where('userId', '=', session.userId)
        .orderBy('lastUsedAt', 'desc')
        .execute();
      return {
        sessions: rows.map(row => ({...row, isCurrent: row.id === session.id})),
      };
    },
  );

  server.delete(
    '/account/sessions/:id',
    {
      schema: {
        summary: 'Sign a device out and close its sockets',
        params: IdParamsSchema,
        response: {200: EmptyResponseSchema},
      },
    },
    async ({session: {userId}, params: {id}}) => {
      if (!(await revokeSession(context, {id, userId}))) {
        throw createNotFoundError('That device is already signed out');
      }
      return {};
    },
  );
}
