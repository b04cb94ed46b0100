import {sql} from 'kysely';
import type {ServerContext} from '../core/context';
import type {DatabaseTransaction} from '../core/database';
import {HttpError} from '../core/errors';
import {selectActiveMemberships} from '../policy/grants';
import {lockSpace} from './lockSpace';
import {revokeMembership, setMemberRole} from './memberships';
import {revokeShares} from './noteShares';
import {createInboxLocalPart} from './spaces';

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
 * promoted in a deleted group, since an owner could recover it. Returns false, and changes nothing,
 * when there is no successor.
 */
async function handOverSpace(
  context: ServerContext,
  transaction: DatabaseTransaction,
  spaceId: string,
  userId: string,
): Promise<boolean> {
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
  }
  return successor !== undefined;
}

/** Revokes every way into the space except the membership of `userId`. */
async function revokeOtherAccess(
  transaction: DatabaseTransaction,
  spaceId: string,
  userId: string,
): Promise<void> {
  await transaction
    .updateTable('spaces')
    .set({inboxLocalPart: createInboxLocalPart()})
    .where('id', '=', spaceId)
    .execute();
  // Only a deleted group has other members here, and their devices have its removal.
  await transaction
    .deleteFrom('memberships')
    .where('spaceId', '=', spaceId)
    .where('userId', '!=', userId)
    .execute();
  await revokeShares(transaction, ({and}) => and({spaceId}));
  await transaction
    .updateTable('notes')
    .set({publicLink: null})
    .where('spaceId', '=', spaceId)
    .where('publicLink', 'is not', null)
    .execute();
}

/**
 * Ends all sharing with the user. They keep the spaces that nobody else can take over, so that
 * resetting the password of an unconfirmed account deletes no note.
 */
export async function revokeUserGrants(
  context: ServerContext,
  transaction: DatabaseTransaction,
  userId: string,
): Promise<void> {
  const memberships = await transaction
    .selectFrom('memberships')
    .select('spaceId')
    .where('userId', '=', userId)
    .orderBy('spaceId')
    .execute();
  // Two passes, because spaces are locked before notes.
  const retainedSpaceIds: string[] = [];
  for (const {spaceId} of memberships) {
    if (!(await handOverSpace(context, transaction, spaceId, userId))) {
      retainedSpaceIds.push(spaceId);
    }
  }
  for (const spaceId of retainedSpaceIds) {
    await revokeOtherAccess(transaction, spaceId, userId);
  }
  await revokeShares(transaction, ({and}) => and({userId}));
  await context.hooks.runHandlers(transaction, 'accessRevoked', {userId});
}
