import {canActOnNote} from '@inkleaf/model/permissions';
import type {StoredFile} from '@inkleaf/model/planProtocol';
import {isVersionVisible} from '../attachments/access';
import {selectVersions, toAttachment} from '../attachments/queries';
import type {Queryable} from '../core/database';
import {listNoteAccess} from '../policy/authorization';
import {isNoteReadable} from '../policy/grants';

const LISTED_FILE_COUNT = 20;

/** Returns the largest versions that are charged to `userId` and visible to them. */
export async function listLargestFiles(
  db: Queryable,
  userId: string,
): Promise<StoredFile[]> {
  const query = selectVersions(db)
    .where('chargedTo', '=', userId)
    .orderBy('sizeBytes', 'desc')
    .orderBy('storageKey')
    .limit(LISTED_FILE_COUNT);
  const candidates = await query
    .innerJoin('notes', 'notes.id', 'attachments.noteId')
    .where(isNoteReadable(db, userId))
    .execute();
  const accessRows = await listNoteAccess(
    db,
    candidates.map(({noteId}) => ({noteId, userId})),
  );
  const rows = await query
    .select('currentVersion')
    .where(isVersionVisible(accessRows))
    .execute();
  return rows.map(({currentVersion, ...row}) => ({
    attachment: toAttachment(row),
    isEarlierVersion: row.version < currentVersion,
    canDelete: accessRows.some(
      access => access.noteId === row.noteId && canActOnNote(access, 'edit'),
    ),
  }));
}
