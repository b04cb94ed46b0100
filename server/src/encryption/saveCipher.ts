import {
  CIPHER_FIELD_NAME,
  type SaveCipherRequest,
} from '@inkleaf/model/encryptionProtocol';
import {createShortId} from '@inkleaf/model/ids';
import type {Op} from '@inkleaf/model/ops';
import type {ServerContext} from '../core/context';
import type {DatabaseTransaction} from '../core/database';
import {saveConflictCopies} from '../history/recordHistory';
import {getNote} from '../notes/loadNotes';
import {commitSubmission} from '../notes/submitOps';
import {parseNoteCipher, readNoteCipher} from './noteCipher';
import {lockNoteKeys, type NoteActor} from './recipients';

const CIPHER_CLIENT_ID = 'cipher';

/** Commits an op without content, from which the version, history and notifications follow as for any edit. */
export async function commitEmptyOp(
  context: ServerContext,
  transaction: DatabaseTransaction,
  {noteId, userId}: NoteActor,
  {version, startsVersion}: {version: number; startsVersion: boolean},
): Promise<void> {
  const op: Op = startsVersion
    ? {type: 'startVersion'}
    : {type: 'group', ops: []};
  const ops = [
    {id: createShortId(), op, baseVersion: version, sequence: version},
  ];
  await commitSubmission(context, transaction, {
    noteId,
    userId,
    clientId: CIPHER_CLIENT_ID,
    ops,
  });
}

export async function saveCipher(
  context: ServerContext,
  transaction: DatabaseTransaction,
  actor: NoteActor,
  {baseHash, cipher, conflictCopies, startsVersion}: SaveCipherRequest,
): Promise<void> {
  const {noteId, userId} = actor;
  const {
    policy,
    note: {version},
  } = await lockNoteKeys(transaction, actor, 'edit');
  const previousCipher = await readNoteCipher(transaction, noteId, baseHash);
  policy.assertHoldsKey(previousCipher);
  policy.assertKeyIsPrivate(parseNoteCipher(cipher), previousCipher);

  // First, because an edit session that this op ends keeps the note's present cipher.
  await commitEmptyOp(context, transaction, actor, {version, startsVersion});
  await transaction
    .updateTable('notes')
    .set({cipher})
    .where('id', '=', noteId)
    .execute();

  if (conflictCopies.length > 0) {
    const note = await getNote(transaction, noteId);
    const rows = conflictCopies.map(copy => ({
      noteId,
      version: note.version,
      blockId: copy.blockId,
      blockType: null,
      fieldName: CIPHER_FIELD_NAME,
      value: JSON.stringify(copy.cipher),
      authorId: copy.authorId,
      displacedBy: userId,
      createdAt: note.updatedAt,
    }));
    await saveConflictCopies(context, transaction, note, rows);
  }
}
