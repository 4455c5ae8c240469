import type { Change, CollectionName } from '@moonlap/api-client';
import { INPUT_LIMITS as LIMITS } from '@moonlap/domain';
import { z } from 'zod';
import {
  buildIntegerSchema,
  buildNumberSchema,
  buildTextSchema,
  dateSchema,
  iconSchema,
  timestampSchema,
} from '../schemas';

const habitDayIdSchema = z.templateLiteral([z.uuid(), ':', dateSchema]);
const sphereHoursSchema = buildIntegerSchema(LIMITS.sphereHours);
const answerSchema = buildTextSchema(LIMITS.reflectionAnswer);
const macroSchema = buildNumberSchema(LIMITS.foodMacroGrams);

/**
 * The id of each collection, and the fields that hold user input. TypeScript already checks the
 * other fields in the app. Parents precede their children.
 */
const FIELDS_BY_COLLECTION: Record<CollectionName, z.ZodRawShape & { id: z.ZodType }> = {
  habits: {
    id: z.uuid(),
    name: buildTextSchema(LIMITS.habitName),
    icon: iconSchema,
    colour: z.string().regex(/^#[0-9a-f]{6}$/i),
    intervalDays: buildIntegerSchema(LIMITS.intervalDays),
    startDate: dateSchema,
  },
  checkIns: { id: habitDayIdSchema, date: dateSchema, createdAt: timestampSchema },
  checkInNotes: { id: habitDayIdSchema, text: buildTextSchema(LIMITS.noteText) },
  habitOrders: { id: z.literal('habit-order'), habitIds: z.array(z.uuid()) },
  sprints: {
    id: z.uuid(),
    startDate: dateSchema,
    planDrive: sphereHoursSchema,
    planFoundation: sphereHoursSchema,
    planJoy: sphereHoursSchema,
    reward: buildTextSchema(LIMITS.sprintStake),
    penalty: buildTextSchema(LIMITS.sprintStake),
  },
  energyLogs: { id: z.uuid(), minutes: buildIntegerSchema(LIMITS.logMinutes) },
  reflections: {
    id: z.uuid(),
    done: answerSchema,
    notDone: answerSchema,
    why: answerSchema,
    change: answerSchema,
  },
  reflectionExports: { id: z.uuid() },
  waterDays: {
    id: dateSchema,
    glasses: buildIntegerSchema(LIMITS.waterGlasses),
    goal: buildIntegerSchema(LIMITS.waterGoal),
  },
  waterSettings: {
    id: z.literal('water-settings'),
    goal: buildIntegerSchema(LIMITS.waterGoal),
    intervalHours: buildIntegerSchema(LIMITS.waterIntervalHours),
  },
  weightEntries: { id: dateSchema, kg: buildNumberSchema(LIMITS.weightKg) },
  nutritionTargets: {
    id: z.literal('nutrition-target'),
    age: buildIntegerSchema(LIMITS.age),
    heightCm: buildIntegerSchema(LIMITS.heightCm),
    weightKg: buildNumberSchema(LIMITS.weightKg),
  },
  foodEntries: {
    id: z.uuid(),
    name: buildTextSchema(LIMITS.foodName),
    kcal: buildIntegerSchema(LIMITS.foodKcal),
    protein: macroSchema,
    fat: macroSchema,
    carbs: macroSchema,
    weightGrams: buildNumberSchema(LIMITS.foodWeightGrams),
  },
  themeChoices: { id: z.literal('theme-choice') },
};

export const COLLECTION_NAMES = Object.keys(FIELDS_BY_COLLECTION) as CollectionName[];

const schemasByCollection = new Map<CollectionName, z.ZodType>();

function getChangeSchema(collection: CollectionName): z.ZodType {
  const fields = FIELDS_BY_COLLECTION[collection];
  const schema =
    schemasByCollection.get(collection) ??
    z.union([
      z.looseObject({ record: z.looseObject({ ...fields, updatedAt: timestampSchema }) }),
      z.looseObject({ tombstone: z.object({ id: fields.id, updatedAt: timestampSchema }) }),
    ]);
  schemasByCollection.set(collection, schema);
  return schema;
}

const entrySchema = z.object({ id: z.string() }).optional();
const addressSchema = z.object({
  collection: z.enum(COLLECTION_NAMES),
  record: entrySchema,
  tombstone: entrySchema,
});

/** Returns the row that `input` names, even when the rest of it is invalid. */
export function parseAddress(input: unknown): { collection: CollectionName; id: string } | null {
  const address = addressSchema.safeParse(input).data;
  const entry = address?.record ?? address?.tombstone;
  return address && entry ? { collection: address.collection, id: entry.id } : null;
}

/** Returns the change with its text trimmed, or null when it is invalid. */
export function parseChange(input: unknown): Change | null {
  const address = parseAddress(input);
  const result = address && getChangeSchema(address.collection).safeParse(input);
  return result?.success ? (result.data as Change) : null;
}
