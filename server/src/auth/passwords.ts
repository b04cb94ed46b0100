import type {ServerContext} from '../core/context';
import type {DatabaseTransaction} from '../core/database';
import {HttpError} from '../core/errors';
import {getPasswordLimits} from './rateLimits';
import {verifySecret} from './secrets';
import {revokeSessions} from './sessions';
import {updateUser} from './users';

interface PasswordAttempt {
  email: string;
  password: string;
  passwordHash: string | null;
  ipAddress: string;
}

export function createIncorrectPasswordError(status: number): HttpError {
  return new HttpError(status, 'incorrect_password', 'Incorrect password');
}

/** Throws `mismatchError` unless the password matches. Mismatches are rate-limited. */
export async function assertPasswordMatches(
  {config, rateLimiter}: ServerContext,
  {email, password, passwordHash, ipAddress}: PasswordAttempt,
  mismatchError: HttpError,
): Promise<void> {
  await rateLimiter.limitFailures(
    getPasswordLimits(config, email, ipAddress),
    async () => {
      if (!(await verifySecret(passwordHash, password))) {
        throw mismatchError;
      }
    },
  );
}

/** Also revokes every session except `retainedSessionId`. */
export async function replacePassword(
  context: ServerContext,
  transaction: DatabaseTransaction,
  userId: string,
  passwordHash: string | null,
  retainedSessionId?: string,
): Promise<void> {
  await updateUser(context, transaction, userId, {passwordHash});
  await revokeSessions(context, transaction, userId, {
    exceptId: retainedSessionId,
  });
}
