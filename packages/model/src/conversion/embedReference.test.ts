import {describe, expect, it} from 'vitest';
import {formatEmbedReference, parseEmbedReference} from './embedReference';
import {createSourceBlocks, getMarkdownSource} from './sourceBlocks';
import {createTestBlocks} from './testing/contents';

describe('embed reference lines', () => {
  it.each([
    [
      'image',
      {attachmentId: 'a1', alt: 'Map [old]'},
      '![Map \\[old\\]](inkleaf://attachment/a1)',
    ],
    [
      'file',
      {attachmentId: 'a1', fileName: 'q1_plan.pdf', linePrefix: '> '},
      '> [q1_plan.pdf](inkleaf://attachment/a1 "file")',
    ],
    [
      'video_link',
      {url: 'https://a.test/v?id=1&t=2'},
      '[Video](https://a.test/v?id=1&t=2 "video_link")',
    ],
    [
      'mindmap',
      {'label:n1': 'Root'},
      '[Mind map](inkleaf://block/b0 "mindmap")',
    ],
  ])('formats and parses a block of type %s', (type, fields, expectedLine) => {
    const [block] = createTestBlocks([type, fields]);

    expect(formatEmbedReference(block)).toBe(expectedLine);
    expect(parseEmbedReference(expectedLine, () => block)).toEqual({
      type,
      fields,
    });
  });

  it.each([
    '![External](https://a.test/a.png)',
    '[Link](inkleaf://attachment/a1)',
    '[Video](javascript:run "video_link")',
    '[Flowchart](inkleaf://block/missing "flowchart")',
    '![](inkleaf://attachment/a1) and text',
  ])('does not parse %s', line => {
    expect(parseEmbedReference(line)).toBeUndefined();
  });

  it('turns reference lines in Markdown source into embed blocks', () => {
    const source = 'a\r\n![](inkleaf://attachment/a1)\n';
    const blocks = createSourceBlocks(source);

    expect(blocks.map(block => block.type)).toEqual([
      'sourceLine',
      'image',
      'sourceLine',
    ]);
    expect(getMarkdownSource(blocks)).toBe(source);
  });
});
