import {describe, expect, it} from 'vitest';
import {getBodyText} from '../projections';
import {convertHtmlToBlocks} from './htmlToBlocks';
import {createTableTuple, expectHtmlConversion} from './testing/contents';

describe('convertHtmlToBlocks', () => {
  it.each([
    [
      'whitespace',
      '<p>\n a <b> b</b> <br> c&nbsp; d<br></p>',
      [
        [
          'paragraph',
          [{text: 'a '}, {text: 'b', bold: true}, {text: '\nc  d'}],
        ],
      ],
    ],
    [
      'blank lines',
      '<br><div>a</div><div><br></div><p>&nbsp;</p><div>b</div><br>',
      [
        ['paragraph', 'a'],
        ['paragraph', ''],
        ['paragraph', 'b'],
      ],
    ],
    [
      'scripts, styles and hidden elements',
      '<title>t</title><style>p{}</style><script>run()</script><p hidden>h</p><p style="DISPLAY: none">h</p><a href="java&#9;script:run()">a</a>',
      [['paragraph', 'a']],
    ],
    [
      'blocks in a list item',
      '<ol start="3"><li><p>a</p><p>b</p><blockquote>c</blockquote><li>d</ol>',
      [
        ['orderedItem', 'a', {start: 3}],
        ['paragraph', 'b', {indent: 1}],
        ['quote', 'c', {indent: 1}],
        ['orderedItem', 'd'],
      ],
    ],
    [
      'highlighted code',
      '<pre><code class="language-js"><span class="lineno">1</span><b>if</b> (a)\n  b;\n</code></pre>',
      [['code', 'if (a)\n  b;', {language: 'js'}]],
    ],
    [
      'a page background and a highlight',
      '<span style="background-color:rgb(255, 255, 255)">a</span><span style="background:#ff0">b</span>',
      [['paragraph', [{text: 'a'}, {text: 'b', highlight: true}]]],
    ],
    [
      'a data table inside a layout table',
      '<table><tr><td>Hello<tr><td><table><tr><td>Tea<td>2<tr><td>Rice<td>3</table></table>',
      [
        ['paragraph', 'Hello'],
        createTableTuple([
          ['Tea', '2'],
          ['Rice', '3'],
        ]),
      ],
    ],
    [
      'a caption, and a list and an image in cells',
      '<table><caption>Stock</caption><tr><td><ol><li>a<li>b</ol><td><img src="https://a.test/i"></table>',
      [
        ['paragraph', 'Stock'],
        createTableTuple([['1. a\n2. b', '']]),
        ['image', {url: 'https://a.test/i'}],
      ],
    ],
    [
      'a tracking pixel and an emoji image',
      'a <img class="emoji" alt="😀" src="https://a.test/e"><img src="https://a.test/t" width="1">',
      [['paragraph', 'a 😀']],
    ],
  ])('converts %s', (_name, html, expectedTuples) => {
    expectHtmlConversion(html, expectedTuples);
  });

  it('resolves lazy images and relative links against baseUrl', () => {
    expectHtmlConversion(
      '<img src="data:," data-src="/img/640?fmt=png"><img srcset="w_1,a.png 1x, w_2,a.png 2x"><a href="../b">b</a>',
      [
        ['image', {url: 'https://a.test/img/640?fmt=png'}],
        ['image', {url: 'https://a.test/posts/w_2,a.png'}],
        ['paragraph', [{text: 'b', link: 'https://a.test/b'}]],
      ],
      {baseUrl: 'https://a.test/posts/1'},
    );
  });

  it('applies the hooks for images, links and custom elements', () => {
    expectHtmlConversion(
      '<div><en-todo checked="true"/>a<br/><en-todo/><a href="evernote:///n1">b</a></div><en-media hash="h1"/><img src="cid:logo">',
      [
        ['todo', 'a', {done: true}],
        ['todo', [{text: 'b', link: 'inkleaf://note/n1'}]],
        ['file', {attachmentId: 'h1'}],
        ['image', {attachmentId: 'cid:logo'}],
      ],
      {
        resolveImage: source => ({
          type: 'image',
          fields: {attachmentId: source},
        }),
        resolveLink: url => url.replace('evernote://', 'inkleaf://note'),
        convertElement: ({name, attributes}) =>
          ({
            'en-todo': {checked: attributes.checked === 'true'},
            'en-media': [
              {type: 'file', fields: {attachmentId: attributes.hash}},
            ],
          })[name],
      },
    );
  });

  it.each(['<div>', '<b>', '<ul><li>', '<blockquote>', '<table><tr><td>'])(
    'keeps text and drops script inside 10,000 nested %s',
    tags => {
      const blocks = convertHtmlToBlocks(
        `${tags.repeat(10_000)}<script>run()</script>inner`,
      );

      expect(getBodyText(blocks)).toBe('inner');
    },
  );

  it('converts a table whose spans would square its size to paragraphs', () => {
    const rows = '<tr><td colspan="99" rowspan="999">a'.repeat(999);

    expectHtmlConversion(
      `<table border="1">${rows}</table>`,
      Array(999).fill(['paragraph', 'a']),
    );
  });
});
