import type {InboxSendersResponse} from '@inkleaf/model/captureProtocol';
import {issueCode, verifyCode} from '../auth/codes';
import {getCodeRequestLimits} from '../auth/rateLimits';
import type {ServerContext} from '../core/context';
import type {Queryable} from '../core/database';
import {HttpError} from '../core/errors';

interface SenderRequest {
  userId: string;
  /** As `parseEmail` returns it. */
  email: string;
  ip: string;
}

const MAX_SENDER_COUNT = 20;

function getCodeTarget({userId, email}: SenderRequest) {
  return {scope: `addSender:${userId}`, email, errorStatus: 403};
}

export async function listSenders(
  db: Queryable,
  userId: string,
): Promise<InboxSendersResponse> {
  const rows = await db
    .selectFrom('inboxSenders')
    .select('email')
    .where('userId', '=', userId)
    .orderBy('email')
    .execute();
  return {emails: rows.map(row => row.email)};
}

export async function requestSenderCode(
  context: ServerContext,
  request: SenderRequest,
): Promise<void> {
  const {config, db, rateLimiter} = context;
  const {emails} = await listSenders(db, request.userId);
  if (emails.length >= MAX_SENDER_COUNT) {
    throw new HttpError(
      409,
      'limit_exceeded',
      `You can have up to ${MAX_SENDER_COUNT} addresses. Remove one first.`,
    );
  }
  await rateLimiter.countAttempt(
    getCodeRequestLimits(config, request.email, request.ip),
  );
  await db
    .transaction()
    .execute(transaction =>
      issueCode(context, transaction, getCodeTarget(request), 'addSender'),
    );
}

export async function confirmSender(
  context: ServerContext,
  request: SenderRequest,
  code: string,
): Promise<void> {
  const {userId, email, ip} = request;
  const consumeCode = await verifyCode(
    context,
    getCodeTarget(request),
    code,
    ip,
  );
  await context.db.transaction().execute(async transaction => {
    await consumeCode(transaction);
    await transaction
      .insertInto('inboxSenders')
      .values({userId, email})
      .onConflict(conflict => conflict.doNothing())
      .execute();
  });
}
