import {diffBlocks} from '@inkleaf/model/blockDiff';
import {isCommentDeleted} from '@inkleaf/model/commentProtocol';
import type {
  ConvertedParts,
  DecryptNoteRequest,
  EncryptNoteRequest,
} from '@inkleaf/model/encryptionProtocol';
import type {NoteState} from '@inkleaf/model/ops';
import {sql} from 'kysely';
import type {ServerContext} from '../core/context';
import type {DatabaseTransaction} from '../core/database';
import {getNote} from '../notes/loadNotes';
import {writeSnapshots} from '../notes/snapshot/writeSnapshots';
import {submitOps} from '../notes/submitOps';
import {
  createNoteChangedError,
  parseNoteCipher,
  readNoteCipher,
} from './noteCipher';
import {lockNoteKeys, type NoteActor} from './recipients';
import {commitEmptyOp} from './saveCipher';
import {replaceFiles} from './stagedFiles';

declare module '../core/hooks' {
  interface HookEvents {
    /** Handlers erase what they keep of the note's content. The note is locked. */
    noteEncrypted: {noteId: string};
  }
}

/** Throws 409 unless `comments` covers the present text of every comment. */
async function replaceComments(
  transaction: DatabaseTransaction,
  noteId: string,
  {comments}: ConvertedParts,
  isEncrypted: boolean,
): Promise<void> {
  const convertedById = new Map(comments.map(comment => [comment.id, comment]));
  const rows = await transaction
    .selectFrom('comments')
    .select(['id', 'editedAt', 'text', 'cipher'])
    .where('noteId', '=', noteId)
    .execute();
  const contents = rows
    .filter(row => !isCommentDeleted(row))
    .map(({id, editedAt}) => {
      const converted = convertedById.get(id);
      if (
        converted?.editedAt !== editedAt ||
        (converted.cipher !== null) !== isEncrypted
      ) {
        throw createNoteChangedError();
      }
      return {
        id,
        text: isEncrypted ? '' : converted.text,
        cipher: converted.cipher,
      };
    });
  await sql`
    UPDATE comments SET text = converted.text, cipher = converted.cipher
    FROM json_to_recordset(${JSON.stringify(contents)}::json) AS converted (id uuid, text text, cipher text)
    WHERE note_id = ${noteId} AND comments.id = converted.id`.execute(
    transaction,
  );
}

/** Leaves the newest version only. Without a log, no replica can replay ops across the conversion. */
async function eraseHistory(
  transaction: DatabaseTransaction,
  noteId: string,
): Promise<void> {
  await transaction
    .deleteFrom('noteOps')
    .where('noteId', '=', noteId)
    .execute();
  await transaction
    .deleteFrom('conflictCopies')
    .where('noteId', '=', noteId)
    .execute();
  await transaction
    .deleteFrom('editSessions')
    .where('noteId', '=', noteId)
    .where('content', 'is not', null)
    .execute();
}

async function eraseBlocks(
  transaction: DatabaseTransaction,
  noteId: string,
): Promise<void> {
  const {state} = await getNote(transaction, noteId);
  const emptyState: NoteState = {...state, entries: [], size: 0, blockCount: 0};
  await transaction
    .updateTable('noteSnapshots')
    .set({state: JSON.stringify(emptyState)})
    .where('noteId', '=', noteId)
    .execute();
}

/** Replaces the whole content of a note by ciphertext, or throws and changes nothing. */
export async function encryptNote(
  context: ServerContext,
  transaction: DatabaseTransaction,
  actor: NoteActor,
  request: EncryptNoteRequest,
): Promise<void> {
  const {noteId} = actor;
  const {cipher, baseVersion} = request;
  const {note, policy} = await lockNoteKeys(transaction, actor, 'encrypt');
  if (note.encrypted || note.version !== baseVersion) {
    throw createNoteChangedError();
  }
  policy.assertKeyIsPrivate(parseNoteCipher(cipher));

  await writeSnapshots(context, transaction, [noteId]);
  await eraseBlocks(transaction, noteId);
  await transaction
    .updateTable('notes')
    .set({
      encrypted: true,
      cipher,
      publicLink: null,
      sourceUrl: null,
      isTemplate: false,
    })
    .where('id', '=', noteId)
    .execute();
  await replaceComments(transaction, noteId, request, true);
  await replaceFiles(context, transaction, actor, request, true);
  // The snapshot of this op empties the projections.
  await commitEmptyOp(context, transaction, actor, {
    version: note.version,
    startsVersion: true,
  });
  await eraseHistory(transaction, noteId);
  await context.hooks.runHandlers(transaction, 'noteEncrypted', {noteId});
}

/** Replaces the whole content of an encrypted note by plaintext, or throws and changes nothing. */
export async function decryptNote(
  context: ServerContext,
  transaction: DatabaseTransaction,
  actor: NoteActor,
  request: DecryptNoteRequest,
): Promise<void> {
  const {noteId} = actor;
  const {baseHash, format, blocks} = request;
  const {policy} = await lockNoteKeys(transaction, actor, 'encrypt');
  policy.assertHoldsKey(await readNoteCipher(transaction, noteId, baseHash));

  const sourceUrl = request.sourceUrl?.match(/^https?:\/\//i)
    ? request.sourceUrl
    : null;
  await transaction
    .updateTable('notes')
    .set({encrypted: false, cipher: null, sourceUrl})
    .where('id', '=', noteId)
    .execute();
  await replaceComments(transaction, noteId, request, false);
  await replaceFiles(context, transaction, actor, request, false);
  await submitOps(context, transaction, actor, () => [
    {type: 'setFormat', format},
    {type: 'group', ops: diffBlocks([], blocks)},
  ]);
  await eraseHistory(transaction, noteId);
}
