import {SEAL_OVERHEAD_LENGTH} from '@inkleaf/crypto/sealing';
import BlobUtil from 'react-native-blob-util';
import type {ChunkCipher} from '../../mediaPorts';
import {createTemporaryPath, removePath} from '../filePaths';
import {appendBytes, readBytes} from '../fileSystem';

const {fs} = BlobUtil;

/** Part of the stored format. Sealing a file whole would hold four copies of it in memory. */
const PLAIN_CHUNK_LENGTH = 1024 * 1024;

/** Returns the path of a temporary file. */
async function convertFile(
  sourcePath: string,
  fileName: string,
  chunkLength: number,
  convertChunk: ChunkCipher,
): Promise<string> {
  const bytes = await readBytes(sourcePath);
  const path = await createTemporaryPath(fileName);
  let expectedSize = 0;
  try {
    await fs.writeFile(path, '', 'utf8');
    for (let offset = 0; offset < bytes.length; offset += chunkLength) {
      const chunk = await convertChunk(
        bytes.slice(offset, offset + chunkLength),
      );
      await appendBytes(path, chunk);
      expectedSize += chunk.length;
    }
    // An append recreates a file that `clearTemporaryFiles` has removed in the meantime.
    const size = Number((await fs.stat(path)).size);
    if (size !== expectedSize) {
      throw new Error(`${path} has ${size} bytes, expected ${expectedSize}`);
    }
    return path;
  } catch (error) {
    await removePath(path);
    throw error;
  }
}

export function createSealedCopy(
  plainPath: string,
  fileName: string,
  sealChunk: ChunkCipher,
): Promise<string> {
  return convertFile(plainPath, fileName, PLAIN_CHUNK_LENGTH, sealChunk);
}

export function createUnsealedCopy(
  sealedPath: string,
  fileName: string,
  unsealChunk: ChunkCipher,
): Promise<string> {
  const chunkLength = PLAIN_CHUNK_LENGTH + SEAL_OVERHEAD_LENGTH;
  return convertFile(sealedPath, fileName, chunkLength, unsealChunk);
}
