import { format } from 'date-fns/format';
import { isExists } from 'date-fns/isExists';

/** A local calendar date, `YYYY-MM-DD`. Two dates compare in calendar order as strings. */
export type LocalDate = string;
/** Days since 1970-01-01. Loops over long ranges count in these instead of strings. */
export type EpochDay = number;

export const DAYS_PER_WEEK = 7;
export const MINUTES_PER_HOUR = 60;
const MS_PER_DAY = 86_400_000;
const EPOCH_WEEKDAY = 4;

/** Returns the calendar date of `instant` in the device's time zone. */
export function getLocalDate(instant: Date): LocalDate {
  return format(instant, 'yyyy-MM-dd');
}

/** Returns the instant of `timeOfDay` (`HH:mm`) on `date` in the device's time zone. */
export function getLocalInstant(date: LocalDate, timeOfDay: string = '12:00'): Date {
  return new Date(`${date}T${timeOfDay}:00`);
}

export function isLocalDate(text: string): boolean {
  const match = /^(\d{4})-(\d{2})-(\d{2})$/.exec(text);
  return match !== null && isExists(Number(match[1]), Number(match[2]) - 1, Number(match[3]));
}

export function getEpochDay(date: LocalDate): EpochDay {
  // A date-only ISO string parses as UTC midnight, so clock changes do not affect the result.
  return Date.parse(date) / MS_PER_DAY;
}

function padTwoDigits(value: number): string {
  return value < 10 ? `0${value}` : `${value}`;
}

export function getDateOfEpochDay(epochDay: EpochDay): LocalDate {
  const midnight = new Date(epochDay * MS_PER_DAY);
  return `${midnight.getUTCFullYear()}-${padTwoDigits(midnight.getUTCMonth() + 1)}-${padTwoDigits(midnight.getUTCDate())}`;
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return getDateOfEpochDay(getEpochDay(date) + dayCount);
}

/** Returns a negative count when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return getEpochDay(endDate) - getEpochDay(startDate);
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekdayOfEpochDay(epochDay: EpochDay): number {
  return (((epochDay + EPOCH_WEEKDAY) % DAYS_PER_WEEK) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: LocalDate): number {
  return getWeekdayOfEpochDay(getEpochDay(date));
}

export function getWeekStart(date: LocalDate, firstWeekday: number): LocalDate {
  return addDays(date, -((getWeekday(date) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK));
}

/** Returns the seven weekdays in display order. */
export function listWeekdays(firstWeekday: number): number[] {
  return Array.from(
    { length: DAYS_PER_WEEK },
    (_, index) => (firstWeekday + index) % DAYS_PER_WEEK,
  );
}

/** Returns every date from `startDate` to `endDate`, both included. */
export function listDates(startDate: LocalDate, endDate: LocalDate): LocalDate[] {
  const startDay = getEpochDay(startDate);
  const length = Math.max(0, getEpochDay(endDate) - startDay + 1);
  return Array.from({ length }, (_, index) => getDateOfEpochDay(startDay + index));
}
