import {diffBlocks} from '@inkleaf/model/blockDiff';
import {createRichText} from '@inkleaf/model/richText';
import {createTableFields} from '@inkleaf/model/table';
import {getSchema} from '@tiptap/core';
import {EditorState, TextSelection} from '@tiptap/pm/state';
import fc from 'fast-check';
import {expect, it} from 'vitest';
import {createBlockNode, readBlock} from './blockMapping';
import {createPatchTransaction} from './patch';
import {SCHEMA_EXTENSIONS} from './schema';

const schema = getSchema(SCHEMA_EXTENSIONS);
const createDocument = blocks =>
  schema.node(
    'doc',
    null,
    blocks.map(block => createBlockNode(schema, block)),
  );
const createPartialRecord = (model, ...requiredKeys) =>
  fc.record(model, {requiredKeys, noNullPrototype: true});

const plainText = fc.string({
  unit: fc.constantFrom('a', 'b', ' ', '\n', '😀', '😁'),
  maxLength: 4,
});
const flag = fc.constant(true);
const richText = fc
  .array(
    createPartialRecord(
      {
        text: plainText,
        bold: flag,
        code: flag,
        link: fc.constantFrom('https://a.test', './b.md'),
      },
      'text',
    ),
    {maxLength: 3},
  )
  .map(createRichText);
const axis = fc
  .shuffledSubarray(['x', 'y', 'z'], {minLength: 1})
  .map(ids => ids.map((id, order) => ({id, order})));
const commonFields = {
  indent: fc.integer({min: 1, max: 3}),
  quoteDepth: fc.constant(1),
  custom: fc.nat(2),
};

const FIELDS_BY_TYPE = {
  paragraph: createPartialRecord({text: richText, ...commonFields}, 'text'),
  heading: createPartialRecord(
    {text: richText, level: fc.integer({min: 1, max: 6})},
    'text',
  ),
  todo: createPartialRecord(
    {text: richText, done: flag, assigneeId: fc.constant('u'), ...commonFields},
    'text',
  ),
  code: createPartialRecord(
    {text: plainText, language: fc.constant('js')},
    'text',
  ),
  divider: createPartialRecord(commonFields),
  flowchart: createPartialRecord({'label:n': plainText, ...commonFields}),
  table: fc
    .tuple(axis, axis, fc.array(richText, {maxLength: 5}))
    .map(([columns, rows, cells]) =>
      createTableFields({
        columns,
        rows: rows.map(row => ({...row, cells: cells.slice(row.order)})),
      }),
    ),
};
const content = fc.oneof(
  ...Object.entries(FIELDS_BY_TYPE).map(([type, fields]) =>
    fc.record({type: fc.constant(type), fields}),
  ),
);
const blocksArbitrary = fc
  .shuffledSubarray(['a', 'b', 'c', 'd'], {minLength: 1})
  .chain(ids =>
    fc.tuple(...ids.map(id => content.map(value => ({id, ...value})))),
  );

it('maps blocks to a valid document and back without loss', () => {
  fc.assert(
    fc.property(blocksArbitrary, blocks => {
      const doc = createDocument(blocks);
      doc.check();
      expect(doc.children.map(readBlock)).toEqual(blocks);
    }),
    {seed: 1, numRuns: 300},
  );
});

it('patches any document into any other', () => {
  fc.assert(
    fc.property(blocksArbitrary, blocksArbitrary, (before, after) => {
      const movedIds = new Set(
        diffBlocks(before, after)
          .filter(op => op.type === 'moveBlock')
          .map(op => op.blockId),
      );
      const {doc} = createPatchTransaction(
        EditorState.create({doc: createDocument(before)}),
        after,
        movedIds,
      );
      expect(doc.toJSON()).toEqual(createDocument(after).toJSON());
    }),
    {seed: 1, numRuns: 1500},
  );
});

it('keeps the cursor inside a word whose marks a patch changes', () => {
  const createBlocks = text => [{id: 'a', type: 'paragraph', fields: {text}}];
  const doc = createDocument(createBlocks('word'));
  const state = EditorState.create({
    doc,
    selection: TextSelection.create(doc, 3),
  });
  expect(
    createPatchTransaction(
      state,
      createBlocks([{text: 'word', bold: true}]),
      new Set(),
    ).selection.head,
  ).toBe(3);
});

it('shows one cell for a table whose rows and columns were all deleted', () => {
  const doc = createDocument([{id: 'a', type: 'table', fields: {}}]);
  expect(doc.toString()).toBe('doc(table(tableRow(tableCell(cellText))))');
});
