import {isContentOp} from '@inkleaf/model/encryptionProtocol';
import type {SyncContext} from '../context';
import {ApiError} from '../errors';
import {getRetryDelayMs, Timer} from '../util/timers';
import {isMoveToSpace} from './noteMutations';
import type {MutationEntry, OpEntry} from './Queue';
import {sendMutation} from './sendMutation';
import {sendOps} from './sendOps';

const MAX_CONCURRENT_NOTES = 6;

interface SenderCallbacks {
  isConnected(): boolean;
  requestSend(): void;
  requestPull(): void;
}

/** True for a failure that concerns one request and not the connection or the session. */
function isRequestFailure(error: unknown): boolean {
  return (
    error instanceof ApiError && (error.status >= 500 || error.status === 409)
  );
}

/**
 * Sends the queue in order. Between two mutations, the ops of different notes go concurrently. A
 * note whose request fails is deferred with backoff while the others continue.
 */
export class QueueSender {
  /** `undefined` stands for the mutations without a note. */
  private readonly deferredNoteIds = new Set<string | undefined>();
  private failureCount = 0;
  private readonly retryTimer = new Timer(() => {
    this.failureCount++;
    this.deferredNoteIds.clear();
    this.callbacks.requestSend();
  });

  constructor(
    private readonly context: SyncContext,
    private readonly callbacks: SenderCallbacks,
  ) {}

  async sendQueue(): Promise<void> {
    while (this.callbacks.isConnected()) {
      const entry = this.findNextMutation();
      await this.sendOpsBefore(entry);
      if (!entry || !this.callbacks.isConnected()) {
        break;
      }
      // The new readers would see the text that the deferred ops delete.
      if (
        isMoveToSpace(entry.mutation) &&
        this.deferredNoteIds.has(entry.mutation.noteId)
      ) {
        continue;
      }
      await this.deferOnFailure(entry.mutation.noteId, () =>
        sendMutation(this.context, entry),
      );
      this.callbacks.requestPull();
    }
    if (this.deferredNoteIds.size === 0) {
      this.failureCount = 0;
    }
  }

  cancelBackoff(): void {
    this.retryTimer.cancel();
    this.deferredNoteIds.clear();
  }

  /** Only mutations of different notes may overtake each other. */
  private findNextMutation(): MutationEntry | undefined {
    const entries = this.context.queue.getUnsentMutations();
    for (const [index, entry] of entries.entries()) {
      const {noteId} = entry.mutation;
      const isDeferred = this.deferredNoteIds.has(noteId);
      if (noteId === undefined) {
        return index === 0 && !isDeferred ? entry : undefined;
      }
      if (!isDeferred) {
        return entry;
      }
    }
    return undefined;
  }

  private async sendOpsBefore(mutationEntry?: MutationEntry): Promise<void> {
    const noteIds = [...this.context.queue.opsByNoteId.keys()].reverse();
    const sendNotes = async () => {
      for (let noteId = noteIds.pop(); noteId; noteId = noteIds.pop()) {
        await this.deferOnFailure(noteId, () =>
          this.sendNoteOps(noteId, mutationEntry),
        );
      }
    };
    const workers = noteIds.slice(0, MAX_CONCURRENT_NOTES).map(sendNotes);
    // Every worker must end first, so that a note never has two requests in flight.
    await Promise.allSettled(workers);
    await Promise.all(workers);
  }

  /** Returns the note's ops that precede both `mutationEntry` and the note's own unsent mutations. */
  private getSendableOps(
    noteId: string,
    mutationEntry?: MutationEntry,
  ): OpEntry[] {
    const {queue} = this.context;
    const barrier = queue.mutations.find(
      entry =>
        entry === mutationEntry ||
        (!entry.isAcknowledged && entry.mutation.noteId === noteId),
    );
    return queue
      .getOpEntries(noteId)
      .filter(entry => !barrier || entry.key < barrier.key);
  }

  private async sendNoteOps(
    noteId: string,
    mutationEntry?: MutationEntry,
  ): Promise<void> {
    const {documents, queue, replica, store} = this.context;
    const document = documents.getDocument(noteId);
    // A title op that overtook a held op would raise its client's sequence past that op.
    const hasHeldOps = () =>
      document?.isEncrypted() &&
      queue.getOps(noteId).some(({op}) => isContentOp(op));
    const canSend = () =>
      this.callbacks.isConnected() &&
      !this.deferredNoteIds.has(noteId) &&
      !hasHeldOps() &&
      document?.body.epoch === replica.feedState.epoch;
    if (!document || !canSend()) {
      return;
    }
    const {epoch} = document.body;
    let entries = this.getSendableOps(noteId, mutationEntry);
    await store.flushWrites();
    while (entries.length > 0 && canSend() && document.body.epoch === epoch) {
      const entryCount = entries.length;
      await sendOps(this.context, document, entries);
      entries = entries.filter(entry => queue.hasEntry(entry));
      if (entries.length === entryCount) {
        this.deferNote(noteId);
      }
    }
  }

  private async deferOnFailure(
    noteId: string | undefined,
    send: () => Promise<void>,
  ): Promise<void> {
    try {
      await send();
    } catch (error) {
      if (!isRequestFailure(error)) {
        throw error;
      }
      this.deferNote(noteId);
    }
  }

  /** Also pulls, since the feed explains a 409. */
  private deferNote(noteId: string | undefined): void {
    if (this.callbacks.isConnected()) {
      this.deferredNoteIds.add(noteId);
      this.retryTimer.schedule(getRetryDelayMs(this.failureCount));
      this.callbacks.requestPull();
    }
  }
}
