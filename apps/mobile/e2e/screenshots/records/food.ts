import { addDays } from '@moonlap/domain';
import { buildFoodEntries } from '../../../../../packages/domain/test/builders/food';
import { SCENE_TODAY } from '../../support/sceneTest';

const YESTERDAY = addDays(SCENE_TODAY, -1);

/** 1,240 kcal today, and more than the usual target yesterday. */
export const foodRecords = {
  foodEntries: buildFoodEntries([
    {
      date: YESTERDAY,
      name: 'Pancakes with maple syrup',
      weightGrams: 320,
      kcal: 760,
      protein: 16,
      fat: 24,
      carbs: 121,
    },
    {
      date: YESTERDAY,
      name: 'Burrito, beef',
      weightGrams: 420,
      kcal: 870,
      protein: 42,
      fat: 33,
      carbs: 99,
    },
    {
      date: YESTERDAY,
      name: 'Pizza, margherita',
      weightGrams: 450,
      kcal: 1195,
      protein: 51,
      fat: 44,
      carbs: 150,
    },
    { date: YESTERDAY, name: 'Latte', weightGrams: 350, kcal: 165, protein: 10, fat: 7, carbs: 15 },
    {
      date: SCENE_TODAY,
      name: 'Oatmeal with banana',
      weightGrams: 350,
      kcal: 360,
      protein: 11,
      fat: 6,
      carbs: 68,
    },
    {
      date: SCENE_TODAY,
      name: 'Chicken and rice',
      weightGrams: 520,
      kcal: 880,
      protein: 60,
      fat: 32,
      carbs: 84,
    },
  ]),
};
