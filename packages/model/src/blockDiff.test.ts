import fc from 'fast-check';
import {expect, it} from 'vitest';
import {applyBlockOps, diffBlocks} from './blockDiff';
import {createParagraph, TestNote} from './merge/testing/TestNote';

const blocksArbitrary = fc.uniqueArray(
  fc.record(
    {
      id: fc.constantFrom(...'abcdefgh'),
      type: fc.constantFrom('paragraph', 'todo'),
      fields: fc.record(
        {
          text: fc.constantFrom('', 'x', 'y'),
          indent: fc.integer({min: 1, max: 2}),
        },
        {requiredKeys: ['text'], noNullPrototype: true},
      ),
    },
    {noNullPrototype: true},
  ),
  {selector: block => block.id},
);

it('returns ops that turn one block list into the other', () => {
  const property = fc.property(
    blocksArbitrary,
    blocksArbitrary,
    (before, after) => {
      const ops = diffBlocks(before, after);
      expect(applyBlockOps(before, ops)).toEqual(after);
      const note = new TestNote(before);
      note.commitOp('A', 0, {type: 'group', ops});
      expect(note.getBlocks()).toEqual(after);
    },
  );
  fc.assert(property, {seed: 1, numRuns: 500});
});

it('moves one block with one op', () => {
  const [first, ...others] = [...'abcd'].map(id => createParagraph(id));
  expect(diffBlocks([first, ...others], [...others, first])).toEqual([
    {type: 'moveBlock', blockId: 'a', afterBlockId: 'd'},
  ]);
});
