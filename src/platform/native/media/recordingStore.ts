import type {LocalFile} from '@inkleaf/sync/files/ports';
import BlobUtil from 'react-native-blob-util';
import {createCaptureFileName} from '../../../components/media/mediaFormats';
import type {RecordingStore, RecordingTarget} from '../../mediaPorts';
import {
  convertPathToUri,
  createTemporaryPath,
  ensureDirectory,
  listDirectory,
  removePath,
} from '../filePaths';
import {createLocalFile} from '../pickers';

function getDirectory(userId: string): string {
  return `${BlobUtil.fs.dirs.DocumentDir}/recordings/${userId}`;
}

/** The file's name holds the note id and the start time. iOS chooses the container by its extension. */
export async function createRecordingPath({
  userId,
  noteId,
  isNoteEncrypted,
}: RecordingTarget): Promise<string> {
  const name = `${noteId}_${Date.now()}.aac`;
  if (isNoteEncrypted()) {
    return createTemporaryPath(name);
  }
  const directory = getDirectory(userId);
  await ensureDirectory(directory);
  return `${directory}/${name}`;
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

  clearRecordings: userId => removePath(getDirectory(userId)),
};
