import { describe, expect, it } from 'vitest';
import { createHabit, editHabit, getStreakSummary, isHabitDue } from '../../src';
import {
  buildHabit,
  buildHabitId,
  buildHabitInput,
  MONDAY_WEDNESDAY_FRIDAY,
} from '../builders/habits';

const TUESDAY = '2026-11-10';
const NO_CHECK_INS = new Set<string>();
const DAILY = buildHabitInput();
const THREE_WEEKDAYS = buildHabitInput({ weekdays: MONDAY_WEDNESDAY_FRIDAY });
const EVERY_FOUR_DAYS = buildHabitInput({ scheduleType: 'interval', intervalDays: 4 });

describe('createHabit', () => {
  it('starts today, with a trimmed name and sorted weekdays', () => {
    const input = buildHabitInput({ name: ' Run ', weekdays: [5, 1] });
    const now = new Date('2026-11-10T09:00:00Z');

    expect(createHabit(input, { id: buildHabitId(0), today: TUESDAY, now })).toMatchObject({
      name: 'Run',
      weekdays: [1, 5],
      startDate: TUESDAY,
      createdAt: '2026-11-10T09:00:00.000Z',
    });
  });
});

describe('editHabit', () => {
  it('starts a new schedule today and keeps the old one', () => {
    expect(editHabit(buildHabit(), THREE_WEEKDAYS, NO_CHECK_INS, TUESDAY)).toMatchObject({
      weekdays: MONDAY_WEDNESDAY_FRIDAY,
      startDate: TUESDAY,
      previousSchedules: [{ weekdays: DAILY.weekdays, startDate: '2026-11-01' }],
    });
  });

  it("keeps an interval's phase when only other fields change", () => {
    const habit = buildHabit(EVERY_FOUR_DAYS);
    const input = { ...EVERY_FOUR_DAYS, name: 'Run', weekdays: [1] };

    expect(editHabit(habit, input, NO_CHECK_INS, TUESDAY)).toEqual({ ...habit, name: 'Run' });
  });

  it('keeps only the last of several edits on one day', () => {
    const editedOnce = editHabit(buildHabit(), THREE_WEEKDAYS, NO_CHECK_INS, TUESDAY);

    expect(editHabit(editedOnce, EVERY_FOUR_DAYS, NO_CHECK_INS, TUESDAY)).toEqual(
      editHabit(buildHabit(), EVERY_FOUR_DAYS, NO_CHECK_INS, TUESDAY),
    );
  });

  it("resumes an interval's phase when an edit is reverted on the same day", () => {
    const habit = buildHabit(EVERY_FOUR_DAYS);
    const edited = editHabit(habit, DAILY, NO_CHECK_INS, TUESDAY);

    expect(editHabit(edited, EVERY_FOUR_DAYS, NO_CHECK_INS, TUESDAY)).toEqual(habit);
  });

  it("keeps today's check-in counted when the new schedule omits today", () => {
    const dates = new Set(['2026-11-09', TUESDAY]);

    const edited = editHabit(buildHabit(), THREE_WEEKDAYS, dates, TUESDAY);

    expect(getStreakSummary(edited, dates, TUESDAY).currentStreak).toBe(2);
    expect(isHabitDue(edited, '2026-11-17')).toBe(false);
  });

  it('keeps the schedule of a challenge habit', () => {
    const habit = buildHabit({ challengeId: buildHabitId(9) });

    expect(editHabit(habit, THREE_WEEKDAYS, NO_CHECK_INS, TUESDAY)).toEqual(habit);
  });
});
