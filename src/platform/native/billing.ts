import {
  PREMIUM_PRODUCT_IDS,
  PREMIUM_PRODUCTS,
} from '@inkleaf/model/planProtocol';
import {Platform} from 'react-native';
import type {BillingService} from '../BillingService';
import NativeBilling from './specs/NativeBilling';

const store = Platform.OS === 'ios' ? 'apple' : 'google';

async function readEntitlement(shouldRefresh: boolean) {
  const receipt = await NativeBilling.getReceipt(shouldRefresh);
  return receipt ? {store, receipt} : null;
}

export const billing: BillingService = {
  async getPlans() {
    const products = await NativeBilling.getProducts(PREMIUM_PRODUCT_IDS);
    return PREMIUM_PRODUCTS.flatMap(({id, period}) => {
      const product = products.find(candidate => candidate.id === id);
      return product ? {...product, store, period} : [];
    });
  },
  async purchase(planId) {
    const {receipt, isPending} = await NativeBilling.purchase(planId);
    return receipt
      ? {status: 'purchased', entitlement: {store, receipt}}
      : {status: isPending ? 'pending' : 'cancelled'};
  },
  restore: () => readEntitlement(true),
  currentEntitlement: () => readEntitlement(false),
};
