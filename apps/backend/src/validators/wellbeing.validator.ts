import { z } from 'zod';
import {
  buildTextSchema,
  localDateSchema,
  timeOfDaySchema,
  timestampSchema,
  uuidSchema,
} from './common.validator.js';

const waterGoalSchema = z.int().min(1).max(20);
const weightKgSchema = z.number().min(20).max(400);
const macroGramsSchema = z.number().min(0).max(5000);

function hasDateId(record: { id: string; date: string }): boolean {
  return record.id === record.date;
}

const DATE_ID_ISSUE = { path: ['id'], message: 'must equal date' };

export const waterDaySchema = z
  .object({
    id: localDateSchema,
    date: localDateSchema,
    glasses: z.int().min(0).max(50),
    goal: waterGoalSchema,
    updatedAt: timestampSchema,
  })
  .refine(hasDateId, DATE_ID_ISSUE)
  .meta({ id: 'WaterDay' });

export const waterSettingsSchema = z
  .object({
    id: z.literal('water-settings'),
    goal: waterGoalSchema,
    remindersEnabled: z.boolean(),
    intervalHours: z.int().min(1).max(12),
    quietStart: timeOfDaySchema,
    quietEnd: timeOfDaySchema,
    updatedAt: timestampSchema,
  })
  .meta({ id: 'WaterSettings' });

export const weightEntrySchema = z
  .object({
    id: localDateSchema,
    date: localDateSchema,
    kg: weightKgSchema,
    updatedAt: timestampSchema,
  })
  .refine(hasDateId, DATE_ID_ISSUE)
  .meta({ id: 'WeightEntry' });

export const nutritionTargetSchema = z
  .object({
    id: z.literal('nutrition-target'),
    sex: z.enum(['male', 'female']),
    age: z.int().min(13).max(120),
    heightCm: z.int().min(100).max(250),
    weightKg: weightKgSchema,
    activity: z.union([
      z.literal(1.2),
      z.literal(1.375),
      z.literal(1.55),
      z.literal(1.725),
      z.literal(1.9),
    ]),
    goal: z.enum(['lose', 'keep', 'gain']),
    kcal: z.int().min(0).max(20000),
    proteinG: z.int().min(0).max(5000),
    fatG: z.int().min(0).max(5000),
    carbsG: z.int().min(0).max(5000),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'NutritionTarget' });

export const foodFields = {
  name: buildTextSchema(1, 80),
  kcal: z.int().min(0).max(20000),
  protein: macroGramsSchema,
  fat: macroGramsSchema,
  carbs: macroGramsSchema,
  weightGrams: z.number().min(1).max(10000),
};

export const foodEntrySchema = z
  .object({
    id: uuidSchema,
    date: localDateSchema,
    source: z.enum(['photo', 'text']),
    ...foodFields,
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .meta({ id: 'FoodEntry' });
