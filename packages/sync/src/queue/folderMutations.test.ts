import {expect, it} from 'vitest';
import {createApiError} from '../../../../dev/sync/InMemoryDatabase';
import {startDevicePair} from '../testing/TestDevice';

function getFolderName({client}, noteId) {
  const {folderId} = client.getEntity('notes', noteId);
  return client.getEntity('folders', folderId)?.name;
}

it('sends folders made offline before the notes in them', async () => {
  const {first, second, noteId} = await startDevicePair([]);
  first.network.setOnline(false);
  const parentId = await first.createFolder('B', await first.createFolder('A'));
  const folderId = await first.createFolder('C', parentId);
  await first.client.updateNote(noteId, {folderId});
  await first.restartClient();
  expect(getFolderName(first, noteId)).toBe('C');

  await first.syncFully();
  await second.syncFully();
  expect(getFolderName(second, noteId)).toBe('C');
  expect(second.client.getEntity('folders', folderId).depth).toBe(3);
});

it('checks the folder rules against uncommitted folders', async () => {
  const {first} = await startDevicePair([]);
  first.network.setOnline(false);
  const rootId = await first.createFolder('Work');
  let parentId = rootId;
  for (let depth = 2; depth <= 10; depth++) {
    parentId = await first.createFolder(`Level ${depth}`, parentId);
  }
  await expect(first.createFolder(' work ')).rejects.toMatchObject({
    code: 'folder_name_taken',
  });
  await expect(first.createFolder('Deep', parentId)).rejects.toMatchObject({
    code: 'folder_too_deep',
  });
  await expect(
    first.client.updateFolder(rootId, {parentId}),
  ).rejects.toMatchObject({code: 'folder_cycle'});
});

it('loses no note when two devices create the same folder name', async () => {
  const {first, second} = await startDevicePair([]);
  const noteIds = [];
  for (const device of [first, second]) {
    device.network.setOnline(false);
    const folderId = await device.createFolder('Trips');
    noteIds.push(await device.createNote(['text'], {folderId}));
  }
  await first.syncFully();
  await second.syncFully();
  expect(noteIds.map(id => getFolderName(second, id))).toEqual([
    'Trips',
    'Trips (2)',
  ]);
});

it('rolls back the later of two moves that would form a cycle', async () => {
  const {first, second} = await startDevicePair([]);
  const leftId = await first.createFolder('Left');
  const rightId = await first.createFolder('Right');
  await first.syncFully();
  await second.syncFully();
  second.network.setOnline(false);
  await first.client.updateFolder(leftId, {parentId: rightId});
  await second.client.updateFolder(rightId, {parentId: leftId});
  await first.syncFully();
  await second.syncFully();

  expect(second.getNoticeTypes()).toEqual(['mutationRefused']);
  expect(second.client.getEntities('folders')).toMatchObject([
    {id: leftId, parentId: rightId, depth: 2},
    {id: rightId, parentId: null, depth: 1},
  ]);
});

it('puts the note of a refused folder at the root', async () => {
  const {server, first} = await startDevicePair([]);
  server.interceptRequest = ({path}) => {
    if (path === '/folders') {
      throw createApiError(400, 'folder_too_deep');
    }
  };
  const folderId = await first.createFolder('Refused');
  const noteId = await first.createNote(['text'], {folderId});
  await first.syncFully();
  expect(first.client.getEntities('folders')).toEqual([]);
  expect(first.client.getEntity('notes', noteId)).toMatchObject({
    folderId: null,
    deletedAt: null,
    excerpt: 'text',
  });
});

it('empties only the notes that were in Trash on the device', async () => {
  const {server, first, second, noteId} = await startDevicePair(['spared']);
  first.network.setOnline(false);
  await first.client.trashNote(await first.createNote(['purged']));
  await first.client.emptyTrash(server.user.personalSpaceId);
  await second.client.trashNote(noteId);
  await second.syncFully();
  await first.syncFully();
  await first.client.restoreNote(noteId);
  await first.syncFully();
  expect(server.database.listEntities('notes')).toMatchObject([
    {id: noteId, deletedAt: null},
  ]);
  expect(first.getStoredText()).not.toContain('purged');
});

it('does not delete a folder before a retried move out of it', async () => {
  const {server, first} = await startDevicePair([]);
  const folderId = await first.createFolder('Old');
  const noteId = await first.createNote(['text'], {folderId});
  server.interceptRequest = ({method}) => {
    if (method === 'PATCH') {
      server.interceptRequest = undefined;
      throw createApiError(503, 'injected_fault');
    }
  };
  await first.client.updateNote(noteId, {folderId: null});
  await first.client.deleteFolder(folderId);
  await first.syncFully();
  expect(server.database.getEntity('notes', noteId).deletedAt).toBeNull();
});
