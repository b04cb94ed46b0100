import {getCertificateSecretName} from '@inkleaf/sync/encryption/CertificateStore';
import type {KeyValueStore} from '@inkleaf/sync/ports';
import type {PlatformServices} from '../../platform/PlatformServices';
import {getSharedStore} from '../../utils/sharedStores';

export function getPinStore(
  platform: PlatformServices,
  userId: string,
): KeyValueStore {
  return getSharedStore(platform, `keyPins.${userId}`);
}

export async function clearEncryptionStores(
  platform: PlatformServices,
  userId: string,
): Promise<void> {
  await platform.secureStore.deleteSecret(getCertificateSecretName(userId));
  await getPinStore(platform, userId).clearStorage();
}
