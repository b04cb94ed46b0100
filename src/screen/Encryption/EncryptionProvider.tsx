import {EncryptionService} from '@inkleaf/sync/encryption/EncryptionService';
import {useEffect, useMemo, type PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAttachmentService} from '../../hooks/useAttachments';
import {useFileTransport} from '../../hooks/useFileTransport';
import {usePlatform} from '../../hooks/usePlatform';
import {useSyncClient} from '../../hooks/useSyncClient';
import {useTransport} from '../../hooks/useTransport';
import {getPinStore} from './encryptionStores';
import {EncryptionServiceContext} from './useEncryption';

export function EncryptionProvider({children}: PropsWithChildren) {
  const platform = usePlatform();
  const client = useSyncClient();
  const transport = useTransport();
  const fileTransport = useFileTransport();
  const attachmentService = useAttachmentService();

  const service = useMemo(() => {
    const {crypto, fileSystem, secureStore} = platform;
    const userId = client.getUser().id;
    return new EncryptionService({
      crypto,
      client,
      transport,
      secureStore,
      attachmentService,
      fileSystem,
      fileTransport,
      pinStore: getPinStore(platform, userId),
      tabs: platform.openTabCoordinator(`encryption.${userId}`),
    });
  }, [platform, client, transport, fileTransport, attachmentService]);
  useEffect(() => service.start(), [service]);

  const reportActivity = () => service.emit('activity');
  return (
    <EncryptionServiceContext value={service}>
      <View
        onTouchStart={reportActivity}
        onPointerMove={reportActivity}
        style={styles.fill}>
        {children}
      </View>
    </EncryptionServiceContext>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
