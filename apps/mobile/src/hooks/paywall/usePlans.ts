import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Plan } from '../../services/billing/billing';
import { useUser } from '../data/useUser';
import { useServices } from '../useServices';

/** Loads the store's plans. The data is null when no store is connected. */
export function usePlans(): UseQueryResult<Plan[] | null> {
  const { billing } = useServices();
  const { id: userId } = useUser();
  return useQuery({
    queryKey: ['plans'],
    queryFn: async () =>
      (await billing.getStatus(userId)).isStoreConnected ? billing.getPlans() : null,
  });
}
