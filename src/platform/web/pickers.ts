import type {LocalFile} from '@inkleaf/sync/files/ports';
import type {FilePickers} from '../filePorts';
import {createLocalFile} from './fileSystem';

function openFileChooser(
  accept: string,
  multiple: boolean,
): Promise<LocalFile[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    hidden: true,
    accept,
    multiple,
  });
  // Safari fires no event on a detached input.
  document.body.append(input);
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(Array.from(input.files ?? [], createLocalFile));
    };
    input.click();
  });
}

export const pickers: FilePickers = {
  takePhoto: async () => (await import('./CameraDialog')).openCameraDialog(),
  recordVideo: async target =>
    (await import('./media/recordVideo')).recordVideo(target),
  // iOS offers no files for `audio/*` alone.
  pickAudio: () => openFileChooser('audio/*,.mp3,.m4a,.wav', true),
  pickFromGallery: mediaType =>
    openFileChooser(
      mediaType === 'photo' ? 'image/*,.heic,.heif' : 'video/*',
      true,
    ),
  pickDocuments: ({isMultiple}) => openFileChooser('', isMultiple),
};
