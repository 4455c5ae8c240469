import { BillingError, type Billing } from './billing';

async function rejectRequest(): Promise<never> {
  throw new BillingError('notConnected', 'No app store is connected to this build');
}

/** The billing of a build without a store library. */
export const unconnectedBilling: Billing = {
  getPlans: rejectRequest,
  purchasePlan: rejectRequest,
  restorePurchases: rejectRequest,
  getStatus: async () => ({ isStoreConnected: false, activePurchase: null }),
};
