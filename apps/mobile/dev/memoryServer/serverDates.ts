import { countDaysBetween, getDateOfEpochDay, type LocalDate } from '@moonlap/domain';
import { HttpError } from './http';

export const MS_PER_HOUR = 3_600_000;
export const MS_PER_DAY = 24 * MS_PER_HOUR;

/** Returns the date at `instant` in the time zone that is `offsetHours` ahead of UTC. */
export function getDateAtOffset(instant: Date, offsetHours: number): LocalDate {
  return getDateOfEpochDay(
    Math.floor((instant.getTime() + offsetHours * MS_PER_HOUR) / MS_PER_DAY),
  );
}

/** Returns the day after the UTC date. */
export function getLatestPlausibleDate(now: Date): LocalDate {
  return getDateAtOffset(now, 24);
}

export function assertPlausibleToday(today: LocalDate, now: Date): void {
  if (Math.abs(countDaysBetween(getDateAtOffset(now, 0), today)) > 1) {
    throw new HttpError('clock_mismatch', `today (${today}) is over a day from the UTC date`);
  }
}
