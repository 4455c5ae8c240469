import {
  countPerfectDays,
  FREE_TREND_WEEK_COUNT,
  getReadOnlyHabits,
  getStreakRanking,
  listWeeklyCompletions,
  PREMIUM_TREND_WEEK_COUNT,
  type StreakRanking,
  type WeeklyCompletion,
} from '@moonlap/domain';
import { useMemo } from 'react';
import { useUser } from '../data/useUser';
import { useHabitList } from '../habits/useHabitList';
import { usePlanContext } from '../habits/usePlanContext';
import { useFormatter } from '../useFormatter';
import { useFocusedCheckInDates } from './useFocusedCheckInDates';

export interface Statistics extends StreakRanking {
  /** Oldest first, ending with the current week. Their number depends on the plan. */
  weeks: WeeklyCompletion[];
  /** Null on the free plan. */
  perfectDayCount: number | null;
}

/** The result is final only once the history has loaded. */
export function useStatistics(): Statistics {
  const { habits } = useHabitList();
  const checkInDatesByHabitId = useFocusedCheckInDates();
  const plan = usePlanContext();
  const { premiumUntil } = useUser();
  const { firstWeekday } = useFormatter();

  return useMemo(() => {
    const history = {
      habits,
      checkInDatesByHabitId,
      today: plan.today,
      readOnly: getReadOnlyHabits(habits, plan, premiumUntil),
    };
    const weekCount = plan.isPremium ? PREMIUM_TREND_WEEK_COUNT : FREE_TREND_WEEK_COUNT;
    return {
      ...getStreakRanking(history),
      weeks: listWeeklyCompletions(history, weekCount, firstWeekday),
      perfectDayCount: plan.isPremium ? countPerfectDays(history) : null,
    };
  }, [habits, checkInDatesByHabitId, plan, premiumUntil, firstWeekday]);
}
