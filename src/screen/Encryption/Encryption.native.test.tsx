import {createCertificate} from '@inkleaf/crypto/certificate';
import {Keyring} from '@inkleaf/crypto/Keyring';
import {createEncryptedBody} from '@inkleaf/crypto/noteBody';
import {createId} from '@inkleaf/model/ids';
import {createNoteState} from '@inkleaf/model/merge/noteState';
import {ApiError} from '@inkleaf/sync/errors';
import {act, screen, userEvent, waitFor} from '@testing-library/react-native';
import {launchCamera} from 'react-native-image-picker';
import {createSound} from 'react-native-nitro-sound';
import {InMemoryServer} from '../../../dev/sync/InMemoryServer';
import NativeWindow from '../../platform/native/specs/NativeWindow';
import {webCrypto} from '../../platform/native/webCrypto';
import {mockAppState} from '../../testing/appState';
import {emitEditorEvent, getEditorMessages} from '../../testing/editorBridge';
import {mockFiles} from '../../testing/mocks/blobUtil';
import {launchApp, renderApp} from '../../testing/renderApp';
import {
  chooseMenuItem,
  pressButton,
  submitForm,
} from '../../testing/userActions';
import {IDLE_TIMEOUT_MINUTES} from './useAutoLock';

const PASSWORD = 'violet tulip lantern';
let setAppState;

beforeEach(() => {
  setAppState = mockAppState();
});

async function unlockNote() {
  await submitForm({'Certificate password': PASSWORD}, 'Unlock');
  await emitEditorEvent({type: 'ready'});
}

/** Opens a locked note on a device that has gone offline. */
async function renderLockedNote(getRoutes = _noteId => ({})) {
  const server = new InMemoryServer();
  Object.assign(server.user, await createCertificate(webCrypto, PASSWORD));
  const id = createId();
  const content = {title: 'Diary', format: 'rich'};
  const blocks = [{id: 'first', type: 'paragraph', fields: {text: 'Gate 14'}}];
  const keyring = await Keyring.createKeyring(webCrypto, id, [server.user]);
  const cipher = await keyring.createCipher(
    createEncryptedBody(createNoteState({...content, blocks})),
  );
  server.handleRequest({
    method: 'POST',
    path: '/notes',
    body: {...content, id, cipher, spaceId: server.user.personalSpaceId},
  });
  const device = await renderApp({
    server,
    deepLink: `inkleaf://app/notes/${id}`,
    routes: getRoutes(id),
  });
  await screen.findByText('This note is locked');
  await act(async () => device.setOnline(false));
  return device;
}

it('sets up a certificate, keeps it wrapped in the keychain and changes its password', async () => {
  const server = new InMemoryServer();
  const {platform} = await renderApp({
    server,
    deepLink: 'inkleaf://app/settings/encryption',
    routes: {
      'PUT /account/certificate': ({body}) => Object.assign(server.user, body),
    },
  });
  await screen.findByText(/A forgotten password cannot be recovered/);
  await submitForm(
    {'Certificate password': PASSWORD, 'Repeat password': 'mistyped'},
    'Set password',
  );
  await screen.findByText('The passwords don’t match');
  await submitForm({'Repeat password': PASSWORD}, 'Set password');
  await screen.findByText('Encrypted notes are unlocked');

  await submitForm(
    {
      'Current password': PASSWORD,
      'New password': 'new password',
      'Repeat password': 'new password',
    },
    'Change password',
  );
  await screen.findByText('Your certificate password is changed.');
  const {id, encPublicKey, encPrivateKeyWrapped} = server.user;
  expect(
    JSON.parse(await platform.secureStore.getSecret(`certificate.${id}`)),
  ).toEqual({encPublicKey, encPrivateKeyWrapped});
});

it('refuses an incorrect password, unlocks offline and locks and closes its menu when idle', async () => {
  await renderLockedNote();
  await submitForm({'Certificate password': 'incorrect'}, 'Unlock');
  await screen.findByText('Incorrect password');
  await unlockNote();
  expect(JSON.stringify(getEditorMessages())).toContain('Gate 14');
  await pressButton('Note actions');
  await screen.findByRole('menuitem', {name: 'Export or print'});

  const getTime = Date.now;
  const clock = jest
    .spyOn(Date, 'now')
    .mockImplementation(() => getTime() + IDLE_TIMEOUT_MINUTES * 60_000);
  await screen
    .findByText('This note is locked')
    .finally(() => clock.mockRestore());
  await waitFor(() =>
    expect(screen.queryAllByRole('menuitem')).toHaveLength(0),
  );
});

