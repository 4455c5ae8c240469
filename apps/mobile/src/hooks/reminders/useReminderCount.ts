import { getSprintPhase, listRemindedHabits } from '@moonlap/domain';
import { useRecords } from '../data/useRecords';
import { usePlanContext } from '../habits/usePlanContext';
import { useCurrentSprint } from '../sprint/useCurrentSprint';
import { useWaterSettings } from '../water/useWaterSettings';

/** Counts each habit with a reminder, water and the sprint as one each. Check-ins cause no render. */
export function useReminderCount(): number {
  const plan = usePlanContext();
  const habitCount = listRemindedHabits({ habits: useRecords('habits'), plan }).length;
  const { remindersEnabled } = useWaterSettings();
  const sprint = useCurrentSprint();
  const phase = sprint && getSprintPhase(sprint, plan.today);
  const hasSprintReminder = phase === 'upcoming' || phase === 'action';
  return habitCount + Number(remindersEnabled) + Number(hasSprintReminder);
}
