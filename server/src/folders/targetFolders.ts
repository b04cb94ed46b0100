import type {NoteMetadata} from '@inkleaf/model/entities';
import type {DatabaseTransaction} from '../core/database';
import {isAnyOf} from '../utils/sqlConditions';

type FolderResolver = (
  location: Pick<NoteMetadata, 'spaceId' | 'folderId'>,
) => string | null;

/**
 * Prevents the deletion of the folders that notes are about to enter. The returned function maps a
 * location to its `folderId`, or to null when the space has no such folder.
 */
export async function lockTargetFolders(
  transaction: DatabaseTransaction,
  folderIds: readonly (string | null)[],
): Promise<FolderResolver> {
  const ids = folderIds.filter(id => id !== null);
  if (ids.length === 0) {
    return () => null;
  }
  const folders = await transaction
    .selectFrom('folders')
    .select(['id', 'spaceId'])
    .where(isAnyOf('id', ids))
    .orderBy('id')
    .forKeyShare()
    .execute();
  const spaceIdsByFolderId = new Map<string | null, string>(
    folders.map(folder => [folder.id, folder.spaceId]),
  );
  return ({spaceId, folderId}) =>
    spaceIdsByFolderId.get(folderId) === spaceId ? folderId : null;
}
