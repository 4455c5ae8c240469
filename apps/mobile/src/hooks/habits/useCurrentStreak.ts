import type { Habit } from '@moonlap/api-client';
import { getCurrentStreak } from '@moonlap/domain';
import { useDeferredValue, useMemo } from 'react';
import { useCheckInDates } from '../data/useCheckInDates';
import { useIsHistoryLoaded } from '../data/useIsHistoryLoaded';
import { useToday } from '../data/useToday';

/** Returns undefined until older check-ins have loaded, because the count could still be short. */
export function useCurrentStreak(habit: Habit): number | undefined {
  const checkInDates = useCheckInDates(habit.id);
  const today = useToday();
  // Every row counts its streak when the history arrives, so that render must yield to taps.
  const isHistoryLoaded = useDeferredValue(useIsHistoryLoaded());
  return useMemo(
    () => (isHistoryLoaded ? getCurrentStreak(habit, checkInDates, today) : undefined),
    [habit, checkInDates, today, isHistoryLoaded],
  );
}
