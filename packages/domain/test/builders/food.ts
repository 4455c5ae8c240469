import type { FoodEntry } from '@moonlap/api-client';
import type { Food } from '../../src';

export function buildFood(overrides: Partial<Food> = {}): Food {
  return {
    name: 'Egg, boiled',
    weightGrams: 100,
    kcal: 155,
    protein: 12.6,
    fat: 10.6,
    carbs: 1.1,
    ...overrides,
  };
}

/** Gives each entry an id, and a creation time on its date in the order of the list. */
export function buildFoodEntries(
  entries: (Partial<FoodEntry> & Pick<FoodEntry, 'date'>)[],
): FoodEntry[] {
  return entries.map((overrides, index) => {
    const createdAt = new Date(Date.parse(overrides.date) + index).toISOString();
    return {
      ...buildFood(),
      id: `f00d0000-0000-4000-8000-${String(index).padStart(12, '0')}`,
      source: 'text',
      createdAt,
      updatedAt: createdAt,
      ...overrides,
    };
  });
}
