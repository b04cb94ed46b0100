import {randomBytes} from 'node:crypto';
import {
  createCertificate,
  unlockCertificate,
} from '@inkleaf/crypto/certificate';
import {createSealers, createUnsealers} from '@inkleaf/crypto/sealing';
import {keepLocalCopy, pick, types} from '@react-native-documents/picker';
import {render, screen, waitFor} from '@testing-library/react-native';
import {launchCamera} from 'react-native-image-picker';
import {createSound} from 'react-native-nitro-sound';
import Sound from 'react-native-sound';
import {mockFiles} from '../../../testing/mocks/blobUtil';
import {createFileSystem} from '../fileSystem';
import {pickers} from '../pickers';
import NativeWindow from '../specs/NativeWindow';
import {webCrypto} from '../webCrypto';
import {media} from './media';

function createOptions(uri) {
  return {
    uri,
    initialState: {positionSeconds: 5, isPlaying: true},
    onStateChange: jest.fn(),
    onDurationChange: jest.fn(),
    onError: jest.fn(),
  };
}

const getLastSound = () => jest.mocked(Sound).mock.instances.at(-1);

it('resumes audio at its position, polls progress and defers a rate change while paused', async () => {
  const options = createOptions('file:///memo.m4a');
  const playback = media.loadAudio(options);
  const sound = getLastSound();
  await waitFor(() =>
    expect(options.onStateChange).toHaveBeenCalledWith({positionSeconds: 12}),
  );
  expect(options.onDurationChange).toHaveBeenCalledWith(90);
  expect(sound.setCurrentTime).toHaveBeenCalledWith(5);

  playback.setIsPlaying(false);
  playback.setRate(2);
  expect(sound.setSpeed).not.toHaveBeenCalledWith(2);
  playback.setIsPlaying(true);
  expect(sound.setSpeed).toHaveBeenLastCalledWith(2);
  playback.release();
});

it('does not play audio that was released while loading', async () => {
  media.loadAudio(createOptions('file:///memo.m4a')).release();
  await waitFor(() => expect(getLastSound().release).toHaveBeenCalledTimes(2));
  expect(getLastSound().play).not.toHaveBeenCalled();
});

function startRecording(content = Buffer.from('audio')) {
  jest.mocked(createSound).mockReturnValue({
    startRecorder: async path => mockFiles.set(path, content),
    stopRecorder: jest.fn(),
    addRecordBackListener: jest.fn(),
    removeRecordBackListener: jest.fn(),
  });
  return media.startAudioRecording({userId: 'user', noteId: 'note'});
}

it('keeps the screen on until an audio recording stops, and stores it until its file is released', async () => {
  const fileSystem = createFileSystem();
  const recording = await startRecording();
  expect(NativeWindow.setScreenKeptOn).toHaveBeenLastCalledWith(true);
  await fileSystem.clearTemporaryFiles();
  const {uri} = await recording.stop();
  expect(NativeWindow.setScreenKeptOn).toHaveBeenLastCalledWith(false);
  expect(await media.recordingStore.countRecordings('user')).toBe(1);
  await fileSystem.releaseFile(uri);
  expect(mockFiles.size).toBe(0);
});

