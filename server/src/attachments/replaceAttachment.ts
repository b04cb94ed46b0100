import type {Attachment} from '@inkleaf/model/entities';
import {getTimestamp} from '../core/clock';
import type {ServerContext} from '../core/context';
import type {DatabaseTransaction, Queryable} from '../core/database';
import {lockNote} from '../notes/lockNotes';
import {authorizeAttachment, authorizeUpload} from './access';
import {toAttachment} from './queries';
import type {StagedFile} from './stageFile';
import {insertVersion} from './storeAttachment';

export interface Replacement {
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
