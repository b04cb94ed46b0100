import type {Entitlement} from '@inkleaf/model/planProtocol';
import {useMutation, useQuery} from '@tanstack/react-query';
import {showErrorToast, showToast} from '../../components/overlay/toast';
import {usePlatform} from '../../hooks/usePlatform';
import {useSyncClient} from '../../hooks/useSyncClient';
import {useTransport} from '../../hooks/useTransport';
import {useUser} from '../../hooks/useUser';
import {fetchPlan, verifyEntitlement} from '../../services/plan.api';
import {UserFacingError} from '../../utils/errorMessages';

/** The stores' own error messages are not worded for users. */
function translateStoreError<Result>(
  call: Promise<Result>,
  message = 'Can’t reach the store. Try again later.',
): Promise<Result> {
  return call.catch(() => {
    throw new UserFacingError(message);
  });
}

/** Loads the account's subscription or, without one, the plans that this server can verify. */
export function useSubscriptionQuery() {
  const {billing} = usePlatform();
  const transport = useTransport();
  const {plan} = useUser();
  return useQuery({
    queryKey: ['plan', 'subscription', plan],
    async queryFn() {
      const {subscription, stores} = await fetchPlan(transport);
      const canSubscribe = !subscription && stores.length > 0;
      const storePlans = canSubscribe
        ? await translateStoreError(billing.getPlans())
        : [];
      return {
        subscription,
        stores,
        storePlans: storePlans.filter(({store}) => stores.includes(store)),
      };
    },
  });
}

export function useBillingMutations() {
  const {billing} = usePlatform();
  const transport = useTransport();
  const syncClient = useSyncClient();

  async function activatePremium(entitlement: Entitlement) {
    await verifyEntitlement(transport, entitlement);
    await syncClient.syncNow();
    showToast({type: 'success', message: 'You’re on Premium now.'});
  }

  const purchase = useMutation({
    async mutationFn(planId: string) {
      const result = await translateStoreError(
        billing.purchase(planId),
        'The purchase didn’t go through. Try again.',
      );
      if (result.status === 'purchased') {
        await activatePremium(result.entitlement);
      } else {
        showToast({
          message:
            result.status === 'pending'
              ? 'Premium starts once your payment is approved.'
              : 'Purchase cancelled.',
        });
      }
    },
    onError: showErrorToast,
  });

  const restore = useMutation({
    async mutationFn() {
      const entitlement = await translateStoreError(billing.restore());
      if (!entitlement) {
        throw new UserFacingError(
          'This store account has no subscription to restore.',
        );
      }
      await activatePremium(entitlement);
    },
    onError: showErrorToast,
  });

  return {purchase, restore};
}
