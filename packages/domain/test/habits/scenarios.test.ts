import { afterEach, expect, it, vi } from 'vitest';
import {
  archiveHabit,
  countPerfectDays,
  createCheckIn,
  editHabit,
  getCompletion,
  getCurrentStreak,
  getHabitDayStatus,
  getLocalDate,
  listDates,
} from '../../src';
import {
  buildHabit,
  buildHabitId,
  buildHabitInput,
  MONDAY_WEDNESDAY_FRIDAY,
} from '../builders/habits';

function getDateInZone(timeZone, instant) {
  vi.stubEnv('TZ', timeZone);
  return getLocalDate(new Date(instant));
}

/** Only the habit with the first id has check-ins. */
function buildHistory(habits, dates, today) {
  return { habits, checkInDatesByHabitId: new Map([[buildHabitId(0), dates]]), today };
}

afterEach(() => {
  vi.unstubAllEnvs();
});

it('scenario 1: an evening tap in New York is saved for the local date', () => {
  const now = new Date('2026-11-11T01:25:00Z');
  const today = getDateInZone('America/New_York', now);

  expect(createCheckIn(buildHabitId(0), today, { today, now })).toMatchObject({
    date: '2026-11-10',
    backdated: false,
  });
});

it('scenario 2: a flight from Berlin to Los Angeles keeps the streak', () => {
  const dates = new Set(listDates('2026-11-01', '2026-11-09'));
  const today = getDateInZone('America/Los_Angeles', '2026-11-11T02:00:00Z');

  expect(getCurrentStreak(buildHabit(), dates, today)).toBe(9);
  expect(getCurrentStreak(buildHabit(), dates.add(today), today)).toBe(10);
});

it('scenario 3: a check-in from a time zone that is ahead counts once its date arrives', () => {
  const instant = '2026-11-10T23:00:00Z';
  const dates = new Set(['2026-11-10', getDateInZone('Asia/Singapore', instant)]);
  const today = getDateInZone('America/Los_Angeles', instant);

  expect(getCurrentStreak(buildHabit(), dates, today)).toBe(1);
  expect(getCurrentStreak(buildHabit(), dates, '2026-11-11')).toBe(2);
});

it('scenario 4: the streak runs through the end of daylight saving time', () => {
  const today = getDateInZone('America/New_York', '2026-11-03T04:30:00Z');
  const dates = new Set(['2026-10-31', '2026-11-01', '2026-11-02']);

  expect(getCurrentStreak(buildHabit({ startDate: '2026-10-01' }), dates, today)).toBe(3);
});

it('scenario 5: a habit checked before midnight is pending again in the morning', () => {
  const dates = new Set([getDateInZone('Europe/Berlin', '2026-11-10T22:50:00Z')]);
  const today = getDateInZone('Europe/Berlin', '2026-11-11T06:00:00Z');

  expect(getHabitDayStatus(buildHabit(), dates, today, today)).toBe('pending');
});

it('scenario 6: editing a schedule to daily keeps the streak and the perfect days', () => {
  const today = '2026-11-14';
  const dates = new Set(['02', '04', '06', '09', '11', '13'].map((day) => `2026-11-${day}`));
  const habit = buildHabit({ weekdays: MONDAY_WEDNESDAY_FRIDAY });

  const edited = editHabit(habit, buildHabitInput(), dates, today);

  expect(getCurrentStreak(edited, dates, today)).toBe(6);
  expect(countPerfectDays(buildHistory([edited], dates, today))).toBe(6);
});

it('scenario 7: creating a habit changes no earlier statistics', () => {
  const dates = new Set(listDates('2026-11-01', '2026-11-09'));
  const newHabit = buildHabit({ id: buildHabitId(1), startDate: '2026-11-10' });
  const history = buildHistory([buildHabit(), newHabit], dates, '2026-11-10');

  expect(countPerfectDays(history)).toBe(9);
  expect(getCompletion(history, '2026-11-01', '2026-11-09').percent).toBe(100);
});

it('scenario 7: archiving a habit changes no earlier statistics', () => {
  const dates = new Set(listDates('2026-11-01', '2026-11-09'));
  const missedHabit = archiveHabit(buildHabit({ id: buildHabitId(1) }), new Set(), '2026-11-10');
  const history = buildHistory([buildHabit(), missedHabit], dates, '2026-11-10');

  expect(countPerfectDays(history)).toBe(0);
  expect(getCompletion(history, '2026-11-01', '2026-11-09').percent).toBe(50);
});
