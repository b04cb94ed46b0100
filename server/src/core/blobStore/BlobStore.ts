import type {Readable} from 'node:stream';

/** Both offsets are inclusive, as in an HTTP `Range` header. */
export interface ByteRange {
  start: number;
  end: number;
}

/**
 * Stores files by key. A key is segments of letters, digits, `_`, `-` and `.`, joined by `/`.
 * A key must not also be the prefix of other keys.
 */
export interface BlobStore {
  /** Replaces the blob atomically: if `content` fails, it rejects with that error and changes nothing. */
  writeBlob(key: string, content: Readable | Uint8Array): Promise<void>;
  /** Rejects with `BlobNotFoundError`. */
  readBlob(key: string, range?: ByteRange): Promise<Readable>;
  /** Rejects with `BlobNotFoundError`. */
  getBlobSize(key: string): Promise<number>;
  /** Rejects with `BlobNotFoundError`. */
  copyBlob(sourceKey: string, targetKey: string): Promise<void>;
  /** Does nothing if the blob is missing. */
  deleteBlob(key: string): Promise<void>;
  /** Deletes every blob whose key starts with `<prefix>/`. */
  deleteByPrefix(prefix: string): Promise<void>;
  /** Deletes what remains of the incomplete writes from before `cutoffTime`. In S3, a lifecycle rule does. */
  deleteAbandonedWrites?(cutoffTime: Date): Promise<void>;
}

export class BlobNotFoundError extends Error {
  readonly statusCode = 404;

  constructor(key: string) {
    super(`blob ${key} does not exist`);
  }
}

const KEY_PATTERN = /^[\w-][\w.-]*(\/[\w-][\w.-]*)*$/;

/** Returns `key`, or throws if it could name anything outside the store. */
export function validateKey(key: string): string {
  if (!KEY_PATTERN.test(key)) {
    throw new RangeError(`blob key ${JSON.stringify(key)} is invalid`);
  }
  return key;
}
