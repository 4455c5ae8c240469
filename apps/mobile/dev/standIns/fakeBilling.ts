import { addMonths } from 'date-fns';
import { createStore } from 'zustand/vanilla';
import {
  BillingError,
  type Billing,
  type BillingStatus,
  type Plan,
  type Purchase,
} from '../../src/services/billing/billing';
import { unconnectedBilling } from '../../src/services/billing/unconnectedBilling';
import type { Clock } from '../../src/services/clock/clock';
import type { KeyValueStorage } from '../../src/services/keyValueStorage/keyValueStorage';

const PLANS: Plan[] = [
  { id: 'yearly', period: 'year', price: 23.99, priceText: '$23.99', monthlyPriceText: '$2.00' },
  { id: 'monthly', period: 'month', price: 3.99, priceText: '$3.99', monthlyPriceText: '$3.99' },
];

/**
 * `notConnected` behaves like the production build. With `pricesFail` the plans do not load, and
 * with `pricesHang` they load once the outcome changes.
 */
export type BillingOutcome =
  'success' | 'cancel' | 'failure' | 'notConnected' | 'pricesFail' | 'pricesHang';

interface StoredPurchase extends Purchase {
  expiresAt: string;
}

function getStorageKey(userId: string): string {
  return `dev-billing/${userId}`;
}

/** A store with two plans, whose receipts only the development servers accept. */
export class FakeBilling implements Billing {
  readonly state = createStore<{ outcome: BillingOutcome }>(() => ({ outcome: 'success' }));

  constructor(
    private readonly clock: Clock,
    private readonly storage: KeyValueStorage,
  ) {}

  /** Sets how purchases end from now on. */
  setOutcome(outcome: BillingOutcome): void {
    this.state.setState({ outcome });
  }

  /** Ends the subscription in the store. The server is not told. */
  expirePurchase(userId: string): Promise<void> {
    return this.storage.removeItem(getStorageKey(userId));
  }

  async getPlans(): Promise<Plan[]> {
    if (this.hasOutcome('pricesHang')) {
      await new Promise((resolve) => this.state.subscribe(resolve));
    }
    if (this.hasOutcome('pricesFail')) {
      throw new BillingError('failed', 'Simulated failure to load the plans');
    }
    return this.hasOutcome('notConnected') ? unconnectedBilling.getPlans() : PLANS;
  }

  async purchasePlan(planId: string, userId: string): Promise<Purchase | null> {
    this.throwIfUnavailable();
    if (this.hasOutcome('cancel')) {
      return null;
    }
    const now = this.clock.getNow();
    const expiresAt = addMonths(now, planId === 'yearly' ? 12 : 1).toISOString();
    const purchase: StoredPurchase = {
      receipt: `fake:${planId}:${expiresAt}`,
      purchasedAt: now.toISOString(),
      expiresAt,
    };
    await this.storage.setItem(getStorageKey(userId), JSON.stringify(purchase));
    return purchase;
  }

  async restorePurchases(userId: string): Promise<Purchase | null> {
    this.throwIfUnavailable();
    return this.readActivePurchase(userId);
  }

  async getStatus(userId: string): Promise<BillingStatus> {
    if (this.hasOutcome('notConnected')) {
      return unconnectedBilling.getStatus(userId);
    }
    return { isStoreConnected: true, activePurchase: await this.readActivePurchase(userId) };
  }

  private hasOutcome(outcome: BillingOutcome): boolean {
    return this.state.getState().outcome === outcome;
  }

  private throwIfUnavailable(): void {
    if (this.hasOutcome('notConnected')) {
      throw new BillingError('notConnected', 'Simulated build without a store');
    }
    if (this.hasOutcome('failure')) {
      throw new BillingError('failed', 'Simulated store failure');
    }
  }

  private async readActivePurchase(userId: string): Promise<Purchase | null> {
    const purchase: StoredPurchase | null = JSON.parse(
      (await this.storage.getItem(getStorageKey(userId))) ?? 'null',
    );
    return purchase && new Date(purchase.expiresAt) > this.clock.getNow() ? purchase : null;
  }
}
