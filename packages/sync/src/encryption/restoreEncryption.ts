import {isCommentDeleted} from '@inkleaf/model/commentProtocol';
import {hasStatus, isRefusal} from '../errors';
import type {SealedEdit} from '../queue/SealedEdits';
import {changeNote, fetchNote, fetchReaders} from './api';
import type {EncryptionContext} from './context';
import {encryptNote} from './conversion';
import type {NoteDecryptor} from './NoteDecryptor';

function hasParts({client}: EncryptionContext, noteId: string): boolean {
  const comments = client
    .getEntities('comments')
    .filter(comment => !isCommentDeleted(comment));
  return [...comments, ...client.getEntities('attachments')].some(
    part => part.noteId === noteId && part.cipher === null,
  );
}

/**
 * Encrypts a note again that a restored server has in plaintext, under the keys that it had. Without
 * the password this is possible only when the server has nothing that the device's cipher lacks.
 */
export async function restoreEncryption(
  context: EncryptionContext,
  decryptor: NoteDecryptor | undefined,
  {key, noteId, payload: cipher, includedVersion}: SealedEdit,
): Promise<void> {
  if (
    !decryptor &&
    (includedVersion === undefined || hasParts(context, noteId))
  ) {
    return;
  }
  try {
    const {encrypted} = await fetchNote(context, noteId);
    if (!encrypted && decryptor) {
      const {keyring} = await decryptor.decryptCipher(noteId, cipher);
      await encryptNote(
        context,
        noteId,
        await keyring.retainReaders(await fetchReaders(context, noteId)),
      );
    } else if (!encrypted && includedVersion !== undefined) {
      await changeNote(context, noteId, 'encrypt', {
        baseVersion: includedVersion,
        cipher,
        comments: [],
        attachments: [],
      });
    }
  } catch (error) {
    // A member who may not encrypt the note leaves that to the device of one who may.
    if (!hasStatus(error, 403)) {
      throw error;
    }
  }
  context.client.sealedEdits.discardEdits([key]);
}

/** Sends the `lostComment` edits among `edits`. Rejects with 409 while the server's note is plaintext. */
export async function restoreComments(
  {client, transport}: EncryptionContext,
  edits: readonly SealedEdit[],
): Promise<void> {
  for (const {key, payload} of edits.filter(
    ({type}) => type === 'lostComment',
  )) {
    try {
      await transport.sendRequest(JSON.parse(payload));
      client.sealedEdits.discardEdits([key]);
    } catch (error) {
      if (!isRefusal(error) || error.status === 409) {
        throw error;
      }
      client.sealedEdits.refuseEdits([key]);
    }
  }
}
