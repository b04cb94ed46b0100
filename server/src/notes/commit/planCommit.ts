import {isContentOp} from '@inkleaf/model/encryptionProtocol';
import {MAX_REWRITTEN_SIZE_PER_REQUEST} from '@inkleaf/model/limits';
import {applyOps} from '@inkleaf/model/merge/applyOps';
import type {
  CommittedOp,
  ConflictCopy,
  NoteState,
  SubmittedOp,
} from '@inkleaf/model/ops';
import {assertNoteAction, type NoteAccess} from '../../policy/authorization';
import {
  assertAcceptsOps,
  assertShallowJson,
  translateOpErrors,
} from '../noteErrors';

/** Ops of one client that are committed together or not at all. */
export interface Submission {
  noteId: string;
  userId: string;
  clientId: string;
  epoch?: string;
  ops: readonly SubmittedOp[];
}

/** Everything needed to authorize and merge ops without a query. Valid while `accessStamp` and the version match. */
export interface WritableNote {
  noteId: string;
  state: NoteState;
  encrypted: boolean;
  deletedAt: string | null;
  epoch: string;
  accessStamp: string;
  accessByUserId: Map<string, NoteAccess>;
}

export interface SubmissionResult {
  /** The state directly after the submission's ops. */
  state: NoteState;
  /** The ops that were not duplicates. */
  ops: CommittedOp[];
  conflictCopies: ConflictCopy[];
  deletedAt: string | null;
  historyFloor: number;
}

export interface CommitPlan<Item extends Submission = Submission> {
  baseState: NoteState;
  /** The note after `ops`. */
  note: WritableNote;
  ops: CommittedOp[];
  conflictCopies: ConflictCopy[];
  accepted: {submission: Item; result: SubmissionResult}[];
  refused: {submission: Item; error: unknown}[];
}

/** Returns the ids of the ops that have no `sequence`, and so are de-duplicated by a receipt. */
export function getReceiptIds(ops: readonly SubmittedOp[]): string[] {
  return ops.filter(op => op.sequence === undefined).map(op => op.id);
}

function omitRepeatedOps(
  ops: readonly SubmittedOp[],
  receiptIds: ReadonlySet<string>,
): readonly SubmittedOp[] {
  if (ops.every(op => op.sequence !== undefined)) {
    return ops;
  }
  const seenIds = new Set<string>();
  return ops.filter(({id, sequence}) => {
    const isRepeated =
      sequence === undefined && (receiptIds.has(id) || seenIds.has(id));
    seenIds.add(id);
    return !isRepeated;
  });
}

function mergeSubmission(
  note: WritableNote,
  {userId, clientId, epoch, ops}: Submission,
  receiptIds: ReadonlySet<string>,
  createdAt: string,
): SubmissionResult {
  const access = note.accessByUserId.get(userId);
  assertNoteAction(access, 'edit');
  // The title and tags of an encrypted note stay readable.
  const encrypted = note.encrypted && ops.some(({op}) => isContentOp(op));
  assertAcceptsOps({epoch: note.epoch, encrypted}, epoch);
  assertShallowJson(ops);
  // Copies only the known properties, because the op is logged and broadcast.
  const clientOps = omitRepeatedOps(ops, receiptIds).map(
    (submittedOp): Omit<CommittedOp, 'version'> => ({
      id: submittedOp.id,
      op: submittedOp.op,
      sequence: submittedOp.sequence,
      baseVersion: submittedOp.baseVersion,
      baseFormat: submittedOp.baseFormat,
      observedSequences: submittedOp.observedSequences,
      displacedWrites: submittedOp.displacedWrites,
      isReplay: submittedOp.isReplay,
      clientId,
      userId,
      createdAt,
    }),
  );
  const {state, appliedOps, conflictCopies} = translateOpErrors(() =>
    applyOps(note.state, clientOps, MAX_REWRITTEN_SIZE_PER_REQUEST),
  );
  return {
    state,
    ops: appliedOps,
    conflictCopies,
    deletedAt: note.deletedAt,
    historyFloor: access.historyFloor,
  };
}

/** Merges `submissions` into `baseNote` in order, without I/O. A refused submission does not affect the others. */
export function planCommit<Item extends Submission>(
  baseNote: WritableNote,
  submissions: readonly Item[],
  createdAt: string,
  committedReceiptIds: readonly string[] = [],
): CommitPlan<Item> {
  const plan: CommitPlan<Item> = {
    baseState: baseNote.state,
    note: {...baseNote},
    ops: [],
    conflictCopies: [],
    accepted: [],
    refused: [],
  };
  const receiptIds = new Set(committedReceiptIds);
  for (const submission of submissions) {
    try {
      const result = mergeSubmission(
        plan.note,
        submission,
        receiptIds,
        createdAt,
      );
      getReceiptIds(result.ops).forEach(opId => receiptIds.add(opId));
      plan.note.state = result.state;
      result.ops.forEach(op => plan.ops.push(op));
      result.conflictCopies.forEach(copy => plan.conflictCopies.push(copy));
      plan.accepted.push({submission, result});
    } catch (error) {
      plan.refused.push({submission, error});
    }
  }
  return plan;
}
