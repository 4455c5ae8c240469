import { addDays, DAYS_PER_WEEK, getWeekStart, sumNumbers, type LocalDate } from '../common';
import { getCompletionPercent, sumDailyCounts, type Completion } from './completion';
import { listDailyCounts, type DailyCount, type HabitHistory } from './dailyCounts';

export const FREE_TREND_WEEK_COUNT = 4;
export const PREMIUM_TREND_WEEK_COUNT = 26;

export interface WeeklyCompletion extends Completion {
  startDate: LocalDate;
  /** Seven days, except in the current week, which ends with today. */
  days: DailyCount[];
}

/** Returns the `weekCount` weeks that end with the current one, oldest first. */
export function listWeeklyCompletions(
  history: HabitHistory,
  weekCount: number,
  firstWeekday: number,
): WeeklyCompletion[] {
  const { today } = history;
  const firstDate = addDays(getWeekStart(today, firstWeekday), (1 - weekCount) * DAYS_PER_WEEK);
  const counts = listDailyCounts(history, firstDate, today);
  return Array.from({ length: weekCount }, (_, weekIndex) => {
    const dayIndex = weekIndex * DAYS_PER_WEEK;
    const days = counts.slice(dayIndex, dayIndex + DAYS_PER_WEEK);
    return { startDate: addDays(firstDate, dayIndex), days, ...sumDailyCounts(days, today) };
  });
}

export function sumWeeklyCompletions(weeks: readonly Completion[]): Completion {
  const dueCount = sumNumbers(weeks.map((week) => week.dueCount));
  const doneCount = sumNumbers(weeks.map((week) => week.doneCount));
  return { dueCount, doneCount, percent: getCompletionPercent(doneCount, dueCount) };
}
