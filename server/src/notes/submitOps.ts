import {createShortId} from '@inkleaf/model/ids';
import type {Op} from '@inkleaf/model/ops';
import type {ServerContext} from '../core/context';
import type {DatabaseTransaction} from '../core/database';
import {sanitizeValue} from '../core/json';
import {commitUnderLock} from './commit/commitUnderLock';
import type {Submission} from './commit/planCommit';
import {getNote, type NoteWithBlocks} from './loadNotes';
import {lockNote} from './lockNotes';
import {writeSnapshots} from './snapshot/writeSnapshots';

/** The `clientId` of the server's own ops. The request schemas do not allow it. */
export const SERVER_CLIENT_ID = '(server)';

/** Commits `submission` and its snapshot within the caller's transaction, or throws its refusal. */
export async function commitSubmission(
  context: ServerContext,
  transaction: DatabaseTransaction,
  submission: Submission,
): Promise<void> {
  const {noteId} = submission;
  const [plan] = await commitUnderLock(
    context,
    transaction,
    [{noteId, submissions: [submission]}],
    null,
  );
  if (plan?.refused[0]) {
    throw plan.refused[0].error;
  }
  await writeSnapshots(context, transaction, [noteId]);
}

/**
 * Edits a note as `userId` within the caller's transaction and returns the result. `createOps`
 * receives the locked, current note, so its ops conflict with nothing. Open editors receive them on
 * commit. Throws the same errors as `POST /notes/:id/ops`.
 */
export async function submitOps(
  context: ServerContext,
  transaction: DatabaseTransaction,
  {noteId, userId}: {noteId: string; userId: string},
  createOps: (note: NoteWithBlocks) => readonly Op[],
): Promise<NoteWithBlocks> {
  await lockNote(transaction, noteId);
  const note = await getNote(transaction, noteId);
  const ops = sanitizeValue(createOps(note)).map((op, opIndex) => ({
    id: createShortId(),
    op,
    baseVersion: note.version,
    sequence: note.version + opIndex,
  }));
  await commitSubmission(context, transaction, {
    noteId,
    userId,
    clientId: SERVER_CLIENT_ID,
    ops,
  });
  return getNote(transaction, noteId);
}
