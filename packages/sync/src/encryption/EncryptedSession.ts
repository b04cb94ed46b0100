import type {Keyring} from '@inkleaf/crypto/Keyring';
import type {Sealer} from '@inkleaf/crypto/sealing';
import {isContentOp} from '@inkleaf/model/encryptionProtocol';
import {applyOps, isOpApplied} from '@inkleaf/model/merge/applyOps';
import {OpError} from '@inkleaf/model/merge/validation';
import type {
  ClientOp,
  EditBase,
  LocalOp,
  NoteState,
  Op,
} from '@inkleaf/model/ops';
import {applyPendingOps, getDisplacedWrites} from '../notes/applyPendingOps';
import {createNoteView} from '../notes/NoteDocument';
import {OpAuthor, supersedesOp} from '../notes/OpAuthor';
import type {Unsubscribe} from '../ports';
import type {NoteSession, NoteView, SyncClient} from '../types';
import {Emitter} from '../util/Emitter';
import {RerunnableTask} from '../util/RerunnableTask';
import type {
  DecryptedNote,
  NoteDecryptor,
  PendingEdit,
  SealedOps,
} from './NoteDecryptor';

interface SessionOptions {
  client: SyncClient;
  decryptor: NoteDecryptor;
  sealValue: Sealer;
  /** The replica's session of the note, which carries the title and tags. */
  metadataSession: NoteSession;
}

interface OwnEdit {
  ops: LocalOp[];
  /** Set once the edit is among the sealed edits. */
  key?: string;
}

function isBodyOp(op: Op): boolean {
  return isContentOp(op) || op.type === 'startVersion';
}

function supersedesEdit(
  {ops: [op]}: OwnEdit,
  {ops: [previousOp, ...otherOps]}: OwnEdit,
): boolean {
  return Boolean(
    op && previousOp && otherOps.length === 0 && supersedesOp(op, previousOp),
  );
}

/** An editor instance on an encrypted note. Its ops reach the device's store only sealed. */
export class EncryptedSession
  extends Emitter<{view: []; peers: []; access: []; activity: []}>
  implements NoteSession
{
  readonly noteId: string;
  /** Why the newest cipher cannot be opened. The view then stays at the previous one. */
  error: unknown;
  private readonly author: OpAuthor;
  private readonly subscriptions: Unsubscribe[];
  private readonly metadataBases = new WeakMap<EditBase, EditBase>();
  /** The edits of this session that the last reload may have missed. */
  private ownEdits: OwnEdit[] = [];
  private lastEdit: OwnEdit | undefined;
  private state: NoteState;
  private pendingSequences: Record<string, number> = {};
  private displacedWrites: EditBase['displacedWrites'];
  private view: NoteView | undefined;

  constructor(
    private readonly options: SessionOptions,
    private note: DecryptedNote & {edits: PendingEdit[]},
  ) {
    super();
    const {client, metadataSession} = options;
    this.noteId = metadataSession.noteId;
    this.author = new OpAuthor(client.getUser().id);
    this.state = note.body.state;
    this.rebaseEdits();
    const reloadTask = new RerunnableTask(() => this.reloadNote());
    this.subscriptions = [
      metadataSession.subscribe('view', () => {
        this.emitView();
        void reloadTask.run();
      }),
      client.subscribe('sealedEdits', () => void reloadTask.run()),
    ];
    void reloadTask.run();
  }

  getKeyring(): Keyring {
    return this.note.keyring;
  }

  getView(): NoteView {
    if (!this.view) {
      const {title, tags, base} = this.options.metadataSession.getView();
      const bodyBase = {
        baseVersion: this.note.body.state.version,
        observedSequences: {...this.pendingSequences},
        displacedWrites: this.displacedWrites,
      };
      this.view = {...createNoteView(this.state, bodyBase), title, tags};
      this.metadataBases.set(this.view.base, base);
    }
    return this.view;
  }

  getPeers() {
    return this.options.metadataSession.getPeers();
  }

  isReadOnly(): boolean {
    return this.error !== undefined;
  }

  submitOps(ops: Op[], base: EditBase = this.getView().base): void {
    const metadataOps = ops.filter(op => !isBodyOp(op));
    if (metadataOps.length > 0) {
      this.options.metadataSession.submitOps(
        metadataOps,
        this.metadataBases.get(base),
      );
    }
    if (metadataOps.length < ops.length) {
      this.submitBodyOps(ops.filter(isBodyOp), base);
    }
    this.emit('activity');
  }

  setSelection(): void {
    this.emit('activity');
  }

  /** Ops that an editor flushes later are still sealed and saved. */
  close(): void {
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.options.metadataSession.close();
  }

  private submitBodyOps(ops: Op[], base: EditBase): void {
    const baseVersion =
      base.baseVersion > this.note.body.state.version ? 0 : base.baseVersion;
    const edit: OwnEdit = {
      ops: ops.map(op =>
        this.author.createLocalOp(this.noteId, op, {...base, baseVersion}),
      ),
    };
    // A refused edit has left the view, so `edit` does not knowingly replace its text.
    const previousEdit = this.lastEdit?.ops.every(op =>
      isOpApplied(this.state, op),
    )
      ? this.lastEdit
      : undefined;
    try {
      this.state = applyOps(this.state, edit.ops).state;
    } catch (error) {
      if (!(error instanceof OpError)) {
        throw error;
      }
      void this.sealOps(edit.ops, true);
      return;
    }
    this.lastEdit = edit;
    this.ownEdits.push(edit);
    void this.sealOps(edit.ops, false).then(key => {
      edit.key = key;
      if (previousEdit?.key && supersedesEdit(edit, previousEdit)) {
        this.options.client.sealedEdits.discardEdits([previousEdit.key]);
      }
    });
    this.recordPendingOps(edit.ops);
  }

  private sealOps(ops: LocalOp[], isRefused: boolean): Promise<string> {
    const {noteId} = this;
    const {client, sealValue} = this.options;
    const sealedOps: SealedOps = {
      ops,
      rootKeyId: this.note.keyring.getRootKeyId(),
    };
    return client.sealedEdits.appendEdit({noteId, type: 'ops', isRefused}, () =>
      sealValue(noteId, sealedOps),
    );
  }

  private async reloadNote(): Promise<void> {
    const listedEdits = new Set(this.ownEdits.filter(edit => edit.key));
    const previousError = this.error;
    try {
      this.note = await this.options.decryptor.readPendingNote(this.noteId);
      this.error = undefined;
      this.ownEdits = this.ownEdits.filter(edit => !listedEdits.has(edit));
      this.rebaseEdits();
    } catch (error) {
      this.error = error;
    }
    if (this.error !== previousError) {
      this.emit('access');
    }
  }

  private rebaseEdits(): void {
    const {state} = this.note.body;
    const ops = [...this.note.edits, ...this.ownEdits]
      .flatMap(edit => edit.ops ?? [])
      .filter(op => !isOpApplied(state, op));
    const result = applyPendingOps(state, ops);
    this.state = result.state;
    this.displacedWrites = getDisplacedWrites(result);
    this.pendingSequences = {};
    this.recordPendingOps(ops);
  }

  private recordPendingOps(ops: readonly ClientOp[]): void {
    for (const {clientId} of ops) {
      this.pendingSequences[clientId] = this.state.sequences[clientId] ?? 0;
    }
    this.emitView();
  }

  private emitView(): void {
    this.view = undefined;
    this.emit('view');
  }
}
