import type { Habit } from '@moonlap/api-client';
import { clampToRange, countDaysBetween, listDates, type LocalDate } from '../common';

export type ChallengeHabit = Habit & { challengeId: string; endDate: LocalDate };

export interface ChallengeProgress {
  dayCount: number;
  /** From 1 to `dayCount`. */
  dayNumber: number;
  doneCount: number;
}

export function isChallengeHabit(habit: Habit): habit is ChallengeHabit {
  return habit.challengeId !== null && habit.endDate !== null;
}

export function getChallengeProgress(
  habit: ChallengeHabit,
  checkInDates: ReadonlySet<LocalDate>,
  today: LocalDate,
): ChallengeProgress {
  const dates = listDates(habit.startDate, habit.endDate);
  return {
    dayCount: dates.length,
    dayNumber: clampToRange(countDaysBetween(habit.startDate, today) + 1, {
      min: 1,
      max: dates.length,
    }),
    doneCount: dates.filter((date) => checkInDates.has(date)).length,
  };
}

/** Returns the unarchived challenge habits that ended in the last `dayCount` days, latest first. */
export function listRecentlyEndedChallenges(
  habits: readonly Habit[],
  today: LocalDate,
  dayCount: number,
): ChallengeHabit[] {
  return habits
    .filter(isChallengeHabit)
    .filter(
      ({ archived, endDate }) =>
        !archived && endDate < today && countDaysBetween(endDate, today) <= dayCount,
    )
    .sort((first, second) => countDaysBetween(first.endDate, second.endDate));
}
