import {EventEmitter, once} from 'node:events';
import {setImmediate, setTimeout} from 'node:timers/promises';
import {createShortId} from '@inkleaf/model/ids';
import {partition} from 'es-toolkit';
import {LRUCache} from 'lru-cache';
import {getTimestamp} from '../../core/clock';
import type {ServerContext} from '../../core/context';
import {createNoteNotFoundError} from '../../policy/authorization';
import {includesFormatChange} from '../opLog';
import type {MergedOps} from '../snapshot/mergedOps';
import {commitUnderLock, type NoteBatch} from './commitUnderLock';
import {
  planCommit,
  type CommitPlan,
  type Submission,
  type SubmissionResult,
  type WritableNote,
} from './planCommit';
import {writeCommits} from './writeCommits';

/** The interval between group commits grows with the previous group's size, so an idle server commits at once. */
const COMMIT_INTERVAL_MS_PER_SUBMISSION = 0.25;
const MAX_COMMIT_INTERVAL_MS = 20;
const MAX_CACHE_BYTES = 64 * 1024 * 1024;
const ESTIMATED_ENTRY_BYTES = 300;

interface PendingSubmission extends Submission {
  resolve(result: SubmissionResult): void;
  reject(error: unknown): void;
}

type PendingBatch = NoteBatch<PendingSubmission>;

function rejectBatches(batches: readonly PendingBatch[], error: unknown): void {
  batches
    .flatMap(batch => batch.submissions)
    .forEach(submission => submission.reject(error));
}

/**
 * Commits the ops of many notes in one statement, merged against cached states and guarded by a
 * compare-and-set. A note that is not cached, whose cache is stale or that has a refused submission
 * is committed under row locks instead, without delaying the others.
 */
export class OpWriter extends EventEmitter<{
  committed: [MergedOps];
  flushed: [];
}> {
  readonly id = createShortId();
  private readonly cache = new LRUCache<string, WritableNote>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: ({state}) =>
      state.size + (state.entries.length + 1) * ESTIMATED_ENTRY_BYTES,
  });
  private readonly queuesByNoteId = new Map<string, PendingSubmission[]>();
  /** Notes with a commit in progress. Their later submissions wait, to stay in order. */
  private readonly committingNoteIds = new Set<string>();
  private isFlushing = false;
  /** Two groups overlap, so that this process merges and broadcasts one while PostgreSQL writes the other. */
  private previousCommit = Promise.resolve();

  constructor(private readonly context: ServerContext) {
    super();
  }

  /** Resolves once the ops are committed, after the `committed` event. */
  commitOps(submission: Submission): Promise<SubmissionResult> {
    return new Promise((resolve, reject) => {
      const {noteId, userId, clientId, epoch, ops} = submission;
      const pending = {noteId, userId, clientId, epoch, ops, resolve, reject};
      const queue = this.queuesByNoteId.get(noteId);
      if (queue) {
        queue.push(pending);
      } else {
        this.queuesByNoteId.set(noteId, [pending]);
      }
      this.scheduleFlush();
    });
  }

  evictNote(noteId: string): void {
    this.cache.delete(noteId);
  }

  async waitUntilIdle(): Promise<void> {
    while (this.isFlushing || this.committingNoteIds.size > 0) {
      await once(this, 'flushed');
    }
  }

  private scheduleFlush(): void {
    if (!this.isFlushing) {
      this.isFlushing = true;
      void this.flushQueues();
    }
  }

  private async flushQueues(): Promise<void> {
    await setImmediate();
    for (
      let batches = this.takeBatches();
      batches.length > 0;
      batches = this.takeBatches()
    ) {
      const submissionCount = batches.reduce(
        (count, batch) => count + batch.submissions.length,
        0,
      );
      const intervalMs = Math.min(
        submissionCount * COMMIT_INTERVAL_MS_PER_SUBMISSION,
        MAX_COMMIT_INTERVAL_MS,
      );
      const interval = setTimeout(intervalMs);
      const commit = this.commitGroup(batches);
      await Promise.all([interval, this.previousCommit]);
      this.previousCommit = commit;
    }
    this.isFlushing = false;
    this.emit('flushed');
  }

  private takeBatches(): PendingBatch[] {
    const batches: PendingBatch[] = [];
    for (const [noteId, submissions] of this.queuesByNoteId) {
      if (!this.committingNoteIds.has(noteId)) {
        this.committingNoteIds.add(noteId);
        this.queuesByNoteId.delete(noteId);
        batches.push({noteId, submissions, cachedNote: this.cache.get(noteId)});
      }
    }
    return batches;
  }

  private async commitGroup(batches: PendingBatch[]): Promise<void> {
    try {
      const createdAt = getTimestamp(this.context.clock);
      // Only a write validates the cache, so a refusal that is based on it is not final.
      const plans = batches
        .map(
          ({cachedNote, submissions}) =>
            cachedNote && planCommit(cachedNote, submissions, createdAt),
        )
        .filter(
          (plan): plan is CommitPlan<PendingSubmission> =>
            plan?.refused.length === 0 && !includesFormatChange(plan.ops),
        );
      const writtenIds = await writeCommits(this.context.db, plans, {
        writerId: this.id,
        isLocked: false,
      });
      plans
        .filter(plan => writtenIds.has(plan.note.noteId))
        .forEach(plan => this.settlePlan(plan));
      const [writtenBatches, missedBatches] = partition(batches, batch =>
        writtenIds.has(batch.noteId),
      );
      this.releaseNotes(writtenBatches);
      if (missedBatches.length > 0) {
        void this.commitMissedBatches(missedBatches);
      }
    } catch (error) {
      rejectBatches(batches, error);
      this.releaseNotes(batches);
    }
  }

  private async commitMissedBatches(batches: PendingBatch[]): Promise<void> {
    try {
      const plans = await this.context.db
        .transaction()
        .execute(transaction =>
          commitUnderLock(this.context, transaction, batches, this.id),
        );
      plans.forEach(plan => this.settlePlan(plan));
      const existingIds = new Set(plans.map(plan => plan.note.noteId));
      rejectBatches(
        batches.filter(batch => !existingIds.has(batch.noteId)),
        createNoteNotFoundError(),
      );
    } catch (error) {
      rejectBatches(batches, error);
    }
    this.releaseNotes(batches);
  }

  private releaseNotes(batches: readonly PendingBatch[]): void {
    batches.forEach(batch => this.committingNoteIds.delete(batch.noteId));
    this.scheduleFlush();
  }

  private settlePlan({
    baseState,
    note,
    ops,
    conflictCopies,
    accepted,
    refused,
  }: CommitPlan<PendingSubmission>): void {
    const {noteId, state, accessStamp} = note;
    this.cache.set(noteId, note);
    if (accepted.length > 0) {
      this.emit('committed', {
        noteId,
        version: state.version,
        accessStamp,
        ops,
        baseState,
        state,
        conflictCopies,
      });
    }
    accepted.forEach(({submission, result}) => submission.resolve(result));
    refused.forEach(({submission, error}) => submission.reject(error));
  }
}
