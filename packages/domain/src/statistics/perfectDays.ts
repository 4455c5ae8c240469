import { getHabitStartDate } from '../habits/schedules';
import { listDailyCounts, type DailyCount, type HabitHistory } from './dailyCounts';

export function isPerfectDay({ dueCount, doneCount }: Omit<DailyCount, 'date'>): boolean {
  return dueCount > 0 && doneCount === dueCount;
}

/** Counts the perfect days of the whole history. Today counts once it is complete. */
export function countPerfectDays(history: HabitHistory): number {
  const startDate = history.habits
    .map(getHabitStartDate)
    .reduce((earliest, date) => (date < earliest ? date : earliest), history.today);
  return listDailyCounts(history, startDate, history.today).filter(isPerfectDay).length;
}
