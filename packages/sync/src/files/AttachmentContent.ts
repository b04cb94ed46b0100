import {
  isDocumentKind,
  type ImageSize,
} from '@inkleaf/model/attachmentProtocol';
import {ApiError, isRefusal} from '../errors';
import type {Unsubscribe} from '../ports';
import {getOrInsert} from '../util/getOrInsert';
import type {FileCache, ProgressListener} from './FileCache';
import {inferAttachmentKind} from './fileTypes';
import {isOnServer} from './mergeAttachments';
import type {FileSystem, LocalFile} from './ports';
import type {DeviceAttachment, FileCodec, Upload} from './types';
import type {UploadQueue} from './UploadQueue';

/** Reads attachments from the queue, the cache or the server, and decodes encrypted ones. */
export class AttachmentContent {
  codec: FileCodec | undefined;
  /** By the URI of the encoded file. */
  private readonly decodedFiles = new Map<string, Promise<LocalFile>>();

  constructor(
    private readonly queue: UploadQueue,
    private readonly cache: FileCache,
    private readonly fileSystem: FileSystem,
  ) {}

  /** Returns the newest content that was not refused. The file belongs to the service: do not release it. */
  async loadFile(
    attachment: DeviceAttachment,
    onProgress?: ProgressListener,
  ): Promise<LocalFile> {
    const {upload, fileName, mime, sizeBytes} = attachment;
    const queuedFile =
      upload &&
      (upload.refusal === null || !isOnServer(attachment)) &&
      (await this.loadQueuedFile(upload));
    if (queuedFile) {
      return queuedFile;
    }
    const uri = await this.cache.loadOriginal(attachment, onProgress);
    return this.decodeFile(attachment, {uri, fileName, mime, sizeBytes});
  }

  async loadQueuedFile(upload: Upload): Promise<LocalFile | undefined> {
    const file = await this.queue.getFile(upload);
    return file && this.decodeFile({...upload, id: upload.attachmentId}, file);
  }

  /** Keeps the URI of a queued file valid after its upload, until the returned function is called. */
  retainQueuedFile(upload: Upload): Unsubscribe {
    return this.queue.retainFile(upload);
  }

  /** Returns the URI of an image's resized copy, or of the original when only that is at hand. */
  async loadImage(
    attachment: DeviceAttachment,
    size: ImageSize,
  ): Promise<string> {
    if (attachment.cipher || !isOnServer(attachment)) {
      return (await this.loadFile(attachment)).uri;
    }
    return this.cache.loadResizedImage(attachment, size).catch(async error => {
      const originalUri =
        inferAttachmentKind(attachment) === 'image' &&
        (await this.cache.findOriginal(attachment));
      return originalUri || Promise.reject(error);
    });
  }

  loadPage(attachment: DeviceAttachment, pageNumber: number): Promise<string> {
    return this.cache.loadPage(attachment, pageNumber);
  }

  async isDownloaded(attachment: DeviceAttachment): Promise<boolean> {
    return (await this.cache.findOriginal(attachment)) !== null;
  }

  /** Downloads what the note and the viewer need to show the attachment offline. */
  async prefetchAttachment(
    attachment: DeviceAttachment,
    signal: AbortSignal,
  ): Promise<void> {
    const {kind, cipher, pageCount} = attachment;
    await this.cache.loadOriginal(attachment);
    // A PDF is rendered on the device; only its card needs a page image.
    const prefetchedPageCount = Math.min(
      pageCount ?? 0,
      kind === 'pdf' ? 1 : Infinity,
    );
    try {
      if (kind === 'image' && !cipher) {
        await this.cache.loadResizedImage(attachment, 'large');
      }
      for (
        let pageNumber = 1;
        isDocumentKind(kind) &&
        pageNumber <= prefetchedPageCount &&
        !signal.aborted;
        pageNumber++
      ) {
        await this.cache.loadPage(attachment, pageNumber);
      }
    } catch (error) {
      // The server refuses an unreadable image and the pages past its limit.
      if (!isRefusal(error)) {
        throw error;
      }
    }
  }

  requireCodec(): FileCodec {
    if (!this.codec) {
      throw new ApiError(409, {
        code: 'note_encrypted',
        message: 'This note is encrypted. Unlock it first.',
      });
    }
    return this.codec;
  }

  releaseDecodedFiles(): void {
    const files = [...this.decodedFiles.values()];
    this.decodedFiles.clear();
    void Promise.allSettled(
      files.map(async file => this.fileSystem.releaseFile((await file).uri)),
    );
  }

  private async decodeFile(
    attachment: Parameters<FileCodec['decodeFile']>[0],
    file: LocalFile,
  ): Promise<LocalFile> {
    return attachment.cipher
      ? getOrInsert(this.decodedFiles, file.uri, () =>
          this.requireCodec()
            .decodeFile(attachment, file.uri)
            .catch(error => {
              this.decodedFiles.delete(file.uri);
              throw error;
            }),
        )
      : file;
  }
}
