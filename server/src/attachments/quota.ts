import type {User} from '@inkleaf/model/entities';
import {PLAN_LIMITS} from '@inkleaf/model/limits';
import type {ServerContext} from '../core/context';
import type {DatabaseTransaction} from '../core/database';
import {HttpError} from '../core/errors';

export type Quota = Pick<User, 'plan' | 'storageUsedBytes'>;

const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Throws 413 unless `quota` has room for one more file of `sizeBytes`. */
export function assertWithinQuota(quota: Quota, sizeBytes: number): void {
  const {fileBytes, storageBytes} = PLAN_LIMITS[quota.plan];
  if (sizeBytes > fileBytes) {
    throw new HttpError(
      413,
      'file_too_large',
      `This file is too large. Your plan's limit is ${fileBytes / BYTES_PER_MEGABYTE} MB per file.`,
    );
  }
  if (quota.storageUsedBytes + sizeBytes > storageBytes) {
    throw new HttpError(413, 'storage_full', 'Storage full');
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
