import { afterEach, expect, it, vi } from 'vitest';
import { buildCheckIn, buildHabit, buildHabits, MONDAY_WEDNESDAY_FRIDAY } from '../builders/habits';
import { listLocalTimes, NOON, planAt } from './support';

afterEach(() => vi.unstubAllEnvs());

function planHabit(overrides, options = {}) {
  return planAt(NOON, {
    habits: [buildHabit({ reminderTime: '18:00', ...overrides })],
    ...options,
  });
}

it('reminds on due days only', () => {
  const reminders = planHabit({ weekdays: MONDAY_WEDNESDAY_FRIDAY });

  expect(listLocalTimes(reminders, 3)).toEqual([
    '2027-01-13 18:00',
    '2027-01-15 18:00',
    '2027-01-18 18:00',
  ]);
});

it('starts tomorrow when the time has passed today', () => {
  expect(listLocalTimes(planHabit({ reminderTime: '12:00' }), 1)).toEqual(['2027-01-14 12:00']);
});

it('skips a day that is checked', () => {
  const reminders = planHabit({}, { checkIns: [buildCheckIn({ date: '2027-01-13' })] });

  expect(listLocalTimes(reminders, 1)).toEqual(['2027-01-14 18:00']);
});

it('resumes after a break', () => {
  const reminders = planHabit({
    pauseDateRanges: [{ startDate: '2027-01-13', endDate: '2027-06-30' }],
  });

  expect(listLocalTimes(reminders, 1)).toEqual(['2027-07-01 18:00']);
});

it('stops on the end date', () => {
  expect(listLocalTimes(planHabit({ endDate: '2027-01-14' }))).toEqual([
    '2027-01-13 18:00',
    '2027-01-14 18:00',
  ]);
});

it.each([
  ['has no reminder time', { reminderTime: null }],
  ['is archived', { archived: true }],
  ['has ended', { endDate: '2027-01-12' }],
])('plans nothing for a habit that %s', (_description, overrides) => {
  expect(planHabit(overrides)).toEqual([]);
});

it('plans nothing for a habit that is read-only after a lapse', () => {
  const habits = buildHabits(4, { reminderTime: '18:00' });

  const reminders = planAt(NOON, { habits, isPremium: false });

  const habitIds = new Set(reminders.map(({ subject }) => subject.habitId));
  expect([...habitIds]).toEqual(habits.slice(0, 3).map(({ id }) => id));
});

it('scenario 1: plans for the local date when UTC is already on the next day', () => {
  vi.stubEnv('TZ', 'America/New_York');

  const [reminder] = planAt('2026-11-11T01:25:00Z', {
    habits: [buildHabit({ reminderTime: '21:00' })],
  });

  expect(reminder.subject.date).toBe('2026-11-10');
});

it('scenario 6: follows an edited schedule from the day of the edit', () => {
  const previousSchedules = [
    {
      scheduleType: 'weekdays',
      weekdays: MONDAY_WEDNESDAY_FRIDAY,
      intervalDays: 1,
      startDate: '2026-11-01',
    },
  ];

  const reminders = planHabit({ startDate: '2027-01-13', previousSchedules });

  expect(listLocalTimes(reminders, 2)).toEqual(['2027-01-13 18:00', '2027-01-14 18:00']);
});

it('reminds an hour later when a clock change skips the reminder time', () => {
  vi.stubEnv('TZ', 'America/New_York');

  const reminders = planAt('2027-03-13T12:00', { habits: [buildHabit({ reminderTime: '02:30' })] });

  expect(listLocalTimes(reminders, 2)).toEqual(['2027-03-14 03:30', '2027-03-15 02:30']);
});
