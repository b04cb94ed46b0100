import {
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import {launchCamera} from 'react-native-image-picker';
import {request} from 'react-native-permissions';
import Share from 'react-native-share';
import {handleTransfer, mockFiles} from '../../testing/mocks/blobUtil';
import {openFileExternally, saveFile} from './fileSharing';
import {createFileSystem} from './fileSystem';
import {permissions} from './permissions';
import {pickers} from './pickers';

const FILE = {
  uri: 'file:///documents/a%20b',
  fileName: '../Q1 "final".pdf',
  mime: 'application/pdf',
  sizeBytes: 3,
};

function createRequest(signal = new AbortController().signal) {
  return {
    url: 'https://notes.example.com/file',
    headers: {},
    signal,
    onProgress: jest.fn(),
  };
}

beforeEach(() => void mockFiles.set('/documents/a b', Buffer.from('pdf')));

describe('the file system', () => {
  it('writes and reads bytes in chunks', async () => {
    const fileSystem = createFileSystem();
    const bytes = Buffer.alloc(2_000_000, '0123456');

    const {uri} = await fileSystem.createTemporaryFile(bytes, FILE);

    expect(bytes.equals(await fileSystem.readBytes(uri))).toBe(true);
    await fileSystem.releaseFile(uri);
    expect([...mockFiles.keys()]).toEqual(['/documents/a b']);
  });

  it('stores a download only when it succeeds', async () => {
    const store = createFileSystem().openFileStore('cache');
    handleTransfer
      .mockResolvedValueOnce({content: 'page'})
      .mockResolvedValueOnce({status: 404, content: '{}'});

    await store.downloadFile('found', createRequest());

    expect(await store.downloadFile('missing', createRequest())).toEqual({
      status: 404,
      bodyText: '{}',
    });
    expect(await store.listKeys()).toEqual(['found']);
    expect(await store.listEntries()).toMatchObject([
      {key: 'found', modifiedTimeMs: 1000},
    ]);
  });

  it('uploads from the path, after the fields, with progress and an escaped name', async () => {
    const uploadRequest = createRequest();
    handleTransfer.mockResolvedValue({content: '{}'});

    await createFileSystem().uploadFile(FILE, {noteId: 'n'}, uploadRequest);

    expect(handleTransfer.mock.calls[0][0].body).toMatchObject([
      {name: 'noteId', data: 'n'},
      {
        name: 'file',
        filename: '../Q1 %22final%22.pdf',
        data: BlobUtil.wrap('/documents/a b'),
      },
    ]);
    expect(uploadRequest.onProgress).toHaveBeenCalledWith(0.5);
  });

  it('cancels an upload on abort', async () => {
    const controller = new AbortController();
    handleTransfer.mockReturnValue(new Promise(() => {}));

    const upload = createFileSystem().uploadFile(
      FILE,
      {},
      createRequest(controller.signal),
    );
    controller.abort();

    await expect(upload).rejects.toThrow('canceled');
  });
});

describe('the pickers', () => {
  it('copy a document and measure it', async () => {
    jest.mocked(pick).mockResolvedValue([
      {
        uri: 'content://documents/1',
        name: 'Plan.pdf',
        type: null,
        size: null,
      },
    ]);
    jest
      .mocked(keepLocalCopy)
      .mockResolvedValue([{status: 'success', localUri: FILE.uri}]);

    expect(await pickers.pickDocuments({isMultiple: true})).toEqual([
      {
        uri: FILE.uri,
        fileName: 'Plan.pdf',
        mime: 'application/octet-stream',
        sizeBytes: 3,
      },
    ]);
  });

  it('return no files on cancellation', async () => {
    jest.mocked(pick).mockRejectedValue({code: 'OPERATION_CANCELED'});
    jest.mocked(launchCamera).mockResolvedValue({didCancel: true});

    expect(await pickers.pickDocuments({isMultiple: false})).toEqual([]);
    expect(await pickers.takePhoto()).toEqual([]);
  });
});

it.each([
  ['granted', 'granted'],
  ['blocked', 'denied'],
  ['unavailable', 'unavailable'],
])('maps the permission status %s to %s', async (status, expectedStatus) => {
  jest.mocked(request).mockResolvedValue(status);

  expect(await permissions.requestPermission('camera')).toBe(expectedStatus);
  expect(request).toHaveBeenCalledWith(`${Platform.OS}.permission.CAMERA`);
});

it('hands other apps a named copy in the cache directory', async () => {
  await openFileExternally(FILE);
  await saveFile(FILE);

  const openedUri =
    Platform.OS === 'ios'
      ? jest.mocked(Share.open).mock.calls[0][0].url
      : jest.mocked(BlobUtil.android.actionViewIntent).mock.calls[0][0];
  for (const uri of [
    openedUri,
    jest.mocked(saveDocuments).mock.calls[0][0].sourceUris[0],
  ]) {
    expect(decodeURIComponent(uri)).toMatch(
      /\/cache\/temporary-files\/[\w-]+\/__Q1 "final"\.pdf$/,
    );
  }
});

it('keeps no copy of a saved file', async () => {
  const pathsBeforeSave = [...mockFiles.keys()];
  await saveFile(FILE);
  expect([...mockFiles.keys()]).toEqual(pathsBeforeSave);
});
