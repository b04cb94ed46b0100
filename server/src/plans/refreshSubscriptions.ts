import type {InferResult, NotNull} from 'kysely';
import {DAY_MS, getTimestamp} from '../core/clock';
import type {ServerContext} from '../core/context';
import {changeSubscriptions} from './subscriptions';

/** Both stores retry a failed payment for up to this long. */
const BILLING_RETRY_MS = 60 * DAY_MS;
/** How long Premium outlasts its expiry while the store does not answer. */
const OUTAGE_GRACE_MS = 3 * DAY_MS;

function selectDueSubscriptions({db, clock}: ServerContext) {
  return db
    .selectFrom('subscriptions')
    .selectAll()
    .where('receipt', 'is not', null)
    .where(eb =>
      eb('isActive', '=', true).or(
        'expiresAt',
        '>',
        getTimestamp(clock, -BILLING_RETRY_MS),
      ),
    )
    .where(eb =>
      eb('verifiedAt', '<=', getTimestamp(clock, -DAY_MS)).or(
        eb('isActive', '=', true).and('expiresAt', '<=', getTimestamp(clock)),
      ),
    )
    .$narrowType<{receipt: NotNull; expiresAt: NotNull}>();
}

async function fetchSubscriptionState(
  {receiptVerifier, clock, logger}: ServerContext,
  {
    store,
    receipt,
    expiresAt,
    isActive,
  }: InferResult<ReturnType<typeof selectDueSubscriptions>>[number],
) {
  try {
    const verifyReceipt = receiptVerifier?.get(store);
    if (!verifyReceipt) {
      throw new Error(`store ${store} is not configured`);
    }
    const newExpiresAt = (await verifyReceipt(receipt))?.expiresAt;
    return {
      isActive: Boolean(newExpiresAt),
      expiresAt: newExpiresAt ?? expiresAt,
      verifiedAt: getTimestamp(clock),
    };
  } catch (error) {
    logger.warn({err: error, store}, 'subscription refresh failed');
    return {
      isActive: isActive && expiresAt > getTimestamp(clock, -OUTAGE_GRACE_MS),
    };
  }
}

/** Asks the stores about renewals as subscriptions expire, and daily about refunds and recovered payments. */
export async function refreshSubscriptions(
  context: ServerContext,
): Promise<void> {
  for (const subscription of await selectDueSubscriptions(context).execute()) {
    const state = await fetchSubscriptionState(context, subscription);
    await changeSubscriptions(context, subscription.userId, transaction =>
      transaction
        .updateTable('subscriptions')
        .set(state)
        .where('store', '=', subscription.store)
        .where('subscriptionId', '=', subscription.subscriptionId)
        // A purchase that was recorded meanwhile has the newer state.
        .where('verifiedAt', '=', subscription.verifiedAt)
        .execute(),
    );
  }
}
