import {once} from 'node:events';
import {addAbortSignal, Readable} from 'node:stream';
import ZipStream from 'zip-stream';
import {getOriginalKey} from '../attachments/blobKeys';
import type {BlobStore} from '../core/blobStore/BlobStore';
import type {ZipEntry} from './renderNotes.worker';

/** Below this size, setting up a deflate stream costs more time than the saved bytes do. */
const MIN_COMPRESSED_BYTES = 8 * 1024;
const MIN_CHUNK_BYTES = 64 * 1024;

/** The zip writer emits each header field separately, and each would cost a write to the socket. */
async function* joinChunks(
  chunks: AsyncIterable<Buffer>,
): AsyncGenerator<Buffer> {
  const pendingChunks: Buffer[] = [];
  let pendingBytes = 0;
  for await (const chunk of chunks) {
    pendingChunks.push(chunk);
    pendingBytes += chunk.length;
    if (pendingBytes >= MIN_CHUNK_BYTES) {
      yield Buffer.concat(pendingChunks.splice(0));
      pendingBytes = 0;
    }
  }
  yield Buffer.concat(pendingChunks);
}

async function appendEntry(
  zip: ZipStream,
  entry: ZipEntry,
  blobStore: BlobStore,
  signal: AbortSignal,
): Promise<void> {
  const content =
    'text' in entry
      ? Buffer.from(entry.text)
      : addAbortSignal(
          signal,
          await blobStore.readBlob(getOriginalKey(entry.storageKey)),
        );
  // Most attachments are compressed already.
  const store =
    !Buffer.isBuffer(content) || content.length < MIN_COMPRESSED_BYTES;
  await new Promise<void>((resolve, reject) => {
    if (!Buffer.isBuffer(content)) {
      content.once('error', reject);
    }
    zip.entry(
      content,
      {name: entry.path, date: entry.modifiedAt, store},
      error => (error ? reject(error) : resolve()),
    );
  });
  if (zip.writableNeedDrain) {
    await once(zip, 'drain', {signal});
  }
}

/** Streams `entries` at the pace of the reader. An error destroys the stream, so a partial zip never looks complete. */
export function createZipStream(
  entries: AsyncIterable<ZipEntry>,
  blobStore: BlobStore,
): Readable {
  const zip = new ZipStream();
  const controller = new AbortController();
  zip.once('close', () => controller.abort());
  async function appendEntries() {
    for await (const entry of entries) {
      controller.signal.throwIfAborted();
      await appendEntry(zip, entry, blobStore, controller.signal);
    }
    zip.finalize();
  }
  appendEntries().catch(error => zip.destroy(error));
  return Readable.from(joinChunks(zip), {objectMode: false});
}
