import {createId} from '@inkleaf/model/ids';
import BlobUtil from 'react-native-blob-util';

const {fs} = BlobUtil;

/** Android's file providers expose the cache directory to other apps. */
export const TEMPORARY_DIRECTORY = `${fs.dirs.CacheDir}/temporary-files`;

/** The file systems allow 255 bytes of UTF-8. */
const MAX_NAME_BYTES = 240;

export function convertPathToUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function convertUriToPath(uri: string): string {
  return uri.startsWith('file://')
    ? decodeURIComponent(uri.slice('file://'.length))
    : uri;
}

export async function ensureDirectory(path: string): Promise<void> {
  // `mkdir` rejects when the directory exists, which a concurrent call can cause.
  await fs.mkdir(path).catch(async error => {
    if (!(await fs.isDir(path))) {
      throw error;
    }
  });
}

export async function listDirectory(path: string): Promise<string[]> {
  return (await fs.exists(path)) ? fs.ls(path) : [];
}

/** Removes a file, or a directory with its content. */
export async function removePath(path: string): Promise<void> {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

/** Keeps the end of a long name, which has the extension. */
function createPathSegment(fileName: string): string {
  const characters = [...fileName.replace(/[/\\]|^\.+/g, '_')];
  while (
    encodeURIComponent(characters.join('')).replace(/%../g, '_').length >
    MAX_NAME_BYTES
  ) {
    characters.shift();
  }
  return characters.join('');
}

/** Returns an unused path that ends in `fileName`, which other apps show. */
export async function createTemporaryPath(fileName: string): Promise<string> {
  const directory = `${TEMPORARY_DIRECTORY}/${createId()}`;
  await ensureDirectory(directory);
  return `${directory}/${createPathSegment(fileName)}`;
}
