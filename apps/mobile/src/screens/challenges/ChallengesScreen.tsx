import type { ReactElement } from 'react';
import { Screen, TabHeader } from '../../components/common';

export function ChallengesScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Challenges" />
    </Screen>
  );
}
