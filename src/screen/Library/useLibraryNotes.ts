import type {NoteSummary} from '@inkleaf/model/entities';
import {useDeferredValue, useMemo} from 'react';
import {useEntities} from '../../hooks/useEntities';
import {useUser} from '../../hooks/useUser';

/** Returns every note, deferred so that sorting and counting them never delays a keystroke. */
export function useLibraryNotes(): readonly NoteSummary[] {
  return useDeferredValue(useEntities('notes'));
}

/** Returns the ids of the notes that the user was invited to one by one. */
export function useSharedNoteIds(): ReadonlySet<string> {
  const shares = useEntities('noteShares');
  const userId = useUser().id;
  return useMemo(
    () =>
      new Set(
        shares
          .filter(share => share.userId === userId)
          .map(share => share.noteId),
      ),
    [shares, userId],
  );
}