it('locks in the background without losing the editor’s last text, but not for the camera', async () => {
  const {platform} = await renderLockedNote();
  await unlockNote();
  const getFlushRequests = () =>
    getEditorMessages().filter(({type}) => type === 'flush');
  async function completeFlushes() {
    for (const {requestId} of getFlushRequests()) {
      await emitEditorEvent({type: 'flushed', requestId});
    }
  }

  let closeCamera;
  jest
    .mocked(launchCamera)
    .mockReturnValue(new Promise(resolve => (closeCamera = resolve)));
  void platform.pickers.takePhoto();
  await setAppState('background');
  await completeFlushes();
  await act(async () => closeCamera({didCancel: true}));
  expect(screen.queryByText('This note is locked')).toBeNull();

  await setAppState('background');
  await emitEditorEvent({
    type: 'change',
    ops: [{type: 'updateBlock', blockId: 'first', fields: {text: 'Gate 15'}}],
  });
  await screen.findByText(/Unlock the note to sync them/);
  await unlockNote();
  await waitFor(() =>
    expect(JSON.stringify(getEditorMessages())).toContain('Gate 15'),
  );
});

it('shows "Not saved" after a refused edit, and leads from Recovered edits to its text', async () => {
  const device = await renderLockedNote(noteId => ({
    [`GET /notes/${noteId}/readers`]() {
      throw new ApiError(403, {code: 'forbidden', message: ''});
    },
  }));
  await unlockNote();
  await emitEditorEvent({
    type: 'change',
    ops: [{type: 'updateBlock', blockId: 'first', fields: {text: 'Gate 15'}}],
  });
  await act(async () => device.setOnline(true));
  await screen.findByText('Not saved');

  screen.unmount();
  await launchApp(device, 'inkleaf://app/recovered-edits');
  await pressButton('View');
  await submitForm({'Certificate password': PASSWORD}, 'Unlock');
  await screen.findByText('Gate 15');
});

it('blocks screen capture from the unlock until the locked app is active again', async () => {
  const {setCaptureBlocked} = jest.mocked(NativeWindow);
  await renderLockedNote();
  await setAppState('active');
  expect(setCaptureBlocked).not.toHaveBeenCalledWith(true);
  await unlockNote();
  expect(setCaptureBlocked).toHaveBeenLastCalledWith(true);

  setCaptureBlocked.mockClear();
  await setAppState('background');
  await screen.findByText('This note is locked');
  await setAppState('inactive');
  expect(setCaptureBlocked).not.toHaveBeenCalledWith(false);

  await setAppState('active');
  expect(setCaptureBlocked).toHaveBeenLastCalledWith(false);
});

describe('a recording', () => {
  const CONTENT = Buffer.from('recorded media');
  const hasPlaintextFile = () =>
    [...mockFiles.values()].some(file => file.includes(CONTENT));

  async function startRecording(componentLabel, actionLabel) {
    const device = await renderLockedNote();
    await unlockNote();
    await pressButton('Insert component');
    await pressButton(componentLabel);
    await chooseMenuItem(actionLabel);
    await waitFor(() => expect(hasPlaintextFile()).toBe(true));
    return device;
  }

  async function expectEncryptedAttachment(blockType) {
    await emitEditorEvent({type: 'ready'});
    await waitFor(() =>
      expect(JSON.stringify(getEditorMessages())).toContain(
        `"type":"${blockType}"`,
      ),
    );
    await waitFor(() => expect(mockFiles.size).toBe(1));
    expect(hasPlaintextFile()).toBe(false);
  }

  it('is sealed at the start after a kill, and added only while the notes are unlocked', async () => {
    jest.mocked(createSound).mockReturnValue({
      startRecorder: async path => mockFiles.set(path, CONTENT),
      // The process is killed before the recorder stops.
      stopRecorder: () => new Promise(() => {}),
      addRecordBackListener: jest.fn(),
      removeRecordBackListener: jest.fn(),
    });
    const device = await startRecording('Audio', 'Record audio');
    screen.unmount();
    await launchApp(device);
    await pressButton('View');
    expect(hasPlaintextFile()).toBe(false);
    await submitForm({'Certificate password': PASSWORD}, 'Unlock');
    await screen.findByText(/Your recording in “Diary” was interrupted/);

    await setAppState('background');
    await pressButton('Add to note');
    await screen.findByText(/Unlock your encrypted notes to get it back/);
    expect(hasPlaintextFile()).toBe(false);
    await submitForm({'Certificate password': PASSWORD}, 'Unlock');
    await expectEncryptedAttachment('audio');
  });

  it('asks for an unlock when the notes locked before it ended', async () => {
    let closeCamera;
    jest.mocked(launchCamera).mockImplementation(() => {
      mockFiles.set('/cache/clip', CONTENT);
      return new Promise(resolve => (closeCamera = resolve));
    });
    await startRecording('Video', 'Record video');
    await pressButton('Lock now');
    await screen.findByText('This note is locked');
    closeCamera({assets: [{uri: 'file:///cache/clip', type: 'video/mp4'}]});
    await screen.findByText('Add the recording');
    await userEvent.paste(
      screen.getAllByLabelText('Certificate password').at(-1),
      PASSWORD,
    );
    await userEvent.press(screen.getAllByText('Unlock').at(-1));
    await expectEncryptedAttachment('video');
  });
});
