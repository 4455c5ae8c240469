import type { ReactElement } from 'react';
import { BetweenSprintsView } from '../../components/sprint/BetweenSprintsView';
import { RunningSprintView } from '../../components/sprint/RunningSprintView';
import { useCurrentSprint } from '../../hooks/sprint/useCurrentSprint';

export function SprintScreen(): ReactElement {
  const sprint = useCurrentSprint();
  return sprint ? <RunningSprintView key={sprint.id} sprint={sprint} /> : <BetweenSprintsView />;
}
