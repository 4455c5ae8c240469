import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsPremium } from '../../hooks/data/useIsPremium';
import { usePlans } from '../../hooks/paywall/usePlans';
import { usePurchase } from '../../hooks/paywall/usePurchase';
import type { PaywallReason } from '../../hooks/ui/overlayStore';
import { useOverlays } from '../../hooks/ui/useOverlays';
import { useServices } from '../../hooks/useServices';
import { SPACING } from '../../theme';
import { Banner, Button, Skeleton } from '../common';
import { PaywallHeadline } from './PaywallHeadline';
import { PremiumBenefits } from './PremiumBenefits';
import { PurchaseForm } from './PurchaseForm';

interface PaywallProps {
  reason: PaywallReason;
  onPremium(): void;
  onClose(): void;
}

export function Paywall({ reason, onPremium, onClose }: PaywallProps): ReactElement {
  const { haptics } = useServices();
  const { showToast } = useOverlays();
  const { data: plans, isError, isFetching, refetch } = usePlans();
  const purchase = usePurchase();
  const isPremium = useIsPremium();
  // True if the server refused a premium request before the app learned of the lapse.
  const [wasPremium] = useState(isPremium);
  const hasBecomePremium = purchase.outcome === 'activated' || (isPremium && !wasPremium);

  const finishPurchase = useEffectEvent(() => {
    haptics.playSuccess();
    showToast({ message: 'Welcome to Premium!' });
    onPremium();
  });

  useEffect(() => {
    if (hasBecomePremium) {
      finishPurchase();
    }
  }, [hasBecomePremium]);

  function renderOffer(): ReactElement {
    if (plans) {
      return <PurchaseForm plans={plans} purchase={purchase} onClose={onClose} />;
    }
    if (plans === null) {
      return (
        <>
          <Banner
            icon="storefront-outline"
            message="Premium can’t be bought yet: this version of Moonlap isn’t connected to an app store."
          />
          <Button title="Continue with the free plan" variant="secondary" onPress={onClose} />
        </>
      );
    }
    if (isError && !isFetching) {
      return (
        <>
          <Banner
            icon="cloud-offline-outline"
            tone="danger"
            message="We couldn’t load the prices from the app store. Check your connection."
          />
          <Button title="Retry" variant="secondary" onPress={refetch} />
        </>
      );
    }
    return (
      <View
        accessible
        role="progressbar"
        accessibilityLabel="Loading the prices"
        style={styles.skeletons}
      >
        <View style={styles.plans}>
          <Skeleton height={94} width="48%" />
          <Skeleton height={94} width="48%" />
        </View>
        <Skeleton height={52} />
        <Skeleton height={12} />
        <Skeleton height={12} width="60%" />
      </View>
    );
  }

  return (
    <>
      <PaywallHeadline reason={reason} />
      <PremiumBenefits />
      {renderOffer()}
    </>
  );
}

const styles = StyleSheet.create({
  skeletons: { gap: SPACING.md, paddingBottom: SPACING.xxl },
  plans: { flexDirection: 'row', justifyContent: 'space-between' },
});
