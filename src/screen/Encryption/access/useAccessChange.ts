import {
  grantAccess,
  pinFingerprint,
  type ReaderAccess,
} from '@inkleaf/sync/encryption/keyAccess';
import {useMutation, useQueryClient} from '@tanstack/react-query';
import {confirmAction} from '../../../components/overlay/confirmAction';
import {showErrorToast, showToast} from '../../../components/overlay/toast';
import {isolateDirection} from '../../../utils/textFormats';
import {useEncryptionService} from '../useEncryption';
import {formatFingerprint} from './Fingerprint';
import {READER_ACCESS_KEY} from './useReaderAccess';

function useAccessChange(mutationFn: (reader: ReaderAccess) => Promise<void>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onError: error => showErrorToast(error),
    onSettled: () =>
      queryClient.invalidateQueries({queryKey: [READER_ACCESS_KEY]}),
  });
}

export function useGrantAccess(noteId: string) {
  const service = useEncryptionService();
  return useAccessChange(async reader => {
    await grantAccess(
      service.context,
      service.requireDecryptor(),
      noteId,
      reader,
    );
    showToast({
      type: 'success',
      message: `${isolateDirection(reader.displayName)} can now open this note.`,
    });
  });
}

export function useAcceptKey() {
  const service = useEncryptionService();
  return useAccessChange(async reader => {
    const isConfirmed = await confirmAction({
      title: 'Trust this new key?',
      message: `Either ${reader.displayName} started a new certificate, or someone is posing as them. Ask them, outside Inkleaf, for the fingerprint under Settings › Encryption. It must be ${formatFingerprint(reader.fingerprint ?? '')}.`,
      confirmLabel: 'It matches',
    });
    if (isConfirmed) {
      await pinFingerprint(service.context, reader);
    }
  });
}
