import {createId} from '@inkleaf/model/ids';
import {withPendingAttachments} from '../clips/PendingAttachments';
import {enqueueRemoteImages} from '../clips/remoteImages';
import type {ServerContext} from '../core/context';
import {createNotes} from '../notes/createNote';
import {recordImport, type ImportSummary} from './imports';
import type {ConvertedMessage} from './mime/readMessage.worker';

/** Commits the note, its files and its import together, once per message and space. Throws 403 or 413. */
export function saveMessage(
  context: ServerContext,
  userId: string,
  summary: ImportSummary,
  message: ConvertedMessage,
): Promise<void> {
  const noteId = createId();
  const {messageHash} = message;
  return withPendingAttachments(context, userId, async attachments => {
    await attachments.addFiles(message.files);
    const blocks = message.blocks.map(block => attachments.resolveBlock(block));
    await context.db.transaction().execute(async transaction => {
      if (
        !(await recordImport(context, transaction, summary, {
          noteId,
          messageHash,
        }))
      ) {
        return;
      }
      await createNotes(context, transaction, userId, [
        {
          id: noteId,
          spaceId: summary.spaceId,
          folderId: null,
          title: message.title || '(no subject)',
          format: 'rich',
          source: 'email',
          blocks,
        },
      ]);
      await attachments.insertAttachments(transaction, noteId, blocks);
      await enqueueRemoteImages(context, transaction, {noteId, userId}, blocks);
    });
  });
}
