import {useQueryClient} from '@tanstack/react-query';
import {useEffect, useRef} from 'react';
import {showErrorToast, showToast} from '../../components/overlay/toast';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useEntities} from '../../hooks/useEntities';
import {usePlatform} from '../../hooks/usePlatform';
import {useUser} from '../../hooks/useUser';
import {getDraftStore} from '../Comments/draftStore';
import {convertDrafts} from './commentEncryption';
import {useAutoLock} from './useAutoLock';
import {
  useEncryptionService,
  useLockStatus,
  useSealedEdits,
} from './useEncryption';

/** Removes the plaintext that the app keeps outside the replica of a note that has become encrypted. */
function usePlaintextCleanup(): void {
  const service = useEncryptionService();
  const platform = usePlatform();
  const queryClient = useQueryClient();
  const lockStatus = useLockStatus();
  const userId = useUser().id;
  const notes = useEntities('notes');
  const encryptedIds = notes
    .flatMap(note => (note.encrypted ? note.id : []))
    .join();
  const previousRef = useRef({notes, encryptedIds});

  useEffect(() => {
    convertDrafts(service, getDraftStore(platform, userId)).catch(
      showErrorToast,
    );
  }, [service, platform, userId, encryptedIds, lockStatus]);

  useEffect(() => {
    const previous = previousRef.current;
    previousRef.current = {notes, encryptedIds};
    const ids = new Set(
      encryptedIds === previous.encryptedIds ? [] : encryptedIds.split(','),
    );
    if (previous.notes.some(note => !note.encrypted && ids.has(note.id))) {
      queryClient.removeQueries({type: 'inactive'});
      // This removes the copies for other apps, but also the decrypted files on screen, which must be loaded again.
      platform.fileSystem.clearTemporaryFiles().then(() => {
        service.context.attachmentService.content.releaseDecodedFiles();
        return queryClient.invalidateQueries();
      }, showErrorToast);
    }
  }, [service, platform, queryClient, notes, encryptedIds]);
}

function useRefusalNotice(): void {
  const {navigate} = useAppNavigation();
  const refusedCount = useSealedEdits().filter(edit => edit.isRefused).length;
  const previousCountRef = useRef(refusedCount);
  useEffect(() => {
    if (refusedCount > previousCountRef.current) {
      showToast({
        type: 'error',
        message:
          'Some text of an encrypted note couldn’t be saved. It’s kept on this device.',
        action: {label: 'View', onPress: () => navigate('Encryption')},
      });
    }
    previousCountRef.current = refusedCount;
  }, [refusedCount, navigate]);
}

/** Keeps decrypted text out of the app switcher, which stores its snapshot before a lock renders. */
function useCaptureBlock(): void {
  const platform = usePlatform();
  const isUnlocked = useLockStatus() === 'unlocked';
  useEffect(() => {
    platform.setCaptureBlocked(isUnlocked);
    return () => platform.setCaptureBlocked(false);
  }, [platform, isUnlocked]);
}

export default function EncryptionBackground() {
  useAutoLock();
  useCaptureBlock();
  usePlaintextCleanup();
  useRefusalNotice();
  return null;
}
