import type { ReactElement } from 'react';
import { Screen, TabHeader } from '../../components/common';

export function StatisticsScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Statistics" />
    </Screen>
  );
}
