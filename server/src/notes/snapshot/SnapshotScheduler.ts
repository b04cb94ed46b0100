import {chunk, clamp, delay, forEachAsync} from 'es-toolkit';
import {BatchQueue} from '../../utils/BatchQueue';
import {getTimestamp} from '../../core/clock';
import type {ServerContext} from '../../core/context';
import {appendMergedOps, type MergedOps} from './mergedOps';
import {writeSnapshots} from './writeSnapshots';

export const SNAPSHOT_IDLE_DELAY_MS = 400;
/** The deadline for a note whose editing never pauses grows with the number of edited notes. */
const DEADLINE_MS_PER_ACTIVE_NOTE = 25;
const MIN_DEADLINE_MS = 3_000;
export const MAX_SNAPSHOT_DELAY_MS = 10_000;
const NOTES_PER_TRANSACTION = 20;
const TRANSACTION_CONCURRENCY = 3;
/** Lets due notes accumulate, because a transaction costs nearly as much for one note as for many. */
const MIN_WRITE_INTERVAL_MS = 100;

/** Debounces the snapshots of edited notes. */
export class SnapshotScheduler {
  private readonly timersByNoteId = new Map<
    string,
    {timer: NodeJS.Timeout; deadline: number}
  >();
  private readonly mergedOpsByNoteId = new Map<string, MergedOps>();
  private readonly dueNoteIds = new BatchQueue<string>(async noteIds => {
    await Promise.all([
      delay(MIN_WRITE_INTERVAL_MS),
      forEachAsync(
        chunk(noteIds, NOTES_PER_TRANSACTION),
        batchNoteIds => this.writeBatch(batchNoteIds),
        {concurrency: TRANSACTION_CONCURRENCY},
      ),
    ]);
  });

  constructor(private readonly context: ServerContext) {}

  scheduleSnapshot(mergedOps: MergedOps): void {
    const {noteId} = mergedOps;
    this.mergedOpsByNoteId.set(
      noteId,
      appendMergedOps(this.mergedOpsByNoteId.get(noteId), mergedOps),
    );
    const scheduled = this.timersByNoteId.get(noteId);
    if (!scheduled) {
      const timer = setTimeout(
        () => this.enqueueSnapshot(noteId),
        SNAPSHOT_IDLE_DELAY_MS,
      );
      this.timersByNoteId.set(noteId, {
        timer,
        deadline:
          performance.now() +
          clamp(
            this.timersByNoteId.size * DEADLINE_MS_PER_ACTIVE_NOTE,
            MIN_DEADLINE_MS,
            MAX_SNAPSHOT_DELAY_MS,
          ),
      });
    } else if (
      performance.now() + SNAPSHOT_IDLE_DELAY_MS <
      scheduled.deadline
    ) {
      scheduled.timer.refresh();
    }
  }

  /**
   * Writes the snapshots that a crashed process or a failed transaction left unwritten. An active
   * note, one that was just edited, is scheduled in the process that committed the edit.
   */
  async resumeSnapshots(skipsActiveNotes = false): Promise<void> {
    const idleSince = skipsActiveNotes
      ? getTimestamp(this.context.clock, -MAX_SNAPSHOT_DELAY_MS)
      : 'infinity';
    const heads = await this.context.db
      .selectFrom('noteHeads')
      .select('id')
      .where('needsSnapshot', '=', true)
      .where('updatedAt', '<=', idleSince)
      .execute();
    for (const {id} of heads) {
      // Another process may have committed later ops.
      this.mergedOpsByNoteId.delete(id);
      this.enqueueSnapshot(id);
    }
    await this.dueNoteIds.waitUntilIdle();
  }

  /** Writes all scheduled snapshots now. */
  async flushSnapshots(): Promise<void> {
    [...this.timersByNoteId.keys()].forEach(noteId =>
      this.enqueueSnapshot(noteId),
    );
    await this.dueNoteIds.waitUntilIdle();
  }

  private enqueueSnapshot(noteId: string): void {
    clearTimeout(this.timersByNoteId.get(noteId)?.timer);
    this.timersByNoteId.delete(noteId);
    this.dueNoteIds.addItem(noteId);
  }

  private takeMergedOps(noteIds: readonly string[]): Map<string, MergedOps> {
    const taken = noteIds.flatMap(id => this.mergedOpsByNoteId.get(id) ?? []);
    noteIds.forEach(id => this.mergedOpsByNoteId.delete(id));
    return new Map(taken.map(mergedOps => [mergedOps.noteId, mergedOps]));
  }

  private async writeBatch(noteIds: string[]): Promise<void> {
    const mergedOps = this.takeMergedOps(noteIds);
    try {
      await this.context.db
        .transaction()
        .execute(transaction =>
          writeSnapshots(this.context, transaction, noteIds, mergedOps),
        );
    } catch (error) {
      if (noteIds.length === 1) {
        this.context.logger.error({err: error, noteIds}, 'snapshot failed');
        return;
      }
      // Isolate the note that failed, so that it does not block the rest of its batch.
      for (const noteId of noteIds) {
        await this.writeBatch([noteId]);
      }
    }
  }
}
