import {expect, it} from 'vitest';
import {DAY_MS} from '../../../../server/src/core/clock';
import {
  createTestGroup,
  createTestNote,
  createTextOp,
  postOps,
  pullPage,
  readNote,
  requestBody,
} from '../../../../server/src/notes/testing/fixtures';
import {useTestServer} from '../../../../server/src/testing/testServer';
import {startFileDevice} from '../files/testing/FileDevice';
import {getTexts} from '../testing/TestDevice';

const server = useTestServer();

it('catches up after the removals that it missed were pruned, and keeps its unsent text', async () => {
  const {
    owner,
    editor,
    spaceId,
    noteId: groupNoteId,
  } = await createTestGroup(server);
  const {id: keptId} = await createTestNote(editor);
  const {id: purgedId} = await createTestNote(editor, {body: 'purged text'});
  const device = await startFileDevice(server.url, editor);
  const {client} = device;
  const folderId = await device.createFolder('Deleted');
  await device.syncFully();
  device.network.setOnline(false);
  await client.submitOps(keptId, [createTextOp('offline')]);
  await client.submitOps(groupNoteId, [createTextOp('unsent')]);
  const newId = await device.createNote(['new']);

  await postOps(editor, keptId, [createTextOp('online', 'second')]);
  for (const path of [
    `/notes/${purgedId}`,
    `/trash/${purgedId}`,
    `/folders/${folderId}`,
  ]) {
    await requestBody(editor, 'DELETE', path);
  }
  await requestBody(
    owner,
    'DELETE',
    `/spaces/${spaceId}/members/${editor.user.id}`,
  );
  server.clock.advanceBy(100 * DAY_MS);
  await pullPage(editor);
  server.clock.advanceBy(100 * DAY_MS);
  await server.runJob('pruneSyncRecords');
  for (const tableName of ['removals', 'noteOpReceipts']) {
    expect(
      await server.context.db.selectFrom(tableName).selectAll().execute(),
    ).toEqual([]);
  }

  await device.syncFully();
  expect(client.getEntities('notes')).toMatchObject([
    {id: keptId},
    {id: newId},
  ]);
  expect(client.getEntities('spaces')).toMatchObject([{type: 'personal'}]);
  expect(client.getEntities('folders')).toEqual([]);
  expect(device.getStoredText()).not.toContain('purged text');
  expect(client.getRecoveredEdits().map(getTexts)).toEqual([['unsent']]);
  expect((await readNote(editor, keptId)).bodyText).toBe('offline\nonline');
});

it('erases a new note whose group the user leaves before the feed delivers it', async () => {
  const {owner, editor, spaceId} = await createTestGroup(server);
  const device = await startFileDevice(server.url, editor);
  const {sendRequest} = device.transport;
  let revocation;
  device.transport.sendRequest = async request => {
    if (request.path === '/notes') {
      revocation = sendRequest(request).finally(() =>
        owner.request('DELETE', `/spaces/${spaceId}/members/${editor.user.id}`),
      );
      return revocation;
    }
    await revocation;
    return sendRequest(request);
  };
  await device.createNote(['group text'], {spaceId});
  await device.syncFully();
  expect(device.getStoredText()).not.toContain('group text');
});
