import type {NoteCipher} from '@inkleaf/model/encryptionProtocol';
import type {Attachment} from '@inkleaf/model/entities';
import type {KeyValueStore} from '../ports';
import type {FileDescription, FileStore, LocalFile} from './ports';

/** A queued file. In an encrypted note, its content and description are those of the ciphertext. */
export interface Upload extends Omit<LocalFile, 'uri'> {
  /** The idempotency key. It equals `attachmentId` unless the upload is a replacement. */
  id: string;
  attachmentId: string;
  noteId: string;
  cipher: string | null;
  /** The note's cipher, without its body, when the file was encoded. It outlives the note's encryption. */
  noteKeys?: NoteCipher;
  createdAt: string;
  /** Why the server refused the file. A refused file stays until it is retried or cancelled. */
  refusal: string | null;
}

/** An attachment of the replica, or one that is only queued, with its decrypted description. */
export interface DeviceAttachment extends Attachment {
  /** The newest queued file. `progress` is set while it is being sent. */
  upload?: Upload & {progress?: number};
  /** True when `cipher` cannot be decrypted now. */
  isLocked?: boolean;
}

export type EncodedAttachment = Pick<Attachment, 'id' | 'noteId' | 'cipher'> &
  Pick<Upload, 'noteKeys'>;

/** Transforms the files of encrypted notes. The queue and the cache hold only encoded files. */
export interface FileCodec {
  /** Returns a temporary file with a neutral description, and the real description as `cipher`. */
  encodeFile(
    attachment: Pick<Attachment, 'id' | 'noteId'>,
    file: LocalFile,
  ): Promise<{file: LocalFile; cipher: string} & Pick<Upload, 'noteKeys'>>;
  /** Returns a temporary file. */
  decodeFile(attachment: EncodedAttachment, uri: string): Promise<LocalFile>;
  /** Returns undefined while the note is locked. */
  decodeDescription(attachment: EncodedAttachment): FileDescription | undefined;
}

export interface AttachmentStores {
  uploadRecords: KeyValueStore;
  /** Separate from `cachedFiles`, so that cache eviction cannot delete an unsent file. */
  uploadFiles: FileStore;
  cachedFiles: FileStore;
}
