import type {Membership} from '@inkleaf/model/entities';
import {createId} from '@inkleaf/model/ids';
import {getTimestamp} from '../core/clock';
import type {ServerContext} from '../core/context';
import type {DatabaseTransaction} from '../core/database';
import {HttpError} from '../core/errors';
import {recordRemovals} from '../feed/removals';
import {lockSpace} from './lockSpace';

export const MEMBERSHIP_COLUMNS = [
  'id',
  'spaceId',
  'userId',
  'role',
  'joinedAt',
] as const;

export type Member = Pick<Membership, 'spaceId' | 'userId'>;

/** Hands `Space.ownerId` to another owner. Throws 409 `last_owner` when the member is the only one. */
async function releaseOwnership(
  transaction: DatabaseTransaction,
  {spaceId, userId}: Member,
): Promise<void> {
  const otherOwner = await transaction
    .selectFrom('memberships')
    .select('userId')
    .where('spaceId', '=', spaceId)
    .where('role', '=', 'owner')
    .where('userId', '!=', userId)
    .orderBy('joinedAt')
    .executeTakeFirst();
  if (!otherOwner) {
    throw new HttpError(
      409,
      'last_owner',
      'A group needs an owner. Make someone else an owner first.',
    );
  }
  await transaction
    .updateTable('spaces')
    .set({ownerId: otherOwner.userId})
    .where('id', '=', spaceId)
    .where('ownerId', '=', userId)
    .execute();
}

/** Grants a membership or changes its role. The caller authorizes the change. */
export async function setMemberRole(
  {clock}: ServerContext,
  transaction: DatabaseTransaction,
  {spaceId, userId, role}: Member & Pick<Membership, 'role'>,
): Promise<Membership> {
  await lockSpace(transaction, spaceId);
  if (role !== 'owner') {
    await releaseOwnership(transaction, {spaceId, userId});
  }
  return transaction
    .insertInto('memberships')
    .values({
      id: createId(),
      spaceId,
      userId,
      role,
      joinedAt: getTimestamp(clock),
    })
    .onConflict(conflict =>
      conflict.columns(['userId', 'spaceId']).doUpdateSet({role}),
    )
    .returning(MEMBERSHIP_COLUMNS)
    .executeTakeFirstOrThrow();
}

/** Removes a member, if present. The caller authorizes the change. */
export async function revokeMembership(
  transaction: DatabaseTransaction,
  {spaceId, userId}: Member,
): Promise<void> {
  await lockSpace(transaction, spaceId);
  await releaseOwnership(transaction, {spaceId, userId});
  const membership = await transaction
    .deleteFrom('memberships')
    .where('spaceId', '=', spaceId)
    .where('userId', '=', userId)
    .returning('id')
    .executeTakeFirst();
  if (membership) {
    await recordRemovals(transaction, 'memberships', [
      {entityId: membership.id, spaceId},
    ]);
    await recordRemovals(transaction, 'spaces', [{entityId: spaceId, userId}]);
  }
}
