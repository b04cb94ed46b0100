import {describe, expect, it} from 'vitest';
import {convertBlocksToHtml} from './blocksToHtml';
import {convertHtmlToBlocks} from './htmlToBlocks';
import {convertMarkdownToBlocks} from './markdownToBlocks';
import {convertMarkdownNoteToHtml} from './markdownToHtml';
import {createSourceBlocks} from './sourceBlocks';
import {createTestBlocks, removeIds} from './testing/contents';

const DOCUMENT_SOURCE = `# Title

**a** *b* <u>c</u> ~~d~~ <mark>e</mark> \`f\` [g](https://a.test/?x=1&y=2)
List<String>

3. first
   - [x] done
   - [ ] open
   - [ ]

   ![Map](inkleaf://attachment/a1)
4. second

> quote
>
> > nested

\`\`\`ts
a < b
\`\`\`

| a | b |
| --- | --: |
| 1 | 2 |

---`;

describe.each([
  ['convertBlocksToHtml', convertBlocksToHtml],
  ['convertMarkdownNoteToHtml', convertMarkdownNoteToHtml],
])('%s', (_name, convertToHtml) => {
  const renderSource = (source, options?) =>
    convertToHtml(createSourceBlocks(source), options);

  it('renders HTML that converts back to the same blocks', () => {
    expect(
      removeIds(convertHtmlToBlocks(renderSource(DOCUMENT_SOURCE))),
    ).toEqual(removeIds(convertMarkdownToBlocks(DOCUMENT_SOURCE)));
  });

  it.each([
    '<script>run()</script>',
    '<img src="https://a.test/i" onerror="run()">',
    '<a href=" JaVaScRiPt:run()">a</a>',
    '[a](javascript:run())',
    '![a](data:image/svg+xml;base64,AAAA)',
    '<svg onload="run()"><style><img src=x onerror=run()></style></svg>',
    '<iframe srcdoc="<script>run()</script>"></iframe>',
    '<p style="position:fixed" onclick="run()">a</p>',
    '```"><script>run()</script>\n```',
  ])('writes no active content for %j', source => {
    const tags = renderSource(source).match(/<[^>]*>/g) ?? [];

    expect(tags.join('')).not.toMatch(/script|svg|iframe|style|\bon\w+=/i);
  });

  it('passes embeds and internal links to the hooks', () => {
    const html = renderSource(
      '[a](inkleaf://note/n1)\n![](inkleaf://attachment/a1)\n**b**',
      {
        renderEmbed: block =>
          `<x-embed id="${block.fields.attachmentId}"></x-embed>`,
        resolveLink: () => undefined,
      },
    );

    expect(html.replace(/\n/g, '')).toBe(
      '<p>a</p><x-embed id="a1"></x-embed><p><strong>b</strong></p>',
    );
  });

  it('shows front matter, footnotes and a tag named in a sentence', () => {
    const html = renderSource(
      '---\ntitle: a\n---\n\nSet the <title> first.\n\n[^1]: Source',
    );

    expect(html).toContain('<pre>---\ntitle: a\n---</pre>');
    expect(html).toContain('Set the &lt;title&gt; first.');
    expect(html).toContain('[^1]: Source');
  });

  it.each(['>', '- ', '*a '])(
    'renders the text after 20,000 repetitions of %j',
    prefix => {
      expect(renderSource(`${prefix.repeat(20_000)}inner*`)).toContain('inner');
    },
  );
});

it('renders malformed field values of rich blocks harmlessly', () => {
  const blocks = createTestBlocks(
    [
      'heading',
      [{text: '<a>', link: 'javascript:run()'}],
      {level: '1 onclick=run()'},
    ],
    ['orderedItem', 'b', {start: 1e30, indent: -4}],
    ['image', {url: 'javascript:run()', alt: '<c>'}],
  );

  expect(convertBlocksToHtml(blocks)).toBe(
    '<h1>&lt;a&gt;</h1><ol start="999999999"><li>b</li></ol><p>&lt;c&gt;</p>',
  );
});
