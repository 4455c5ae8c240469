import { useEffect, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { formatTimestampDate } from '../../formatting/subscriptionText';
import { useIsPremium } from '../../hooks/data/useIsPremium';
import { useUser } from '../../hooks/data/useUser';
import { usePlans } from '../../hooks/paywall/usePlans';
import { usePurchase } from '../../hooks/paywall/usePurchase';
import { useOverlays } from '../../hooks/ui/useOverlays';
import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../theme';
import { AppText, ListGroup, ListRow } from '../common';
import { PurchaseProblem } from '../paywall/PurchaseProblem';

const PERIOD_PLAN_NAMES = { month: 'Premium, monthly', year: 'Premium, yearly' };

export function SubscriptionCard(): ReactElement {
  const { colours } = useTheme();
  const formatter = useFormatter();
  const { showPaywall, showToast } = useOverlays();
  const { premiumUntil, planId } = useUser();
  const isPremium = useIsPremium();
  const period = usePlans().data?.find(({ id }) => id === planId)?.period;
  const premiumPlanName = period ? PERIOD_PLAN_NAMES[period] : 'Premium';
  const { restorePurchase, pendingType, outcome, problem } = usePurchase();

  useEffect(() => {
    if (outcome === 'activated') {
      showToast({ message: 'Your purchase is restored.' });
    }
  }, [outcome, showToast]);

  return (
    <>
      <ListGroup>
        <ListRow icon="ribbon-outline" title="Plan" value={isPremium ? premiumPlanName : 'Free'} />
        {premiumUntil !== null && (
          <ListRow
            icon="calendar-outline"
            title={isPremium ? 'Active until' : 'Premium ended'}
            value={formatTimestampDate(premiumUntil, formatter)}
          />
        )}
        {!isPremium && (
          <ListRow
            icon="sparkles-outline"
            title="Upgrade to Premium"
            onPress={() => showPaywall('upgrade')}
          />
        )}
        <ListRow
          icon="refresh-outline"
          title="Restore purchase"
          trailing={pendingType !== null && <ActivityIndicator color={colours.textSecondary} />}
          onPress={() => pendingType === null && restorePurchase()}
        />
      </ListGroup>
      <PurchaseProblem problem={problem} />
      {isPremium && planId !== null && (
        <AppText variant="caption" colour="textSecondary">
          Premium renews by itself. Change or cancel it under Subscriptions in your app store.
        </AppText>
      )}
    </>
  );
}
