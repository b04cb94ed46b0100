import {
  UNKNOWN_MIME,
  type FileDescription,
  type FileStore,
  type FileSystem,
  type LocalFile,
  type TransferRequest,
} from '@inkleaf/sync/files/ports';
import {getOrInsert} from '@inkleaf/sync/util/getOrInsert';
import {openDB, type DBSchema} from 'idb';

interface FileSchema extends DBSchema {
  files: {key: string; value: File};
}

const PASSIVE_MIME = /^(image|audio|video)\/[\w.-]+(;|$)/;

/** A `blob:` URL has the app's origin, so HTML and SVG lose the type under which a tab would run their script. */
function createPassiveUrl(blob: Blob): string {
  return URL.createObjectURL(
    PASSIVE_MIME.test(blob.type)
      ? blob
      : blob.slice(0, blob.size, UNKNOWN_MIME),
  );
}

export function createLocalFile(file: File): LocalFile {
  return {
    uri: createPassiveUrl(file),
    fileName: file.name,
    mime: file.type || UNKNOWN_MIME,
    sizeBytes: file.size,
  };
}

const releaseHandlers = new Map<string, () => Promise<void>>();

/** `releaseFile` calls `handler` for `file`. */
export function setReleaseHandler(
  file: LocalFile,
  handler: () => Promise<void>,
): void {
  releaseHandlers.set(file.uri, handler);
}

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** `fetch` reports no upload progress. The browser keeps a large response blob on disk. */
function sendRequest(
  {url, headers, signal, onProgress}: TransferRequest,
  form?: FormData,
): Promise<{status: number; body: Blob}> {
  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    const request = new XMLHttpRequest();
    request.open(form ? 'POST' : 'GET', url);
    request.responseType = 'blob';
    for (const [name, value] of Object.entries(headers)) {
      request.setRequestHeader(name, value);
    }
    (form ? request.upload : request).onprogress = ({loaded, total}) =>
      onProgress(total > 0 ? loaded / total : 0);
    request.onload = () =>
      resolve({status: request.status, body: request.response});
    request.onerror = request.onabort = ({type}) =>
      reject(new Error(`XMLHttpRequest ended with an ${type} event`));
    signal.addEventListener('abort', () => request.abort());
    request.send(form);
  });
}

function createFileStore(storeName: string): FileStore {
  const connection = openDB<FileSchema>(`inkleaf.files.${storeName}`, 1, {
    upgrade: database => database.createObjectStore('files'),
  });
  const objectUrls = new Map<string, string>();

  function revokeUrl(key: string) {
    URL.revokeObjectURL(objectUrls.get(key) ?? '');
    objectUrls.delete(key);
  }

  async function writeBlob(key: string, blob: Blob) {
    // Unlike a Blob, a File records when it was created.
    const file = new File([blob], key, {type: blob.type});
    await (await connection).put('files', file, key);
    revokeUrl(key);
  }

  return {
    async getFileUri(key) {
      const blob = await (await connection).get('files', key);
      return blob
        ? getOrInsert(objectUrls, key, () => createPassiveUrl(blob))
        : null;
    },
    listKeys: async () => (await connection).getAllKeys('files'),
    async listEntries() {
      const files = await (await connection).getAll('files');
      return files.map(({name, size, lastModified}) => ({
        key: name,
        sizeBytes: size,
        modifiedTimeMs: lastModified,
      }));
    },
    copyFile: async (key, sourceUri) =>
      writeBlob(key, await readBlob(sourceUri)),
    async downloadFile(key, request) {
      const {status, body} = await sendRequest(request);
      if (status !== 200) {
        return {status, bodyText: await body.text()};
      }
      await writeBlob(key, body);
      return {status, bodyText: ''};
    },
    async deleteFile(key) {
      await (await connection).delete('files', key);
      revokeUrl(key);
    },
    async clearStorage() {
      await (await connection).clear('files');
      [...objectUrls.keys()].forEach(revokeUrl);
    },
  };
}

export function createFileSystem(): FileSystem {
  const stores = new Map<string, FileStore>();
  const temporaryUris: string[] = [];
  return {
    openFileStore: storeName =>
      getOrInsert(stores, storeName, () => createFileStore(storeName)),
    readBytes: async uri =>
      new Uint8Array(await (await fetch(uri)).arrayBuffer()),
    async createTemporaryFile(bytes, {fileName, mime}) {
      const file = createLocalFile(new File([bytes], fileName, {type: mime}));
      temporaryUris.push(file.uri);
      return file;
    },
    clearTemporaryFiles: async () =>
      temporaryUris.splice(0).forEach(URL.revokeObjectURL),
    async releaseFile(uri) {
      URL.revokeObjectURL(uri);
      await releaseHandlers.get(uri)?.();
      releaseHandlers.delete(uri);
    },
    async uploadFile({uri, fileName, mime}, fields, request) {
      const form = new FormData();
      for (const [name, value] of Object.entries(fields)) {
        form.append(name, value);
      }
      form.append(
        'file',
        new File([await readBlob(uri)], fileName, {type: mime}),
      );
      const {status, body} = await sendRequest(request, form);
      return {status, bodyText: await body.text()};
    },
  };
}

export async function saveDownload(
  url: string,
  {fileName}: FileDescription,
): Promise<void> {
  Object.assign(document.createElement('a'), {
    href: url,
    download: fileName,
  }).click();
}

export async function saveFile(file: LocalFile): Promise<boolean> {
  await saveDownload(file.uri, file);
  return true;
}
