import { describe, expect, it } from 'vitest';
import {
  canActivateHabit,
  canAddHabit,
  DEFAULT_FREE_CHALLENGES_UNTIL,
  getLocalInstant,
  getReadOnlyHabitIds,
  getReadOnlyHabits,
} from '../../src';
import { buildHabit, buildHabitId, buildHabits } from '../builders/habits';

const FREE_PLAN = {
  isPremium: false,
  today: '2027-01-13',
  freeChallengesUntil: DEFAULT_FREE_CHALLENGES_UNTIL,
};
const PREMIUM_PLAN = { ...FREE_PLAN, isPremium: true };
const challengeHabit = buildHabit({ id: buildHabitId(8), challengeId: buildHabitId(9) });

describe('the habit limit', () => {
  it('allows a third habit but not a fourth on the free plan', () => {
    expect(canAddHabit(buildHabits(2), FREE_PLAN)).toBe(true);
    expect(canAddHabit(buildHabits(3), FREE_PLAN)).toBe(false);
  });

  it('does not apply to premium', () => {
    expect(canAddHabit(buildHabits(20), PREMIUM_PLAN)).toBe(true);
  });

  it.each([{ archived: true }, { endDate: '2027-01-12' }])('ignores habits with %o', (fields) => {
    expect(canAddHabit(buildHabits(3, fields), FREE_PLAN)).toBe(true);
  });

  it('counts a challenge habit from the day after the configured date', () => {
    const habits = [...buildHabits(2), challengeHabit];

    expect(canAddHabit(habits, { ...FREE_PLAN, today: '2026-12-01' })).toBe(true);
    expect(canAddHabit(habits, { ...FREE_PLAN, today: '2026-12-02' })).toBe(false);
  });

  it('admits a challenge habit beyond the limit only while challenges are free', () => {
    const habits = buildHabits(3);
    const lastFreeDay = { ...FREE_PLAN, today: '2026-12-01' };

    expect(canActivateHabit(challengeHabit, habits, lastFreeDay)).toBe(true);
    expect(canActivateHabit(challengeHabit, habits, FREE_PLAN)).toBe(false);
  });
});

describe('read-only habits', () => {
  it('are the active habits beyond the oldest three', () => {
    const newestHabit = buildHabit({ id: buildHabitId(7), startDate: '2026-12-24' });

    expect(getReadOnlyHabitIds([newestHabit, ...buildHabits(3)], FREE_PLAN)).toEqual(
      new Set([newestHabit.id]),
    );
  });

  it('do not exist on premium', () => {
    expect(getReadOnlyHabitIds(buildHabits(5), PREMIUM_PLAN).size).toBe(0);
  });

  it('date from the day of the lapse', () => {
    const premiumUntil = getLocalInstant('2027-01-05').toISOString();

    expect(getReadOnlyHabits(buildHabits(4), FREE_PLAN, premiumUntil).sinceDate).toBe('2027-01-05');
  });
});
