import type {ServerContext} from '../core/context';
import {splitIntoBatches} from '../utils/splitIntoBatches';
import {indexNotes} from './indexNotes';
import {
  describeStaleNotes,
  listIdleStaleIds,
  listReadableStaleIds,
  type StaleNote,
} from './staleNotes';

const SWEEP_DELAY_MS = 2_000;
const CATCH_UP_TIMEOUT_MS = 5_000;
const MAX_BATCH_NOTE_COUNT = 100;
const MAX_BATCH_BYTES = 1_000_000;

/** Keeps indexing off the write path: a note is indexed when its editing pauses, or when a reader searches. */
export class SearchIndexer {
  private readonly tasksByContentKey = new Map<string, Promise<boolean>>();
  private sweepTimer?: NodeJS.Timeout;
  private lastSweep = Promise.resolve();
  private isStopped = false;

  constructor(private readonly context: ServerContext) {}

  /** Indexes the outdated notes of `userId`. What is left of a long backlog after the timeout stays for the sweep. */
  indexReadableNotes(userId: string): Promise<void> {
    return this.indexListedNotes(
      () => listReadableStaleIds(this.context, userId, MAX_BATCH_NOTE_COUNT),
      performance.now() + CATCH_UP_TIMEOUT_MS,
    );
  }

  scheduleSweep(): void {
    if (!this.isStopped) {
      this.sweepTimer ??= setTimeout(() => {
        this.lastSweep = this.lastSweep.then(() => this.sweepIdleNotes());
      }, SWEEP_DELAY_MS);
    }
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.sweepTimer);
    await this.lastSweep;
  }

  private async sweepIdleNotes(): Promise<void> {
    const {logger} = this.context;
    this.sweepTimer = undefined;
    await this.indexListedNotes(() =>
      listIdleStaleIds(this.context, MAX_BATCH_NOTE_COUNT),
    ).catch(error => logger.error({err: error}, 'search index sweep failed'));
  }

  private async indexListedNotes(
    listNoteIds: () => Promise<string[]>,
    deadline = Infinity,
  ): Promise<void> {
    let hasMore = true;
    while (hasMore) {
      const notes = await describeStaleNotes(
        this.context.db,
        await listNoteIds(),
      );
      let hasProgressed = false;
      for (const batch of splitIntoBatches(
        notes,
        note => note.sizeBytes,
        MAX_BATCH_BYTES,
      )) {
        if (this.isStopped || performance.now() > deadline) {
          return;
        }
        hasProgressed = (await this.indexBatch(batch)) || hasProgressed;
      }
      hasMore = hasProgressed && notes.length === MAX_BATCH_NOTE_COUNT;
    }
  }

  /** Joins the running tasks that index the same content. Returns false when a task fails. */
  private async indexBatch(notes: readonly StaleNote[]): Promise<boolean> {
    const tasks = this.tasksByContentKey;
    const newNotes = notes.filter(note => !tasks.has(note.contentKey));
    if (newNotes.length > 0) {
      const task = this.runIndexTask(newNotes);
      newNotes.forEach(note => tasks.set(note.contentKey, task));
    }
    const outcomes = await Promise.all(
      notes.flatMap(note => tasks.get(note.contentKey) ?? []),
    );
    return outcomes.every(Boolean);
  }

  private async runIndexTask(notes: readonly StaleNote[]): Promise<boolean> {
    const noteIds = notes.map(note => note.noteId);
    try {
      await indexNotes(this.context, noteIds);
      return true;
    } catch (error) {
      this.context.logger.error({err: error, noteIds}, 'indexing failed');
      return false;
    } finally {
      notes.forEach(note => this.tasksByContentKey.delete(note.contentKey));
    }
  }
}
