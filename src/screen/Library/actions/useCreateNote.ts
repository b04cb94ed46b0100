import type {NoteFormat} from '@inkleaf/model/blocks';
import type {NewNote} from '@inkleaf/sync/types';
import {useRef} from 'react';
import {useDispatch} from 'react-redux';
import {showErrorToast} from '../../../components/overlay/toast';
import {useSyncClient} from '../../../hooks/useSyncClient';
import type {NewNoteTarget} from '../extensions';
import {addNewNote} from '../newNotes.slice';

/** Returns the function that creates and opens an empty note, which is discarded if it is left empty. */
export function useCreateNote(
  {location, openNote}: NewNoteTarget,
  fields: Partial<NewNote>,
) {
  const client = useSyncClient();
  const dispatch = useDispatch();
  const isCreatingRef = useRef(false);

  async function createAndOpenNote(format: NoteFormat) {
    const note = await client.createNote({...location, format, ...fields});
    dispatch(addNewNote(note));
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
