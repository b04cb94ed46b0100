import {describe, expect, it} from 'vitest';
import {getBodyText} from '../projections';
import {convertBlocksToMarkdown} from './blocksToMarkdown';
import {convertBlocks} from './convertBlocks';
import {convertMarkdownToBlocks} from './markdownToBlocks';
import {createSourceBlocks, getMarkdownSource} from './sourceBlocks';
import {
  createTableTuple,
  createTestBlocks,
  createTestContents,
  removeIds,
} from './testing/contents';

function toggleTwice(blocks) {
  return convertBlocks(convertBlocks(blocks, 'markdown'), 'rich');
}

describe('rich blocks and their Markdown', () => {
  it.each([
    ['an empty note', [['paragraph', '']], ''],
    [
      'empty paragraphs',
      [
        ['paragraph', 'a'],
        ['paragraph', ''],
        ['paragraph', 'b'],
      ],
      'a\n\n\n\nb',
    ],
    [
      'underline and highlight',
      [
        [
          'paragraph',
          [
            {text: 'a', underline: true},
            {text: 'b', highlight: true},
          ],
        ],
      ],
      '<u>a</u><mark>b</mark>',
    ],
    [
      'bold next to Chinese punctuation',
      [['paragraph', [{text: '注意：', bold: true}, {text: '预算'}]]],
      '<strong>注意：</strong>预算',
    ],
    [
      'text that looks like Markdown',
      [['paragraph', '# *a* <b>']],
      '\\# \\*a\\* \\<b>',
    ],
    [
      'punctuation that needs no escape',
      [['paragraph', '2 * 3 a_b C:\\dir ~5 [1] R&D a<b']],
      '2 * 3 a_b C:\\dir ~5 [1] R&D a<b',
    ],
    [
      'a leading line break in underlined text',
      [['paragraph', [{text: '\na', underline: true}]]],
      '<u><br>a</u>',
    ],
    ['leading and trailing spaces', [['paragraph', '  a ']], '&#32; a '],
    [
      'a linked URL',
      [['paragraph', [{text: 'https://a.test', link: 'https://a.test'}]]],
      'https://a.test',
    ],
    [
      'blocks inside list items',
      [
        ['orderedItem', 'a'],
        ['code', 'x', {indent: 1, language: 'sh'}],
        ['todo', 'b', {indent: 1, done: true}],
        ['orderedItem', 'c'],
      ],
      '1. a\n\n   ```sh\n   x\n   ```\n\n   - [x] b\n2. c',
    ],
    [
      'an attachment inside a list item',
      [
        ['orderedItem', 'a'],
        ['image', {attachmentId: 'a1', indent: 1}],
        ['orderedItem', 'b'],
      ],
      '1. a\n\n   ![](inkleaf://attachment/a1)\n\n2. b',
    ],
    [
      'restarted numbering',
      [
        ['orderedItem', 'a', {start: 7}],
        ['orderedItem', 'b', {start: 1}],
      ],
      '7. a\n1) b',
    ],
    [
      'two lists around a quote',
      [
        ['orderedItem', 'a'],
        ['quote', 'b'],
        ['orderedItem', 'c'],
      ],
      '1. a\n\n> b\n\n1. c',
    ],
    [
      'nested quotes',
      [
        ['quote', 'a'],
        ['quote', 'b', {quoteDepth: 1}],
      ],
      '> a\n>\n> > b',
    ],
    [
      'a quote inside a list item',
      [
        ['bulletItem', 'a'],
        ['quote', 'b', {indent: 1}],
      ],
      '- a\n\n  > b',
    ],
    [
      'indented blocks without a parent',
      [
        ['paragraph', 'a', {indent: 2}],
        ['bulletItem', 'b', {indent: 1}],
      ],
      'a\n\n* - b',
    ],
  ])('converts %s both ways', (_name, tuples, expectedSource) => {
    const blocks = createTestBlocks(...tuples);

    expect(getMarkdownSource(convertBlocks(blocks, 'markdown'))).toBe(
      expectedSource,
    );
    expect(toggleTwice(blocks)).toEqual(blocks);
  });

  it('E7: keeps a table with a pipe in inline code and a two-line cell', () => {
    const blocks = createTestBlocks([
      'table',
      {
        'column:left': 0,
        'column:right': 0.5,
        'row:top': 0,
        'row:bottom': 1,
        'cell:top:left': [{text: 'a|b', code: true}],
        'cell:bottom:right': 'one\ntwo',
      },
    ]);

    expect(convertBlocksToMarkdown(blocks)).toBe(
      '| `a\\|b` |  |\n| --- | --- |\n|  | one<br>two |',
    );
    expect(toggleTwice(blocks)).toEqual(blocks);
  });

  it('moves a space at the edge of bold text outside the delimiters', () => {
    const blocks = createTestBlocks([
      'paragraph',
      [{text: 'Due ', bold: true}, {text: 'Friday'}],
    ]);

    expect(convertBlocksToMarkdown(blocks)).toBe('**Due** Friday');
  });

  it('escapes brackets that a link definition in the note would turn into a link', () => {
    const blocks = createTestBlocks(
      ['paragraph', 'see [1]'],
      ['rawMarkdown', '[1]: https://a.test'],
    );

    expect(toggleTwice(blocks)).toEqual(blocks);
  });
});

