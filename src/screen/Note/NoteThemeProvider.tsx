import type {PropsWithChildren} from 'react';
import {ThemeProvider} from '../../core/theme';
import {useEntity} from '../../hooks/useEntity';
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
  return (
    <ThemeProvider themeName={useEntity('spaces', spaceId)?.theme}>
      {children}
    </ThemeProvider>
  );
}
