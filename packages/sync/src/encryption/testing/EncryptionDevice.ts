import {expect, onTestFinished, vi} from 'vitest';
import {MemoryStore} from '../../../../../dev/sync/memoryPorts';
import {
  CERTIFICATE_PASSWORD,
  testCrypto,
} from '../../../../../server/src/encryption/testing/fixtures';
import {FileTransport} from '../../files/FileTransport';
import {postFile, startFileDevice} from '../../files/testing/FileDevice';
import {createSingleTabCoordinator} from '../../singleTabCoordinator';
import {getTexts, waitFor} from '../../testing/TestDevice';
import {fetchReaders} from '../api';
import {decryptHistoryPage} from '../decryptHistory';
import {EncryptionService} from '../EncryptionService';
import {listReaderAccess} from '../keyAccess';
import {readRefusedText} from '../readRefusedText';

/** A file's URI is its bytes as Latin-1. */
function addBinaryFiles({fileSystem, stores: {cachedFiles}}) {
  fileSystem.readBytes = async uri => Buffer.from(uri, 'latin1');
  fileSystem.createTemporaryFile = async (bytes, description) => ({
    ...description,
    uri: Buffer.from(bytes).toString('latin1'),
    sizeBytes: bytes.length,
  });
  fileSystem.uploadFile.mockImplementation((file, fields, request) =>
    postFile({...file, uri: Buffer.from(file.uri, 'latin1')}, fields, request),
  );
  cachedFiles.downloadFile = async (key, {url, headers}) => {
    const response = await fetch(url, {headers});
    await cachedFiles.copyFile(
      key,
      Buffer.from(await response.arrayBuffer()).toString('latin1'),
    );
    return {status: response.status, bodyText: ''};
  };
}

/** Starts a locked device. `options` are those of `startFileDevice`, and the keychain's `secrets`. */
export async function startLockedDevice(
  serverUrl,
  account,
  {secrets = new Map(), ...options} = {},
) {
  const device = await startFileDevice(serverUrl, account, options);
  const {client, transport, fileSystem, stores} = device;
  addBinaryFiles(device);
  const sendRequest = vi.spyOn(transport, 'sendRequest');
  const context = {
    crypto: testCrypto,
    client,
    transport,
    fileSystem,
    tabs: createSingleTabCoordinator(),
    pinStore: new MemoryStore(),
    secureStore: {
      getSecret: async name => secrets.get(name) ?? null,
      setSecret: async (name, value) => void secrets.set(name, value),
    },
    attachmentService: device.service,
    fileTransport: new FileTransport(
      fileSystem,
      serverUrl,
      () => account.token,
    ),
  };
  const encryption = new EncryptionService(context);
  const stopEncryption = encryption.start();
  onTestFinished(stopEncryption);

  async function listReaders(noteId) {
    const note = client.getEntity('notes', noteId).encrypted
      ? await encryption.requireDecryptor().readNote(noteId)
      : undefined;
    return listReaderAccess(
      context,
      await fetchReaders(context, noteId),
      note?.keyring,
    );
  }

  return Object.assign(device, {
    context,
    encryption,
    sendRequest,
    listReaders,
    unlockNotes: () => encryption.unlockNotes(CERTIFICATE_PASSWORD),
    encryptNote: async noteId =>
      encryption.encryptNote(noteId, await listReaders(noteId)),

    async editNote(noteId, ...ops) {
      const session = await encryption.openNote(noteId);
      ops.forEach(op => session.submitOps([op]));
      session.close();
      await client.sealedEdits.flushEdits();
    },

    waitForTexts: (noteId, expectedTexts) =>
      waitFor(async () => {
        const session = await encryption.openNote(noteId);
        session.close();
        expect(getTexts(session.getView())).toEqual(expectedTexts);
      }),

    async readHistory(noteId) {
      const {body} = await account.request('GET', `/notes/${noteId}/history`);
      const {keyring} = await encryption.requireDecryptor().readNote(noteId);
      return decryptHistoryPage(keyring, body);
    },

    readRefusedText: () =>
      readRefusedText(
        encryption.requireDecryptor(),
        client.sealedEdits.edits.filter(edit => edit.isRefused),
      ),

    /** Everything that the device has stored. */
    dumpStorage: () =>
      [
        device.store.values,
        secrets,
        stores.uploadRecords.values,
        stores.uploadFiles.files,
        stores.cachedFiles.files,
      ]
        .flatMap(values => [...values])
        .join('\n'),

    /** Everything that the device has sent over HTTP. */
    dumpRequests: () =>
      JSON.stringify([
        sendRequest.mock.calls,
        fileSystem.uploadFile.mock.calls,
      ]),

    /** Returns a locked device that starts from what the store holds now, as after the process is killed. */
    async restartDevice() {
      const store = new MemoryStore(new Map(device.store.values));
      stopEncryption();
      device.stopService();
      await client.close();
      return startLockedDevice(serverUrl, account, {
        store,
        stores,
        secrets,
        isOnline: device.network.isOnline(),
      });
    },
  });
}

/** Also sets the account's certificate password if it has none. */
export async function startUnlockedDevice(serverUrl, account) {
  const device = await startLockedDevice(serverUrl, account);
  await (device.encryption.getStatus() === 'locked'
    ? device.unlockNotes()
    : device.encryption.setUpCertificate(CERTIFICATE_PASSWORD));
  return device;
}
