import {OPAQUE_FILE} from '../attachments/inspectFile';
import {parseNoteCipher} from '../encryption/noteCipher';
import type {PreparedNote} from './NotePreparer';
import {createSourceError} from './source';

/**
 * Gives an encrypted note and its files their former ids, which the ciphertext authenticates, and
 * removes anything readable. Returns another note unchanged. Throws 400 unless `userId` holds its key.
 */
export function adoptEncryptedNote(
  prepared: PreparedNote,
  userId: string,
): PreparedNote {
  const {cipher, original} = prepared.note;
  if (cipher == null || !original) {
    return prepared;
  }
  if (
    !parseNoteCipher(cipher).recipients.some(
      recipient => recipient.userId === userId,
    )
  ) {
    throw createSourceError(
      'This note is encrypted for another account. Unlock it there and save it as Markdown.',
    );
  }
  // Another author's name cannot be added to a ciphertext.
  const comments = original.comments.filter(
    comment => comment.cipher && comment.authorId === userId,
  );
  return {
    ...prepared,
    id: original.id,
    note: {...prepared.note, blocks: [], original: {...original, comments}},
    attachments: prepared.attachments.flatMap(({id, file}) => {
      const link = original.linksByNewId.get(id);
      return link?.cipher
        ? {
            id: link.id,
            file: {...file, ...OPAQUE_FILE, fileName: '', cipher: link.cipher},
          }
        : [];
    }),
  };
}
