import {DecryptionError} from '@inkleaf/crypto/errors';
import {MAX_BLOCK_SIZE} from '@inkleaf/model/limits';
import {expect, it, onTestFinished, vi} from 'vitest';
import {CERTIFICATE_PASSWORD} from '../../../../server/src/encryption/testing/fixtures';
import {
  createTestNote,
  readNote,
  requestBody,
} from '../../../../server/src/notes/testing/fixtures';
import {
  createTestUser,
  useTestServer,
} from '../../../../server/src/testing/testServer';
import {createTextFile} from '../files/testing/FileDevice';
import {ApiError, NetworkError} from '../errors';
import {
  createInsertOp,
  createTextOp,
  getTexts,
  waitFor,
} from '../testing/TestDevice';
import {decryptVersion} from './decryptHistory';
import {
  startLockedDevice,
  startUnlockedDevice,
} from './testing/EncryptionDevice';

const server = useTestServer();

async function startWithEncryptedNote() {
  const account = await createTestUser(server);
  const {id: noteId} = await createTestNote(account);
  const device = await startUnlockedDevice(server.url, account);
  await device.encryptNote(noteId);
  return {account, noteId, device};
}

it('stores and sends only ciphertext for a note that is created offline, across a restart', async () => {
  const account = await createTestUser(server);
  const device = await startUnlockedDevice(server.url, account);
  device.network.setOnline(false);
  const {id} = await device.encryption.createNote(
    {spaceId: account.user.personalSpaceId},
    [],
  );
  await device.editNote(
    id,
    {type: 'setTitle', title: 'Diary'},
    createInsertOp(null, 'b0', 'marker text'),
  );
  const attachmentId = await device.service.addFile(
    id,
    createTextFile('marker file', 'marker name.txt'),
  );
  expect(device.dumpStorage()).not.toContain('marker ');

  const restarted = await device.restartDevice();
  await restarted.unlockNotes();
  await restarted.waitForTexts(id, ['marker text']);
  await restarted.syncFully();
  await waitFor(() => expect(restarted.service.getUploads()).toEqual([]));
  expect(restarted.dumpRequests()).toContain(`/notes/${id}/cipher`);
  expect(restarted.dumpRequests() + restarted.dumpStorage()).not.toContain(
    'marker ',
  );
  expect(await readNote(account, id)).toMatchObject({
    title: 'Diary',
    encrypted: true,
    blocks: [],
  });

  const newDevice = await startUnlockedDevice(server.url, account);
  await newDevice.waitForTexts(id, ['marker text']);
  const getAttachment = () =>
    newDevice.service.getAttachments().get(attachmentId);
  await waitFor(() => expect(getAttachment().fileName).toBe('marker name.txt'));
  expect((await newDevice.service.content.loadFile(getAttachment())).uri).toBe(
    'marker file',
  );
});

it('seals each edit in one WebCrypto call that waits for no earlier edit, and stores them in order', async () => {
  const {noteId, device} = await startWithEncryptedNote();
  const {client, context, encryption} = device;
  device.network.setOnline(false);
  const session = await encryption.openNote(noteId);
  const {subtle} = context.crypto;
  const encrypt = subtle.encrypt.bind(subtle);
  let releaseFirstCall;
  const firstCallRelease = new Promise(resolve => (releaseFirstCall = resolve));
  const encryptSpy = vi
    .spyOn(subtle, 'encrypt')
    .mockImplementationOnce((...args) =>
      firstCallRelease.then(() => encrypt(...args)),
    );
  onTestFinished(() => {
    releaseFirstCall();
    encryptSpy.mockRestore();
  });

  session.submitOps([createTextOp('first', 'one')]);
  session.submitOps([createTextOp('second', 'two')]);
  await new Promise(setImmediate);
  expect(encryptSpy.mock.calls.map(([{name}]) => name)).toEqual([
    'AES-GCM',
    'AES-GCM',
  ]);
  await encryptSpy.mock.results[1].value;
  releaseFirstCall();
  await client.sealedEdits.flushEdits();

  const {edits} = await encryption.requireDecryptor().readPendingNote(noteId);
  expect(edits.map(({ops}) => ops[0].op.blockId)).toEqual(['first', 'second']);
});

it('merges concurrent saves, with an encrypted conflict copy and versions', async () => {
  const {account, noteId, device} = await startWithEncryptedNote();
  const second = await startUnlockedDevice(server.url, account);
  const session = await device.encryption.openNote(noteId);
  second.network.setOnline(false);
  await second.editNote(noteId, createTextOp('first', 'blue'));
  session.submitOps([
    createTextOp('first', 'dark red'),
    createTextOp('second', 'kept'),
  ]);
  expect(device.client.getStatus(noteId)).toBe('syncing');
  await device.syncFully();
  await second.syncFully();

  await waitFor(() =>
    expect(getTexts(session.getView())).toEqual(['blue', 'kept']),
  );
  const {conflictCopies, versions} = await device.readHistory(noteId);
  expect(conflictCopies).toMatchObject([
    {
      blockId: 'first',
      blockType: 'paragraph',
      copies: [{fieldName: 'text', text: 'dark red'}],
    },
  ]);
  expect(
    JSON.stringify(
      await requestBody(account, 'GET', `/notes/${noteId}/history`),
    ),
  ).not.toContain('dark red');

  session.submitOps([{type: 'startVersion'}, createTextOp('first', 'green')]);
  await device.syncFully();
  const content = await requestBody(
    account,
    'GET',
    `/notes/${noteId}/history/${versions[0].version}`,
  );
  expect(getTexts(await decryptVersion(session.getKeyring(), content))).toEqual(
    ['blue', 'kept'],
  );
});

