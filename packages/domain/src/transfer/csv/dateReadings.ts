import { addDays, isLocalDate, type LocalDate } from '../../common';
import type { DateOrder } from '../importError';

/** The date that a text means under each order, or null where it is no valid date. */
export type DateReadings = Record<DateOrder, LocalDate | null>;

const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];
/** Day 0 of a spreadsheet's serial numbers. */
const SERIAL_EPOCH = '1899-12-30';

const TIME_PATTERN = /(T|,? )\d{1,2}:\d{2}.*$/;
const YEAR_FIRST_PATTERN = /^(\d{4})[-/.] ?(\d{1,2})[-/.] ?(\d{1,2})\.?$/;
const COMPACT_PATTERN = /^(\d{4})(\d{2})(\d{2})$/;
const SERIAL_PATTERN = /^\d{5}$/;
/** No region writes the month first with dots. */
const DOTTED_PATTERN = /^(\d{1,2})\. ?(\d{1,2})\. ?(\d{4}|\d{2})\.?$/;
/** Dashes need a four-digit year, because 16-03-18 could also start with its year. */
const YEAR_LAST_PATTERN = /^(\d{1,2})(?:\/(\d{1,2})\/(\d{4}|\d{2})|-(\d{1,2})-(\d{4}))$/;
const DAY_THEN_NAME_PATTERN = /^(\d{1,2})\.?[ /-]([a-z]{3,})\.?,?[ /-](\d{4}|\d{2})$/i;
const NAME_THEN_DAY_PATTERN = /^([a-z]{3,})\.? (\d{1,2}),? (\d{4})$/i;

/** Returns whether `text` is a date in the range of years that the server stores. */
export function isStorableDate(text: string): boolean {
  return text >= '1900' && text < '2200' && isLocalDate(text);
}

function buildDate(year: string = '', month: string = '', day: string = ''): LocalDate | null {
  const date = `${year.padStart(4, '20')}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isStorableDate(date) ? date : null;
}

/** Returns "0" for a text that starts no English month name. */
function getMonthNumber(name: string = ''): string {
  return String(MONTH_NAMES.findIndex((month) => month.startsWith(name.toLowerCase())) + 1);
}

function parseUnambiguousDate(text: string): LocalDate | null {
  const yearFirst = YEAR_FIRST_PATTERN.exec(text) ?? COMPACT_PATTERN.exec(text);
  if (yearFirst) {
    return buildDate(yearFirst[1], yearFirst[2], yearFirst[3]);
  }
  const dotted = DOTTED_PATTERN.exec(text);
  if (dotted) {
    return buildDate(dotted[3], dotted[2], dotted[1]);
  }
  const dayThenName = DAY_THEN_NAME_PATTERN.exec(text);
  if (dayThenName) {
    return buildDate(dayThenName[3], getMonthNumber(dayThenName[2]), dayThenName[1]);
  }
  const nameThenDay = NAME_THEN_DAY_PATTERN.exec(text);
  if (nameThenDay) {
    return buildDate(nameThenDay[3], getMonthNumber(nameThenDay[1]), nameThenDay[2]);
  }
  return SERIAL_PATTERN.test(text) ? addDays(SERIAL_EPOCH, Number(text)) : null;
}

/** Ignores a time of day after the date. */
export function getDateReadings(cellText: string): DateReadings {
  const text = cellText.replace(TIME_PATTERN, '');
  const yearLast = YEAR_LAST_PATTERN.exec(text);
  if (yearLast) {
    const [first, second, year] = yearLast.slice(1).filter(Boolean);
    return { dayFirst: buildDate(year, second, first), monthFirst: buildDate(year, first, second) };
  }
  const date = parseUnambiguousDate(text);
  return { dayFirst: date, monthFirst: date };
}
