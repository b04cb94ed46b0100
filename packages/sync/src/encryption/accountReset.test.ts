import {expect, it} from 'vitest';
import {
  createTestGroup,
  createTestNote,
  readNote,
  requestBody,
  setTestRole,
} from '../../../../server/src/notes/testing/fixtures';
import {requestCode} from '../../../../server/src/testing/codes';
import {
  createTestUser,
  useTestServer,
} from '../../../../server/src/testing/testServer';
import {createTextOp, waitFor} from '../testing/TestDevice';
import {grantAccess} from './keyAccess';
import {
  startLockedDevice,
  startUnlockedDevice,
} from './testing/EncryptionDevice';

const server = useTestServer();

/** Verifies the address's code without the token or password of the unconfirmed account. */
async function resetAccount({user: {email}}) {
  const code = await requestCode(server, email);
  const {token, user} = (
    await server.request('POST', '/auth/code/verify', {body: {email, code}})
  ).body;
  return {
    token,
    user,
    request: (method, path, body) =>
      server.request(method, path, {token, body}),
  };
}

async function findReader(device, noteId, {user}) {
  return (await device.listReaders(noteId)).find(({id}) => id === user.id);
}

it('encrypts nothing for the certificate of someone who registered the address first', async () => {
  const registrant = await createTestUser(server, {emailConfirmed: false});
  const {id: ownNoteId} = await createTestNote(registrant);
  const registrantDevice = await startUnlockedDevice(server.url, registrant);
  await registrantDevice.encryptNote(ownNoteId);
  const addressOwner = await resetAccount(registrant);

  const {spaceId, noteId, owner} = await createTestGroup(server);
  await setTestRole(server, spaceId, addressOwner, 'editor');
  const device = await startLockedDevice(server.url, addressOwner);
  device.network.setOnline(false);
  await device.client.submitOps(noteId, [createTextOp('first', 'unsent')]);
  const ownerDevice = await startUnlockedDevice(server.url, owner);
  await ownerDevice.encryptNote(noteId);
  expect(
    JSON.parse((await readNote(owner, noteId)).cipher).recipients,
  ).toMatchObject([{userId: owner.user.id}]);
  expect(
    ownerDevice.client.getEntity('profiles', addressOwner.user.id),
  ).toMatchObject({encPublicKey: null});

  device.network.setOnline(true);
  await waitFor(() => expect(device.client.getHeldOps(noteId)).toHaveLength(1));
  await device.encryption.sender.sendEdits(undefined);
  await device.encryption.setUpCertificate('own password', {
    replacesCertificate: true,
  });
  await grantAccess(
    ownerDevice.context,
    ownerDevice.encryption.requireDecryptor(),
    noteId,
    await findReader(ownerDevice, noteId, addressOwner),
  );
  await device.waitForTexts(noteId, ['unsent', 'two']);
});

it('keeps a certificate for a note of a group that the reset hands over, and publishes it after an unlock', async () => {
  const account = await createTestUser(server, {emailConfirmed: false});
  const member = await createTestUser(server);
  const {id: spaceId} = await requestBody(account, 'POST', '/spaces', {
    name: 'Family',
  });
  await setTestRole(server, spaceId, member, 'editor');
  const {id: noteId} = await createTestNote(account, {spaceId});
  await (await startUnlockedDevice(server.url, account)).encryptNote(noteId);
  const resetUser = await resetAccount(account);
  await setTestRole(server, spaceId, resetUser, 'editor');

  const device = await startLockedDevice(server.url, resetUser);
  await device.unlockNotes();
  await device.waitForTexts(noteId, ['one', 'two']);
  const {client} = await startLockedDevice(server.url, member);
  await waitFor(() =>
    expect(client.getEntity('profiles', account.user.id)).toMatchObject({
      encPublicKey: resetUser.user.encPublicKey,
    }),
  );
});
