import {chunk} from 'es-toolkit';
import {BatchQueue} from '../../utils/BatchQueue';
import type {ServerContext} from '../../core/context';
import {writeSnapshots} from './writeSnapshots';

const IDLE_DELAY_MS = 400;
export const MAX_SNAPSHOT_DELAY_MS = 3_000;
const NOTES_PER_TRANSACTION = 20;

/** Debounces the snapshots of edited notes. */
export class SnapshotScheduler {
  private readonly timersByNoteId = new Map<
    string,
    {timer: NodeJS.Timeout; deadline: number}
  >();
  private readonly dueNoteIds = new BatchQueue<string>(async noteIds => {
    for (const batchNoteIds of chunk(noteIds, NOTES_PER_TRANSACTION)) {
      await this.writeBatch(batchNoteIds);
    }
  });

  constructor(private readonly context: ServerContext) {}

  scheduleSnapshot(noteId: string): void {
    const scheduled = this.timersByNoteId.get(noteId);
    if (!scheduled) {
      const timer = setTimeout(
        () => this.enqueueSnapshot(noteId),
        IDLE_DELAY_MS,
      );
      this.timersByNoteId.set(noteId, {
        timer,
        deadline: performance.now() + MAX_SNAPSHOT_DELAY_MS,
      });
    } else if (performance.now() + IDLE_DELAY_MS < scheduled.deadline) {
      scheduled.timer.refresh();
    }
  }

  /** Writes the snapshots that a crashed process or a failed transaction left unwritten. */
  async resumeSnapshots(): Promise<void> {
    const heads = await this.context.db
      .selectFrom('noteHeads')
      .select('id')
      .where('needsSnapshot', '=', true)
      .execute();
    heads.forEach(head => this.enqueueSnapshot(head.id));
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

  private async writeBatch(noteIds: string[]): Promise<void> {
    try {
      await this.context.db
        .transaction()
        .execute(transaction =>
          writeSnapshots(this.context, transaction, noteIds),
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
