import {useMemo} from 'react';
import {useStore} from 'react-redux';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useAttachmentService} from '../../../hooks/useAttachments';
import {useFeatures} from '../../../hooks/useFeatures';
import {usePlatform} from '../../../hooks/usePlatform';
import {useSyncClient} from '../../../hooks/useSyncClient';
import {useTransport} from '../../../hooks/useTransport';
import {useEncryptionService} from '../../Encryption/useEncryption';
import type {ActionContext} from '../extensions';

export function useActionContext(): ActionContext {
  const client = useSyncClient();
  const attachmentService = useAttachmentService();
  const encryptionService = useEncryptionService();
  const transport = useTransport();
  const platform = usePlatform();
  const store = useStore();
  const navigation = useAppNavigation();
  const features = useFeatures();
  return useMemo(
    () => ({
      client,
      attachmentService,
      encryptionService,
      transport,
      platform,
      store,
      navigation,
      libraryExtensions: features.flatMap(feature => feature.library ?? []),
    }),
    [
      client,
      attachmentService,
      encryptionService,
      transport,
      platform,
      store,
      navigation,
      features,
    ],
  );
}
