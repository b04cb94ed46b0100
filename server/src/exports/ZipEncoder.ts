import {promisify} from 'node:util';
import {constants, crc32, deflateRaw} from 'node:zlib';
import {clamp, sumBy} from 'es-toolkit';

// The records are those of PKWARE's APPNOTE.TXT, section 4.3.

export interface ZipFile {
  /** A directory's ends with a slash. */
  path: string;
  modifiedAt: Date;
  /** Less than 4 GB. A stream is not compressed. */
  content: Buffer | AsyncIterable<Buffer>;
}

type Field = [byteCount: 2 | 4 | 8, value: number];

interface FileData {
  flags: number;
  method: number;
  checksum: number;
  compressedBytes: number;
  sizeBytes: number;
}

const SIGNATURES = {
  localHeader: 0x04034b50,
  dataDescriptor: 0x08074b50,
  centralHeader: 0x02014b50,
  zip64End: 0x06064b50,
  zip64EndLocator: 0x07064b50,
  end: 0x06054b50,
};
const FLAGS = {dataDescriptor: 1 << 3, utf8: 1 << 11};
const METHODS = {stored: 0, deflated: 8};
const VERSIONS = {default: 20, zip64: 45, madeOnUnix: (3 << 8) | 45};
const UNIX_MODES = {file: 0o100644, directory: 0o40755};
const ZIP64_EXTRA_FIELD_ID = 1;
const MAX_UINT16 = 0xffff;
const MAX_UINT32 = 0xffffffff;
const DOS_TIME_RANGE = [Date.UTC(1980, 0, 1), Date.UTC(2107, 11, 31)] as const;
/** Below this size, setting up a deflate stream costs more time than the saved bytes do. */
const MIN_COMPRESSED_BYTES = 8 * 1024;
const HEADERS_PER_PAGE = 200;

const compressBytes = promisify(deflateRaw);

function packFields(...fields: Field[]): Buffer {
  const bytes = Buffer.alloc(sumBy(fields, ([byteCount]) => byteCount));
  let offset = 0;
  for (const [byteCount, value] of fields) {
    // Node writes at most six bytes of a number, which hold 256 TB.
    bytes.writeUIntLE(value, offset, Math.min(byteCount, 6));
    offset += byteCount;
  }
  return bytes;
}

function getDosTimeFields(modifiedAt: Date): Field[] {
  const date = new Date(clamp(modifiedAt.getTime(), ...DOS_TIME_RANGE));
  const year = date.getUTCFullYear() - 1980;
  return [
    [
      2,
      (date.getUTCHours() << 11) |
        (date.getUTCMinutes() << 5) |
        (date.getUTCSeconds() >> 1),
    ],
    [2, (year << 9) | ((date.getUTCMonth() + 1) << 5) | date.getUTCDate()],
  ];
}

function getSizeFields({
  checksum,
  compressedBytes,
  sizeBytes,
}: FileData): Field[] {
  return [
    [4, checksum],
    [4, compressedBytes],
    [4, sizeBytes],
  ];
}

/** Returns the fields that the local and the central header share. */
function getHeaderFields(
  {path, modifiedAt}: ZipFile,
  data: FileData,
  offset: number,
): Field[] {
  return [
    [2, offset < MAX_UINT32 ? VERSIONS.default : VERSIONS.zip64],
    [2, data.flags],
    [2, data.method],
    ...getDosTimeFields(modifiedAt),
    ...getSizeFields(data),
    [2, Buffer.byteLength(path)],
  ];
}

function createLocalHeader(
  file: ZipFile,
  data: FileData,
  offset: number,
): Buffer {
  return Buffer.concat([
    packFields(
      [4, SIGNATURES.localHeader],
      ...getHeaderFields(file, data, offset),
      [2, 0], // Extra field length
    ),
    Buffer.from(file.path),
  ]);
}

function createCentralHeader(
  file: ZipFile,
  data: FileData,
  offset: number,
): Buffer {
  const extraField =
    offset < MAX_UINT32
      ? Buffer.alloc(0)
      : packFields([2, ZIP64_EXTRA_FIELD_ID], [2, 8], [8, offset]);
  const mode = UNIX_MODES[file.path.endsWith('/') ? 'directory' : 'file'];
  return Buffer.concat([
    packFields(
      [4, SIGNATURES.centralHeader],
      [2, VERSIONS.madeOnUnix],
      ...getHeaderFields(file, data, offset),
      [2, extraField.length],
      [2, 0], // Comment length
      [2, 0], // Disk number
      [2, 0], // Internal attributes
      [4, mode * 2 ** 16],
      [4, Math.min(offset, MAX_UINT32)],
    ),
    Buffer.from(file.path),
    extraField,
  ]);
}

