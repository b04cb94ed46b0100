import {PLAN_LIMITS} from '@inkleaf/model/limits';
import {expect, it} from 'vitest';
import {createTabGroup} from '../../../../dev/sync/memoryPorts';
import {markNoteEncrypted} from '../../../../server/src/attachments/testing/fixtures';
import {
  createTestUser,
  useTestServer,
} from '../../../../server/src/testing/testServer';
import {waitFor} from '../testing/TestDevice';
import {MAX_CACHE_BYTES} from './AttachmentService';
import {createTextFile, postFile, startFileDevice} from './testing/FileDevice';

const server = useTestServer();

async function setUpDevice(options?) {
  const account = await createTestUser(server);
  const device = await startFileDevice(server.url, account, options);
  const noteId = await device.createNote([]);
  return {account, device, noteId, service: device.service};
}

const waitForEmptyQueue = service =>
  waitFor(() => expect(service.getUploads()).toEqual([]));

const readText = async (service, id) =>
  (await service.content.loadFile(service.getAttachments().get(id))).uri;

function setStorageUsage({user}, storageUsedBytes) {
  return server.context.db
    .updateTable('users')
    .set({storageUsedBytes})
    .where('id', '=', user.id)
    .execute();
}

it('uploads a file and its replacement, queued offline in a new note, after a restart', async () => {
  const {account, device, service, noteId} = await setUpDevice({
    isOnline: false,
  });
  const id = await service.addFile(noteId, createTextFile('first'));
  await service.replaceFile(
    service.getAttachments().get(id),
    createTextFile('second'),
  );
  expect(await readText(service, id)).toBe('second');
  device.stopService();
  await device.client.close();

  const restarted = await startFileDevice(server.url, account, {
    store: device.store,
    stores: device.stores,
  });

  await waitFor(() => expect(device.stores.uploadFiles.files.size).toBe(0));
  expect(restarted.service.getAttachments().get(id)).toMatchObject({
    version: 2,
    sizeBytes: 6,
  });
  expect(restarted.fileSystem.uploadFile).toHaveBeenCalledTimes(2);
  expect([...device.stores.cachedFiles.files.values()]).toEqual(['second']);
});

it('raises the version once when the response to a replacement is lost', async () => {
  const {device, service, noteId} = await setUpDevice();
  const id = await service.addFile(noteId, createTextFile('first'));
  await waitForEmptyQueue(service);
  device.fileSystem.uploadFile.mockImplementationOnce(async (...parameters) => {
    await postFile(...parameters);
    throw new Error('connection reset');
  });

  await service.replaceFile(
    service.getAttachments().get(id),
    createTextFile('second'),
  );

  await waitForEmptyQueue(service);
  expect(service.getAttachments().get(id).version).toBe(2);
});

it('refuses a file over a plan limit before queuing it, counting queued files', async () => {
  const {service, noteId} = await setUpDevice({isOnline: false});
  const {fileBytes} = PLAN_LIMITS.free;
  const addFile = sizeBytes =>
    service.addFile(noteId, {...createTextFile(''), sizeBytes});

  await expect(addFile(fileBytes + 1)).rejects.toThrow('50 MB per file');
  await Promise.all(Array(20).fill(fileBytes).map(addFile));
  await expect(addFile(fileBytes)).rejects.toThrow('Storage full');
  expect(service.getUploads()).toHaveLength(20);
});

it('keeps a refused file with its reason, sends the next one and retries on request', async () => {
  const {account, device, service, noteId} = await setUpDevice({
    isOnline: false,
  });
  const id = await service.addFile(noteId, createTextFile('too long'));
  await service.addFile(noteId, createTextFile('ok'));
  await setStorageUsage(account, PLAN_LIMITS.free.storageBytes - 2);
  device.network.setOnline(true);

  await waitFor(() =>
    expect(service.getUploads()).toMatchObject([{id, refusal: 'Storage full'}]),
  );
  expect(await readText(service, id)).toBe('too long');

  await setStorageUsage(account, 2);
  await service.retryUploads(id);
  await waitForEmptyQueue(service);
  expect(device.client.getEntities('attachments')).toHaveLength(2);
});

