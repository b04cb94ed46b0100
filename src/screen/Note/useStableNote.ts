import type {NoteSummary} from '@inkleaf/model/entities';
import {lruMemoize} from '@reduxjs/toolkit';
import {dequal} from 'dequal';
import {useState} from 'react';
import {useSyncValue} from '../../hooks/useSyncValue';

/** Overwrites the fields that change while someone types in the body. */
const IGNORED_FIELDS = {
  excerpt: null,
  todos: null,
  updatedAt: null,
  updatedBy: null,
  version: null,
};

function hasSameMetadata(left?: NoteSummary, right?: NoteSummary): boolean {
  return dequal({...left, ...IGNORED_FIELDS}, {...right, ...IGNORED_FIELDS});
}

/** Like `useEntity`, but an edit of the note's body causes no render. */
export function useStableNote(noteId: string): NoteSummary | undefined {
  const [memoizeNote] = useState(() =>
    lruMemoize((note?: NoteSummary) => note, hasSameMetadata),
  );
  return useSyncValue('notes', client =>
    memoizeNote(client.getEntity('notes', noteId)),
  );
}
