import type { ReactElement } from 'react';
import { Screen, StackHeader } from '../../components/common';

export function PasskeysScreen(): ReactElement {
  return <Screen header={<StackHeader title="Passkeys" />}>{null}</Screen>;
}
