import type {BillingService} from '../BillingService';

/** Browsers have no app store. */
export const billing: BillingService = {
  getPlans: async () => [],
  async purchase(planId) {
    throw new RangeError(`planId ${planId} is not sold in browsers`);
  },
  restore: async () => null,
  currentEntitlement: async () => null,
};
