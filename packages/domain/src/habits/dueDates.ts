import type { PauseDateRange } from '@moonlap/api-client';
import type { LocalDate } from '../common';
import { getHabitStartDate, isScheduledDate, listSchedules, type HabitTimeline } from './schedules';

export function isDateInPause(pause: PauseDateRange, date: LocalDate): boolean {
  return date >= pause.startDate && (pause.endDate === null || date <= pause.endDate);
}

/** Returns true during a break, and for the days that the habit spent archived. */
export function isHabitPaused(habit: HabitTimeline, date: LocalDate): boolean {
  return habit.pauseDateRanges.some((pause) => isDateInPause(pause, date));
}

export function hasHabitEnded(habit: Pick<HabitTimeline, 'endDate'>, today: LocalDate): boolean {
  return habit.endDate !== null && today > habit.endDate;
}

/** Returns true from the start of the earliest schedule up to and including `endDate`. */
export function isInHabitLifetime(habit: HabitTimeline, date: LocalDate): boolean {
  return date >= getHabitStartDate(habit) && !hasHabitEnded(habit, date);
}

export function isHabitDue(habit: HabitTimeline, date: LocalDate): boolean {
  if (hasHabitEnded(habit, date) || isHabitPaused(habit, date)) {
    return false;
  }
  const schedule = listSchedules(habit)
    .reverse()
    .find(({ startDate }) => startDate <= date);
  return schedule !== undefined && isScheduledDate(schedule, date);
}
