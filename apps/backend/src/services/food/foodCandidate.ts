import { foodFields } from '../../validators/wellbeing.validator.js';
import type { FoodCandidate } from '../../validators/food.validator.js';
import type { Food } from './food.js';
import type { MeasuredAmount } from './portions.js';

/** With the item itself, the user chooses among five. */
export const MAX_ALTERNATIVE_COUNT = 4;

const MAX_NAME_LENGTH = 80;
const MIN_GRAMS = foodFields.weightGrams.minValue ?? 0;
const MAX_GRAMS = foodFields.weightGrams.maxValue ?? Infinity;
const MAX_KCAL = foodFields.kcal.maxValue ?? Infinity;
const MAX_MACRO_GRAMS = foodFields.protein.maxValue ?? Infinity;

/** Returns the greatest weight of `food` whose values still fit a food entry. */
function getMaxGrams(food: Food): number {
  const { kcal, protein, fat, carbs } = food.nutrientsPer100Grams;
  const maxGramsByMacros = (100 * MAX_MACRO_GRAMS) / Math.max(protein, fat, carbs);
  return Math.floor(Math.min(MAX_GRAMS, (100 * MAX_KCAL) / kcal, maxGramsByMacros));
}

/** An amount beyond the limits of a food entry is reduced to fit, and `portion` says so. */
export function buildFoodCandidate(food: Food, amount: MeasuredAmount): FoodCandidate {
  const maxGrams = getMaxGrams(food);
  const weightGrams = Math.round(Math.min(Math.max(amount.grams, MIN_GRAMS), maxGrams));
  const scaleMacro = (gramsPer100Grams: number): number =>
    Math.round((gramsPer100Grams * weightGrams) / 10) / 10;
  const { kcal, protein, fat, carbs } = food.nutrientsPer100Grams;
  return {
    name: food.name.slice(0, MAX_NAME_LENGTH).trim(),
    kcal: Math.round((kcal * weightGrams) / 100),
    protein: scaleMacro(protein),
    fat: scaleMacro(fat),
    carbs: scaleMacro(carbs),
    weightGrams,
    portion: amount.grams > maxGrams ? 'the most one entry can hold' : amount.label,
  };
}
