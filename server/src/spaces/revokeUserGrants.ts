import {sql} from 'kysely';
import type {ServerContext} from '../core/context';
import type {DatabaseTransaction} from '../core/database';
import {HttpError} from '../core/errors';
import {selectActiveMemberships} from '../policy/grants';
import {lockSpace} from './lockSpace';
import {revokeMembership, setMemberRole} from './memberships';
import {revokeShares} from './noteShares';
import {createInboxLocalPart, deleteSpace} from './spaces';

/** Throws 409 `sole_owner` when the user is the only owner of a group that has other members. */
export async function assertNotSoleOwner(
  transaction: DatabaseTransaction,
  userId: string,
): Promise<void> {
  const group = await selectActiveMemberships(transaction)
    .innerJoin('memberships as other', 'other.spaceId', 'spaces.id')
    .select('spaces.name')
    .where('memberships.userId', '=', userId)
    .where('other.userId', '!=', userId)
    .groupBy('spaces.id')
    .having(sql<boolean>`bool_and(other.role <> 'owner')`)
    .executeTakeFirst();
  if (group) {
    throw new HttpError(
      409,
      'sole_owner',
      `You are the only owner of “${group.name}”. Make someone else an owner or delete the group first.`,
    );
  }
}

/**
 * Removes a member even as the last owner: the most senior other member becomes owner. Nobody is
 * promoted in a deleted group, since an owner could recover it.
 */
async function removeFromGroup(
  context: ServerContext,
  transaction: DatabaseTransaction,
  spaceId: string,
  userId: string,
): Promise<void> {
  await lockSpace(transaction, spaceId);
  const successor = await transaction
    .selectFrom('memberships')
    .innerJoin('spaces', 'spaces.id', 'spaceId')
    .select('userId')
    .where('spaceId', '=', spaceId)
    .where('userId', '!=', userId)
    .where(({or}) => or({role: 'owner', deletedAt: null}))
    .orderBy(sql`array_position(ARRAY['owner', 'editor', 'reader'], role)`)
    .orderBy('joinedAt')
    .executeTakeFirst();
  if (successor) {
    await setMemberRole(context, transaction, {
      spaceId,
      userId: successor.userId,
      role: 'owner',
    });
    await revokeMembership(transaction, {spaceId, userId});
  } else {
    await deleteSpace(context, transaction, spaceId);
    await transaction
      .deleteFrom('memberships')
      .where('spaceId', '=', spaceId)
      .execute();
  }
}

/** Revokes the user's group memberships and shares, and everyone else's access to their personal space. */
export async function revokeUserGrants(
  context: ServerContext,
  transaction: DatabaseTransaction,
  userId: string,
): Promise<void> {
  const {personalSpaceId} = await transaction
    .selectFrom('users')
    .select('personalSpaceId')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  await transaction
    .updateTable('spaces')
    .set({inboxLocalPart: createInboxLocalPart()})
    .where('id', '=', personalSpaceId)
    .execute();

  const groups = await transaction
    .selectFrom('memberships')
    .select('spaceId')
    .where('userId', '=', userId)
    .where('spaceId', '!=', personalSpaceId)
    .orderBy('spaceId')
    .execute();
  for (const {spaceId} of groups) {
    await removeFromGroup(context, transaction, spaceId, userId);
  }

  await revokeShares(transaction, ({or}) =>
    or({userId, spaceId: personalSpaceId}),
  );
  await transaction
    .updateTable('notes')
    .set({publicLink: null})
    .where('spaceId', '=', personalSpaceId)
    .where('publicLink', 'is not', null)
    .execute();
  await context.hooks.runHandlers(transaction, 'accessRevoked', {userId});
}
