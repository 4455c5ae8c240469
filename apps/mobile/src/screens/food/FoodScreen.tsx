import type { ReactElement } from 'react';
import { Screen, StackHeader } from '../../components/common';

export function FoodScreen(): ReactElement {
  return <Screen header={<StackHeader title="Food" />}>{null}</Screen>;
}
