import {readRefusedText} from '@inkleaf/sync/encryption/readRefusedText';
import type {SealedEdit} from '@inkleaf/sync/queue/SealedEdits';
import {useQuery} from '@tanstack/react-query';
import {getNoteTitle} from '../../components/notes/noteLabels';
import {QueryContent} from '../../components/QueryContent';
import {useEntity} from '../../hooks/useEntity';
import {UnsentTextCard} from '../Library/recovered/UnsentTextCard';
import {useEncryptionService} from './useEncryption';

/** Shows the text of `edits`. The certificate must be unlocked. */
export function SealedTextCard({
  noteId,
  edits,
}: {
  noteId: string;
  edits: SealedEdit[];
}) {
  const service = useEncryptionService();
  const note = useEntity('notes', noteId);
  const keys = edits.map(edit => edit.key);
  const textQuery = useQuery({
    queryKey: ['refusedText', keys],
    queryFn: () => readRefusedText(service.requireDecryptor(), edits),
    // Decrypted text must not outlive the lock.
    gcTime: 0,
  });
  return (
    <QueryContent query={textQuery}>
      {text => (
        <UnsentTextCard
          title={note ? getNoteTitle(note) : 'A note you no longer have'}
          caption={
            text
              ? 'This text couldn’t be saved to the note. It’s kept encrypted on this device.'
              : 'These changes couldn’t be saved, and have no text that your certificate opens.'
          }
          text={text}
          onDiscard={() =>
            service.context.client.sealedEdits.discardEdits(keys)
          }
        />
      )}
    </QueryContent>
  );
}
