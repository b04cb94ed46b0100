import type {EncryptedBody} from '@inkleaf/crypto/noteBody';
import {isVersionBoundary} from '@inkleaf/model/historyProtocol';
import {applyOps, isOpApplied} from '@inkleaf/model/merge/applyOps';
import {OpError} from '@inkleaf/model/merge/validation';
import type {ConflictCopy} from '@inkleaf/model/ops';
import {changeNote, fetchReaders, getBaseHash} from './api';
import type {EncryptionContext} from './context';
import type {NoteDecryptor, PendingEdit} from './NoteDecryptor';

/** The plaintext of an encrypted conflict copy. */
export type ConflictContent = Pick<
  ConflictCopy,
  'blockType' | 'fieldName' | 'value'
>;

/** Discards the edits that the replica's cipher includes, and returns the note with the others. */
async function settleEdits(
  {client}: EncryptionContext,
  decryptor: NoteDecryptor,
  noteId: string,
) {
  const note = await decryptor.readPendingNote(noteId);
  const isSaved = ({ops}: PendingEdit) =>
    ops?.every(op => isOpApplied(note.body.state, op));
  client.sealedEdits.discardEdits(
    note.edits.filter(isSaved).map(edit => edit.key),
  );
  client.sealedEdits.refuseEdits(
    note.edits.filter(edit => !edit.ops).map(edit => edit.key),
  );
  return {
    ...note,
    edits: note.edits.filter(edit => edit.ops && !isSaved(edit)),
  };
}

/** Merges `edits` up to the next one before which history must keep a version. */
function mergeEdits(
  {client}: EncryptionContext,
  savedBody: EncryptedBody,
  edits: readonly PendingEdit[],
) {
  const body = {...savedBody, authorIds: {...savedBody.authorIds}};
  const conflictCopies: ConflictCopy[] = [];
  let startsVersion = false;
  for (const {key, ops = []} of edits) {
    const isBoundary = ops.some(({op}) => isVersionBoundary(op));
    if (isBoundary && body.state !== savedBody.state) {
      break;
    }
    try {
      const result = applyOps(body.state, ops);
      body.state = result.state;
      result.conflictCopies.forEach(copy => conflictCopies.push(copy));
    } catch (error) {
      if (!(error instanceof OpError)) {
        throw error;
      }
      client.sealedEdits.refuseEdits([key]);
    }
    startsVersion ||= isBoundary;
    for (const {clientId} of ops) {
      body.authorIds[clientId] ??= client.getUser().id;
    }
  }
  return {body, conflictCopies, startsVersion};
}

/** Merges the note's sealed edits into its newest cipher and uploads the result. Rejects with 409 after a concurrent save. */
export async function saveNote(
  context: EncryptionContext,
  decryptor: NoteDecryptor,
  noteId: string,
): Promise<void> {
  const note = await settleEdits(context, decryptor, noteId);
  const {body, conflictCopies, startsVersion} = mergeEdits(
    context,
    note.body,
    note.edits,
  );
  if (body.state === note.body.state) {
    return;
  }
  // Asked first, so that new text is never sent under a key that a removed member has.
  const keyring = await note.keyring.retainReaders(
    await fetchReaders(context, noteId),
  );
  await changeNote(context, noteId, 'cipher', {
    baseHash: await getBaseHash(context, note.cipher),
    cipher: await keyring.createCipher(body),
    startsVersion,
    conflictCopies: await Promise.all(
      conflictCopies.map(
        async ({blockId, blockType, fieldName, value, sourceClientId}) => ({
          blockId,
          authorId:
            body.authorIds[sourceClientId] ?? context.client.getUser().id,
          cipher: await keyring.encryptJson('conflict', {
            blockType,
            fieldName,
            value,
          } satisfies ConflictContent),
        }),
      ),
    ),
  });
  await settleEdits(context, decryptor, noteId);
}
