import type {KeyValueStore} from '@inkleaf/sync/ports';
import {createMMKV, type MMKV} from 'react-native-mmkv';

const PADDING_KEY = 'mmkv-padding';
const MAX_PAGE_SIZE_BYTES = 16_384;

/**
 * MMKV appends every write. `trim` moves the live values to the front of the file but leaves old
 * bytes behind them, up to their size or one page, so a zero-filled value overwrites that range.
 */
function eraseStaleBytes(storage: MMKV): void {
  storage.trim();
  storage.set(
    PADDING_KEY,
    new ArrayBuffer(storage.byteSize + MAX_PAGE_SIZE_BYTES),
  );
  storage.remove(PADDING_KEY);
  storage.trim();
}

export function openMmkvStore(storeName: string): KeyValueStore {
  const storage = createMMKV({
    id: storeName,
    // The default discards the whole file, queued edits included, after a checksum error.
    recoveryStrategy: 'recover-on-error',
  });
  // Present only if the app was terminated inside `eraseStaleBytes`.
  storage.remove(PADDING_KEY);

  return {
    getItem: async key => storage.getString(key) ?? null,

    getEntries: async prefix =>
      storage
        .getAllKeys()
        .filter(key => key.startsWith(prefix))
        .sort()
        .map(key => [key, storage.getString(key) ?? '']),

    async writeEntries(entries) {
      for (const [key, value] of entries) {
        if (value === null) {
          storage.remove(key);
        } else {
          storage.set(key, value);
        }
      }
    },

    compactStorage: async () => eraseStaleBytes(storage),

    async clearStorage() {
      storage.clearAll();
      eraseStaleBytes(storage);
    },
  };
}
