import type { Habit } from '@moonlap/api-client';
import { getEpochDay, type LocalDate } from '../common';
import { getCachedDate } from '../habits/dateCache';
import { visitDueDaysBackwards } from '../habits/dueDays';
import type { ReadOnlyHabits } from '../habits/planLimits';

export interface HabitHistory {
  /** Includes archived and ended habits, which count for the days on which they were due. */
  habits: readonly Habit[];
  checkInDatesByHabitId: ReadonlyMap<string, ReadonlySet<LocalDate>>;
  today: LocalDate;
  /** Habits that cannot be checked in. They miss no day from `sinceDate` on. */
  readOnly?: ReadOnlyHabits;
}

export interface DailyCount {
  date: LocalDate;
  dueCount: number;
  doneCount: number;
}

/** Returns the due and done habits of each date in the range. Dates after today are left out. */
export function listDailyCounts(
  { habits, checkInDatesByHabitId, today, readOnly }: HabitHistory,
  startDate: LocalDate,
  endDate: LocalDate,
): DailyCount[] {
  const firstDay = getEpochDay(startDate);
  const lastDay = Math.min(getEpochDay(endDate), getEpochDay(today));
  const counts = Array.from({ length: Math.max(0, lastDay - firstDay + 1) }, (_, index) => ({
    date: getCachedDate(firstDay + index),
    dueCount: 0,
    doneCount: 0,
  }));
  for (const habit of habits) {
    const checkInDates = checkInDatesByHabitId.get(habit.id);
    const firstReadOnlyDay = readOnly?.habitIds.has(habit.id)
      ? getEpochDay(readOnly.sinceDate)
      : Infinity;
    visitDueDaysBackwards(habit, firstDay, lastDay, (day) => {
      const count = counts[day - firstDay]!;
      if (checkInDates?.has(count.date)) {
        count.dueCount += 1;
        count.doneCount += 1;
      } else if (day < firstReadOnlyDay) {
        count.dueCount += 1;
      }
      return true;
    });
  }
  return counts;
}
