import type {NoteSummary} from '@inkleaf/model/entities';
import type {SyncClient} from '@inkleaf/sync/types';
import {isNoteActionAllowed} from '../../../components/notes/noteAccess';
import {getNoteTitle} from '../../../components/notes/noteLabels';
import {formatCount} from '../../../utils/textFormats';
import {moveNotes} from '../actions/noteActions';
import type {Drag} from './useDragSource';

/** Notes drop in their own space only: a move between spaces changes access, which the Move dialog explains. */
export function createNoteDrag(
  client: SyncClient,
  noteIds: readonly string[],
  onMove?: () => void,
): Drag | undefined {
  /** Returns the current state of the notes, or none unless the user may move them all. */
  function getMovableNotes(): NoteSummary[] {
    const notes = noteIds.flatMap(id => client.getEntity('notes', id) ?? []);
    const canMove = notes.every(
      note => !note.deletedAt && isNoteActionAllowed(client, note, 'move'),
    );
    return canMove ? notes : [];
  }

  const initialNotes = getMovableNotes();
  if (!initialNotes[0]) {
    return undefined;
  }
  return {
    label:
      initialNotes.length > 1
        ? formatCount(initialNotes.length, 'note')
        : getNoteTitle(initialNotes[0]),
    canDropAt: ({spaceId}) =>
      getMovableNotes().some(note => note.spaceId === spaceId),
    async dropAt(location) {
      const [firstNote, ...otherNotes] = getMovableNotes().filter(
        ({spaceId, folderId}) =>
          spaceId === location.spaceId && folderId !== location.folderId,
      );
      if (firstNote) {
        await moveNotes(client, [firstNote, ...otherNotes], location);
        onMove?.();
      }
    },
  };
}
