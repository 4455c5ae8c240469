export interface Plan {
  id: string;
  period: 'month' | 'year';
  /** The price of one period, in the store's currency. */
  price: number;
  /** The store's localised texts for the price of one period and of one month. */
  priceText: string;
  monthlyPriceText: string;
}

/** One paid period of a subscription. It grants nothing until the server has verified it. */
export interface Purchase {
  receipt: string;
  /** The ISO timestamp at which the period began. */
  purchasedAt: string;
}

export interface BillingStatus {
  isStoreConnected: boolean;
  /** The store's record of the running subscription. A renewal has a new receipt. */
  activePurchase: Purchase | null;
}

/** The app store's billing. `userId` binds a purchase to a Moonlap account. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  /** Resolves to null when the user cancels. */
  purchasePlan(planId: string, userId: string): Promise<Purchase | null>;
  /** May prompt for the store's password. Resolves to null without a running subscription. */
  restorePurchases(userId: string): Promise<Purchase | null>;
  /** Reads the device's cached state, and never prompts. */
  getStatus(userId: string): Promise<BillingStatus>;
}

export class BillingError extends Error {
  constructor(
    readonly reason: 'notConnected' | 'failed',
    message: string,
  ) {
    super(message);
    this.name = 'BillingError';
  }
}
