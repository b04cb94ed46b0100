import {execFile} from 'node:child_process';
import {cp, mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';
import {expect, it, onTestFinished} from 'vitest';
import {createDatabaseIfMissing} from '../../../../dev/server/databases';
import {feedFeature} from '../../../../server/src/feed/feature';
import {
  createTestNote,
  createTextOp,
  pullPage,
  requestBody,
  setTestRole,
} from '../../../../server/src/notes/testing/fixtures';
import {reserveTestDatabase} from '../../../../server/src/testing/testDatabase';
import {
  createTestUser,
  startTestServer,
} from '../../../../server/src/testing/testServer';
import {startUnlockedDevice} from '../encryption/testing/EncryptionDevice';
import {createTextFile, startFileDevice} from '../files/testing/FileDevice';
import {createInsertOp, getTexts, waitFor} from '../testing/TestDevice';

const runProgram = promisify(execFile);

/** Follows docs/operations.md. `createBackup` resolves to the function that restores that backup. */
async function startRestorableServer() {
  const directory = await mkdtemp(path.join(tmpdir(), 'inkleaf-backup-'));
  const [dumpFile, storageDirectory] = ['inkleaf.dump', 'storage'].map(name =>
    path.join(directory, name),
  );
  const server = await startTestServer();
  onTestFinished(async () => {
    await server.close();
    await rm(directory, {recursive: true});
  });

  async function restoreBackup(devices) {
    devices.forEach(device => device.network.setOnline(false));
    const {url: databaseUrl} = reserveTestDatabase();
    await createDatabaseIfMissing(databaseUrl);
    await runProgram('pg_restore', [
      '--no-owner',
      `--dbname=${databaseUrl}`,
      dumpFile,
    ]);
    await server.close();
    const environment = {
      PORT: new URL(server.url).port,
      STORAGE_DIRECTORY: storageDirectory,
    };
    Object.assign(server, await startTestServer({databaseUrl, environment}));
    await feedFeature.commands['regenerate-epoch'].runCommand(server.context);
  }

  async function createBackup() {
    await runProgram('pg_dump', [
      '--format=custom',
      `--file=${dumpFile}`,
      server.databaseUrl,
    ]);
    await cp(server.context.config.storageDirectory, storageDirectory, {
      recursive: true,
    });
    return restoreBackup;
  }
  return {server, createBackup};
}

it('S4: recovers edits, moves, renames, trashing, comments and files, and the newest copy wins', async () => {
  const {server, createBackup} = await startRestorableServer();
  const user = await createTestUser(server);
  const {id: noteId} = await createTestNote(user);
  const {id: trashedId} = await createTestNote(user);
  const addComment = body =>
    requestBody(user, 'POST', `/notes/${noteId}/comments`, body);
  const {id: commentId} = await addComment({text: 'original'});
  const device = await startFileDevice(server.url, user);
  const {client, service} = device;
  const waitForUploads = () =>
    waitFor(() => expect(service.getUploads()).toEqual([]));
  const folderId = await device.createFolder('Original');
  const replacedId = await service.addFile(noteId, createTextFile('original'));
  await waitForUploads();
  await device.syncFully();
  const restoreBackup = await createBackup();

  await client.updateFolder(folderId, {name: 'Stale'});
  await client.updateNote(noteId, {folderId});
  await client.submitOps(noteId, [createInsertOp('second', 'third', 'stale')]);
  await device.syncFully();
  const staleDevices = [
    await startFileDevice(server.url, user),
    await startFileDevice(server.url, user),
  ];
  staleDevices.forEach(({network}) => network.setOnline(false));

  const newFolderId = await device.createFolder('New');
  await client.updateFolder(folderId, {name: 'Renamed', parentId: newFolderId});
  await client.updateNote(noteId, {folderId: newFolderId, pinned: true});
  await client.trashNote(trashedId);
  await client.submitOps(noteId, [createTextOp('three', 'third')]);
  await requestBody(user, 'PATCH', `/comments/${commentId}`, {text: 'edited'});
  await addComment({text: 'reply', parentId: commentId});
  await service.replaceFile(
    {id: replacedId, noteId},
    createTextFile('replaced'),
  );
  const addedId = await service.addFile(noteId, createTextFile('added'));
  await waitForUploads();
  await device.syncFully();

  await restoreBackup([device]);
  await Promise.all([staleDevices[0].syncFully(), device.syncFully()]);
  await staleDevices[1].syncFully();
  for (const [id, expectedText] of [
    [replacedId, 'replaced'],
    [addedId, 'added'],
  ]) {
    await waitFor(async () =>
      expect(
        String((await user.request('GET', `/attachments/${id}`)).bytes),
      ).toBe(expectedText),
    );
  }
  const {notes, folders, comments} = await pullPage(user);
  const findEntity = id =>
    [...notes, ...folders].find(entity => entity.id === id);
  expect(findEntity(noteId)).toMatchObject({
    bodyText: 'one\ntwo\nthree',
    folderId: newFolderId,
    pinned: true,
  });
  expect(findEntity(trashedId).deletedAt).not.toBeNull();
  expect(findEntity(folderId)).toMatchObject({
    name: 'Renamed',
    parentId: newFolderId,
  });
  expect(comments.map(({text, parentId}) => [text, parentId]).sort()).toEqual([
    ['edited', null],
    ['reply', commentId],
  ]);
  expect(client.getRecoveredEdits()).toEqual([]);
});

it('S4: the owner of a lost group creates it again, and its notes stay recoverable for a member', async () => {
  const {server, createBackup} = await startRestorableServer();
  const [owner, member] = [
    await createTestUser(server),
    await createTestUser(server),
  ];
  const ownerDevice = await startUnlockedDevice(server.url, owner);
  const memberDevice = await startUnlockedDevice(server.url, member);
  const restoreBackup = await createBackup();
  const {id: spaceId} = await requestBody(owner, 'POST', '/spaces', {
    name: 'Team',
  });
  await setTestRole(server, spaceId, member, 'editor');
  await createTestNote(member, {spaceId, body: 'plain'});
  const {id: encryptedId} = await createTestNote(member, {
    spaceId,
    body: 'secret',
  });
  await memberDevice.syncFully();
  await memberDevice.encryptNote(encryptedId);
  await ownerDevice.syncFully();

  await restoreBackup([ownerDevice, memberDevice]);
  await memberDevice.syncFully();
  expect(memberDevice.client.getEntities('spaces')).toMatchObject([
    {type: 'personal'},
  ]);
  expect(memberDevice.client.getRecoveredEdits().map(getTexts)).toEqual([
    ['plain'],
  ]);
  expect(await memberDevice.readRefusedText()).toBe('secret');

  await ownerDevice.syncFully();
  const {spaces, notes} = await pullPage(owner);
  expect(spaces).toContainEqual(
    expect.objectContaining({id: spaceId, name: 'Team'}),
  );
  expect(notes).toMatchObject([{spaceId}, {spaceId}]);
});
