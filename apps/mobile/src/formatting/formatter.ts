import { getLocalInstant, type LocalDate } from '@moonlap/domain';
import { format } from 'date-fns/format';
import type { LocaleSettings } from '../services/locale/locale';

const DAY_FIRST_PATTERNS = {
  weekdayDayMonth: 'EEEE, d MMMM',
  shortWeekdayDayMonth: 'EEE, d MMM',
  dayMonth: 'd MMMM',
  shortDayMonth: 'd MMM',
  dayMonthYear: 'd MMMM yyyy',
  shortDayMonthYear: 'd MMM yyyy',
  monthYear: 'MMMM yyyy',
  shortMonth: 'MMM',
};

const MONTH_FIRST_PATTERNS = {
  ...DAY_FIRST_PATTERNS,
  weekdayDayMonth: 'EEEE, MMMM d',
  shortWeekdayDayMonth: 'EEE, MMM d',
  dayMonth: 'MMMM d',
  shortDayMonth: 'MMM d',
  dayMonthYear: 'MMMM d, yyyy',
  shortDayMonthYear: 'MMM d, yyyy',
};

const MONTH_FIRST_REGION_PATTERN = /-(US|CA|PH)\b/;
const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];
const WEEKDAY_NAME_LENGTHS = { long: undefined, short: 3, narrow: 1 };

export type DateStyle = keyof typeof DAY_FIRST_PATTERNS;

/** Names are English, like the rest of the app. Order, clock and separators follow the phone. */
export interface Formatter {
  /** 0 is Sunday. */
  firstWeekday: number;
  formatDate(date: LocalDate, style: DateStyle): string;
  formatWeekday(weekday: number, width: keyof typeof WEEKDAY_NAME_LENGTHS): string;
  /** Takes `HH:mm` or an instant. */
  formatTime(time: string | Date): string;
  formatNumber(value: number, maxDecimals?: number, minDecimals?: number): string;
  /** Formats without grouping, so that `parseDecimal` reads the text back. */
  formatInputNumber(value: number): string;
  /** Returns "1 day" or "1,200 days". */
  formatCount(count: number, singular: string, plural?: string): string;
}

export function createFormatter({
  languageTag,
  firstWeekday,
  uses24HourClock,
}: LocaleSettings): Formatter {
  const datePatterns = MONTH_FIRST_REGION_PATTERN.test(languageTag)
    ? MONTH_FIRST_PATTERNS
    : DAY_FIRST_PATTERNS;
  // Constructing an Intl.NumberFormat is slow on Hermes.
  const numberFormats: Record<string, Intl.NumberFormat> = {};

  function formatWithOptions(value: number, options: Intl.NumberFormatOptions): string {
    const numberFormat = (numberFormats[JSON.stringify(options)] ??= new Intl.NumberFormat(
      languageTag,
      options,
    ));
    return numberFormat.format(value);
  }

  function formatNumber(value: number, maxDecimals: number = 0, minDecimals: number = 0): string {
    return formatWithOptions(value, {
      maximumFractionDigits: maxDecimals,
      minimumFractionDigits: minDecimals,
    });
  }

  function formatTime(time: string | Date): string {
    const timeOfDay = typeof time === 'string' ? time : format(time, 'HH:mm');
    if (uses24HourClock) {
      return timeOfDay;
    }
    const hour = Number(timeOfDay.slice(0, 2));
    return `${hour % 12 || 12}${timeOfDay.slice(2)} ${hour < 12 ? 'AM' : 'PM'}`;
  }

  return {
    firstWeekday,
    formatNumber,
    formatTime,
    formatDate: (date, style) => format(getLocalInstant(date), datePatterns[style]),
    formatWeekday: (weekday, width) =>
      WEEKDAY_NAMES[weekday]!.slice(0, WEEKDAY_NAME_LENGTHS[width]),
    formatInputNumber: (value) =>
      formatWithOptions(value, { maximumFractionDigits: 2, useGrouping: false }),
    formatCount: (count, singular, plural = `${singular}s`) =>
      `${formatNumber(count, 1)} ${count === 1 ? singular : plural}`,
  };
}
