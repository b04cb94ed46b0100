export interface VerifiedReceipt {
  /** The same for every renewal of one subscription. */
  subscriptionId: string;
  expiresAt: string;
}

export interface ReceiptVerifier {
  /** Returns null for a receipt that `store` did not issue. */
  verifyReceipt(
    store: string,
    receipt: string,
  ): Promise<VerifiedReceipt | null>;
}
