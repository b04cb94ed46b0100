import type {Attachment} from '@inkleaf/model/entities';
import {sql} from 'kysely';
import {getTimestamp} from '../core/clock';
import type {ServerContext} from '../core/context';
import type {DatabaseTransaction, Queryable} from '../core/database';
import {lockNote} from '../notes/lockNotes';
import {authorizeAttachment, authorizeUpload} from './access';
import {toAttachment} from './queries';
import type {StagedFile} from './stageFile';
import {insertVersion} from './storeAttachment';

interface Replacement {
  id: string;
  noteId: string;
  userId: string;
  uploadId?: string;
}

/** Throws unless the file may be replaced. Returns the attachment if `uploadId` has already been applied. */
export async function checkReplacement(
  db: Queryable,
  replacement: Replacement,
  cipher: string | null | undefined,
): Promise<Attachment | undefined> {
  const {id, userId, uploadId} = replacement;
  await authorizeUpload(db, replacement, cipher);
  const current = await authorizeAttachment(db, userId, {id}, 'edit');
  const appliedVersion =
    uploadId &&
    (await db
      .selectFrom('attachmentVersions')
      .select('version')
      .where('attachmentId', '=', id)
      .where('uploadId', '=', uploadId)
      .executeTakeFirst());
  return appliedVersion ? toAttachment(current) : undefined;
}

/**
 * Replace does not raise the note's version. When the note moves, this dates the versions that were
 * replaced since its last op to before the history floor of its new readers.
 */
export async function backdateReplacedVersions(
  transaction: DatabaseTransaction,
  noteId: string,
): Promise<void> {
  await sql`
    UPDATE attachment_versions SET replaced_at_note_version = greatest(notes.history_floor - 1, 0)
    FROM attachments JOIN notes ON notes.id = attachments.note_id
    WHERE notes.id = ${noteId} AND attachment_id = attachments.id
      AND replaced_at_note_version = notes.history_floor`.execute(transaction);
}

/** Makes a staged file the newest version of an attachment, inside `commitStagedFiles`. */
export async function replaceAttachment(
  context: ServerContext,
  transaction: DatabaseTransaction,
  replacement: Replacement,
  file: StagedFile,
): Promise<Attachment> {
  const {id, noteId, userId, uploadId} = replacement;
  const note = await lockNote(transaction, noteId);
  const existing = await checkReplacement(
    transaction,
    replacement,
    file.cipher,
  );
  if (existing) {
    return existing;
  }
  await transaction
    .updateTable('attachmentVersions')
    .set({
      replacedAt: getTimestamp(context.clock),
      replacedAtNoteVersion: note.version,
    })
    .where('attachmentId', '=', id)
    .where('replacedAt', 'is', null)
    .execute();
  const {version} = await transaction
    .updateTable('attachments')
    .set(eb => ({currentVersion: eb('currentVersion', '+', 1)}))
    .where('id', '=', id)
    .returning('currentVersion as version')
    .executeTakeFirstOrThrow();
  return insertVersion(
    context,
    transaction,
    {attachmentId: id, version, uploadedBy: userId, uploadId},
    file,
  );
}
