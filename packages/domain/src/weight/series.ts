import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  sumNumbers,
  roundToDecimals,
  type LocalDate,
} from '../common';
import { getWeightChange, type WeightChange, type WeightReading } from './entries';

export type WeightRange = 'month' | 'threeMonths' | 'year' | 'all';

const RANGE_DAY_COUNTS: Record<WeightRange, number> = {
  month: 31,
  threeMonths: 92,
  year: 366,
  all: Infinity,
};
const MIN_AXIS_DAY_COUNT = DAYS_PER_WEEK;

/** Three months of daily entries are still drawn one by one. */
export const MAX_WEIGHT_POINT_COUNT = RANGE_DAY_COUNTS.threeMonths;

/** One entry, or the average of the entries from `startDate` to `endDate`. */
export interface WeightPoint {
  startDate: LocalDate;
  endDate: LocalDate;
  kg: number;
}

export interface WeightSeries {
  /** The ends of the time axis. */
  startDate: LocalDate;
  endDate: LocalDate;
  /** Oldest first, and never empty. */
  points: WeightPoint[];
  lowestKg: number;
  highestKg: number;
  /** From the first entry in the range to the last. Null when there is only one. */
  change: WeightChange | null;
}

function listEntriesInRange(
  sortedEntries: readonly WeightReading[],
  range: WeightRange,
  today: LocalDate,
): readonly WeightReading[] {
  if (range === 'all') {
    return sortedEntries;
  }
  const firstDate = addDays(today, 1 - RANGE_DAY_COUNTS[range]);
  return sortedEntries.filter(({ date }) => date >= firstDate);
}

/** Returns the shortest range of three months or more that has a line to draw. */
export function getDefaultWeightRange(
  sortedEntries: readonly WeightReading[],
  today: LocalDate,
): WeightRange {
  const hasLine = (range: WeightRange): boolean =>
    listEntriesInRange(sortedEntries, range, today).length >= Math.min(2, sortedEntries.length);
  return (['threeMonths', 'year'] as const).find(hasLine) ?? 'all';
}

/** Averages the entries over periods of whole weeks, so that a weekly rhythm cancels out. */
function averageEntries(sortedEntries: readonly WeightReading[]): WeightPoint[] {
  const lastDate = sortedEntries.at(-1)!.date;
  const dayCount = countDaysBetween(sortedEntries[0]!.date, lastDate) + 1;
  const periodDayCount =
    Math.ceil(dayCount / MAX_WEIGHT_POINT_COUNT / DAYS_PER_WEEK) * DAYS_PER_WEEK;
  const entriesByPeriod = new Map<number, WeightReading[]>();
  for (const entry of sortedEntries) {
    const periodIndex = Math.floor(countDaysBetween(entry.date, lastDate) / periodDayCount);
    const periodEntries = entriesByPeriod.get(periodIndex) ?? [];
    periodEntries.push(entry);
    entriesByPeriod.set(periodIndex, periodEntries);
  }
  return Array.from(entriesByPeriod.values(), (entries) => ({
    startDate: entries[0]!.date,
    endDate: entries.at(-1)!.date,
    kg: roundToDecimals(
      sumNumbers(entries.map(({ kg }) => kg)) / entries.length,
      entries.length === 1 ? 2 : 1,
    ),
  }));
}

/** Returns what the chart draws for `range`, or null when the range has no entry. */
export function getWeightSeries(
  sortedEntries: readonly WeightReading[],
  range: WeightRange,
  today: LocalDate,
): WeightSeries | null {
  const entries = listEntriesInRange(sortedEntries, range, today);
  const first = entries[0];
  const last = entries.at(-1);
  if (!first || !last) {
    return null;
  }
  // An entry is dated after today when it was made in a time zone further east.
  const endDate = last.date > today ? last.date : today;
  const latestStartDate = addDays(endDate, 1 - MIN_AXIS_DAY_COUNT);
  const weights = entries.map(({ kg }) => kg);
  return {
    startDate: first.date < latestStartDate ? first.date : latestStartDate,
    endDate,
    points:
      entries.length > MAX_WEIGHT_POINT_COUNT
        ? averageEntries(entries)
        : entries.map(({ date, kg }) => ({ startDate: date, endDate: date, kg })),
    lowestKg: Math.min(...weights),
    highestKg: Math.max(...weights),
    change: first === last ? null : getWeightChange(first, last),
  };
}
