import type { CollectionName, RecordOf } from '@moonlap/api-client';
import { z } from 'zod';
import { getTextLength, INPUT_LIMITS, isInRange, normaliseText, type Range } from '../../common';
import { getCheckInId, HABIT_ORDER_ID } from '../../habits';
import { SPHERES, SPRINT_TOTAL_HOURS } from '../../sprints';
import { isStorableDate } from '../csv/dateReadings';
import { MAX_CODE_UNITS_PER_GRAPHEME, MAX_PAUSE_COUNT, MAX_SCHEDULE_COUNT } from '../recordLimits';

export type RecordSchemas = { [Name in CollectionName]: z.ZodType<RecordOf<Name>> };

function buildText(range: Range): z.ZodType<string> {
  return z
    .string()
    .overwrite(normaliseText)
    .max(range.max * MAX_CODE_UNITS_PER_GRAPHEME, { abort: true })
    .refine((text) => isInRange(getTextLength(text), range));
}

function buildNumber({ min, max }: Range): z.ZodNumber {
  return z.number().min(min).max(max);
}

function buildInteger(range: Range): z.ZodNumber {
  return buildNumber(range).int();
}

/**
 * Returns schemas that accept the records that the server accepts; a test compares the two. They
 * are built on demand, because only an import needs them.
 */
export function buildRecordSchemas(): RecordSchemas {
  const id = z.uuid().lowercase();
  const date = z.string().refine(isStorableDate);
  const timestamp = z.iso.datetime({ precision: 3 }).regex(/^(19|20|21)/);
  const timeOfDay = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
  const sphere = z.enum(SPHERES);
  const timestamps = { createdAt: timestamp, updatedAt: timestamp };
  const habitDay = { id: z.string(), habitId: id, date, updatedAt: timestamp };
  const day = { id: date, date, updatedAt: timestamp };
  const schedule = z.object({
    scheduleType: z.enum(['weekdays', 'interval']),
    weekdays: z.array(buildInteger({ min: 0, max: 6 })).max(7),
    intervalDays: buildInteger(INPUT_LIMITS.intervalDays),
    startDate: date,
  });
  const plannedHours = buildInteger(INPUT_LIMITS.sphereHours);
  const answer = buildText(INPUT_LIMITS.reflectionAnswer);
  const macroGrams = buildNumber(INPUT_LIMITS.foodMacroGrams);
  const waterGoal = buildInteger(INPUT_LIMITS.waterGoal);
  const weightKg = buildNumber(INPUT_LIMITS.weightKg);
  const kcal = buildInteger(INPUT_LIMITS.foodKcal);

  const hasHabitDayId = (record: { id: string; habitId: string; date: string }): boolean =>
    record.id === getCheckInId(record.habitId, record.date);
  const hasDateId = (record: { id: string; date: string }): boolean => record.id === record.date;
  const idIssue = { path: ['id'] };

  return {
    habits: z
      .object({
        id,
        name: buildText(INPUT_LIMITS.habitName),
        icon: buildText({ min: 1, max: 1 }),
        colour: z.string().regex(/^#[0-9A-Fa-f]{6}$/),
        ...schedule.shape,
        endDate: date.nullable(),
        previousSchedules: z.array(schedule).max(MAX_SCHEDULE_COUNT),
        pauseDateRanges: z
          .array(z.object({ startDate: date, endDate: date.nullable() }))
          .max(MAX_PAUSE_COUNT),
        reminderTime: timeOfDay.nullable(),
        sphere: sphere.nullable(),
        challengeId: id.nullable(),
        archived: z.boolean(),
        importedThroughDate: date.nullable(),
        ...timestamps,
      })
      .refine((habit) => habit.scheduleType === 'interval' || habit.weekdays.length > 0, {
        path: ['weekdays'],
      }),
    checkIns: z
      .object({ ...habitDay, backdated: z.boolean(), createdAt: timestamp })
      .refine(hasHabitDayId, idIssue),
    checkInNotes: z
      .object({ ...habitDay, text: buildText(INPUT_LIMITS.noteText) })
      .refine(hasHabitDayId, idIssue),
    habitOrders: z.object({
      id: z.literal(HABIT_ORDER_ID),
      habitIds: z.array(id).max(1000),
      updatedAt: timestamp,
    }),
    sprints: z
      .object({
        id,
        startDate: date,
        planDrive: plannedHours,
        planFoundation: plannedHours,
        planJoy: plannedHours,
        reward: buildText(INPUT_LIMITS.sprintStake),
        penalty: buildText(INPUT_LIMITS.sprintStake),
        status: z.enum(['action', 'reflection', 'completed', 'quit', 'superseded']),
        endedAt: timestamp.nullable(),
        ...timestamps,
      })
      .refine((plan) => plan.planDrive + plan.planFoundation + plan.planJoy === SPRINT_TOTAL_HOURS),
    energyLogs: z.object({
      id,
      sprintId: id,
      sphere,
      minutes: buildInteger(INPUT_LIMITS.logMinutes),
      date,
      ...timestamps,
    }),
    reflections: z.object({
      id,
      done: answer,
      notDone: answer,
      why: answer,
      change: answer,
      updatedAt: timestamp,
    }),
    reflectionExports: z.object({ id, pdfCreatedAt: timestamp, updatedAt: timestamp }),
    waterDays: z
      .object({ ...day, glasses: buildInteger(INPUT_LIMITS.waterGlasses), goal: waterGoal })
      .refine(hasDateId, idIssue),
    waterSettings: z.object({
      id: z.literal('water-settings'),
      goal: waterGoal,
      remindersEnabled: z.boolean(),
      intervalHours: buildInteger(INPUT_LIMITS.waterIntervalHours),
      quietStart: timeOfDay,
      quietEnd: timeOfDay,
      updatedAt: timestamp,
    }),
    weightEntries: z.object({ ...day, kg: weightKg }).refine(hasDateId, idIssue),
    nutritionTargets: z.object({
      id: z.literal('nutrition-target'),
      sex: z.enum(['male', 'female']),
      age: buildInteger(INPUT_LIMITS.age),
      heightCm: buildInteger(INPUT_LIMITS.heightCm),
      weightKg,
      activity: z.literal([1.2, 1.375, 1.55, 1.725, 1.9]),
      goal: z.enum(['lose', 'keep', 'gain']),
      kcal,
      proteinG: macroGrams.int(),
      fatG: macroGrams.int(),
      carbsG: macroGrams.int(),
      updatedAt: timestamp,
    }),
    foodEntries: z.object({
      id,
      date,
      source: z.enum(['photo', 'text']),
      name: buildText(INPUT_LIMITS.foodName),
      kcal,
      protein: macroGrams,
      fat: macroGrams,
      carbs: macroGrams,
      weightGrams: buildNumber(INPUT_LIMITS.foodWeightGrams),
      ...timestamps,
    }),
    themeChoices: z.object({
      id: z.literal('theme-choice'),
      themeId: z.enum(['system', 'light', 'dark', 'katana', 'winter', 'halloween']),
      updatedAt: timestamp,
    }),
  };
}
