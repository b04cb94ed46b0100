import {DAY_MS, getTimestamp, type Clock} from '@inkleaf/server/core/clock';
import type {
  ReceiptVerifier,
  StoreVerifier,
} from '@inkleaf/server/core/receipts';

/** Accepts the receipts of `dev/billing.fake.ts`, as subscriptions that always renew. */
export function createFakeReceiptVerifier(clock: Clock): ReceiptVerifier {
  const verifyReceipt: StoreVerifier = async receipt => ({
    subscriptionId: receipt,
    expiresAt: getTimestamp(clock, 30 * DAY_MS),
  });
  return new Map([['fake', verifyReceipt]]);
}
