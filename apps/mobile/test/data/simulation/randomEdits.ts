import type { CollectionName, RecordOf } from '@moonlap/api-client';
import { addDays, createCheckIn, getCheckInId, getLocalDate } from '@moonlap/domain';
import type { RecordDraft, RecordStore } from '../../../src/store/recordStore';
import {
  buildFoodEntry,
  buildHabit,
  buildReflection,
  buildSprint,
} from '../support/recordBuilders';
import type { SeededRandom } from './seededRandom';

/** The last two fall in partitions that load after launch. */
const DAY_OFFSETS = [0, 0, 0, -1, -200, -201];
const DELETION_PERCENTAGE = 20;

const COLLECTION_WEIGHTS: Record<CollectionName, number> = {
  habits: 8,
  checkIns: 8,
  checkInNotes: 2,
  habitOrders: 1,
  sprints: 3,
  energyLogs: 2,
  reflections: 2,
  reflectionExports: 1,
  waterDays: 4,
  waterSettings: 1,
  weightEntries: 2,
  nutritionTargets: 1,
  foodEntries: 3,
  themeChoices: 1,
};

export interface RandomEdit {
  collection: CollectionName;
  id: string;
  /** Null for a deletion. */
  record: RecordDraft<CollectionName> | null;
}

/** Each builder returns a new or changed record, or undefined when it needs a missing parent. */
function createDraftBuilders(random: SeededRandom, records: RecordStore, now: Date) {
  const today = getLocalDate(now);
  const createdAt = now.toISOString();
  const date = addDays(today, random.pickItem(DAY_OFFSETS)!);
  const text = `Читать 📚 ${random.getInteger(0, 9999)}`;
  const newId = random.getUuid();

  function pickRecord<Name extends CollectionName>(collection: Name): RecordOf<Name> | undefined {
    const candidates = [...records.getRecords(collection)];
    return random.pickItem(candidates.sort((first, second) => first.id.localeCompare(second.id)));
  }

  const isNew = random.getBoolean();
  const habit = pickRecord('habits');
  const sprint = pickRecord('sprints');

  return {
    habits: () =>
      habit && !isNew
        ? { ...habit, name: text, archived: random.getBoolean(30) }
        : buildHabit({ id: newId, name: text, startDate: today, createdAt }),
    checkIns: () => habit && createCheckIn(habit.id, date, { today, now }),
    checkInNotes: () =>
      habit && { id: getCheckInId(habit.id, date), habitId: habit.id, date, text },
    habitOrders: () => ({ id: 'habit-order', habitIds: habit ? [habit.id] : [] }),
    sprints: () =>
      sprint && !isNew
        ? {
            ...sprint,
            reward: text,
            ...(random.getBoolean() && { status: 'quit', endedAt: createdAt }),
          }
        : buildSprint({ id: newId, startDate: today, createdAt }),
    energyLogs: () =>
      sprint && {
        id: newId,
        sprintId: sprint.id,
        sphere: 'joy',
        createdAt,
        ...(!isNew && pickRecord('energyLogs')),
        date,
        minutes: random.getInteger(5, 600),
      },
    reflections: () => sprint && buildReflection(sprint, { why: text }),
    reflectionExports: () => sprint && { id: sprint.id, pdfCreatedAt: createdAt },
    waterDays: () => ({ id: date, date, glasses: random.getInteger(0, 50), goal: 8 }),
    waterSettings: () => ({
      id: 'water-settings',
      goal: random.getInteger(1, 20),
      remindersEnabled: true,
      intervalHours: 2,
      quietStart: '22:00',
      quietEnd: '07:00',
    }),
    // A tenth of these weights is above the valid range.
    weightEntries: () => ({ id: date, date, kg: random.getInteger(20, 440) }),
    nutritionTargets: () => ({
      id: 'nutrition-target',
      sex: 'female',
      age: random.getInteger(13, 120),
      heightCm: 170,
      weightKg: 62.5,
      activity: 1.375,
      goal: 'keep',
      kcal: 1900,
      proteinG: 112,
      fatG: 56,
      carbsG: 237,
    }),
    foodEntries: () => ({
      ...buildFoodEntry(0, date),
      id: newId,
      ...(!isNew && pickRecord('foodEntries')),
      date,
      name: text,
    }),
    themeChoices: () => ({
      id: 'theme-choice',
      themeId: random.pickItem(['light', 'dark', 'katana'] as const)!,
    }),
  } satisfies Record<CollectionName, () => unknown>;
}

export function generateRandomEdit(
  random: SeededRandom,
  records: RecordStore,
  now: Date,
): RandomEdit {
  const collection = random.pickWeighted(COLLECTION_WEIGHTS);
  const record = createDraftBuilders(random, records, now)[collection]();
  if (!record) {
    return generateRandomEdit(random, records, now);
  }
  const isDeletion = random.getBoolean(DELETION_PERCENTAGE);
  return { collection, id: record.id, record: isDeletion ? null : record };
}
