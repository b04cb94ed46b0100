import {useMemo, useState} from 'react';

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
  return {selectedIds, ...setters};
}
