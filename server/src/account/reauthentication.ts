import {
  assertPasswordMatches,
  createIncorrectPasswordError,
} from '../auth/passwords';
import {createUnauthorizedError, type Session} from '../auth/sessions';
import {selectCredentials, type Credentials} from '../auth/users';
import type {ServerContext} from '../core/context';
import type {DatabaseTransaction} from '../core/database';
import type {PasswordConfirmation} from '@inkleaf/model/accountProtocol';

export interface AccountRequest<Body> {
  session: Session;
  ip: string;
  body: Body;
}

/** Throws a 403 error if the account has a password and the request lacks it. */
export async function confirmPassword(
  context: ServerContext,
  {
    session,
    ip: ipAddress,
    body: {password = ''},
  }: AccountRequest<PasswordConfirmation>,
): Promise<void> {
  const credentials = await getCredentials(context, session.userId);
  if (credentials.passwordHash) {
    await assertPasswordMatches(
      context,
      {...credentials, password, ipAddress},
      createIncorrectPasswordError(403),
    );
  }
}

export function getCredentials(
  {db}: ServerContext,
  userId: string,
): Promise<Credentials> {
  return selectCredentials(db)
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(createUnauthorizedError);
}

/** Runs `applyChange` with the account locked, unless the session was revoked after the request began. */
export function runAccountTransaction<Result>(
  {db}: ServerContext,
  session: Session,
  applyChange: (
    transaction: DatabaseTransaction,
    credentials: Credentials,
  ) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async transaction => {
    const credentials = await selectCredentials(transaction)
      .where('id', '=', session.userId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(createUnauthorizedError);
    await transaction
      .selectFrom('sessions')
      .select('id')
      .where('id', '=', session.id)
      .executeTakeFirstOrThrow(createUnauthorizedError);
    return applyChange(transaction, credentials);
  });
}
