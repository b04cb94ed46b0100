import {createSourceBlocks} from '@inkleaf/model/conversion/sourceBlocks';
import {expect, it} from 'vitest';
import {createPreviewHtml} from './previewHtml';

const ASIDE_ELEMENT = /\s*<note-aside[^>]*><\/note-aside>/g;

it.each([
  ['- [ ] Draft the **budget**', 1],
  ['# Plan\n\nText\nTitle\n===', 3],
  ['| a | b |\n| - | - |\n| 1 | 2 |', 2],
  ['```js\nlet a;\n```', 1],
  ['***\n[site]: https://example.com\n\n[site]', 1],
  ['<a title="first\nsecond">link</a>', 1],
])('annotates %j without changing its markup', (source, expectedCount) => {
  const blocks = createSourceBlocks(source);
  const html = createPreviewHtml(blocks, new Set(blocks.map(({id}) => id)));
  expect(html.match(ASIDE_ELEMENT)).toHaveLength(expectedCount);
  expect(html.replace(ASIDE_ELEMENT, '')).toBe(
    createPreviewHtml(blocks, new Set()),
  );
});
