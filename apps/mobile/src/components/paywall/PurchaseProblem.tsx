import type { ReactElement } from 'react';
import type { PurchaseState } from '../../hooks/paywall/usePurchase';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { Banner } from '../common';

export function PurchaseProblem({ problem }: Pick<PurchaseState, 'problem'>): ReactElement | null {
  // A danger banner announces itself.
  useAnnouncement(problem?.isError ? undefined : problem?.message);
  return (
    problem && (
      <Banner
        icon={problem.isError ? 'alert-circle-outline' : 'information-circle-outline'}
        tone={problem.isError ? 'danger' : 'neutral'}
        message={problem.message}
      />
    )
  );
}
