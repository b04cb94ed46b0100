import {Keyring} from '@inkleaf/crypto/Keyring';
import {
  UNKNOWN_MIME,
  type FileDescription,
  type FileSystem,
  type LocalFile,
} from '../files/ports';
import type {EncodedAttachment, FileCodec} from '../files/types';
import type {EncryptionContext} from './context';
import type {NoteDecryptor} from './NoteDecryptor';

const NEUTRAL_DESCRIPTION: FileDescription = {
  fileName: 'encrypted',
  mime: UNKNOWN_MIME,
};

/** Returns a temporary file of ciphertext, and the encrypted description. */
export async function encryptFile(
  fileSystem: FileSystem,
  keyring: Keyring,
  attachmentId: string,
  {uri, fileName, mime}: LocalFile,
) {
  const envelope = await keyring.encryptBytes(
    `file/${attachmentId}`,
    await fileSystem.readBytes(uri),
  );
  return {
    cipher: await keyring.encryptJson(`description/${attachmentId}`, {
      fileName,
      mime,
    }),
    file: await fileSystem.createTemporaryFile(envelope, NEUTRAL_DESCRIPTION),
  };
}

export function createFileCodec(
  {crypto, fileSystem, attachmentService}: EncryptionContext,
  decryptor: NoteDecryptor,
): FileCodec {
  /** By attachment id and cipher. Undefined while the description is being decrypted. */
  const descriptions = new Map<string, FileDescription | undefined>();

  async function readKeyring({noteId, noteKeys}: EncodedAttachment) {
    return noteKeys
      ? Keyring.openKeyring(crypto, noteId, noteKeys, decryptor.keyPair)
      : (await decryptor.readNote(noteId)).keyring;
  }

  async function decryptDescription(attachment: EncodedAttachment) {
    return (await readKeyring(attachment)).decryptJson<FileDescription>(
      `description/${attachment.id}`,
      attachment.cipher ?? '',
    );
  }

  return {
    async encodeFile({id, noteId}, file) {
      const {keyring, cipher} = await decryptor.readNote(noteId);
      return {
        ...(await encryptFile(fileSystem, keyring, id, file)),
        noteKeys: {...JSON.parse(cipher), body: ''},
      };
    },
    async decodeFile(attachment, uri) {
      const keyring = await readKeyring(attachment);
      const bytes = await keyring.decryptBytes(
        `file/${attachment.id}`,
        await fileSystem.readBytes(uri),
      );
      return fileSystem.createTemporaryFile(
        bytes,
        await decryptDescription(attachment),
      );
    },

    decodeDescription(attachment) {
      const key = `${attachment.id}/${attachment.cipher}`;
      if (!descriptions.has(key)) {
        descriptions.set(key, undefined);
        decryptDescription(attachment).then(
          description => {
            descriptions.set(key, description);
            attachmentService.refreshAttachments();
          },
          // The file shows as locked, and is tried again at the next change, such as a grant.
          () => descriptions.delete(key),
        );
      }
      return descriptions.get(key);
    },
  };
}
