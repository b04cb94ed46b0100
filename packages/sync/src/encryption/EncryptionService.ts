import {
  changeCertificatePassword,
  createCertificate,
  getFingerprint,
  unlockCertificate,
} from '@inkleaf/crypto/certificate';
import {createEncryptedBody} from '@inkleaf/crypto/noteBody';
import type {NoteCipher} from '@inkleaf/model/encryptionProtocol';
import type {NoteSummary} from '@inkleaf/model/entities';
import {createId} from '@inkleaf/model/ids';
import {createNoteState} from '@inkleaf/model/merge/noteState';
import {ApiError} from '../errors';
import type {Unsubscribe} from '../ports';
import type {NewNote} from '../types';
import {Emitter} from '../util/Emitter';
import {fetchReaders} from './api';
import {CertificateStore} from './CertificateStore';
import type {EncryptionContext} from './context';
import {decryptNote, encryptNote} from './conversion';
import {EncryptedSession} from './EncryptedSession';
import {createFileCodec} from './fileEncryption';
import {createFirstKeyring, type ReaderAccess} from './keyAccess';
import {NoteDecryptor} from './NoteDecryptor';
import {SealedEditSender} from './SealedEditSender';

export type LockStatus = 'noCertificate' | 'locked' | 'unlocked';

/** The encrypted notes of one user in one tab. `changed` reports the lock status and the certificate. */
export class EncryptionService extends Emitter<{changed: []; activity: []}> {
  readonly certificates: CertificateStore;
  private readonly sender: SealedEditSender;
  private readonly flushHandlers = new Set<() => Promise<void>>();
  private decryptor: NoteDecryptor | undefined;

  constructor(readonly context: EncryptionContext) {
    super();
    this.certificates = new CertificateStore(context);
    this.sender = new SealedEditSender(
      context,
      this.certificates,
      () => this.decryptor,
    );
  }

  /** Runs until the returned function is called. */
  start(): Unsubscribe {
    const {client, tabs, attachmentService} = this.context;
    const unsubscribers = [
      this.sender.start(),
      tabs.subscribe(() => void this.lockTab()),
      client.subscribe('user', () => this.adoptCertificate()),
    ];
    // Without a readable keychain, the replica's copy of the certificate serves.
    this.certificates.loadCertificate().then(
      () => this.adoptCertificate(),
      () => {},
    );
    return () => {
      unsubscribers.forEach(unsubscribe => unsubscribe());
      this.decryptor = undefined;
      attachmentService.setCodec(undefined);
    };
  }

  getStatus(): LockStatus {
    if (this.decryptor) {
      return 'unlocked';
    }
    return this.certificates.getCertificate() ? 'locked' : 'noCertificate';
  }

  async waitUntilUnlocked(): Promise<NoteDecryptor> {
    while (!this.decryptor) {
      await new Promise<void>(resolve => this.once('changed', resolve));
    }
    return this.decryptor;
  }

  requireDecryptor(): NoteDecryptor {
    if (!this.decryptor) {
      throw new ApiError(409, {
        code: 'locked',
        message: 'Your encrypted notes are locked. Unlock them first.',
      });
    }
    return this.decryptor;
  }

  /** Generates a certificate and unlocks it. Only with `replacesCertificate` can it overwrite one. */
  async setUpCertificate(
    password: string,
    {replacesCertificate = false} = {},
  ): Promise<void> {
    const previous = replacesCertificate
      ? this.certificates.getCertificate()
      : undefined;
    await this.certificates.replaceCertificate(
      await createCertificate(this.context.crypto, password, previous),
      previous,
    );
    await this.unlockNotes(password);
  }

  /** Rejects with `DecryptionError` for an incorrect `password`. */
  async changePassword(password: string, newPassword: string): Promise<void> {
    const previous = this.certificates.requireCertificate();
    await this.certificates.replaceCertificate(
      await changeCertificatePassword(
        this.context.crypto,
        previous,
        password,
        newPassword,
      ),
      previous,
    );
  }

  /** Works offline. Rejects with `DecryptionError` for an incorrect `password`. */
  async unlockNotes(password: string): Promise<void> {
    const keyPair = await unlockCertificate(
      this.context.crypto,
      this.certificates.requireCertificate(),
      password,
    );
    // Otherwise the first keystroke would wait for the sealing key before it is stored.
    await this.certificates.loadSealers();
    this.setDecryptor(new NoteDecryptor(this.context, keyPair));
    this.sender.scheduleSend();
  }

  lockAllTabs(): Promise<void> {
    this.context.tabs.postMessage('lock');
    return this.lockTab();
  }

