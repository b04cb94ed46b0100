import {UNKNOWN_MIME, type LocalFile} from '@inkleaf/sync/files/ports';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerOptionsBase,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import type {FilePickers} from '../filePorts';
import {convertUriToPath} from './filePaths';

/** The size is read from the file, since a document provider may not report it. */
export async function createLocalFile(
  uri: string,
  fileName?: string | null,
  mime?: string | null,
): Promise<LocalFile> {
  const {size, filename} = await BlobUtil.fs.stat(convertUriToPath(uri));
  return {
    uri,
    fileName: fileName || filename,
    mime: mime || UNKNOWN_MIME,
    sizeBytes: Number(size),
  };
}

/** The document picker reports a cancellation as an error. */
export function ignoreCancellation(error: unknown): never[] {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return [];
  }
  throw error;
}

function readAssets({
  assets = [],
  errorCode,
  errorMessage,
}: ImagePickerResponse): Promise<LocalFile[]> {
  if (errorCode) {
    throw new Error(`image picker failed with ${errorCode}: ${errorMessage}`);
  }
  return Promise.all(
    assets.flatMap(({uri, fileName, type}) =>
      uri ? createLocalFile(uri, fileName, type) : [],
    ),
  );
}

/** A picked URI is a `content:` URI on Android, and short-lived on iOS. */
async function copyDocument({
  uri,
  name,
  type,
}: DocumentPickerResponse): Promise<LocalFile> {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'document'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  return createLocalFile(copy.localUri, name, type);
}

async function pickFiles(
  options: DocumentPickerOptionsBase,
): Promise<LocalFile[]> {
  const documents = await pick(options).catch(ignoreCancellation);
  return Promise.all(documents.map(copyDocument));
}

export const pickers: FilePickers = {
  takePhoto: () =>
    launchCamera({mediaType: 'photo', quality: 0.9}).then(readAssets),
  recordVideo: () =>
    launchCamera({mediaType: 'video', formatAsMp4: true}).then(readAssets),
  // `compatible` makes iOS convert HEIC and HEVC, which other devices may not decode.
  pickFromGallery: mediaType =>
    launchImageLibrary({
      mediaType,
      selectionLimit: 0,
      assetRepresentationMode: 'compatible',
    }).then(readAssets),
  pickAudio: () => pickFiles({type: types.audio, allowMultiSelection: true}),
  pickDocuments: ({isMultiple}) => pickFiles({allowMultiSelection: isMultiple}),
};
