import {
  clampToRange,
  DAYS_PER_WEEK,
  getWeekday,
  INPUT_LIMITS,
  listWeekdays,
  type LocalDate,
} from '../../common';
import type { Recurrence } from '../../habits';
import type { Frequency } from '../importFile';

/** Breaks ties so that the chosen days are spread over the week. */
const WEEKDAY_PREFERENCE = [1, 3, 5, 2, 4, 6, 0];

export function buildWeekdayRecurrence(weekdays: number[]): Recurrence {
  return { scheduleType: 'weekdays', weekdays, intervalDays: 1 };
}

function listMostUsedWeekdays(dates: readonly LocalDate[], weekdayCount: number): number[] {
  const useCounts = listWeekdays(0).map(() => 0);
  for (const date of dates) {
    useCounts[getWeekday(date)]! += 1;
  }
  return WEEKDAY_PREFERENCE.map((weekday, rank) => ({ weekday, rank, count: useCounts[weekday]! }))
    .sort((first, second) => second.count - first.count || first.rank - second.rank)
    .slice(0, weekdayCount)
    .map(({ weekday }) => weekday)
    .sort((first, second) => first - second);
}

/** Returns whether Moonlap has a schedule that asks for exactly this frequency. */
export function isFrequencySupported({ count, periodDays }: Frequency): boolean {
  const isInterval =
    count === 1 && periodDays !== DAYS_PER_WEEK && periodDays <= INPUT_LIMITS.intervalDays.max;
  return count >= periodDays || isInterval;
}

/** Returns the schedule that comes nearest to `frequency`, on the weekdays used most. */
export function chooseRecurrence(
  { count, periodDays }: Frequency,
  checkInDates: readonly LocalDate[],
): Recurrence {
  if (count >= periodDays) {
    return buildWeekdayRecurrence(listWeekdays(0));
  }
  const gapDays = periodDays / count;
  if (periodDays !== DAYS_PER_WEEK && (Number.isInteger(gapDays) || gapDays > DAYS_PER_WEEK)) {
    const intervalDays = clampToRange(Math.round(gapDays), INPUT_LIMITS.intervalDays);
    return { scheduleType: 'interval', weekdays: listWeekdays(0), intervalDays };
  }
  const weekdayCount = Math.min(Math.round(DAYS_PER_WEEK / gapDays), DAYS_PER_WEEK - 1);
  return buildWeekdayRecurrence(listMostUsedWeekdays(checkInDates, weekdayCount));
}
