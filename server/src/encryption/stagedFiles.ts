import type {ConvertedParts} from '@inkleaf/model/encryptionProtocol';
import {sql} from 'kysely';
import {
  deleteAttachments,
  deleteVersions,
} from '../attachments/deleteAttachments';
import {listNoteAttachments} from '../attachments/queries';
import {insertVersion} from '../attachments/storeAttachment';
import {getTimestamp, HOUR_MS} from '../core/clock';
import type {ServerContext} from '../core/context';
import type {DatabaseTransaction} from '../core/database';
import {isAnyOf} from '../utils/sqlConditions';
import {createNoteChangedError} from './noteCipher';
import type {NoteActor} from './recipients';

/** Shorter than the day after which an unused blob is deleted. */
const STAGED_FILE_LIFETIME_MS = 12 * HOUR_MS;

export async function purgeStagedFiles({
  db,
  clock,
}: ServerContext): Promise<void> {
  await db
    .deleteFrom('stagedFiles')
    .where('createdAt', '<', getTimestamp(clock, -STAGED_FILE_LIFETIME_MS))
    .execute();
}

/** Replaces every version of the note's files by the staged content. Throws 409 unless `attachments` covers them all. */
export async function replaceFiles(
  context: ServerContext,
  transaction: DatabaseTransaction,
  {noteId, userId}: NoteActor,
  {attachments}: ConvertedParts,
  isEncrypted: boolean,
): Promise<void> {
  await deleteAttachments(
    context,
    transaction,
    sql`note_id = ${noteId} AND removed_at IS NOT NULL`,
  );
  const currentAttachments = await listNoteAttachments(transaction, [noteId]);
  await deleteVersions(
    context,
    transaction,
    isAnyOf(
      'attachmentId',
      currentAttachments.map(({id}) => id),
    ),
  );
  const convertedById = new Map(
    attachments.map(attachment => [attachment.id, attachment]),
  );
  for (const {id, version} of currentAttachments) {
    const converted = convertedById.get(id);
    const {file} = await transaction
      .deleteFrom('stagedFiles')
      .where('attachmentId', '=', id)
      .where(
        'createdAt',
        '>=',
        getTimestamp(context.clock, -STAGED_FILE_LIFETIME_MS),
      )
      .returning('file')
      .executeTakeFirstOrThrow(createNoteChangedError);
    if (
      converted?.version !== version ||
      converted.storageKey !== file.storageKey ||
      (file.cipher !== null) !== isEncrypted
    ) {
      throw createNoteChangedError();
    }
    await transaction
      .updateTable('attachments')
      .set({currentVersion: version + 1})
      .where('id', '=', id)
      .execute();
    await insertVersion(
      context,
      transaction,
      {attachmentId: id, version: version + 1, uploadedBy: userId},
      file,
    );
  }
}
