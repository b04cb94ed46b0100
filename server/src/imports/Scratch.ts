import {appendFile} from 'node:fs/promises';
import {FileRange} from './FileRange';
import type {SourceContent} from './source';

/** The temporary storage of one import: an append-only file, which keeps unpacked content out of memory. */
export class Scratch {
  offset = 0;
  private pendingChunks: Buffer[] = [];
  private fileCount = 0;

  constructor(
    /** An unused path in a directory that the caller deletes. */
    private readonly filePath: string,
    /** Readers await it between chunks. It rejects when the import must stop. */
    readonly assertActive: () => Promise<void>,
  ) {}

  /** The returned content can be read after the next `flush`. */
  appendBytes(bytes: Buffer): SourceContent {
    this.pendingChunks.push(bytes);
    this.offset += bytes.length;
    return this.getContentFrom(this.offset - bytes.length);
  }

  async appendStream(chunks: AsyncIterable<Buffer>): Promise<SourceContent> {
    const startOffset = this.offset;
    for await (const chunk of chunks) {
      this.appendBytes(chunk);
      await this.flush();
    }
    return this.getContentFrom(startOffset);
  }

  getContentFrom(startOffset: number): SourceContent {
    return new FileRange(this.filePath, startOffset, this.offset - startOffset);
  }

  async flush(): Promise<void> {
    await appendFile(
      this.filePath,
      Buffer.concat(this.pendingChunks.splice(0)),
    );
    await this.assertActive();
  }

  createFilePath(): string {
    return `${this.filePath}.${++this.fileCount}`;
  }
}
