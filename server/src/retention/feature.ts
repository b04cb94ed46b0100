import {sql} from 'kysely';
import {DAY_MS, getTimestamp} from '../core/clock';
import type {ServerContext} from '../core/context';
import type {ServerFeature} from '../core/feature';
import {purgedNotesMigration, retentionMigration} from './tables';
import {thinHistory} from './thinHistory';

declare module '../core/jobs' {
  interface JobPayloads {
    pruneSyncRecords: object;
    thinHistory: object;
  }
}

const SYNC_RECORD_RETENTION_MS = 180 * DAY_MS;

/** Deletes old removals, op receipts and purge records. `pruned_xid` expires the cursors that have not seen those removals. */
async function pruneSyncRecords({db, clock}: ServerContext): Promise<void> {
  const cutoffTime = getTimestamp(clock, -SYNC_RECORD_RETENTION_MS);
  await sql`
    WITH pruned AS (DELETE FROM removals WHERE created_at < ${cutoffTime} RETURNING change_xid)
    UPDATE sync_epoch SET pruned_xid = greatest(pruned_xid, (SELECT max(change_xid) FROM pruned))`.execute(
    db,
  );
  for (const tableName of ['noteOpReceipts', 'purgedNotes'] as const) {
    await db
      .deleteFrom(tableName)
      .where('createdAt', '<', cutoffTime)
      .execute();
  }
}

export const retentionFeature: ServerFeature = {
  migrations: {
    '018_retention': retentionMigration,
    '019_purged_notes': purgedNotesMigration,
  },
  registerFeature(_server, context) {
    const {jobs} = context;
    jobs.registerJob('pruneSyncRecords', () => pruneSyncRecords(context), {
      cron: '41 3 * * *',
      isLongRunning: true,
    });
    jobs.registerJob(
      'thinHistory',
      (_payload, {abortSignal}) => thinHistory(context, abortSignal),
      {
        cron: '53 3 * * *',
        isLongRunning: true,
      },
    );
  },
};
