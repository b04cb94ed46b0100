import type {DatabaseTransaction} from '../core/database';

/** Serializes changes to the members and folders of a space. The lock order is space, folder, note. */
export async function lockSpace(
  transaction: DatabaseTransaction,
  spaceId: string,
): Promise<void> {
  await transaction
    .selectFrom('spaces')
    .select('id')
    .where('id', '=', spaceId)
    .forNoKeyUpdate()
    .execute();
}
