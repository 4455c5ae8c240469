import type { FoodCandidate, FoodScan } from '@moonlap/api-client';
import { INPUT_LIMITS } from '@moonlap/domain';
import { z } from 'zod';
import { isPremium } from '../accounts';
import { HttpError, parseInput } from '../http';
import { buildTextSchema } from '../schemas';
import { getNow } from '../state';
import { requireSession, type Routes } from './route';

const scanRequestSchema = z
  .object({
    photo: z.unknown().optional(),
    text: buildTextSchema(INPUT_LIMITS.foodText).optional(),
  })
  .refine(
    ({ photo, text }) => (photo === undefined) !== (text === undefined),
    'must have exactly one of photo and text',
  );

const TWO_EGGS = { portion: '2 large', weightGrams: 100 };
const ONE_SLICE = { portion: '1 slice', weightGrams: 27 };

const EGG_ALTERNATIVES: FoodCandidate[] = [
  { name: 'Egg, fried', ...TWO_EGGS, kcal: 196, protein: 13.6, fat: 14.8, carbs: 0.8 },
  { name: 'Egg, scrambled', ...TWO_EGGS, kcal: 149, protein: 10, fat: 11, carbs: 1.6 },
];
const TOAST_ALTERNATIVES: FoodCandidate[] = [
  { name: 'Toast, wholemeal', ...ONE_SLICE, kcal: 83, protein: 4.4, fat: 1.1, carbs: 13.8 },
  { name: 'Toast, rye', ...ONE_SLICE, kcal: 77, protein: 2.5, fat: 1, carbs: 14.3 },
];

/** The result of every scan: "2 eggs and a slice of toast". */
export const DEFAULT_FOOD_SCAN: FoodScan = {
  items: [
    {
      name: 'Egg, boiled',
      ...TWO_EGGS,
      kcal: 155,
      protein: 12.6,
      fat: 10.6,
      carbs: 1.1,
      alternatives: EGG_ALTERNATIVES,
    },
    {
      name: 'Toast, white',
      ...ONE_SLICE,
      kcal: 78,
      protein: 2.4,
      fat: 1.1,
      carbs: 14.7,
      alternatives: TOAST_ALTERNATIVES,
    },
  ],
  unrecognised: [],
};

export const foodRoutes: Routes = {
  'POST /food/scan': requireSession(({ state, body }, account) => {
    if (!isPremium(account, getNow(state))) {
      throw new HttpError('premium_required', 'The food scanner requires premium');
    }
    parseInput(scanRequestSchema, body);
    const scan = state.nextScan ?? DEFAULT_FOOD_SCAN;
    state.nextScan = null;
    if (scan.items.length === 0) {
      throw new HttpError('no_food_found', 'No food found');
    }
    return scan;
  }),
};
