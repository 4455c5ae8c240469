import type { Habit } from '@moonlap/api-client';
import { getReadOnlyHabitIds, HABIT_ORDER_ID, isHabitActive, sortHabits } from '@moonlap/domain';
import { useMemo } from 'react';
import { useRecord } from '../data/useRecord';
import { useRecords } from '../data/useRecords';
import { usePlanContext } from './usePlanContext';

/** Each list is in the user's order. */
export interface HabitList {
  habits: Habit[];
  activeHabits: Habit[];
  /** Archived or ended. */
  inactiveHabits: Habit[];
  readOnlyIds: ReadonlySet<string>;
}

export function useHabitList(): HabitList {
  const records = useRecords('habits');
  const order = useRecord('habitOrders', HABIT_ORDER_ID);
  const plan = usePlanContext();

  return useMemo(() => {
    const habits = sortHabits(records, order);
    return {
      habits,
      activeHabits: habits.filter((habit) => isHabitActive(habit, plan.today)),
      inactiveHabits: habits.filter((habit) => !isHabitActive(habit, plan.today)),
      readOnlyIds: getReadOnlyHabitIds(habits, plan),
    };
  }, [records, order, plan]);
}
