import { describe, expect, it } from 'vitest';
import {
  createCheckIn,
  decideCheckIn,
  editHabit,
  getHabitStartDate,
  moveStartForCheckIn,
  moveStartForUndo,
  parseCheckInId,
} from '../../src';
import {
  buildHabit,
  buildHabitId,
  buildHabitInput,
  MONDAY_WEDNESDAY_FRIDAY,
} from '../builders/habits';

/** A Tuesday. */
const TODAY = '2026-11-10';
const NO_CHECK_INS = new Set<string>();

describe('createCheckIn', () => {
  const context = { today: TODAY, now: new Date('2026-11-10T09:00:00Z') };

  it('derives the id from the habit and the date', () => {
    const { id } = createCheckIn(buildHabitId(0), TODAY, context);

    expect(parseCheckInId(id)).toEqual({ habitId: buildHabitId(0), date: TODAY });
  });

  it('marks a past date as backdated', () => {
    expect(createCheckIn(buildHabitId(0), '2026-11-09', context).backdated).toBe(true);
  });
});

describe('decideCheckIn', () => {
  it.each([
    { date: TODAY, isPremium: false, expected: 'allowed' },
    { date: '2026-11-11', isPremium: true, expected: 'futureDate' },
    { date: '2026-11-09', isPremium: false, expected: 'premiumRequired' },
    { date: '2025-01-01', isPremium: false, expected: 'premiumRequired' },
    { date: '2026-10-11', isPremium: true, expected: 'allowed' },
    { date: '2026-10-10', isPremium: true, expected: 'tooOld' },
  ])(
    'returns $expected for $date when isPremium is $isPremium',
    ({ date, isPremium, expected }) => {
      const context = { today: TODAY, isPremium, isReadOnly: false };

      expect(decideCheckIn(buildHabit(), date, context)).toBe(expected);
    },
  );

  it('refuses a read-only habit', () => {
    const context = { today: TODAY, isPremium: false, isReadOnly: true };

    expect(decideCheckIn(buildHabit(), TODAY, context)).toBe('readOnly');
  });

  it('refuses today for an archived habit', () => {
    const context = { today: TODAY, isPremium: true, isReadOnly: false };

    expect(decideCheckIn(buildHabit({ archived: true }), TODAY, context)).toBe('archived');
  });
});

describe('a check-in before the start', () => {
  const dailyHabit = buildHabit({ startDate: TODAY });
  const schedules = [
    { fields: {}, date: '2026-11-09' },
    { fields: { weekdays: [3, 5] }, date: '2026-11-06' },
    { fields: { weekdays: [2] }, date: '2026-11-03' },
    { fields: { scheduleType: 'interval' as const, intervalDays: 3 }, date: '2026-11-07' },
  ];

  it.each(schedules)('moves the start of $fields back to $date', ({ fields, date }) => {
    expect(moveStartForCheckIn({ ...dailyHabit, ...fields }, date)?.startDate).toBe(date);
  });

  it.each(schedules)('moves the start of $fields forward again on undo', ({ fields, date }) => {
    const habit = { ...dailyHabit, ...fields };

    expect(moveStartForUndo(moveStartForCheckIn(habit, date)!, date, NO_CHECK_INS)).toEqual(habit);
  });

  it('does not move the start to an earlier day', () => {
    expect(moveStartForCheckIn(dailyHabit, '2026-11-08')).toBeNull();
  });

  it('does not move the start of a challenge habit', () => {
    const habit = { ...dailyHabit, challengeId: buildHabitId(9) };

    expect(moveStartForCheckIn(habit, '2026-11-09')).toBeNull();
  });

  it('moves the earliest schedule of an edited habit', () => {
    const input = buildHabitInput({ weekdays: MONDAY_WEDNESDAY_FRIDAY });
    const habit = editHabit(dailyHabit, input, NO_CHECK_INS, '2026-11-12');

    const moved = moveStartForCheckIn(habit, '2026-11-09')!;

    expect([getHabitStartDate(moved), moved.startDate]).toEqual(['2026-11-09', '2026-11-12']);
  });

  it('moves the start forward only as far as the next check-in', () => {
    const habit = { ...dailyHabit, startDate: '2026-11-07' };

    const moved = moveStartForUndo(habit, '2026-11-07', new Set(['2026-11-09']));

    expect(moved?.startDate).toBe('2026-11-09');
  });

  it('keeps the start when the check-in of the creation day is undone', () => {
    expect(moveStartForUndo(dailyHabit, TODAY, NO_CHECK_INS)).toBeNull();
  });
});
