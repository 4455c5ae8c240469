import { z } from 'zod';
import {
  buildTextSchema,
  iconSchema,
  localDateSchema,
  sphereSchema,
  timeOfDaySchema,
  timestampSchema,
  uuidSchema,
} from './common.validator.js';

const scheduleFields = {
  scheduleType: z.enum(['weekdays', 'interval']),
  weekdays: z.array(z.int().min(0).max(6)).max(7).meta({ description: '0 is Sunday.' }),
  intervalDays: z.int().min(1).max(30),
  startDate: localDateSchema,
};

const scheduleSchema = z.object(scheduleFields).meta({ id: 'Schedule' });

const pauseDateRangeSchema = z
  .object({ startDate: localDateSchema, endDate: localDateSchema.nullable() })
  .meta({
    id: 'PauseDateRange',
    description: 'Inclusive. endDate is null while the habit is archived.',
  });

export const habitSchema = z
  .object({
    id: uuidSchema,
    name: buildTextSchema(1, 40),
    icon: iconSchema,
    colour: z.string().regex(/^#[0-9A-Fa-f]{6}$/),
    ...scheduleFields,
    endDate: localDateSchema.nullable(),
    previousSchedules: z
      .array(scheduleSchema)
      .max(1000)
      .meta({ description: 'Oldest first. Each applies until the next one starts.' }),
    pauseDateRanges: z.array(pauseDateRangeSchema).max(2000),
    reminderTime: timeOfDaySchema.nullable(),
    sphere: z.union([sphereSchema, z.null()]),
    challengeId: uuidSchema.nullable(),
    archived: z.boolean(),
    importedThroughDate: localDateSchema.nullable(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .refine((habit) => habit.scheduleType === 'interval' || habit.weekdays.length > 0, {
    path: ['weekdays'],
    message: 'must not be empty when scheduleType is "weekdays"',
  })
  .meta({ id: 'Habit' });

const habitDayFields = {
  id: z
    .string()
    .regex(/^[0-9a-f-]{36}:\d{4}-\d{2}-\d{2}$/)
    .meta({ description: '`habitId:date`' }),
  habitId: uuidSchema,
  date: localDateSchema,
};

function hasHabitDayId(record: { id: string; habitId: string; date: string }): boolean {
  return record.id === `${record.habitId}:${record.date}`;
}

const HABIT_DAY_ID_ISSUE = { path: ['id'], message: 'must be "habitId:date"' };

export const checkInSchema = z
  .object({
    ...habitDayFields,
    backdated: z.boolean(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .refine(hasHabitDayId, HABIT_DAY_ID_ISSUE)
  .meta({ id: 'CheckIn' });

export const checkInNoteSchema = z
  .object({ ...habitDayFields, text: buildTextSchema(1, 500), updatedAt: timestampSchema })
  .refine(hasHabitDayId, HABIT_DAY_ID_ISSUE)
  .meta({
    id: 'CheckInNote',
    description: 'Separate from its check-in, so that it survives an undo.',
  });

export const habitOrderSchema = z
  .object({
    id: z.literal('habit-order'),
    habitIds: z.array(uuidSchema).max(1000),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'HabitOrder' });

export type Habit = z.infer<typeof habitSchema>;
export type CheckIn = z.infer<typeof checkInSchema>;
