import type { ReactElement } from 'react';
import { Screen, StackHeader } from '../../components/common';

export function CalculatorScreen(): ReactElement {
  return <Screen header={<StackHeader title="Calculator" />}>{null}</Screen>;
}
