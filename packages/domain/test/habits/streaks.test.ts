import { describe, expect, it, vi } from 'vitest';
import {
  getCurrentStreak,
  getHabitDayStatus,
  getStreakSummary,
  listDates,
  listHabitDays,
} from '../../src';
import { buildHabit, MONDAY_WEDNESDAY_FRIDAY } from '../builders/habits';

// 2 November 2026 is a Monday.
const dailyHabit = buildHabit({ startDate: '2026-11-02' });
const weekdayHabit = buildHabit({ startDate: '2026-11-02', weekdays: MONDAY_WEDNESDAY_FRIDAY });

describe('getStreakSummary', () => {
  it('counts due days, and ignores the days between them', () => {
    const dates = new Set(['2026-11-02', '2026-11-04', '2026-11-06']);

    expect(getStreakSummary(weekdayHabit, dates, '2026-11-07')).toEqual({
      currentStreak: 3,
      bestStreak: 3,
    });
  });

  it('keeps the streak while today is open', () => {
    const dates = new Set(['2026-11-02', '2026-11-03']);

    expect(getStreakSummary(dailyHabit, dates, '2026-11-04').currentStreak).toBe(2);
  });

  it('keeps only the best streak after a missed day', () => {
    const dates = new Set(['2026-11-02', '2026-11-03']);

    expect(getStreakSummary(dailyHabit, dates, '2026-11-05')).toEqual({
      currentStreak: 0,
      bestStreak: 2,
    });
  });

  it('does not count a check-in on a day that is not due', () => {
    const dates = new Set(['2026-11-02', '2026-11-03']);

    expect(getStreakSummary(weekdayHabit, dates, '2026-11-03').currentStreak).toBe(1);
  });
});

describe('getCurrentStreak', () => {
  it('reads no check-in before the most recent missed day', () => {
    const dates = new Set(listDates('2016-01-01', '2026-11-10'));
    dates.delete('2026-11-07');
    const hasDate = vi.spyOn(dates, 'has');

    expect(getCurrentStreak(buildHabit({ startDate: '2016-01-01' }), dates, '2026-11-10')).toBe(3);
    expect(hasDate).toHaveBeenCalledTimes(4);
  });
});

describe('getHabitDayStatus', () => {
  const habit = {
    ...weekdayHabit,
    pauseDateRanges: [{ startDate: '2026-11-06', endDate: '2026-11-06' }],
  };
  const dates = new Set(['2026-11-02', '2026-11-03']);

  it.each([
    ['2026-10-30', 'notDue'],
    ['2026-11-02', 'done'],
    ['2026-11-03', 'extra'],
    ['2026-11-04', 'missed'],
    ['2026-11-05', 'notDue'],
    ['2026-11-06', 'paused'],
    ['2026-11-09', 'pending'],
    ['2026-11-11', 'upcoming'],
  ])('reports %s as %s', (date, expectedStatus) => {
    expect(getHabitDayStatus(habit, dates, date, '2026-11-09')).toBe(expectedStatus);
  });
});

describe('listHabitDays', () => {
  it('links a streak across the days that are not due, and beyond the range', () => {
    const dates = new Set(['2026-11-02', '2026-11-04', '2026-11-09']);
    const range = { startDate: '2026-11-03', endDate: '2026-11-05' };

    expect(listHabitDays(weekdayHabit, dates, range, '2026-11-09')).toEqual([
      { date: '2026-11-03', status: 'notDue', isLinkedToPrevious: true, isLinkedToNext: true },
      { date: '2026-11-04', status: 'done', isLinkedToPrevious: true, isLinkedToNext: false },
      { date: '2026-11-05', status: 'notDue', isLinkedToPrevious: false, isLinkedToNext: false },
    ]);
  });
});
