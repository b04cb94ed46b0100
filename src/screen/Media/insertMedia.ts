import type {LocalFile} from '@inkleaf/sync/files/ports';
import {openActionMenu} from '../../components/overlay/openActionMenu';
import type {RecordingTarget} from '../../platform/mediaPorts';
import {captureWithPermission} from '../Attachment/captureWithPermission';
import type {ActionContext} from '../Library/extensions';
import type {OpenNote} from '../Note/NoteContext';
import {getAudioRecorder} from './recording/AudioRecorder';
import {checkRecordings} from './recording/recordedFiles';
import {getChunkSealer} from './recording/recordingEncryption';

interface MediaSources {
  kind: 'audio' | 'video';
  recordFiles(): Promise<LocalFile[]>;
  picker: {label: string; pickFiles(): Promise<LocalFile[]>};
}

export function insertFiles({editor}: OpenNote, files: LocalFile[]): void {
  editor.dispatchEvent({
    type: 'filesAdded',
    files: files.map(({uri, ...file}) => ({...file, url: uri})),
  });
}

function getRecordingTarget(
  {note}: OpenNote,
  context: ActionContext,
): RecordingTarget {
  return {
    userId: context.client.getUser().id,
    noteId: note.id,
    getChunkSealer: () => getChunkSealer(context, note.id),
  };
}

function openSourceMenu(
  openNote: OpenNote,
  {kind, recordFiles, picker}: MediaSources,
): void {
  openActionMenu({
    title: `Add ${kind}`,
    actions: [
      {
        label: `Record ${kind}`,
        icon: 'record-circle-outline',
        onPress: async () => insertFiles(openNote, await recordFiles()),
      },
      {
        label: picker.label,
        icon: 'folder-open-outline',
        onPress: async () => insertFiles(openNote, await picker.pickFiles()),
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
        // RecordingBar inserts the file when the recording ends.
        async captureFiles() {
          await getAudioRecorder(context.client).startRecording(
            getRecordingTarget(openNote, context),
            media,
          );
          return [];
        },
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
        checkRecordings(
          openNote,
          context,
          await pickers.recordVideo(getRecordingTarget(openNote, context)),
        ),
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
