import {isRefusal} from '../errors';
import type {Unsubscribe} from '../ports';
import {RerunnableTask} from '../util/RerunnableTask';
import {getRetryDelayMs, Timer} from '../util/timers';
import type {CertificateStore} from './CertificateStore';
import type {EncryptionContext} from './context';
import {ignoreKeyError, type NoteDecryptor} from './NoteDecryptor';
import {restoreComments, restoreEncryption} from './restoreEncryption';
import {saveNote} from './saveNote';
import {sealPlaintext} from './sealPlaintext';

const SAVE_DELAY_MS = 500;
const TOPICS = ['status', 'notes', 'recoveredEdits', 'user'] as const;

/** Seals the plaintext that is left of encrypted notes, and saves sealed edits while the certificate is unlocked. */
export class SealedEditSender {
  private readonly sendTask = new RerunnableTask(() =>
    this.sendEdits(this.getDecryptor()),
  );
  private readonly timer = new Timer(() => void this.sendTask.run());
  private failureCount = 0;
  private isRunning = false;

  constructor(
    private readonly context: EncryptionContext,
    private readonly certificates: CertificateStore,
    private readonly getDecryptor: () => NoteDecryptor | undefined,
  ) {}

  start(): Unsubscribe {
    const unsubscribers = TOPICS.map(topic =>
      this.context.client.subscribe(topic, () => this.scheduleSend()),
    );
    this.isRunning = true;
    this.scheduleSend();
    return () => {
      this.isRunning = false;
      unsubscribers.forEach(unsubscribe => unsubscribe());
      this.timer.cancel();
    };
  }

  scheduleSend(): void {
    if (this.isRunning) {
      this.timer.schedule(
        this.failureCount > 0
          ? getRetryDelayMs(this.failureCount)
          : SAVE_DELAY_MS,
      );
    }
  }

  /** Never rejects: a failure is retried with backoff, and blocks no other note. */
  async sendEdits(decryptor: NoteDecryptor | undefined): Promise<void> {
    const {client, tabs} = this.context;
    let hasFailed = false;
    const runStep = (lockName: string, step: () => Promise<void>) =>
      tabs
        .runExclusive(lockName, async () => this.isRunning && step())
        .catch(() => {
          hasFailed = true;
        });
    await runStep('seal', () => this.sealNotes());
    await runStep('certificate', () =>
      this.certificates.syncCertificate(decryptor?.keyPair),
    );
    for (const noteId of new Set(
      client.sealedEdits.edits.map(edit => edit.noteId),
    )) {
      await runStep(noteId, () =>
        this.sendNoteEdits(decryptor, noteId).catch(ignoreKeyError),
      );
    }
    if (decryptor) {
      await runStep('uploads', () => this.encryptUploads());
    }
    this.failureCount = hasFailed ? this.failureCount + 1 : 0;
    if (hasFailed) {
      this.timer.cancel();
      this.scheduleSend();
    }
  }

  private async sealNotes(): Promise<void> {
    const {client} = this.context;
    if (this.certificates.canSealValues()) {
      for (const note of client
        .getEntities('notes')
        .filter(({encrypted}) => encrypted)) {
        await sealPlaintext(client, this.certificates.sealValue, note.id);
      }
    }
  }

  /** Encrypts the files that were queued before their note became encrypted. */
  private async encryptUploads(): Promise<void> {
    const {client, attachmentService} = this.context;
    for (const upload of attachmentService.getUploads()) {
      const {noteId, cipher} = upload;
      if (cipher === null && client.getEntity('notes', noteId)?.encrypted) {
        await attachmentService.retryUpload(upload).catch(ignoreKeyError);
      }
    }
  }

  private async sendNoteEdits(
    decryptor: NoteDecryptor | undefined,
    noteId: string,
  ): Promise<void> {
    const {client} = this.context;
    const edits = client.sealedEdits.edits.filter(
      edit => edit.noteId === noteId && !edit.isRefused,
    );
    const refuseEdits = () =>
      client.sealedEdits.refuseEdits(edits.map(edit => edit.key));
    // Text that was written under encryption is never sent as plaintext.
    if (!client.getEntity('notes', noteId)?.encrypted) {
      return refuseEdits();
    }
    if (edits.length === 0 || client.getStatus() === 'offline') {
      return;
    }
    const lostEncryption = edits.find(edit => edit.type === 'lostEncryption');
    try {
      if (lostEncryption) {
        await restoreEncryption(this.context, decryptor, lostEncryption);
      } else if (decryptor && client.isNoteOnServer(noteId)) {
        await saveNote(this.context, decryptor, noteId);
      }
    } catch (error) {
      if (!isRefusal(error) || error.status === 409) {
        throw error;
      }
      return refuseEdits();
    }
    if (!lostEncryption) {
      await restoreComments(this.context, edits);
    }
  }
}
