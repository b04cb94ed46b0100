import {SealedTextCard} from '../SealedTextCard';
import {useSealedEdits} from '../useEncryption';

export function RefusedEditCards() {
  const edits = useSealedEdits().filter(edit => edit.isRefused);
  return [...new Set(edits.map(edit => edit.noteId))].map(noteId => (
    <SealedTextCard
      key={noteId}
      noteId={noteId}
      edits={edits.filter(edit => edit.noteId === noteId)}
    />
  ));
}
