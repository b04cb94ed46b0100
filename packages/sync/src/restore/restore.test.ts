import {expect, it} from 'vitest';
import {
  createInsertOp,
  createTextOp,
  getConflictTexts,
  getServerTexts,
  getTexts,
  startDevice,
  startDevicePair,
  waitFor,
} from '../testing/TestDevice';

async function commitOps(device, noteId, ops) {
  await device.client.submitOps(noteId, ops);
  await device.syncFully();
}

it('S4: keeps every note and uploads what the restored server lacks', async () => {
  const {server, first, noteId} = await startDevicePair(['original']);
  for (let index = 1; index < 4; index++) {
    await first.createNote([`note ${index}`]);
  }
  await first.syncFully();
  const restoreBackup = server.database.createBackup();
  const folderId = await first.createFolder(
    'Inner',
    await first.createFolder('Outer'),
  );
  for (let index = 4; index < 20; index++) {
    await first.createNote([`note ${index}`], {folderId});
  }
  await commitOps(first, noteId, [createTextOp('b0', 'edited')]);

  restoreBackup();
  server.database.pageSize = 2;
  await first.syncFully();

  for (const {client} of [first, await startDevice(server)]) {
    const notes = client.getEntities('notes');
    expect(notes).toHaveLength(20);
    expect(notes.filter(note => note.folderId === folderId)).toHaveLength(16);
    expect(client.getEntity('folders', folderId).depth).toBe(2);
    expect(client.getEntity('notes', noteId).excerpt).toBe('edited');
  }
  expect(first.notices).toEqual([]);
});

it('replays lost inserts, moves, deletes, types, title and tags, then the queued ops', async () => {
  const {server, first, noteId} = await startDevicePair(['a', 'b', 'c']);
  const restoreBackup = server.database.createBackup();
  await commitOps(first, noteId, [
    createInsertOp('b0', 'x', 'x'),
    createInsertOp('b0', 'y', 'y'),
    {type: 'moveBlock', blockId: 'b2', afterBlockId: null},
    {type: 'deleteBlock', blockId: 'b1'},
    {type: 'updateBlock', blockId: 'b0', fields: {}, blockType: 'quote'},
    {type: 'setTitle', title: 'Renamed'},
    {type: 'addTag', tag: 'kept'},
  ]);
  first.network.setOnline(false);
  await first.client.submitOps(noteId, [createTextOp('x', 'x, unsent')]);
  const {base, ...expectedContent} = await first.client.readNote(noteId);

  restoreBackup();
  await first.syncFully();
  const {client} = await startDevice(server);
  expect(await client.readNote(noteId)).toMatchObject(expectedContent);
  expect(getConflictTexts(server)).toEqual([]);
});

it('replays a lost change of format', async () => {
  const {server, first, noteId} = await startDevicePair(['a', 'b']);
  const restoreBackup = server.database.createBackup();
  await commitOps(first, noteId, [{type: 'setFormat', format: 'markdown'}]);
  await commitOps(first, noteId, [createTextOp('b0', '# a')]);
  const expectedTexts = await first.readTexts(noteId);
  restoreBackup();
  await first.syncFully();
  expect(getServerTexts(server, noteId)).toEqual(expectedTexts);
});

it.each(['before', 'after'])(
  'does not let a stale device revert a note created %s the backup',
  async creationTime => {
    const {server, first, second} = await startDevicePair([]);
    let restoreBackup = server.database.createBackup();
    const noteId = await first.createNote(['first']);
    await first.syncFully();
    if (creationTime === 'before') {
      restoreBackup = server.database.createBackup();
    }
    await second.syncFully();
    await commitOps(second, noteId, [createTextOp('b0', 'second')]);
    second.network.setOnline(false);
    await first.syncFully();
    await commitOps(first, noteId, [createTextOp('b0', 'third')]);

    restoreBackup();
    await first.syncFully();
    await second.syncFully();
    expect(await second.readTexts(noteId)).toEqual(['third']);
    expect(getConflictTexts(server)).toEqual([]);
  },
);

it('keeps edits made after the restore, in the note or in a conflict copy', async () => {
  const {server, first, second, noteId} = await startDevicePair(['a', 'b']);
  const restoreBackup = server.database.createBackup();
  second.network.setOnline(false);
  await commitOps(first, noteId, [createTextOp('b0', 'lost')]);
  first.network.setOnline(false);
  restoreBackup();
  await commitOps(second, noteId, [
    createTextOp('b0', 'new a'),
    createTextOp('b1', 'new b'),
  ]);
  await first.syncFully();
  expect(getServerTexts(server, noteId)).toEqual(['lost', 'new b']);
  expect(getConflictTexts(server)).toEqual(['new a']);
});

it('continues an open session across a restore', async () => {
  const {server, first, noteId} = await startDevicePair(['']);
  const restoreBackup = server.database.createBackup();
  const session = await first.client.openNote(noteId);
  session.submitOps([createTextOp('b0', 'before')]);
  await first.syncFully();
  restoreBackup();
  session.submitOps([createInsertOp('b0', 'b1', 'after')]);
  await waitFor(() =>
    expect(getServerTexts(server, noteId)).toEqual(['before', 'after']),
  );
  expect(getTexts(session.getView())).toEqual(['before', 'after']);
});

it('does not revert an encrypted note to plaintext', async () => {
  const {server, first, noteId} = await startDevicePair(['plaintext']);
  const restoreBackup = server.database.createBackup();
  server.encryptNote(noteId, 'ciphertext');
  await first.syncFully();
  restoreBackup();
  await first.client.syncNow();
  expect(first.client.getStatus(noteId)).toBe('syncing');
  expect(await first.client.readCipher(noteId)).toBe('ciphertext');
  expect(first.getStoredText()).not.toContain('plaintext');
});
