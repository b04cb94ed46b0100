import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import {createMMKV} from 'react-native-mmkv';
import type {SecureStore} from '../PlatformServices';

function getService(name: string): string {
  return `app.inkleaf.${name}`;
}

export function openKeychainStore(): SecureStore {
  // The iOS keychain survives an uninstall, but the server address does not. Without this record
  // a new installation would send the previous one's token to the default server.
  const storedNames = createMMKV({id: 'keychain-names'});

  return {
    async getSecret(name) {
      const credentials =
        storedNames.contains(name) &&
        (await getGenericPassword({service: getService(name)}));
      return credentials ? credentials.password : null;
    },

    async setSecret(name, value) {
      const result = await setGenericPassword(name, value, {
        service: getService(name),
        // Readable during a background sync, without a prompt, and excluded from backups.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) {
        throw new Error(`The keychain did not store secret "${name}"`);
      }
      storedNames.set(name, true);
    },

    async deleteSecret(name) {
      storedNames.remove(name);
      await resetGenericPassword({service: getService(name)});
    },
  };
}
