import type {ShareInbox} from '../filePorts';
import {createLocalFile} from './fileSystem';
import {openShareDatabase} from './shareDatabase';

export function openShareInbox(): ShareInbox {
  const connection = openShareDatabase();
  return {
    async getLatestShare() {
      const {store} = (await connection).transaction('shares');
      const cursor = await store.openCursor(null, 'prev');
      return (
        cursor && {
          ...cursor.value,
          id: String(cursor.key),
          files: cursor.value.files.map(createLocalFile),
        }
      );
    },
    removeShare: async shareId =>
      (await connection).delete('shares', Number(shareId)),
    clearShares: async () => (await connection).clear('shares'),
  };
}
