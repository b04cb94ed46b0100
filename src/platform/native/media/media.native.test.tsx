import {keepLocalCopy, pick, types} from '@react-native-documents/picker';
import {render, screen, waitFor} from '@testing-library/react-native';
import {launchCamera} from 'react-native-image-picker';
import {createSound} from 'react-native-nitro-sound';
import Sound from 'react-native-sound';
import {mockFiles} from '../../../testing/mocks/blobUtil';
import {createNativePlatform} from '../createNativePlatform';
import {pickers} from '../pickers';
import NativeWindow from '../specs/NativeWindow';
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

function startEncryptedNoteRecording() {
  jest.mocked(createSound).mockReturnValue({
    startRecorder: async path => mockFiles.set(path, Buffer.from('audio')),
    stopRecorder: jest.fn(),
    addRecordBackListener: jest.fn(),
    removeRecordBackListener: jest.fn(),
  });
  return media.startAudioRecording({
    userId: 'user',
    noteId: 'note',
    isNoteEncrypted: () => true,
  });
}

it('keeps the screen on until an audio recording stops, and does not store one for an encrypted note', async () => {
  const recording = await startEncryptedNoteRecording();
  expect(NativeWindow.setScreenKeptOn).toHaveBeenLastCalledWith(true);
  expect(await media.recordingStore.countRecordings('user')).toBe(0);
  await recording.stop();
  expect(NativeWindow.setScreenKeptOn).toHaveBeenLastCalledWith(false);
});

describe('the recording file of an encrypted note', () => {
  const startApp = () => createNativePlatform('https://notes.example.com');

  it('survives the clearing of temporary files until it is released', async () => {
    const {fileSystem} = startApp();
    const recording = await startEncryptedNoteRecording();
    await fileSystem.clearTemporaryFiles();
    const {uri} = await recording.stop();
    expect(Buffer.from(await fileSystem.readBytes(uri)).toString()).toBe(
      'audio',
    );
    await fileSystem.releaseFile(uri);
    expect(mockFiles.size).toBe(0);
  });

  it.each([
    ['the next start', startApp],
    ['sign-out', () => media.recordingStore.clearRecordings('user')],
  ])('is deleted at %s', async (_eventName, triggerEvent) => {
    await startEncryptedNoteRecording();
    expect(mockFiles.size).toBe(1);
    await triggerEvent();
    await waitFor(() => expect(mockFiles.size).toBe(0));
  });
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