it('S2: applies an edit once when the response to its save is lost', async () => {
  const {account, noteId, device} = await startWithEncryptedNote();
  const {sendRequest} = device.server.createTransport();
  device.sendRequest.mockImplementation(async request => {
    const response = await sendRequest(request);
    return request.method === 'PUT'
      ? Promise.reject(new NetworkError(request.path))
      : response;
  });
  await device.editNote(noteId, createInsertOp('second', 'third', 'three'));
  await device.syncFully();
  await device.waitForTexts(noteId, ['one', 'two', 'three']);
  expect((await readNote(account, noteId)).version).toBe(2);
});

it('keeps one sealed edit while a block is typed', async () => {
  const {noteId, device} = await startWithEncryptedNote();
  device.network.setOnline(false);
  await device.editNote(
    noteId,
    ...['g', 'ga', 'gat', 'gate'].map(text => createTextOp('first', text)),
  );
  expect(device.client.sealedEdits.edits).toHaveLength(1);
  await device.waitForTexts(noteId, ['gate', 'two']);
});

it('keeps a refused edit when the same session edits its block again', async () => {
  const {noteId, device} = await startWithEncryptedNote();
  const {sendRequest} = device.server.createTransport();
  device.sendRequest.mockImplementation(request =>
    request.method === 'PUT'
      ? Promise.reject(new ApiError(403, {code: 'forbidden', message: ''}))
      : sendRequest(request),
  );
  const session = await device.encryption.openNote(noteId);
  for (const text of ['red', 'blue']) {
    session.submitOps([createTextOp('first', text)]);
    await waitFor(() =>
      expect(getTexts(session.getView())).toEqual(['one', 'two']),
    );
  }
  expect(await device.readRefusedText()).toBe('red\nblue');
});

it('saves on locking, and keeps ops that arrive after the lock until the next unlock', async () => {
  const {noteId, device} = await startWithEncryptedNote();
  const session = await device.encryption.openNote(noteId);
  device.encryption.addFlushHandler(async () =>
    session.submitOps([createTextOp('first', 'flushed')]),
  );
  await device.encryption.lockTab();
  expect(device.client.getStatus(noteId)).toBe('saved');
  await expect(device.encryption.openNote(noteId)).rejects.toMatchObject({
    code: 'locked',
  });

  session.close();
  session.submitOps([createTextOp('second', 'late text')]);
  await device.client.sealedEdits.flushEdits();
  const restarted = await device.restartDevice();
  expect(restarted.client.getStatus(noteId)).toBe('syncing');
  expect(restarted.dumpStorage()).not.toContain('late text');
  await restarted.unlockNotes();
  await restarted.syncFully();
  await restarted.waitForTexts(noteId, ['flushed', 'late text']);
});

it('keeps text over the size limit sealed, and saves later edits', async () => {
  const {noteId, device} = await startWithEncryptedNote();
  const longText = 'long text '.repeat(MAX_BLOCK_SIZE / 9).trim();
  await device.editNote(
    noteId,
    createTextOp('first', longText),
    createTextOp('second', 'short'),
  );
  await device.syncFully();
  await device.waitForTexts(noteId, ['one', 'short']);
  expect(await device.readRefusedText()).toHaveLength(longText.length);
  expect(device.dumpStorage()).not.toContain('long text');
  expect(device.client.getUnsentChangeCount()).toBe(1);
});

it('opens notes on a new device with the changed password only', async () => {
  const {account, noteId, device} = await startWithEncryptedNote();
  await expect(
    device.encryption.changePassword('incorrect', 'new password'),
  ).rejects.toThrow(DecryptionError);
  await device.encryption.changePassword(CERTIFICATE_PASSWORD, 'new password');
  const second = await startLockedDevice(server.url, account);
  await expect(second.unlockNotes()).rejects.toThrow(DecryptionError);
  await second.encryption.unlockNotes('new password');
  await second.waitForTexts(noteId, ['one', 'two']);
});

it('does not overwrite a certificate that another device has just created', async () => {
  const account = await createTestUser(server);
  const second = await startLockedDevice(server.url, account);
  await startUnlockedDevice(server.url, account);
  await expect(
    second.encryption.setUpCertificate('other password'),
  ).rejects.toMatchObject({code: 'certificate_changed'});
  await second.unlockNotes();
});
