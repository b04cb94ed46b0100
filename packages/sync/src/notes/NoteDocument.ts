import {isContentOp} from '@inkleaf/model/encryptionProtocol';
import {applyOps, isOpApplied} from '@inkleaf/model/merge/applyOps';
import {getBlocks, getIncludedSequences} from '@inkleaf/model/merge/noteState';
import type {EditBase, LocalOp, NoteState} from '@inkleaf/model/ops';
import type {NoteDelta} from '@inkleaf/model/protocol';
import type {LiveChannel} from '../live/LiveChannel';
import type {OpEntry, Queue} from '../queue/Queue';
import type {NoteBody} from '../replica/noteRecord';
import {translateToEpoch} from '../restore/translateToEpoch';
import type {NoteView} from '../types';
import {Emitter} from '../util/Emitter';
import {applyPendingOps, getDisplacedWrites} from './applyPendingOps';
import {supersedesOp} from './OpAuthor';

export function createNoteView(
  state: NoteState,
  base: EditBase = {baseVersion: state.version},
): NoteView {
  const {title, tags, format} = state;
  const blocks = getBlocks(state);
  return {title, tags, format, blocks, base: {...base, baseFormat: format}};
}

/** A note in memory: its committed body, and the local state that the queued ops make of it. */
export class NoteDocument extends Emitter<{changed: []; accessChanged: []}> {
  /** One for each open session. */
  readonly channels = new Set<LiveChannel>();
  /** Committed ops that stay in the store until the stored body includes them. */
  private readonly committedEntries: OpEntry[] = [];
  localState: NoteState;
  /** The time and author of the last op that arrived in a delta. */
  lastUpdate: {updatedAt: string; updatedBy: string} | undefined;
  /** Why the server takes no ops, when that is known from a response rather than from a role. */
  denialReason: 'forbidden' | 'removed' | undefined;
  /** The `deletedAt` for which the user was told that the edited note is in Trash. */
  reportedDeletedAt: string | undefined;
  private queuedSequences: Record<string, number> = {};
  private displacedWrites: EditBase['displacedWrites'];
  private view: NoteView | undefined;

  constructor(
    readonly noteId: string,
    public body: NoteBody,
    private readonly queue: Queue,
  ) {
    super();
    this.localState = body.state;
  }

  isEncrypted(): boolean {
    return this.body.cipher !== null;
  }

  getView(): NoteView {
    this.view ??= createNoteView(this.localState, this.getBase());
    return this.view;
  }

  getBase(): EditBase {
    return {
      baseVersion: this.body.state.version,
      baseFormat: this.localState.format,
      observedSequences: {...this.queuedSequences},
      displacedWrites: this.displacedWrites,
      epoch: this.body.epoch,
    };
  }

  setDenialReason(denialReason: NoteDocument['denialReason']): void {
    this.denialReason = denialReason;
    this.emit('accessChanged');
  }

  /** Applies and queues `localOps`, or throws `OpError` and changes nothing. */
  appendOps(localOps: readonly LocalOp[]): void {
    this.localState = applyOps(this.localState, localOps).state;
    for (const localOp of localOps) {
      const lastEntry = this.queue.getOpEntries(this.noteId).at(-1);
      if (lastEntry && supersedesOp(localOp, lastEntry.op)) {
        this.queue.replaceLastOp(localOp);
      } else {
        this.queue.appendOp(localOp);
      }
      this.queuedSequences[localOp.clientId] = localOp.sequence;
    }
    this.emitChange();
  }

  /** Returns false when `delta` does not continue from the committed state. The feed then delivers the note. */
  applyDelta({version, ops = [], state}: NoteDelta): boolean {
    const committedState = this.body.state;
    if (version <= committedState.version) {
      return true;
    }
    const newOps = ops.filter(op => op.version > committedState.version);
    const newState = state ?? applyPendingOps(committedState, newOps).state;
    if (newState.version !== version) {
      return false;
    }
    const lastOp = newOps.at(-1);
    if (lastOp) {
      this.lastUpdate = {updatedAt: lastOp.createdAt, updatedBy: lastOp.userId};
    }
    this.setBody({...this.body, state: newState});
    return true;
  }

  /** Adopts `body`, from the feed or from another tab, unless the document is already past it. */
  adoptBody(body: NoteBody): void {
    const {epoch, state, cipher} = this.body;
    if (
      this.denialReason === 'removed' ||
      (body.epoch !== undefined && body.epoch !== epoch) ||
      body.state.version > state.version ||
      (body.cipher !== null) !== this.isEncrypted()
    ) {
      this.lastUpdate = undefined;
      this.setBody(body);
    } else if (body.cipher !== cipher) {
      // Deltas carry no cipher, so the document can be ahead of `body` in its title and tags only.
      this.setBody({...this.body, cipher: body.cipher});
    }
    if (this.denialReason === 'removed') {
      this.setDenialReason(undefined);
    }
  }

  private setBody(body: NoteBody): void {
    const {epoch, cipher} = this.body;
    this.body = body;
    this.rebaseOps();
    if (epoch !== body.epoch || cipher !== body.cipher) {
      this.emit('accessChanged');
    }
  }

  /** Recomputes the local state after a change to the body or to the note's queue. */
  rebaseOps(): void {
    const {state, epoch} = this.body;
    const committedEntries = this.queue
      .getOpEntries(this.noteId)
      .filter(entry => isOpApplied(state, entry.op));
    this.queue.unloadEntries(committedEntries);
    committedEntries.forEach(entry => this.committedEntries.push(entry));

    const ops = this.queue
      .getOps(this.noteId)
      .filter(({op}) => !this.isEncrypted() || !isContentOp(op))
      .map(op => translateToEpoch(op, epoch));
    // After a restart, or in another tab, the body can be older than the one that an op was written for.
    const result = applyPendingOps(
      state,
      ops.map(op =>
        op.baseVersion > state.version
          ? {...op, baseVersion: state.version}
          : op,
      ),
    );
    this.localState = result.state;
    this.displacedWrites = getDisplacedWrites(result);
    const sequences = getIncludedSequences(result.state);
    this.queuedSequences = Object.fromEntries(
      ops.map(({clientId}) => [clientId, sequences[clientId] ?? 0]),
    );
    this.emitChange();
  }

  deleteCommittedOps(): void {
    this.queue.deleteEntries(this.committedEntries.splice(0));
  }

  /** Queues again the ops that were committed in an earlier epoch. */
  requeueCommittedOps(): void {
    const entries = this.committedEntries.splice(0);
    this.queue.loadEntries(new Map(entries.map(entry => [entry.key, entry])));
  }

  private emitChange(): void {
    this.view = undefined;
    this.emit('changed');
  }
}
