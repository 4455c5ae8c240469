import type { FoodEntry } from '@moonlap/api-client';
import { createFoodEntries, roundFood, sumNutrients, type Food } from '@moonlap/domain';
import { formatKcal } from '../../formatting/foodText';
import { useGetToday } from '../data/useGetToday';
import { useRecordStore } from '../data/useRecordStore';
import { useOverlays } from '../ui/useOverlays';
import { useFormatter } from '../useFormatter';
import { useServices } from '../useServices';

interface FoodActions {
  /** Adds `foods` to today's log. */
  logFoods(foods: Food[], source: FoodEntry['source']): void;
  /** Adds a copy of `entry` to today's log, and offers Undo. */
  repeatEntry(entry: FoodEntry): void;
  correctEntry(entry: FoodEntry, food: Food): void;
  /** Offers Undo. */
  deleteEntry(entry: FoodEntry): void;
}

export function useFoodActions(): FoodActions {
  const { clock, generateUuid, haptics } = useServices();
  const { saveRecord, saveRecords, deleteRecord } = useRecordStore();
  const { showToast } = useOverlays();
  const getToday = useGetToday();
  const formatter = useFormatter();

  /** Returns the ids of the new entries. */
  function saveFoods(foods: Food[], source: FoodEntry['source']): string[] {
    const entries = createFoodEntries(foods, {
      source,
      today: getToday(),
      now: clock.getNow(),
      generateId: generateUuid,
    });
    saveRecords(entries.map((record) => ({ collection: 'foodEntries', record })));
    haptics.playSuccess();
    return entries.map(({ id }) => id);
  }

  function offerUndo(message: string, onPress: () => void): void {
    showToast({ message, action: { title: 'Undo', onPress } });
  }

  return {
    logFoods(foods, source) {
      saveFoods(foods, source);
      showToast({ message: `Added ${formatKcal(sumNutrients(foods).kcal, formatter)} to today.` });
    },

    repeatEntry(entry) {
      const ids = saveFoods([entry], entry.source);
      offerUndo(`Added ${entry.name}.`, () => ids.forEach((id) => deleteRecord('foodEntries', id)));
    },

    correctEntry: (entry, food) => saveRecord('foodEntries', { ...entry, ...roundFood(food) }),

    deleteEntry(entry) {
      deleteRecord('foodEntries', entry.id);
      offerUndo(`Deleted ${entry.name}.`, () => saveRecord('foodEntries', entry));
    },
  };
}