describe('an interrupted recording', () => {
  const content = randomBytes(1024 * 1024 + 100);
  const listRecordings = () =>
    media.recordingStore.listInterruptedRecordings('user');
  let sealChunk;
  let unsealChunk;

  async function expectStoredContent() {
    const recordings = await listRecordings();
    expect(recordings).toMatchObject([{noteId: 'note'}]);
    const storedPaths = [...mockFiles.keys()];
    const file = await recordings[0].loadFile(unsealChunk);
    const {uri, fileName} = file;
    expect(fileName).toMatch(/^Recording \d{4}-.*\.aac$/);
    expect(content.equals(mockFiles.get(uri.replace('file://', '')))).toBe(
      true,
    );
    await recordings[0].unloadFile(file);
    expect([...mockFiles.keys()]).toEqual(storedPaths);
  }

  beforeAll(async () => {
    const certificate = await createCertificate(webCrypto, 'password');
    const {sealBytes} = await createSealers(
      webCrypto,
      certificate.encPublicKey,
    );
    const {unsealBytes} = createUnsealers(
      webCrypto,
      await unlockCertificate(webCrypto, certificate, 'password'),
    );
    sealChunk = chunk => sealBytes('note', chunk);
    unsealChunk = chunk => unsealBytes('note', chunk);
  });

  it('is replaced by its ciphertext, also after a crash has left both files', async () => {
    await startRecording(content);
    const [plainPath] = mockFiles.keys();
    const [recording] = await listRecordings();
    await recording.sealContent(sealChunk);
    mockFiles.set(plainPath, content);
    expect(await media.recordingStore.countRecordings('user')).toBe(1);
    await recording.sealContent(sealChunk);
    await recording.sealContent(sealChunk);
    expect(
      [...mockFiles.values()].map(file => file.includes(content.subarray(-16))),
    ).toEqual([false]);
    expect(await recording.isSealed()).toBe(true);
    await expectStoredContent();
  });

  it('keeps its plaintext when the temporary files are cleared while it is sealed', async () => {
    const fileSystem = createFileSystem();
    await startRecording(content);
    const [recording] = await listRecordings();
    await expect(
      recording.sealContent(chunk =>
        fileSystem.clearTemporaryFiles().then(() => sealChunk(chunk)),
      ),
    ).rejects.toThrow(/bytes, expected/);
    expect(mockFiles.size).toBe(1);
    await expectStoredContent();
  });

  it.each(['/documents/recordings/user', '/cache/encrypted-note-recordings'])(
    'is recovered from %s, where version 1.0.0 wrote it',
    async directory => {
      mockFiles.set(`${directory}/note_1799400000000.aac`, content);
      await expectStoredContent();
      await media.recordingStore.clearRecordings('user');
      expect(mockFiles.size).toBe(0);
    },
  );
});

it('keeps the video source unchanged as playback advances', () => {
  const options = createOptions('file:///clip.mp4');
  render(<media.VideoView {...options} />);
  screen.root.props.onProgress({currentTime: 9});
  expect(options.onStateChange).toHaveBeenCalledWith({positionSeconds: 9});
  screen.rerender(
    <media.VideoView
      {...options}
      initialState={{positionSeconds: 9, isPlaying: false}}
    />,
  );
  expect(screen.root.props).toMatchObject({
    source: {uri: options.uri, startPosition: 5000},
    paused: false,
    controls: true,
  });
});

it('gives an embedded page no bridge, no capture permission and no app links', () => {
  render(<media.EmbedView url={'https://a.test/"><script>'} title="Site" />);
  const {props} = screen.getByLabelText('Site');
  expect(props.onMessage).toBeUndefined();
  expect(props.source.baseUrl).toBe('https://app.inkleaf/');
  expect(props.source.html).toContain('sandbox=');
  expect(props.source.html).not.toMatch(/<script|microphone|top-navigation/);
  expect(
    ['https://b.test', 'inkleaf://app/notes', 'file:///documents'].map(url =>
      props.onShouldStartLoadWithRequest({url}),
    ),
  ).toEqual([true, false, false]);
});

it('records video with the system camera and picks audio documents', async () => {
  const uri = 'file:///cache/clip';
  mockFiles.set('/cache/clip', Buffer.from('clip'));
  jest
    .mocked(launchCamera)
    .mockResolvedValue({assets: [{uri, type: 'video/mp4'}]});
  expect(await pickers.recordVideo()).toMatchObject([
    {mime: 'video/mp4', sizeBytes: 4},
  ]);
  expect(launchCamera).toHaveBeenCalledWith(
    expect.objectContaining({mediaType: 'video'}),
  );

  jest.mocked(pick).mockResolvedValue([{uri: 'content://1', name: 'Song.mp3'}]);
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([{status: 'success', localUri: uri}]);
  expect(await pickers.pickAudio()).toMatchObject([
    {uri, fileName: 'Song.mp3'},
  ]);
  expect(pick).toHaveBeenCalledWith(
    expect.objectContaining({type: types.audio}),
  );
});
