import type {FileDescription} from '@inkleaf/sync/files/ports';
import {getOrInsert} from '@inkleaf/sync/util/getOrInsert';
import {openDB, type DBSchema, type IDBPDatabase} from 'idb';
import type {InterruptedRecording, RecordingStore} from '../../mediaPorts';

export interface RecordingMetadata extends FileDescription {
  /** Also the name of the Web Lock that the tab holds while it records. */
  id: string;
  userId: string;
  noteId: string;
}

interface RecordingSchema extends DBSchema {
  recordings: {key: string; value: RecordingMetadata};
  chunks: {key: [recordingId: string, chunkIndex: number]; value: Blob};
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
export async function addChunk(
  {id, userId}: RecordingMetadata,
  chunkIndex: number,
  chunk: Blob,
): Promise<void> {
  const {recordings, chunks, done} = await beginWrite(userId);
  await Promise.all([
    recordings
      .getKey(id)
      .then(key => (key ? chunks.add(chunk, [id, chunkIndex]) : undefined)),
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

export const recordingStore: RecordingStore = {
  countRecordings: async userId =>
    (await openDatabase(userId)).count('recordings'),

  async listInterruptedRecordings(userId) {
    const database = await openDatabase(userId);
    const storedRecordings = await database.getAll('recordings');
    const {held: locks = []} = await navigator.locks.query();
    const recordings: InterruptedRecording[] = [];
    for (const metadata of storedRecordings) {
      if (!locks.some(({name}) => name === metadata.id)) {
        const chunks = await database.getAll(
          'chunks',
          getChunkRange(metadata.id),
        );
        const {createRecordedFile} = await import('./createRecordedFile');
        recordings.push({
          noteId: metadata.noteId,
          file: await createRecordedFile(metadata, chunks),
        });
      }
    }
    return recordings;
  },

  async clearRecordings(userId) {
    const {recordings, chunks, done} = await beginWrite(userId);
    await Promise.all([recordings.clear(), chunks.clear(), done]);
  },
};
