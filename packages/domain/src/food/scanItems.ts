import type { FoodItem } from '@moonlap/api-client';
import { scaleFood, type Food } from './amounts';

export interface ScannedFood extends Food {
  /** The scanner's amount in words. Null once the user has set the weight. */
  portion: string | null;
}

/** One line of a scan result that is not saved yet. */
export interface ScanItem {
  id: string;
  food: ScannedFood;
  alternatives: ScannedFood[];
}

export function createScanItem({ alternatives, ...food }: FoodItem, id: string): ScanItem {
  return { id, food, alternatives };
}

export function editScanItem(item: ScanItem, food: Food): ScanItem {
  const portion = food.weightGrams === item.food.weightGrams ? item.food.portion : null;
  return { ...item, food: { ...food, portion } };
}

/** Swaps the item's food with the alternative at `index`. A weight that the user set is kept. */
export function selectAlternative(item: ScanItem, index: number): ScanItem {
  const alternative = item.alternatives[index];
  if (!alternative) {
    throw new RangeError(`index must be below ${item.alternatives.length}, received ${index}`);
  }
  return {
    ...item,
    food:
      item.food.portion === null
        ? { ...scaleFood(alternative, item.food.weightGrams), portion: null }
        : alternative,
    alternatives: item.alternatives.map((other) => (other === alternative ? item.food : other)),
  };
}
