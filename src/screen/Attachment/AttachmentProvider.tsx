import {AttachmentService} from '@inkleaf/sync/files/AttachmentService';
import {startOfflineDownloads} from '@inkleaf/sync/files/startOfflineDownloads';
import {
  createContext,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  type PropsWithChildren,
} from 'react';
import {useSelector} from 'react-redux';
import {AttachmentServiceContext} from '../../hooks/useAttachments';
import {useFileTransport} from '../../hooks/useFileTransport';
import {usePlatform} from '../../hooks/usePlatform';
import {useSyncClient} from '../../hooks/useSyncClient';
import {selectOfflineFolderIds} from './attachments.slice';
import {openAttachmentStores} from './attachmentStores';

/** The number of files in "Keep offline" folders that the device still lacks. */
export const RemainingDownloadCountContext = createContext(0);

export function AttachmentProvider({children}: PropsWithChildren) {
  const platform = usePlatform();
  const client = useSyncClient();
  const transport = useFileTransport();
  const offlineFolderIds = useSelector(selectOfflineFolderIds);
  const [remainingCount, setRemainingCount] = useState(0);

  const service = useMemo(() => {
    const {fileSystem} = platform;
    const userId = client.getUser().id;
    return new AttachmentService({
      client,
      fileSystem,
      transport,
      stores: openAttachmentStores(platform, userId),
      tabs: platform.openTabCoordinator(`uploads.${userId}`),
    });
  }, [platform, client, transport]);

  useEffect(() => service.start(), [service]);
  // The next start repeats a trim that failed.
  const trimCache = useEffectEvent(() =>
    service.trimCache(offlineFolderIds).catch(() => {}),
  );
  useEffect(() => void trimCache(), [service]);
  useEffect(
    () =>
      offlineFolderIds.length > 0
        ? startOfflineDownloads(
            client,
            service.content,
            offlineFolderIds,
            setRemainingCount,
          )
        : undefined,
    [client, service, offlineFolderIds],
  );

  return (
    <AttachmentServiceContext value={service}>
      <RemainingDownloadCountContext value={remainingCount}>
        {children}
      </RemainingDownloadCountContext>
    </AttachmentServiceContext>
  );
}
