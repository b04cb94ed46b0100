import {applyOps} from '@inkleaf/model/merge/applyOps';
import {sql} from 'kysely';
import {getTimestamp} from '../../core/clock';
import type {ServerContext} from '../../core/context';
import type {DatabaseTransaction} from '../../core/database';
import {listNoteAccess} from '../../policy/authorization';
import {loadNotes} from '../loadNotes';
import {lockNotes} from '../lockNotes';
import {getReplayableOps, includesFormatChange, readLogTails} from '../opLog';
import {writeSnapshots} from '../snapshot/writeSnapshots';
import {
  getReceiptIds,
  planCommit,
  type CommitPlan,
  type Submission,
  type WritableNote,
} from './planCommit';
import {writeCommits} from './writeCommits';

/** The submissions to one note, in arrival order. */
export interface NoteBatch<Item extends Submission = Submission> {
  noteId: string;
  submissions: Item[];
  /** An earlier state of the note, from which the log may lead to the current one. */
  cachedNote?: WritableNote;
}

/** Returns the cached notes that the log can bring up to date, by id. */
async function refreshCachedNotes(
  transaction: DatabaseTransaction,
  batches: readonly NoteBatch[],
): Promise<Map<string, WritableNote>> {
  const cachedNotes = new Map(
    batches.flatMap(({noteId, cachedNote}) =>
      cachedNote ? [[noteId, cachedNote] as const] : [],
    ),
  );
  const positions = [...cachedNotes.values()].map(({noteId, state}) => ({
    noteId,
    afterVersion: state.version,
  }));
  const notes = new Map<string, WritableNote>();
  for (const tail of positions.length > 0
    ? await readLogTails(transaction, positions)
    : []) {
    const note = cachedNotes.get(tail.noteId);
    const ops =
      note?.accessStamp === tail.accessStamp &&
      getReplayableOps(tail, note.state.version);
    if (note && ops) {
      notes.set(note.noteId, {...note, state: applyOps(note.state, ops).state});
    }
  }
  return notes;
}

async function loadWritableNotes(
  transaction: DatabaseTransaction,
  batches: readonly NoteBatch[],
): Promise<Map<string, WritableNote>> {
  const notes = await refreshCachedNotes(transaction, batches);
  const missingIds = batches
    .map(batch => batch.noteId)
    .filter(noteId => !notes.has(noteId));
  for (const {note, epoch, accessStamp} of await loadNotes(
    transaction,
    missingIds,
  )) {
    const {id: noteId, state, encrypted, deletedAt} = note;
    notes.set(noteId, {
      noteId,
      state,
      encrypted,
      deletedAt,
      epoch,
      accessStamp,
      accessByUserId: new Map(),
    });
  }
  // Read after the stamps, so that a concurrent membership change invalidates what is cached here.
  for (const access of await listNoteAccess(
    transaction,
    batches.flatMap(batch => batch.submissions),
  )) {
    notes.get(access.noteId)?.accessByUserId.set(access.userId, access);
  }
  return notes;
}

async function findReceiptIds(
  transaction: DatabaseTransaction,
  {noteId, submissions}: NoteBatch,
): Promise<string[]> {
  const opIds = submissions.flatMap(submission =>
    getReceiptIds(submission.ops),
  );
  if (opIds.length === 0) {
    return [];
  }
  const receipts = await transaction
    .selectFrom('noteOpReceipts')
    .select('opId')
    .where('noteId', '=', noteId)
    .where('opId', '=', sql<string>`ANY(${opIds})`)
    .execute();
  return receipts.map(receipt => receipt.opId);
}

/** Commits `batches` against the current rows. Returns no plan for a note that does not exist. */
export async function commitUnderLock<Item extends Submission>(
  context: ServerContext,
  transaction: DatabaseTransaction,
  batches: readonly NoteBatch<Item>[],
  writerId: string | null,
): Promise<CommitPlan<Item>[]> {
  await lockNotes(
    transaction,
    batches.map(batch => batch.noteId),
  );
  const notes = await loadWritableNotes(transaction, batches);
  const plans: CommitPlan<Item>[] = [];
  for (const batch of batches) {
    const note = notes.get(batch.noteId);
    if (note) {
      const receiptIds = await findReceiptIds(transaction, batch);
      plans.push(
        planCommit(
          note,
          batch.submissions,
          getTimestamp(context.clock),
          receiptIds,
        ),
      );
    }
  }

  const writtenIds = await writeCommits(transaction, plans, {
    writerId,
    isLocked: true,
  });
  const skippedPlan = plans.find(
    ({note, ops}) => ops.length > 0 && !writtenIds.has(note.noteId),
  );
  if (skippedPlan) {
    throw new Error(
      `version of note ${skippedPlan.note.noteId} differs between its head and its log`,
    );
  }
  // Storing the converted state at once means that no other release ever replays a setFormat op.
  const convertedIds = plans
    .filter(plan => includesFormatChange(plan.ops))
    .map(plan => plan.note.noteId);
  if (convertedIds.length > 0) {
    await writeSnapshots(context, transaction, convertedIds);
  }
  return plans;
}
