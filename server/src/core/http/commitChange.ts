import type {DatabaseTransaction, Queryable} from '../database';

/** Runs `applyChange` in a transaction, and returns the body for `EmptyResponseSchema`. */
export async function commitChange(
  db: Queryable,
  applyChange: (transaction: DatabaseTransaction) => Promise<unknown>,
) {
  await db.transaction().execute(applyChange);
  return {};
}
