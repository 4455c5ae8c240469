import type { Habit } from '@moonlap/api-client';
import { addDays, type LocalDate } from '../common';
import { listDailyCounts, type DailyCount, type HabitHistory } from './dailyCounts';

export interface Completion {
  dueCount: number;
  doneCount: number;
  /** A whole number, 100 only when nothing was missed. Null when nothing was due. */
  percent: number | null;
}

export function getCompletionPercent(doneCount: number, dueCount: number): number | null {
  if (dueCount === 0) {
    return null;
  }
  return doneCount === dueCount ? 100 : Math.min(99, Math.round((doneCount / dueCount) * 100));
}

/** Habits that are still open today are left out, because today is not over. */
export function sumDailyCounts(counts: readonly DailyCount[], today: LocalDate): Completion {
  let dueCount = 0;
  let doneCount = 0;
  for (const count of counts) {
    dueCount += count.date === today ? count.doneCount : count.dueCount;
    doneCount += count.doneCount;
  }
  return { dueCount, doneCount, percent: getCompletionPercent(doneCount, dueCount) };
}

/** Returns the completion of all habits from `startDate` to `endDate`, both included. */
export function getCompletion(
  history: HabitHistory,
  startDate: LocalDate,
  endDate: LocalDate,
): Completion {
  return sumDailyCounts(listDailyCounts(history, startDate, endDate), history.today);
}

export function getHabitCompletion(
  habit: Habit,
  checkInDates: ReadonlySet<LocalDate>,
  { startDate, endDate }: { startDate: LocalDate; endDate: LocalDate },
  today: LocalDate,
): Completion {
  const checkInDatesByHabitId = new Map([[habit.id, checkInDates]]);
  return getCompletion({ habits: [habit], checkInDatesByHabitId, today }, startDate, endDate);
}

/** Returns the completion of `habit` over the `dayCount` days that end with `today`. */
export function getRecentHabitCompletion(
  habit: Habit,
  checkInDates: ReadonlySet<LocalDate>,
  today: LocalDate,
  dayCount: number = 30,
): Completion {
  const range = { startDate: addDays(today, 1 - dayCount), endDate: today };
  return getHabitCompletion(habit, checkInDates, range, today);
}
