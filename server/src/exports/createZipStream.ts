import {addAbortSignal, Readable} from 'node:stream';
import {noop} from 'es-toolkit';
import {getOriginalKey} from '../attachments/blobKeys';
import type {BlobStore} from '../core/blobStore/BlobStore';
import type {ZipEntry} from './renderNotes.worker';
import {ZipEncoder} from './ZipEncoder';

const MIN_CHUNK_BYTES = 64 * 1024;

/** Each header and small file would otherwise cost a write to the socket. */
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

async function* encodeEntries(
  entries: AsyncIterable<ZipEntry>,
  blobStore: BlobStore,
  signal: AbortSignal,
): AsyncGenerator<Buffer> {
  // The listener covers an error before the encoder starts reading, which then rethrows it.
  const openBlob = async (storageKey: string) =>
    addAbortSignal(
      signal,
      await blobStore.readBlob(getOriginalKey(storageKey)),
    ).on('error', noop);
  const encoder = new ZipEncoder();
  for await (const entry of entries) {
    yield* encoder.encodeFile({
      path: entry.path,
      modifiedAt: new Date(entry.modifiedAt ?? Date.now()),
      content:
        'text' in entry
          ? Buffer.from(entry.text)
          : await openBlob(entry.storageKey),
    });
  }
  yield* encoder.encodeDirectory();
}

/** Streams `entries` at the pace of the reader. An error destroys the stream, so a partial zip never looks complete. */
export function createZipStream(
  entries: AsyncIterable<ZipEntry>,
  blobStore: BlobStore,
): Readable {
  const controller = new AbortController();
  return Readable.from(
    joinChunks(encodeEntries(entries, blobStore, controller.signal)),
    {objectMode: false},
  ).once('close', () => controller.abort());
}
