import type {LocalFile} from '@inkleaf/sync/files/ports';
import {confirmDiscard} from '../../../components/media/openRecorder';
import {requestChoice} from '../../../components/overlay/confirmAction';
import type {PlatformServices} from '../../../platform/PlatformServices';
import {getErrorMessage, UserFacingError} from '../../../utils/errorMessages';
import {requestUnlock} from '../../Encryption/certificate/requestUnlock';
import type {ActionContext} from '../../Library/extensions';
import type {OpenNote} from '../../Note/NoteContext';
import {appendRecording, getEditableNote} from './appendRecording';

interface SaveOptions {
  /** The `RecordingStore` has the whole file, so dismissing the dialog postpones the decision. */
  isStored?: boolean;
}

/** Asks until the user keeps the recording, confirms discarding it, or postpones a stored one. */
export async function requestDecision(
  question: {title: string; message: string; confirmLabel: string},
  options: SaveOptions = {},
): Promise<'keep' | 'discard' | 'postpone'> {
  const choice = await requestChoice({...question, cancelLabel: 'Discard'});
  if (choice === 'confirm') {
    return 'keep';
  }
  if (choice === 'dismiss' && options.isStored) {
    return 'postpone';
  }
  return (await confirmDiscard())
    ? 'discard'
    : requestDecision(question, options);
}

/** Asks until `file` is saved or discarded, and releases it. Resolves to false, without a release, if the user postpones. */
export async function offerToSave(
  platform: PlatformServices,
  file: LocalFile,
  reason: string,
  options?: SaveOptions,
): Promise<boolean> {
  const decision = await requestDecision(
    {
      title: 'This recording isn’t saved yet',
      message: `${reason} Save the recording to this device to keep it.`,
      confirmLabel: 'Save to device',
    },
    options,
  );
  if (decision === 'postpone') {
    return false;
  }
  if (decision === 'keep') {
    return saveRecording(platform, file, options);
  }
  await platform.fileSystem.releaseFile(file.uri);
  return true;
}

/** Resolves like `offerToSave`. */
export async function saveRecording(
  platform: PlatformServices,
  file: LocalFile,
  options?: SaveOptions,
): Promise<boolean> {
  const failureReason = await platform
    .saveFile(file)
    .then(
      isSaved => (isSaved ? undefined : 'Saving was cancelled.'),
      getErrorMessage,
    );
  if (failureReason) {
    return offerToSave(platform, file, failureReason, options);
  }
  await platform.fileSystem.releaseFile(file.uri);
  return true;
}

/** Adds `file` at the end of the note, first asking for an unlock if that needs one. Releases it and resolves like `offerToSave`. */
export async function appendOrOfferToSave(
  context: ActionContext,
  noteId: string,
  file: LocalFile,
  options?: SaveOptions,
): Promise<boolean> {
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
    return offerToSave(platform, file, getErrorMessage(error), options);
  }
  await platform.fileSystem.releaseFile(file.uri);
  return true;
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
