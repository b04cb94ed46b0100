import type {NoteSummary} from '@inkleaf/model/entities';
import {
  NavigationContainerRefContext,
  type NavigationState,
  type PartialState,
} from '@react-navigation/native';
import {useContext, useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {showErrorToast} from '../../components/overlay/toast';
import {useSyncClient} from '../../hooks/useSyncClient';
import {discardUntouchedNote} from './actions/discardUntouchedNote';
import {removeNewNote, selectNewNotes} from './newNotes.slice';

/** Until this age, a note that this tab has not opened may still be open in another tab. */
const ABANDONED_NOTE_AGE_MS = 24 * 60 * 60 * 1000;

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

function NoteCloseObserver({note}: {note: NoteSummary}) {
  const client = useSyncClient();
  const dispatch = useDispatch();
  const container = useContext(NavigationContainerRefContext);
  useEffect(() => {
    let isDiscardPending =
      Date.now() - Date.parse(note.createdAt) > ABANDONED_NOTE_AGE_MS;
    function discardIfClosed() {
      if (hasNoteRoute(container?.getRootState(), note.id)) {
        isDiscardPending = true;
      } else if (isDiscardPending) {
        isDiscardPending = false;
        dispatch(removeNewNote(note.id));
        discardUntouchedNote(client, note).catch(showErrorToast);
      }
    }
    discardIfClosed();
    return container?.addListener('state', discardIfClosed);
  }, [client, container, dispatch, note]);
  return null;
}

/** Discards each new note that is closed while still empty, also after a restart. */
export function NewNoteObserver() {
  return useSelector(selectNewNotes).map(note => (
    <NoteCloseObserver key={note.id} note={note} />
  ));
}
