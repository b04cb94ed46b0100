import {once} from 'node:events';
import {Readable} from 'node:stream';
import {buffer} from 'node:stream/consumers';
import {setImmediate} from 'node:timers/promises';
import {unzipSync} from 'fflate';
import {expect, it, vi} from 'vitest';
import {BlobNotFoundError} from '../core/blobStore/BlobStore';
import {createZipStream} from './createZipStream';

const ENTRY_COUNT = 2_000;

function createTestZip(error?: Error) {
  const progress = {entryCount: 0, isClosed: false};
  async function* generateEntries() {
    try {
      while (progress.entryCount < ENTRY_COUNT) {
        yield {path: `${progress.entryCount++}.md`, text: 'x'.repeat(1_000)};
      }
      if (error) {
        throw error;
      }
    } finally {
      progress.isClosed = true;
    }
  }
  return {progress, stream: createZipStream(generateEntries(), null!)};
}

it('reads entries at the pace of its reader', async () => {
  const {progress, stream} = createTestZip();
  await once(stream, 'readable');
  await setImmediate();
  expect(progress.entryCount).toBeLessThan(ENTRY_COUNT / 4);
  expect(Object.keys(unzipSync(await buffer(stream)))).toHaveLength(
    ENTRY_COUNT,
  );
});

it('closes its source when the reader aborts', async () => {
  const {progress, stream} = createTestZip();
  await once(stream, 'readable');
  stream.destroy();
  await vi.waitUntil(() => progress.isClosed, {timeout: 30_000});
  expect(progress.entryCount).toBeLessThan(ENTRY_COUNT);
});

it('marks a file that the store lacks, and writes the other entries', async () => {
  const entries = Readable.from([
    {path: 'a.png', storageKey: 'a'},
    {path: 'b.md', text: 'b'},
  ]);
  const readBlob = key => Promise.reject(new BlobNotFoundError(key));
  const files = unzipSync(await buffer(createZipStream(entries, {readBlob})));
  expect(Object.keys(files)).toEqual(['a.png.missing', 'b.md']);
});

it('fails instead of ending when its source fails', async () => {
  const error = new Error('query failed');
  await expect(buffer(createTestZip(error).stream)).rejects.toBe(error);
});