it('sends a file from one tab, shows its progress in another and cancels it from there', async () => {
  const createTab = createTabGroup();
  const {account, device, service, noteId} = await setUpDevice({
    tabs: createTab(),
  });
  await device.syncFully();
  const otherTab = await startFileDevice(server.url, account, {
    tabs: createTab(),
    stores: device.stores,
  });
  device.fileSystem.uploadFile.mockImplementationOnce(
    (_file, _fields, {signal, onProgress}) => {
      onProgress(0.5);
      return new Promise((_resolve, reject) =>
        signal.addEventListener('abort', reject),
      );
    },
  );

  const id = await service.addFile(noteId, createTextFile('slow'));
  await waitFor(() =>
    expect(otherTab.service.getAttachments().get(id).upload.progress).toBe(0.5),
  );
  await otherTab.service.cancelUpload(id);

  await waitFor(() =>
    expect(device.fileSystem.uploadFile.mock.calls[0][2].signal.aborted).toBe(
      true,
    ),
  );
  expect(service.getAttachments().size).toBe(0);
  expect(otherTab.fileSystem.uploadFile).not.toHaveBeenCalled();
});

it('keeps a copy, and evicts the cached original, when the source note is purged', async () => {
  const {device, service, noteId} = await setUpDevice();
  const id = await service.addFile(noteId, createTextFile('shared'));
  await waitForEmptyQueue(service);
  expect(device.stores.cachedFiles.files.size).toBe(1);

  const copyId = await service.copyAttachment(
    service.getAttachments().get(id),
    await device.createNote([]),
  );
  await device.client.trashNote(noteId);
  await device.client.purgeNote(noteId);
  await device.syncFully();

  await waitFor(() => expect(device.stores.cachedFiles.files.size).toBe(0));
  expect(await readText(service, copyId)).toBe('shared');
});

it('never sends plaintext for a note that became encrypted, and encodes the file on retry', async () => {
  const {device, service, noteId} = await setUpDevice();
  await device.syncFully();
  device.network.setOnline(false);
  const id = await service.addFile(
    noteId,
    createTextFile('secret', 'salary.pdf'),
  );
  await markNoteEncrypted(server, noteId);
  await device.syncFully();
  await waitFor(() =>
    expect(service.getUploads()[0].refusal).toContain('encrypted'),
  );
  expect(device.fileSystem.uploadFile).not.toHaveBeenCalled();

  service.setCodec({
    encodeFile: async (_attachment, file) => ({
      file: createTextFile(btoa(file.uri), 'file'),
      cipher: btoa(file.fileName),
    }),
    decodeFile: async ({cipher}, uri) =>
      createTextFile(atob(uri), atob(cipher)),
    decodeDescription: ({cipher}) => ({fileName: atob(cipher), mime: ''}),
  });
  await service.retryUploads(id);
  await waitForEmptyQueue(service);

  expect(service.getAttachments().get(id)).toMatchObject({
    fileName: 'salary.pdf',
    kind: 'pdf',
  });
  expect(await readText(service, id)).toBe('secret');
  expect([...device.stores.cachedFiles.files.values()]).toEqual([
    btoa('secret'),
  ]);
  service.setCodec(undefined);
  expect(service.getAttachments().get(id).isLocked).toBe(true);
  await waitFor(() =>
    expect(device.fileSystem.releaseFile).toHaveBeenCalledWith('secret'),
  );
});

it('evicts the oldest files above MAX_CACHE_BYTES, except those of an offline folder', async () => {
  const {account, device, service, noteId} = await setUpDevice();
  const {client, stores} = device;
  const folder = await client.createFolder({
    spaceId: account.user.personalSpaceId,
    parentId: null,
    name: 'Trip',
  });
  const offlineNoteId = await device.createNote([]);
  await client.updateNote(offlineNoteId, {folderId: folder.id});
  const ids: string[] = [];
  for (const targetId of [offlineNoteId, noteId, noteId, noteId]) {
    ids.push(await service.addFile(targetId, createTextFile('text')));
  }
  await waitForEmptyQueue(service);
  const getId = key => key.split('_')[0];
  stores.cachedFiles.listEntries = async () =>
    (await stores.cachedFiles.listKeys()).map(key => ({
      key,
      sizeBytes: MAX_CACHE_BYTES / 2,
      modifiedTimeMs: ids.indexOf(getId(key)),
    }));

  await service.trimCache([folder.id]);

  expect((await stores.cachedFiles.listKeys()).map(getId)).toEqual([
    ids[0],
    ids[2],
    ids[3],
  ]);
});

it('deletes a retained queue file only after its release', async () => {
  const {device, service, noteId} = await setUpDevice({isOnline: false});
  const {files} = device.stores.uploadFiles;
  await service.addFile(noteId, createTextFile('shown'));
  const releaseFile = service.content.retainQueuedFile(service.getUploads()[0]);
  await service.cancelUpload(service.getUploads()[0].id);
  expect([...files.values()]).toEqual(['shown']);
  releaseFile();
  await waitFor(() => expect(files.size).toBe(0));
});
