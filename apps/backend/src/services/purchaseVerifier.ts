export interface VerifiedPurchase {
  planId: string;
  /** The subscription's current expiry, also for an old receipt. In the past after a lapse. */
  expiresAt: Date;
}

export interface PurchaseVerifier {
  /** Resolves to null unless the store confirms that `receipt` is a purchase by `userId`. */
  verifyReceipt(receipt: string, userId: string): Promise<VerifiedPurchase | null>;
}
