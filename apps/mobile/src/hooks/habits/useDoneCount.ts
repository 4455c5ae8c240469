import type { Habit } from '@moonlap/api-client';
import type { LocalDate } from '@moonlap/domain';
import { useSyncExternalStore } from 'react';
import { useRecordStore } from '../data/useRecordStore';

/** Returns how many of `habits` have a check-in on `date`. */
export function useDoneCount(habits: readonly Habit[], date: LocalDate): number {
  const store = useRecordStore();
  return useSyncExternalStore(
    store.subscribe,
    () => habits.filter((habit) => store.getCheckInDates(habit.id).has(date)).length,
  );
}
