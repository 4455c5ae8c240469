import type { ReactElement } from 'react';
import { Screen, StackHeader } from '../../components/common';

export function FeedbackScreen(): ReactElement {
  return <Screen header={<StackHeader title="Feedback" />}>{null}</Screen>;
}
