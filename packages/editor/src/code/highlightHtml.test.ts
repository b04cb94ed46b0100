import {convertBlocksToHtml} from '@inkleaf/model/conversion/blocksToHtml';
import {convertMarkdownNoteToHtml} from '@inkleaf/model/conversion/markdownToHtml';
import {createSourceBlocks} from '@inkleaf/model/conversion/sourceBlocks';
import {expect, it} from 'vitest';
import {highlightHtml, MAX_HIGHLIGHTED_LENGTH} from './highlightHtml';

const renderSource = source =>
  convertMarkdownNoteToHtml(createSourceBlocks(source));

it.each([
  ['rich', convertBlocksToHtml],
  ['Markdown', convertMarkdownNoteToHtml],
])(
  'adds only token spans to the HTML of a %s note',
  (_format, convertToHtml) => {
    const html = convertToHtml(
      createSourceBlocks(
        '> ```JS\n>\n>   let a = "</code><script>&amp;" < 1;\n> ```',
      ),
    );
    const highlightedHtml = highlightHtml(html);

    expect(highlightedHtml).toContain('<span class="ink-token-keyword">let<');
    expect(highlightedHtml.replace(/<\/?span[^>]*>/g, '')).toBe(html);
  },
);

it.each([
  '```\nlet a;\n```',
  '```unknown\nlet a;\n```',
  '`<pre><code class="language-js">let a;</code></pre>`',
  '<pre><code class="language-js">let <b>a</b>;</code></pre>',
])('leaves %j plain', source => {
  expect(highlightHtml(renderSource(source))).toBe(renderSource(source));
});

it('leaves the blocks after MAX_HIGHLIGHTED_LENGTH characters plain', () => {
  const html = renderSource(
    `~~~js\n//${'a'.repeat(MAX_HIGHLIGHTED_LENGTH)}\n~~~\n\n~~~js\nlet a;\n~~~`,
  );
  expect(highlightHtml(html).match(/ink-token-\w+/g)).toEqual([
    'ink-token-comment',
  ]);
});
