import { listDates, type LocalDate } from '../common';
import { isHabitDue, isHabitPaused, isInHabitLifetime } from './dueDates';
import type { HabitTimeline } from './schedules';
import { listStreaks } from './streaks';

/**
 * `extra` is a check-in on a day that is not due, `pending` is today while it is due and not
 * checked in, and `upcoming` is a due day in the future.
 */
export type HabitDayStatus =
  'done' | 'extra' | 'missed' | 'pending' | 'upcoming' | 'paused' | 'notDue';

export interface HabitDay {
  date: LocalDate;
  status: HabitDayStatus;
  /** True when a streak runs from the previous day into this one, whether or not either is due. */
  isLinkedToPrevious: boolean;
  isLinkedToNext: boolean;
}

export function getHabitDayStatus(
  habit: HabitTimeline,
  checkInDates: ReadonlySet<LocalDate>,
  date: LocalDate,
  today: LocalDate,
): HabitDayStatus {
  const isDue = isHabitDue(habit, date);
  if (checkInDates.has(date)) {
    return isDue ? 'done' : 'extra';
  }
  if (!isDue) {
    return isHabitPaused(habit, date) && isInHabitLifetime(habit, date) ? 'paused' : 'notDue';
  }
  if (date === today) {
    return 'pending';
  }
  return date < today ? 'missed' : 'upcoming';
}

/** Returns the days from `startDate` to `endDate`, with the links that draw each streak as a chain. */
export function listHabitDays(
  habit: HabitTimeline,
  checkInDates: ReadonlySet<LocalDate>,
  { startDate, endDate }: { startDate: LocalDate; endDate: LocalDate },
  today: LocalDate,
): HabitDay[] {
  const streaks = listStreaks(habit, checkInDates, today).filter(
    (streak) => streak.startDate <= endDate && streak.endDate >= startDate,
  );
  return listDates(startDate, endDate).map((date) => ({
    date,
    status: getHabitDayStatus(habit, checkInDates, date, today),
    isLinkedToPrevious: streaks.some((streak) => date > streak.startDate && date <= streak.endDate),
    isLinkedToNext: streaks.some((streak) => date >= streak.startDate && date < streak.endDate),
  }));
}
