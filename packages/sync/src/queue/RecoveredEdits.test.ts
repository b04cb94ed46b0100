import {expect, it} from 'vitest';
import {createTextOp, getTexts, startDevicePair} from '../testing/TestDevice';

it('keeps a refused title when later edits of the note are refused', async () => {
  const {server, first, noteId} = await startDevicePair(['a']);
  await first.client.submitOps(noteId, [{type: 'setTitle', title: 'Saved'}]);
  await first.syncFully();
  server.readOnlyNoteIds.add(noteId);
  async function submitRefusedOp(op) {
    await first.client.submitOps(noteId, [op]);
    await first.syncFully();
    const [edit] = first.client.getRecoveredEdits();
    return [edit.title, ...getTexts(edit)];
  }

  await submitRefusedOp({type: 'setTitle', title: 'First'});
  expect(await submitRefusedOp(createTextOp('b0', 'b'))).toEqual([
    'First',
    'b',
  ]);
  expect(await submitRefusedOp({type: 'setTitle', title: 'Second'})).toEqual([
    'Second',
    'First',
    'b',
  ]);
});
