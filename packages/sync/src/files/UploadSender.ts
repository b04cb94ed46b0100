import type {NoteCipher} from '@inkleaf/model/encryptionProtocol';
import type {UploadFields} from '@inkleaf/model/attachmentProtocol';
import type {Attachment} from '@inkleaf/model/entities';
import {isRefusal, NetworkError} from '../errors';
import type {TabCoordinator} from '../ports';
import type {SyncClient} from '../types';
import {RerunnableTask} from '../util/RerunnableTask';
import {getRetryDelayMs, Timer} from '../util/timers';
import type {FileCache} from './FileCache';
import type {FileTransport} from './FileTransport';
import type {LocalFile} from './ports';
import type {Upload} from './types';
import type {UploadQueue} from './UploadQueue';

interface SenderOptions {
  client: SyncClient;
  transport: FileTransport;
  tabs: TabCoordinator;
  queue: UploadQueue;
  cache: FileCache;
}

const ENCRYPTED_NOTE_REFUSAL =
  'This note was encrypted before the file was sent. Unlock it and retry.';
const CHANGED_KEY_REFUSAL =
  'This note’s encryption was changed or removed before the file was sent. Retry to send it now.';
const MISSING_FILE_REFUSAL = 'This file is no longer on this device.';

/** Sends the queue one file at a time, from whichever tab holds the lock. */
export class UploadSender {
  private readonly sendTask = new RerunnableTask(() => this.sendQueue());
  private readonly retryTimer = new Timer(() => this.cancelBackoff());
  /** The attachments whose upload failed since the last retry. They block no other. */
  private readonly deferredAttachmentIds = new Set<string>();
  private failureCount = 0;
  private activeRequest:
    {uploadId: string; controller: AbortController} | undefined;
  private readonly unsubscribers: (() => void)[];
  private isClosed = false;

  constructor(private readonly options: SenderOptions) {
    const {client, queue} = options;
    this.unsubscribers = [
      client.subscribe('status', () => this.requestSend()),
      queue.subscribe('changed', () => {
        if (
          !queue.uploads.some(({id}) => id === this.activeRequest?.uploadId)
        ) {
          this.activeRequest?.controller.abort();
        }
        this.requestSend();
      }),
    ];
    this.requestSend();
  }

  close(): void {
    this.isClosed = true;
    this.unsubscribers.forEach(unsubscribe => unsubscribe());
    this.retryTimer.cancel();
    this.activeRequest?.controller.abort();
  }

  private cancelBackoff(): void {
    this.deferredAttachmentIds.clear();
    this.requestSend();
  }

  private requestSend(): void {
    if (this.findSendableUpload()) {
      void this.sendTask.run();
    }
  }

  /** Waits for the pull, which may report that the note is encrypted. A `saved` note exists on the server. */
  private findSendableUpload(): Upload | undefined {
    const {client, queue} = this.options;
    return queue.uploads.find(
      ({attachmentId, noteId, refusal}) =>
        !this.isClosed &&
        client.isConnected() &&
        refusal === null &&
        !this.deferredAttachmentIds.has(attachmentId) &&
        client.getStatus(noteId) === 'saved',
    );
  }

  private async sendQueue(): Promise<void> {
    const {tabs, queue} = this.options;
    for (
      let next = this.findSendableUpload();
      next;
      next = this.findSendableUpload()
    ) {
      const upload = next;
      try {
        await tabs.runExclusive('send', async () => {
          await queue.reloadUploads();
          const storedUpload = this.findSendableUpload();
          if (storedUpload?.id === upload.id) {
            await this.sendUpload(storedUpload);
          }
        });
        this.failureCount = 0;
      } catch {
        this.deferredAttachmentIds.add(upload.attachmentId);
        if (!this.isClosed) {
          this.retryTimer.schedule(getRetryDelayMs(this.failureCount++));
        }
      }
    }
  }

  /** Rejects when the upload must be sent again. */
  private async sendUpload(upload: Upload): Promise<void> {
    const {client, queue} = this.options;
    const controller = new AbortController();
    this.activeRequest = {uploadId: upload.id, controller};
    try {
      const file = await queue.getFile(upload);
      if (!file) {
        await queue.setRefusal(upload, MISSING_FILE_REFUSAL);
      } else if (
        !upload.cipher &&
        client.getEntity('notes', upload.noteId)?.encrypted
      ) {
        await queue.setRefusal(upload, ENCRYPTED_NOTE_REFUSAL);
      } else if (await this.hasOutdatedKey(upload)) {
        await queue.setRefusal(upload, CHANGED_KEY_REFUSAL);
      } else {
        await this.transferFile(upload, file, controller.signal);
      }
    } catch (error) {
      if (!isRefusal(error)) {
        throw error;
      }
      await queue.setRefusal(upload, error.message);
    } finally {
      this.activeRequest = undefined;
      queue.setActiveTransfer(undefined);
    }
  }

  /** For a note that the device no longer has, the server's refusal names the reason. */
  private async hasOutdatedKey({noteId, noteKeys}: Upload): Promise<boolean> {
    const {client} = this.options;
    if (!noteKeys || !client.getEntity('notes', noteId)) {
      return false;
    }
    const cipher = await client.readCipher(noteId);
    return (
      !cipher || (JSON.parse(cipher) as NoteCipher).keyId !== noteKeys.keyId
    );
  }

  private async transferFile(
    {id, attachmentId, noteId, cipher}: Upload,
    file: LocalFile,
    signal: AbortSignal,
  ): Promise<void> {
    const {client, transport, queue, cache} = this.options;
    const path =
      id === attachmentId
        ? '/attachments'
        : `/attachments/${attachmentId}/replace`;
    const fields = {id, noteId, ...(cipher && {cipher})} satisfies UploadFields;
    const onProgress = (progress: number) =>
      queue.setActiveTransfer({uploadId: id, progress});
    onProgress(0);
    const attachment = await transport.uploadFile<Attachment>(
      path,
      file,
      fields,
      {signal, onProgress},
    );
    // The record stands for the attachment until the replica has it.
    await client.syncNow();
    if (client.getStatus() === 'offline') {
      throw new NetworkError('/sync');
    }
    // The server has the file, so a full disk must not cause another upload.
    await cache.storeOriginal(attachment, file.uri).catch(() => {});
    await queue.removeUpload(id);
  }
}
