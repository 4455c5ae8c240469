import type { Sprint } from '@moonlap/api-client';
import { getSprintPace, getSprintPhase, type SphereEnergy } from '@moonlap/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useToday } from '../../hooks/data/useToday';
import { useSprintFormatter } from '../../hooks/sprint/useSprintFormatter';
import { AppText, Button } from '../common';

interface EnergyAdviceProps {
  sprint: Sprint;
  energies: readonly SphereEnergy[];
  onLogTime(): void;
}

/** The sentence and the action under the ring, which depend on the phase. */
export function EnergyAdvice({ sprint, energies, onLogTime }: EnergyAdviceProps): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const { formatDate, formatPace } = useSprintFormatter();
  const phase = getSprintPhase(sprint, today);

  if (phase === 'upcoming') {
    return (
      <>
        <AppText variant="label" colour="textSecondary">
          Your plan is ready. Day 1 is {formatDate(sprint.startDate, 'weekdayDayMonth')}.
        </AppText>
        <Button
          title="Edit setup"
          icon="create-outline"
          variant="secondary"
          onPress={() => navigation.navigate('SprintSetup', { sprintId: sprint.id })}
        />
      </>
    );
  }
  if (phase !== 'action') {
    return (
      <Button title="Log missed time" icon="time-outline" variant="secondary" onPress={onLogTime} />
    );
  }
  const pace = getSprintPace(sprint, energies, today);
  return (
    <>
      <AppText variant="label" colour="textSecondary">
        {pace ? formatPace(pace) : 'Every sphere has its hours. Anything more is a bonus.'}
      </AppText>
      <Button title="Log time" icon="time-outline" onPress={onLogTime} />
    </>
  );
}
