import {useMemo, useState} from 'react';
import {useAndroidBack} from '../../../hooks/useAndroidBack';

/** `selectedIds` is undefined outside selection mode. The functions keep their identity. */
export function useNoteSelection() {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>();
  const setters = useMemo(
    () => ({
      selectNotes: (noteIds: readonly string[]) =>
        setSelectedIds(new Set(noteIds)),
      toggleNote: (noteId: string) =>
        setSelectedIds(previousIds => {
          const nextIds = new Set(previousIds);
          return nextIds.delete(noteId) ? nextIds : nextIds.add(noteId);
        }),
      endSelection: () => setSelectedIds(undefined),
    }),
    [],
  );
  useAndroidBack(setters.endSelection, selectedIds !== undefined);
  return {selectedIds, ...setters};
}
