import {randomUUID} from 'node:crypto';
import {createFileStem} from '@inkleaf/model/fileNames';
import {
  EXPORT_SCOPES,
  type ExportRequest,
} from '@inkleaf/model/transferProtocol';
import {create as createContentDisposition} from 'content-disposition';
import Type from 'typebox';
import {selectActiveSessions} from '../auth/sessions';
import {getTimestamp, MINUTE_MS} from '../core/clock';
import type {ServerContext} from '../core/context';
import {HttpError} from '../core/errors';
import type {ServerFeature} from '../core/feature';
import {createSqlMigration} from '../core/migrations';
import {IdParamsSchema, UuidSchema} from '../core/schemas';
import {createZipStream} from './createZipStream';
import {listEntries} from './listEntries';
import {authorizeExport, planExport} from './planExport';

declare module '../core/database' {
  interface Database {
    /** Permits one download. A browser streams to disk only from a plain link, which has no bearer token. */
    exportTickets: {
      id: string;
      sessionId: string;
      scope: ExportRequest['scope'];
      targetId: string;
      expiresAt: string;
    };
  }
}

const TICKET_LIFETIME_MS = MINUTE_MS;

const exportsMigration = createSqlMigration(`
  CREATE TABLE export_tickets (
    id uuid PRIMARY KEY,
    session_id uuid NOT NULL,
    scope text NOT NULL,
    target_id uuid NOT NULL,
    expires_at timestamptz NOT NULL
  );
`);

async function createTicket(
  {db, clock}: ServerContext,
  sessionId: string,
  {scope, id: targetId}: ExportRequest,
): Promise<string> {
  const id = randomUUID();
  await db
    .deleteFrom('exportTickets')
    .where('expiresAt', '<', getTimestamp(clock))
    .execute();
  await db
    .insertInto('exportTickets')
    .values({
      id,
      sessionId,
      scope,
      targetId,
      expiresAt: getTimestamp(clock, TICKET_LIFETIME_MS),
    })
    .execute();
  return id;
}

/** Throws 403 if the ticket is used or expired, or its session has ended. */
async function redeemTicket(context: ServerContext, ticketId: string) {
  const createError = () =>
    new HttpError(
      403,
      'url_expired',
      'This download has expired. Start the export again.',
    );
  const {sessionId, scope, targetId} = await context.db
    .deleteFrom('exportTickets')
    .where('id', '=', ticketId)
    .where('expiresAt', '>', getTimestamp(context.clock))
    .returningAll()
    .executeTakeFirstOrThrow(createError);
  const {userId} = await selectActiveSessions(context)
    .select('userId')
    .where('id', '=', sessionId)
    .executeTakeFirstOrThrow(createError);
  return {userId, request: {scope, id: targetId}};
}

function getZipName({clock}: ServerContext, name: string): string {
  return `${createFileStem(name)} ${getTimestamp(clock).slice(0, 10)}.zip`;
}

export const exportsFeature: ServerFeature = {
  migrations: {'066_exports': exportsMigration},
  registerFeature(server, context) {
    const {db, blobStore} = context;

    server.post(
      '/exports',
      {
        schema: {
          summary:
            'Create a single-use URL for the zip of a note, folder, space or account',
          body: Type.Object({scope: Type.Enum(EXPORT_SCOPES), id: UuidSchema}),
          response: {
            200: Type.Object({url: Type.String(), fileName: Type.String()}),
          },
        },
      },
      async ({session, body}) => {
        const name = await authorizeExport(db, session.userId, body);
        return {
          url: `/exports/${await createTicket(context, session.id, body)}`,
          fileName: getZipName(context, name),
        };
      },
    );

    server.get(
      '/exports/:id',
      {
        compress: false,
        exposeHeadRoute: false,
        config: {isPublic: true},
        schema: {summary: 'Download an export', params: IdParamsSchema},
      },
      async ({params}, reply) => {
        const {userId, request} = await redeemTicket(context, params.id);
        const name = await authorizeExport(db, userId, request);
        const entries = listEntries(
          context,
          userId,
          await planExport(db, request),
        );
        return reply
          .type('application/zip')

          .header(
            'content-disposition',
            createContentDisposition(getZipName(context, name)),
          )
          .send(createZipStream(entries, blobStore));
      },
    );
  },
};
