import type { FoodEntry } from '@moonlap/api-client';
import {
  listFoodEntriesOn,
  listRecentFoods,
  sumNutrients,
  type LocalDate,
  type Nutrients,
} from '@moonlap/domain';
import { useMemo } from 'react';
import { useRecords } from '../data/useRecords';
import { useToday } from '../data/useToday';

export function useFoodDay(date: LocalDate): { entries: FoodEntry[]; totals: Nutrients } {
  const allEntries = useRecords('foodEntries');
  return useMemo(() => {
    const entries = listFoodEntriesOn(allEntries, date);
    return { entries, totals: sumNutrients(entries) };
  }, [allEntries, date]);
}

export function useRecentFoods(): FoodEntry[] {
  const allEntries = useRecords('foodEntries');
  const today = useToday();
  return useMemo(() => listRecentFoods(allEntries, today), [allEntries, today]);
}
