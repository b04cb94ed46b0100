import {randomBytes, randomUUID} from 'node:crypto';
import {Readable} from 'node:stream';
import {buffer, text} from 'node:stream/consumers';
import {expect, it} from 'vitest';
import {
  BlobNotFoundError,
  type BlobStore,
  type ByteRange,
} from '../core/blobStore/BlobStore';

/** Larger than one part of an S3 multipart upload. */
const LARGE_CHUNK_BYTES = 6 * 1024 * 1024;

/** Declares the tests that every `BlobStore` must pass. */
export function defineBlobStoreTests(getStore: () => BlobStore): void {
  const createKey = () => `files/${randomUUID()}/v1.bin`;
  const writeText = (key: string, content: string) =>
    getStore().writeBlob(key, Buffer.from(content));
  const readText = async (key: string, range?: ByteRange) =>
    text(await getStore().readBlob(key, range));

  it('stores a large stream byte for byte', async () => {
    const key = createKey();
    const chunks = [
      randomBytes(LARGE_CHUNK_BYTES),
      randomBytes(LARGE_CHUNK_BYTES),
    ];
    await getStore().writeBlob(key, Readable.from(chunks));
    expect(await getStore().getBlobSize(key)).toBe(2 * LARGE_CHUNK_BYTES);
    expect(
      (await buffer(await getStore().readBlob(key))).equals(
        Buffer.concat(chunks),
      ),
    ).toBe(true);
  });

  it('replaces a blob with an empty one', async () => {
    const key = createKey();
    await writeText(key, 'content');
    await getStore().writeBlob(key, Readable.from([]));
    expect(await readText(key)).toBe('');
    expect(await getStore().getBlobSize(key)).toBe(0);
  });

  it('reads an inclusive range, truncated at the end of the blob', async () => {
    const key = createKey();
    await writeText(key, '0123456789');
    expect(await readText(key, {start: 2, end: 4})).toBe('234');
    expect(await readText(key, {start: 8, end: 99})).toBe('89');
  });

  it.each([10, 2 * LARGE_CHUNK_BYTES])(
    'keeps the previous blob when a stream fails after %i bytes',
    async byteCount => {
      const key = createKey();
      await writeText(key, 'previous');
      async function* generateChunks() {
        yield Buffer.alloc(byteCount);
        throw new Error('upload interrupted');
      }
      await expect(
        getStore().writeBlob(key, Readable.from(generateChunks())),
      ).rejects.toThrow('upload interrupted');
      expect(await readText(key)).toBe('previous');
    },
  );

  it('keeps a copy after its source is deleted', async () => {
    const [sourceKey, targetKey] = [createKey(), createKey()];
    await writeText(sourceKey, 'content');
    await getStore().copyBlob(sourceKey, targetKey);
    await getStore().deleteBlob(sourceKey);
    expect(await readText(targetKey)).toBe('content');
    await expect(readText(sourceKey)).rejects.toThrow(BlobNotFoundError);
  });

  it('rejects reading a missing blob, but not deleting it', async () => {
    const key = createKey();
    await getStore().deleteBlob(key);
    await getStore().deleteByPrefix(key);
    await expect(getStore().getBlobSize(key)).rejects.toThrow(
      BlobNotFoundError,
    );
    await expect(getStore().copyBlob(key, createKey())).rejects.toThrow(
      BlobNotFoundError,
    );
  });

  it('deletes by whole segments of a prefix', async () => {
    const deletedKeys = ['notes/a/original', 'notes/a/pages/1.jpg'];
    await Promise.all(
      [...deletedKeys, 'notes/ab/original'].map(key =>
        writeText(key, 'content'),
      ),
    );
    await getStore().deleteByPrefix('notes/a');
    for (const key of deletedKeys) {
      await expect(readText(key)).rejects.toThrow(BlobNotFoundError);
    }
    expect(await readText('notes/ab/original')).toBe('content');
  });

  it.each(['', 'a/../b', 'a//b', 'a\\b', '.temporary'])(
    'rejects the key %j',
    async key => {
      await expect(writeText(key, 'content')).rejects.toThrow(RangeError);
      await expect(getStore().deleteByPrefix(key)).rejects.toThrow(RangeError);
    },
  );
}
