import {text as readText} from 'node:stream/consumers';
import {FileRange} from './FileRange';
import {Scratch} from './Scratch';
import type {SourceContent} from './source';

const PAGE_LENGTH = 500;

function reviveFileRange(_key: string, value: FileRange | null) {
  return value?.filePath
    ? new FileRange(
        value.filePath,
        value.start,
        value.sizeBytes,
        value.zipEncoding,
      )
    : value;
}

/** A list on disk, of which one page is in memory. Its items consist of JSON values and `FileRange`s. */
export class Spool<Item> {
  itemCount = 0;
  private readonly storage: Scratch;
  private readonly storedPages: SourceContent[] = [];
  private readonly lastPage: Item[] = [];

  constructor(scratch: Scratch) {
    // A file of its own, since a reader can be in the middle of appending a resource to `scratch`.
    this.storage = new Scratch(scratch.createFilePath(), scratch.assertActive);
  }

  async appendItem(item: Item): Promise<void> {
    this.itemCount++;
    if (this.lastPage.push(item) === PAGE_LENGTH) {
      const json = JSON.stringify(this.lastPage.splice(0));
      this.storedPages.push(this.storage.appendBytes(Buffer.from(json)));
      await this.storage.flush();
    }
  }

  async *readPages(): AsyncGenerator<Item[]> {
    for (const page of this.storedPages) {
      yield JSON.parse(
        await readText(await page.openStream()),
        reviveFileRange,
      );
    }
    yield this.lastPage;
  }
}
