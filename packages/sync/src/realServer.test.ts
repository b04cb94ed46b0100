import {expect, it, vi} from 'vitest';
import {WebSocket} from 'ws';
import {
  createTestUser,
  useTestServer,
} from '../../../server/src/testing/testServer';
import {regenerateEpoch} from '../../../server/src/feed/epoch';
import {
  createTestGroup,
  requestBody,
  shareTestNote,
} from '../../../server/src/notes/testing/fixtures';
import {createHttpTransport} from './httpTransport';
import {
  createInsertOp,
  createTextOp,
  getTexts,
  startDevice,
  startDevicePair,
  waitFor,
} from './testing/TestDevice';

const server = useTestServer();

function createConnection({user, token}) {
  const createTransport = () =>
    createHttpTransport(server.url, () => token, WebSocket);
  return {user, createTransport};
}

async function startRealDevicePair(texts) {
  const account = await createTestUser(server);
  const pair = await startDevicePair(texts, createConnection(account));
  return {...pair, request: account.request};
}

it('delivers new notes, selections, live ops and summaries without a manual sync', async () => {
  const {first, second} = await startRealDevicePair([]);
  const noteId = await first.createNote(['Idea A']);
  const writer = await first.client.openNote(noteId);
  await waitFor(() =>
    expect(second.client.getEntity('notes', noteId)?.excerpt).toBe('Idea A'),
  );

  const reader = await second.client.openNote(noteId);
  const position = {blockId: 'b0', offset: 2};
  const selection = {anchor: position, head: position};
  writer.setSelection(selection);
  await waitFor(() => expect(reader.getPeers()).toMatchObject([{selection}]));

  const sendRequest = vi.spyOn(first.transport, 'sendRequest');
  writer.submitOps([createTextOp('b0', 'Idea B')]);
  await waitFor(() => expect(getTexts(reader.getView())).toEqual(['Idea B']));
  await first.waitForStatus('saved');
  expect(JSON.stringify(sendRequest.mock.calls)).not.toContain('/ops');

  reader.close();
  writer.submitOps([{type: 'setTitle', title: 'Ideas'}]);
  await waitFor(() =>
    expect(second.client.getEntity('notes', noteId).title).toBe('Ideas'),
  );
});

it('merges offline edits across a change of format, with a conflict copy in history', async () => {
  const {first, second, noteId, request} = await startRealDevicePair(['white']);
  second.network.setOnline(false);
  await first.client.submitOps(noteId, [
    createTextOp('b0', 'red'),
    {type: 'setFormat', format: 'markdown'},
  ]);
  await second.client.submitOps(noteId, [createTextOp('b0', 'blue')]);
  await second.restartClient();
  for (const device of [first, second, first]) {
    await device.syncFully();
  }
  await waitFor(async () =>
    expect(await first.readTexts(noteId)).toEqual(['blue']),
  );
  expect(await second.readTexts(noteId)).toEqual(['blue']);
  const history = await request('GET', `/notes/${noteId}/history`);
  expect(history.body.conflictCopies).toMatchObject([
    {copies: [{text: 'red'}]},
  ]);
});

it('S6: follows folder races, Trash and a purge', async () => {
  const {first, second, noteId} = await startRealDevicePair(['experiment']);
  second.network.setOnline(false);
  const folderId = await first.createFolder('Work');
  await first.client.updateFolder(folderId, {name: 'Lab'});
  await first.client.updateNote(noteId, {folderId});
  await second.createFolder('Lab');
  await first.syncFully();
  await second.syncFully();
  const names = second.client.getEntities('folders').map(({name}) => name);
  expect(names.sort()).toEqual(['Lab', 'Lab (2)']);

  second.network.setOnline(false);
  await second.client.submitOps(noteId, [createInsertOp('b0', 'b1', 'result')]);
  const orphanId = await second.createNote(['orphan'], {folderId});
  await first.client.deleteFolder(folderId);
  await first.syncFully();
  await second.syncFully();
  expect(second.notices).toEqual([{type: 'editedNoteInTrash', noteId}]);

  second.network.setOnline(false);
  await second.client.submitOps(noteId, [createTextOp('b1', 'result 42')]);
  await first.client.emptyTrash(first.client.getUser().personalSpaceId);
  await first.syncFully();
  await second.syncFully();
  expect(second.client.getRecoveredEdits().map(getTexts)).toEqual([
    ['result 42'],
  ]);
  expect(second.client.getEntities('notes')).toMatchObject([
    {id: orphanId, folderId: null, deletedAt: null},
  ]);
});

