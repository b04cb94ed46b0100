import {getAttachmentIds} from '@inkleaf/model/projections';
import type {RecoveredEdit} from '@inkleaf/sync/types';
import {createNoteWithFiles} from '../actions/noteActions';
import type {ActionContext} from '../extensions';

/** Moves the edit and its refused files to a new personal note, and returns the note's id. */
export async function saveRecoveredEdit(
  context: ActionContext,
  {id: editId, title, format, blocks}: RecoveredEdit,
): Promise<string> {
  const {client, attachmentService} = context;
  const spaceId = client.getUser().personalSpaceId;
  const note = await createNoteWithFiles(context, {
    spaceId,
    title,
    format,
    blocks,
  });
  const referencedIds = getAttachmentIds(
    (await client.readNote(note.id))?.blocks ?? blocks,
  );
  const copiedIds = getAttachmentIds(blocks).filter(
    id => !referencedIds.includes(id),
  );
  // An attachment's first upload has its id. A refused replacement is not in the copy, and stays.
  for (const {id, refusal} of attachmentService.getUploads()) {
    if (refusal !== null && copiedIds.includes(id)) {
      await attachmentService.cancelUpload(id);
    }
  }
  await client.discardRecoveredEdit(editId);
  return note.id;
}
