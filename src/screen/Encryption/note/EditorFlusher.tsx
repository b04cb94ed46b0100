import {useEffect} from 'react';
import {useNote} from '../../Note/NoteContext';
import {useEncryptionService} from '../useEncryption';

/** Makes a lock wait for the editor's last changes, an open IME composition included. */
export function EditorFlusher() {
  const service = useEncryptionService();
  const {editor, note} = useNote();
  useEffect(
    () =>
      note.encrypted
        ? service.addFlushHandler(() => editor.flush())
        : undefined,
    [service, editor, note.encrypted],
  );
  return null;
}
