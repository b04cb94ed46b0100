import {createId} from '@inkleaf/model/ids';
import {PREMIUM_PRODUCTS} from '@inkleaf/model/planProtocol';
import type {BillingService} from '../src/platform/BillingService';
import type {SecureStore} from '../src/platform/PlatformServices';

const STORE = 'fake';
const RECEIPT_NAME = 'fakeBillingReceipt';
const PRICES = {month: '$3.99', year: '$39.99'};

/** A store that grants Premium at once, unless `outcome` is `fail` or `cancel`. */
export function createFakeBilling(
  secureStore: SecureStore,
  outcome: string | null | undefined,
): BillingService {
  async function readEntitlement() {
    const receipt = await secureStore.getSecret(RECEIPT_NAME);
    return receipt ? {store: STORE, receipt} : null;
  }

  return {
    getPlans: async () =>
      PREMIUM_PRODUCTS.map(product => ({
        ...product,
        store: STORE,
        price: PRICES[product.period],
      })),
    async purchase(planId) {
      if (outcome === 'fail') {
        throw new Error(
          `purchase of ${planId} failed because outcome is "fail"`,
        );
      }
      if (outcome === 'cancel') {
        return {status: 'cancelled'};
      }
      const receipt = createId();
      await secureStore.setSecret(RECEIPT_NAME, receipt);
      return {status: 'purchased', entitlement: {store: STORE, receipt}};
    },
    restore: readEntitlement,
    currentEntitlement: readEntitlement,
  };
}
