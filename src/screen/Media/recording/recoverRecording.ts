import type {NoteSummary} from '@inkleaf/model/entities';
import type {LocalFile} from '@inkleaf/sync/files/ports';
import {confirmDiscard} from '../../../components/media/openRecorder';
import {isNoteActionAllowed} from '../../../components/notes/noteAccess';
import {getNoteTitle} from '../../../components/notes/noteLabels';
import {confirmAction} from '../../../components/overlay/confirmAction';
import type {InterruptedRecording} from '../../../platform/mediaPorts';
import {getErrorMessage, UserFacingError} from '../../../utils/errorMessages';
import {createAttachmentBlock} from '../../Attachment/attachmentBlocks';
import type {ActionContext} from '../../Library/extensions';
import {offerToSave} from './recordedFiles';

function requireEditableNote(
  {client}: ActionContext,
  noteId: string,
): NoteSummary {
  const note = client.getEntity('notes', noteId);
  if (note?.deletedAt !== null || !isNoteActionAllowed(client, note, 'edit')) {
    throw new UserFacingError(
      'It was interrupted, and you can no longer edit its note.',
    );
  }
  if (note.encrypted) {
    throw new UserFacingError(
      'It was interrupted, and its note has since been encrypted.',
    );
  }
  return note;
}

async function appendFile(
  {client, attachmentService}: ActionContext,
  noteId: string,
  file: LocalFile,
): Promise<void> {
  const block = createAttachmentBlock(
    await attachmentService.addFile(noteId, file),
    file,
  );
  const afterBlockId =
    (await client.readNote(noteId))?.blocks.at(-1)?.id ?? null;
  await client.submitOps(noteId, [{type: 'insertBlock', afterBlockId, block}]);
}

/** Asks until the recording is in its note, saved to the device or discarded, and then releases it. */
export async function recoverRecording(
  context: ActionContext,
  {noteId, file}: InterruptedRecording,
): Promise<void> {
  const {platform, navigation} = context;
  try {
    while (file.sizeBytes > 0) {
      const shouldAdd = await confirmAction({
        title: 'Keep this recording?',
        message: `Your recording in “${getNoteTitle(requireEditableNote(context, noteId))}” was interrupted. What you had recorded is on this device.`,
        cancelLabel: 'Discard',
        confirmLabel: 'Add to note',
      });
      if (shouldAdd) {
        await appendFile(
          context,
          requireEditableNote(context, noteId).id,
          file,
        );
        navigation.navigate('Note', {noteId});
      }
      if (shouldAdd || (await confirmDiscard())) {
        break;
      }
    }
  } catch (error) {
    return offerToSave(platform, file, getErrorMessage(error));
  }
  await platform.fileSystem.releaseFile(file.uri);
}
