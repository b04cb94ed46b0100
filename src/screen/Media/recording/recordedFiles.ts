import type {LocalFile} from '@inkleaf/sync/files/ports';
import {confirmDiscard} from '../../../components/media/openRecorder';
import {confirmAction} from '../../../components/overlay/confirmAction';
import type {PlatformServices} from '../../../platform/PlatformServices';
import {getErrorMessage, UserFacingError} from '../../../utils/errorMessages';
import {requestUnlock} from '../../Encryption/certificate/requestUnlock';
import type {ActionContext} from '../../Library/extensions';
import type {OpenNote} from '../../Note/NoteContext';
import {appendRecording, getEditableNote} from './appendRecording';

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

/** Adds `file` at the end of the note, first asking for an unlock if that needs one, and releases it. */
export async function appendOrOfferToSave(
  context: ActionContext,
  noteId: string,
  file: LocalFile,
): Promise<void> {
  const {platform, encryptionService} = context;
  if (
    getEditableNote(context, noteId)?.encrypted &&
    encryptionService.getStatus() === 'locked'
  ) {
    await requestUnlock('Add the recording');
  }
  try {
    await appendRecording(context, noteId, file);
  } catch (error) {
    return offerToSave(platform, file, getErrorMessage(error));
  }
  await platform.fileSystem.releaseFile(file.uri);
}

/** Returns the recordings if the editor can take them. They exist nowhere else, so otherwise it appends or offers to save them. */
export async function checkRecordings(
  {note, editor, isReadOnly}: OpenNote,
  context: ActionContext,
  recordings: LocalFile[],
): Promise<(LocalFile & {isRecording: true})[]> {
  const {attachmentService, platform} = context;
  // The note was closed or locked during the recording.
  if (!editor.hasView()) {
    for (const file of recordings) {
      await appendOrOfferToSave(context, note.id, file);
    }
    return [];
  }
  try {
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
