import {NetworkError} from '@inkleaf/sync/errors';
import type {FileDescription, LocalFile} from '@inkleaf/sync/files/ports';
import {saveDocuments} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import {
  convertPathToUri,
  convertUriToPath,
  createTemporaryPath,
  removePath,
} from './filePaths';
import {ignoreCancellation} from './pickers';

/** Another app gets a copy under the file's own name, never the stored file. */
async function createNamedCopy({uri, fileName}: LocalFile): Promise<string> {
  const path = await createTemporaryPath(fileName);
  await BlobUtil.fs.cp(convertUriToPath(uri), path);
  return path;
}

export async function openFileExternally(file: LocalFile): Promise<void> {
  const path = await createNamedCopy(file);
  if (Platform.OS === 'android') {
    // Android's editors register for ACTION_VIEW, and the share sheet sends ACTION_SEND.
    const isOpened = await BlobUtil.android
      .actionViewIntent(path, file.mime)
      .catch(() => false);
    if (isOpened) {
      return;
    }
  }
  await Share.open({
    url: convertPathToUri(path),
    type: file.mime,
    failOnCancel: false,
  });
}

async function savePath(path: string, file: FileDescription): Promise<boolean> {
  const [result] = await saveDocuments({
    sourceUris: [convertPathToUri(path)],
    fileName: file.fileName,
    mimeType: file.mime,
  }).catch(ignoreCancellation);
  if (result?.error) {
    throw new Error(`saveDocuments failed: ${result.error}`);
  }
  return result !== undefined;
}

export async function saveFile(file: LocalFile): Promise<boolean> {
  const path = await createNamedCopy(file);
  // The copy can be the plaintext of an encrypted note.
  return savePath(path, file).finally(() => removePath(path));
}

export async function saveDownload(
  url: string,
  file: FileDescription,
): Promise<void> {
  const path = await createTemporaryPath(file.fileName);
  try {
    const response = await BlobUtil.config({path})
      .fetch('GET', url)
      .catch(error => Promise.reject(new NetworkError(url, error)));
    const {status} = response.info();
    if (status !== 200) {
      throw new Error(`download ended with status ${status}`);
    }
    await savePath(path, file);
  } finally {
    await removePath(path);
  }
}
