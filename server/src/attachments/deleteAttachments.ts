import {REMOVED_ATTACHMENT_RETENTION_DAYS} from '@inkleaf/model/attachmentProtocol';
import {groupBy, sortBy, sumBy, uniq} from 'es-toolkit';
import {sql, type Expression, type SqlBool} from 'kysely';
import {DAY_MS, getTimestamp} from '../core/clock';
import type {ServerContext} from '../core/context';
import type {DatabaseTransaction} from '../core/database';
import {recordRemovals} from '../feed/removals';
import {writeSnapshots} from '../notes/snapshot/writeSnapshots';
import {isAnyOf} from '../utils/sqlConditions';
import {scheduleBlobDeletion} from './blobDeletion';
import {changeStorageUsage} from './quota';

/**
 * Deletes the rows of `attachment_versions` that match `condition`, with their blobs, and releases
 * the storage that they were charged to. The notes must be locked.
 */
export async function deleteVersions(
  context: ServerContext,
  transaction: DatabaseTransaction,
  condition: Expression<SqlBool>,
): Promise<void> {
  const rows = await transaction
    .deleteFrom('attachmentVersions')
    .where(condition)
    .returning(['storageKey', 'sizeBytes', 'chargedTo'])
    .execute();
  // Lock users in id order to prevent deadlock.
  const rowsByUserId = groupBy(
    sortBy(rows, ['chargedTo']),
    row => row.chargedTo,
  );
  for (const [userId, userRows] of Object.entries(rowsByUserId)) {
    const releasedBytes = sumBy(userRows, row => row.sizeBytes);
    await changeStorageUsage(context, transaction, userId, -releasedBytes);
  }
  for (const {storageKey} of rows) {
    await scheduleBlobDeletion(context, transaction, storageKey);
  }
}

/** Deletes the rows of `attachments` that match `condition`, with all versions. The notes must be locked. */
export async function deleteAttachments(
  context: ServerContext,
  transaction: DatabaseTransaction,
  condition: Expression<SqlBool>,
): Promise<void> {
  const rows = await transaction
    .selectFrom('attachments')
    .select(['id as entityId', 'noteId'])
    .where(condition)
    .execute();
  if (rows.length === 0) {
    return;
  }
  const ids = rows.map(row => row.entityId);
  await deleteVersions(context, transaction, isAnyOf('attachmentId', ids));
  await transaction
    .deleteFrom('attachments')
    .where(isAnyOf('id', ids))
    .execute();
  await recordRemovals(transaction, 'attachments', rows);
  await context.hooks.runHandlers(transaction, 'attachmentsChanged', {
    noteIds: uniq(rows.map(row => row.noteId)),
  });
}

/** Deletes the attachments whose block was removed longer ago than the retention period. */
export async function purgeRemovedAttachments(
  context: ServerContext,
): Promise<void> {
  const {db, clock} = context;
  const cutoff = getTimestamp(
    clock,
    -REMOVED_ATTACHMENT_RETENTION_DAYS * DAY_MS,
  );
  const notes = await db
    .selectFrom('attachments')
    .select('noteId')
    .distinct()
    .where('removedAt', '<=', cutoff)
    .execute();
  for (const {noteId} of notes) {
    await db.transaction().execute(async transaction => {
      // Locks the note, and takes account of a block that was restored since its last snapshot.
      await writeSnapshots(context, transaction, [noteId]);
      await deleteAttachments(
        context,
        transaction,
        sql`note_id = ${noteId} AND removed_at <= ${cutoff}`,
      );
    });
  }
}
