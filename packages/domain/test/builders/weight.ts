import type { NutritionTarget, WeightEntry } from '@moonlap/api-client';
import {
  addDays,
  createNutritionTarget,
  createWeightEntry,
  type LocalDate,
  type NutritionInput,
} from '../../src';

const UPDATED_AT = '2026-11-01T08:00:00.000Z';

export function buildWeightEntry(date: LocalDate, kg: number): WeightEntry {
  return { ...createWeightEntry(date, kg), updatedAt: UPDATED_AT };
}

/** Returns one entry a day up to `endDate`, oldest first. */
export function buildDailyWeightEntries(
  endDate: LocalDate,
  dayCount: number,
  getKg: (index: number) => number = () => 80,
) {
  return Array.from({ length: dayCount }, (_, index) =>
    buildWeightEntry(addDays(endDate, index + 1 - dayCount), getKg(index)),
  );
}

export function buildNutritionInput(overrides: Partial<NutritionInput> = {}): NutritionInput {
  return {
    sex: 'male',
    age: 30,
    heightCm: 180,
    weightKg: 80,
    activity: 1.55,
    goal: 'keep',
    ...overrides,
  };
}

export function buildNutritionTarget(overrides: Partial<NutritionInput> = {}): NutritionTarget {
  return { ...createNutritionTarget(buildNutritionInput(overrides)), updatedAt: UPDATED_AT };
}
