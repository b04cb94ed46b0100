import {once} from 'node:events';
import {addAbortSignal, Readable} from 'node:stream';
import {setImmediate} from 'node:timers/promises';
import ZipStream from 'zip-stream';
import {getOriginalKey} from '../attachments/blobKeys';
import {BlobNotFoundError, type BlobStore} from '../core/blobStore/BlobStore';
import type {ZipEntry} from './renderNotes.worker';

/** Below this size, setting up a deflate stream costs more time than the saved bytes do. */
const MIN_COMPRESSED_BYTES = 8 * 1024;
const MIN_CHUNK_BYTES = 64 * 1024;

/** The zip writer emits each header field separately, and each would cost a write to the socket. */
function joinChunks(zip: ZipStream, canPause: () => boolean): Readable {
  const output = new Readable({read: () => zip.resume()});
  const pendingChunks: Buffer[] = [];
  let pendingBytes = 0;
  function flushChunks() {
    pendingBytes = 0;
    return output.push(Buffer.concat(pendingChunks.splice(0)));
  }
  zip.on('data', (chunk: Buffer) => {
    pendingChunks.push(chunk);
    pendingBytes += chunk.length;
    if (pendingBytes >= MIN_CHUNK_BYTES && !flushChunks() && canPause()) {
      zip.pause();
    }
  });
  zip.once('end', () => {
    flushChunks();
    output.push(null);
  });
  zip.on('error', error => output.destroy(error));
  return output.once('close', () => zip.destroy());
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

function markEntryMissing({path}: ZipEntry): ZipEntry {
  return {
    path: `${path}.missing`,
    text: 'This file is missing from the server, so it could not be exported.\n',
  };
}

/** Streams `entries` at the pace of the reader. An error destroys the stream, so a partial zip never looks complete. */
export function createZipStream(
  entries: AsyncIterable<ZipEntry>,
  blobStore: BlobStore,
): Readable {
  const zip = new ZipStream();
  const controller = new AbortController();
  zip.once('close', () => controller.abort());
  let isFinalizing = false;
  async function appendEntries() {
    for await (const entry of entries) {
      controller.signal.throwIfAborted();
      await appendEntry(zip, entry, blobStore, controller.signal).catch(
        error =>
          error instanceof BlobNotFoundError
            ? appendEntry(
                zip,
                markEntryMissing(entry),
                blobStore,
                controller.signal,
              )
            : Promise.reject(error),
      );
    }
    // The index is written synchronously. A paused writer would queue about 20 buffers for each entry.
    isFinalizing = true;
    zip.resume();
    await setImmediate(undefined, {signal: controller.signal});
    zip.finalize();
  }
  appendEntries().catch(error => zip.destroy(error));
  return joinChunks(zip, () => !isFinalizing);
}