it('spares a note that is trashed after Empty Trash was queued', async () => {
  const {first, second, noteId} = await startRealDevicePair(['spared']);
  first.network.setOnline(false);
  await first.client.emptyTrash(first.client.getUser().personalSpaceId);
  const purgedId = await first.createNote(['purged']);
  await first.client.trashNote(purgedId);
  await first.client.purgeNote(purgedId);
  await second.client.trashNote(noteId);
  await second.syncFully();
  await first.syncFully();
  await first.client.restoreNote(noteId);
  await first.syncFully();
  expect(first.client.getEntities('notes')).toMatchObject([
    {id: noteId, deletedAt: null},
  ]);
  expect(first.getStoredText()).not.toContain('purged');
});

it('drops the shares of other invitees when an invited member is removed', async () => {
  const {spaceId, noteId, owner, editor} = await createTestGroup(server);
  await shareTestNote(server, noteId, editor);
  await shareTestNote(server, noteId, await createTestUser(server));
  const device = await startDevice(createConnection(editor));
  expect(device.client.getEntities('noteShares')).toHaveLength(2);

  const userId = editor.user.id;
  device.network.setOnline(false);
  await requestBody(owner, 'DELETE', `/spaces/${spaceId}/members/${userId}`);
  await shareTestNote(server, noteId, editor);
  await device.syncFully();
  expect(device.client.getEntities('noteShares')).toMatchObject([{userId}]);
});

it('keeps text with a NUL character or a lone surrogate', async () => {
  const {first, second, noteId} = await startRealDevicePair(['a\u0000b', '']);
  await first.client.submitOps(noteId, [createTextOp('b1', 'c\ud83dd\u0000')]);
  await first.syncFully();
  const texts = await first.readTexts(noteId);
  expect(texts.join()).toMatch(/^a.?b,c.?d/s);
  await waitFor(async () =>
    expect(await second.readTexts(noteId)).toEqual(texts),
  );
});

it('commits 5,000 ops queued offline', async () => {
  const {first, noteId, request} = await startRealDevicePair(['start']);
  first.network.setOnline(false);
  const ops = Array.from({length: 5_000}, (_, index) =>
    createInsertOp(`b${index}`, `b${index + 1}`, 'line'),
  );
  await first.client.submitOps(noteId, ops);
  await first.syncFully();
  const {body} = await request('GET', `/notes/${noteId}`);
  expect(body.blocks).toHaveLength(5_001);
});

it('reports an expired session and keeps the queue', async () => {
  const {first, noteId, request} = await startRealDevicePair(['']);
  await request('POST', '/auth/signout');
  await first.client.submitOps(noteId, [createTextOp('b0', 'kept')]);
  await first.waitForStatus('offline');
  expect(first.getNoticeTypes()).toEqual(['sessionExpired']);
  expect(first.client.getUnsentChangeCount()).toBe(1);
});

it('S4: uploads a note that a restored database lacks, with its queued edit', async () => {
  const {first, second, noteId, request} = await startRealDevicePair([
    'a',
    'b',
  ]);
  await second.client.close();
  await first.client.submitOps(noteId, [createTextOp('b0', 'committed')]);
  await first.syncFully();
  first.network.setOnline(false);
  await first.client.submitOps(noteId, [createTextOp('b1', 'queued')]);
  await server.context.db.transaction().execute(async transaction => {
    await transaction.deleteFrom('notes').where('id', '=', noteId).execute();
    await regenerateEpoch(transaction);
  });

  await first.syncFully();
  const {body} = await request('GET', `/notes/${noteId}`);
  expect(getTexts(body)).toEqual(['committed', 'queued']);
  expect(first.notices).toEqual([]);
});

it('pulls a note that keeps changing as ops, without its unchanged text', async () => {
  const {first, second, noteId} = await startRealDevicePair(['0', 'unchanged']);
  async function syncText(text) {
    await first.client.submitOps(noteId, [createTextOp('b0', text)]);
    await first.waitForStatus('saved');
    await second.client.syncNow();
  }
  await syncText('1');
  const sendRequest = vi.spyOn(second.transport, 'sendRequest');
  await syncText('2');

  expect(getTexts(await second.client.readNote(noteId))).toEqual([
    '2',
    'unchanged',
  ]);
  expect(JSON.stringify(sendRequest.mock.settledResults)).not.toContain(
    'unchanged',
  );
});
