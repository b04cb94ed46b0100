import type {User} from './entities';
import {MEGABYTE, PLAN_LIMITS} from './limits';
import type {ErrorBody} from './protocol';

export type Quota = Pick<User, 'plan' | 'storageUsedBytes'>;

/** Returns the body of the 413 response for one more file of `sizeBytes`, or undefined if it fits. */
export function getQuotaRefusal(
  {plan, storageUsedBytes}: Quota,
  sizeBytes: number,
): ErrorBody | undefined {
  const {fileBytes, storageBytes} = PLAN_LIMITS[plan];
  if (sizeBytes > fileBytes) {
    return {
      code: 'file_too_large',
      message: `This file is too large. Your plan's limit is ${fileBytes / MEGABYTE} MB per file.`,
    };
  }
  return storageUsedBytes + sizeBytes > storageBytes
    ? {code: 'storage_full', message: 'Storage full'}
    : undefined;
}
