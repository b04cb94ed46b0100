import {randomBytes} from 'node:crypto';
import {createId} from '@inkleaf/model/ids';
import {chunk} from 'es-toolkit';
import {DAY_MS, getTimestamp, MINUTE_MS} from '../core/clock';
import type {ServerContext} from '../core/context';
import type {DatabaseTransaction, Queryable} from '../core/database';
import {HttpError} from '../core/errors';
import {computeSha256} from '../core/hash';

export interface Session {
  id: string;
  userId: string;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Unset on a route with `isPublic`. */
    session: Session;
  }
}

const TOKEN_BYTES = 32;
const IDLE_TIMEOUT_MS = 180 * DAY_MS;
/** `lastUsedAt` is written at most this often, so that most requests only read. */
const LAST_USED_RESOLUTION_MS = 5 * MINUTE_MS;
/** Keeps a `sessionsRevoked` message under the bus's size limit. */
const SESSION_IDS_PER_MESSAGE = 150;

export function createUnauthorizedError(): HttpError {
  return new HttpError(401, 'unauthorized', 'Sign in to continue', {
    'www-authenticate': 'Bearer',
  });
}

/** Returns the bearer token, of which only the hash is stored. */
export async function createSession(
  {clock}: ServerContext,
  queryable: Queryable,
  userId: string,
  deviceName: string,
): Promise<string> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  const createdAt = getTimestamp(clock);
  await queryable
    .insertInto('sessions')
    .values({
      id: createId(),
      userId,
      tokenHash: computeSha256(token),
      deviceName,
      createdAt,
      lastUsedAt: createdAt,
    })
    .execute();
  return token;
}

export function selectActiveSessions({db, clock}: ServerContext) {
  return db
    .selectFrom('sessions')
    .where('lastUsedAt', '>', getTimestamp(clock, -IDLE_TIMEOUT_MS));
}

export async function findSession(
  context: ServerContext,
  token: string,
): Promise<Session | undefined> {
  const {db, clock} = context;
  const row = await selectActiveSessions(context)
    .select(['id', 'userId', 'lastUsedAt'])
    .where('tokenHash', '=', computeSha256(token))
    .executeTakeFirst();
  if (row && row.lastUsedAt < getTimestamp(clock, -LAST_USED_RESOLUTION_MS)) {
    await db
      .updateTable('sessions')
      .set({lastUsedAt: getTimestamp(clock)})
      .where('id', '=', row.id)
      .execute();
  }
  return row && {id: row.id, userId: row.userId};
}

/** Returns the session of `token`, or throws a 401 error. */
export async function authenticateToken(
  context: ServerContext,
  token: string,
): Promise<Session> {
  const session = token && (await findSession(context, token));
  if (!session) {
    throw createUnauthorizedError();
  }
  return session;
}

/** Revokes the user's sessions, by default all, and closes their sockets. Returns their number. */
export async function revokeSessions(
  {bus}: ServerContext,
  transaction: DatabaseTransaction,
  userId: string,
  {onlyId, exceptId}: {onlyId?: string; exceptId?: string} = {},
): Promise<number> {
  let query = transaction.deleteFrom('sessions').where('userId', '=', userId);
  if (onlyId) {
    query = query.where('id', '=', onlyId);
  }
  if (exceptId) {
    query = query.where('id', '!=', exceptId);
  }
  const rows = await query.returning('id').execute();
  const revokedIds = rows.map(row => row.id);
  for (const sessionIds of chunk(revokedIds, SESSION_IDS_PER_MESSAGE)) {
    await bus.publish(transaction, 'sessionsRevoked', {userId, sessionIds});
  }
  return rows.length;
}

/** Returns false if the user has no such session. */
export async function revokeSession(
  context: ServerContext,
  {id, userId}: Session,
): Promise<boolean> {
  const revokedCount = await context.db
    .transaction()
    .execute(transaction =>
      revokeSessions(context, transaction, userId, {onlyId: id}),
    );
  return revokedCount > 0;
}

export async function purgeExpiredSessions({
  db,
  clock,
}: ServerContext): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('lastUsedAt', '<=', getTimestamp(clock, -IDLE_TIMEOUT_MS))
    .execute();
}
