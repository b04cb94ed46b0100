import {getQuotaRefusal, type Quota} from '@inkleaf/model/quota';
import type {ServerContext} from '../core/context';
import type {DatabaseTransaction} from '../core/database';
import {HttpError} from '../core/errors';

/** Throws 413 unless `quota` has room for one more file of `sizeBytes`. */
export function assertWithinQuota(quota: Quota, sizeBytes: number): void {
  const refusal = getQuotaRefusal(quota, sizeBytes);
  if (refusal) {
    throw new HttpError(413, refusal.code, refusal.message);
  }
}

/**
 * Adds `deltaBytes` to the user's usage and locks their row, which serializes concurrent uploads.
 * Returns the quota before the change, or undefined for a deleted account.
 */
export async function changeStorageUsage(
  {bus}: ServerContext,
  transaction: DatabaseTransaction,
  userId: string,
  deltaBytes: number,
): Promise<Quota | undefined> {
  await bus.publish(transaction, 'feedChanged', {id: userId});
  return transaction
    .updateTable('users')
    .set(eb => ({storageUsedBytes: eb('storageUsedBytes', '+', deltaBytes)}))
    .where('id', '=', userId)
    .returning(eb => [
      'plan',
      eb('storageUsedBytes', '-', deltaBytes).as('storageUsedBytes'),
    ])
    .executeTakeFirst();
}
