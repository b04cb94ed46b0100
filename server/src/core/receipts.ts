export interface VerifiedReceipt {
  /** The same for every renewal of one subscription. */
  subscriptionId: string;
  /** An earlier subscription that this purchase has replaced. */
  replacedSubscriptionId?: string;
  /** Null while the subscription grants nothing: expired, refunded, paused or unpaid. */
  expiresAt: string | null;
}

/**
 * Asks a store for the current state of the subscription that `receipt` belongs to. Returns null for
 * a receipt that the store did not issue for Premium, and rejects if the store does not answer.
 */
export type StoreVerifier = (
  receipt: string,
) => Promise<VerifiedReceipt | null>;

/** By store name. */
export type ReceiptVerifier = ReadonlyMap<string, StoreVerifier>;
