import type {Attachment} from '@inkleaf/model/entities';
import {getSubtreeLevels} from '@inkleaf/model/folderTree';
import type {SyncClient} from '../types';
import {isOnServer} from './mergeAttachments';

/** Returns the uploaded attachments of the notes in `folderIds` and their subfolders. */
export function listFolderAttachments(
  client: SyncClient,
  folderIds: readonly string[],
): Attachment[] {
  const folders = client.getEntities('folders');
  const subtreeIds = new Set<string | null>(
    folderIds.flatMap(folderId => [
      ...getSubtreeLevels(folders, folderId).keys(),
    ]),
  );
  return client.getEntities('attachments').filter(attachment => {
    const note = client.getEntity('notes', attachment.noteId);
    return (
      isOnServer(attachment) &&
      attachment.removedAt === null &&
      note?.deletedAt === null &&
      subtreeIds.has(note.folderId)
    );
  });
}
