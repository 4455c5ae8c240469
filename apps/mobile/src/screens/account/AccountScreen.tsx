import type { ReactElement } from 'react';
import { Screen, StackHeader } from '../../components/common';

export function AccountScreen(): ReactElement {
  return <Screen header={<StackHeader title="Account" />}>{null}</Screen>;
}
