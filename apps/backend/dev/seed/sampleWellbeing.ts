import { randomUUID } from 'node:crypto';
import type { Change } from '../../src/validators/sync.validator.js';
import {
  getPseudoRandom,
  getSampleDay,
  HISTORY_DAY_COUNT,
  listSampleDays,
} from './sampleCalendar.js';

const WATER_GOAL = 8;
const GLASSES_TODAY = 5;
const FIRST_WEIGHT_KG = 84.5;
const LAST_WEIGHT_KG = 78;
const FOOD_DAY_COUNT = 30;

const MEALS = [
  {
    hour: 8,
    foods: [
      { name: 'Porridge with banana', kcal: 365, protein: 12, fat: 8, carbs: 62, weightGrams: 350 },
      { name: 'Eggs on toast', kcal: 340, protein: 19, fat: 17, carbs: 27, weightGrams: 170 },
      { name: 'Yoghurt and granola', kcal: 385, protein: 22, fat: 13, carbs: 45, weightGrams: 250 },
    ],
  },
  {
    hour: 13,
    foods: [
      { name: 'Chicken salad', kcal: 540, protein: 46, fat: 28, carbs: 26, weightGrams: 380 },
      { name: 'Lentil soup', kcal: 480, protein: 27, fat: 10, carbs: 70, weightGrams: 500 },
      { name: 'Tuna sandwich', kcal: 520, protein: 34, fat: 20, carbs: 51, weightGrams: 240 },
    ],
  },
  {
    hour: 19,
    foods: [
      { name: 'Salmon with rice', kcal: 780, protein: 48, fat: 28, carbs: 84, weightGrams: 480 },
      {
        name: 'Spaghetti bolognese',
        kcal: 820,
        protein: 42,
        fat: 26,
        carbs: 104,
        weightGrams: 520,
      },
      { name: 'Chickpea curry', kcal: 740, protein: 24, fat: 25, carbs: 105, weightGrams: 550 },
    ],
  },
];

function buildWaterChanges(now: Date): Change[] {
  const settings = {
    id: 'water-settings' as const,
    goal: WATER_GOAL,
    remindersEnabled: false,
    intervalHours: 2,
    quietStart: '22:00',
    quietEnd: '07:00',
    updatedAt: getSampleDay(now, HISTORY_DAY_COUNT).getTimestamp(9),
  };
  const dayChanges = listSampleDays(now, HISTORY_DAY_COUNT).map((day) => {
    const pastGlasses = 5 + Math.floor(Math.sqrt(getPseudoRandom('water', day)) * 5);
    const record = {
      id: day.date,
      date: day.date,
      glasses: day.daysAgo === 0 ? GLASSES_TODAY : pastGlasses,
      goal: WATER_GOAL,
      updatedAt: day.getTimestamp(21),
    };
    return { collection: 'waterDays', record };
  });
  return [{ collection: 'waterSettings', record: settings }, ...dayChanges];
}

function buildWeightChanges(now: Date): Change[] {
  return listSampleDays(now, HISTORY_DAY_COUNT, 1)
    .filter((day) => day.daysAgo === 1 || getPseudoRandom('weighed', day) < 0.3)
    .map((day) => {
      const trendKg =
        LAST_WEIGHT_KG + ((FIRST_WEIGHT_KG - LAST_WEIGHT_KG) * day.daysAgo) / HISTORY_DAY_COUNT;
      const noiseKg = (getPseudoRandom('weight', day) - 0.5) * 0.7;
      const kg = Math.round((trendKg + noiseKg) * 10) / 10;
      const record = { id: day.date, date: day.date, kg, updatedAt: day.getTimestamp(7) };
      return { collection: 'weightEntries', record };
    });
}

/** Today has breakfast and lunch, and room for dinner. */
function buildFoodChanges(now: Date): Change[] {
  return listSampleDays(now, FOOD_DAY_COUNT).flatMap((day) =>
    (day.daysAgo === 0 ? MEALS.slice(0, 2) : MEALS).map(({ hour, foods }) => {
      const record = {
        id: randomUUID(),
        date: day.date,
        source: 'text' as const,
        ...foods[Math.floor(getPseudoRandom(`meal ${hour}`, day) * foods.length)]!,
        createdAt: day.getTimestamp(hour),
        updatedAt: day.getTimestamp(hour),
      };
      return { collection: 'foodEntries', record };
    }),
  );
}

/** The targets are what the app's calculator gives for these inputs. */
function buildNutritionTargetChange(now: Date): Change {
  return {
    collection: 'nutritionTargets',
    record: {
      id: 'nutrition-target',
      sex: 'male',
      age: 34,
      heightCm: 180,
      weightKg: 78,
      activity: 1.375,
      goal: 'lose',
      kcal: 2034,
      proteinG: 140,
      fatG: 70,
      carbsG: 210,
      updatedAt: getSampleDay(now, 1).getTimestamp(9),
    },
  };
}

export function buildWellbeingChanges(now: Date): Change[] {
  return [
    ...buildWaterChanges(now),
    ...buildWeightChanges(now),
    ...buildFoodChanges(now),
    buildNutritionTargetChange(now),
  ];
}
