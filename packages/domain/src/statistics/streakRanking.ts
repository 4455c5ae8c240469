import type { Habit } from '@moonlap/api-client';
import type { LocalDate } from '../common';
import { getStreakSummary, isHabitActive } from '../habits';
import type { HabitHistory } from './dailyCounts';

const NO_DATES: ReadonlySet<LocalDate> = new Set();

export interface HabitStreak {
  habit: Habit;
  currentStreak: number;
}

export interface StreakRanking {
  /** Of the active habits, longest first. Equal streaks keep the order of `history.habits`. */
  currentStreaks: HabitStreak[];
  /** Of all time, archived habits included. */
  bestStreak: number;
}

export function getStreakRanking({
  habits,
  checkInDatesByHabitId,
  today,
}: HabitHistory): StreakRanking {
  const summaries = habits.map((habit, index) => ({
    habit,
    index,
    ...getStreakSummary(habit, checkInDatesByHabitId.get(habit.id) ?? NO_DATES, today),
  }));
  return {
    currentStreaks: summaries
      .filter(({ habit }) => isHabitActive(habit, today))
      .sort(
        (first, second) => second.currentStreak - first.currentStreak || first.index - second.index,
      ),
    bestStreak: Math.max(0, ...summaries.map(({ bestStreak }) => bestStreak)),
  };
}
