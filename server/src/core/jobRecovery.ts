import type pg from 'pg';

export const HEARTBEAT_INTERVAL_MS = 10_000;
const HEARTBEAT_TIMEOUT = '1 minute';

/**
 * Records that the job pools `poolIds` are alive, and releases the jobs of pools that are not.
 * graphile-worker alone leaves the jobs of a killed process locked for four hours.
 */
export async function sendHeartbeat(
  pool: pg.Pool,
  poolIds: readonly string[],
): Promise<void> {
  await pool.query(
    `INSERT INTO job_pools (id, heartbeat_at) SELECT unnest($1::text[]), now()
     ON CONFLICT (id) DO UPDATE SET heartbeat_at = now()`,
    [poolIds],
  );
  await pool.query(
    `WITH expired AS (DELETE FROM job_pools WHERE heartbeat_at < now() - $1::interval RETURNING id)
     SELECT graphile_worker.force_unlock_workers(ARRAY[id]) FROM expired`,
    [HEARTBEAT_TIMEOUT],
  );
}
