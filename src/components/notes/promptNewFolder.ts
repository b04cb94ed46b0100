import type {Folder} from '@inkleaf/model/entities';
import type {SyncClient} from '@inkleaf/sync/types';
import {promptText} from '../overlay/promptText';
import type {NoteLocation} from './noteLocation';

/** Asks for a name and creates the folder in `location`. The dialog shows a broken folder rule. */
export function promptNewFolder(
  client: SyncClient,
  {spaceId, folderId}: NoteLocation,
  onCreate: (folder: Folder) => void,
): void {
  const parent = folderId ? client.getEntity('folders', folderId) : undefined;
  promptText({
    title: parent ? `New folder in “${parent.name}”` : 'New folder',
    label: 'Folder name',
    confirmLabel: 'Create',
    onSubmit: async name =>
      onCreate(await client.createFolder({spaceId, parentId: folderId, name})),
  });
}
