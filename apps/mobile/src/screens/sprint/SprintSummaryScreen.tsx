import { isSprintRunning } from '@moonlap/domain';
import type { ReactElement } from 'react';
import { SprintSummary } from '../../components/sprint/SprintSummary';
import { SprintUnavailable } from '../../components/sprint/SprintUnavailable';
import { useRecord } from '../../hooks/data/useRecord';
import type { RootScreenProps } from '../../navigation/routes';

export function SprintSummaryScreen({ route }: RootScreenProps<'SprintSummary'>): ReactElement {
  const sprint = useRecord('sprints', route.params.sprintId);
  if (!sprint || isSprintRunning(sprint)) {
    return (
      <SprintUnavailable
        title="This sprint has changed"
        message="It was edited or removed on another device."
      />
    );
  }
  return <SprintSummary sprint={sprint} />;
}
