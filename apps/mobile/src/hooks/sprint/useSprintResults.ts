import type { Sprint } from '@moonlap/api-client';
import {
  buildSprintReport,
  getReadOnlyHabits,
  listSprintFacts,
  type SprintFact,
  type SprintReport,
} from '@moonlap/domain';
import { useMemo } from 'react';
import { useAllCheckInDates } from '../data/useAllCheckInDates';
import { useRecords } from '../data/useRecords';
import { useUser } from '../data/useUser';
import { usePlanContext } from '../habits/usePlanContext';
import { useFormatter } from '../useFormatter';
import { useSprintEnergy } from './useSprintEnergy';

export interface SprintResults {
  report: SprintReport;
  facts: SprintFact[];
}

/** Returns undefined while the sprint's history loads. */
export function useSprintResults(sprint: Sprint): SprintResults | undefined {
  const { logs, isLoading } = useSprintEnergy(sprint);
  const habits = useRecords('habits');
  const checkInDatesByHabitId = useAllCheckInDates();
  const plan = usePlanContext();
  const { premiumUntil } = useUser();
  const { formatWeekday } = useFormatter();

  return useMemo(() => {
    if (isLoading) {
      return undefined;
    }
    const readOnly = getReadOnlyHabits(habits, plan, premiumUntil);
    const report = buildSprintReport(sprint, logs, {
      habits,
      checkInDatesByHabitId,
      today: plan.today,
      readOnly,
    });
    return { report, facts: listSprintFacts(report, (weekday) => formatWeekday(weekday, 'long')) };
  }, [checkInDatesByHabitId, formatWeekday, habits, isLoading, logs, plan, premiumUntil, sprint]);
}
