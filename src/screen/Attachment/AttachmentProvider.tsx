import {AttachmentService} from '@inkleaf/sync/files/AttachmentService';
import {FileTransport} from '@inkleaf/sync/files/FileTransport';
import {startOfflineDownloads} from '@inkleaf/sync/files/startOfflineDownloads';
import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
} from 'react';
import {useSelector} from 'react-redux';
import {AttachmentServiceContext} from '../../hooks/useAttachments';
import {usePlatform} from '../../hooks/usePlatform';
import {useServerUrl} from '../../hooks/useServerUrl';
import {useSyncClient} from '../../hooks/useSyncClient';
import {useTransport} from '../../hooks/useTransport';
import {selectOfflineFolderIds} from './attachments.slice';
import {openAttachmentStores} from './attachmentStores';

/** The number of files in "Keep offline" folders that the device still lacks. */
export const RemainingDownloadCountContext = createContext(0);

export function AttachmentProvider({children}: PropsWithChildren) {
  const platform = usePlatform();
  const client = useSyncClient();
  const transport = useTransport();
  const serverUrl = useServerUrl();
  const offlineFolderIds = useSelector(selectOfflineFolderIds);
  const [remainingCount, setRemainingCount] = useState(0);

  const service = useMemo(() => {
    const {fileSystem} = platform;
    const userId = client.getUser().id;
    return new AttachmentService({
      client,
      fileSystem,
      transport: new FileTransport(fileSystem, serverUrl, () =>
        transport.getToken(),
      ),
      stores: openAttachmentStores(platform, userId),
      tabs: platform.openTabCoordinator(`uploads.${userId}`),
    });
  }, [platform, client, transport, serverUrl]);

  useEffect(() => service.start(), [service]);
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
