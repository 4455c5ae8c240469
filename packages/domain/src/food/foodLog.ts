import type { FoodEntry } from '@moonlap/api-client';
import { addDays, type LocalDate } from '../common';
import { roundFood, type Food } from './amounts';

const RECENT_DAY_COUNT = 30;
export const MAX_RECENT_FOOD_COUNT = 12;

interface FoodEntryContext {
  source: FoodEntry['source'];
  today: LocalDate;
  now: Date;
  generateId(): string;
}

/** The entries are stamped 1 ms apart, so that the log keeps the order of `foods`. */
export function createFoodEntries(
  foods: readonly Food[],
  { source, today, now, generateId }: FoodEntryContext,
): Omit<FoodEntry, 'updatedAt'>[] {
  return foods.map((food, index) => ({
    ...roundFood(food),
    id: generateId(),
    date: today,
    source,
    createdAt: new Date(now.getTime() + index).toISOString(),
  }));
}

function compareByCreation(first: FoodEntry, second: FoodEntry): number {
  return first.createdAt < second.createdAt ? -1 : Number(first.createdAt > second.createdAt);
}

/** Returns the entries of `date`, oldest first. */
export function listFoodEntriesOn(entries: readonly FoodEntry[], date: LocalDate): FoodEntry[] {
  return entries.filter((entry) => entry.date === date).sort(compareByCreation);
}

/**
 * Returns one entry for each food and amount of the last 30 days, newest first. Repeating a food
 * does not move it until the next day, so that a second tap meets the same food.
 */
export function listRecentFoods(entries: readonly FoodEntry[], today: LocalDate): FoodEntry[] {
  const startDate = addDays(today, -RECENT_DAY_COUNT);
  const recentEntries = entries.filter(({ date }) => date >= startDate).sort(compareByCreation);
  const entriesByFood = new Map<string, FoodEntry>();
  for (const entry of recentEntries) {
    const key = `${entry.name}|${entry.weightGrams}|${entry.kcal}`;
    if (entry.date < today || !entriesByFood.has(key)) {
      entriesByFood.set(key, entry);
    }
  }
  return [...entriesByFood.values()]
    .sort(compareByCreation)
    .reverse()
    .slice(0, MAX_RECENT_FOOD_COUNT);
}
