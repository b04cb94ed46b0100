import {createShortId} from '@inkleaf/model/ids';
import type {LocalOp} from '@inkleaf/model/ops';
import type {DeviceStore} from '../replica/DeviceStore';
import type {EntityView} from '../replica/EntityView';
import type {Mutation} from '../types';
import {Emitter} from '../util/Emitter';
import {getOrInsert} from '../util/getOrInsert';

export const QUEUE_KEY_PREFIX = 'queue/';
const POSITION_DIGIT_COUNT = 12;
/** Appended entries count up from here, and prepended entries down. */
const INITIAL_POSITION = 10 ** POSITION_DIGIT_COUNT / 2;

export interface OpEntry {
  key: string;
  op: LocalOp;
}

export interface MutationEntry {
  key: string;
  mutation: Mutation;
  /** The server has applied it; the entry remains until the feed delivers the result. */
  isAcknowledged?: boolean;
}

export type QueueEntry = OpEntry | MutationEntry;

function createKey(position: number): string {
  return `${QUEUE_KEY_PREFIX}${String(position).padStart(POSITION_DIGIT_COUNT, '0')}-${createShortId()}`;
}

/** Replaces an entry with the same key. */
function insertSorted<Entry extends QueueEntry>(
  entries: Entry[],
  entry: Entry,
): void {
  let index = 0;
  for (let endIndex = entries.length; index < endIndex;) {
    const middleIndex = (index + endIndex) >> 1;
    if ((entries[middleIndex]?.key ?? '') < entry.key) {
      index = middleIndex + 1;
    } else {
      endIndex = middleIndex;
    }
  }
  entries.splice(index, entries[index]?.key === entry.key ? 1 : 0, entry);
}

/**
 * The durable queue of ops and mutations. Each entry has its own key, so tabs append without a
 * lock. A key starts with a Lamport clock: it sorts after every entry that its author had seen.
 */
export class Queue extends Emitter<{changed: []; appended: []}> {
  /** In key order. A note without ops is absent. */
  readonly opsByNoteId = new Map<string, OpEntry[]>();
  /** In key order. */
  mutations: MutationEntry[] = [];
  private readonly entriesByKey = new Map<string, QueueEntry>();
  private firstPosition = INITIAL_POSITION;
  private lastPosition = INITIAL_POSITION;

  constructor(
    private readonly store: DeviceStore,
    private readonly entities: EntityView,
  ) {
    super();
  }

  getOpEntries(noteId: string): readonly OpEntry[] {
    return this.opsByNoteId.get(noteId) ?? [];
  }

  getOps(noteId: string): LocalOp[] {
    return this.getOpEntries(noteId).map(entry => entry.op);
  }

  getUnsentMutations(): MutationEntry[] {
    return this.mutations.filter(entry => !entry.isAcknowledged);
  }

  /** Counts the changes that the server has not committed: those of one note, or all. */
  getUnsentCount(noteId?: string): number {
    const mutations = this.getUnsentMutations();
    return noteId === undefined
      ? this.entriesByKey.size - this.mutations.length + mutations.length
      : this.getOpEntries(noteId).length +
          mutations.filter(entry => entry.mutation.noteId === noteId).length;
  }

  hasEntry({key}: QueueEntry): boolean {
    return this.entriesByKey.has(key);
  }

  appendOp(op: LocalOp): void {
    this.writeEntry({key: createKey(this.lastPosition + 1), op});
    this.emit('appended');
  }

  appendMutation(mutation: Mutation): void {
    this.writeEntry({key: createKey(this.lastPosition + 1), mutation});
    this.emit('appended');
  }

  /** Puts `contents` ahead of every entry, also of those that another tab is appending now. */
  prependEntries(
    contents: readonly ({op: LocalOp} | {mutation: Mutation})[],
  ): void {
    const startPosition = this.firstPosition - contents.length;
    contents.forEach((content, index) =>
      this.writeEntry({key: createKey(startPosition + index), ...content}),
    );
  }

  replaceOp({key}: OpEntry, op: LocalOp): void {
    this.writeEntry({key, op});
  }

  acknowledgeMutation({key, mutation}: MutationEntry): void {
    const {method, path} = mutation.request;
    this.writeEntry({
      key,
      mutation: {...mutation, request: {method, path}},
      isAcknowledged: true,
    });
  }

  deleteEntries(entries: readonly QueueEntry[]): void {
    entries.forEach(entry => this.store.writeValue(entry.key, null));
    this.unloadEntries(entries);
  }

  /** Removes `entries` from memory and leaves them in the store. */
  unloadEntries(entries: readonly QueueEntry[]): void {
    if (entries.length === 0) {
      return;
    }
    const noteIds = new Set<string>();
    for (const entry of entries) {
      this.entriesByKey.delete(entry.key);
      if ('op' in entry) {
        noteIds.add(entry.op.noteId);
      } else {
        this.entities.setLayer(entry.key, []);
      }
    }
    for (const noteId of noteIds) {
      const ops = this.getOpEntries(noteId).filter(op => this.hasEntry(op));
      this.opsByNoteId.set(noteId, ops);
      if (ops.length === 0) {
        this.opsByNoteId.delete(noteId);
      }
    }
    this.mutations = this.mutations.filter(entry => this.hasEntry(entry));
    this.emit('changed');
  }

  /** Appends `op` and deletes the note's last op, in constant time. */
  replaceLastOp(op: LocalOp): void {
    const lastEntry = this.opsByNoteId.get(op.noteId)?.pop();
    this.appendOp(op);
    if (lastEntry) {
      this.entriesByKey.delete(lastEntry.key);
      this.store.writeValue(lastEntry.key, null);
    }
  }

  /** Adopts entries read from the store, and returns the notes whose ops changed. `undefined` is a deleted entry. */
  loadEntries(entries: Map<string, QueueEntry | undefined>): Set<string> {
    const noteIds = new Set<string>();
    const deletedEntries: QueueEntry[] = [];
    for (const [key, storedEntry] of entries) {
      const entry = storedEntry ?? this.entriesByKey.get(key);
      if (entry && 'op' in entry) {
        noteIds.add(entry.op.noteId);
      }
      if (storedEntry) {
        this.insertEntry(storedEntry);
      } else if (entry) {
        deletedEntries.push(entry);
      }
    }
    this.unloadEntries(deletedEntries);
    this.emit('changed');
    return noteIds;
  }

  private writeEntry(entry: QueueEntry): void {
    this.store.writeValue(entry.key, entry);
    this.insertEntry(entry);
    this.emit('changed');
  }

  private insertEntry(entry: QueueEntry): void {
    const {key} = entry;
    if ('mutation' in entry) {
      insertSorted(this.mutations, entry);
      this.entities.setLayer(key, entry.mutation.changes);
    } else {
      const ops = getOrInsert(this.opsByNoteId, entry.op.noteId, () => []);
      insertSorted(ops, entry);
    }
    this.entriesByKey.set(key, entry);
    const position = parseInt(key.slice(QUEUE_KEY_PREFIX.length), 10);
    this.firstPosition = Math.min(this.firstPosition, position);
    this.lastPosition = Math.max(this.lastPosition, position);
  }
}
