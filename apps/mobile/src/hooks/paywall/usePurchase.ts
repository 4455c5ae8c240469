import { ApiError } from '@moonlap/api-client';
import { useMutation } from '@tanstack/react-query';
import { describeError } from '../../formatting/errorText';
import type { Purchase } from '../../services/billing/billing';
import { useUser } from '../data/useUser';
import { useServices } from '../useServices';
import { usePurchaseVerification } from './usePurchaseVerification';

type PurchaseRequest = { type: 'buy'; planId: string } | { type: 'restore' };

/** `unverified`: the store has the purchase, and the server has not answered for it yet. */
export type PurchaseOutcome = 'activated' | 'cancelled' | 'notFound' | 'unverified';

const OUTCOME_TEXTS: Partial<Record<PurchaseOutcome, string>> = {
  notFound: 'The app store has no running subscription for this account.',
  unverified:
    'Your purchase is safe, but we couldn’t reach Moonlap to confirm it. Premium starts by itself as soon as we can.',
};

export interface PurchaseState {
  buyPlan(planId: string): void;
  restorePurchase(): void;
  pendingType: PurchaseRequest['type'] | null;
  outcome: PurchaseOutcome | undefined;
  /** Says why the last request did not lead to premium. */
  problem: { message: string; isError: boolean } | null;
}

function isTemporaryFailure(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    error.code !== 'invalid_purchase' &&
    error.code !== 'store_not_connected'
  );
}

export function usePurchase(): PurchaseState {
  const { billing } = useServices();
  const { id: userId } = useUser();
  const verifyPurchase = usePurchaseVerification();

  async function activatePurchase(purchase: Purchase): Promise<PurchaseOutcome> {
    try {
      return (await verifyPurchase(purchase)).isPremium ? 'activated' : 'notFound';
    } catch (error) {
      if (isTemporaryFailure(error)) {
        return 'unverified';
      }
      throw error;
    }
  }

  const {
    mutate,
    data: outcome,
    error,
    isPending,
    variables,
  } = useMutation({
    async mutationFn(request: PurchaseRequest): Promise<PurchaseOutcome> {
      if (request.type === 'restore') {
        const purchase = await billing.restorePurchases(userId);
        return purchase ? activatePurchase(purchase) : 'notFound';
      }
      // A subscription that is already paid for is never bought a second time.
      const { activePurchase } = await billing.getStatus(userId);
      const purchase = activePurchase ?? (await billing.purchasePlan(request.planId, userId));
      return purchase ? activatePurchase(purchase) : 'cancelled';
    },
  });
  const message = error ? describeError(error) : outcome && OUTCOME_TEXTS[outcome];

  return {
    buyPlan: (planId) => mutate({ type: 'buy', planId }),
    restorePurchase: () => mutate({ type: 'restore' }),
    pendingType: isPending ? variables.type : null,
    outcome,
    problem: message ? { message, isError: error !== null } : null,
  };
}
