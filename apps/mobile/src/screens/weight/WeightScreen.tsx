import type { ReactElement } from 'react';
import { Screen, StackHeader } from '../../components/common';

export function WeightScreen(): ReactElement {
  return <Screen header={<StackHeader title="Weight" />}>{null}</Screen>;
}
