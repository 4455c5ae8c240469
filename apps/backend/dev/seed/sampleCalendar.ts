import { createHash } from 'node:crypto';
import { addHours } from 'date-fns/addHours';
import { format } from 'date-fns/format';
import { min } from 'date-fns/min';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

export const HISTORY_DAY_COUNT = 365;

export interface SampleDay {
  daysAgo: number;
  /** The date in this machine's time zone. */
  date: string;
  weekday: number;
  /** Returns the timestamp of `hour` on this day, and never one after now. */
  getTimestamp(hour: number): string;
}

export function getSampleDay(now: Date, daysAgo: number): SampleDay {
  const midnight = startOfDay(subDays(now, daysAgo));
  return {
    daysAgo,
    date: format(midnight, 'yyyy-MM-dd'),
    weekday: midnight.getDay(),
    getTimestamp: (hour) => min([addHours(midnight, hour), now]).toISOString(),
  };
}

/** Returns the days from `firstDaysAgo` to `lastDaysAgo`, oldest first. */
export function listSampleDays(now: Date, firstDaysAgo: number, lastDaysAgo = 0): SampleDay[] {
  return Array.from({ length: firstDaysAgo - lastDaysAgo + 1 }, (_, index) =>
    getSampleDay(now, firstDaysAgo - index),
  );
}

/** Returns a number in [0, 1) that depends only on its arguments, so every seeding looks alike. */
export function getPseudoRandom(name: string, { daysAgo }: SampleDay): number {
  return createHash('sha256').update(`${name}:${daysAgo}`).digest().readUInt32BE() / 2 ** 32;
}
