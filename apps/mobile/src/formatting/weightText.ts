import {
  addDays,
  type LocalDate,
  type TimeTick,
  type WeightChange,
  type WeightPoint,
  type WeightSeries,
} from '@moonlap/domain';
import type { Formatter } from './formatter';

const AVERAGE_DAYS_PER_MONTH = 30.44;
const AVERAGE_DAYS_PER_YEAR = 365.25;
const MAX_DURATION_IN_DAYS = 55;

export function formatWeight(kg: number, { formatNumber }: Formatter): string {
  return `${formatNumber(kg, 2, 1)}\u00A0kg`;
}

/** Returns "+0.4 kg", "−2.4 kg" or "No change". */
export function formatWeightDifference(kg: number, formatter: Formatter): string {
  return kg === 0 ? 'No change' : `${kg > 0 ? '+' : '−'}${formatWeight(Math.abs(kg), formatter)}`;
}

function formatDuration(dayCount: number, { formatCount }: Formatter): string {
  if (dayCount <= MAX_DURATION_IN_DAYS) {
    return formatCount(dayCount, 'day');
  }
  return dayCount < 2 * AVERAGE_DAYS_PER_YEAR
    ? formatCount(Math.round(dayCount / AVERAGE_DAYS_PER_MONTH), 'month')
    : formatCount(Math.round(dayCount / AVERAGE_DAYS_PER_YEAR), 'year');
}

/** Returns "−2.4 kg in 3 months". */
export function describeWeightChange({ kg, dayCount }: WeightChange, formatter: Formatter): string {
  return `${formatWeightDifference(kg, formatter)} in ${formatDuration(dayCount, formatter)}`;
}

/** Returns "Today", "Yesterday" or "Tue, 12 Jan". A date of another year names its year. */
export function formatEntryDay(
  date: LocalDate,
  today: LocalDate,
  { formatDate }: Formatter,
): string {
  if (date === today) {
    return 'Today';
  }
  if (date === addDays(today, -1)) {
    return 'Yesterday';
  }
  return formatDate(
    date,
    date.slice(0, 4) === today.slice(0, 4) ? 'shortWeekdayDayMonth' : 'shortDayMonthYear',
  );
}

export function describeWeightPoint(
  { startDate, endDate, kg }: WeightPoint,
  today: LocalDate,
  formatter: Formatter,
): string {
  const weight = formatWeight(kg, formatter);
  if (startDate === endDate) {
    return `${weight} · ${formatEntryDay(startDate, today, formatter)}`;
  }
  return `${weight} average · ${formatter.formatDate(startDate, 'shortDayMonth')} – ${formatter.formatDate(endDate, 'shortDayMonthYear')}`;
}

export function formatTimeTick({ date, unit }: TimeTick, { formatDate }: Formatter): string {
  return unit === 'year'
    ? date.slice(0, 4)
    : formatDate(date, unit === 'month' ? 'shortMonth' : 'shortDayMonth');
}

export function summariseWeightSeries(
  { change, lowestKg, highestKg }: WeightSeries,
  formatter: Formatter,
): string {
  if (change === null) {
    return `Weight chart. One entry, ${formatWeight(lowestKg, formatter)}.`;
  }
  return `Weight chart. ${describeWeightChange(change, formatter)}. Lowest ${formatWeight(lowestKg, formatter)}, highest ${formatWeight(highestKg, formatter)}.`;
}
