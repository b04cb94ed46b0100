import {convertHtmlToBlocks} from '@inkleaf/model/conversion/htmlToBlocks';
import {convertMarkdownToBlocks} from '@inkleaf/model/conversion/markdownToBlocks';
import {parseEmbedLink} from '@inkleaf/model/embedLinks/parseEmbedLink';
import {createNoteState} from '@inkleaf/model/merge/noteState';
import {parseQuery} from '@inkleaf/model/search/query';
import {attempt} from 'es-toolkit';
import fc from 'fast-check';
import {expect, it} from 'vitest';
import {parseEmail} from './auth/emailAddress';
import {toHttpError} from './core/errors';
import {parseJson, sanitizeText} from './core/json';
import {parseNoteCipher} from './encryption/noteCipher';
import {decodeCursor} from './feed/cursor';
import {convertMarkdown} from './imports/convert/convertMarkdown';
import {
  convertNotionHtml,
  convertNotionMarkdown,
} from './imports/convert/convertNotion';
import {convertMessage} from './inbox/mime/convertMessage';
import {parseMime} from './inbox/mime/parseMime';
import {parseBody} from './notes/parseBody';
import {parseMessageXml} from './officialAccount/messageXml';
import {decodeText} from './utils/decodeText';

const RUN_OPTIONS = {
  seed: 1,
  numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? 300),
};

const TEXT_TOKENS = [
  'word',
  '笔记',
  '😀',
  '\0',
  '\ud800',
  '\r\n',
  '\n\n',
  '__proto__',
  ...' \n\t"\'\\%:,=<>[]{}()@&',
];
const HTML_TOKENS = [
  ...'p div b a h1 ul ol li table tr td th pre code blockquote svg script title xml'
    .split(' ')
    .flatMap(name => [`<${name}>`, `</${name}>`]),
  ...[
    '<td colspan="-1" rowspan="1e9">',
    '<ol start="x">',
    '<img src="%">',
    '<a href="//[">',
    '<a href="%E0%A4.md">',
  ],
  ...[
    '<input type="checkbox" checked>',
    '<br>',
    '<!--',
    '<![CDATA[',
    '&#0;',
    '&#xD800;',
  ],
];
const MARKDOWN_TOKENS = [
  ...[
    '---\n',
    'title: ',
    'tags: ',
    'created: ',
    '# ',
    '- ',
    '- [x] ',
    '1. ',
    '> ',
    '```',
    '**',
    '$$',
    '| a ',
    '|-|',
  ],
  ...[
    '[[',
    ']]',
    '![[a#b|c]]',
    '[a](%)',
    '![a](<b c>)',
    '[a]: ',
    '#tag',
    '[^1]',
  ],
];
const URL_TOKENS = [
  'https://',
  'youtu.be',
  'www.figma.com',
  'vimeo.com',
  '/watch',
  '?v=',
  '&t=',
  '/',
  '.',
  '#',
  '1',
];
const MIME_TOKENS = [
  ...[
    'multipart/mixed; boundary=b',
    'multipart/alternative; boundary=b',
    'message/rfc822',
    'text/html; charset=x',
    'text/plain; format=flowed',
    'image/png; name*=%',
  ].map(type => `Content-Type: ${type}\r\n`),
  ...['base64', 'quoted-printable'].map(
    name => `Content-Transfer-Encoding: ${name}\r\n`,
  ),
  ...[
    '\r\n--b\r\n',
    '\r\n--b--\r\n',
    'Subject: =?x?B?',
    'Date: ',
    'Content-ID: <a>\r\n',
    '<img src="cid:a">',
  ],
];

function createTextArbitrary(...vocabularies) {
  const token = fc.oneof(
    ...[TEXT_TOKENS, ...vocabularies].map(tokens => fc.constantFrom(...tokens)),
  );
  return fc
    .array(token, {maxLength: 40, size: 'max'})
    .map(tokens => tokens.join(''));
}

function createImportInput(text) {
  return {
    text,
    path: 'Folder/Note.md',
    properties: {title: 'Note'},
    findTarget: () => undefined,
  };
}

it.each([
  ['HTML', HTML_TOKENS, text => ({blocks: convertHtmlToBlocks(text)})],
  [
    'Markdown',
    MARKDOWN_TOKENS,
    text => ({blocks: convertMarkdownToBlocks(text)}),
  ],
  ['note body', MARKDOWN_TOKENS, text => ({blocks: parseBody('rich', text)})],
  [
    'MIME',
    MIME_TOKENS,
    text => parseMime(Buffer.from(`From: a\r\n${text}`)).then(convertMessage),
  ],
  [
    'Markdown import',
    MARKDOWN_TOKENS,
    text => convertMarkdown(createImportInput(text)),
  ],
  [
    'Notion Markdown',
    MARKDOWN_TOKENS,
    text => convertNotionMarkdown(createImportInput(text)),
  ],
  [
    'Notion HTML',
    HTML_TOKENS,
    text => convertNotionHtml(createImportInput(text)),
  ],
])('converts any %s text to a valid note', (_name, tokens, convertText) =>
  fc.assert(
    fc.asyncProperty(createTextArbitrary(tokens), async text => {
      const content = {format: 'rich', ...(await convertText(text))};
      expect(() => createNoteState(content)).not.toThrow();
    }),
    RUN_OPTIONS,
  ),
);

it.each(
  Object.entries({
    parseEmail,
    parseEmbedLink,
    parseQuery,
    parseJson,
    parseMessageXml,
    parseNoteCipher,
    decodeCursor,
  }),
)('%s returns a value or throws 400 for any text', (_name, parseText) =>
  fc.assert(
    fc.property(
      fc.oneof(
        createTextArbitrary(URL_TOKENS),
        createTextArbitrary(HTML_TOKENS),
        fc.json(),
      ),
      text => {
        const [error] = attempt(() => parseText(text));
        expect(error && toHttpError(error).status).toBeOneOf([null, 400]);
      },
    ),
    RUN_OPTIONS,
  ),
);

it('parseJson returns only strings that PostgreSQL can store', () =>
  fc.assert(
    fc.property(createTextArbitrary(), text => {
      expect(parseJson(JSON.stringify([text]))).toEqual([sanitizeText(text)]);
    }),
    RUN_OPTIONS,
  ));

it('decodeText returns well-formed text for any bytes and charset', () => {
  const options = fc.record({
    charset: fc.constantFrom(
      '',
      'utf-16',
      'gbk',
      'iso-2022-jp',
      'iso-2022-kr',
      'unknown',
    ),
    isHtml: fc.boolean(),
  });
  fc.assert(
    fc.property(
      fc.uint8Array({maxLength: 200}),
      options,
      (bytes, decodeOptions) => {
        expect(decodeText(bytes, decodeOptions).isWellFormed()).toBe(true);
      },
    ),
    RUN_OPTIONS,
  );
});
