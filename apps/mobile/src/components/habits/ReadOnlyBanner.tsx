import type { ReactElement } from 'react';
import { useOverlays } from '../../hooks/ui/useOverlays';
import { Banner } from '../common';

export function ReadOnlyBanner(): ReactElement {
  const { showPaywall } = useOverlays();
  return (
    <Banner
      icon="lock-closed-outline"
      message="The free plan holds three habits. Newer ones are read-only until you archive one or upgrade."
      action={{ title: 'Upgrade', onPress: () => showPaywall('habitLimit') }}
    />
  );
}
