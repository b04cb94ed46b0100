import type {Folder} from '@inkleaf/model/entities';
import {
  assertFolderRules,
  FolderRuleError,
  getSubtreeLevels,
  getUniqueFolderName,
} from '@inkleaf/model/folderTree';
import {normalizeName} from '@inkleaf/model/names';
import type {SpaceAction} from '@inkleaf/model/permissions';
import type {
  CreateFolderRequest,
  NameConflictPolicy,
  UpdateFolderRequest,
} from '@inkleaf/model/protocol';
import type {ServerContext} from '../core/context';
import type {DatabaseTransaction} from '../core/database';
import {createNotFoundError, HttpError} from '../core/errors';
import {isAnyOf} from '../utils/sqlConditions';
import {recordRemovals} from '../feed/removals';
import {authorizeSpace} from '../policy/authorization';
import {lockSpace} from '../spaces/lockSpace';
import {trashNotes} from '../trash/trashNotes';

export const FOLDER_COLUMNS = [
  'id',
  'spaceId',
  'parentId',
  'name',
  'depth',
  'sort',
  'propertiesChangedAt',
] as const;

function createFolderNotFoundError(): HttpError {
  return createNotFoundError('This folder no longer exists.');
}

/** Authorizes `action` and returns the folders of the space, which cannot change until the transaction ends. */
async function lockFolderTree(
  transaction: DatabaseTransaction,
  userId: string,
  spaceId: string,
  action: SpaceAction,
): Promise<Folder[]> {
  await lockSpace(transaction, spaceId);
  await authorizeSpace(transaction, userId, spaceId, action);
  return transaction
    .selectFrom('folders')
    .select(FOLDER_COLUMNS)
    .where('spaceId', '=', spaceId)
    .execute();
}

/** Locks the tree around `folderId` for a change by an owner. Returns no folders when it does not exist. */
export async function lockEnclosingTree(
  transaction: DatabaseTransaction,
  userId: string,
  folderId: string,
): Promise<Folder[]> {
  const folder = await transaction
    .selectFrom('folders')
    .select('spaceId')
    .where('id', '=', folderId)
    .executeTakeFirst();
  return folder
    ? lockFolderTree(transaction, userId, folder.spaceId, 'manageFolders')
    : [];
}

/** Returns `requested` as it is stored in `folders`, or throws the rule that it breaks. */
function resolveFolder(
  folders: readonly Folder[],
  requested: Omit<Folder, 'depth'>,
  policy: NameConflictPolicy = 'reject',
): Folder {
  const parent = folders.find(({id}) => id === requested.parentId);
  // `rename` marks a change that was made offline, which must outlive the deletion of its parent.
  if (requested.parentId !== null && !parent && policy === 'reject') {
    throw createFolderNotFoundError();
  }
  const folder = {
    ...requested,
    parentId: parent?.id ?? null,
    depth: (parent?.depth ?? 0) + 1,
  };
  folder.name =
    policy === 'rename'
      ? getUniqueFolderName(folders, folder)
      : normalizeName(folder.name);
  try {
    assertFolderRules(folders, folder);
  } catch (error) {
    throw error instanceof FolderRuleError
      ? new HttpError(
          ['folder_name_taken', 'folder_cycle'].includes(error.code)
            ? 409
            : 400,
          error.code,
          error.message,
        )
      : error;
  }
  return folder;
}

/** Creates a folder as `userId`. Repeating an id returns the existing folder. */
export async function createFolder(
  transaction: DatabaseTransaction,
  userId: string,
  {id, spaceId, parentId, name, onNameConflict}: CreateFolderRequest,
): Promise<Folder> {
  const folders = await lockFolderTree(
    transaction,
    userId,
    spaceId,
    'createFolder',
  );
  return (
    folders.find(folder => folder.id === id) ??
    transaction
      .insertInto('folders')
      .values(
        resolveFolder(
          folders,
          {id, spaceId, parentId, name, sort: 0},
          onNameConflict,
        ),
      )
      .onConflict(conflict => conflict.doNothing())
      .returning(FOLDER_COLUMNS)
      .executeTakeFirstOrThrow(
        () =>
          new HttpError(
            409,
            'id_taken',
            'This folder already exists in another space.',
          ),
      )
  );
}

/** Renames, reorders or moves a folder with its subtree as `userId`. */
export async function updateFolder(
  transaction: DatabaseTransaction,
  userId: string,
  folderId: string,
  request: UpdateFolderRequest,
): Promise<Folder> {
  const folders = await lockEnclosingTree(transaction, userId, folderId);
  const current = folders.find(({id}) => id === folderId);
  if (!current) {
    throw createFolderNotFoundError();
  }
  const {
    parentId = current.parentId,
    name = current.name,
    sort = current.sort,
  } = request;
  const folder = resolveFolder(
    folders,
    {...current, parentId, name, sort},
    request.onNameConflict,
  );
  if (folder.depth !== current.depth) {
    await transaction
      .updateTable('folders')
      .set(builder => ({
        depth: builder('depth', '+', folder.depth - current.depth),
      }))
      .where(isAnyOf('id', [...getSubtreeLevels(folders, folderId).keys()]))
      .execute();
  }
  return transaction
    .updateTable('folders')
    .set(folder)
    .where('id', '=', folderId)
    .returning(FOLDER_COLUMNS)
    .executeTakeFirstOrThrow();
}

/** Deletes a folder with its subtree as `userId`, and moves their notes to Trash. Idempotent. */
export async function deleteFolder(
  context: ServerContext,
  transaction: DatabaseTransaction,
  userId: string,
  folderId: string,
): Promise<void> {
  const folders = await lockEnclosingTree(transaction, userId, folderId);
  const subtreeLevels = getSubtreeLevels(folders, folderId);
  const folderIds = folders
    .map(folder => folder.id)
    .filter(id => subtreeLevels.has(id));
  // Waits for the transactions that are putting notes into these folders.
  const removals = await transaction
    .selectFrom('folders')
    .select(['id as entityId', 'spaceId'])
    .where(isAnyOf('id', folderIds))
    .orderBy('id')
    .forUpdate()
    .execute();
  await trashNotes(context, transaction, isAnyOf('folderId', folderIds));
  await transaction
    .deleteFrom('folders')
    .where(isAnyOf('id', folderIds))
    .execute();
  await recordRemovals(transaction, 'folders', removals);
}
