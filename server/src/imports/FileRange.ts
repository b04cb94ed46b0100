import {createReadStream} from 'node:fs';
import {pipeline, Readable} from 'node:stream';
import {crc32, createInflateRaw} from 'node:zlib';
import {noop} from 'es-toolkit';
import type {Entry} from 'yauzl';
import {createSourceError, type SourceContent} from './source';

type ZipEncoding = Pick<
  Entry,
  'compressionMethod' | 'compressedSize' | 'crc32'
>;

const COMPRESSION_METHODS = {stored: 0, deflated: 8};

/** Bytes in a temporary file. Its fields are plain data, so that a `Spool` can hold it. */
export class FileRange implements SourceContent {
  constructor(
    readonly filePath: string,
    readonly start: number,
    /** After decompression. */
    readonly sizeBytes: number,
    readonly zipEncoding?: ZipEncoding,
  ) {}

  async openStream(): Promise<Readable> {
    return this.zipEncoding && this.sizeBytes > 0
      ? Readable.from(this.readZipData(this.zipEncoding), {objectMode: false})
      : this.openRawStream(this.sizeBytes);
  }

  private openRawStream(byteCount: number): Readable {
    const {filePath, start} = this;
    return byteCount === 0
      ? Readable.from([])
      : createReadStream(filePath, {start, end: start + byteCount - 1});
  }

  /** Throws unless the data has the declared size and checksum. yauzl does not verify checksums. */
  private async *readZipData(encoding: ZipEncoding): AsyncGenerator<Buffer> {
    const {compressionMethod, compressedSize} = encoding;
    if (!Object.values(COMPRESSION_METHODS).includes(compressionMethod)) {
      throw createSourceError(
        'It is compressed in a way that Inkleaf cannot read. Zip it again with the Deflate method.',
      );
    }
    const rawStream = this.openRawStream(compressedSize);
    const chunks: AsyncIterable<Buffer> =
      compressionMethod === COMPRESSION_METHODS.deflated
        ? pipeline(rawStream, createInflateRaw(), noop)
        : rawStream;
    let remainingBytes = this.sizeBytes;
    let checksum = 0;
    for await (const chunk of chunks) {
      remainingBytes -= chunk.length;
      if (remainingBytes < 0) {
        break;
      }
      checksum = crc32(chunk, checksum);
      yield chunk;
    }
    if (remainingBytes !== 0 || checksum !== encoding.crc32) {
      throw new Error(
        `zip entry at offset ${this.start} does not have sizeBytes ${this.sizeBytes} and crc32 ${encoding.crc32}`,
      );
    }
  }
}
