import type {Attachment} from '@inkleaf/model/entities';
import {createId} from '@inkleaf/model/ids';
import {getQuotaRefusal} from '@inkleaf/model/quota';
import {ApiError} from '../errors';
import type {TabCoordinator, Unsubscribe} from '../ports';
import type {SyncClient} from '../types';
import {Emitter} from '../util/Emitter';
import {RerunnableTask} from '../util/RerunnableTask';
import {AttachmentContent} from './AttachmentContent';
import {FileCache} from './FileCache';
import type {FileTransport} from './FileTransport';
import {listFolderAttachments} from './listFolderAttachments';
import {mergeAttachments} from './mergeAttachments';
import type {FileSystem, LocalFile} from './ports';
import {requeueLostFiles} from './requeueLostFiles';
import type {
  AttachmentStores,
  DeviceAttachment,
  FileCodec,
  Upload,
} from './types';
import {UploadQueue} from './UploadQueue';
import {UploadSender} from './UploadSender';

export const MAX_CACHE_BYTES = 1024 ** 3;

interface AttachmentServiceOptions {
  client: SyncClient;
  transport: FileTransport;
  fileSystem: FileSystem;
  stores: AttachmentStores;
  tabs: TabCoordinator;
}

/**
 * The device's attachments. Writes work offline and resolve once the file is durable, after which
 * the caller may release its own. They reject with the server's 413 when the plan has no room.
 */
export class AttachmentService {
  readonly content: AttachmentContent;
  private readonly queue: UploadQueue;
  private readonly cache: FileCache;
  private readonly events = new Emitter<{changed: []}>();
  private attachments: Map<string, DeviceAttachment> | undefined;

  constructor(private readonly options: AttachmentServiceOptions) {
    this.queue = new UploadQueue(options.stores, options.tabs);
    this.cache = new FileCache(options.stores.cachedFiles, options.transport);
    this.content = new AttachmentContent(
      this.queue,
      this.cache,
      options.fileSystem,
    );
  }

  /** Sends the queue and evicts inaccessible files, until the returned function is called. */
  start(): Unsubscribe {
    const {queue, cache} = this;
    const {client} = this.options;
    const sender = new UploadSender({...this.options, queue, cache});
    // The next change repeats an eviction that failed.
    const eviction = new RerunnableTask(() =>
      requeueLostFiles(client, cache, queue)
        .then(() =>
          cache.evictStaleFiles(() => [
            ...client.getEntities('attachments'),
            ...client.getLostAttachments(),
          ]),
        )
        .catch(() => {}),
    );
    const unsubscribers = [
      queue.subscribeToTabs(),
      queue.subscribe('changed', () => this.refreshAttachments()),
      queue.subscribe('progress', () => this.refreshAttachments()),
      client.subscribe('attachments', () => {
        this.refreshAttachments();
        void eviction.run();
      }),
    ];
    this.refreshAttachments();
    void queue.deleteOrphanedFiles();
    void eviction.run();
    return () => {
      unsubscribers.forEach(unsubscribe => unsubscribe());
      sender.close();
      cache.abortDownloads();
      this.content.releaseDecodedFiles();
    };
  }

  /** Limits the downloads outside `offlineFolderIds`. Call it before any file is shown, since it invalidates URIs. */
  trimCache(offlineFolderIds: readonly string[]): Promise<void> {
    const {client} = this.options;
    return this.cache.evictOldestFiles(
      [
        ...listFolderAttachments(client, offlineFolderIds),
        ...client.getLostAttachments(),
      ],
      MAX_CACHE_BYTES,
    );
  }

  readonly subscribe = (listener: () => void): Unsubscribe =>
    this.events.subscribe('changed', listener);

  /** By id. Returns the same reference until the next change. */
  getAttachments(): ReadonlyMap<string, DeviceAttachment> {
    this.attachments ??= mergeAttachments(
      this.options.client,
      this.queue,
      this.content.codec,
    );
    return this.attachments;
  }

  getUploads(): readonly Upload[] {
    return this.queue.uploads;
  }

  /** Rebuilds the attachments and notifies subscribers. A codec calls it once it has decoded more descriptions. */
  refreshAttachments(): void {
    this.attachments = undefined;
    this.events.emit('changed');
  }

  /** Call it again whenever a note locks or unlocks. It deletes every decoded file. */
  setCodec(codec: FileCodec | undefined): void {
    this.content.codec = codec;
    this.content.releaseDecodedFiles();
    this.refreshAttachments();
  }

