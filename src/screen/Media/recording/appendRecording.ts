import {MissingKeyError} from '@inkleaf/crypto/errors';
import type {Block} from '@inkleaf/model/blocks';
import type {NoteSummary} from '@inkleaf/model/entities';
import type {Op} from '@inkleaf/model/ops';
import type {LocalFile} from '@inkleaf/sync/files/ports';
import {isNoteActionAllowed} from '../../../components/notes/noteAccess';
import {UserFacingError} from '../../../utils/errorMessages';
import {createAttachmentBlock} from '../../Attachment/attachmentBlocks';
import type {ActionContext} from '../../Library/extensions';

export function getEditableNote(
  {client}: ActionContext,
  noteId: string,
): NoteSummary | undefined {
  const note = client.getEntity('notes', noteId);
  return note?.deletedAt === null && isNoteActionAllowed(client, note, 'edit')
    ? note
    : undefined;
}

function createAppendOp(block: Block, blocks: readonly Block[] = []): Op {
  return {type: 'insertBlock', afterBlockId: blocks.at(-1)?.id ?? null, block};
}

function openEncryptedNote({encryptionService}: ActionContext, noteId: string) {
  return encryptionService.openNote(noteId).catch(error => {
    throw error instanceof MissingKeyError ||
      encryptionService.getStatus() === 'noCertificate'
      ? new UserFacingError(
          'The note is encrypted, and you don’t have its key.',
        )
      : error;
  });
}

/** Queues `file` and adds it at the end of a note that need not be open. Resolves once both are durable. */
export async function appendRecording(
  context: ActionContext,
  noteId: string,
  file: LocalFile,
): Promise<void> {
  const {client, attachmentService} = context;
  const note = getEditableNote(context, noteId);
  if (!note) {
    throw new UserFacingError('You can no longer edit this note.');
  }
  const session = note.encrypted
    ? await openEncryptedNote(context, noteId)
    : undefined;
  try {
    const block = createAttachmentBlock(
      await attachmentService.addFile(noteId, file),
      file,
    );
    if (session) {
      session.submitOps([createAppendOp(block, session.getView().blocks)]);
      await client.sealedEdits.flushEdits();
    } else {
      const blocks = (await client.readNote(noteId))?.blocks;
      await client.submitOps(noteId, [createAppendOp(block, blocks)]);
    }
  } finally {
    session?.close();
  }
}
