import type {LocalFile} from '@inkleaf/sync/files/ports';
import {saveDocuments} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import {
  convertPathToUri,
  convertUriToPath,
  createTemporaryPath,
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

export async function saveFile(file: LocalFile): Promise<void> {
  const [result] = await saveDocuments({
    sourceUris: [convertPathToUri(await createNamedCopy(file))],
    fileName: file.fileName,
    mimeType: file.mime,
  }).catch(ignoreCancellation);
  if (result?.error) {
    throw new Error(`saveDocuments failed: ${result.error}`);
  }
}
