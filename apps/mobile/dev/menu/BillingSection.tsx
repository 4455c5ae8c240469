import { subMinutes } from 'date-fns';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import {
  AppText,
  Button,
  Chip,
  ChipRow,
  FieldError,
  SectionHeader,
} from '../../src/components/common';
import { useAccount } from '../../src/hooks/data/useAccount';
import { useIsPremium } from '../../src/hooks/data/useIsPremium';
import { useSessionManager } from '../../src/hooks/data/useSessionManager';
import { useServices } from '../../src/hooks/useServices';
import { createDevClient } from '../devClient';
import type { BillingOutcome, FakeBilling } from '../standIns/fakeBilling';
import { useDevAction } from './useDevAction';

const OUTCOMES: { outcome: BillingOutcome; title: string }[] = [
  { outcome: 'success', title: 'Success' },
  { outcome: 'cancel', title: 'Cancel' },
  { outcome: 'failure', title: 'Failure' },
  { outcome: 'notConnected', title: 'No store' },
  { outcome: 'pricesFail', title: 'Prices fail' },
  { outcome: 'pricesHang', title: 'Prices hang' },
];

export function BillingSection({ billing }: { billing: FakeBilling }): ReactElement {
  const { clock, httpClient } = useServices();
  const manager = useSessionManager();
  const { api, user } = useAccount();
  const isPremium = useIsPremium();
  const selectedOutcome = useStore(billing.state, (state) => state.outcome);
  const { runAction, errorMessage } = useDevAction();

  async function lapseSubscription(): Promise<void> {
    const { id, email } = user.getState();
    await billing.expirePurchase(id);
    // A minute earlier allows for a server whose clock is behind.
    await createDevClient(httpClient).setPremium(
      email,
      subMinutes(clock.getNow(), 1).toISOString(),
    );
    manager.updateUser(await api.getAccount());
  }

  return (
    <>
      <SectionHeader title="Billing" detail={isPremium ? 'Premium' : 'Free'} />
      <AppText variant="label" colour="textSecondary">
        How the store answers
      </AppText>
      <ChipRow>
        {OUTCOMES.map(({ outcome, title }) => (
          <Chip
            key={outcome}
            title={title}
            isSelected={outcome === selectedOutcome}
            onPress={() => billing.setOutcome(outcome)}
          />
        ))}
      </ChipRow>
      <Button
        title="Lapse the subscription"
        variant="secondary"
        size="small"
        isDisabled={!isPremium}
        onPress={() => runAction(lapseSubscription)}
      />
      <FieldError message={errorMessage} />
    </>
  );
}
