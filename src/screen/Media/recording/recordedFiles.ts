import type {LocalFile} from '@inkleaf/sync/files/ports';
import {confirmDiscard} from '../../../components/media/openRecorder';
import {confirmAction} from '../../../components/overlay/confirmAction';
import type {PlatformServices} from '../../../platform/PlatformServices';
import {getErrorMessage, UserFacingError} from '../../../utils/errorMessages';
import type {ActionContext} from '../../Library/extensions';
import type {OpenNote} from '../../Note/NoteContext';

/** Asks until `file` is saved or the user confirms discarding it, and then releases it. */
export async function offerToSave(
  platform: PlatformServices,
  file: LocalFile,
  reason: string,
): Promise<void> {
  const shouldSave = await confirmAction({
    title: 'This recording isn’t saved yet',
    message: `${reason} Save the recording to this device to keep it.`,
    confirmLabel: 'Save to device',
  });
  if (shouldSave) {
    return saveRecording(platform, file);
  }
  return (await confirmDiscard())
    ? platform.fileSystem.releaseFile(file.uri)
    : offerToSave(platform, file, reason);
}

export async function saveRecording(
  platform: PlatformServices,
  file: LocalFile,
): Promise<void> {
  const failureReason = await platform
    .saveFile(file)
    .then(
      isSaved => (isSaved ? undefined : 'Saving was cancelled.'),
      getErrorMessage,
    );
  return failureReason
    ? offerToSave(platform, file, failureReason)
    : platform.fileSystem.releaseFile(file.uri);
}

/** Returns the recordings if the note can take them. They exist nowhere else, so otherwise it offers to save them. */
export async function checkRecordings(
  {editor, isReadOnly}: OpenNote,
  {attachmentService, platform}: ActionContext,
  recordings: LocalFile[],
): Promise<(LocalFile & {isRecording: true})[]> {
  try {
    if (!editor.hasView()) {
      throw new UserFacingError(
        'The note was closed or locked while you recorded.',
      );
    }
    if (isReadOnly) {
      throw new UserFacingError('You can no longer edit this note.');
    }
    attachmentService.assertWithinQuota(recordings);
    return recordings.map(file => ({...file, isRecording: true}));
  } catch (error) {
    for (const file of recordings) {
      await offerToSave(platform, file, getErrorMessage(error));
    }
    return [];
  }
}
