import type {Attachment} from '@inkleaf/model/entities';
import type {SyncClient} from '@inkleaf/sync/types';
import {isNoteActionAllowed} from '../../components/notes/noteAccess';

export function canReplaceAttachment(
  client: SyncClient,
  {noteId}: Attachment,
): boolean {
  const note = client.getEntity('notes', noteId);
  return note?.deletedAt === null && isNoteActionAllowed(client, note, 'edit');
}
