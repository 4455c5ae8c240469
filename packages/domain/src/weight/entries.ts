import type { WeightEntry } from '@moonlap/api-client';
import { countDaysBetween, roundToDecimals, type LocalDate } from '../common';

export type WeightReading = Pick<WeightEntry, 'date' | 'kg'>;

export interface WeightChange {
  kg: number;
  dayCount: number;
}

export function roundWeight(kg: number): number {
  return roundToDecimals(kg, 2);
}

/** The id is the date, so a day has one entry on every device. */
export function createWeightEntry(date: LocalDate, kg: number): Omit<WeightEntry, 'updatedAt'> {
  return { id: date, date, kg: roundWeight(kg) };
}

/** Returns a copy, oldest first. */
export function sortWeightEntries(entries: readonly WeightEntry[]): WeightEntry[] {
  return [...entries].sort((first, second) => (first.date < second.date ? -1 : 1));
}

export function getWeightChange(earlier: WeightReading, later: WeightReading): WeightChange {
  return {
    kg: roundWeight(later.kg - earlier.kg),
    dayCount: countDaysBetween(earlier.date, later.date),
  };
}
