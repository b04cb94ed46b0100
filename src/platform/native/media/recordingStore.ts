import type {LocalFile} from '@inkleaf/sync/files/ports';
import BlobUtil from 'react-native-blob-util';
import {createCaptureFileName} from '../../../components/media/mediaFormats';
import type {RecordingStore, RecordingTarget} from '../../mediaPorts';
import {
  convertPathToUri,
  ensureDirectory,
  listDirectory,
  removePath,
} from '../filePaths';
import {createLocalFile} from '../pickers';

/** Holds plaintext. It is outside `TEMPORARY_DIRECTORY`, which can be cleared during a recording. */
const ENCRYPTED_NOTE_DIRECTORY = `${BlobUtil.fs.dirs.CacheDir}/encrypted-note-recordings`;

function getDirectory(userId: string): string {
  return `${BlobUtil.fs.dirs.DocumentDir}/recordings/${userId}`;
}

/** The file's name holds the note id and the start time. iOS chooses the container by its extension. */
export async function createRecordingPath({
  userId,
  noteId,
  isNoteEncrypted,
}: RecordingTarget): Promise<string> {
  const directory = isNoteEncrypted()
    ? ENCRYPTED_NOTE_DIRECTORY
    : getDirectory(userId);
  await ensureDirectory(directory);
  return `${directory}/${noteId}_${Date.now()}.aac`;
}

export function clearEncryptedNoteRecordings(): Promise<void> {
  return removePath(ENCRYPTED_NOTE_DIRECTORY);
}

export function readRecordedFile(path: string): Promise<LocalFile> {
  const startTimeMs = parseInt(path.slice(path.lastIndexOf('_') + 1), 10);
  return createLocalFile(
    convertPathToUri(path),
    createCaptureFileName('Recording', 'aac', startTimeMs),
    'audio/aac',
  );
}

export const recordingStore: RecordingStore = {
  countRecordings: async userId =>
    (await listDirectory(getDirectory(userId))).length,

  async listInterruptedRecordings(userId) {
    const directory = getDirectory(userId);
    return Promise.all(
      (await listDirectory(directory)).map(async name => ({
        noteId: name.slice(0, name.indexOf('_')),
        file: await readRecordedFile(`${directory}/${name}`),
      })),
    );
  },

  async clearRecordings(userId) {
    await Promise.all([
      removePath(getDirectory(userId)),
      clearEncryptedNoteRecordings(),
    ]);
  },
};
