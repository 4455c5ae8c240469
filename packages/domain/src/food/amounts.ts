import type { FoodEntry } from '@moonlap/api-client';
import { roundToDecimals, sumNumbers } from '../common';

export const NUTRIENT_NAMES = ['kcal', 'protein', 'fat', 'carbs'] as const;

export type NutrientName = (typeof NUTRIENT_NAMES)[number];
export type Nutrients = Record<NutrientName, number>;
export type Food = Pick<FoodEntry, 'name' | 'weightGrams' | NutrientName>;

function buildNutrients(getValue: (name: NutrientName) => number): Nutrients {
  return {
    kcal: getValue('kcal'),
    protein: getValue('protein'),
    fat: getValue('fat'),
    carbs: getValue('carbs'),
  };
}

/** Does not round, so that repeated rescaling accumulates no error. */
export function scaleFood(food: Food, weightGrams: number): Food {
  const factor = weightGrams / food.weightGrams;
  return { name: food.name, weightGrams, ...buildNutrients((name) => food[name] * factor) };
}

/** Returns `food` as it is shown and stored: whole kcal, and grams to one decimal. */
export function roundFood(food: Food): Food {
  return {
    name: food.name,
    weightGrams: roundToDecimals(food.weightGrams, 1),
    ...buildNutrients((name) => roundToDecimals(food[name], name === 'kcal' ? 0 : 1)),
  };
}

/** Adds the rounded values, so that the total agrees with the rows above it. */
export function sumNutrients(foods: readonly Food[]): Nutrients {
  const roundedFoods = foods.map(roundFood);
  return buildNutrients((name) =>
    roundToDecimals(sumNumbers(roundedFoods.map((food) => food[name])), 1),
  );
}
