import type { FoodEntry, Habit, WaterDay } from '@moonlap/api-client';
import { addDays, listDates } from '@moonlap/domain';
import { buildCheckIns } from '../../../../../packages/domain/test/builders/habits';

export * from '../../../../../packages/domain/test/builders/habits';
export * from '../../../../../packages/domain/test/builders/sprints';

export function buildWaterDay(date: string, glasses: number): WaterDay {
  return { id: date, date, glasses, goal: 8, updatedAt: `${date}T00:00:00.000Z` };
}

export function buildFoodEntry(index: number, date: string): FoodEntry {
  const createdAt = `${date}T00:00:00.000Z`;
  return {
    id: `f0000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
    date,
    source: 'text',
    name: 'Porridge with blueberries',
    kcal: 320,
    protein: 11.5,
    fat: 7.2,
    carbs: 52,
    weightGrams: 300,
    createdAt,
    updatedAt: createdAt,
  };
}

/** Returns a check-in for each habit on each of the `dayCount` days before `today`. */
export function buildHistory(habits: Habit[], today: string, dayCount: number) {
  return listDates(addDays(today, -dayCount), addDays(today, -1)).flatMap((date) =>
    habits.flatMap((habit) => buildCheckIns(habit, [date])),
  );
}
