import type {LocalFile} from '@inkleaf/sync/files/ports';
import {getOrInsert} from '@inkleaf/sync/util/getOrInsert';
import type {ShareInbox} from '../filePorts';
import {createLocalFile} from './fileSystem';
import {openShareDatabase} from './shareDatabase';

export function openShareInbox(): ShareInbox {
  const connection = openShareDatabase();
  // The inbox is read at each return to the foreground, and an object URL pins its file in memory.
  const filesByShareId = new Map<string, LocalFile[]>();

  function releaseFiles(shareId: string) {
    filesByShareId.get(shareId)?.forEach(({uri}) => URL.revokeObjectURL(uri));
    filesByShareId.delete(shareId);
  }

  return {
    async getLatestShare() {
      const {store} = (await connection).transaction('shares');
      const cursor = await store.openCursor(null, 'prev');
      return (
        cursor && {
          ...cursor.value,
          id: String(cursor.key),
          files: getOrInsert(filesByShareId, String(cursor.key), () =>
            cursor.value.files.map(createLocalFile),
          ),
        }
      );
    },
    async removeShare(shareId) {
      await (await connection).delete('shares', Number(shareId));
      releaseFiles(shareId);
    },
    async clearShares() {
      await (await connection).clear('shares');
      [...filesByShareId.keys()].forEach(releaseFiles);
    },
  };
}
