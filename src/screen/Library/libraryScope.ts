import type {NoteSummary} from '@inkleaf/model/entities';
import {getNameKey} from '@inkleaf/model/names';
import {compareCodeUnits} from '../../utils/comparators';

/** The set of notes that the Library lists. */
export type LibraryScope = {spaceId: string} & (
  | {type: 'space' | 'trash'}
  | {type: 'folder'; folderId: string}
  | {type: 'tag'; tag: string}
  | {type: 'shared'; noteIds: ReadonlySet<string>}
);

function isInScope(note: NoteSummary, scope: LibraryScope): boolean {
  if ((note.deletedAt !== null) !== (scope.type === 'trash')) {
    return false;
  }
  switch (scope.type) {
    case 'shared':
      return scope.noteIds.has(note.id);
    case 'folder':
      return note.folderId === scope.folderId;
    case 'tag':
      return (
        note.spaceId === scope.spaceId &&
        note.tags.some(tag => getNameKey(tag) === getNameKey(scope.tag))
      );
    default:
      return note.spaceId === scope.spaceId;
  }
}

function compareByUpdate(left: NoteSummary, right: NoteSummary): number {
  return (
    Number(right.pinned) - Number(left.pinned) ||
    compareCodeUnits(right.updatedAt, left.updatedAt)
  );
}

function compareByDeletion(left: NoteSummary, right: NoteSummary): number {
  return compareCodeUnits(right.deletedAt ?? '', left.deletedAt ?? '');
}

/** Returns the notes of `scope`: pinned first, then by last update; in Trash, by deletion. */
export function listScopeNotes(
  notes: readonly NoteSummary[],
  scope: LibraryScope,
): NoteSummary[] {
  return notes
    .filter(note => isInScope(note, scope))
    .sort(scope.type === 'trash' ? compareByDeletion : compareByUpdate);
}
