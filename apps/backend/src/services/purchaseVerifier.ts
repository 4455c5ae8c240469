export interface VerifiedPurchase {
  planId: string;
  /** In the past for a subscription that has lapsed. */
  expiresAt: Date;
}

export interface PurchaseVerifier {
  /** Resolves to null unless the store confirms that `receipt` is a purchase by `userId`. */
  verifyReceipt(receipt: string, userId: string): Promise<VerifiedPurchase | null>;
}
