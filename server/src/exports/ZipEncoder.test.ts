import {expect, it} from 'vitest';
import yauzl from 'yauzl';
import {ZipEncoder} from './ZipEncoder';

it('writes ZIP64 records for more than 65,535 files', async () => {
  const encoder = new ZipEncoder();
  const file = {path: 'a', modifiedAt: new Date(0), content: Buffer.from('b')};
  const chunks: Buffer[] = [];
  for (let index = 0; index < 65_536; index++) {
    for await (const chunk of encoder.encodeFile(file)) {
      chunks.push(chunk);
    }
  }
  const zip = await yauzl.fromBufferPromise(
    Buffer.concat([...chunks, ...encoder.encodeDirectory()]),
  );
  expect(zip.entryCount).toBe(65_536);
});
