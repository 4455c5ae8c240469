import { isReflectionOpen, isSprintRunning } from '@moonlap/domain';
import type { ReactElement } from 'react';
import { ReflectionForm } from '../../components/sprint/ReflectionForm';
import { SprintSummary } from '../../components/sprint/SprintSummary';
import { SprintUnavailable } from '../../components/sprint/SprintUnavailable';
import { useRecord } from '../../hooks/data/useRecord';
import { useToday } from '../../hooks/data/useToday';
import type { RootScreenProps } from '../../navigation/routes';

/** The form gives way to the summary once the sprint ends, on this device or another. */
export function ReflectionScreen({ route }: RootScreenProps<'Reflection'>): ReactElement {
  const sprint = useRecord('sprints', route.params.sprintId);
  const today = useToday();

  if (sprint && !isSprintRunning(sprint)) {
    return <SprintSummary sprint={sprint} />;
  }
  if (sprint && isReflectionOpen(sprint, today)) {
    return <ReflectionForm key={sprint.id} sprint={sprint} />;
  }
  return (
    <SprintUnavailable
      title="Nothing to reflect on yet"
      message="Reflection opens on day 22 of a sprint."
    />
  );
}
