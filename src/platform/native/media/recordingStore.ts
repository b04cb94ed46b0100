import type {LocalFile} from '@inkleaf/sync/files/ports';
import BlobUtil from 'react-native-blob-util';
import {createCaptureFileName} from '../../../components/media/mediaFormats';
import type {
  InterruptedRecording,
  RecordingStore,
  RecordingTarget,
} from '../../mediaPorts';
import {
  convertPathToUri,
  convertUriToPath,
  ensureDirectory,
  listDirectory,
  removePath,
} from '../filePaths';
import {createLocalFile} from '../pickers';
import {createSealedCopy, createUnsealedCopy} from './sealedFiles';

const {fs} = BlobUtil;

/** Version 1.0.0 wrote the signed-in user's recordings in encrypted notes here. */
const LEGACY_DIRECTORY = `${fs.dirs.CacheDir}/encrypted-note-recordings`;
const SEALED_SUFFIX = '.sealed';

function getDirectory(userId: string): string {
  return `${fs.dirs.DocumentDir}/recordings/${userId}`;
}

/** The file's name holds the note id and the start time. iOS chooses the container by its extension. */
export async function createRecordingPath({
  userId,
  noteId,
}: RecordingTarget): Promise<string> {
  const directory = getDirectory(userId);
  await ensureDirectory(directory);
  return `${directory}/${noteId}_${Date.now()}.aac`;
}

export function readRecordedFile(path: string): Promise<LocalFile> {
  const startTimeMs = parseInt(path.slice(path.lastIndexOf('_') + 1), 10);
  return createLocalFile(
    convertPathToUri(path),
    createCaptureFileName('Recording', 'aac', startTimeMs),
    'audio/aac',
  );
}

async function migrateLegacyRecordings(directory: string): Promise<void> {
  for (const name of await listDirectory(LEGACY_DIRECTORY)) {
    await ensureDirectory(directory);
    await fs.mv(`${LEGACY_DIRECTORY}/${name}`, `${directory}/${name}`);
  }
}

/** Returns the names without `SEALED_SUFFIX`. A crash in `sealContent` can leave both files of a recording. */
async function listRecordingNames(directory: string): Promise<string[]> {
  const names = await listDirectory(directory);
  return [...new Set(names.map(name => name.replace(SEALED_SUFFIX, '')))];
}

function openRecording(directory: string, name: string): InterruptedRecording {
  const plainPath = `${directory}/${name}`;
  const sealedPath = plainPath + SEALED_SUFFIX;
  return {
    noteId: name.slice(0, name.indexOf('_')),
    isSealed: () => fs.exists(sealedPath),
    async isEmpty() {
      const path = (await fs.exists(plainPath)) ? plainPath : sealedPath;
      return Number((await fs.stat(path)).size) === 0;
    },
    async sealContent(sealChunk) {
      if (await fs.exists(plainPath)) {
        await removePath(sealedPath);
        await fs.mv(
          await createSealedCopy(plainPath, name, sealChunk),
          sealedPath,
        );
        await removePath(plainPath);
      }
    },
    loadFile: async unsealChunk =>
      readRecordedFile(
        (await fs.exists(plainPath))
          ? plainPath
          : await createUnsealedCopy(sealedPath, name, unsealChunk),
      ),
    async unloadFile({uri}) {
      if (uri !== convertPathToUri(plainPath)) {
        await removePath(convertUriToPath(uri));
      }
    },
    async deleteContent() {
      await Promise.all([removePath(plainPath), removePath(sealedPath)]);
    },
  };
}

export const recordingStore: RecordingStore = {
  countRecordings: async userId =>
    (await listRecordingNames(getDirectory(userId))).length,

  async listInterruptedRecordings(userId) {
    const directory = getDirectory(userId);
    await migrateLegacyRecordings(directory);
    const names = await listRecordingNames(directory);
    return names.map(name => openRecording(directory, name));
  },

  clearRecordings: userId => removePath(getDirectory(userId)),
};
