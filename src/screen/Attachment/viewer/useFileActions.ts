import {isOnServer} from '@inkleaf/sync/files/mergeAttachments';
import type {LocalFile} from '@inkleaf/sync/files/ports';
import type {DeviceAttachment} from '@inkleaf/sync/files/types';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {showErrorToast} from '../../../components/overlay/toast';
import {useAttachmentService} from '../../../hooks/useAttachments';
import {usePlatform} from '../../../hooks/usePlatform';
import {recordOpenedAttachment} from '../attachments.slice';
import {useContentQuery} from '../useContentQuery';

/** Downloads the file if the device lacks it, and hands it to the system. */
export function useFileExport(attachment: DeviceAttachment) {
  const {content} = useAttachmentService();
  const {openFileExternally, saveFile} = usePlatform();
  const dispatch = useDispatch();
  const [downloadProgress, setDownloadProgress] = useState<number>();
  const download = useMutation({
    mutationFn: () => content.loadFile(attachment, setDownloadProgress),
    onError: showErrorToast,
    onSettled: () => setDownloadProgress(undefined),
  });
  // This `onSuccess` runs only for the last press, and not after the screen has closed.
  const exportFile = (sendFile: (file: LocalFile) => Promise<unknown>) =>
    download.mutate(undefined, {
      onSuccess: file => sendFile(file).catch(showErrorToast),
    });
  return {
    downloadProgress,
    saveCopy: () => exportFile(saveFile),
    openExternally() {
      dispatch(recordOpenedAttachment(attachment.id));
      exportFile(openFileExternally);
    },
  };
}

/** Returns a function that picks a file and queues it as the next version. */
export function useReplaceFile(attachment: DeviceAttachment): () => void {
  const service = useAttachmentService();
  const {pickers, fileSystem} = usePlatform();
  async function replaceFile() {
    const [file] = await pickers.pickDocuments({isMultiple: false});
    if (file) {
      await service
        .replaceFile(attachment, file)
        .finally(() => fileSystem.releaseFile(file.uri));
    }
  }
  return () => void replaceFile().catch(showErrorToast);
}

/** Makes the open attachment available offline. */
export function usePrefetch(attachment: DeviceAttachment): void {
  useContentQuery(attachment, 'prefetch', async (content, signal) => {
    if (isOnServer(attachment)) {
      await content.prefetchAttachment(attachment, signal);
    }
    return null;
  });
}
