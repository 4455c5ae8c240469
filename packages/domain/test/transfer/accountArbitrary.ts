import fc from 'fast-check';
import { addDays, getTextLength, normaliseText } from '../../src/common';
import type { RecordLists } from '../../src/transfer';
import { TODAY } from './support';

const id = fc.uuid({ version: 4 });
const date = fc.integer({ min: -2000, max: 0 }).map((offset) => addDays(TODAY, offset));
const timestamp = fc
  .date({ min: new Date('2020-01-01'), max: new Date('2027-01-12'), noInvalidDate: true })
  .map((instant) => instant.toISOString());
const timestamps = { createdAt: timestamp, updatedAt: timestamp };
const timeOfDay = fc.constantFrom('00:00', '07:30', '23:59');
const sphere = fc.constantFrom('drive', 'foundation', 'joy');
const text = fc
  .oneof(
    fc.string({ unit: 'grapheme', maxLength: 40 }),
    fc.constantFrom('Читать 📚', '<b>', '=1+1', '"a",\r\nb;\\'),
  )
  .map(normaliseText)
  .filter((value) => getTextLength(value) > 0);
const schedule = {
  scheduleType: fc.constantFrom('weekdays', 'interval'),
  weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
  intervalDays: fc.integer({ min: 1, max: 30 }),
  startDate: date,
};

function buildRecord(fields) {
  return fc.record<any>(fields, { noNullPrototype: true });
}

function buildInteger(min: number, max: number) {
  return fc.integer({ min, max });
}

function buildDecimal(min: number, max: number) {
  return fc.double({ min, max, noNaN: true });
}

function buildList(fields, key = 'id', maxLength = 5) {
  return fc.uniqueArray(buildRecord(fields), { selector: (record) => record[key], maxLength });
}

function buildSingleton(recordId: string, fields) {
  return buildList({ id: fc.constant(recordId), ...fields, updatedAt: timestamp }, 'id', 1);
}

function buildDayList(fields) {
  return buildList({ date, ...fields, updatedAt: timestamp }, 'date').map((records) =>
    records.map((record) => ({ id: record.date, ...record })),
  );
}

const habitsWithChildren = buildList({
  id,
  name: text,
  icon: fc.constantFrom('📚', '🏋️', '👨‍💻'),
  colour: fc.stringMatching(/^#[0-9A-F]{6}$/),
  ...schedule,
  endDate: fc.option(date),
  previousSchedules: fc.array(buildRecord(schedule), { maxLength: 2 }),
  pauseDateRanges: fc.array(buildRecord({ startDate: date, endDate: date }), { maxLength: 2 }),
  reminderTime: fc.option(timeOfDay),
  sphere: fc.option(sphere),
  challengeId: fc.option(id),
  archived: fc.boolean(),
  importedThroughDate: fc.option(date),
  ...timestamps,
  checkIns: buildList({ date, backdated: fc.boolean(), ...timestamps }, 'date', 20),
  notes: buildList({ date, text, updatedAt: timestamp }, 'date'),
});

const sprintsWithChildren = buildList({
  id,
  startDate: date,
  planDrive: buildInteger(1, 14),
  planFoundation: buildInteger(1, 14),
  reward: text,
  penalty: text,
  status: fc.constantFrom('completed', 'quit', 'superseded'),
  endedAt: timestamp,
  ...timestamps,
  isRunning: fc.boolean(),
  logs: buildList({ id, sphere, minutes: buildInteger(5, 600), date, ...timestamps }),
  answers: buildRecord({ done: text, notDone: text, why: fc.constant(''), change: text }),
});

function splitHabits(habits) {
  const listChildren = (name: string) =>
    habits.flatMap(({ id: habitId, [name]: children }) =>
      children.map((child) => ({ id: `${habitId}:${child.date}`, habitId, ...child })),
    );
  const archivePause = { startDate: TODAY, endDate: null };
  return {
    habits: habits.map(({ checkIns: _checkIns, notes: _notes, ...habit }) => ({
      ...habit,
      pauseDateRanges: [...habit.pauseDateRanges, ...(habit.archived ? [archivePause] : [])],
    })),
    checkIns: listChildren('checkIns'),
    checkInNotes: listChildren('notes'),
  };
}

function splitSprints(sprints) {
  return {
    sprints: sprints.map(({ isRunning, logs: _logs, answers: _answers, ...sprint }, index) => ({
      ...sprint,
      planJoy: 30 - sprint.planDrive - sprint.planFoundation,
      ...(isRunning && index === 0 && { status: 'action', endedAt: null }),
    })),
    energyLogs: sprints.flatMap(({ id, logs }) => logs.map((log) => ({ ...log, sprintId: id }))),
    reflections: sprints.map(({ id, answers, updatedAt }) => ({ id, ...answers, updatedAt })),
    reflectionExports: sprints.map(({ id, updatedAt }) => ({
      id,
      pdfCreatedAt: updatedAt,
      updatedAt,
    })),
  };
}

const otherCollections = buildRecord({
  habitOrders: buildSingleton('habit-order', { habitIds: fc.array(id, { maxLength: 3 }) }),
  waterDays: buildDayList({ glasses: buildInteger(0, 50), goal: buildInteger(1, 20) }),
  waterSettings: buildSingleton('water-settings', {
    goal: buildInteger(1, 20),
    remindersEnabled: fc.boolean(),
    intervalHours: buildInteger(1, 12),
    quietStart: timeOfDay,
    quietEnd: timeOfDay,
  }),
  weightEntries: buildDayList({ kg: buildDecimal(20, 400) }),
  nutritionTargets: buildSingleton('nutrition-target', {
    sex: fc.constantFrom('male', 'female'),
    age: buildInteger(13, 120),
    heightCm: buildInteger(100, 250),
    weightKg: buildDecimal(20, 400),
    activity: fc.constantFrom(1.2, 1.375, 1.55, 1.725, 1.9),
    goal: fc.constantFrom('lose', 'keep', 'gain'),
    kcal: buildInteger(0, 20_000),
    proteinG: buildInteger(0, 5000),
    fatG: buildInteger(0, 5000),
    carbsG: buildInteger(0, 5000),
  }),
  foodEntries: buildList({
    id,
    date,
    source: fc.constantFrom('photo', 'text'),
    name: text,
    kcal: buildInteger(0, 20_000),
    protein: buildDecimal(0, 5000),
    fat: buildDecimal(0, 5000),
    carbs: buildDecimal(0, 5000),
    weightGrams: buildDecimal(1, 10_000),
    ...timestamps,
  }),
  themeChoices: buildSingleton('theme-choice', {
    themeId: fc.constantFrom('system', 'light', 'dark', 'katana', 'winter', 'halloween'),
  }),
});

/** Generates valid records of every collection, none of them dated after `TODAY`. */
export const accountArbitrary: fc.Arbitrary<RecordLists> = fc
  .tuple(habitsWithChildren, sprintsWithChildren, otherCollections)
  .map(([habits, sprints, others]) => ({
    ...splitHabits(habits),
    ...splitSprints(sprints),
    ...others,
  }))
  .filter((records) => Object.values<unknown[]>(records).some((list) => list.length > 0))
  .filter(({ energyLogs }) => new Set(energyLogs.map((log) => log.id)).size === energyLogs.length);