function* createEndRecords(
  fileCount: number,
  startOffset: number,
  sizeBytes: number,
): Generator<Buffer> {
  if (fileCount >= MAX_UINT16 || startOffset >= MAX_UINT32) {
    yield packFields(
      [4, SIGNATURES.zip64End],
      [8, 44], // Length of the rest of this record
      [2, VERSIONS.madeOnUnix],
      [2, VERSIONS.zip64],
      [8, 0], // Two disk numbers
      [8, fileCount],
      [8, fileCount],
      [8, sizeBytes],
      [8, startOffset],
      [4, SIGNATURES.zip64EndLocator],
      [4, 0], // Disk number
      [8, startOffset + sizeBytes],
      [4, 1], // Disk count
    );
  }
  yield packFields(
    [4, SIGNATURES.end],
    [4, 0], // Two disk numbers
    [2, Math.min(fileCount, MAX_UINT16)],
    [2, Math.min(fileCount, MAX_UINT16)],
    [4, sizeBytes],
    [4, Math.min(startOffset, MAX_UINT32)],
    [2, 0], // Comment length
  );
}

/**
 * Encodes a zip in one pass. Zip libraries keep objects on the heap for each file until the end;
 * this keeps only the encoded central directory, 46 bytes and the path for each.
 */
export class ZipEncoder {
  private offset = 0;
  private fileCount = 0;
  private readonly directoryPages: Buffer[] = [];
  private readonly pendingHeaders: Buffer[] = [];

  async *encodeFile(file: ZipFile): AsyncGenerator<Buffer> {
    const {offset} = this;
    const data = Buffer.isBuffer(file.content)
      ? yield* this.encodeBytes(file, file.content)
      : yield* this.encodeStream(file, file.content);
    this.pendingHeaders.push(createCentralHeader(file, data, offset));
    if (++this.fileCount % HEADERS_PER_PAGE === 0) {
      this.directoryPages.push(Buffer.concat(this.pendingHeaders.splice(0)));
    }
  }

  *encodeDirectory(): Generator<Buffer> {
    const chunks = [...this.directoryPages, ...this.pendingHeaders];
    yield* chunks;
    yield* createEndRecords(
      this.fileCount,
      this.offset,
      sumBy(chunks, chunk => chunk.length),
    );
  }

  private advanceOffset(chunk: Buffer): Buffer {
    this.offset += chunk.length;
    return chunk;
  }

  private async *encodeBytes(
    file: ZipFile,
    bytes: Buffer,
  ): AsyncGenerator<Buffer, FileData> {
    const isCompressed = bytes.length >= MIN_COMPRESSED_BYTES;
    const body = isCompressed
      ? await compressBytes(bytes, {level: constants.Z_BEST_SPEED})
      : bytes;
    const data = {
      flags: FLAGS.utf8,
      method: isCompressed ? METHODS.deflated : METHODS.stored,
      checksum: crc32(bytes),
      compressedBytes: body.length,
      sizeBytes: bytes.length,
    };
    yield this.advanceOffset(createLocalHeader(file, data, this.offset));
    yield this.advanceOffset(body);
    return data;
  }

  private async *encodeStream(
    file: ZipFile,
    chunks: AsyncIterable<Buffer>,
  ): AsyncGenerator<Buffer, FileData> {
    const data = {
      flags: FLAGS.utf8 | FLAGS.dataDescriptor,
      method: METHODS.stored,
      checksum: 0,
      compressedBytes: 0,
      sizeBytes: 0,
    };
    yield this.advanceOffset(createLocalHeader(file, data, this.offset));
    for await (const chunk of chunks) {
      data.checksum = crc32(chunk, data.checksum);
      data.compressedBytes = data.sizeBytes += chunk.length;
      yield this.advanceOffset(chunk);
    }
    yield this.advanceOffset(
      packFields([4, SIGNATURES.dataDescriptor], ...getSizeFields(data)),
    );
    return data;
  }
}
