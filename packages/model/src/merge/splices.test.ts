import fc from 'fast-check';
import {expect, it} from 'vitest';
import {shortenUpdate} from './splices';
import {createParagraph, createUpdateOp, TestNote} from './testing/TestNote';

const textArbitrary = fc.string({
  unit: fc.constantFrom('a', 'b', '"', '\\', '\n', '会', '😀', '😁', '🈀'),
  maxLength: 6,
});

const createBoldText = text => [{text: 'Agreed: '}, {text, bold: true}];

it('merges a splice exactly like the update that it shortens', () => {
  fc.assert(
    fc.property(
      textArbitrary,
      textArbitrary,
      fc.constantFrom(String, createBoldText),
      (before, after, createValue) => {
        const update = createUpdateOp('a', {text: createValue(after)});
        const [expectedNote, note] = [
          update,
          shortenUpdate(update, createValue(before)),
        ].map(op => {
          const testNote = new TestNote([createParagraph('a')]);
          const fields = {text: createValue(before)};
          testNote.commitOp('first', 0, createUpdateOp('a', fields));
          testNote.commitOp('second', 0, op);
          expect(op.text?.isWellFormed()).not.toBe(false);
          return testNote;
        });
        expect(note).toEqual(expectedNote);
        expect(note.state.size).toBe(JSON.stringify(update.fields).length);
      },
    ),
    {seed: 1, numRuns: 500},
  );
});

it.each([
  [String, undefined],
  [createBoldText, 1],
])('sends only the typed character, case %#', (createValue, spanIndex) => {
  expect(
    shortenUpdate(
      createUpdateOp('a', {text: createValue('gate 14')}),
      createValue('gate 4'),
    ),
  ).toMatchObject({type: 'spliceText', spanIndex, start: 5, end: 5, text: '1'});
});

it.each([
  ['a mark', {fields: {text: [{text: 'ab', bold: true}]}}],
  ['another field', {fields: {done: true}}],
  ['two fields', {fields: {text: 'ab', indent: 1}}],
  ['the block type', {blockType: 'quote'}],
])('keeps an update that changes %s', (_description, properties) => {
  const update = {...createUpdateOp('a', {text: 'ab'}), ...properties};
  expect(shortenUpdate(update, 'a')).toBe(update);
});

it.each([
  ['of other text', {blockId: 'b'}],
  ['of a missing block', {blockId: 'c'}],
  ['beyond the text', {end: 4}],
  ['with a reversed range', {end: 2}],
  ['inside a surrogate pair', {start: 1}],
])('refuses a splice %s', (_description, properties) => {
  const note = new TestNote([
    createParagraph('a', '😀a'),
    createParagraph('b', '😀b'),
  ]);
  const splice = shortenUpdate(createUpdateOp('a', {text: '😀a!'}), '😀a');
  expect(() => note.commitOp('first', 0, {...splice, ...properties})).toThrow(
    /has no text with baseHash/,
  );
});
