import {type DBSchema, openDB} from 'idb';
import type {SecureStore} from '../PlatformServices';

interface SecretSchema extends DBSchema {
  secrets: {
    key: string;
    value: {
      key: CryptoKey;
      iv: Uint8Array<ArrayBuffer>;
      ciphertext: ArrayBuffer;
    };
  };
}

/**
 * Exempts the origin's storage, the replica included, from eviction. Firefox prompts for this, so
 * it is requested only once there is a session; Chromium may refuse at first and grant it later.
 */
function requestPersistentStorage(): void {
  void navigator.storage.persist();
}

/**
 * Browsers have no keychain, so each secret is encrypted under a non-extractable WebCrypto key.
 * That keeps it out of storage dumps, but not from a script on this origin or from someone who
 * can read the browser profile.
 */
export function openSecureStore(): SecureStore {
  const connection = openDB<SecretSchema>('inkleaf-secrets', 1, {
    upgrade: database => database.createObjectStore('secrets'),
  });

  return {
    async getSecret(name) {
      const secret = await (await connection).get('secrets', name);
      if (!secret) {
        return null;
      }
      requestPersistentStorage();
      const {key, iv, ciphertext} = secret;
      return new TextDecoder().decode(
        await crypto.subtle.decrypt({name: 'AES-GCM', iv}, key, ciphertext),
      );
    },

    async setSecret(name, value) {
      const key = await crypto.subtle.generateKey(
        {name: 'AES-GCM', length: 256},
        false,
        ['encrypt', 'decrypt'],
      );
      const iv = crypto.getRandomValues(new Uint8Array(12));
      const ciphertext = await crypto.subtle.encrypt(
        {name: 'AES-GCM', iv},
        key,
        new TextEncoder().encode(value),
      );
      await (await connection).put('secrets', {key, iv, ciphertext}, name);
      requestPersistentStorage();
    },

    async deleteSecret(name) {
      await (await connection).delete('secrets', name);
    },
  };
}
