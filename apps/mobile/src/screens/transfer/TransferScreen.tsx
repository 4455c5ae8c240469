import type { ReactElement } from 'react';
import { Screen, StackHeader } from '../../components/common';

export function TransferScreen(): ReactElement {
  return <Screen header={<StackHeader title="Transfer" />}>{null}</Screen>;
}
