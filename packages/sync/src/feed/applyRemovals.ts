import type {CollectionName, SyncResponse} from '@inkleaf/model/protocol';
import type {SyncContext} from '../context';
import {removeNoteBody} from '../notes/editing';
import type {Replica, StoredEntities} from '../replica/Replica';

const SPACE_COLLECTIONS = ['memberships', 'folders', 'inboxImports'] as const;
const NOTE_COLLECTIONS = [
  'noteShares',
  'attachments',
  'comments',
  'notifications',
] as const;

function getRemovedIds(page: SyncResponse, name: CollectionName): Set<string> {
  const removals = page.removals.filter(({collection}) => collection === name);
  return new Set(removals.map(removal => removal.id));
}

function removeMatchingEntities<Name extends CollectionName>(
  replica: Replica,
  names: readonly Name[],
  isRemoved: (entity: StoredEntities[Name]) => boolean,
): void {
  for (const name of names) {
    for (const entity of [...replica.getEntities(name).values()].filter(
      isRemoved,
    )) {
      replica.removeEntity(name, entity.id);
    }
  }
}

/** Returns the notes of `spaceIds`, except those that the user has a share of. */
function getUnsharedNoteIds(
  replica: Replica,
  page: SyncResponse,
  spaceIds: Set<string>,
): string[] {
  const sharedNoteIds = new Set(
    [...replica.getEntities('noteShares').values(), ...page.noteShares]
      .filter(share => share.userId === page.user.id)
      .map(share => share.noteId),
  );
  return [...replica.getEntities('notes').values()]
    .filter(note => spaceIds.has(note.spaceId) && !sharedNoteIds.has(note.id))
    .map(note => note.id);
}

/** Applies the page's removals, with the cascades that `Removal` describes. */
export function applyRemovals(context: SyncContext, page: SyncResponse): void {
  const {replica} = context;
  for (const {collection, id} of page.removals) {
    if (collection !== 'notes') {
      replica.removeEntity(collection, id);
    }
  }

  const noteIds = getRemovedIds(page, 'notes');
  const spaceIds = getRemovedIds(page, 'spaces');
  if (spaceIds.size > 0) {
    getUnsharedNoteIds(replica, page, spaceIds).forEach(id => noteIds.add(id));
    removeMatchingEntities(replica, SPACE_COLLECTIONS, ({spaceId}) =>
      spaceIds.has(spaceId),
    );
  }

  // A note that the page also delivers has moved, and keeps its queued ops.
  page.notes.forEach(note => noteIds.delete(note.id));
  for (const noteId of noteIds) {
    removeNoteBody(context, noteId);
    replica.removeEntity('notes', noteId);
  }
  if (noteIds.size > 0) {
    removeMatchingEntities(replica, NOTE_COLLECTIONS, ({noteId}) =>
      noteIds.has(noteId),
    );
  }
}

/** Only a member sees who else was invited to a note, and no removal follows the loss of that right. */
export function removeHiddenShares(replica: Replica, userId: string): void {
  removeMatchingEntities(replica, ['noteShares'], share => {
    const note = replica.getEntities('notes').get(share.noteId);
    return (
      share.userId !== userId &&
      note !== undefined &&
      !replica.getEntities('spaces').has(note.spaceId)
    );
  });
}
