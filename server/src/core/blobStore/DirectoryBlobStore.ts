import {randomUUID} from 'node:crypto';
import {createWriteStream, mkdirSync, statSync} from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import {Readable} from 'node:stream';
import {pipeline} from 'node:stream/promises';
import {
  BlobNotFoundError,
  validateKey,
  type BlobStore,
  type ByteRange,
} from './BlobStore';

async function translateNotFound<Result>(
  key: string,
  operation: Promise<Result>,
): Promise<Result> {
  try {
    return await operation;
  } catch (error) {
    throw (error as NodeJS.ErrnoException).code === 'ENOENT'
      ? new BlobNotFoundError(key)
      : error;
  }
}

export class DirectoryBlobStore implements BlobStore {
  /** On the same file system as the blobs, so that a rename is atomic. No key can name it. */
  private readonly temporaryDirectory: string;

  constructor(private readonly rootDirectory: string) {
    this.temporaryDirectory = path.join(rootDirectory, '.temporary');
    mkdirSync(this.temporaryDirectory, {recursive: true, mode: 0o700});
  }

  async writeBlob(key: string, content: Readable | Uint8Array): Promise<void> {
    const filePath = this.getFilePath(key);
    const temporaryPath = path.join(this.temporaryDirectory, randomUUID());
    const file = createWriteStream(temporaryPath, {flush: true});
    const fileClosed = new Promise<void>(resolve =>
      file.once('close', resolve),
    );
    try {
      await pipeline(
        content instanceof Uint8Array ? Readable.from([content]) : content,
        file,
      );
      await fs.mkdir(path.dirname(filePath), {recursive: true});
      await fs.rename(temporaryPath, filePath);
    } catch (error) {
      // The pipeline can fail before the file has been created.
      await fileClosed;
      await fs.rm(temporaryPath, {force: true});
      throw error;
    }
  }

  async readBlob(key: string, range?: ByteRange): Promise<Readable> {
    const file = await translateNotFound(key, fs.open(this.getFilePath(key)));
    return file.createReadStream(range);
  }

  async getBlobSize(key: string): Promise<number> {
    const {size} = await translateNotFound(key, fs.stat(this.getFilePath(key)));
    return size;
  }

  async copyBlob(sourceKey: string, targetKey: string): Promise<void> {
    await this.writeBlob(
      validateKey(targetKey),
      await this.readBlob(sourceKey),
    );
  }

  async deleteBlob(key: string): Promise<void> {
    await fs.rm(this.getFilePath(key), {force: true});
  }

  async deleteByPrefix(prefix: string): Promise<void> {
    await fs.rm(this.getFilePath(prefix), {force: true, recursive: true});
  }

  async deleteAbandonedWrites(cutoffTime: Date): Promise<void> {
    for (const fileName of await fs.readdir(this.temporaryDirectory)) {
      const filePath = path.join(this.temporaryDirectory, fileName);
      const stats = statSync(filePath, {throwIfNoEntry: false});
      if (stats && stats.mtime < cutoffTime) {
        await fs.rm(filePath, {force: true});
      }
    }
  }

  private getFilePath(key: string): string {
    return path.join(this.rootDirectory, validateKey(key));
  }
}
