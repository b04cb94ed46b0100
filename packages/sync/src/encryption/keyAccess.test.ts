import {hash, webcrypto} from 'node:crypto';
import {DecryptionError, MissingKeyError} from '@inkleaf/crypto/errors';
import {Keyring} from '@inkleaf/crypto/Keyring';
import {createEncryptedBody} from '@inkleaf/crypto/noteBody';
import {expect, it} from 'vitest';
import {getCipherHash} from '../../../../server/src/encryption/testing/fixtures';
import {
  createTestGroup,
  createTestNote,
  readNote,
  requestBody,
} from '../../../../server/src/notes/testing/fixtures';
import {useTestServer} from '../../../../server/src/testing/testServer';
import {createTextOp, waitFor} from '../testing/TestDevice';
import {grantAccess, pinFingerprint} from './keyAccess';
import {startUnlockedDevice} from './testing/EncryptionDevice';

const server = useTestServer();

/** The owner and the editor hold the key. The reader has no certificate. */
async function startGroup() {
  const group = await createTestGroup(server);
  const editorDevice = await startUnlockedDevice(server.url, group.editor);
  const ownerDevice = await startUnlockedDevice(server.url, group.owner);
  await ownerDevice.encryptNote(group.noteId);
  await editorDevice.waitForTexts(group.noteId, ['one', 'two']);
  const findReader = async ({user}) =>
    (await ownerDevice.listReaders(group.noteId)).find(
      ({id}) => id === user.id,
    );
  return {
    ...group,
    ownerDevice,
    editorDevice,
    findReader,
    grantTo: async account =>
      grantAccess(
        ownerDevice.context,
        ownerDevice.encryption.requireDecryptor(),
        group.noteId,
        await findReader(account),
      ),
    readCipher: async () =>
      JSON.parse((await readNote(group.owner, group.noteId)).cipher),
    async saveText(text) {
      await ownerDevice.editNote(group.noteId, createTextOp('first', text));
      await ownerDevice.syncFully();
    },
  };
}

function overwriteCipher(noteId, cipher) {
  return server.context.db
    .updateTable('notes')
    .set({cipher})
    .where('id', '=', noteId)
    .execute();
}

it('wraps the key for a later member only when a key holder grants access', async () => {
  const {noteId, reader, findReader, grantTo, saveText} = await startGroup();
  expect((await findReader(reader)).status).toBe('noCertificate');
  const readerDevice = await startUnlockedDevice(server.url, reader);
  await saveText('saved');
  await readerDevice.syncFully();
  await expect(readerDevice.encryption.openNote(noteId)).rejects.toThrow(
    MissingKeyError,
  );

  await grantTo(reader);
  await readerDevice.waitForTexts(noteId, ['saved', 'two']);
});

it('rotates the key at the first save after a removal, and keeps the removed member’s unsent text sealed', async () => {
  const {noteId, spaceId, owner, editor, editorDevice, readCipher, saveText} =
    await startGroup();
  const {keyring, cipher} = await editorDevice.encryption
    .requireDecryptor()
    .readNote(noteId);
  editorDevice.network.setOnline(false);
  await editorDevice.editNote(noteId, createTextOp('second', 'unsent text'));
  await requestBody(
    owner,
    'DELETE',
    `/spaces/${spaceId}/members/${editor.user.id}`,
  );
  const unrotatedSave = {
    baseHash: getCipherHash(cipher),
    cipher,
    conflictCopies: [],
    startsVersion: false,
  };
  expect(
    (await owner.request('PUT', `/notes/${noteId}/cipher`, unrotatedSave)).body
      .code,
  ).toBe('readers_changed');

  await saveText('after removal');
  const {recipients, body} = await readCipher();
  expect(recipients).toMatchObject([{userId: owner.user.id}]);
  await expect(keyring.decryptJson('body', body)).rejects.toThrow(
    DecryptionError,
  );

  await editorDevice.syncFully();
  expect(await editorDevice.readRefusedText()).toBe('unsent text');
  expect(editorDevice.dumpStorage()).not.toContain('unsent text');
});

