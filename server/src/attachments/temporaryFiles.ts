import {rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import type {BlobStore} from '../core/blobStore/BlobStore';
import {createTemporaryDirectory} from '../core/temporaryDirectories';

/** Runs `callback` with an unused path in a private directory, which is deleted afterwards. */
export async function withTemporaryFile<Result>(
  callback: (filePath: string) => Promise<Result>,
): Promise<Result> {
  const directory = await createTemporaryDirectory();
  try {
    return await callback(path.join(directory, 'content'));
  } finally {
    await rm(directory, {recursive: true, force: true});
  }
}

/** Runs `callback` with the path of a temporary copy of a blob. */
export function withBlobFile<Result>(
  blobStore: BlobStore,
  key: string,
  callback: (filePath: string) => Promise<Result>,
): Promise<Result> {
  return withTemporaryFile(async filePath => {
    await writeFile(filePath, await blobStore.readBlob(key));
    return callback(filePath);
  });
}
