import type {Attachment} from '@inkleaf/model/entities';
import type {InferResult} from 'kysely';
import type {Queryable} from '../core/database';
import {isAnyOf} from '../utils/sqlConditions';
import {getPageKey} from './blobKeys';

/** Starts a query with one row for each version of each attachment. */
export function selectVersions(db: Queryable) {
  return db
    .selectFrom('attachments')
    .innerJoin('attachmentVersions', 'attachmentId', 'attachments.id')
    .select([
      'attachments.id',
      'attachments.noteId',
      'removedAt',
      'version',
      'storageKey',
      'kind',
      'fileName',
      'mime',
      'sizeBytes',
      'width',
      'height',
      'attachmentVersions.cipher',
      'previewStatus',
      'previewFailure',
      'pageCount',
      'uploadedBy',
      'updatedAt',
    ]);
}

export type VersionRow = InferResult<ReturnType<typeof selectVersions>>[number];

export function selectCurrentVersions(db: Queryable) {
  return selectVersions(db).whereRef('version', '=', 'currentVersion');
}

export function toAttachment({previewFailure, ...row}: VersionRow): Attachment {
  // Later pages are rendered on demand, so only the first is certain to exist.
  const previewKeys =
    row.previewStatus === 'ready' ? [getPageKey(row.storageKey, 1)] : [];
  return {...row, previewKeys};
}

/** Returns the attachments of the notes, except those whose block was removed. Does not check access. */
export async function listNoteAttachments(
  db: Queryable,
  noteIds: readonly string[],
): Promise<Attachment[]> {
  const rows = await selectCurrentVersions(db)
    .where(isAnyOf('noteId', noteIds))
    .where('removedAt', 'is', null)
    .orderBy('attachments.id')
    .execute();
  return rows.map(toAttachment);
}
