import type { PurchaseVerifier } from '../src/services/purchaseVerifier.js';

const RECEIPT_PATTERN = /^fake:(monthly|yearly):(\d{4}-\d{2}-\d{2}.*)$/;

/** Accepts `fake:<planId>:<ISO expiry>`. An expiry in the past is a lapse. */
export const fakePurchaseVerifier: PurchaseVerifier = {
  async verifyReceipt(receipt) {
    const [, planId, expiry = ''] = RECEIPT_PATTERN.exec(receipt) ?? [];
    const expiresAt = new Date(expiry);
    return planId && !Number.isNaN(expiresAt.getTime()) ? { planId, expiresAt } : null;
  },
};
