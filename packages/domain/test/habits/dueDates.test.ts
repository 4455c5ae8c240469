import { describe, expect, it } from 'vitest';
import { getNextDueDate, isHabitActive, isHabitDue, listDates } from '../../src';
import { buildHabit, MONDAY_WEDNESDAY_FRIDAY } from '../builders/habits';

// 2 November 2026 is a Monday.
const FIRST_WEEK = listDates('2026-11-02', '2026-11-08');

function listDueDates(habit) {
  return FIRST_WEEK.filter((date) => isHabitDue(habit, date));
}

describe('isHabitDue', () => {
  it('follows the listed weekdays', () => {
    const habit = buildHabit({ weekdays: MONDAY_WEDNESDAY_FRIDAY });

    expect(listDueDates(habit)).toEqual(['2026-11-02', '2026-11-04', '2026-11-06']);
  });

  it('counts an interval from the start date', () => {
    const habit = buildHabit({
      scheduleType: 'interval',
      intervalDays: 3,
      startDate: '2026-11-02',
    });

    expect(listDueDates(habit)).toEqual(['2026-11-02', '2026-11-05', '2026-11-08']);
  });

  it('is limited to the start and end dates, both included', () => {
    const habit = buildHabit({ startDate: '2026-11-04', endDate: '2026-11-05' });

    expect(listDueDates(habit)).toEqual(['2026-11-04', '2026-11-05']);
  });

  it('uses the schedule that applied on the date', () => {
    const habit = buildHabit({
      startDate: '2026-11-07',
      previousSchedules: [
        { scheduleType: 'weekdays', weekdays: [2], intervalDays: 1, startDate: '2026-11-01' },
      ],
    });

    expect(listDueDates(habit)).toEqual(['2026-11-03', '2026-11-07', '2026-11-08']);
  });

  it('excludes closed and open pauses', () => {
    const habit = buildHabit({
      pauseDateRanges: [
        { startDate: '2026-11-03', endDate: '2026-11-04' },
        { startDate: '2026-11-06', endDate: null },
      ],
    });

    expect(listDueDates(habit)).toEqual(['2026-11-02', '2026-11-05']);
  });
});

describe('getNextDueDate', () => {
  it('returns the first scheduled day after a break', () => {
    const habit = buildHabit({
      weekdays: MONDAY_WEDNESDAY_FRIDAY,
      pauseDateRanges: [{ startDate: '2026-11-02', endDate: '2026-11-09' }],
    });

    expect(getNextDueDate(habit, '2026-11-02')).toBe('2026-11-11');
  });

  it.each([{ archived: true }, { endDate: '2026-11-05' }])('returns null for %o', (fields) => {
    expect(getNextDueDate(buildHabit(fields), '2026-11-06')).toBeNull();
  });
});

describe('isHabitActive', () => {
  it('treats a habit as archived from the day after its end date', () => {
    const habit = buildHabit({ endDate: '2026-11-05' });

    expect(isHabitActive(habit, '2026-11-05')).toBe(true);
    expect(isHabitActive(habit, '2026-11-06')).toBe(false);
  });
});
