import type {User} from '@inkleaf/model/entities';
import {createId} from '@inkleaf/model/ids';
import {MAX_DISPLAY_NAME_LENGTH} from '@inkleaf/model/limits';
import {
  normalizeEmail,
  normalizeName,
  truncateText,
} from '@inkleaf/model/names';
import {sql, type Updateable} from 'kysely';
import {getTimestamp} from '../core/clock';
import type {ServerContext} from '../core/context';
import type {DatabaseTransaction, Queryable} from '../core/database';
import {StartupError} from '../core/errors';
import {createUnauthorizedError} from './sessions';
import type {UsersTable} from './tables';

/** Throws a 401 error if the account has been deleted. */
export function getUser(
  {config}: ServerContext,
  queryable: Queryable,
  userId: string,
): Promise<User> {
  return queryable
    .selectFrom('users')
    .select([
      'id',
      'email',
      'emailConfirmed',
      'displayName',
      'plan',
      'storageUsedBytes',
      'encPublicKey',
      'encPrivateKeyWrapped',
      'certificateSuspended',
      'personalSpaceId',
      sql<string>`(
        SELECT inbox_local_part || '@' || ${config.inboxDomain}
        FROM spaces WHERE spaces.id = users.personal_space_id
      )`.as('inboxAddress'),
    ])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(createUnauthorizedError);
}

/** The public key of a row of `users`, or null if it is suspended and not that of `viewerId`. */
export function selectVisiblePublicKey(viewerId: string) {
  return sql<
    string | null
  >`CASE WHEN users.id = ${viewerId} OR NOT certificate_suspended
    THEN enc_public_key END`.as('encPublicKey');
}

export interface Credentials {
  id: string;
  email: string;
  emailConfirmed: boolean;
  passwordHash: string | null;
}

export function selectCredentials(queryable: Queryable) {
  return queryable
    .selectFrom('users')
    .select(['id', 'email', 'emailConfirmed', 'passwordHash']);
}

export function findCredentials(
  queryable: Queryable,
  email: string,
): Promise<Credentials | undefined> {
  return selectCredentials(queryable)
    .where('email', '=', email)
    .executeTakeFirst();
}

interface NewUser {
  email: string;
  passwordHash: string | null;
  displayName?: string;
}

/** Creates an unconfirmed account. Returns its id, or undefined if `email` is taken. */
export async function createUser(
  {clock, hooks}: ServerContext,
  transaction: DatabaseTransaction,
  {email, passwordHash, displayName = ''}: NewUser,
): Promise<string | undefined> {
  const localPart = email.slice(0, email.indexOf('@'));
  const row = await transaction
    .insertInto('users')
    .values({
      id: createId(),
      email,
      passwordHash,
      displayName:
        normalizeName(displayName) ||
        truncateText(localPart, MAX_DISPLAY_NAME_LENGTH),
      personalSpaceId: createId(),
      createdAt: getTimestamp(clock),
    })
    .onConflict(conflict => conflict.column('email').doNothing())
    .returning(['id as userId', 'personalSpaceId'])
    .executeTakeFirst();
  if (row) {
    await hooks.runHandlers(transaction, 'userCreated', row);
  }
  return row?.userId;
}

export async function updateUser(
  {hooks}: ServerContext,
  transaction: DatabaseTransaction,
  userId: string,
  changes: Updateable<UsersTable>,
): Promise<void> {
  await transaction
    .updateTable('users')
    .set(changes)
    .where('id', '=', userId)
    .execute();
  await hooks.runHandlers(transaction, 'userUpdated', {userId});
}

/** Records that the user has verified `email`. */
export async function confirmEmail(
  context: ServerContext,
  transaction: DatabaseTransaction,
  userId: string,
  email: string,
): Promise<void> {
  await updateUser(context, transaction, userId, {email, emailConfirmed: true});
  await context.hooks.runHandlers(transaction, 'emailConfirmed', {
    userId,
    email,
  });
}

/** Returns the account that an admin command names, or throws a `StartupError`. */
export function getCommandAccount(
  queryable: Queryable,
  email: string,
): Promise<Credentials> {
  return selectCredentials(queryable)
    .where('email', '=', normalizeEmail(email))
    .executeTakeFirstOrThrow(
      () => new StartupError(`No account has the address "${email}".`),
    );
}
