import type {NoteView, SyncClient} from '../types';

const READ_BATCH_SIZE = 50;
const TIME_SLICE_MS = 12;

/** A value derived from each note's content: computed on demand, kept in memory only, and dropped when the note changes. */
class NoteProjectionCache<Value> {
  private readonly values = new Map<string, Value>();
  /** The notes that changed since the current batch was read. */
  private readonly changedNoteIds = new Set<string>();
  private lastLoad: Promise<unknown> = Promise.resolve();
  private sliceDeadline = 0;

  constructor(
    private readonly client: SyncClient,
    private readonly projectNote: (view: NoteView) => Value,
  ) {
    client.subscribeToNoteChanges(noteIds => {
      for (const noteId of noteIds) {
        this.values.delete(noteId);
        this.changedNoteIds.add(noteId);
      }
    });
  }

  getValue(noteId: string): Value | undefined {
    return this.values.get(noteId);
  }

  /** Computes the missing values. Loads run one at a time, so concurrent callers share the work. */
  async loadValues(noteIds: readonly string[]): Promise<void> {
    const missingIds = this.listMissingIds(noteIds);
    if (missingIds.length > 0) {
      const load = this.lastLoad.then(async () => {
        await this.loadMissingValues(missingIds);
        // The second pass covers the notes that changed during the first.
        await this.loadMissingValues(noteIds);
      });
      this.lastLoad = Promise.allSettled([load]);
      await load;
    }
  }

  private listMissingIds(noteIds: readonly string[]): string[] {
    return noteIds.filter(noteId => !this.values.has(noteId));
  }

  private async loadMissingValues(noteIds: readonly string[]): Promise<void> {
    const missingIds = this.listMissingIds(noteIds);
    for (let index = 0; index < missingIds.length; index += READ_BATCH_SIZE) {
      this.changedNoteIds.clear();
      const views = await this.client.readNotes(
        missingIds.slice(index, index + READ_BATCH_SIZE),
      );
      for (const [noteId, view] of views) {
        await this.yieldAfterTimeSlice();
        if (!this.changedNoteIds.has(noteId)) {
          this.values.set(noteId, this.projectNote(view));
        }
      }
    }
  }

  private async yieldAfterTimeSlice(): Promise<void> {
    if (Date.now() > this.sliceDeadline) {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      this.sliceDeadline = Date.now() + TIME_SLICE_MS;
    }
  }
}

/** Returns a getter of the one cache of `projectNote` for a client. The cache is released with the client. */
export function defineProjection<Value>(
  projectNote: (view: NoteView) => Value,
): (client: SyncClient) => NoteProjectionCache<Value> {
  const caches = new WeakMap<SyncClient, NoteProjectionCache<Value>>();
  return client => {
    const cache =
      caches.get(client) ?? new NoteProjectionCache(client, projectNote);
    caches.set(client, cache);
    return cache;
  };
}
