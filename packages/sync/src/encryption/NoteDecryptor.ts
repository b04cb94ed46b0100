import type {KeyPair} from '@inkleaf/crypto/certificate';
import {DecryptionError, MissingKeyError} from '@inkleaf/crypto/errors';
import {Keyring} from '@inkleaf/crypto/Keyring';
import type {EncryptedBody} from '@inkleaf/crypto/noteBody';
import {
  createUnsealers,
  type ByteCipher,
  type Unsealer,
} from '@inkleaf/crypto/sealing';
import type {NoteCipher} from '@inkleaf/model/encryptionProtocol';
import type {ClientOp} from '@inkleaf/model/ops';
import type {SealedEdit} from '../queue/SealedEdits';
import {rebuildLostOps} from '../restore/rebuildLostOps';
import type {EncryptionContext} from './context';

/** The plaintext of a sealed edit of type `ops`. */
export interface SealedOps {
  ops: readonly ClientOp[];
  /** Of the keyring that the ops were written under. Absent when the note was plaintext. */
  rootKeyId?: string;
}

export interface DecryptedNote {
  cipher: string;
  keyring: Keyring;
  body: EncryptedBody;
}

export interface PendingEdit {
  key: string;
  /** Undefined when the edit cannot be merged into the note. */
  ops: readonly ClientOp[] | undefined;
}

/** Swallows the errors that no retry can fix, and rethrows the others. */
export function ignoreKeyError(error: unknown): undefined {
  if (!(error instanceof DecryptionError || error instanceof MissingKeyError)) {
    throw error;
  }
  return undefined;
}

/** Holds the private key and everything decrypted with it. Locking drops the instance. */
export class NoteDecryptor {
  readonly unsealValue: Unsealer;
  readonly unsealBytes: ByteCipher;
  private readonly notes = new Map<
    string,
    {cipher: string; note: Promise<DecryptedNote>}
  >();
  private readonly unsealedOps = new WeakMap<SealedEdit, SealedOps>();

  constructor(
    private readonly context: EncryptionContext,
    readonly keyPair: KeyPair,
  ) {
    const unsealers = createUnsealers(context.crypto, keyPair);
    this.unsealValue = unsealers.unsealValue;
    this.unsealBytes = unsealers.unsealBytes;
  }

  /** Decrypts the replica's cipher. Throws `MissingKeyError` or `DecryptionError`. */
  async readNote(noteId: string): Promise<DecryptedNote> {
    const cipher = await this.context.client.readCipher(noteId);
    if (cipher === null) {
      throw new MissingKeyError(`note ${noteId} has no cipher`);
    }
    let cached = this.notes.get(noteId);
    if (cached?.cipher !== cipher) {
      cached = {cipher, note: this.decryptCipher(noteId, cipher)};
      this.notes.set(noteId, cached);
    }
    return cached.note;
  }

  /** Like `readNote`, with the edits that are still to be saved, in order. */
  async readPendingNote(
    noteId: string,
  ): Promise<DecryptedNote & {edits: PendingEdit[]}> {
    // Listed first: an edit is discarded only after the replica's cipher includes it.
    const sealedEdits = this.context.client.sealedEdits.edits.filter(
      edit =>
        edit.noteId === noteId &&
        !edit.isRefused &&
        edit.type !== 'lostComment',
    );
    const note = await this.readNote(noteId);
    // Versions repeat after a restore. Version 0 treats every write as unseen.
    const lastKnownVersion = sealedEdits.some(({type}) => type === 'lostCipher')
      ? 0
      : note.body.state.version;
    const edits: PendingEdit[] = [];
    for (const edit of sealedEdits) {
      const ops = await this.readOps(edit, note).catch(ignoreKeyError);
      const pendingEdit = {
        key: edit.key,
        ops: ops?.map(op =>
          op.baseVersion > lastKnownVersion ? {...op, baseVersion: 0} : op,
        ),
      };
      // Ops that a restore removed precede the unsent ops of the same client.
      edits[edit.type === 'ops' ? 'push' : 'unshift'](pendingEdit);
    }
    return {...note, edits};
  }

  /** Text never moves by itself to an unrelated key, which the server could have generated. */
  private async readOps(
    edit: SealedEdit,
    {keyring, body}: DecryptedNote,
  ): Promise<PendingEdit['ops']> {
    const {noteId, type, payload} = edit;
    const rootKeyId = keyring.getRootKeyId();
    if (type === 'ops') {
      const sealedOps =
        this.unsealedOps.get(edit) ??
        (await this.unsealValue<SealedOps>(noteId, payload));
      this.unsealedOps.set(edit, sealedOps);
      return (sealedOps.rootKeyId ?? rootKeyId) === rootKeyId
        ? sealedOps.ops
        : undefined;
    }
    const lostNote = await this.decryptCipher(noteId, payload);
    const {state} = lostNote.body;
    return lostNote.keyring.getRootKeyId() === rootKeyId
      ? rebuildLostOps(state, body.state)
      : undefined;
  }

  async decryptCipher(noteId: string, cipher: string): Promise<DecryptedNote> {
    const noteCipher: NoteCipher = JSON.parse(cipher);
    const keyring = await Keyring.openKeyring(
      this.context.crypto,
      noteId,
      noteCipher,
      this.keyPair,
    );
    return {
      cipher,
      keyring,
      body: await keyring.decryptJson('body', noteCipher.body),
    };
  }
}
