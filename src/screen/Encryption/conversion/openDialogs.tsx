import type {NoteSummary} from '@inkleaf/model/entities';
import {createId} from '@inkleaf/model/ids';
import type {ReaderAccess} from '@inkleaf/sync/encryption/keyAccess';
import {useState} from 'react';
import {Banner} from '../../../components/Banner';
import {Dialog} from '../../../components/overlay/Dialog';
import {presentOverlay} from '../../../components/overlay/OverlayHost';
import {showToast} from '../../../components/overlay/toast';
import type {NewNoteTarget} from '../../Library/extensions';
import {UnlockGuard} from '../certificate/UnlockGuard';
import {useEncryptionService} from '../useEncryption';
import {ConfirmationForm} from './ConfirmationForm';
import {EncryptForm} from './EncryptForm';
import {Fact} from './Fact';

interface NoteDialogProps {
  note: NoteSummary;
  onClose(): void;
}

function HistoryWarning() {
  return (
    <Banner
      tone="warning"
      message="The note’s earlier versions, conflict copies and earlier file versions are deleted for good."
    />
  );
}

function NewNoteDialog({
  location,
  openNote,
  onClose,
}: NewNoteTarget & {onClose(): void}) {
  const service = useEncryptionService();
  const [id] = useState(createId);

  async function createNote(readers: readonly ReaderAccess[]) {
    await service.createNote({...location, id}, readers);
    onClose();
    openNote(id);
  }

  return (
    <Dialog title="New encrypted note" onClose={onClose}>
      <UnlockGuard>
        <EncryptForm
          note={{id, spaceId: location.spaceId, encrypted: false}}
          confirmLabel="Create note"
          onConfirm={createNote}
          onClose={onClose}
        />
      </UnlockGuard>
    </Dialog>
  );
}

function EncryptDialog({note, onClose}: NoteDialogProps) {
  const service = useEncryptionService();

  async function encryptNote(readers: readonly ReaderAccess[]) {
    await service.encryptNote(note.id, readers);
    onClose();
    showToast({type: 'success', message: 'The note is encrypted.'});
  }

  return (
    <Dialog title="Encrypt this note?" onClose={onClose}>
      <UnlockGuard>
        <EncryptForm
          note={note}
          confirmLabel="Encrypt"
          onConfirm={encryptNote}
          onClose={onClose}>
          <HistoryWarning />
        </EncryptForm>
      </UnlockGuard>
    </Dialog>
  );
}

function DecryptDialog({note, onClose}: NoteDialogProps) {
  const service = useEncryptionService();

  async function removeEncryption() {
    await service.removeEncryption(note.id);
    onClose();
    showToast({type: 'success', message: 'The note is no longer encrypted.'});
  }

  return (
    <Dialog title="Remove encryption?" onClose={onClose}>
      <UnlockGuard>
        <ConfirmationForm
          confirmLabel="Remove"
          onConfirm={removeEncryption}
          onClose={onClose}>
          <Fact icon="eye-outline">
            The server and everyone who can reach the note will be able to read
            its text, files and comments.
          </Fact>
          <HistoryWarning />
        </ConfirmationForm>
      </UnlockGuard>
    </Dialog>
  );
}

export function openNewNoteDialog(target: NewNoteTarget): void {
  presentOverlay(close => <NewNoteDialog {...target} onClose={close} />);
}

export function openEncryptDialog(note: NoteSummary): void {
  presentOverlay(close => <EncryptDialog note={note} onClose={close} />);
}

export function openDecryptDialog(note: NoteSummary): void {
  presentOverlay(close => <DecryptDialog note={note} onClose={close} />);
}
