import type {NoteSummary} from '@inkleaf/model/entities';
import {useIsFocused} from '@react-navigation/native';
import {useEffect, useMemo, useRef, useState} from 'react';
import {useAndroidBack} from '../../../hooks/useAndroidBack';
import {useBrowserBack} from '../../../hooks/useBrowserBack';

/** Returns the ids from `anchorId` to `targetId` inclusive, or only `targetId` when the anchor is not listed. */
function getIdRange(
  notes: readonly NoteSummary[],
  anchorId: string | undefined,
  targetId: string,
): string[] {
  const noteIds = notes.map(note => note.id);
  const bounds = noteIds.flatMap((noteId, index) =>
    noteId === anchorId || noteId === targetId ? index : [],
  );
  return noteIds.slice(Math.min(...bounds), Math.max(...bounds) + 1);
}

/**
 * `selectedIds` is undefined outside selection mode, where `toggleNote` and `selectRange` start
 * from the open note. A change of `scopeKey` ends the selection. The functions keep their identity.
 */
export function useNoteSelection(
  notes: readonly NoteSummary[],
  openNoteId: string | undefined,
  scopeKey: string,
) {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>();
  const [previousScopeKey, setPreviousScopeKey] = useState(scopeKey);
  if (scopeKey !== previousScopeKey) {
    setPreviousScopeKey(scopeKey);
    setSelectedIds(undefined);
  }
  const listRef = useRef({notes, openNoteId});
  useEffect(() => {
    listRef.current = {notes, openNoteId};
  });
  const setters = useMemo(() => {
    function updateSelection(getNextIds: (noteIds: string[]) => string[]) {
      const initialIds = [listRef.current.openNoteId ?? []].flat();
      setSelectedIds(
        previousIds => new Set(getNextIds([...(previousIds ?? initialIds)])),
      );
    }
    return {
      selectNotes: (noteIds: readonly string[]) =>
        setSelectedIds(new Set(noteIds)),
      toggleNote: (noteId: string) =>
        updateSelection(noteIds =>
          noteIds.includes(noteId)
            ? noteIds.filter(id => id !== noteId)
            : [...noteIds, noteId],
        ),
      selectRange: (noteId: string) =>
        updateSelection(noteIds => [
          ...noteIds,
          ...getIdRange(listRef.current.notes, noteIds.at(-1), noteId),
        ]),
      endSelection: () => setSelectedIds(undefined),
    };
  }, []);
  const isSelecting = useIsFocused() && selectedIds !== undefined;
  useAndroidBack(setters.endSelection, isSelecting);
  useBrowserBack(setters.endSelection, isSelecting);
  return {selectedIds, ...setters};
}
