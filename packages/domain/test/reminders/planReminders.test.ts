import { expect, it } from 'vitest';
import { isReminderRelevant } from '../../src';
import { buildCheckIn, buildHabit, buildHabitId, buildHabits } from '../builders/habits';
import { buildReminderRecords } from '../builders/reminders';
import { buildSprint } from '../builders/sprints';
import { buildWaterDay } from '../builders/water';
import { listLocalTimes, NOON, planAt } from './support';

const HOURLY_WATER = { remindersEnabled: true, intervalHours: 1 };
const EVERY_30_DAYS = {
  scheduleType: 'interval',
  intervalDays: 30,
  startDate: '2027-01-10',
  reminderTime: '18:00',
};

it('scenario 12: keeps the next reminder of 20 habits among 50 beside hourly water', () => {
  const habits = buildHabits(20, EVERY_30_DAYS);

  const reminders = planAt(NOON, { habits, waterSettings: HOURLY_WATER });

  expect(reminders).toHaveLength(50);
  expect(reminders.map(({ id }) => id)).toEqual(
    expect.arrayContaining(habits.map(({ id }) => `habit:${id}:2027-02-09`)),
  );
});

it('keeps the earliest 50 when more habits have reminders', () => {
  const habits = buildHabits(60).map((habit, index) => ({
    ...habit,
    reminderTime: `18:${String(59 - index).padStart(2, '0')}`,
  }));

  const times = listLocalTimes(planAt(NOON, { habits }));

  expect([times.length, times[0], times.at(-1)]).toEqual([
    50,
    '2027-01-13 18:00',
    '2027-01-13 18:49',
  ]);
});

it('asks for an app launch in the last reminder of a full list', () => {
  const reminders = planAt(NOON, { waterSettings: HOURLY_WATER });

  expect(reminders.filter(({ needsAppLaunch }) => needsAppLaunch)).toEqual([reminders.at(-1)]);
});

it('asks for an app launch before the gap that precedes a reserved reminder', () => {
  const reminders = planAt(NOON, {
    habits: [buildHabit(EVERY_30_DAYS)],
    waterSettings: HOURLY_WATER,
  });

  const kinds = reminders
    .filter(({ needsAppLaunch }) => needsAppLaunch)
    .map(({ subject }) => subject.kind);
  expect(kinds).toEqual(['water', 'habit']);
});

it('does not ask for an app launch when every reminder fits', () => {
  const reminders = planAt(NOON, {
    habits: [buildHabit({ reminderTime: '18:00', endDate: '2027-01-14' })],
  });

  expect(reminders.map(({ needsAppLaunch }) => needsAppLaunch)).toEqual([false, false]);
});

it('reminds on the morning of day 22', () => {
  const reminders = planAt(NOON, { sprints: [buildSprint({ startDate: '2027-01-01' })] });

  expect(listLocalTimes(reminders)).toEqual(['2027-01-22 09:00']);
});

it.each(['quit', 'completed', 'superseded'])('plans nothing for a %s sprint', (status) => {
  expect(planAt(NOON, { sprints: [buildSprint({ status })] })).toEqual([]);
});

it.each([
  [
    'an unchecked habit of yesterday',
    { kind: 'habit', habitId: buildHabitId(0), date: '2027-01-12' },
    true,
  ],
  ['a checked habit', { kind: 'habit', habitId: buildHabitId(0), date: '2027-01-13' }, false],
  ['a deleted habit', { kind: 'habit', habitId: buildHabitId(1), date: '2027-01-13' }, false],
  ['water below the goal', { kind: 'water', date: '2027-01-13' }, true],
  ['water of yesterday', { kind: 'water', date: '2027-01-12' }, false],
])(
  'decides whether a delivered reminder for %s is relevant',
  (_description, subject, isRelevant) => {
    const records = buildReminderRecords(new Date(NOON), {
      habits: [buildHabit({ reminderTime: '08:00' })],
      checkIns: [buildCheckIn({ date: '2027-01-13' })],
      waterSettings: HOURLY_WATER,
      waterDays: [buildWaterDay({ date: '2027-01-13', glasses: 7 })],
    });

    expect(isReminderRelevant(records, subject)).toBe(isRelevant);
  },
);
