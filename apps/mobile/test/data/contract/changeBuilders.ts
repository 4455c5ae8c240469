import { randomUUID } from 'node:crypto';
import type { Change, CheckIn, CollectionName, Habit, Sprint } from '@moonlap/api-client';
import { buildCheckIn, buildHabit } from '../../../../../packages/domain/test/builders/habits';
import { addMinutes, NOW, TODAY } from './contractContext';

type ChangeOf<Name extends CollectionName> = Extract<Change, { collection: Name; record: unknown }>;

const STAMPS = { createdAt: NOW, updatedAt: NOW };

export function buildHabitChange(overrides: Partial<Habit> = {}): ChangeOf<'habits'> {
  return {
    collection: 'habits',
    record: buildHabit({ id: randomUUID(), ...STAMPS, ...overrides }),
  };
}

/** Returns `count` habits, created a minute apart before `NOW`. */
export function buildHabitChanges(count: number): ChangeOf<'habits'>[] {
  return Array.from({ length: count }, (_, index) =>
    buildHabitChange({ createdAt: addMinutes(NOW, index - count) }),
  );
}

export function buildCheckInChange(
  habit: ChangeOf<'habits'>,
  overrides: Partial<CheckIn> = {},
): ChangeOf<'checkIns'> {
  const record = buildCheckIn({ habitId: habit.record.id, date: TODAY, ...STAMPS, ...overrides });
  return { collection: 'checkIns', record };
}

export function buildSprintChange(overrides: Partial<Sprint> = {}): ChangeOf<'sprints'> {
  const record: Sprint = {
    id: randomUUID(),
    startDate: TODAY,
    planDrive: 12,
    planFoundation: 10,
    planJoy: 8,
    reward: 'A weekend away',
    penalty: 'No coffee for a week',
    status: 'action',
    endedAt: null,
    ...STAMPS,
    ...overrides,
  };
  return { collection: 'sprints', record };
}

/** Returns `change` with `fields` applied, stamped a minute later unless `fields` has a stamp. */
export function editChange<Edited extends ChangeOf<CollectionName>>(
  change: Edited,
  fields: Partial<Edited['record']>,
): Edited {
  const updatedAt = addMinutes(change.record.updatedAt, 1);
  return { ...change, record: { ...change.record, updatedAt, ...fields } };
}

export function buildTombstone(
  { collection, record }: ChangeOf<CollectionName>,
  updatedAt: string = addMinutes(record.updatedAt, 1),
): Change {
  return { collection, tombstone: { id: record.id, updatedAt } };
}

/** Returns one record of every collection, parents first. */
export function buildChangeOfEveryCollection(): Change[] {
  const habit = buildHabitChange({ name: 'Читать 📚 <b> =1+1' });
  const checkIn = buildCheckInChange(habit);
  const sprint = buildSprintChange();
  const sprintId = sprint.record.id;
  const updatedAt = NOW;
  const day = { id: TODAY, date: TODAY, updatedAt };
  const changes: { [Name in CollectionName]: ChangeOf<Name>['record'] } = {
    habits: habit.record,
    checkIns: checkIn.record,
    checkInNotes: { ...day, id: checkIn.record.id, habitId: habit.record.id, text: 'Chapter 3' },
    habitOrders: { id: 'habit-order', habitIds: [habit.record.id], updatedAt },
    sprints: sprint.record,
    energyLogs: { ...day, ...STAMPS, id: randomUUID(), sprintId, sphere: 'joy', minutes: 45 },
    reflections: { id: sprintId, done: 'Ran', notDone: '', why: '', change: '', updatedAt },
    reflectionExports: { id: sprintId, pdfCreatedAt: NOW, updatedAt },
    waterDays: { ...day, glasses: 5, goal: 8 },
    waterSettings: {
      id: 'water-settings',
      goal: 8,
      remindersEnabled: true,
      intervalHours: 2,
      quietStart: '22:00',
      quietEnd: '07:00',
      updatedAt,
    },
    weightEntries: { ...day, kg: 93.5 },
    nutritionTargets: {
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
      updatedAt,
    },
    foodEntries: {
      ...day,
      ...STAMPS,
      id: randomUUID(),
      source: 'text',
      name: 'Egg, boiled',
      kcal: 155,
      protein: 12.6,
      fat: 10.6,
      carbs: 1.1,
      weightGrams: 100,
    },
    themeChoices: { id: 'theme-choice', themeId: 'dark', updatedAt },
  };
  return Object.entries(changes).map(([collection, record]) => ({ collection, record }) as Change);
}
