import type {Folder} from './entities';
import {MAX_FOLDER_DEPTH, MAX_FOLDER_NAME_LENGTH} from './limits';
import {getNameKey, normalizeName, truncateText} from './names';

type FolderNode = Pick<Folder, 'id' | 'spaceId' | 'parentId' | 'name'>;

const FOLDER_RULE_MESSAGES = {
  folder_name_invalid: `A folder name needs 1 to ${MAX_FOLDER_NAME_LENGTH} characters.`,
  folder_name_taken: 'A folder with this name is already here.',
  folder_too_deep: `Folders can be at most ${MAX_FOLDER_DEPTH} levels deep.`,
  folder_cycle: 'A folder cannot be moved into itself.',
};

/** A broken folder rule. `message` is worded for the app's users. */
export class FolderRuleError extends Error {
  constructor(readonly code: keyof typeof FOLDER_RULE_MESSAGES) {
    super(FOLDER_RULE_MESSAGES[code]);
    this.name = 'FolderRuleError';
  }
}

export function groupFoldersByParent<Node extends FolderNode>(
  folders: readonly Node[],
): Map<string | null, Node[]> {
  const childrenByParentId = new Map<string | null, Node[]>();
  for (const folder of folders) {
    const siblings = childrenByParentId.get(folder.parentId) ?? [];
    siblings.push(folder);
    childrenByParentId.set(folder.parentId, siblings);
  }
  return childrenByParentId;
}

/** Returns the folders from the root down to `folderId`. Tolerates a cycle made by uncommitted moves. */
export function getFolderPath<Node extends FolderNode>(
  folders: readonly Node[],
  folderId: string | null,
): Node[] {
  const foldersById = new Map<string | null, Node>(
    folders.map(folder => [folder.id, folder]),
  );
  const ancestors = new Set<Node>();
  for (
    let folder = foldersById.get(folderId);
    folder && !ancestors.has(folder);
    folder = foldersById.get(folder.parentId)
  ) {
    ancestors.add(folder);
  }
  return [...ancestors].reverse();
}

/** Maps the id of `folderId` and of each descendant to its level in the subtree, starting at 0. */
export function getSubtreeLevels(
  folders: readonly FolderNode[],
  folderId: string,
): Map<string, number> {
  const childrenByParentId = groupFoldersByParent(folders);
  const levels = new Map([[folderId, 0]]);
  for (const [parentId, level] of levels) {
    for (const child of childrenByParentId.get(parentId) ?? []) {
      if (!levels.has(child.id)) {
        levels.set(child.id, level + 1);
      }
    }
  }
  return levels;
}

function getSiblingNameKeys(
  folders: readonly FolderNode[],
  {id, spaceId, parentId}: FolderNode,
): Set<string> {
  const siblings = folders.filter(
    other =>
      other.spaceId === spaceId &&
      other.parentId === parentId &&
      other.id !== id,
  );
  return new Set(siblings.map(sibling => getNameKey(sibling.name)));
}

/** Returns the name of `folder`, with " (2)", " (3)" and so on appended if a sibling has it. */
export function getUniqueFolderName(
  folders: readonly FolderNode[],
  folder: FolderNode,
): string {
  const siblingNameKeys = getSiblingNameKeys(folders, folder);
  const baseName = normalizeName(folder.name);
  let name = baseName;
  for (
    let copyNumber = 2;
    siblingNameKeys.has(getNameKey(name));
    copyNumber++
  ) {
    const suffix = ` (${copyNumber})`;
    name =
      truncateText(baseName, MAX_FOLDER_NAME_LENGTH - suffix.length) + suffix;
  }
  return name;
}

/** Throws `FolderRuleError` unless `folder`, new or changed, fits into `folders` with its subtree. */
export function assertFolderRules(
  folders: readonly FolderNode[],
  folder: FolderNode,
): void {
  const nameLength = [...normalizeName(folder.name)].length;
  if (nameLength === 0 || nameLength > MAX_FOLDER_NAME_LENGTH) {
    throw new FolderRuleError('folder_name_invalid');
  }
  const subtreeLevels = getSubtreeLevels(folders, folder.id);
  if (folder.parentId !== null && subtreeLevels.has(folder.parentId)) {
    throw new FolderRuleError('folder_cycle');
  }
  const depth = getFolderPath(folders, folder.parentId).length + 1;
  if (
    [...subtreeLevels.values()].some(level => depth + level > MAX_FOLDER_DEPTH)
  ) {
    throw new FolderRuleError('folder_too_deep');
  }
  if (getSiblingNameKeys(folders, folder).has(getNameKey(folder.name))) {
    throw new FolderRuleError('folder_name_taken');
  }
}
