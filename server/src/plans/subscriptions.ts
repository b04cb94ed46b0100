import type {Plan} from '@inkleaf/model/entities';
import {
  OPERATOR_STORE,
  type Entitlement,
  type PlanResponse,
} from '@inkleaf/model/planProtocol';
import {getUser} from '../auth/users';
import {getTimestamp} from '../core/clock';
import type {ServerContext} from '../core/context';
import type {DatabaseTransaction, Queryable} from '../core/database';
import {HttpError} from '../core/errors';
import type {VerifiedReceipt} from '../core/receipts';

function findActiveSubscription(db: Queryable, userId: string) {
  return db
    .selectFrom('subscriptions')
    .select(['store', 'expiresAt'])
    .where('userId', '=', userId)
    .where('isActive', '=', true)
    .orderBy('expiresAt', 'desc')
    .executeTakeFirst();
}

export async function getPlan(
  context: ServerContext,
  userId: string,
): Promise<PlanResponse> {
  const {db, receiptVerifier} = context;
  const {plan, storageUsedBytes} = await getUser(context, db, userId);
  const subscription = (await findActiveSubscription(db, userId)) ?? null;
  return {
    plan,
    storageUsedBytes,
    subscription,
    stores: [...(receiptVerifier?.keys() ?? [])],
  };
}

/** Runs `applyChange` with the user locked, then derives their plan from their subscriptions. */
export function changeSubscriptions(
  {db, bus}: ServerContext,
  userId: string,
  applyChange: (transaction: DatabaseTransaction) => Promise<unknown>,
): Promise<void> {
  return db.transaction().execute(async transaction => {
    const user = await transaction
      .selectFrom('users')
      .select('plan')
      .where('id', '=', userId)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!user) {
      return;
    }
    await applyChange(transaction);
    const plan = (await findActiveSubscription(transaction, userId))
      ? 'premium'
      : 'free';
    if (plan !== user.plan) {
      await transaction
        .updateTable('users')
        .set({plan})
        .where('id', '=', userId)
        .execute();
      await bus.publish(transaction, 'feedChanged', {id: userId});
    }
  });
}

async function deleteSubscription(
  context: ServerContext,
  key: {store: string; subscriptionId: string},
): Promise<void> {
  const subscription = await context.db
    .selectFrom('subscriptions')
    .select('userId')
    .where(({and}) => and(key))
    .executeTakeFirst();
  if (subscription) {
    await changeSubscriptions(context, subscription.userId, transaction =>
      transaction
        .deleteFrom('subscriptions')
        .where(({and}) => and(key))
        .execute(),
    );
  }
}

/** Throws 409 if the subscription belongs to another user. */
function activateSubscription(
  context: ServerContext,
  subscription: {
    userId: string;
    store: string;
    subscriptionId: string;
    receipt?: string;
    expiresAt?: string;
  },
): Promise<void> {
  const row = {
    ...subscription,
    isActive: true,
    verifiedAt: getTimestamp(context.clock),
  };
  return changeSubscriptions(context, row.userId, transaction =>
    transaction
      .insertInto('subscriptions')
      .values(row)
      .onConflict(conflict =>
        conflict
          .columns(['store', 'subscriptionId'])
          .doUpdateSet(row)
          .where('subscriptions.userId', '=', row.userId),
      )
      .returning('userId')
      .executeTakeFirstOrThrow(
        () =>
          new HttpError(
            409,
            'purchase_in_use',
            'This subscription belongs to another Inkleaf account. Sign in to that account to use it.',
          ),
      ),
  );
}

async function verifyEntitlement(
  {receiptVerifier, logger}: ServerContext,
  {store, receipt}: Entitlement,
): Promise<VerifiedReceipt> {
  const verifyReceipt = receiptVerifier?.get(store);
  const verifiedReceipt = await verifyReceipt?.(receipt).catch(
    (error: unknown) => {
      logger.warn({err: error, store}, 'receipt verification failed');
      throw new HttpError(
        503,
        'store_unavailable',
        "The store isn't answering. Your purchase is safe: choose Restore purchase later.",
      );
    },
  );
  if (!verifiedReceipt) {
    throw new HttpError(
      400,
      'invalid_receipt',
      "This purchase couldn't be verified.",
    );
  }
  return verifiedReceipt;
}

export async function recordPurchase(
  context: ServerContext,
  userId: string,
  {store, receipt}: Entitlement,
): Promise<void> {
  const {subscriptionId, replacedSubscriptionId, expiresAt} =
    await verifyEntitlement(context, {store, receipt});
  if (!expiresAt) {
    throw new HttpError(
      400,
      'subscription_inactive',
      'This subscription is not active.',
    );
  }
  await activateSubscription(context, {
    userId,
    store,
    subscriptionId,
    receipt,
    expiresAt,
  });
  if (replacedSubscriptionId) {
    await deleteSubscription(context, {
      store,
      subscriptionId: replacedSubscriptionId,
    });
  }
}

/** Grants or withdraws Premium independently of any store. */
export function setOperatorPlan(
  context: ServerContext,
  userId: string,
  plan: Plan,
): Promise<void> {
  const key = {store: OPERATOR_STORE, subscriptionId: userId};
  return plan === 'premium'
    ? activateSubscription(context, {...key, userId})
    : deleteSubscription(context, key);
}
