import {randomInt} from 'node:crypto';
import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
} from '@inkleaf/model/accountProtocol';
import {createId} from '@inkleaf/model/ids';
import {sql} from 'kysely';
import {DAY_MS, getTimestamp, MINUTE_MS} from '../core/clock';
import type {ServerContext} from '../core/context';
import type {DatabaseTransaction} from '../core/database';
import {HttpError} from '../core/errors';
import {createCodeMail, type CodePurpose} from './mails';
import {getCodeEntryLimits} from './rateLimits';
import {hashSecret, verifySecret} from './secrets';

interface CodeMailJob {
  codeId: string;
  purpose: CodePurpose;
}

declare module '../core/jobs' {
  interface JobPayloads {
    sendCodeMail: CodeMailJob;
  }
}

/** Who a code is mailed to, and what it can be used for. */
interface CodeTarget {
  scope: string;
  email: string;
  /** The status of a refusal. */
  errorStatus: number;
}

const MAX_ATTEMPTS_PER_CODE = 5;
/** Longer than the job queue retries a mail. */
const EXPIRED_CODE_RETENTION_MS = 7 * DAY_MS;

export function getSignInTarget(email: string): CodeTarget {
  return {scope: `signIn:${email}`, email, errorStatus: 401};
}

export function getEmailChangeTarget(
  userId: string,
  email: string,
): CodeTarget {
  return {scope: `changeEmail:${userId}`, email, errorStatus: 403};
}

function createInvalidCodeError({errorStatus}: CodeTarget): HttpError {
  return new HttpError(
    errorStatus,
    'invalid_code',
    'That code is incorrect or has expired',
  );
}

/** Invalidates the target's previous code and queues the mail for a new one. */
export async function issueCode(
  {clock, jobs}: ServerContext,
  transaction: DatabaseTransaction,
  {scope, email}: CodeTarget,
  purpose: CodePurpose,
): Promise<void> {
  const row = {
    id: createId(),
    scope,
    email,
    codeHash: null,
    attemptCount: 0,
    expiresAt: getTimestamp(clock),
  };
  await transaction
    .insertInto('emailCodes')
    .values(row)
    .onConflict(conflict => conflict.column('scope').doUpdateSet(row))
    .execute();
  await jobs.enqueueJob(transaction, 'sendCodeMail', {codeId: row.id, purpose});
}

/** The job itself generates the code, so that the queue never stores one in the clear. */
export async function sendCodeMail(
  {db, clock, mailTransport}: ServerContext,
  {codeId, purpose}: CodeMailJob,
): Promise<void> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const row = await db
    .updateTable('emailCodes')
    .set({
      codeHash: await hashSecret(code),
      expiresAt: getTimestamp(clock, CODE_LIFETIME_MINUTES * MINUTE_MS),
    })
    .where('id', '=', codeId)
    .returning('email')
    .executeTakeFirst();
  if (row) {
    await mailTransport.sendMail(createCodeMail(row.email, purpose, code));
  }
}

type CodeConsumer = (transaction: DatabaseTransaction) => Promise<void>;

/** Throws unless `enteredCode` is valid. It stays valid until the returned function consumes it. */
export async function verifyCode(
  {config, db, clock, rateLimiter}: ServerContext,
  target: CodeTarget,
  enteredCode: string,
  ipAddress: string,
): Promise<CodeConsumer> {
  const digits = enteredCode.normalize('NFKC').replace(/[\s\p{Cf}-]/gu, '');
  const codeId = await rateLimiter.limitFailures(
    getCodeEntryLimits(config, target.scope, ipAddress),
    async () => {
      const row = await db
        .updateTable('emailCodes')
        .set({attemptCount: sql`attempt_count + 1`})
        .where('scope', '=', target.scope)
        .where('email', '=', target.email)
        .where('attemptCount', '<', MAX_ATTEMPTS_PER_CODE)
        .where('expiresAt', '>', getTimestamp(clock))
        .returning(['id', 'codeHash'])
        .executeTakeFirst();
      if (!(await verifySecret(row?.codeHash, digits)) || !row) {
        throw createInvalidCodeError(target);
      }
      return row.id;
    },
  );
  await db
    .updateTable('emailCodes')
    .set({attemptCount: sql`attempt_count - 1`})
    .where('id', '=', codeId)
    .execute();
  return async transaction => {
    await transaction
      .deleteFrom('emailCodes')
      .where('id', '=', codeId)
      .returning('id')
      .executeTakeFirstOrThrow(() => createInvalidCodeError(target));
  };
}

export async function purgeExpiredCodes({
  db,
  clock,
}: ServerContext): Promise<void> {
  await db
    .deleteFrom('emailCodes')
    .where('expiresAt', '<', getTimestamp(clock, -EXPIRED_CODE_RETENTION_MS))
    .execute();
}
