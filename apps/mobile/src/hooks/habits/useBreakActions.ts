import type { Habit } from '@moonlap/api-client';
import {
  addBreak,
  endBreak,
  getCurrentBreak,
  getEarliestPauseDate,
  addDays,
  type HabitBreak,
  type LocalDate,
} from '@moonlap/domain';
import { useGetToday } from '../data/useGetToday';
import { useRecordStore } from '../data/useRecordStore';

export interface BreakActions {
  /** Returns today, or tomorrow when each of `habits` is already done today. */
  getEarliestBreakDate(habits: readonly Habit[]): LocalDate;
  startBreak(habits: readonly Habit[], habitBreak: HabitBreak): void;
  removeBreak(habit: Habit, habitBreak: HabitBreak): void;
  endCurrentBreaks(habits: readonly Habit[]): void;
}

export function useBreakActions(): BreakActions {
  const store = useRecordStore();
  const getToday = useGetToday();

  function removeBreak(habit: Habit, habitBreak: HabitBreak): void {
    store.saveRecord('habits', endBreak(habit, habitBreak, getToday()));
  }

  return {
    removeBreak,

    getEarliestBreakDate(habits) {
      const today = getToday();
      const canPauseToday = habits.some(
        (habit) => getEarliestPauseDate(habit, store.getCheckInDates(habit.id), today) === today,
      );
      return canPauseToday ? today : addDays(today, 1);
    },

    startBreak(habits, habitBreak) {
      for (const habit of habits) {
        store.saveRecord(
          'habits',
          addBreak(habit, habitBreak, store.getCheckInDates(habit.id), getToday()),
        );
      }
    },

    endCurrentBreaks(habits) {
      for (const habit of habits) {
        const currentBreak = getCurrentBreak(habit, getToday());
        if (currentBreak) {
          removeBreak(habit, currentBreak);
        }
      }
    },
  };
}
