import { describe, expect, it } from 'vitest';
import { listDates } from '../../src/common';
import { getActivityLevel, getStreakRanking, sumWeeklyCompletions } from '../../src/statistics';
import { buildHabits } from '../builders/habits';

const TODAY = '2027-01-13';

it.each([
  [0, 0, 'notDue'],
  [0, 3, 'none'],
  [1, 30, 'low'],
  [1, 2, 'medium'],
  [29, 30, 'high'],
  [1, 1, 'perfect'],
])('gives %i of %i habits the activity level %s', (doneCount, dueCount, expectedLevel) => {
  expect(getActivityLevel({ doneCount, dueCount })).toBe(expectedLevel);
});

it('weighs weeks by their due check-ins', () => {
  const weeks = [
    { doneCount: 0, dueCount: 9 },
    { doneCount: 1, dueCount: 1 },
  ];

  expect(sumWeeklyCompletions(weeks).percent).toBe(10);
});

describe('getStreakRanking', () => {
  const [first, second, third] = buildHabits(3);
  const checkInDatesByHabitId = new Map([[second.id, new Set(listDates('2027-01-09', TODAY))]]);

  it('lists the longest streak first, and equal streaks in the given order', () => {
    const { currentStreaks } = getStreakRanking({
      habits: [first, second, third],
      checkInDatesByHabitId,
      today: TODAY,
    });

    expect(currentStreaks.map(({ habit }) => habit)).toEqual([second, first, third]);
  });

  it('counts an archived habit for the best streak only', () => {
    const habits = [{ ...second, archived: true }];

    expect(getStreakRanking({ habits, checkInDatesByHabitId, today: TODAY })).toEqual({
      currentStreaks: [],
      bestStreak: 5,
    });
  });
});
