import type {PropsWithChildren} from 'react';
import {SpaceThemeProvider} from '../../components/SpaceThemeProvider';
import {useSyncValue} from '../../hooks/useSyncValue';

interface NoteThemeProviderProps extends PropsWithChildren {
  noteId: string;
}

/** Applies the theme of the note's space, which may not be the current space. */
export function NoteThemeProvider({noteId, children}: NoteThemeProviderProps) {
  const spaceId = useSyncValue(
    'notes',
    client => client.getEntity('notes', noteId)?.spaceId,
  );
  return <SpaceThemeProvider spaceId={spaceId}>{children}</SpaceThemeProvider>;
}
