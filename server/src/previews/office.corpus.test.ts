import path from 'node:path';
import {
  getExpectedValues,
  listCorpusFiles,
  readCorpusFile,
} from '@inkleaf/model/testing/corpus';
import sharp from 'sharp';
import {expect, it} from 'vitest';
import {usePreviewServer} from './testing/previewServer';

const {previewDocument} = usePreviewServer();

function normalizeText(text) {
  return text.normalize('NFKC').replace(/\s/g, '');
}

it.each(listCorpusFiles('office'))(
  'previews %s or names the cause',
  {timeout: 180_000},
  async file => {
    const expected = getExpectedValues(file);
    const {attachment, previews, pageTexts, readPage} = await previewDocument(
      path.basename(file),
      readCorpusFile(file),
    );
    expect(attachment.kind).toBe(path.extname(file).slice(1, 4));
    if (expected.password_protected) {
      expect(previews).toMatchObject({
        status: 'failed',
        failure: {code: 'password_protected'},
      });
      return;
    }
    expect(previews.status).toBe('ready');
    // The page count of the other kinds depends on fonts and page set-up.
    if (attachment.kind === 'pdf' || attachment.kind === 'ppt') {
      expect(previews.pageCount).toBe(expected.page_count);
    }
    expect(normalizeText(pageTexts.join(''))).toContain(
      normalizeText(expected.phrase ?? ''),
    );
    expect(
      (await sharp(await readPage(0)).stats()).channels[0].stdev,
    ).toBeGreaterThan(1);
    expect((await sharp(await readPage(-1)).metadata()).format).toBe('jpeg');
  },
);
