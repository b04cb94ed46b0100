import type {ChunkCipher} from '../../mediaPorts';

export type StoredChunk = Blob | {sealedContent: Blob};

async function convertBlob(blob: Blob, convertChunk: ChunkCipher) {
  return new Blob([
    await convertChunk(new Uint8Array(await blob.arrayBuffer())),
  ]);
}

export async function encodeChunk(
  chunk: Blob,
  sealChunk: ChunkCipher | undefined,
): Promise<StoredChunk> {
  return sealChunk
    ? {sealedContent: await convertBlob(chunk, sealChunk)}
    : chunk;
}

export async function decodeChunk(
  chunk: StoredChunk,
  unsealChunk: ChunkCipher,
): Promise<Blob> {
  return chunk instanceof Blob
    ? chunk
    : convertBlob(chunk.sealedContent, unsealChunk);
}
