import type {DatabaseTransaction} from '../core/database';
import {isAnyOf} from '../utils/sqlConditions';

export async function recordPurgedNotes(
  transaction: DatabaseTransaction,
  noteIds: readonly string[],
): Promise<void> {
  await transaction
    .insertInto('purgedNotes')
    .columns(['id', 'version'])
    .expression(
      transaction
        .selectFrom('noteHeads')
        .select(['id', 'version'])
        .where(isAnyOf('id', noteIds))
        .forUpdate(),
    )
    .execute();
}

/** Deletes the purge records of ids that are in use again, and returns their last versions by id. */
export async function takePurgedVersions(
  transaction: DatabaseTransaction,
  noteIds: readonly string[],
): Promise<Map<string, number>> {
  const rows = await transaction
    .deleteFrom('purgedNotes')
    .where(isAnyOf('id', noteIds))
    .returning(['id', 'version'])
    .execute();
  return new Map(rows.map(({id, version}) => [id, version]));
}
