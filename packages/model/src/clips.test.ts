import {expect, it} from 'vitest';
import {
  CLIP_FAILURE_TEXTS,
  createClipContent,
  findClipUrl,
  getClipStatus,
} from './clips';
import {createBlock} from './blocks';
import {convertBlocks} from './conversion/convertBlocks';
import {getBodyText} from './projections';

it.each([
  [' https://site.test/a?b=1#c\n', 'https://site.test/a?b=1#c'],
  ['site.test/a', 'https://site.test/a'],
  ['Read this (https://site.test/a).', 'https://site.test/a'],
  ['https://site.test/wiki/Tea_(meal)', 'https://site.test/wiki/Tea_(meal)'],
  ['看看https://site.test/s/abc，很好', 'https://site.test/s/abc'],
  ['https://site.test/a\nhttps://site.test/a', 'https://site.test/a'],
  ['https://site.test/a or https://site.test/b', undefined],
  ['Buy milk. And tea.', undefined],
  ['javascript:alert(1)', undefined],
])('findClipUrl(%j) is %j', (text, expectedUrl) => {
  expect(findClipUrl(text)).toBe(expectedUrl);
});

it('keeps the text around a URL, and titles plain text by its first line', () => {
  const url = 'https://www.site.test/a';
  const clip = createClipContent({text: `For Friday: ${url}`, url});
  expect(clip.title).toBe('site.test');
  expect(getBodyText(clip.blocks)).toContain('For Friday');
  expect(createClipContent({text: '\nGate 14\nat noon'}).title).toBe('Gate 14');
});

it.each(Object.values(CLIP_FAILURE_TEXTS))(
  'recognises %j in a Markdown note',
  text => {
    expect(
      getClipStatus(
        convertBlocks([createBlock('paragraph', {text})], 'markdown'),
      ),
    ).toBe('failed');
  },
);
