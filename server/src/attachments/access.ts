import {sql, type Expression, type SqlBool} from 'kysely';
import type {Queryable} from '../core/database';
import {createNotFoundError, HttpError} from '../core/errors';
import {authorizeNote, type NoteAccess} from '../policy/authorization';
import {selectVersions, type VersionRow} from './queries';

export function createAttachmentNotFoundError(): HttpError {
  return createNotFoundError('This file no longer exists.');
}

/**
 * The SQL condition that a row of `selectVersions` is visible through one of `accessRows`. As in a
 * note's history, what was removed or replaced before the user gained access stays hidden.
 */
export function isVersionVisible(
  accessRows: readonly NoteAccess[],
): Expression<SqlBool> {
  return sql`EXISTS (
    SELECT FROM json_to_recordset(${JSON.stringify(accessRows)}::json)
      AS access ("noteId" uuid, "userId" uuid, "spaceRole" text, "historyFloor" integer)
    JOIN notes ON notes.id = access."noteId"
    LEFT JOIN note_shares share
      ON share.note_id = notes.id AND share.user_id = access."userId" AND access."spaceRole" IS NULL
    WHERE notes.id = attachments.note_id
      AND (NOT notes.encrypted OR attachment_versions.cipher IS NOT NULL)
      AND (removed_after_note_version >= access."historyFloor") IS NOT FALSE
      AND (replaced_at_note_version >= access."historyFloor") IS NOT FALSE
      AND (replaced_at >= share.created_at) IS NOT FALSE)`;
}

/** Returns the versions of an attachment that `userId` may see, newest first. Throws 403 or 404. */
export async function authorizeVersions(
  db: Queryable,
  userId: string,
  attachmentId: string,
  action: 'read' | 'edit',
): Promise<VersionRow[]> {
  const {noteId} = await db
    .selectFrom('attachments')
    .select('noteId')
    .where('id', '=', attachmentId)
    .executeTakeFirstOrThrow(createAttachmentNotFoundError);
  const access = await authorizeNote(db, userId, noteId, action);
  const rows = await selectVersions(db)
    .where('attachments.id', '=', attachmentId)
    .where(isVersionVisible([access]))
    .orderBy('version', 'desc')
    .execute();
  if (rows.length === 0) {
    throw createAttachmentNotFoundError();
  }
  return rows;
}

/** Returns one version of an attachment, by default the newest. Throws 403 or 404. */
export async function authorizeAttachment(
  db: Queryable,
  userId: string,
  {id, version}: {id: string; version?: number},
  action: 'read' | 'edit',
): Promise<VersionRow> {
  const rows = await authorizeVersions(db, userId, id, action);
  const row = rows.find(
    candidate => version === undefined || candidate.version === version,
  );
  if (!row) {
    throw createAttachmentNotFoundError();
  }
  return row;
}

/** Throws 403, 404 or 409 unless `userId` may add a file with this `cipher` to the note. */
export async function authorizeUpload(
  db: Queryable,
  {userId, noteId}: {userId: string; noteId: string},
  cipher: string | null | undefined,
): Promise<void> {
  await authorizeNote(db, userId, noteId, 'edit');
  const note = await db
    .selectFrom('notes')
    .select('encrypted')
    .where('id', '=', noteId)
    .executeTakeFirst();
  if (note?.encrypted && !cipher) {
    throw new HttpError(
      409,
      'note_encrypted',
      'This note is encrypted. Unlock it to add files.',
    );
  }
  // The keys are deleted with the note's encryption, so nobody could read the file.
  if (!note?.encrypted && cipher) {
    throw new HttpError(
      409,
      'note_not_encrypted',
      'This note is no longer encrypted. Retry to send the file without encryption.',
    );
  }
}
