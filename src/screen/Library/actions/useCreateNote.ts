import type {NoteFormat} from '@inkleaf/model/blocks';
import type {NewNote} from '@inkleaf/sync/types';
import {
  NavigationContainerRefContext,
  type NavigationState,
  type PartialState,
} from '@react-navigation/native';
import {useContext, useRef} from 'react';
import {showErrorToast} from '../../../components/overlay/toast';
import {useSyncClient} from '../../../hooks/useSyncClient';
import type {NewNoteTarget} from '../extensions';
import {discardUntouchedNote} from './discardUntouchedNote';

function hasNoteRoute(
  state: NavigationState | PartialState<NavigationState> | undefined,
  noteId: string,
): boolean {
  return (state?.routes ?? []).some(
    ({params = {}, state: childState}) =>
      ('noteId' in params && params.noteId === noteId) ||
      hasNoteRoute(childState, noteId),
  );
}

/** Returns the function that creates and opens an empty note, which is discarded if it is left empty. */
export function useCreateNote(
  {location, openNote}: NewNoteTarget,
  fields: Partial<NewNote>,
) {
  const client = useSyncClient();
  const container = useContext(NavigationContainerRefContext);
  const isCreatingRef = useRef(false);

  async function createAndOpenNote(format: NoteFormat) {
    const note = await client.createNote({...location, format, ...fields});
    let hasOpened = false;
    const unsubscribe = container?.addListener('state', () => {
      if (hasNoteRoute(container.getRootState(), note.id)) {
        hasOpened = true;
      } else if (hasOpened) {
        unsubscribe?.();
        discardUntouchedNote(client, note).catch(showErrorToast);
      }
    });
    openNote(note.id);
  }

  return async function createNote(format: NoteFormat) {
    // A double tap creates one note.
    if (!isCreatingRef.current) {
      isCreatingRef.current = true;
      await createAndOpenNote(format).catch(showErrorToast);
      isCreatingRef.current = false;
    }
  };
}
