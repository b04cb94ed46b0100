import {expect, it} from 'vitest';
import {createTextOp} from '../testing/TestDevice';
import {readRefusedText} from './readRefusedText';

it('keeps each refused text of a block, unless a later one contains it', async () => {
  const decryptor = {
    unsealValue: async (_noteId, text) => ({
      ops: [{op: createTextOp('b0', text)}],
    }),
  };
  const edits = ['first', 'sec', 'second'].map(payload => ({
    type: 'ops',
    payload,
  }));
  expect(await readRefusedText(decryptor, edits)).toBe('first\nsecond');
});
