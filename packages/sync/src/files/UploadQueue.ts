import type {TabCoordinator, Unsubscribe} from '../ports';
import {Emitter} from '../util/Emitter';
import {getExtension} from './fileTypes';
import type {LocalFile} from './ports';
import type {AttachmentStores, Upload} from './types';

interface ActiveTransfer {
  uploadId: string;
  progress: number;
}

type TabMessage =
  {type: 'changed'} | {type: 'progress'; transfer?: ActiveTransfer};

const RECORDS_KEY = 'uploads';

export async function readUploads({
  uploadRecords,
}: AttachmentStores): Promise<Upload[]> {
  return JSON.parse((await uploadRecords.getItem(RECORDS_KEY)) ?? '[]');
}

/** Native players choose their decoder by the extension. */
function getFileKey({id, fileName}: Upload): string {
  return id + getExtension(fileName);
}

/** The durable list of unsent files, shared by all tabs. */
export class UploadQueue extends Emitter<{changed: []; progress: []}> {
  uploads: readonly Upload[] = [];
  activeTransfer: ActiveTransfer | undefined;
  private readonly retainedFiles = new Set<{key: string}>();

  constructor(
    private readonly stores: AttachmentStores,
    private readonly tabs: TabCoordinator,
  ) {
    super();
  }

  subscribeToTabs(): Unsubscribe {
    return this.tabs.subscribe(json => {
      const message: TabMessage = JSON.parse(json);
      if (message.type === 'changed') {
        void this.reloadUploads();
      } else {
        this.activeTransfer = message.transfer;
        this.emit('progress');
      }
    });
  }

  reloadUploads(): Promise<void> {
    return this.updateUploads(async uploads => uploads);
  }

  /** Appends `upload`, or replaces the one with its id in position. */
  putUpload(upload: Upload, sourceUri: string): Promise<void> {
    return this.updateUploads(async uploads => {
      await this.stores.uploadFiles.copyFile(getFileKey(upload), sourceUri);
      return [
        ...new Map(
          [...uploads, upload].map(entry => [entry.id, entry]),
        ).values(),
      ];
    });
  }

  /** Has no effect if the upload has been encoded again since it was read. */
  setRefusal({id, cipher}: Upload, refusal: string | null): Promise<void> {
    return this.updateUploads(async uploads =>
      uploads.map(upload =>
        upload.id === id && upload.cipher === cipher
          ? {...upload, refusal}
          : upload,
      ),
    );
  }

  async removeUpload(uploadId: string): Promise<void> {
    await this.updateUploads(async uploads =>
      uploads.filter(({id}) => id !== uploadId),
    );
    await this.deleteOrphanedFiles();
  }

  /** A file is written before its record and deleted after it, so a crash can leave only an orphan. */
  deleteOrphanedFiles(): Promise<void> {
    const {uploadFiles} = this.stores;
    return this.updateUploads(async uploads => {
      const usedKeys = new Set([
        ...uploads.map(getFileKey),
        ...[...this.retainedFiles].map(({key}) => key),
      ]);
      const orphanedKeys = (await uploadFiles.listKeys()).filter(
        key => !usedKeys.has(key),
      );
      await Promise.all(orphanedKeys.map(key => uploadFiles.deleteFile(key)));
      return uploads;
    });
  }

  /** Keeps the file after its upload is removed, until the returned function is called. */
  retainFile(upload: Upload): Unsubscribe {
    const file = {key: getFileKey(upload)};
    this.retainedFiles.add(file);
    return () => {
      this.retainedFiles.delete(file);
      // The next start repeats a deletion that failed.
      this.deleteOrphanedFiles().catch(() => {});
    };
  }

  /** Returns undefined once the upload has been removed. */
  async getFile(upload: Upload): Promise<LocalFile | undefined> {
    const {fileName, mime, sizeBytes} = upload;
    const uri = await this.stores.uploadFiles.getFileUri(getFileKey(upload));
    return uri === null ? undefined : {uri, fileName, mime, sizeBytes};
  }

  setActiveTransfer(transfer: ActiveTransfer | undefined): void {
    this.activeTransfer = transfer;
    this.postMessage({type: 'progress', transfer});
    this.emit('progress');
  }

  private postMessage(message: TabMessage): void {
    this.tabs.postMessage(JSON.stringify(message));
  }

  private updateUploads(
    getNextUploads: (uploads: Upload[]) => Promise<Upload[]>,
  ): Promise<void> {
    return this.tabs.runExclusive(RECORDS_KEY, async () => {
      const storedUploads = await readUploads(this.stores);
      const uploads = await getNextUploads(storedUploads);
      const json = JSON.stringify(uploads);
      if (uploads !== storedUploads) {
        await this.stores.uploadRecords.writeEntries([[RECORDS_KEY, json]]);
        // Erases the names of earlier files, whose note may be encrypted later.
        await this.stores.uploadRecords.compactStorage();
        this.postMessage({type: 'changed'});
      }
      if (json !== JSON.stringify(this.uploads)) {
        this.uploads = uploads;
        this.emit('changed');
      }
    });
  }
}
