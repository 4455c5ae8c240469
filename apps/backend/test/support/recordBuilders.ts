import { randomUUID } from 'node:crypto';
import type { z } from 'zod';
import type { CheckIn, Habit } from '../../src/validators/habit.validator.js';
import type { Sprint } from '../../src/validators/sprint.validator.js';
import type { Change, CollectionName, recordSchemas } from '../../src/validators/sync.validator.js';

type RecordOf<Name extends CollectionName> = z.infer<(typeof recordSchemas)[Name]>;

/** The date and time at which the test clock starts. */
export const TODAY = '2027-01-10';
export const NOW = '2027-01-10T12:00:00.000Z';

export function buildChange<Name extends CollectionName>(
  collection: Name,
  record: RecordOf<Name>,
): Change {
  return { collection, record };
}

export function buildTombstone(collection: CollectionName, id: string, updatedAt = NOW): Change {
  return { collection, tombstone: { id, updatedAt } };
}

export function buildHabit(overrides: Partial<Habit> = {}): Habit {
  const createdAt = overrides.createdAt ?? '2026-12-01T08:00:00.000Z';
  return {
    id: randomUUID(),
    name: 'Read',
    icon: '📚',
    colour: '#6C63FF',
    scheduleType: 'weekdays',
    weekdays: [0, 1, 2, 3, 4, 5, 6],
    intervalDays: 1,
    startDate: '2026-12-01',
    endDate: null,
    previousSchedules: [],
    pauseDateRanges: [],
    reminderTime: null,
    sphere: null,
    challengeId: null,
    archived: false,
    importedThroughDate: null,
    createdAt,
    updatedAt: createdAt,
    ...overrides,
  };
}

/** Returns habits created a minute apart, oldest first. */
export function buildHabits(count: number): Habit[] {
  return Array.from({ length: count }, (_, index) =>
    buildHabit({ createdAt: new Date(Date.UTC(2026, 11, 1, 0, index)).toISOString() }),
  );
}

/** Returns a check-in that was made at noon UTC on its date, unless `overrides` says otherwise. */
export function buildCheckIn(
  habit: Pick<Habit, 'id'>,
  date = TODAY,
  overrides: Partial<CheckIn> = {},
): CheckIn {
  const createdAt = overrides.createdAt ?? `${date}T12:00:00.000Z`;
  const id = `${habit.id}:${date}`;
  return {
    id,
    habitId: habit.id,
    date,
    backdated: false,
    createdAt,
    updatedAt: createdAt,
    ...overrides,
  };
}

export function buildNote(habit: Habit, text: string, date = TODAY): RecordOf<'checkInNotes'> {
  return { id: `${habit.id}:${date}`, habitId: habit.id, date, text, updatedAt: NOW };
}

export function buildSprint(overrides: Partial<Sprint> = {}): Sprint {
  const createdAt = overrides.createdAt ?? '2027-01-01T08:00:00.000Z';
  return {
    id: randomUUID(),
    startDate: '2027-01-01',
    planDrive: 12,
    planFoundation: 10,
    planJoy: 8,
    reward: 'A day at the sea',
    penalty: 'No coffee for a week',
    status: 'action',
    endedAt: null,
    createdAt,
    updatedAt: createdAt,
    ...overrides,
  };
}

export function buildEnergyLog(sprint: Sprint, date = TODAY): RecordOf<'energyLogs'> {
  const timestamps = { createdAt: NOW, updatedAt: NOW };
  return { id: randomUUID(), sprintId: sprint.id, sphere: 'joy', minutes: 45, date, ...timestamps };
}

export function buildReflection(sprint: Sprint, answer = 'Ran daily'): RecordOf<'reflections'> {
  return {
    id: sprint.id,
    done: answer,
    notDone: answer,
    why: answer,
    change: answer,
    updatedAt: NOW,
  };
}

export function buildWaterDay(
  glasses: number,
  updatedAt = NOW,
  date = TODAY,
): RecordOf<'waterDays'> {
  return { id: date, date, glasses, goal: 8, updatedAt };
}

export function buildWeightEntry(date = TODAY): RecordOf<'weightEntries'> {
  return { id: date, date, kg: 93.55, updatedAt: NOW };
}

export function buildFoodEntry(date = TODAY): RecordOf<'foodEntries'> {
  const food = {
    name: 'Omelette',
    kcal: 310,
    protein: 21.3,
    fat: 24.1,
    carbs: 0.1,
    weightGrams: 180,
  };
  return { id: randomUUID(), date, source: 'text', ...food, createdAt: NOW, updatedAt: NOW };
}

/** Returns one valid change for each collection, parents first. */
export function buildOneOfEach(): Change[] {
  const habit = buildHabit({
    previousSchedules: [
      { scheduleType: 'interval', weekdays: [], intervalDays: 3, startDate: '2026-11-01' },
    ],
    pauseDateRanges: [{ startDate: '2026-12-24', endDate: '2026-12-26' }],
    reminderTime: '07:30',
    sphere: 'drive',
  });
  const sprint = buildSprint();
  return [
    buildChange('habits', habit),
    buildChange('checkIns', buildCheckIn(habit)),
    buildChange('checkInNotes', buildNote(habit, 'Two chapters')),
    buildChange('habitOrders', { id: 'habit-order', habitIds: [habit.id], updatedAt: NOW }),
    buildChange('sprints', sprint),
    buildChange('energyLogs', buildEnergyLog(sprint)),
    buildChange('reflections', buildReflection(sprint)),
    buildChange('reflectionExports', { id: sprint.id, pdfCreatedAt: NOW, updatedAt: NOW }),
    buildChange('waterDays', buildWaterDay(6)),
    buildChange('waterSettings', {
      id: 'water-settings',
      goal: 8,
      remindersEnabled: true,
      intervalHours: 2,
      quietStart: '22:00',
      quietEnd: '07:00',
      updatedAt: NOW,
    }),
    buildChange('weightEntries', buildWeightEntry()),
    buildChange('nutritionTargets', {
      id: 'nutrition-target',
      sex: 'male',
      age: 30,
      heightCm: 180,
      weightKg: 80,
      activity: 1.55,
      goal: 'keep',
      kcal: 2759,
      proteinG: 144,
      fatG: 72,
      carbsG: 384,
      updatedAt: NOW,
    }),
    buildChange('foodEntries', buildFoodEntry()),
    buildChange('themeChoices', { id: 'theme-choice', themeId: 'katana', updatedAt: NOW }),
  ];
}
