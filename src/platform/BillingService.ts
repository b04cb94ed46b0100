import type {Entitlement} from '@inkleaf/model/planProtocol';

export interface StorePlan {
  id: string;
  store: string;
  period: 'month' | 'year';
  /** Formatted by the store, in the user's currency. */
  price: string;
}

/** A pending purchase awaits a parent's approval or a cash payment. */
type PurchaseResult =
  | {status: 'purchased'; entitlement: Entitlement}
  | {status: 'pending' | 'cancelled'};

/** The device's app store. A call rejects when the store fails. */
export interface BillingService {
  /** Empty where there is no store. */
  getPlans(): Promise<StorePlan[]>;
  purchase(planId: string): Promise<PurchaseResult>;
  /** Refreshes the purchases of the store account, which can ask the user to sign in. */
  restore(): Promise<Entitlement | null>;
  /** Never prompts. */
  currentEntitlement(): Promise<Entitlement | null>;
}
