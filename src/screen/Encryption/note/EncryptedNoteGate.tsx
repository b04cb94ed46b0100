import {DecryptionError, MissingKeyError} from '@inkleaf/crypto/errors';
import {useMemo} from 'react';
import {Banner} from '../../../components/Banner';
import {Skeleton} from '../../../components/Skeleton';
import {getErrorMessage} from '../../../utils/errorMessages';
import {CommentCodecContext} from '../../Comments/commentCodec';
import type {NoteGateProps} from '../../Note/extensions';
import {MissingNote} from '../../Note/MissingNote';
import {OwnFingerprint} from '../access/OwnFingerprint';
import {SetupForm} from '../certificate/SetupForm';
import {UnlockForm} from '../certificate/UnlockForm';
import {createCommentCodec} from '../commentEncryption';
import {SealedTextCard} from '../SealedTextCard';
import {
  useEncryptionService,
  useLockStatus,
  useSealedEdits,
} from '../useEncryption';
import {ClosedNote} from './ClosedNote';
import {useEncryptedSession} from './useEncryptedSession';

function OpenFailure({error}: {error: unknown}) {
  return error instanceof MissingKeyError ? (
    <ClosedNote
      icon="key-outline"
      title="Waiting for access"
      message="You don’t have this note’s key yet. Ask someone who can open the note to tap “Grant access” in it. It then opens here by itself.">
      <OwnFingerprint />
    </ClosedNote>
  ) : (
    <ClosedNote
      icon="lock-alert-outline"
      title="This note can’t be opened"
      message={
        error instanceof DecryptionError
          ? 'Its encrypted content is damaged or was altered. Ask whoever runs your server to restore it from a backup.'
          : getErrorMessage(error)
      }
    />
  );
}

function UnsentText({noteId}: {noteId: string}) {
  const edits = useSealedEdits().filter(edit => edit.noteId === noteId);
  return edits.length > 0 && <SealedTextCard noteId={noteId} edits={edits} />;
}

function LockedNote({noteId}: {noteId: string}) {
  const hasUnsentEdits = useSealedEdits().some(
    edit => edit.noteId === noteId && !edit.isRefused,
  );
  return (
    <ClosedNote
      icon="lock-outline"
      title="This note is locked"
      message="Enter your certificate password to open it.">
      {hasUnsentEdits && (
        <Banner
          icon="cloud-sync-outline"
          message="Your latest edits are kept on this device. Unlock the note to sync them."
        />
      )}
      <UnlockForm />
    </ClosedNote>
  );
}

function UnlockedNote({note, renderNote, renderPlaceholder}: NoteGateProps) {
  const service = useEncryptionService();
  const result = useEncryptedSession(note.id);
  const session = result?.session;
  const commentCodec = useMemo(
    () => (session ? createCommentCodec(service, session) : null),
    [service, session],
  );
  if (result?.error) {
    return renderPlaceholder(
      <>
        <OpenFailure error={result.error} />
        <UnsentText noteId={note.id} />
      </>,
    );
  }
  if (!session) {
    return renderPlaceholder(
      result ? <MissingNote /> : <Skeleton variant="text" />,
    );
  }
  return (
    <CommentCodecContext value={commentCodec}>
      {renderNote(session)}
    </CommentCodecContext>
  );
}

export function EncryptedNoteGate(props: NoteGateProps) {
  const {note, renderPlaceholder} = props;
  switch (useLockStatus()) {
    case 'noCertificate':
      return renderPlaceholder(
        <ClosedNote
          icon="lock-outline"
          title="This note is encrypted"
          message="Set a certificate password, so that someone who can open the note can grant you access.">
          <SetupForm />
        </ClosedNote>,
      );
    case 'locked':
      return renderPlaceholder(<LockedNote noteId={note.id} />);
    case 'unlocked':
      return <UnlockedNote {...props} />;
  }
}
