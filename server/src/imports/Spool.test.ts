import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {Readable} from 'node:stream';
import {range} from 'es-toolkit';
import {expect, it, onTestFinished} from 'vitest';
import {FileRange} from './FileRange';
import {Scratch} from './Scratch';
import {Spool} from './Spool';

it('returns its items in order from several pages, with their file ranges', async () => {
  const directory = await mkdtemp(path.join(tmpdir(), 'inkleaf-test-'));
  onTestFinished(() => rm(directory, {recursive: true}));
  const spool = new Spool(
    new Scratch(path.join(directory, 'scratch'), async () => {}),
  );
  const zipEncoding = {compressionMethod: 8, compressedSize: 3, crc32: 7};
  const expectedItems = range(1100).map(index => ({
    title: `预算 ${index}`,
    record: null,
    ownFiles: [{content: new FileRange('upload', index, 5, zipEncoding)}],
  }));
  for (const item of expectedItems) {
    await spool.appendItem(item);
  }
  const pages = await Readable.from(spool.readPages()).toArray();
  expect(pages).toHaveLength(3);
  expect(pages.flat()).toStrictEqual(expectedItems);
});
