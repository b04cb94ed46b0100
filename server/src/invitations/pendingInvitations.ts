import {createId} from '@inkleaf/model/ids';
import type {Invitation, InvitationTarget} from '@inkleaf/model/teamProtocol';
import {sql, type Insertable} from 'kysely';
import {getTimestamp} from '../core/clock';
import type {ServerContext} from '../core/context';
import type {Database, DatabaseTransaction, Queryable} from '../core/database';
import {createForbiddenError, createNotFoundError} from '../core/errors';
import {TARGET_HANDLERS} from './targets';

const INVITATION_COLUMNS = [
  'id',
  'email',
  'role',
  'invitedBy',
  'createdAt',
] as const;

function getTargetHandler({spaceId}: {spaceId: string | null}) {
  return TARGET_HANDLERS[spaceId ? 'space' : 'note'];
}

/** Serializes inviting an address with confirming it, so that neither misses the other. */
export async function lockEmail(
  transaction: DatabaseTransaction,
  email: string,
): Promise<void> {
  const lockName = `invitation:${email}`;
  await sql`SELECT pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`.execute(
    transaction,
  );
}

/** Replaces an earlier invitation of the same address to the same target. */
export function saveInvitation(
  {clock}: ServerContext,
  transaction: DatabaseTransaction,
  invitation: Omit<Insertable<Database['invitations']>, 'id' | 'createdAt'>,
): Promise<Invitation> {
  const values = {...invitation, createdAt: getTimestamp(clock)};
  return transaction
    .insertInto('invitations')
    .values({...values, id: createId()})
    .onConflict(conflict =>
      conflict.columns(['email', 'targetId']).doUpdateSet(values),
    )
    .returning(INVITATION_COLUMNS)
    .executeTakeFirstOrThrow();
}

/** Returns the invitations that would be accepted now, oldest first. */
export async function listInvitations(
  db: Queryable,
  userId: string,
  {type, id}: InvitationTarget,
): Promise<Invitation[]> {
  const {idColumn, canInvite} = TARGET_HANDLERS[type];
  if (!(await canInvite(db, id, userId))) {
    throw createForbiddenError();
  }
  const invitations = await db
    .selectFrom('invitations')
    .select(INVITATION_COLUMNS)
    .where(idColumn, '=', id)
    .orderBy('id')
    .execute();
  const senderIds = new Set(invitations.map(({invitedBy}) => invitedBy));
  for (const senderId of senderIds) {
    if (!(await canInvite(db, id, senderId))) {
      senderIds.delete(senderId);
    }
  }
  return invitations.filter(({invitedBy}) => senderIds.has(invitedBy));
}

/** Throws 404 for an invitation that is no longer pending, since its recipient may now have access. */
export async function withdrawInvitation(
  transaction: DatabaseTransaction,
  userId: string,
  invitationId: string,
): Promise<void> {
  const invitation = await transaction
    .deleteFrom('invitations')
    .where('id', '=', invitationId)
    .returningAll()
    .executeTakeFirstOrThrow(() =>
      createNotFoundError('This invitation was already accepted or withdrawn.'),
    );
  const {canInvite} = getTargetHandler(invitation);
  if (!(await canInvite(transaction, invitation.targetId, userId))) {
    throw createForbiddenError();
  }
}

/**
 * Turns the invitations of `email` into grants. One whose sender may no longer invite is void, and
 * a user who already has access keeps their role.
 */
export async function acceptInvitations(
  context: ServerContext,
  transaction: DatabaseTransaction,
  {userId, email}: {userId: string; email: string},
): Promise<void> {
  await lockEmail(transaction, email);
  const invitations = await transaction
    .with('accepted', builder =>
      builder
        .deleteFrom('invitations')
        .where('email', '=', email)
        .returningAll(),
    )
    .selectFrom('accepted')
    .selectAll()
    // The lock order: spaces, then notes, each by id.
    .orderBy('spaceId')
    .orderBy('noteId')
    .execute();
  for (const invitation of invitations) {
    const {canInvite, findGrant, addGrant} = getTargetHandler(invitation);
    const {targetId, role, invitedBy: actorId} = invitation;
    if (
      actorId !== userId &&
      (await canInvite(transaction, targetId, actorId)) &&
      !(await findGrant(transaction, targetId, userId))
    ) {
      await addGrant(context, transaction, targetId, {userId, role, actorId});
    }
  }
}
