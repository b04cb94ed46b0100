import type {InboxImport} from '@inkleaf/model/entities';
import {createId} from '@inkleaf/model/ids';
import {MAX_EMAIL_LENGTH, MAX_TITLE_LENGTH} from '@inkleaf/model/limits';
import {truncateText} from '@inkleaf/model/names';
import type {ExpressionOrFactory, SqlBool} from 'kysely';
import {DAY_MS, getTimestamp} from '../core/clock';
import type {ServerContext} from '../core/context';
import type {Database, DatabaseTransaction} from '../core/database';
import {sanitizeText} from '../core/json';
import {recordRemovals} from '../feed/removals';
import {isAnyOf} from '../utils/sqlConditions';

export type ImportSummary = Pick<
  InboxImport,
  'spaceId' | 'fromAddress' | 'subject'
>;

/** Far longer than a mail server retries, so a redelivery always finds its first import. */
const IMPORT_RETENTION_MS = 90 * DAY_MS;
const MAX_REJECTIONS_PER_SPACE = 50;

function createImportRow(
  {clock}: ServerContext,
  {spaceId, fromAddress, subject}: ImportSummary,
) {
  return {
    id: createId(),
    spaceId,
    fromAddress: truncateText(sanitizeText(fromAddress), MAX_EMAIL_LENGTH),
    subject: truncateText(sanitizeText(subject), MAX_TITLE_LENGTH),
    createdAt: getTimestamp(clock),
  };
}

async function deleteImports(
  transaction: DatabaseTransaction,
  condition: ExpressionOrFactory<Database, 'inboxImports', SqlBool>,
): Promise<void> {
  const removals = await transaction
    .deleteFrom('inboxImports')
    .where(condition)
    .returning(['id as entityId', 'spaceId'])
    .execute();
  await recordRemovals(transaction, 'inboxImports', removals);
}

/** Returns false if the space has already imported the message. Otherwise the caller must create the note. */
export async function recordImport(
  context: ServerContext,
  transaction: DatabaseTransaction,
  summary: ImportSummary,
  result: {noteId: string; messageHash: string},
): Promise<boolean> {
  const insertedRow = await transaction
    .insertInto('inboxImports')
    .values({...createImportRow(context, summary), ...result, status: 'ok'})
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return insertedRow !== undefined;
}

/** Keeps only the newest rejections, so that spam to a leaked address cannot fill the devices. */
export function recordRejection(
  context: ServerContext,
  summary: ImportSummary,
  reason: string,
): Promise<void> {
  return context.db.transaction().execute(async transaction => {
    await transaction
      .insertInto('inboxImports')
      .values({
        ...createImportRow(context, summary),
        reason,
        status: 'rejected',
      })
      .execute();
    const olderIds = transaction
      .selectFrom('inboxImports')
      .select('id')
      .where('spaceId', '=', summary.spaceId)
      .where('status', '=', 'rejected')
      .orderBy('id', 'desc')
      .offset(MAX_REJECTIONS_PER_SPACE);
    await deleteImports(transaction, eb => eb('id', 'in', olderIds));
  });
}

export function pruneInboxImports({db, clock}: ServerContext): Promise<void> {
  const cutoff = getTimestamp(clock, -IMPORT_RETENTION_MS);
  return db
    .transaction()
    .execute(transaction =>
      deleteImports(transaction, eb => eb('createdAt', '<', cutoff)),
    );
}

/** Erases the subject and sender. The hash stays, or a redelivery would save the message again. */
export async function redactInboxImports(
  transaction: DatabaseTransaction,
  noteIds: readonly string[],
): Promise<void> {
  await transaction
    .updateTable('inboxImports')
    .set({subject: '', fromAddress: ''})
    .where(isAnyOf('noteId', noteIds))
    .execute();
}
