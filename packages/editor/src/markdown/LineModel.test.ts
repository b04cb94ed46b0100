import {applyBlockOps} from '@inkleaf/model/blockDiff';
import {getMarkdownSource} from '@inkleaf/model/conversion/sourceBlocks';
import {EditorState} from '@codemirror/state';
import fc from 'fast-check';
import {expect, it} from 'vitest';
import {LineModel} from './LineModel';
import {createPatchTransaction} from './patch';

const createLine = (id, text) => ({id, type: 'sourceLine', fields: {text}});
const createText = (...units) =>
  fc.string({unit: fc.constantFrom(...units), maxLength: 4});
const linesArbitrary = fc
  .shuffledSubarray(['a', 'b', 'c', 'd'], {minLength: 1})
  .chain(ids =>
    fc.tuple(
      ...ids.map(id => createText('x', 'y').map(text => createLine(id, text))),
    ),
  );

function applyEdit(model, changes) {
  const transaction = EditorState.create({
    doc: getMarkdownSource(model.blocks),
  }).update({changes});
  const ops = model.applyChanges(
    transaction.changes,
    transaction.startState.doc,
    transaction.newDoc,
  );
  return {ops, source: transaction.newDoc.toString()};
}

it('emits ops that reproduce the source under unique ids', () => {
  const editArbitrary = fc.array(
    fc.tuple(fc.nat(), fc.nat(5), createText('x', 'y', '\n')),
    {minLength: 1, maxLength: 3},
  );
  fc.assert(
    fc.property(linesArbitrary, fc.array(editArbitrary), (lines, edits) => {
      const model = new LineModel(lines);
      for (const edit of edits) {
        const {blocks} = model;
        const {length} = getMarkdownSource(blocks);
        const changes = edit.map(([position, deletedLength, insert]) => {
          const from = position % (length + 1);
          return {from, to: Math.min(length, from + deletedLength), insert};
        });
        const {ops, source} = applyEdit(model, changes);
        expect(applyBlockOps(blocks, ops)).toEqual(model.blocks);
        expect(getMarkdownSource(model.blocks)).toBe(source);
        expect(new Set(model.blocks.map(block => block.id)).size).toBe(
          model.blocks.length,
        );
      }
    }),
    {seed: 1, numRuns: 500},
  );
});

it('patches any source into any other', () => {
  fc.assert(
    fc.property(linesArbitrary, linesArbitrary, (before, after) => {
      const state = EditorState.create({doc: getMarkdownSource(before)});
      const {newDoc} = state.update(
        createPatchTransaction(state, before, after, new Set()),
      );
      expect(newDoc.toString()).toBe(getMarkdownSource(after));
    }),
    {seed: 1, numRuns: 1000},
  );
});

it.each([
  [
    'Enter before a line',
    {from: 4, insert: '\n'},
    [{type: 'insertBlock', afterBlockId: 'a'}],
  ],
  ['deleting a line', {from: 0, to: 4}, [{type: 'deleteBlock', blockId: 'a'}]],
  [
    'moving a line',
    [
      {from: 0, to: 4},
      {from: 7, insert: '\none'},
    ],
    [{type: 'moveBlock'}],
  ],
])('rewrites no text for %s', (_name, changes, expectedOps) => {
  const model = new LineModel([createLine('a', 'one'), createLine('b', 'two')]);
  expect(applyEdit(model, changes).ops).toMatchObject(expectedOps);
});
