import {createShortId} from '@inkleaf/model/ids';
import type {SyncEvents} from '../events';
import type {TabCoordinator} from '../ports';
import type {DeviceStore} from '../replica/DeviceStore';

export const SEALED_EDIT_KEY_PREFIX = 'sealed/';
const POSITION_DIGIT_COUNT = 12;

/** A change to an encrypted note that the server lacks. Only the encryption service can read and send it. */
export interface SealedEdit {
  key: string;
  noteId: string;
  /**
   * `ops` and `text` are sealed values. `lostCipher` and `lostEncryption` are the cipher that the
   * device had when a restored server delivered another one, or plaintext. `lostComment` is the JSON
   * of a comment's request that the server refused because it had the note in plaintext.
   */
  type: 'ops' | 'text' | 'lostCipher' | 'lostEncryption' | 'lostComment';
  payload: string;
  /** For `lostEncryption`: the version of the server's plaintext, if the cipher includes all of it. */
  includedVersion?: number;
  /** It cannot be saved, and stays until the user discards it. */
  isRefused: boolean;
}

type NewEdit = Pick<SealedEdit, 'noteId' | 'type' | 'isRefused'>;

/** The durable list of sealed edits. As in the queue, each has its own key, which starts with a Lamport clock. */
export class SealedEdits {
  /** In key order. Topic: `sealedEdits`. */
  edits: readonly SealedEdit[] = [];
  /** The edits whose payload is still being encrypted. */
  private readonly unwrittenEdits = new Set<NewEdit>();
  private lastAppend: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly store: DeviceStore,
    private readonly events: SyncEvents,
    private readonly tabs: TabCoordinator,
  ) {}

  /** Counts the edits that are still to be sent: those of one note, or all. */
  getPendingCount(noteId?: string): number {
    return [...this.edits, ...this.unwrittenEdits].filter(
      edit => !edit.isRefused && edit.noteId === (noteId ?? edit.noteId),
    ).length;
  }

  /** Adopts edits by their key in the store. `undefined` is a deleted edit. */
  loadEdits(edits: Map<string, SealedEdit | undefined>): void {
    if (edits.size > 0) {
      this.edits = [
        ...this.edits.filter(({key}) => !edits.has(key)),
        ...[...edits.values()].filter(edit => edit !== undefined),
      ].sort((first, second) => (first.key < second.key ? -1 : 1));
      this.events.emit('sealedEdits');
      this.events.emit('status');
    }
  }

  /** Returns the key of the new edit. */
  addEdit(newEdit: Omit<SealedEdit, 'key'>): string {
    const lastKey = this.edits.at(-1)?.key.slice(SEALED_EDIT_KEY_PREFIX.length);
    const position = String(parseInt(lastKey ?? '0', 10) + 1);
    const key = `${SEALED_EDIT_KEY_PREFIX}${position.padStart(POSITION_DIGIT_COUNT, '0')}-${createShortId()}`;
    this.writeEdits(new Map([[key, {...newEdit, key}]]));
    return key;
  }

  /** Like `addEdit`, in call order. The edit counts as pending at once, so the note is never shown as saved without it. */
  appendEdit(
    newEdit: NewEdit,
    sealPayload: () => Promise<string>,
  ): Promise<string> {
    this.unwrittenEdits.add(newEdit);
    this.events.emit('status');
    // Seal concurrently, so that the latency of WebCrypto does not accumulate over a burst of edits.
    const sealedPayload = sealPayload();
    const key = Promise.allSettled([this.lastAppend, sealedPayload])
      .then(() => sealedPayload)
      .then(payload => {
        this.unwrittenEdits.delete(newEdit);
        return this.addEdit({...newEdit, payload});
      });
    this.lastAppend = key.catch(() => this.store.reportFailure());
    void this.tabs.blockUnloadUntil(this.flushEdits());
    return key;
  }

  refuseEdits(keys: readonly string[]): void {
    const refusedKeys = new Set(keys);
    const edits = this.edits.filter(({key}) => refusedKeys.has(key));
    this.writeEdits(
      new Map(edits.map(edit => [edit.key, {...edit, isRefused: true}])),
    );
  }

  discardEdits(keys: readonly string[]): void {
    this.writeEdits(new Map(keys.map(key => [key, undefined])));
  }

  /** Resolves when the edits appended so far are durable. Never rejects. */
  async flushEdits(): Promise<void> {
    await this.lastAppend;
    await this.store.flushWrites();
  }

  private writeEdits(edits: Map<string, SealedEdit | undefined>): void {
    edits.forEach((edit, key) => this.store.writeValue(key, edit ?? null));
    this.loadEdits(edits);
  }
}
