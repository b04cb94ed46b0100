import {expect, it, vi} from 'vitest';
import {InMemoryServer} from '../../../../dev/sync/InMemoryServer';
import {
  createInsertOp,
  createParagraph,
  createTextOp,
  getServerTexts,
  getTexts,
  startDevice,
  startDevicePair,
  waitFor,
} from '../testing/TestDevice';

it('shows uncommitted ops in summaries and to-dos, also after a restart', async () => {
  const {first, noteId} = await startDevicePair([]);
  first.network.setOnline(false);
  const block = {id: 't', type: 'todo', fields: {text: 'Buy milk'}};
  await first.client.submitOps(noteId, [
    {type: 'setTitle', title: 'Errands'},
    {type: 'addTag', tag: 'home'},
    {type: 'insertBlock', afterBlockId: null, block},
  ]);
  await first.restartClient();
  expect(first.client.getEntities('notes')).toMatchObject([
    {title: 'Errands', tags: ['home'], excerpt: 'Buy milk'},
  ]);
  expect(first.client.getEntities('todos')).toMatchObject([
    {noteId, text: 'Buy milk', done: false},
  ]);

  await first.client.submitOps(noteId, [{type: 'deleteBlock', blockId: 't'}]);
  expect(first.client.getEntities('todos')).toEqual([]);
});

it('returns the same references and writes nothing after an empty pull', async () => {
  const {second} = await startDevicePair(['text']);
  const notes = second.client.getEntities('notes');
  const user = second.client.getUser();
  second.store.writtenByteCount = 0;
  await second.syncFully();
  expect(second.client.getEntities('notes')).toBe(notes);
  expect(second.client.getUser()).toBe(user);
  expect(second.store.writtenByteCount).toBe(0);
});

it('reports changed notes and reads many bodies', async () => {
  const {first, second, noteId} = await startDevicePair(['old']);
  const onNotesChanged = vi.fn();
  second.client.subscribeToNoteChanges(onNotesChanged);
  await first.client.submitOps(noteId, [createTextOp('b0', 'new')]);
  await waitFor(() => expect(onNotesChanged).toHaveBeenCalledWith([noteId]));
  const views = await second.client.readNotes([noteId, 'unknown']);
  expect([...views.values()].map(getTexts)).toEqual([['new']]);
});

it('pages through the feed, then starts without reading a body', async () => {
  const server = new InMemoryServer();
  for (let index = 0; index < 1_200; index++) {
    const body = {
      id: `note${index}`,
      spaceId: server.user.personalSpaceId,
      title: '',
      format: 'rich',
      blocks: [createParagraph('b0', `text ${index}`)],
    };
    server.handleRequest({method: 'POST', path: '/notes', body});
  }
  const {store} = await startDevice(server);
  const getItem = vi.spyOn(store, 'getItem');
  const device = await startDevice(server, {store, isOnline: false});
  expect(device.client.getEntities('notes')).toHaveLength(1_200);
  expect(getItem.mock.calls.join()).not.toContain('/body/');
  expect(await device.readTexts('note1199')).toEqual(['text 1199']);
});

it('stores only the op for a keystroke in a long note', async () => {
  const {second, noteId} = await startDevicePair(Array(2_000).fill('A line'));
  second.network.setOnline(false);
  const session = await second.client.openNote(noteId);
  const notes = second.client.getEntities('notes');
  const {blocks} = session.getView();
  second.store.writtenByteCount = 0;
  for (const text of ['a', 'ab', 'abc']) {
    session.submitOps([createTextOp('b7', text)]);
    await Promise.resolve();
  }
  expect(second.getStoredText()).toContain('"abc"');
  expect(second.store.writtenByteCount).toBeLessThan(2_000);
  expect(second.client.getUnsentChangeCount()).toBe(1);
  expect(second.client.getEntities('notes')).toBe(notes);
  expect(session.getView().blocks[8]).toBe(blocks[8]);
});

it('sends 5,000 queued ops in one request', async () => {
  const {server, first, noteId} = await startDevicePair(['start']);
  first.network.setOnline(false);
  const session = await first.client.openNote(noteId);
  for (let index = 0; index < 5_000; index++) {
    session.submitOps([createInsertOp(`b${index}`, `b${index + 1}`, 'line')]);
  }
  await Promise.resolve();
  await first.restartClient();
  await first.syncFully();
  expect(getServerTexts(server, noteId)).toHaveLength(5_001);
  expect(
    first.transport.requestLog.filter(line => line.endsWith('/ops')),
  ).toHaveLength(1);
});
