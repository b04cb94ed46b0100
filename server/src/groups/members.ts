import type {Membership} from '@inkleaf/model/entities';
import type {SpaceAction} from '@inkleaf/model/permissions';
import type {Selectable} from 'kysely';
import type {ServerContext} from '../core/context';
import type {Database, DatabaseTransaction, Queryable} from '../core/database';
import {createForbiddenError, createNotFoundError} from '../core/errors';
import {authorizeSpace} from '../policy/authorization';
import {lockSpace} from '../spaces/lockSpace';
import {
  MEMBERSHIP_COLUMNS,
  revokeMembership,
  setMemberRole,
  type Member,
} from '../spaces/memberships';
import {revokeShares} from '../spaces/noteShares';

/** Locks the group, so that the role of `userId` cannot change. Throws 403 unless it allows `action`. */
export async function lockGroup(
  transaction: DatabaseTransaction,
  userId: string,
  spaceId: string,
  action: SpaceAction,
): Promise<Selectable<Database['spaces']>> {
  await lockSpace(transaction, spaceId);
  await authorizeSpace(transaction, userId, spaceId, action);
  return transaction
    .selectFrom('spaces')
    .selectAll()
    .where('id', '=', spaceId)
    .where('type', '=', 'group')
    .executeTakeFirstOrThrow(() =>
      createForbiddenError(
        'This is possible only in a group, not in your personal space.',
      ),
    );
}

/** Also finds a membership of a deleted group, which applies again once the group is recovered. */
export function findMembership(
  db: Queryable,
  spaceId: string,
  userId: string,
): Promise<Membership | undefined> {
  return db
    .selectFrom('memberships')
    .select(MEMBERSHIP_COLUMNS)
    .where('spaceId', '=', spaceId)
    .where('userId', '=', userId)
    .executeTakeFirst();
}

export async function changeMemberRole(
  context: ServerContext,
  transaction: DatabaseTransaction,
  actorId: string,
  member: Member & Pick<Membership, 'role'>,
): Promise<Membership> {
  await lockGroup(transaction, actorId, member.spaceId, 'manageMembers');
  if (!(await findMembership(transaction, member.spaceId, member.userId))) {
    throw createNotFoundError('This person is no longer a member.');
  }
  return setMemberRole(context, transaction, member);
}

/** Anyone may remove themselves. Shares of the group's notes end with the membership. */
export async function removeMember(
  {hooks}: ServerContext,
  transaction: DatabaseTransaction,
  actorId: string,
  {spaceId, userId}: Member,
): Promise<void> {
  const action = actorId === userId ? 'read' : 'manageMembers';
  await lockGroup(transaction, actorId, spaceId, action);
  await revokeMembership(transaction, {spaceId, userId});
  await revokeShares(transaction, ({and}) => and({spaceId, userId}));
  await hooks.runHandlers(transaction, 'accessRevoked', {userId});
}
