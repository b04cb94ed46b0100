import type {NoteSummary} from '@inkleaf/model/entities';
import type {SyncClient} from '@inkleaf/sync/types';
import {useEffect, useEffectEvent, useRef} from 'react';
import type {View} from 'react-native';
import {isNoteActionAllowed} from '../../../components/notes/noteAccess';
import {getNoteTitle} from '../../../components/notes/noteLabels';
import {usePlatform} from '../../../hooks/usePlatform';
import {useSyncClient} from '../../../hooks/useSyncClient';
import {formatCount} from '../../../utils/textFormats';

export interface NoteDrag {
  noteIds: readonly string[];
  onMove?(): void;
}

let activeDrag: NoteDrag | undefined;

export function getActiveDrag(): NoteDrag | undefined {
  return activeDrag;
}

/** Returns the current state of the dragged notes, or none unless the user may move them all. */
export function getDraggedNotes(client: SyncClient): NoteSummary[] {
  const notes = (activeDrag?.noteIds ?? []).flatMap(
    noteId => client.getEntity('notes', noteId) ?? [],
  );
  const canMove = notes.every(
    note => !note.deletedAt && isNoteActionAllowed(client, note, 'move'),
  );
  return canMove ? notes : [];
}

/** Returns the ref of a view from which the notes of `createDrag` can be dragged. */
export function useNoteDragSource(createDrag: () => NoteDrag) {
  const client = useSyncClient();
  const {dragAndDrop} = usePlatform();
  const viewRef = useRef<View>(null);
  const startDrag = useEffectEvent(() => {
    activeDrag = createDrag();
    const notes = getDraggedNotes(client);
    if (!notes[0]) {
      activeDrag = undefined;
      return undefined;
    }
    return notes.length > 1
      ? formatCount(notes.length, 'note')
      : getNoteTitle(notes[0]);
  });
  useEffect(
    () =>
      viewRef.current
        ? dragAndDrop?.registerSource(viewRef.current, {
            onStart: () => startDrag(),
            onEnd() {
              activeDrag = undefined;
            },
          })
        : undefined,
    [dragAndDrop],
  );
  return viewRef;
}
