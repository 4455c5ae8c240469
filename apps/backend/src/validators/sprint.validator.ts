import { z } from 'zod';
import {
  buildTextSchema,
  localDateSchema,
  sphereSchema,
  timestampSchema,
  uuidSchema,
} from './common.validator.js';

const SPRINT_TOTAL_HOURS = 30;
const plannedHoursSchema = z
  .int()
  .min(1)
  .max(SPRINT_TOTAL_HOURS - 2);
const answerSchema = buildTextSchema(0, 5000);
const sprintIdSchema = uuidSchema.meta({ description: "The sprint's id." });

export const sprintSchema = z
  .object({
    id: uuidSchema,
    startDate: localDateSchema,
    planDrive: plannedHoursSchema,
    planFoundation: plannedHoursSchema,
    planJoy: plannedHoursSchema,
    reward: buildTextSchema(1, 200),
    penalty: buildTextSchema(1, 200),
    status: z.enum(['action', 'reflection', 'completed', 'quit', 'superseded']),
    endedAt: timestampSchema.nullable(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .refine(
    (sprint) => sprint.planDrive + sprint.planFoundation + sprint.planJoy === SPRINT_TOTAL_HOURS,
    `planDrive, planFoundation and planJoy must total ${SPRINT_TOTAL_HOURS}`,
  )
  .meta({ id: 'Sprint' });

export const energyLogSchema = z
  .object({
    id: uuidSchema,
    sprintId: uuidSchema,
    sphere: sphereSchema,
    minutes: z.int().min(5).max(600),
    date: localDateSchema,
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .meta({ id: 'EnergyLog' });

export const reflectionSchema = z
  .object({
    id: sprintIdSchema,
    done: answerSchema,
    notDone: answerSchema,
    why: answerSchema,
    change: answerSchema,
    updatedAt: timestampSchema,
  })
  .meta({ id: 'Reflection' });

export const reflectionExportSchema = z
  .object({ id: sprintIdSchema, pdfCreatedAt: timestampSchema, updatedAt: timestampSchema })
  .meta({
    id: 'ReflectionExport',
    description:
      'Separate from the answers, so that an export on a stale device cannot overwrite them.',
  });

export type Sprint = z.infer<typeof sprintSchema>;
