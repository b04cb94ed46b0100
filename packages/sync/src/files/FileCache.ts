import {
  getContentPath,
  getPagePath,
  type ImageSize,
} from '@inkleaf/model/attachmentProtocol';
import type {Attachment} from '@inkleaf/model/entities';
import {getOrInsert} from '../util/getOrInsert';
import type {FileTransport} from './FileTransport';
import {getExtension} from './fileTypes';
import type {FileStore} from './ports';

export type ProgressListener = (progress: number) => void;

/** Differs after encryption too, so that the plaintext cached before it is evicted. */
export function getVersionKey({id, version, cipher}: Attachment): string {
  return `${id}_${version}${cipher ? '_encrypted' : ''}`;
}

function parseVersionKey(key: string): string {
  return key.slice(0, key.indexOf('.'));
}

function getOriginalKey(attachment: Attachment): string {
  return `${getVersionKey(attachment)}.original${attachment.cipher ? '' : getExtension(attachment.fileName)}`;
}

/** Downloads each file once and keeps it. The `load` methods return local URIs. */
export class FileCache {
  private readonly pendingLoads = new Map<
    string,
    {uri: Promise<string>; listeners: ProgressListener[]}
  >();
  private controller = new AbortController();

  constructor(
    private readonly store: FileStore,
    private readonly transport: FileTransport,
  ) {}

  loadOriginal(
    attachment: Attachment,
    onProgress?: ProgressListener,
  ): Promise<string> {
    return this.loadFile(
      getOriginalKey(attachment),
      getContentPath(attachment),
      onProgress,
    );
  }

  loadResizedImage(attachment: Attachment, size: ImageSize): Promise<string> {
    return this.loadFile(
      `${getVersionKey(attachment)}.${size}.webp`,
      getContentPath(attachment, size),
    );
  }

  loadPage(attachment: Attachment, pageNumber: number): Promise<string> {
    return this.loadFile(
      `${getVersionKey(attachment)}.page${pageNumber}.jpg`,
      getPagePath(attachment, pageNumber),
    );
  }

  findOriginal(attachment: Attachment): Promise<string | null> {
    return this.store.getFileUri(getOriginalKey(attachment));
  }

  storeOriginal(attachment: Attachment, sourceUri: string): Promise<void> {
    return this.store.copyFile(getOriginalKey(attachment), sourceUri);
  }

  /** Deletes every file but those of each attachment's current version. */
  async evictStaleFiles(
    getAttachments: () => readonly Attachment[],
  ): Promise<void> {
    const keys = await this.store.listKeys();
    const versionKeys = new Set(getAttachments().map(getVersionKey));
    const staleKeys = keys.filter(
      key =>
        !versionKeys.has(parseVersionKey(key)) && !this.pendingLoads.has(key),
    );
    await Promise.all(staleKeys.map(key => this.store.deleteFile(key)));
  }

  /** Deletes the oldest files until the rest fit `maxBytes`. Those of `exemptAttachments` stay and do not count. */
  async evictOldestFiles(
    exemptAttachments: readonly Attachment[],
    maxBytes: number,
  ): Promise<void> {
    const exemptKeys = new Set(exemptAttachments.map(getVersionKey));
    const entries = (await this.store.listEntries())
      .filter(({key}) => !exemptKeys.has(parseVersionKey(key)))
      .sort((first, second) => second.modifiedTimeMs - first.modifiedTimeMs);
    let totalBytes = 0;
    for (const {key, sizeBytes} of entries) {
      totalBytes += sizeBytes;
      if (totalBytes > maxBytes) {
        await this.store.deleteFile(key);
      }
    }
  }

  abortDownloads(): void {
    this.controller.abort();
    this.controller = new AbortController();
  }

  private loadFile(
    key: string,
    path: string,
    onProgress?: ProgressListener,
  ): Promise<string> {
    const load = getOrInsert(this.pendingLoads, key, () => ({
      listeners: [],
      uri: this.readOrDownloadFile(key, path).finally(() =>
        this.pendingLoads.delete(key),
      ),
    }));
    if (onProgress) {
      load.listeners.push(onProgress);
    }
    return load.uri;
  }

  private async readOrDownloadFile(key: string, path: string): Promise<string> {
    const {signal} = this.controller;
    const onProgress = (progress: number) =>
      this.pendingLoads
        .get(key)
        ?.listeners.forEach(listener => listener(progress));
    return (
      (await this.store.getFileUri(key)) ??
      this.transport.downloadFile(path, this.store, key, {signal, onProgress})
    );
  }
}
