import type { ReactElement } from 'react';
import { Screen, StackHeader } from '../../components/common';

export function MeditationScreen(): ReactElement {
  return <Screen header={<StackHeader title="Meditation" />}>{null}</Screen>;
}
