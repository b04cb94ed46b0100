import {randomBytes} from 'node:crypto';
import type {Space} from '@inkleaf/model/entities';
import type {Selectable} from 'kysely';
import {getTimestamp} from '../core/clock';
import type {ServerContext} from '../core/context';
import {
  CURRENT_XID,
  type Database,
  type DatabaseTransaction,
} from '../core/database';
import {recordRemovals} from '../feed/removals';
import {setMemberRole} from './memberships';

type NewSpace = Pick<Space, 'id' | 'type' | 'name' | 'ownerId'> &
  Partial<Pick<Space, 'theme'>>;

/** Returns 80 random bits in lower case, since some mail systems change the case of an address. */
export function createInboxLocalPart(): string {
  return `notes-${randomBytes(10).toString('hex')}`;
}

export function toSpace(
  {config}: ServerContext,
  {
    inboxLocalPart,
    deletedAt,
    changeXid,
    ...space
  }: Selectable<Database['spaces']>,
): Space {
  return {...space, inboxAddress: `${inboxLocalPart}@${config.inboxDomain}`};
}

/** Creates a space with `ownerId` as its only member. */
export async function createSpace(
  context: ServerContext,
  transaction: DatabaseTransaction,
  newSpace: NewSpace,
): Promise<Space> {
  const row = await transaction
    .insertInto('spaces')
    .values({
      ...newSpace,
      inboxLocalPart: createInboxLocalPart(),
      createdAt: getTimestamp(context.clock),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await setMemberRole(context, transaction, {
    spaceId: row.id,
    userId: row.ownerId,
    role: 'owner',
  });
  return toSpace(context, row);
}

/** Suspends every membership and share of the space. The Trash job purges it after the retention period. */
export async function deleteSpace(
  {clock}: ServerContext,
  transaction: DatabaseTransaction,
  spaceId: string,
): Promise<void> {
  await transaction
    .updateTable('spaces')
    .set({deletedAt: getTimestamp(clock)})
    .where('id', '=', spaceId)
    .where('deletedAt', 'is', null)
    .execute();
  const members = await transaction
    .selectFrom('memberships')
    .select('userId')
    .where('spaceId', '=', spaceId)
    .execute();
  await recordRemovals(
    transaction,
    'spaces',
    members.map(({userId}) => ({entityId: spaceId, userId})),
  );
  const shares = await transaction
    .selectFrom('noteShares')
    .select(['noteId as entityId', 'userId'])
    .where('spaceId', '=', spaceId)
    .execute();
  await recordRemovals(transaction, 'notes', shares);
}

/** Reverts `deleteSpace`. Every grant counts as new, so devices download the space again. */
export async function restoreSpace(
  transaction: DatabaseTransaction,
  spaceId: string,
): Promise<void> {
  await transaction
    .updateTable('spaces')
    .set({deletedAt: null})
    .where('id', '=', spaceId)
    .execute();
  for (const table of ['memberships', 'noteShares'] as const) {
    await transaction
      .updateTable(table)
      .set({grantXid: CURRENT_XID})
      .where('spaceId', '=', spaceId)
      .execute();
  }
}
