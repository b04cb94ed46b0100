import type {Space} from '@inkleaf/model/entities';
import {
  MAX_SPACE_NAME_LENGTH,
  TRASH_RETENTION_DAYS,
} from '@inkleaf/model/limits';
import {normalizeName, truncateText} from '@inkleaf/model/names';
import type {
  CreateGroupRequest,
  DeletedGroup,
  UpdateGroupRequest,
} from '@inkleaf/model/teamProtocol';
import type {NotNull} from 'kysely';
import {DAY_MS, getTimestamp} from '../core/clock';
import type {ServerContext} from '../core/context';
import type {DatabaseTransaction, Queryable} from '../core/database';
import {createForbiddenError, HttpError} from '../core/errors';
import {lockSpace} from '../spaces/lockSpace';
import {
  createSpace,
  deleteSpace,
  restoreSpace,
  toSpace,
} from '../spaces/spaces';
import {lockGroup} from './members';

/** Differs from the personal space's theme. */
const DEFAULT_GROUP_THEME = 'purple';

function parseGroupName(text: string): string {
  const name = normalizeName(text);
  if (!name || truncateText(name, MAX_SPACE_NAME_LENGTH) !== name) {
    throw new HttpError(
      400,
      'invalid_request',
      `A group’s name needs 1 to ${MAX_SPACE_NAME_LENGTH} characters.`,
    );
  }
  return name;
}

export async function createGroup(
  context: ServerContext,
  transaction: DatabaseTransaction,
  ownerId: string,
  {id, name, theme = DEFAULT_GROUP_THEME}: CreateGroupRequest,
): Promise<Space> {
  // Serializes a retry with the request that it repeats.
  await transaction
    .selectFrom('users')
    .select('id')
    .where('id', '=', ownerId)
    .forNoKeyUpdate()
    .execute();
  const existingSpace = await transaction
    .selectFrom('spaces')
    .select('id')
    .where('id', '=', id)
    .executeTakeFirst();
  return existingSpace
    ? toSpace(context, await lockGroup(transaction, ownerId, id, 'read'))
    : createSpace(context, transaction, {
        id,
        type: 'group',
        name: parseGroupName(name),
        theme,
        ownerId,
      });
}

export async function updateGroup(
  context: ServerContext,
  transaction: DatabaseTransaction,
  userId: string,
  {id, name, theme}: UpdateGroupRequest & Pick<Space, 'id'>,
): Promise<Space> {
  const group = await lockGroup(transaction, userId, id, 'manageSpace');
  const changes = {
    name: parseGroupName(name ?? group.name),
    theme: theme ?? group.theme,
  };
  await transaction
    .updateTable('spaces')
    .set(changes)
    .where('id', '=', id)
    .execute();
  return toSpace(context, {...group, ...changes});
}

export async function deleteGroup(
  context: ServerContext,
  transaction: DatabaseTransaction,
  userId: string,
  spaceId: string,
): Promise<void> {
  await lockGroup(transaction, userId, spaceId, 'manageSpace');
  await deleteSpace(context, transaction, spaceId);
}

/** Starts a query on the groups of which `userId` is an owner, recoverable ones included. */
function selectOwnedGroups(
  {clock}: ServerContext,
  db: Queryable,
  userId: string,
) {
  const retentionStart = getTimestamp(clock, -TRASH_RETENTION_DAYS * DAY_MS);
  return db
    .selectFrom('spaces')
    .innerJoin('memberships', 'memberships.spaceId', 'spaces.id')
    .where('type', '=', 'group')
    .where('userId', '=', userId)
    .where('role', '=', 'owner')
    .where(builder =>
      builder('deletedAt', 'is', null).or('deletedAt', '>', retentionStart),
    );
}

export function listDeletedGroups(
  context: ServerContext,
  userId: string,
): Promise<DeletedGroup[]> {
  return selectOwnedGroups(context, context.db, userId)
    .select(['spaces.id', 'name', 'theme', 'deletedAt'])
    .where('deletedAt', 'is not', null)
    .$narrowType<{deletedAt: NotNull}>()
    .orderBy('deletedAt', 'desc')
    .execute();
}

export async function restoreGroup(
  context: ServerContext,
  transaction: DatabaseTransaction,
  userId: string,
  spaceId: string,
): Promise<Space> {
  await lockSpace(transaction, spaceId);
  const group = await selectOwnedGroups(context, transaction, userId)
    .selectAll('spaces')
    .where('spaces.id', '=', spaceId)
    .executeTakeFirstOrThrow(() =>
      createForbiddenError(
        `Only an owner can recover a group, within ${TRASH_RETENTION_DAYS} days.`,
      ),
    );
  if (group.deletedAt) {
    await restoreSpace(transaction, spaceId);
  }
  return toSpace(context, group);
}
