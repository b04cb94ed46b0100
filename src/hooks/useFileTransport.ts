import {FileTransport} from '@inkleaf/sync/files/FileTransport';
import {useMemo} from 'react';
import {usePlatform} from './usePlatform';
import {useServerUrl} from './useServerUrl';
import {useTransport} from './useTransport';

export function useFileTransport(): FileTransport {
  const {fileSystem} = usePlatform();
  const transport = useTransport();
  const serverUrl = useServerUrl();
  return useMemo(
    () => new FileTransport(fileSystem, serverUrl, () => transport.getToken()),
    [fileSystem, serverUrl, transport],
  );
}
