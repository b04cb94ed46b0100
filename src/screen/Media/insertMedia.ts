import type {LocalFile} from '@inkleaf/sync/files/ports';
import {openRecorder} from '../../components/media/openRecorder';
import {confirmAction} from '../../components/overlay/confirmAction';
import {openActionMenu} from '../../components/overlay/openActionMenu';
import {getErrorMessage, UserFacingError} from '../../utils/errorMessages';
import {captureWithPermission} from '../Attachment/captureWithPermission';
import type {ActionContext} from '../Library/extensions';
import type {OpenNote} from '../Note/NoteContext';

interface MediaSources {
  kind: 'audio' | 'video';
  recordFiles(): Promise<LocalFile[]>;
  picker: {label: string; pickFiles(): Promise<LocalFile[]>};
}

/** Returns the recordings if the note can take them. They exist nowhere else, so otherwise it offers to save them. */
async function checkRecordings(
  {editor}: OpenNote,
  {attachmentService, platform}: ActionContext,
  recordings: LocalFile[],
): Promise<LocalFile[]> {
  try {
    if (!editor.hasView()) {
      throw new UserFacingError(
        'The note was closed or locked while you recorded.',
      );
    }
    attachmentService.assertWithinQuota(recordings);
    return recordings;
  } catch (error) {
    const shouldSave = await confirmAction({
      title: 'This recording can’t be added',
      message: `${getErrorMessage(error)} Save the recording to this device to keep it.`,
      confirmLabel: 'Save to device',
    });
    if (shouldSave) {
      await Promise.all(recordings.map(file => platform.saveFile(file)));
    }
    await Promise.all(
      recordings.map(({uri}) => platform.fileSystem.releaseFile(uri)),
    );
    return [];
  }
}

function openSourceMenu(
  {editor}: OpenNote,
  {kind, recordFiles, picker}: MediaSources,
): void {
  const insertFiles = (files: LocalFile[]) =>
    editor.dispatchEvent({
      type: 'filesAdded',
      files: files.map(({uri, ...file}) => ({...file, url: uri})),
    });
  openActionMenu({
    title: `Add ${kind}`,
    actions: [
      {
        label: `Record ${kind}`,
        icon: 'record-circle-outline',
        onPress: () => recordFiles().then(insertFiles),
      },
      {
        label: picker.label,
        icon: 'folder-open-outline',
        onPress: () => picker.pickFiles().then(insertFiles),
      },
    ],
  });
}

export function insertAudio(openNote: OpenNote, context: ActionContext): void {
  const {permissions, pickers, media} = context.platform;
  const picker = {label: 'Choose a file', pickFiles: pickers.pickAudio};
  openSourceMenu(openNote, {
    kind: 'audio',
    picker,
    recordFiles: () =>
      captureWithPermission(permissions, {
        permissionName: 'microphone',
        fallback: picker,
        captureFiles: () =>
          openRecorder({
            title: 'Record audio',
            startRecording: media.startAudioRecording,
          }).then(files => checkRecordings(openNote, context, files)),
      }),
  });
}

export function insertVideo(openNote: OpenNote, context: ActionContext): void {
  const {permissions, pickers} = context.platform;
  const picker = {
    label: 'Choose a video',
    pickFiles: () => pickers.pickFromGallery('video'),
  };
  const recordWithMicrophone = () =>
    captureWithPermission(permissions, {
      permissionName: 'microphone',
      fallback: picker,
      captureFiles: async () =>
        checkRecordings(openNote, context, await pickers.recordVideo()),
    });
  openSourceMenu(openNote, {
    kind: 'video',
    picker,
    recordFiles: () =>
      captureWithPermission(permissions, {
        permissionName: 'camera',
        fallback: picker,
        captureFiles: recordWithMicrophone,
      }),
  });
}
