import type {Folder, NoteSummary} from '@inkleaf/model/entities';
import {groupFoldersByParent} from '@inkleaf/model/folderTree';
import {compareNames} from '../../utils/comparators';

export interface FolderRow {
  folder: Folder;
  /** 0 for a folder at the root of its space. */
  level: number;
  hasChildren: boolean;
  isExpanded: boolean;
}

/** Flattens the folders of one space depth first, leaving out the children of collapsed folders. */
export function getFolderRows(
  folders: readonly Folder[],
  isFolderExpanded: (folderId: string) => boolean,
): FolderRow[] {
  const childrenByParentId = groupFoldersByParent(
    [...folders].sort((left, right) => compareNames(left.name, right.name)),
  );
  const getRows = (parentId: string | null, level: number): FolderRow[] =>
    (childrenByParentId.get(parentId) ?? []).flatMap(folder => {
      const hasChildren = childrenByParentId.has(folder.id);
      const isExpanded = hasChildren && isFolderExpanded(folder.id);
      return [
        {folder, level, hasChildren, isExpanded},
        ...(isExpanded ? getRows(folder.id, level + 1) : []),
      ];
    });
  return getRows(null, 0);
}

/** Maps each folder id to the number of notes in its subtree, not counting Trash. */
export function countNotesByFolder(
  folders: readonly Folder[],
  notes: readonly NoteSummary[],
): Map<string | null, number> {
  const noteCounts = new Map<string | null, number>();
  for (const {folderId, deletedAt} of notes) {
    if (deletedAt === null) {
      noteCounts.set(folderId, (noteCounts.get(folderId) ?? 0) + 1);
    }
  }
  // In reverse depth-first order, a folder's total is complete before it is added to its parent.
  for (const {folder} of getFolderRows(folders, () => true).reverse()) {
    noteCounts.set(
      folder.parentId,
      (noteCounts.get(folder.parentId) ?? 0) + (noteCounts.get(folder.id) ?? 0),
    );
  }
  return noteCounts;
}
