import type {
  FileStore,
  FileSystem,
  TransferRequest,
} from '@inkleaf/sync/files/ports';
import BlobUtil, {
  type FetchBlobResponse,
  type StatefulPromise,
} from 'react-native-blob-util';
import {fromByteArray, toByteArray} from 'react-native-quick-base64';
import {
  convertPathToUri,
  convertUriToPath,
  createTemporaryPath,
  ensureDirectory,
  listDirectory,
  removePath,
  TEMPORARY_DIRECTORY,
} from './filePaths';

const {fs} = BlobUtil;

const APP_CONTAINER = fs.dirs.DocumentDir.replace(/[^/]+$/, '');

/** A multiple of 3, so that each chunk is base64 without padding. */
const CHUNK_BYTES = 3 * 256 * 1024;

function getBase64Content(dataUrl: string): string {
  return dataUrl.slice(dataUrl.indexOf(',') + 1);
}

function observeTransfer(
  task: StatefulPromise<FetchBlobResponse>,
  eventName: 'progress' | 'uploadProgress',
  {signal, onProgress}: TransferRequest,
): Promise<FetchBlobResponse> {
  const cancelTask = () => void task.cancel();
  signal.addEventListener('abort', cancelTask);
  if (signal.aborted) {
    cancelTask();
  }
  return task[eventName]({interval: 200}, (byteCount, totalBytes) =>
    onProgress(totalBytes > 0 ? byteCount / totalBytes : 0),
  );
}

function openFileStore(storeName: string): FileStore {
  const directory = `${fs.dirs.DocumentDir}/files/${storeName}`;
  const getPath = (key: string) => `${directory}/${key}`;

  /** Files are written elsewhere and then renamed, so that a crash leaves no partial file under `key`. */
  async function commitFile(temporaryPath: string, key: string) {
    await ensureDirectory(directory);
    await removePath(getPath(key));
    await fs.mv(temporaryPath, getPath(key));
  }

  return {
    getFileUri: async key =>
      (await fs.exists(getPath(key))) ? convertPathToUri(getPath(key)) : null,
    listKeys: () => listDirectory(directory),
    async listEntries() {
      const stats = (await fs.exists(directory))
        ? await fs.lstat(directory)
        : [];
      // The library returns these numbers as strings on one platform or the other.
      return stats.map(({filename, size, lastModified}) => ({
        key: filename,
        sizeBytes: Number(size),
        modifiedTimeMs: Number(lastModified),
      }));
    },
    async copyFile(key, sourceUri) {
      const path = await createTemporaryPath(key);
      if (sourceUri.startsWith('data:')) {
        await fs.writeFile(path, getBase64Content(sourceUri), 'base64');
      } else {
        await fs.cp(convertUriToPath(sourceUri), path);
      }
      await commitFile(path, key);
    },
    async downloadFile(key, request) {
      const path = await createTemporaryPath(key);
      try {
        const task = BlobUtil.config({path}).fetch(
          'GET',
          request.url,
          request.headers,
        );
        const {status} = (
          await observeTransfer(task, 'progress', request)
        ).info();
        if (status !== 200) {
          return {status, bodyText: await fs.readFile(path, 'utf8')};
        }
        await commitFile(path, key);
        return {status, bodyText: ''};
      } finally {
        await removePath(path);
      }
    },
    deleteFile: key => removePath(getPath(key)),
    clearStorage: () => removePath(directory),
  };
}

export async function readBytes(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  const path = convertUriToPath(uri);
  const bytes = new Uint8Array(Number((await fs.stat(path)).size));
  const stream = await fs.readStream(path, 'base64', CHUNK_BYTES);
  let offset = 0;
  return new Promise((resolve, reject) => {
    stream.onData(base64 => {
      const chunk = toByteArray(String(base64));
      bytes.set(chunk, offset);
      offset += chunk.length;
    });
    stream.onError(reject);
    stream.onEnd(() => resolve(bytes));
    stream.open();
  });
}

export async function appendBytes(
  path: string,
  bytes: Uint8Array,
): Promise<void> {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    await fs.appendFile(
      path,
      fromByteArray(bytes.slice(offset, offset + CHUNK_BYTES)),
      'base64',
    );
  }
}

export function createFileSystem(): FileSystem {
  const clearTemporaryFiles = () => removePath(TEMPORARY_DIRECTORY);
  void clearTemporaryFiles();
  return {
    openFileStore,
    clearTemporaryFiles,
    readBytes: async uri =>
      uri.startsWith('data:')
        ? new Uint8Array(toByteArray(getBase64Content(uri)))
        : readBytes(uri),
    async createTemporaryFile(bytes, {fileName, mime}) {
      const path = await createTemporaryPath(fileName);
      await fs.writeFile(path, '', 'utf8');
      await appendBytes(path, bytes);
      return {
        uri: convertPathToUri(path),
        fileName,
        mime,
        sizeBytes: bytes.length,
      };
    },
    async releaseFile(uri) {
      // A picker can return the user's original, which is outside the app's container.
      if (uri.startsWith('file:') && uri.includes(APP_CONTAINER)) {
        await removePath(convertUriToPath(uri));
      }
    },
    async uploadFile({uri, fileName, mime}, fields, request) {
      const task = BlobUtil.fetch(
        'POST',
        request.url,
        {...request.headers, 'Content-Type': 'multipart/form-data'},
        [
          ...Object.entries(fields).map(([name, data]) => ({name, data})),
          {
            name: 'file',
            // The library writes the name into the part's header without escaping it.
            filename: fileName.replace(/["\\\r\n]/g, encodeURIComponent),
            type: mime,
            data: BlobUtil.wrap(convertUriToPath(uri)),
          },
        ],
      );
      const response = await observeTransfer(task, 'uploadProgress', request);
      return {status: response.info().status, bodyText: await response.text()};
    },
  };
}

/** The WebView has no file or network access. It sniffs a raster image's format, whatever the declared subtype. */
export async function getEditorImageUrl(uri: string): Promise<string> {
  const base64 = uri.startsWith('https:')
    ? await (await BlobUtil.fetch('GET', uri)).base64()
    : await fs.readFile(convertUriToPath(uri), 'base64');
  return `data:image/jpeg;base64,${base64}`;
}
