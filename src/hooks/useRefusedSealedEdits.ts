import {useSyncValue} from './useSyncValue';

export function useHasRefusedSealedEdit(noteId: string): boolean {
  return useSyncValue('sealedEdits', ({sealedEdits}) =>
    sealedEdits.edits.some(edit => edit.isRefused && edit.noteId === noteId),
  );
}

/** Counts the notes that have a refused sealed edit. */
export function useRefusedSealedNoteCount(): number {
  return useSyncValue(
    'sealedEdits',
    ({sealedEdits}) =>
      new Set(
        sealedEdits.edits.flatMap(edit => (edit.isRefused ? edit.noteId : [])),
      ).size,
  );
}
