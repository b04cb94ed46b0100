import type {EditBase, Op} from '@inkleaf/model/ops';
import {canActOnNote} from '@inkleaf/model/permissions';
import type {SyncContext} from '../context';
import type {OpEntry} from '../queue/Queue';
import {getRecoveryReason, type RecoveryReason} from '../queue/RecoveredEdits';
import {getBodyKey} from '../replica/noteRecord';
import {translateToEpoch} from '../restore/translateToEpoch';
import {getWrittenContent} from './getWrittenContent';
import type {NoteDocument} from './NoteDocument';
import type {OpAuthor} from './OpAuthor';

function isReader({entities, replica}: SyncContext, noteId: string): boolean {
  const userId = replica.feedState.user.id;
  const spaceId = entities.getEntity('notes', noteId)?.spaceId;
  const spaceRole = entities
    .getEntities('memberships')
    .find(
      membership =>
        membership.spaceId === spaceId && membership.userId === userId,
    )?.role;
  const shareRole = entities
    .getEntities('noteShares')
    .find(share => share.noteId === noteId && share.userId === userId)?.role;
  // Before the first pull no role is known, and the server decides.
  return (
    (spaceRole ?? shareRole) !== undefined &&
    !canActOnNote({spaceRole, shareRole, isAuthor: false}, 'edit')
  );
}

export function getReadOnlyReason(
  context: SyncContext,
  document: NoteDocument,
): RecoveryReason | undefined {
  if (document.denialReason) {
    return document.denialReason;
  }
  return isReader(context, document.noteId) ? 'forbidden' : undefined;
}

function recoverOps(
  {recoveredEdits}: SyncContext,
  {noteId, localState}: NoteDocument,
  ops: readonly Op[],
  reason: RecoveryReason,
): void {
  const content = getWrittenContent(localState, ops);
  const isTitleUnsent = ops.some(op => op.type === 'setTitle');
  if (content.blocks.length > 0 || isTitleUnsent) {
    recoveredEdits.saveEdit({...content, isTitleUnsent, noteId, reason});
  }
}

/** Moves `entries` from the queue to the note's recovered edit. */
export function recoverQueuedOps(
  context: SyncContext,
  document: NoteDocument,
  reason: RecoveryReason,
  entries: readonly OpEntry[] = context.queue.getOpEntries(document.noteId),
): void {
  const ops = entries.map(entry => entry.op.op);
  recoverOps(context, document, ops, reason);
  context.queue.deleteEntries(entries);
  document.rebaseOps();
}

/** Deletes the body of a note that the user can no longer reach, and recovers its unsent text. */
export function removeNoteBody(context: SyncContext, noteId: string): void {
  const document = context.documents.getDocument(noteId);
  if (document) {
    document.setDenialReason('removed');
    recoverQueuedOps(context, document, 'removed');
    document.deleteCommittedOps();
  }
  context.store.writeValue(getBodyKey(noteId), null);
  context.store.requestCompaction();
}

export function submitOps(
  context: SyncContext,
  document: NoteDocument,
  author: OpAuthor,
  ops: readonly Op[],
  base: EditBase = document.getBase(),
): void {
  const readOnlyReason = getReadOnlyReason(context, document);
  if (readOnlyReason) {
    recoverOps(context, document, ops, readOnlyReason);
    return;
  }
  const {epoch} = document.body;
  const currentBase = {...translateToEpoch(base, epoch), epoch};
  try {
    document.appendOps(
      ops.map(op => author.createLocalOp(document.noteId, op, currentBase)),
    );
  } catch (error) {
    recoverOps(context, document, ops, getRecoveryReason(error));
  }
}

/** Like `submitOps`, for a note that may not be in memory. Resolves when the ops are durable. */
export async function editNote(
  context: SyncContext,
  noteId: string,
  author: OpAuthor,
  ops: readonly Op[],
  base?: EditBase,
): Promise<void> {
  const {documents, store} = context;
  await documents.runWithDocuments([noteId], () => {
    const document =
      documents.getDocument(noteId) ?? documents.addRemovedDocument(noteId);
    submitOps(context, document, author, ops, base);
    documents.projectSummaries();
  });
  await store.flushWrites();
}
