import type { PauseDateRange } from '@moonlap/api-client';
import { addDays, countDaysBetween, type LocalDate } from '../common';
import { isHabitDue } from './dueDates';
import type { HabitTimeline } from './schedules';

function getLaterEndDate(first: LocalDate | null, second: LocalDate | null): LocalDate | null {
  if (first === null || second === null) {
    return null;
  }
  return first > second ? first : second;
}

/** Sorts `pauses`, drops the empty ones and joins those that overlap or touch. */
export function mergePauses(pauses: readonly PauseDateRange[]): PauseDateRange[] {
  const sortedPauses = pauses
    .filter(({ startDate, endDate }) => endDate === null || endDate >= startDate)
    .sort((first, second) => (first.startDate < second.startDate ? -1 : 1));
  const mergedPauses: PauseDateRange[] = [];
  for (const pause of sortedPauses) {
    const previous = mergedPauses[mergedPauses.length - 1];
    if (
      previous &&
      (previous.endDate === null || countDaysBetween(previous.endDate, pause.startDate) <= 1)
    ) {
      previous.endDate = getLaterEndDate(previous.endDate, pause.endDate);
    } else {
      mergedPauses.push({ ...pause });
    }
  }
  return mergedPauses;
}

/** Returns true when today is due and checked in, so that no change may make it not due. */
export function isTodayCounted(
  habit: HabitTimeline,
  checkInDates: ReadonlySet<LocalDate>,
  today: LocalDate,
): boolean {
  return checkInDates.has(today) && isHabitDue(habit, today);
}

/** Returns today, or tomorrow when today's check-in already counts. */
export function getEarliestPauseDate(
  habit: HabitTimeline,
  checkInDates: ReadonlySet<LocalDate>,
  today: LocalDate,
): LocalDate {
  return isTodayCounted(habit, checkInDates, today) ? addDays(today, 1) : today;
}
