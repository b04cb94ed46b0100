import {randomUUID} from 'node:crypto';
import {sql} from 'kysely';
import {
  CURRENT_XID,
  type DatabaseTransaction,
  type Queryable,
} from '../core/database';

const CLUSTER_IDENTITY = sql<string>`get_cluster_identity()`;

/** Transaction ids from another cluster can lie in this one's future, where every pull would repeat their rows. */
async function resetTransactionIds(
  transaction: DatabaseTransaction,
): Promise<void> {
  const {rows: columns} = await sql<{tableName: string; columnName: string}>`
    SELECT table_name, column_name FROM information_schema.columns
    WHERE table_schema = current_schema() AND udt_name = 'xid8' AND is_generated = 'NEVER'`.execute(
    transaction,
  );
  for (const {tableName, columnName} of columns) {
    const column = sql.id(columnName);
    await sql`UPDATE ${sql.id(tableName)} SET ${column} = ${CURRENT_XID} WHERE ${column} > ${CURRENT_XID}`.execute(
      transaction,
    );
  }
}

/** Invalidates every cursor and note version that devices hold. Returns the new epoch. */
export async function regenerateEpoch(
  transaction: DatabaseTransaction,
): Promise<string> {
  const epoch = randomUUID();
  await transaction
    .updateTable('syncEpoch')
    .set({epoch, clusterIdentity: CLUSTER_IDENTITY, prunedXid: null})
    .execute();
  await resetTransactionIds(transaction);
  // Changes every access stamp, which invalidates the caches and live channels of running processes.
  await transaction
    .updateTable('spaces')
    .set({changeXid: CURRENT_XID})
    .execute();
  return epoch;
}

/** Regenerates the epoch when the data is in another cluster, timeline or database than before. */
export async function regenerateEpochIfRestored(
  db: Queryable,
): Promise<string | undefined> {
  return db.transaction().execute(async transaction => {
    const staleRow = await transaction
      .selectFrom('syncEpoch')
      .select('epoch')
      .where('clusterIdentity', '!=', CLUSTER_IDENTITY)
      .forUpdate()
      .executeTakeFirst();
    return staleRow && regenerateEpoch(transaction);
  });
}
