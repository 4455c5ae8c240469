import type { ReactElement } from 'react';
import { useLapsePauseAfterGrant } from '../../hooks/paywall/useLapsePause';
import { usePurchaseSync } from '../../hooks/paywall/usePurchaseSync';
import { useOverlayState } from '../../hooks/ui/overlayStore';
import { Sheet } from '../common';
import { Paywall } from './Paywall';

/** Shows the paywall that `showPaywall` requested, and keeps the server informed of purchases. */
export function PaywallHost(): ReactElement | null {
  const paywall = useOverlayState((state) => state.paywall);
  usePurchaseSync();
  useLapsePauseAfterGrant();

  return (
    paywall && (
      <Sheet title="Premium" isTitleHidden onClose={() => paywall.resolve(false)}>
        <Paywall
          reason={paywall.reason}
          onPremium={() => paywall.resolve(true)}
          onClose={() => paywall.resolve(false)}
        />
      </Sheet>
    )
  );
}