describe('block identity', () => {
  const blocks = createTestBlocks(
    ['todo', 'Call', {assigneeId: 'u1', dueDate: '2027-03-01'}],
    ['code', 'x'],
    ['flowchart', {'label:n1': 'Start'}],
  );

  it('keeps ids and non-text fields on first lines, and embeds as they are', () => {
    const sourceBlocks = convertBlocks(blocks, 'markdown');

    expect(sourceBlocks.map(block => block.id).join(' ')).toBe(
      'b0 b0.1 b1 b1.1 b1.2 b1.3 b2',
    );
    expect(sourceBlocks[0].fields).toEqual({
      ...blocks[0].fields,
      text: '- [ ] Call',
    });
    expect(sourceBlocks.at(-1)).toBe(blocks[2]);
  });

  it('skips ids in use and does not lengthen derived ids', () => {
    const derivedBlocks = [
      {...blocks[1], id: 'a'},
      {...blocks[1], id: 'a.1'},
    ];

    expect(
      convertBlocks(derivedBlocks, 'markdown')
        .map(block => block.id)
        .join(' '),
    ).toBe('a a.2 a.3 a.4 a.1 a.5 a.6');
  });

  it('leaves blocks that already have the target format unchanged', () => {
    const sourceBlocks = createSourceBlocks('*  a\n');

    expect(convertBlocks(blocks, 'rich')).toEqual(blocks);
    expect(convertBlocks(sourceBlocks, 'markdown')).toEqual(sourceBlocks);
  });

  it('keeps an embed whose reference line is inside a code fence', () => {
    const sourceBlocks = createTestBlocks(
      ['sourceLine', '```'],
      ['mindmap', {'label:n1': 'Root'}],
      ['sourceLine', '```'],
    );

    expect(convertBlocks(sourceBlocks, 'rich')).toContain(sourceBlocks[1]);
  });

  it('creates no blocks for a note that has none', () => {
    expect(toggleTwice([])).toEqual([]);
  });
});

describe('reading Markdown', () => {
  it.each([
    ['front matter', '---\ntitle: Trip\n---\n\n# Day 1'],
    ['footnotes', 'Claim[^1]\n\n[^1]: Source\n\n    Second paragraph'],
    ['an HTML block', '<details>\n<summary>More</summary>\n</details>'],
    ['inline HTML in a list', '1. Press <kbd>F2</kbd>\n   - twice\n2. Type'],
    ['TeX', '$$\na \\\\ \\{x\\}\n$$'],
    ['a link title', '[a](https://a.test "Title")'],
    [
      'a linked image',
      '[![CI][badge]](https://a.test)\n\n[badge]: https://a.test/b.svg',
    ],
    ['a table row with excess cells', '| a |\n| - |\n| b | c |'],
    ['wiki links and callouts', '> [!NOTE] See [[Other note]]'],
  ])('keeps the source of %s', (_name, source) => {
    expect(convertBlocksToMarkdown(convertMarkdownToBlocks(source))).toBe(
      source,
    );
  });

  it.each([
    [
      'a byte order mark and CRLF',
      '\ufeff# a\r\n\r\nb\r\nc\r\n',
      [
        ['heading', 'a', {level: 1}],
        ['paragraph', 'b\nc'],
      ],
    ],
    [
      'a lone CR',
      '- a\r- b',
      [
        ['bulletItem', 'a'],
        ['bulletItem', 'b'],
      ],
    ],
    ['single tildes', '~a~', [['paragraph', [{text: 'a', strike: true}]]]],
    ['a type parameter', 'List<String>', [['paragraph', 'List<String>']]],
    [
      'an image line in a paragraph',
      'a\n![b](c.png)',
      [
        ['paragraph', 'a'],
        ['image', {url: 'c.png', alt: 'b'}],
      ],
    ],
    [
      'a reference link',
      '[a][1]\n\n[1]: /b',
      [
        ['paragraph', [{text: 'a', link: '/b'}]],
        ['rawMarkdown', '[1]: /b'],
      ],
    ],
    [
      'a table without outer pipes',
      'a|b\n:-:|--\n1',
      [createTableTuple([['a', 'b'], ['1']], ['center'])],
    ],
  ])('reads %s', (_name, source, expectedTuples) => {
    expect(
      removeIds(convertBlocks(createSourceBlocks(source), 'rich')),
    ).toEqual(createTestContents(...expectedTuples));
  });

  it.each(['>', '- ', '*a ', '[', '![', '<u>'])(
    'keeps the text after 20,000 repetitions of %j',
    prefix => {
      const blocks = convertMarkdownToBlocks(
        `${prefix.repeat(20_000)}inner\n\nlast`,
      );

      expect(getBodyText(toggleTwice(blocks)).slice(-10)).toBe('inner\nlast');
    },
  );
});

describe('convertBlocksToMarkdown', () => {
  it.each(['rich', 'markdown'] as const)(
    'applies the export hooks to a %s note',
    format => {
      const blocks = createTestBlocks(
        ['bulletItem', [{text: 'Plan', link: 'inkleaf://note/n1'}]],
        ['flowchart', {indent: 1}],
        ['image', {attachmentId: 'a1'}],
      );
      const paths = {
        'inkleaf://note/n1': 'My plan.md',
        'inkleaf://attachment/a1': 'files/a.png',
      };

      const source = convertBlocksToMarkdown(convertBlocks(blocks, format), {
        formatEmbed: block =>
          block.type === 'flowchart' ? '![](chart.svg)' : undefined,
        resolveLink: url => paths[url],
      });

      expect(source).toBe(
        '- [Plan](<My plan.md>)\n\n  ![](chart.svg)\n\n![](files/a.png)',
      );
    },
  );
});
