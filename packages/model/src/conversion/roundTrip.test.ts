import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {createRichText} from '../richText';
import {convertBlocks} from './convertBlocks';
import {isListItemType} from './nesting';
import {createSourceBlocks, getMarkdownSource} from './sourceBlocks';
import {createTableTuple, createTestBlocks} from './testing/contents';

const RUN_OPTIONS = {seed: 20270107, numRuns: 500};

const WORDS = [
  ...'a word 1 é 笔记 。 😀 * ** _ __ ` ``` ~ ~~ # > - + = $ | : ! \\ & ( ) [ ] < " .'.split(
    ' ',
  ),
  ...'1. 2) --- === [x] [^1] [a]: ](b) <b> </u> <br> <div> <!-- &amp; &nbsp; https://a.test/x_y'.split(
    ' ',
  ),
  '[ ]',
];
const WHITESPACE = [' ', '  ', '    ', '\t', '\n', '\u00a0', '\u3000'];

function createStringArbitrary(fragments, maxLength = 6) {
  return fc
    .array(fc.constantFrom(...fragments), {maxLength, size: 'max'})
    .map(parts => parts.join(''));
}

function createRecordArbitrary(model, requiredKeys = []) {
  return fc.record(model, {requiredKeys, noNullPrototype: true});
}

const plainText = createStringArbitrary([
  ...WORDS,
  ...WHITESPACE,
  ...WHITESPACE,
]);
const flag = fc.constant(true);
const url = fc.constantFrom(
  'https://a.test/x_y',
  'https://a.test/(b) c?d&amp;',
  'inkleaf://note/n1',
);
const visibleMarks = {
  underline: flag,
  strike: flag,
  highlight: flag,
  code: flag,
  link: url,
};
// Bold and italic are not kept on whitespace at the edge of a run.
const span = fc.oneof(
  createRecordArbitrary({text: plainText}, ['text']),
  createRecordArbitrary({text: plainText, ...visibleMarks}, ['text']),
  createRecordArbitrary(
    {text: createStringArbitrary(WORDS, 3), bold: flag, italic: flag},
    ['text'],
  ),
  createRecordArbitrary(
    {
      text: createStringArbitrary(WORDS, 3),
      bold: flag,
      italic: flag,
      ...visibleMarks,
    },
    ['text'],
  ),
);
const text = fc.oneof(
  plainText,
  fc.array(span, {maxLength: 4}).map(createRichText),
);

function createTupleArbitrary(type, model, requiredKeys = ['text']) {
  return fc.tuple(
    fc.constant(type),
    createRecordArbitrary(model, requiredKeys),
  );
}

const label = plainText.filter(Boolean);
const blockTuple = fc.oneof(
  createTupleArbitrary('paragraph', {text}),
  createTupleArbitrary('heading', {text, level: fc.integer({min: 1, max: 6})}, [
    'text',
    'level',
  ]),
  createTupleArbitrary('bulletItem', {text}),
  createTupleArbitrary('orderedItem', {
    text,
    start: fc.integer({min: 2, max: 120}),
  }),
  createTupleArbitrary('todo', {
    text,
    done: flag,
    dueDate: fc.constant('2027-03-01'),
  }),
  createTupleArbitrary('code', {
    text: plainText,
    language: fc.constantFrom('ts', 'c++', 'a`b'),
  }),
  createTupleArbitrary('divider', {}, []),
  createTupleArbitrary('image', {url, alt: label}, ['url']),
  createTupleArbitrary(
    'file',
    {attachmentId: fc.constant('a1'), fileName: label},
    ['attachmentId'],
  ),
  fc
    .array(fc.tuple(text, text), {minLength: 1, maxLength: 3})
    .map(rows => createTableTuple(rows, ['right'])),
);

/** Nests blocks canonically: quotes enclose lists, and a paragraph directly in one is a `quote`. */
function nestTuples(entries) {
  let maxIndent = 0;
  let previousQuoteDepth = 0;
  return entries.map(
    ([[type, fields], requestedIndent, requestedQuoteDepth]) => {
      const indent = Math.min(requestedIndent, maxIndent);
      const quoteDepth = indent > 0 ? previousQuoteDepth : requestedQuoteDepth;
      const isQuote = type === 'paragraph' && quoteDepth > 0 && indent === 0;
      const outerDepth = quoteDepth - Number(isQuote);
      maxIndent = indent + Number(isListItemType(type));
      previousQuoteDepth = quoteDepth;
      return [
        isQuote ? 'quote' : type,
        {
          ...fields,
          ...(indent && {indent}),
          ...(outerDepth && {quoteDepth: outerDepth}),
        },
      ];
    },
  );
}

const richNote = fc
  .array(fc.tuple(blockTuple, fc.nat(3), fc.constantFrom(0, 0, 0, 1, 2)), {
    maxLength: 8,
  })
  .map(entries => createTestBlocks(...nestTuples(entries)));

const markdownSource = createStringArbitrary(
  [
    ...WORDS,
    ...WHITESPACE,
    '\n',
    '\n',
    '\n\n',
    '\r\n',
    '\n- ',
    '\n  - ',
    '\n> ',
    '\n1. ',
    '\n# ',
  ],
  25,
);

function toggleTwice(blocks) {
  return convertBlocks(convertBlocks(blocks, 'markdown'), 'rich');
}

describe('Markdown round trip', () => {
  it('returns the same rich blocks, ids included', () => {
    fc.assert(
      fc.property(richNote, blocks => {
        expect(toggleTwice(blocks)).toEqual(blocks);
      }),
      RUN_OPTIONS,
    );
  });

  it('changes nothing on a second toggle of arbitrary source', () => {
    fc.assert(
      fc.property(markdownSource, source => {
        const blocks = toggleTwice(
          convertBlocks(createSourceBlocks(source), 'rich'),
        );
        expect(toggleTwice(blocks)).toEqual(blocks);
        expect(new Set(blocks.map(block => block.id)).size).toBe(blocks.length);
      }),
      RUN_OPTIONS,
    );
  });

  it('stores arbitrary source byte for byte', () => {
    fc.assert(
      fc.property(markdownSource, source => {
        expect(getMarkdownSource(createSourceBlocks(source))).toBe(source);
      }),
      RUN_OPTIONS,
    );
  });
});
