import { describe, expect, it } from 'vitest';
import {
  countPerfectDays,
  getCompletion,
  getCompletionPercent,
  getRecentHabitCompletion,
  listDailyCounts,
  listDates,
  listWeeklyCompletions,
} from '../../src';
import { buildHabit, buildHabitId, buildHabits } from '../builders/habits';

/** A Tuesday. Every habit starts on Sunday, 1 November. */
const TODAY = '2026-11-03';

/** Returns a history with one daily habit for each list of check-in dates. */
function buildHistory(...dateLists) {
  return {
    habits: buildHabits(dateLists.length),
    checkInDatesByHabitId: new Map(
      dateLists.map((dates, index) => [buildHabitId(index), new Set<string>(dates)]),
    ),
    today: TODAY,
  };
}

describe('completion', () => {
  it('leaves out the habits that are still open today', () => {
    const history = buildHistory(['2026-11-01', '2026-11-02', TODAY], ['2026-11-01']);

    expect(getCompletion(history, '2026-11-01', '2026-11-30')).toEqual({
      dueCount: 5,
      doneCount: 4,
      percent: 80,
    });
  });

  it('does not exceed 100 with check-ins on days that are not due', () => {
    const dates = new Set(listDates('2026-10-25', TODAY));

    expect(getRecentHabitCompletion(buildHabit({ weekdays: [1] }), dates, TODAY)).toEqual({
      dueCount: 1,
      doneCount: 1,
      percent: 100,
    });
  });

  it('covers 30 days that end with today', () => {
    const habit = buildHabit({ startDate: '2026-01-01' });

    expect(getRecentHabitCompletion(habit, new Set([TODAY]), TODAY).dueCount).toBe(30);
  });

  it('has no percentage when nothing was due', () => {
    expect(getCompletion(buildHistory([]), '2026-10-01', '2026-10-31').percent).toBeNull();
  });

  it('never rounds up to 100', () => {
    expect(getCompletionPercent(999, 1000)).toBe(99);
  });
});

describe('listDailyCounts', () => {
  it('ends with today, whose open habits are due', () => {
    expect(listDailyCounts(buildHistory([TODAY], []), '2026-11-02', '2026-11-08')).toEqual([
      { date: '2026-11-02', dueCount: 2, doneCount: 0 },
      { date: TODAY, dueCount: 2, doneCount: 1 },
    ]);
  });
});

describe('countPerfectDays', () => {
  it('is 0 without habits', () => {
    expect(countPerfectDays(buildHistory())).toBe(0);
  });

  it('counts the days on which every due habit was checked, today included', () => {
    const history = buildHistory(['2026-11-01', '2026-11-02', TODAY], ['2026-11-01', TODAY]);

    expect(countPerfectDays(history)).toBe(2);
  });

  it('ignores a read-only habit from the day of the lapse', () => {
    const history = buildHistory(['2026-11-01', '2026-11-02', TODAY], []);
    const readOnly = { habitIds: new Set([buildHabitId(1)]), sinceDate: '2026-11-02' };

    expect(countPerfectDays({ ...history, readOnly })).toBe(2);
  });
});

describe('listWeeklyCompletions', () => {
  const history = buildHistory(['2026-11-01']);

  it('starts weeks on Sunday', () => {
    expect(listWeeklyCompletions(history, 2, 0)).toMatchObject([
      { startDate: '2026-10-25', percent: null },
      { startDate: '2026-11-01', percent: 50 },
    ]);
  });

  it('starts weeks on Monday', () => {
    expect(listWeeklyCompletions(history, 2, 1)).toMatchObject([
      { startDate: '2026-10-26', percent: 100 },
      { startDate: '2026-11-02', percent: 0 },
    ]);
  });

  it('ends the current week with today', () => {
    expect(listWeeklyCompletions(history, 2, 1).map(({ days }) => days.length)).toEqual([7, 2]);
  });
});