  /** Resolves after a last attempt to save. What that leaves unsent stays sealed until the next unlock. */
  async lockTab(): Promise<void> {
    await this.flushEditors();
    const {decryptor} = this;
    if (decryptor) {
      this.setDecryptor(undefined);
      await this.sender.sendEdits(decryptor);
    }
  }

  /** `flushEditor` submits an editor's last changes before a lock or a conversion. */
  addFlushHandler(flushEditor: () => Promise<void>): Unsubscribe {
    this.flushHandlers.add(flushEditor);
    return () => void this.flushHandlers.delete(flushEditor);
  }

  /** Undefined when the device lacks the note. Rejects with `MissingKeyError` or `DecryptionError`. */
  async openNote(noteId: string): Promise<EncryptedSession | undefined> {
    const {client, attachmentService} = this.context;
    const decryptor = this.requireDecryptor();
    const note = await decryptor.readPendingNote(noteId);
    const metadataSession = await client.openNote(noteId);
    // The key may have been granted since the names of the note's files were last tried.
    attachmentService.refreshAttachments();
    return (
      metadataSession &&
      new EncryptedSession(
        {
          client,
          decryptor,
          metadataSession,
          sealValue: this.certificates.sealValue,
        },
        note,
      ).on('activity', () => this.emit('activity'))
    );
  }

  /** Creates an empty encrypted note that the user and `readers` can open. Works offline. */
  async createNote(
    newNote: Omit<NewNote, 'blocks'>,
    readers: readonly ReaderAccess[],
  ): Promise<NoteSummary> {
    const {id = createId(), format = 'rich'} = newNote;
    const keyring = await createFirstKeyring(
      this.context,
      this.requireDecryptor(),
      id,
      readers,
    );
    const body = createEncryptedBody(
      createNoteState({title: '', format, blocks: []}),
    );
    return this.context.client.createNote({
      ...newNote,
      id,
      cipher: await keyring.createCipher(body),
    });
  }

  /** Encrypts a note for the user and `readers`, and erases its history. Needs the server. */
  async encryptNote(
    noteId: string,
    readers: readonly ReaderAccess[],
  ): Promise<void> {
    await encryptNote(
      this.context,
      noteId,
      await createFirstKeyring(
        this.context,
        this.requireDecryptor(),
        noteId,
        readers,
      ),
    );
  }

  /** Makes a note plaintext, and erases its history. Needs the server. */
  async removeEncryption(noteId: string): Promise<void> {
    const decryptor = this.requireDecryptor();
    await this.flushEditors();
    await this.sender.sendEdits(decryptor);
    await decryptNote(this.context, decryptor, noteId);
  }

  /** Lists the notes that the present certificate opens. `hasOtherKeyHolder` tells whether access can be granted again. */
  async listCertificateNotes(): Promise<
    {note: NoteSummary; hasOtherKeyHolder: boolean}[]
  > {
    const {client, crypto} = this.context;
    await client.syncNow();
    const ownFingerprint = await getFingerprint(
      crypto,
      this.certificates.requireCertificate().encPublicKey,
    );
    const notes = [];
    for (const note of client.getEntities('notes')) {
      const cipher = note.encrypted && (await client.readCipher(note.id));
      const fingerprints = new Set(
        cipher
          ? (JSON.parse(cipher) as NoteCipher).recipients.map(
              ({fingerprint}) => fingerprint,
            )
          : [],
      );
      if (fingerprints.delete(ownFingerprint)) {
        const readers =
          fingerprints.size > 0
            ? await fetchReaders(this.context, note.id)
            : [];
        const readerFingerprints = await Promise.all(
          readers.map(({encPublicKey}) =>
            getFingerprint(crypto, encPublicKey ?? ''),
          ),
        );
        notes.push({
          note,
          hasOtherKeyHolder: readerFingerprints.some(fingerprint =>
            fingerprints.has(fingerprint),
          ),
        });
      }
    }
    return notes;
  }

  private async flushEditors(): Promise<void> {
    await Promise.all(
      [...this.flushHandlers].map(flushEditor => flushEditor()),
    );
    await this.context.client.sealedEdits.flushEdits();
  }

  /** Locks when another device has replaced the key pair. */
  private adoptCertificate(): void {
    if (
      this.decryptor &&
      this.decryptor.keyPair.encPublicKey !==
        this.certificates.getCertificate()?.encPublicKey
    ) {
      this.setDecryptor(undefined);
    }
    this.emit('changed');
    this.sender.scheduleSend();
  }

  private setDecryptor(decryptor: NoteDecryptor | undefined): void {
    this.decryptor = decryptor;
    this.context.attachmentService.setCodec(
      decryptor && createFileCodec(this.context, decryptor),
    );
    this.emit('changed');
  }
}
