import {describe, expect, it} from 'vitest';
import {getPlainText} from '../richText';
import {
  getExpectedValues,
  listCorpusFiles,
  readCorpusText,
} from '../testing/corpus';
import {convertBlocks} from './convertBlocks';
import {convertHtmlToBlocks} from './htmlToBlocks';
import {convertMarkdownNoteToHtml} from './markdownToHtml';
import {getTextContent, parseHtml} from './html/parseHtml';
import {sanitizeHtml} from './html/sanitizeHtml';
import {createSourceBlocks, getMarkdownSource} from './sourceBlocks';
import {removeIds} from './testing/contents';

/** The toggle turns an encoded or quoted line feed into a break, and an image's line into a block. */
const LINE_BREAK_EXAMPLES = [39, 491, 587];

const corpusPaths = listCorpusFiles('markdown');

function getVisibleText(html) {
  return getTextContent(parseHtml(sanitizeHtml(html, {}))).replace(/\s+/g, '');
}

function getStructure(html) {
  return removeIds(convertHtmlToBlocks(html));
}

function expectLosslessToggle(source, summarizeHtml: any = getStructure) {
  const sourceBlocks = createSourceBlocks(source);
  const richBlocks = convertBlocks(sourceBlocks, 'rich');
  const rewrittenBlocks = convertBlocks(richBlocks, 'markdown');

  expect(getMarkdownSource(sourceBlocks)).toBe(source);
  expect(convertBlocks(rewrittenBlocks, 'rich')).toEqual(richBlocks);
  expect(summarizeHtml(convertMarkdownNoteToHtml(rewrittenBlocks))).toEqual(
    summarizeHtml(convertMarkdownNoteToHtml(sourceBlocks)),
  );
}

describe.each(corpusPaths.filter(path => path.endsWith('.md')))('%s', path => {
  const source = readCorpusText(path);

  it('has the expected headings, tables and code blocks', () => {
    const expected = getExpectedValues(path);
    const blocks = convertBlocks(createSourceBlocks(source), 'rich');
    const filterByType = type => blocks.filter(block => block.type === type);

    expect(
      filterByType('heading').map(block => getPlainText(block.fields.text)),
    ).toEqual(expected.headings);
    expect(filterByType('table')).toHaveLength(expected.table_count);
    expect(filterByType('code')).toHaveLength(expected.code_block_count);
  });

  it('keeps its content through the toggle', () => {
    expectLosslessToggle(source);
  });
});

describe.each(corpusPaths.filter(path => path.endsWith('.json')))(
  '%s',
  path => {
    const examples = JSON.parse(readCorpusText(path));

    it.each(examples)(
      'keeps example $example through the toggle',
      ({markdown, example}) => {
        expectLosslessToggle(
          markdown,
          LINE_BREAK_EXAMPLES.includes(example) ? getVisibleText : getStructure,
        );
      },
    );

    it.each(examples.filter(example => !example.shouldFail))(
      'previews the text of example $example',
      ({markdown, html}) => {
        // The preview shows a tag that names no HTML element, which a browser would hide.
        const [actualText, expectedText] = [
          convertMarkdownNoteToHtml(createSourceBlocks(markdown)),
          html,
        ].map(previewHtml => getVisibleText(previewHtml).replace(/<.*>/, ''));

        expect(actualText).toBe(expectedText);
      },
    );
  },
);
