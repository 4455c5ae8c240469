import { z } from 'zod';
import { localDateSchema, timestampSchema } from './common.validator.js';
import {
  checkInNoteSchema,
  checkInSchema,
  habitOrderSchema,
  habitSchema,
} from './habit.validator.js';
import {
  energyLogSchema,
  reflectionExportSchema,
  reflectionSchema,
  sprintSchema,
} from './sprint.validator.js';
import { themeChoiceSchema } from './theme.validator.js';
import {
  foodEntrySchema,
  nutritionTargetSchema,
  waterDaySchema,
  waterSettingsSchema,
  weightEntrySchema,
} from './wellbeing.validator.js';

export const MAX_PUSH_CHANGE_COUNT = 500;

export const recordSchemas = {
  habits: habitSchema,
  checkIns: checkInSchema,
  checkInNotes: checkInNoteSchema,
  habitOrders: habitOrderSchema,
  sprints: sprintSchema,
  energyLogs: energyLogSchema,
  reflections: reflectionSchema,
  reflectionExports: reflectionExportSchema,
  waterDays: waterDaySchema,
  waterSettings: waterSettingsSchema,
  weightEntries: weightEntrySchema,
  nutritionTargets: nutritionTargetSchema,
  foodEntries: foodEntrySchema,
  themeChoices: themeChoiceSchema,
};

export type CollectionName = keyof typeof recordSchemas;

export const collectionNameSchema = z
  .enum(Object.keys(recordSchemas) as CollectionName[])
  .meta({ id: 'CollectionName' });

export const tombstoneSchema = z
  .object({ id: z.string().min(1).max(47), updatedAt: timestampSchema })
  .meta({ id: 'Tombstone' });

const changeSchema = z
  .union([
    ...Object.entries(recordSchemas).map(([collection, record]) =>
      z.object({ collection: z.literal(collection), record }),
    ),
    z.object({ collection: collectionNameSchema, tombstone: tombstoneSchema }),
  ])
  .meta({ id: 'Change' });

export const pushRequestSchema = z
  .object({ today: localDateSchema, changes: z.array(changeSchema).max(MAX_PUSH_CHANGE_COUNT) })
  .meta({ id: 'PushRequest' });

/** What the route checks. The changes are validated one by one, so that a bad one blocks no other. */
export const pushEnvelopeSchema = z.object({
  today: localDateSchema,
  changes: z.array(z.unknown()).max(MAX_PUSH_CHANGE_COUNT),
});

const changeCodeSchema = z
  .enum([
    'invalid_change',
    'future_date',
    'backdating_requires_premium',
    'backdating_too_old',
    'habit_read_only',
    'habit_deleted',
    'parent_missing',
    'quota_exceeded',
    'habit_archived_by_limit',
    'sprint_superseded',
  ])
  .meta({ id: 'ChangeCode' });

const changeResultSchema = z
  .object({
    index: z.int().meta({ description: "The change's index in the request." }),
    outcome: z.enum(['stale', 'adjusted', 'rejected']),
    code: changeCodeSchema.optional(),
    /** Absent when the server holds no such record. */
    stored: changeSchema.optional(),
  })
  .meta({ id: 'ChangeResult' });

export const pushResponseSchema = z
  .object({
    results: z
      .array(changeResultSchema)
      .meta({ description: 'Lists only the changes that were not stored as sent.' }),
  })
  .meta({ id: 'PushResponse' });

export const pullQuerySchema = z.object({ cursor: z.coerce.number().int().min(0).default(0) });

export const pullResponseSchema = z
  .object({
    changes: z.array(changeSchema),
    cursor: z.int(),
    latestCursor: z.int().meta({ description: 'More pages follow while cursor is below it.' }),
  })
  .meta({ id: 'PullResponse' });

export type PushEnvelope = z.infer<typeof pushEnvelopeSchema>;
export type Change = z.infer<typeof changeSchema>;
export type ChangeCode = z.infer<typeof changeCodeSchema>;
export type ChangeResult = z.infer<typeof changeResultSchema>;
export type PushResponse = z.infer<typeof pushResponseSchema>;
export type PullResponse = z.infer<typeof pullResponseSchema>;
