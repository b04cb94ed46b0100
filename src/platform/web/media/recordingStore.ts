import type {FileDescription} from '@inkleaf/sync/files/ports';
import {getOrInsert} from '@inkleaf/sync/util/getOrInsert';
import {openDB, type DBSchema, type IDBPDatabase} from 'idb';
import type {
  ChunkCipher,
  InterruptedRecording,
  RecordingStore,
} from '../../mediaPorts';
import {decodeChunk, encodeChunk, type StoredChunk} from './storedChunks';

export interface RecordingMetadata extends FileDescription {
  /** Also the name of the Web Lock that the tab holds while it records. */
  id: string;
  userId: string;
  noteId: string;
}

interface RecordingSchema extends DBSchema {
  recordings: {key: string; value: RecordingMetadata};
  chunks: {key: [recordingId: string, chunkIndex: number]; value: StoredChunk};
}

const connections = new Map<string, Promise<IDBPDatabase<RecordingSchema>>>();

function openDatabase(userId: string) {
  return getOrInsert(connections, userId, () =>
    openDB<RecordingSchema>(`inkleaf.recordings.${userId}`, 1, {
      upgrade(database) {
        database.createObjectStore('recordings', {keyPath: 'id'});
        database.createObjectStore('chunks');
      },
    }),
  );
}

async function beginWrite(userId: string) {
  const transaction = (await openDatabase(userId)).transaction(
    ['recordings', 'chunks'],
    'readwrite',
  );
  return {
    recordings: transaction.objectStore('recordings'),
    chunks: transaction.objectStore('chunks'),
    done: transaction.done,
  };
}

function getChunkRange(recordingId: string): IDBKeyRange {
  return IDBKeyRange.bound([recordingId, 0], [recordingId, Infinity]);
}

export async function addRecording(metadata: RecordingMetadata): Promise<void> {
  await (await openDatabase(metadata.userId)).add('recordings', metadata);
}

/** Stores nothing unless the recording was added and has not been deleted, as by a sign-out. */
export async function putChunk(
  {id, userId}: RecordingMetadata,
  chunkIndex: number,
  chunk: StoredChunk,
): Promise<void> {
  const {recordings, chunks, done} = await beginWrite(userId);
  await Promise.all([
    recordings
      .getKey(id)
      .then(key => (key ? chunks.put(chunk, [id, chunkIndex]) : undefined)),
    done,
  ]);
}

export async function deleteRecording({
  id,
  userId,
}: RecordingMetadata): Promise<void> {
  const {recordings, chunks, done} = await beginWrite(userId);
  await Promise.all([
    recordings.delete(id),
    chunks.delete(getChunkRange(id)),
    done,
  ]);
}

async function readChunks({id, userId}: RecordingMetadata, maxCount?: number) {
  return (await openDatabase(userId)).getAll(
    'chunks',
    getChunkRange(id),
    maxCount,
  );
}

/** Seals in order, so the first chunk is sealed if any is. */
export async function sealStoredChunks(
  metadata: RecordingMetadata,
  sealChunk: ChunkCipher,
): Promise<void> {
  for (const [chunkIndex, chunk] of (await readChunks(metadata)).entries()) {
    if (chunk instanceof Blob) {
      await putChunk(metadata, chunkIndex, await encodeChunk(chunk, sealChunk));
    }
  }
}

function openRecording(metadata: RecordingMetadata): InterruptedRecording {
  return {
    noteId: metadata.noteId,
    isEmpty: async () => (await readChunks(metadata, 1)).length === 0,
    isSealed: async () =>
      (await readChunks(metadata, 1)).some(chunk => !(chunk instanceof Blob)),
    sealContent: sealChunk => sealStoredChunks(metadata, sealChunk),
    async loadFile(unsealChunk) {
      const blobs: Blob[] = [];
      for (const chunk of await readChunks(metadata)) {
        blobs.push(await decodeChunk(chunk, unsealChunk));
      }
      const {createRecordedFile} = await import('./createRecordedFile');
      return createRecordedFile(metadata, blobs);
    },
    unloadFile: async ({uri}) => URL.revokeObjectURL(uri),
    deleteContent: () => deleteRecording(metadata),
  };
}

export const recordingStore: RecordingStore = {
  countRecordings: async userId =>
    (await openDatabase(userId)).count('recordings'),

  async listInterruptedRecordings(userId) {
    const recordings = await (await openDatabase(userId)).getAll('recordings');
    const {held: locks = []} = await navigator.locks.query();
    return recordings
      .filter(({id}) => !locks.some(({name}) => name === id))
      .map(openRecording);
  },

  async clearRecordings(userId) {
    const {recordings, chunks, done} = await beginWrite(userId);
    await Promise.all([recordings.clear(), chunks.clear(), done]);
  },
};
