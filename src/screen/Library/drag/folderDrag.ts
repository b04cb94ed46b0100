import type {Folder} from '@inkleaf/model/entities';
import {getSubtreeLevels} from '@inkleaf/model/folderTree';
import {canManageFolder, moveFolder} from '../actions/folderActions';
import type {ActionContext} from '../extensions';
import type {Drag} from './useDragSource';

/**
 * A folder drops in its own space, outside its subtree. A target that breaks the depth or name rule
 * accepts the drop, so that the rejection can tell the user why.
 */
export function createFolderDrag(
  context: ActionContext,
  folder: Folder,
): Drag | undefined {
  const {client} = context;
  if (!canManageFolder(client, folder)) {
    return undefined;
  }
  const subtree = getSubtreeLevels(client.getEntities('folders'), folder.id);
  return {
    label: folder.name,
    canDropAt: ({spaceId, folderId}) =>
      spaceId === folder.spaceId && !(folderId && subtree.has(folderId)),
    dropAt: ({folderId}) => moveFolder(context, folder, folderId),
  };
}
