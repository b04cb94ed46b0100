import type {Block, NoteFormat} from './blocks';
import type {Attachment, Comment, Profile} from './entities';
import type {Op} from './ops';

// docs/encryption.md specifies the formats. Binary values are Base64.

/** A person for whom a note's current key is wrapped. */
export interface Recipient {
  userId: string;
  /** The SHA-256 of the person's public key, in hexadecimal. */
  fingerprint: string;
  wrappedKey: string;
  /** Shows that a key holder added this entry, and not the server. */
  proof: string;
}

/** The JSON in `Note.cipher`. */
export interface NoteCipher {
  version: 1;
  keyId: string;
  recipients: Recipient[];
  previousKeys: string;
  body: string;
}

/** The fields of a `User` who has set a certificate password. */
export interface Certificate {
  encPublicKey: string;
  encPrivateKeyWrapped: string;
}

/** `PUT /account/certificate` answers 409 `certificate_changed` unless the stored value is `previousPrivateKeyWrapped`. */
export interface SetCertificateRequest extends Certificate {
  previousPrivateKeyWrapped: string | null;
}

/** `POST /notes/:id/recipients` answers 409 `note_changed` unless `keyId` is the note's current key. */
export type AddRecipientRequest = Recipient & Pick<NoteCipher, 'keyId'>;

/** `GET /notes/:id/readers` */
export interface ReadersResponse {
  readers: Profile[];
}

/** The `fieldName` under which history lists a conflict copy whose `text` is an envelope. */
export const CIPHER_FIELD_NAME = 'cipher';

export interface EncryptedConflictCopy {
  blockId: string | null;
  authorId: string;
  cipher: string;
}

/** `PUT /notes/:id/cipher`. Error codes with 409: `note_changed`, `readers_changed`. */
export interface SaveCipherRequest {
  /** The SHA-256 of the cipher that this one replaces, in hexadecimal. */
  baseHash: string;
  cipher: string;
  conflictCopies: EncryptedConflictCopy[];
  /** Keeps the replaced cipher as a version in history. */
  startsVersion: boolean;
}

/** `POST /attachments/:id/staged` stores the converted content of a file until its note is converted. */
export type StagedFileResponse = Pick<Attachment, 'storageKey'>;

/** Every comment and file of a note in its new form. `editedAt` and `version` are those that were converted. */
export interface ConvertedParts {
  comments: Pick<Comment, 'id' | 'editedAt' | 'text' | 'cipher'>[];
  attachments: Pick<Attachment, 'id' | 'version' | 'storageKey'>[];
}

/** `POST /notes/:id/encrypt` */
export interface EncryptNoteRequest extends ConvertedParts {
  baseVersion: number;
  cipher: string;
}

/** `POST /notes/:id/decrypt` */
export interface DecryptNoteRequest extends ConvertedParts {
  baseHash: string;
  format: NoteFormat;
  blocks: readonly Block[];
  sourceUrl: string | null;
}

/** True for an op that writes the body, which an encrypted note never takes in plaintext. */
export function isContentOp(op: Op): boolean {
  switch (op.type) {
    case 'setTitle':
    case 'addTag':
    case 'removeTag':
    case 'startVersion':
      return false;
    case 'group':
      return op.ops.length > 0;
    default:
      return true;
  }
}
