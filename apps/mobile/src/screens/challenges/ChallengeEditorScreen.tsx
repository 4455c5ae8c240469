import type { ReactElement } from 'react';
import { Screen, StackHeader } from '../../components/common';

export function ChallengeEditorScreen(): ReactElement {
  return <Screen header={<StackHeader title="ChallengeEditor" />}>{null}</Screen>;
}
