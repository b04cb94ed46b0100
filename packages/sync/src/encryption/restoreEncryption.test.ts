import {expect, it, onTestFinished} from 'vitest';
import {runStatement} from '../../../../dev/server/databases';
import {
  createTestNote,
  postOps,
  readNote,
  requestBody,
} from '../../../../server/src/notes/testing/fixtures';
import {dumpDatabase} from '../../../../server/src/testing/dumpDatabase';
import {findFreePorts} from '../../../../server/src/testing/findFreePorts';
import {MAINTENANCE_DATABASE_URL} from '../../../../server/src/testing/globalSetup';
import {reserveTestDatabase} from '../../../../server/src/testing/testDatabase';
import {
  createTestUser,
  startTestServer,
} from '../../../../server/src/testing/testServer';
import {createInsertOp, createTextOp, waitFor} from '../testing/TestDevice';
import {
  startLockedDevice,
  startUnlockedDevice,
} from './testing/EncryptionDevice';

/** `createBackup` returns the function that restarts the server, at the same address, on a copy of its database. */
async function startRestorableServer() {
  const environment = {PORT: String((await findFreePorts(1))[0])};
  const server = await startTestServer({environment});
  onTestFinished(() => server.close());
  const startOnDatabase = async databaseUrl =>
    Object.assign(server, await startTestServer({environment, databaseUrl}));

  async function createBackup() {
    const backup = reserveTestDatabase();
    await server.close();
    await runStatement(
      MAINTENANCE_DATABASE_URL,
      `CREATE DATABASE ${backup.name} TEMPLATE ${new URL(server.databaseUrl).pathname.slice(1)}`,
    );
    await startOnDatabase(server.databaseUrl);
    return () => server.close().then(() => startOnDatabase(backup.url));
  }
  return {server, createBackup, account: await createTestUser(server)};
}

it('S4: a locked device uploads the certificate, the encryption and the encrypted note that a restore removed', async () => {
  const {server, createBackup, account} = await startRestorableServer();
  const {id: noteId} = await createTestNote(account, {body: 'early text'});
  const restoreBackup = await createBackup();
  const device = await startUnlockedDevice(server.url, account);
  await device.encryptNote(noteId);
  const newNote = await device.encryption.createNote(
    {spaceId: account.user.personalSpaceId},
    [],
  );
  await device.editNote(noteId, createInsertOp(null, 'b0', 'later text'), {
    type: 'setTitle',
    title: 'Renamed',
  });
  await device.editNote(newNote.id, createInsertOp(null, 'b0', 'new text'));
  const {keyring} = await device.encryption.requireDecryptor().readNote(noteId);
  const cipher = await keyring.encryptJson('comment', 'later comment');
  await requestBody(account, 'POST', `/notes/${noteId}/comments`, {cipher});
  await device.syncFully();
  await device.encryption.lockTab();

  await restoreBackup();
  await device.syncFully();
  await waitFor(async () =>
    expect(await readNote(account, noteId)).toMatchObject({
      encrypted: true,
      title: 'Renamed',
    }),
  );
  expect((await dumpDatabase(server)) + device.dumpStorage()).not.toContain(
    'early text',
  );
  const newDevice = await startLockedDevice(server.url, account);
  await newDevice.unlockNotes();
  await newDevice.waitForTexts(noteId, ['later text', 'early text']);
  await newDevice.waitForTexts(newNote.id, ['new text']);
  await waitFor(() =>
    expect(newDevice.client.getEntities('comments')).toMatchObject([{cipher}]),
  );
});

it.each(['plaintext', 'encrypted'])(
  'S4: merges lost edits with those made to the restored %s note',
  async backupState => {
    const {server, createBackup, account} = await startRestorableServer();
    const {id: noteId} = await createTestNote(account);
    await requestBody(account, 'POST', `/notes/${noteId}/comments`, {
      text: 'early comment',
    });
    const device = await startUnlockedDevice(server.url, account);
    const isBackupEncrypted = backupState === 'encrypted';
    await (isBackupEncrypted && device.encryptNote(noteId));
    const restoreBackup = await createBackup();
    await (!isBackupEncrypted && device.encryptNote(noteId));
    await device.editNote(noteId, createTextOp('first', 'lost'));
    await device.syncFully();

    device.network.setOnline(false);
    await restoreBackup();
    const second = await startUnlockedDevice(server.url, account);
    const laterOp = createTextOp('second', 'after restore');
    await (isBackupEncrypted
      ? second.editNote(noteId, laterOp)
      : postOps(account, noteId, [laterOp]));
    await second.syncFully();
    await device.syncFully();
    await second.waitForTexts(noteId, ['lost', 'after restore']);
    expect(await dumpDatabase(server)).not.toMatch(
      /early comment|after restore/,
    );
  },
);
