import {describe, expect, it} from 'vitest';
import {getBodyText} from '../projections';
import {readTable} from '../table';
import {
  getExpectedValues,
  listCorpusFiles,
  readCorpusText,
} from '../testing/corpus';
import {createImageContent} from './blockContent';
import {convertBlocks} from './convertBlocks';
import {convertHtmlToBlocks} from './htmlToBlocks';

describe.each(listCorpusFiles('paste'))('%s', path => {
  const expected = getExpectedValues(path);
  const html = readCorpusText(path);
  const blocks = convertHtmlToBlocks(html, {resolveImage: createImageContent});

  it('has the expected phrases, tables and images', () => {
    const bodyText = getBodyText(blocks).replace(/\s+/g, ' ');
    const tables = blocks
      .filter(block => block.type === 'table')
      .map(readTable);
    // The images with which Google Docs draws checkboxes become to-dos.
    const checkboxIconCount =
      html.split('aria-roledescription="checkbox"').length - 1;

    for (const phrase of expected.phrases) {
      expect(bodyText).toContain(phrase);
    }
    expect(tables).toHaveLength(expected.table_count);
    expect(tables.flatMap(table => table.rows)).toHaveLength(
      expected.row_count,
    );
    expect(blocks.filter(block => block.type === 'image')).toHaveLength(
      expected.image_count - checkboxIconCount,
    );
  });

  it('has the same text in Markdown', () => {
    expect(getBodyText(convertBlocks(blocks, 'markdown'))).toBe(
      getBodyText(blocks),
    );
  });
});
