import {getBodyText} from '@inkleaf/model/projections';
import {expect, it} from 'vitest';
import {createArticle, LONG_PARAGRAPH} from '../testing/testSite';
import convertResource from './convertResource.worker';

const PLATFORM_URL = 'https://mp.weixin.qq.com/s/abc';
const convertBody = (
  body,
  {contentType = 'text/html', url = 'https://site.test/posts/tea'} = {},
) => convertResource({url, contentType, content: Buffer.from(body)});

it("keeps an article's structure and omits the rest of the page", async () => {
  const {title, blocks} = await convertBody(
    createArticle(
      'Growing tea',
      `<h2>Steps</h2><ol><li>Pick the <a href="../leaves">leaves</a> early in the morning</li></ol>
      <table><tr><th>Kind</th><th>Minutes</th></tr><tr><td>Green</td><td>2</td></tr></table>
      <pre><code class="language-js">brew(2);</code></pre>
      <iframe src="//www.youtube.com/embed/abc"></iframe><script>track()</script>`,
    ),
  );
  expect(title).toBe('Growing tea');
  expect(blocks.map(block => block.type).join(' ')).toBe(
    'paragraph heading orderedItem table code video_link paragraph',
  );
  expect(blocks[2].fields.text[1].link).toBe('https://site.test/leaves');
  expect(blocks[4].fields).toEqual({text: 'brew(2);', language: 'js'});
});

it('omits the menu around a short article', async () => {
  const {blocks} = await convertBody(
    '<nav>Menu</nav><article><p>Closed on Friday.</p></article>',
  );
  expect(getBodyText(blocks)).toBe('Closed on Friday.');
});

it('C2: saves a hidden article body', async () => {
  const paragraphs = ['One', 'Two', 'Three'].map(
    word => `${word}. ${LONG_PARAGRAPH.trim()}`,
  );
  const {title, blocks} = await convertBody(
    `<meta property="og:title" content="周刊"><div id="js_content" style="visibility: hidden"><p>${paragraphs.join('<p>')}</div>`,
  );
  expect(title).toBe('周刊');
  expect(blocks.map(block => block.fields.text)).toEqual(paragraphs);
});

it.each([
  ['<p>该内容已被发布者删除</p>', {failure: 'notFound'}],
  ['<p>环境异常</p>', {failure: 'refused'}],
  [
    '<div id="js_content"></div><a id="js_share_source" data-url="/s/first"></a>',
    {redirectUrl: 'https://mp.weixin.qq.com/s/first'},
  ],
  [
    "<script>picture_page_info_list = [{cdn_url: 'https://cdn.test/1'}]</script>",
    {blocks: [{fields: {url: 'https://cdn.test/1'}}]},
  ],
  [
    '<meta http-equiv="Refresh" content="0; URL=https://site.test/a">',
    {redirectUrl: 'https://site.test/a'},
  ],
  ['<div id="root"></div><script>render()</script>', {failure: 'unreadable'}],
])('recognises the page %s', async (html, expectedResult) => {
  expect(await convertBody(html, {url: PLATFORM_URL})).toMatchObject(
    expectedResult,
  );
});

it.each([
  [
    'the header',
    '<meta charset="utf-8"><p>\xb1\xca\xbc\xc7',
    '; charset="GBK"',
    '笔记',
  ],
  [
    'a late meta element',
    `<!--${' '.repeat(2000)}--><meta charset="gb2312"><p>\xb1\xca\xbc\xc7`,
    '',
    '笔记',
  ],
  [
    'the byte order mark',
    '\xef\xbb\xbf<p>caf\xc3\xa9',
    '; charset=iso-8859-1',
    'café',
  ],
  [
    'the statistics of an undeclared code page',
    `<p>${'\xce\xd2\xc3\xc7\xb5\xc4\xd6\xd0\xb9\xfa'.repeat(10)}`,
    '',
    '我们的中国'.repeat(10),
  ],
  ['valid UTF-8', '<p>caf\xc3\xa9', '', 'café'],
  ['invalid UTF-8', '<p>\x93\x805\x94', '; charset=unknown', '“€5”'],
])(
  'takes the encoding from %s',
  async (_source, bytes, parameter, expectedText) => {
    const {blocks} = await convertBody(Buffer.from(bytes, 'latin1'), {
      contentType: `text/html${parameter}`,
    });
    expect(getBodyText(blocks)).toBe(expectedText);
  },
);
