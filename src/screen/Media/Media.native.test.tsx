import {saveDocuments} from '@react-native-documents/picker';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import BlobUtil from 'react-native-blob-util';
import {createSound} from 'react-native-nitro-sound';
import Sound from 'react-native-sound';
import {emitEditorEvent, getEditorMessages} from '../../testing/editorBridge';
import {mockFiles} from '../../testing/mocks/blobUtil';
import {launchApp} from '../../testing/renderApp';
import {chooseMenuItem, pressButton} from '../../testing/userActions';
import {renderAttachment} from '../Attachment/testing/renderAttachment';
import {renderNote} from '../Note/testing/renderNote';

async function startRecording(sizeBytes = 4) {
  const recorder = {
    startRecorder: async path => mockFiles.set(path, Buffer.alloc(sizeBytes)),
    pauseRecorder: jest.fn(),
    stopRecorder: jest.fn(),
    addRecordBackListener: jest.fn(),
    removeRecordBackListener: jest.fn(),
  };
  jest.mocked(createSound).mockReturnValue(recorder);
  const device = await renderNote();
  await emitEditorEvent({type: 'ready'});
  await pressButton('Insert component');
  await pressButton('Audio');
  await chooseMenuItem('Record audio');
  await pressButton('Pause');
  return {recorder, device};
}

function renderAudio(signedUrl) {
  return renderAttachment(
    {kind: 'audio', fileName: 'Memo.m4a', previewStatus: null},
    'files/budget',
    {
      'POST /attachments/budget/signed-url': () => ({url: signedUrl}),
    },
  );
}

it('inserts a recording as an audio block', async () => {
  const {recorder} = await startRecording();
  expect(recorder.pauseRecorder).toHaveBeenCalled();
  await pressButton('Add to note');
  await waitFor(() =>
    expect(
      getEditorMessages().flatMap(({command}) => command?.blocks ?? []),
    ).toMatchObject([
      {
        type: 'audio',
        fields: {fileName: expect.stringMatching(/^Recording.*aac$/)},
      },
    ]),
  );
  expect(recorder.stopRecorder).toHaveBeenCalledTimes(1);
});

it('discards a recording only after confirmation', async () => {
  const {recorder} = await startRecording();
  await pressButton('Recording actions');
  await chooseMenuItem('Discard');
  await screen.findByText('Discard this recording?');
  expect(recorder.stopRecorder).not.toHaveBeenCalled();
  await pressButton('Discard');
  await waitFor(() => expect(recorder.stopRecorder).toHaveBeenCalled());
});

it('offers an interrupted recording at each start until it is added to its note, and deletes the stored copy', async () => {
  const {device} = await startRecording();
  const {platform, server} = device;
  const {recordingStore} = platform.media;
  screen.unmount();
  expect(await recordingStore.countRecordings('another-user')).toBe(0);
  await launchApp(device);
  await screen.findByText('Keep this recording?');
  await pressButton('Close');
  await screen.findByText(/The recording is kept/);
  screen.unmount();
  await launchApp(device);
  await screen.findByText(/Your recording in “Plan” was interrupted/);
  await pressButton('Add to note');
  await waitFor(() =>
    expect(server.database.listEntities('notes')).toMatchObject([
      {state: {entries: [{block: {type: 'audio'}}]}},
    ]),
  );
  await waitFor(async () =>
    expect(await recordingStore.countRecordings(server.user.id)).toBe(0),
  );
});

it('offers to save a recording that exceeds the plan’s limit until it is saved', async () => {
  await startRecording(60 * 1024 * 1024);
  await pressButton('Add to note');
  jest
    .mocked(saveDocuments)
    .mockRejectedValueOnce({code: 'OPERATION_CANCELED'});
  await pressButton('Save to device');
  await screen.findByText(/Saving was cancelled/);
  await pressButton('Save to device');
  await waitFor(() => expect(saveDocuments).toHaveBeenCalledTimes(2));
});

it('offers to save a recording that the device fails to queue', async () => {
  await startRecording();
  jest.spyOn(BlobUtil.fs, 'mv').mockRejectedValueOnce(new Error('ENOSPC'));
  await pressButton('Add to note');
  await pressButton('Save to device');
  await waitFor(() => expect(saveDocuments).toHaveBeenCalledTimes(1));
});

it('streams uncached audio in the viewer and seeks', async () => {
  await renderAudio('/signed');
  await screen.findByText('1:30');
  const {calls, instances} = jest.mocked(Sound).mock;
  expect(calls.at(-1)[0]).toMatch(/^http.*\/signed$/);
  fireEvent(screen.getByLabelText('Position'), 'slidingComplete', 61);
  expect(instances.at(-1).setCurrentTime).toHaveBeenLastCalledWith(61);
  expect(screen.getByText('1:01')).toBeOnTheScreen();
});

it('reports audio that does not load', async () => {
  await renderAudio('/corrupt');
  expect(await screen.findByText(/can’t play this format/)).toBeOnTheScreen();
});

it('loads a link only once it is pressed and the device is online', async () => {
  const device = await renderNote({
    note: {
      blocks: [
        {id: 'link', type: 'video_link', fields: {url: 'https://vimeo.com/1'}},
      ],
    },
  });
  await emitEditorEvent({type: 'ready'});
  expect(screen.queryByLabelText('Vimeo')).toBeNull();

  await act(async () => device.setOnline(false));
  await emitEditorEvent({type: 'blockAction', blockId: 'link', action: 'open'});
  await screen.findByText(/Connect to load this from Vimeo/);
  await act(async () => device.setOnline(true));
  await pressButton('Try again');
  expect(screen.getByLabelText('Vimeo').props.source.html).toContain(
    'player.vimeo.com/video/1',
  );
});