  /** Throws unless the plan has room for `files`, besides those that are queued. */
  assertWithinQuota(files: readonly {sizeBytes: number}[]): void {
    const quota = {...this.options.client.getUser()};
    for (const {refusal, sizeBytes} of this.queue.uploads) {
      quota.storageUsedBytes += refusal === null ? sizeBytes : 0;
    }
    for (const {sizeBytes} of files) {
      const refusal = getQuotaRefusal(quota, sizeBytes);
      if (refusal) {
        throw new ApiError(413, refusal);
      }
      quota.storageUsedBytes += sizeBytes;
    }
  }

  /** Returns the id of the new attachment. */
  async addFile(noteId: string, file: LocalFile): Promise<string> {
    const id = createId();
    this.assertWithinQuota([file]);
    await this.enqueueFile(id, {id, noteId}, file);
    return id;
  }

  async replaceFile(attachment: Attachment, file: LocalFile): Promise<void> {
    this.assertWithinQuota([file]);
    await this.enqueueFile(createId(), attachment, file);
  }

  /** Returns the id of an independent copy in the note `noteId`. */
  async copyAttachment(
    source: DeviceAttachment,
    noteId: string,
  ): Promise<string> {
    const {client} = this.options;
    if (source.upload || source.cipher || this.isNoteEncrypted(noteId)) {
      return this.addFile(noteId, await this.content.loadFile(source));
    }
    const id = createId();
    this.assertWithinQuota([source]);
    const entity = {
      ...source,
      id,
      noteId,
      version: 1,
      storageKey: '',
      removedAt: null,
    };
    await client.enqueueMutation({
      noteId,
      request: {
        method: 'POST',
        path: `/attachments/${source.id}/copy`,
        body: {id, noteId},
      },
      changes: [{type: 'put', collection: 'attachments', entity}],
    });
    return id;
  }

  async deleteAttachment({id, noteId}: Attachment): Promise<void> {
    await Promise.all(
      this.listUploads(id).map(upload => this.cancelUpload(upload.id)),
    );
    await this.options.client.enqueueMutation({
      noteId,
      request: {method: 'DELETE', path: `/attachments/${id}`},
      changes: [{type: 'remove', collection: 'attachments', id}],
    });
  }

  cancelUpload(uploadId: string): Promise<void> {
    return this.queue.removeUpload(uploadId);
  }

  /** Encodes each file for the note's present encryption, which may have changed since it was queued. */
  async retryUploads(attachmentId: string): Promise<void> {
    for (const upload of this.listUploads(attachmentId)) {
      await this.retryUpload(upload);
    }
  }

  async retryUpload(upload: Upload): Promise<void> {
    const {id, attachmentId, noteId, cipher, noteKeys} = upload;
    const plainFile =
      (noteKeys || (!cipher && this.isNoteEncrypted(noteId))) &&
      (await this.content.loadQueuedFile(upload));
    await (plainFile
      ? this.enqueueFile(id, {id: attachmentId, noteId}, plainFile)
      : this.queue.setRefusal(upload, null));
    await this.queue.deleteOrphanedFiles();
  }

  private listUploads(attachmentId: string): Upload[] {
    return this.queue.uploads.filter(
      upload => upload.attachmentId === attachmentId,
    );
  }

  private isNoteEncrypted(noteId: string): boolean {
    return this.options.client.getEntity('notes', noteId)?.encrypted ?? false;
  }

  private async enqueueFile(
    uploadId: string,
    {id, noteId}: Pick<Attachment, 'id' | 'noteId'>,
    plainFile: LocalFile,
  ): Promise<void> {
    const encoded = this.isNoteEncrypted(noteId)
      ? await this.content.requireCodec().encodeFile({id, noteId}, plainFile)
      : undefined;
    const {uri, fileName, mime, sizeBytes} = encoded?.file ?? plainFile;
    try {
      await this.queue.putUpload(
        {
          id: uploadId,
          attachmentId: id,
          noteId,
          fileName,
          mime,
          sizeBytes,
          cipher: encoded?.cipher ?? null,
          noteKeys: encoded?.noteKeys,
          createdAt: new Date().toISOString(),
          refusal: null,
        },
        uri,
      );
    } finally {
      if (encoded) {
        await this.options.fileSystem.releaseFile(uri);
      }
    }
  }
}
