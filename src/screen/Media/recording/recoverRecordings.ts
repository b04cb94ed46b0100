import {
  ignoreKeyError,
  type NoteDecryptor,
} from '@inkleaf/sync/encryption/NoteDecryptor';
import {getNoteTitle} from '../../../components/notes/noteLabels';
import {confirmAction} from '../../../components/overlay/confirmAction';
import {hideToast, showToast} from '../../../components/overlay/toast';
import type {InterruptedRecording} from '../../../platform/mediaPorts';
import type {ActionContext} from '../../Library/extensions';
import {getEditableNote} from './appendRecording';
import {
  appendOrOfferToSave,
  offerToSave,
  requestDecision,
} from './recordedFiles';
import {isUnlockRequired} from './recordingEncryption';

const SAVE_OPTIONS = {isStored: true};

function confirmDiscardUnreadable(): Promise<boolean> {
  return confirmAction({
    title: 'This recording can’t be opened',
    message: 'It was encrypted for your earlier certificate, or is damaged.',
    confirmLabel: 'Discard',
    isDestructive: true,
  });
}

async function waitForUnlock({
  encryptionService,
  navigation,
}: ActionContext): Promise<NoteDecryptor> {
  const toast = {
    message:
      'A recording was interrupted. Unlock your encrypted notes to get it back.',
    action: {label: 'View', onPress: () => navigation.navigate('Encryption')},
  };
  if (encryptionService.getStatus() !== 'unlocked') {
    showToast(toast);
  }
  const decryptor = await encryptionService.waitUntilUnlocked();
  hideToast(toast);
  return decryptor;
}

/** Asks until the recording is in its note, saved to the device or discarded. Resolves to false if the user postpones. */
async function offerRecording(
  context: ActionContext,
  recording: InterruptedRecording,
  isProtected: boolean,
): Promise<boolean> {
  const {platform, navigation} = context;
  const {noteId} = recording;
  const note = getEditableNote(context, noteId);
  if (note) {
    const warning =
      isProtected && !note.encrypted ? ' The note is no longer encrypted.' : '';
    const message = `Your recording in “${getNoteTitle(note)}” was interrupted. What you had recorded is on this device.${warning}`;
    const decision = await requestDecision(
      {title: 'Keep this recording?', message, confirmLabel: 'Add to note'},
      SAVE_OPTIONS,
    );
    if (decision !== 'keep') {
      return decision === 'discard';
    }
    // Loading an hour of chunks takes seconds.
    navigation.navigate('Note', {noteId});
    showToast({message: 'Adding the recording to the end of the note…'});
  }
  // The notes can lock while the dialog is open, so nothing is decrypted before it closes.
  let decryptor: NoteDecryptor | undefined;
  const file = await recording
    .loadFile(async chunk => {
      decryptor ??= await waitForUnlock(context);
      return decryptor.unsealBytes(noteId, chunk);
    })
    .catch(ignoreKeyError);
  if (!file) {
    return confirmDiscardUnreadable();
  }
  if (file.sizeBytes === 0) {
    // Another tab has recovered it in the meantime.
    await platform.fileSystem.releaseFile(file.uri);
    return true;
  }
  const isReleased = note
    ? await appendOrOfferToSave(context, noteId, file, SAVE_OPTIONS)
    : await offerToSave(
        platform,
        file,
        'It was interrupted, and you can no longer edit its note.',
        SAVE_OPTIONS,
      );
  if (!isReleased) {
    await recording.unloadFile(file);
  }
  return isReleased;
}

/** Offers each recording: those of plain notes at once, and the others after the next unlock. */
export async function recoverRecordings(
  context: ActionContext,
  recordings: readonly InterruptedRecording[],
  signal: AbortSignal,
): Promise<void> {
  const queue = [];
  for (const recording of recordings) {
    const isProtected = await isUnlockRequired(context, recording);
    queue.push({recording, isProtected});
  }
  queue.sort(
    (first, second) => Number(first.isProtected) - Number(second.isProtected),
  );
  for (const {recording, isProtected} of queue) {
    if (isProtected && !signal.aborted) {
      await waitForUnlock(context);
    }
    if (signal.aborted) {
      return;
    }
    if (
      (await recording.isEmpty()) ||
      (await offerRecording(context, recording, isProtected))
    ) {
      await recording.deleteContent();
    } else {
      showToast({
        message: 'The recording is kept. Inkleaf will ask again next time.',
      });
    }
  }
}
