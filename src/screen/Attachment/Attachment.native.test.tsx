import {readUploads} from '@inkleaf/sync/files/UploadQueue';
import {act, screen, waitFor} from '@testing-library/react-native';
import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import {launchImageLibrary} from 'react-native-image-picker';
import {openSettings, request} from 'react-native-permissions';
import {emitEditorEvent, getEditorMessages} from '../../testing/editorBridge';
import {handleTransfer, mockFiles} from '../../testing/mocks/blobUtil';
import {launchApp} from '../../testing/renderApp';
import {pressButton} from '../../testing/userActions';
import {renderNote} from '../Note/testing/renderNote';
import {openAttachmentStores} from './attachmentStores';
import {captureWithPermission} from './captureWithPermission';
import {attachmentFeature} from './feature';
import {renderAttachment} from './testing/renderAttachment';

it('shows a pasted image in the WebView, lists it as unsent and clears it at sign-out', async () => {
  const device = await renderNote({
    note: {blocks: [{id: 'picture', type: 'image', fields: {}}]},
  });
  await emitEditorEvent({type: 'ready'});
  await act(async () => device.setOnline(false));

  const file = {
    blockId: 'picture',
    fileName: 'image.png',
    mime: 'image/png',
    sizeBytes: 3,
    url: 'data:image/png;base64,cG5n',
  };
  await emitEditorEvent({type: 'filesAdded', files: [file]});

  await waitFor(() =>
    expect(
      getEditorMessages().findLast(({type}) => type === 'updateAnnotations')
        .annotations.picture.embed,
    ).toMatchObject({
      imageUrl: expect.stringMatching(/^data:image.*cG5n$/),
      status: 'Waiting to upload',
    }),
  );
  screen.unmount();
  await launchApp(device, 'inkleaf://app/settings/offline-files');
  await screen.findByText('image.png');

  const {platform, server} = device;
  expect(
    await attachmentFeature.countUnsentChanges(platform, server.user.id),
  ).toBe(1);
  await attachmentFeature.clearDeviceData(platform, server.user.id);
  expect(mockFiles.size).toBe(0);
});

it('inserts a file whose note closes while it is copied, and moves it with the refused edit to a new note', async () => {
  const {platform, server, noteId} = await renderNote();
  await emitEditorEvent({type: 'ready'});
  server.readOnlyNoteIds.add(noteId);
  handleTransfer.mockResolvedValue({
    status: 403,
    content: '{"code": "forbidden", "message": "Refused"}',
  });
  const stores = openAttachmentStores(platform, server.user.id);
  let finishCopy;
  const copyFinished = new Promise(resolve => (finishCopy = resolve));
  const {mv} = BlobUtil.fs;
  jest
    .spyOn(BlobUtil.fs, 'mv')
    .mockImplementationOnce((...paths) =>
      copyFinished.then(() => mv(...paths)),
    );
  const file = {fileName: 'a.txt', mime: 'text/plain', sizeBytes: 1};
  await emitEditorEvent({
    type: 'filesAdded',
    files: [{...file, url: 'data:text/plain;base64,YQ=='}],
  });
  await pressButton('Back');
  await waitFor(() => expect(screen.queryByLabelText('Title')).toBeNull());
  await act(async () => finishCopy());
  await pressButton('View');
  await waitFor(async () =>
    expect(await readUploads(stores)).toMatchObject([{refusal: 'Refused'}]),
  );

  await pressButton('Save as new note');
  await screen.findByLabelText('Title');
  expect(await readUploads(stores)).toMatchObject([
    {...file, noteId: expect.not.stringMatching(noteId)},
  ]);
});

it('offers Settings and the gallery when the camera is denied', async () => {
  const {permissions, pickers} = (await renderNote()).platform;
  await screen.findByRole('button', {name: 'Add image'});
  jest.mocked(request).mockResolvedValueOnce('blocked');
  mockFiles.set('/cache/sky.jpg', Buffer.from('jpeg'));
  jest.mocked(launchImageLibrary).mockResolvedValue({
    assets: [{uri: 'file:///cache/sky.jpg', type: 'image/jpeg'}],
  });
  const fallback = {
    label: 'Gallery',
    pickFiles: () => pickers.pickFromGallery('photo'),
  };

  let files;
  await act(async () => {
    files = captureWithPermission(permissions, {
      permissionName: 'camera',
      captureFiles: pickers.takePhoto,
      fallback,
    });
  });
  await pressButton('Open Settings');
  await pressButton('Gallery');

  expect(openSettings).toHaveBeenCalled();
  expect(await act(() => files)).toMatchObject([
    {fileName: 'sky.jpg', sizeBytes: 4},
  ]);
});

it('shows a downloaded PDF in the native view, and names a password as the cause of a failure', async () => {
  handleTransfer.mockResolvedValue({content: '%PDF'});
  await renderAttachment(
    {kind: 'pdf', fileName: 'Lease.pdf', previewStatus: 'failed'},
    'files/budget',
  );

  const {props} = await waitFor(() => screen.UNSAFE_getByType('Pdf'));
  expect(props.source.uri).toMatch(/^file:\/\/\/documents\/.*\.pdf$/);
  await act(async () => props.onPageChanged(2, 6));
  await screen.findByText('Page 2 of 6');
  await act(async () =>
    props.onError(new Error('Password required or incorrect password.')),
  );
  await screen.findByText('This file is protected by a password.');
});

it('offers Replace for a file in the share inbox and uploads it as the next version', async () => {
  const directory = `${Platform.OS === 'ios' ? '/groups/group.app.inkleaf' : '/documents'}/share-inbox/1`;
  mockFiles.set(`${directory}/0`, Buffer.from('edited'));
  mockFiles.set(
    `${directory}/share.json`,
    Buffer.from(
      JSON.stringify({
        title: '',
        text: '',
        files: [{fileName: 'Budget (1).docx'}],
      }),
    ),
  );
  handleTransfer.mockResolvedValue({
    content: JSON.stringify({
      id: 'budget',
      version: 2,
      fileName: 'Budget.docx',
    }),
  });
  await renderAttachment({}, 'library');

  await pressButton('Replace');

  await screen.findByText('Preparing preview');
  await waitFor(() =>
    expect(handleTransfer).toHaveBeenCalledWith(
      expect.objectContaining({
        url: 'https://notes.example.com/attachments/budget/replace',
      }),
    ),
  );
  expect(mockFiles.has(`${directory}/0`)).toBe(false);
});