it('lists what a new certificate closes, and grants it access only after its key is accepted', async () => {
  const {
    noteId,
    editor,
    editorDevice,
    ownerDevice,
    findReader,
    grantTo,
    saveText,
  } = await startGroup();
  const personalNote = await createTestNote(editor);
  await editorDevice.syncFully();
  await editorDevice.encryptNote(personalNote.id);
  const entries = await editorDevice.encryption.listCertificateNotes();
  expect(
    Object.fromEntries(
      entries.map(entry => [entry.note.id, entry.hasOtherKeyHolder]),
    ),
  ).toEqual({[noteId]: true, [personalNote.id]: false});

  await editorDevice.encryption.setUpCertificate('a new password', {
    replacesCertificate: true,
  });
  await saveText('saved');
  await expect(editorDevice.encryption.openNote(noteId)).rejects.toThrow(
    MissingKeyError,
  );
  await expect(grantTo(editor)).rejects.toThrow('changedKey');
  await pinFingerprint(ownerDevice.context, await findReader(editor));
  await grantTo(editor);
  await editorDevice.waitForTexts(noteId, ['saved', 'two']);
});

it('does not wrap a rotated key for a recipient that the server inserted', async () => {
  const {noteId, reader, ownerDevice, readCipher, saveText} =
    await startGroup();
  const {encPublicKey} = (
    await startUnlockedDevice(server.url, reader)
  ).client.getUser();
  const cipher = await readCipher();
  cipher.recipients.push({
    ...cipher.recipients[0],
    userId: reader.user.id,
    fingerprint: hash('sha256', Buffer.from(encPublicKey, 'base64')),
  });
  await overwriteCipher(noteId, JSON.stringify(cipher));
  await ownerDevice.syncFully();
  await saveText('saved');
  expect(
    (await readCipher()).recipients.map(({userId}) => userId),
  ).not.toContain(reader.user.id);
});

it('does not save unsent text under a key that the server generated', async () => {
  const {noteId, owner, ownerDevice} = await startGroup();
  ownerDevice.network.setOnline(false);
  await ownerDevice.editNote(noteId, createTextOp('first', 'unsent text'));
  const forgedKeyring = await Keyring.createKeyring(webcrypto, noteId, [
    ownerDevice.client.getUser(),
  ]);
  const forgedCipher = await forgedKeyring.createCipher(
    createEncryptedBody((await readNote(owner, noteId)).state),
  );
  await overwriteCipher(noteId, forgedCipher);
  ownerDevice.network.setOnline(true);
  await waitFor(async () =>
    expect(await ownerDevice.readRefusedText()).toBe('unsent text'),
  );
  expect((await readNote(owner, noteId)).cipher).toBe(forgedCipher);
});

it('refuses a save and a grant by an editor who does not hold the key', async () => {
  const {noteId, owner, editor} = await createTestGroup(server);
  await (await startUnlockedDevice(server.url, owner)).encryptNote(noteId);
  const {client} = await startUnlockedDevice(server.url, editor);
  const {cipher} = await readNote(owner, noteId);
  const ownCipher = await (
    await Keyring.createKeyring(webcrypto, noteId, [client.getUser()])
  ).createCipher({});
  const responses = await Promise.all([
    editor.request('PUT', `/notes/${noteId}/cipher`, {
      baseHash: getCipherHash(cipher),
      cipher: ownCipher,
      conflictCopies: [],
      startsVersion: false,
    }),
    editor.request('POST', `/notes/${noteId}/recipients`, {
      ...JSON.parse(ownCipher).recipients[0],
      keyId: JSON.parse(cipher).keyId,
    }),
  ]);
  expect(responses.map(({status}) => status)).toEqual([403, 403]);
});
