export interface FileDescription {
  fileName: string;
  mime: string;
}

/** A file on this device. Its content stays outside the JavaScript heap, unless `uri` is a `data:` URL. */
export interface LocalFile extends FileDescription {
  /** A `blob:` URL in a browser, a `file:` URL on a phone, or a base64 `data:` URL. */
  uri: string;
  sizeBytes: number;
}

export const UNKNOWN_MIME = 'application/octet-stream';

export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** `progress` is from 0 to 1. */
  onProgress(progress: number): void;
}

export interface TransferResponse {
  status: number;
  /** Empty after a successful download. */
  bodyText: string;
}

export interface FileEntry {
  key: string;
  sizeBytes: number;
  modifiedTimeMs: number;
}

/** Durable files. A key is a valid file name. */
export interface FileStore {
  /** The URI is valid until the file is deleted or the app restarts. */
  getFileUri(key: string): Promise<string | null>;
  listKeys(): Promise<string[]>;
  /** Slower than `listKeys`, since it reads the metadata of every file. */
  listEntries(): Promise<FileEntry[]>;
  copyFile(key: string, sourceUri: string): Promise<void>;
  /** Stores the body only when it is complete and the status is 200. */
  downloadFile(
    key: string,
    request: TransferRequest,
  ): Promise<TransferResponse>;
  deleteFile(key: string): Promise<void>;
  clearStorage(): Promise<void>;
}

export interface FileSystem {
  openFileStore(storeName: string): FileStore;
  readBytes(uri: string): Promise<Uint8Array<ArrayBuffer>>;
  /** The file lasts until `releaseFile` or the next start of the app. */
  createTemporaryFile(
    bytes: Uint8Array<ArrayBuffer>,
    description: FileDescription,
  ): Promise<LocalFile>;
  /** Frees a temporary, picked or pasted file. */
  releaseFile(uri: string): Promise<void>;
  /** Removes every temporary file, the copies that were handed to other apps included. */
  clearTemporaryFiles(): Promise<void>;
  /** Posts `fields` and then the part `file` as multipart form data. */
  uploadFile(
    file: LocalFile,
    fields: Record<string, string>,
    request: TransferRequest,
  ): Promise<TransferResponse>;
}
