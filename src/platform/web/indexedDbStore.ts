import type {KeyValueStore} from '@inkleaf/sync/ports';
import {type DBSchema, openDB, unwrap} from 'idb';
import {blockUnloadUntil} from './blockUnloadUntil';

interface StoreSchema extends DBSchema {
  entries: {key: string; value: string};
}

export function openIndexedDbStore(storeName: string): KeyValueStore {
  const connection = openDB<StoreSchema>(`inkleaf.${storeName}`, 1, {
    upgrade: database => database.createObjectStore('entries'),
  });

  return {
    async getItem(key) {
      return (await (await connection).get('entries', key)) ?? null;
    },

    async getEntries(prefix) {
      const {store} = (await connection).transaction('entries');
      const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
      const [keys, values] = await Promise.all([
        store.getAllKeys(range),
        store.getAll(range),
      ]);
      return keys.map((key, index) => [key, values[index] ?? '']);
    },

    async writeEntries(entries) {
      const transaction = (await connection).transaction(
        'entries',
        'readwrite',
      );
      // The unwrapped store creates no promise per request; a failed request rejects `done`.
      const store = unwrap(transaction.store);
      for (const [key, value] of entries) {
        if (value === null) {
          store.delete(key);
        } else {
          store.put(value, key);
        }
      }
      // Auto-commit needs a round trip to the page, which a closing tab never completes.
      transaction.commit();
      // Closing a tab aborts its unfinished transactions.
      await blockUnloadUntil(transaction.done);
    },

    // IndexedDB has no compaction API; the browser rewrites its files on its own schedule.
    compactStorage: () => Promise.resolve(),

    async clearStorage() {
      await (await connection).clear('entries');
    },
  };
}
