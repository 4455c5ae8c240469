import { getEpochDay, type LocalDate } from '../common';
import { getCachedDate } from './dateCache';
import { visitDueDaysBackwards } from './dueDays';
import type { HabitTimeline } from './schedules';

export interface StreakSummary {
  currentStreak: number;
  bestStreak: number;
}

/** A run of due days that all have a check-in. */
export interface Streak {
  startDate: LocalDate;
  endDate: LocalDate;
  length: number;
  /** True when no due day has been missed since `endDate`. */
  isCurrent: boolean;
}

/** Reads the history only as far back as the first missed day. */
export function getCurrentStreak(
  habit: HabitTimeline,
  checkInDates: ReadonlySet<LocalDate>,
  today: LocalDate,
): number {
  let length = 0;
  visitDueDaysBackwards(habit, -Infinity, getEpochDay(today), (day) => {
    const date = getCachedDate(day);
    if (!checkInDates.has(date)) {
      return date === today;
    }
    length += 1;
    return true;
  });
  return length;
}

/** Returns every streak up to `today`, newest first. */
export function listStreaks(
  habit: HabitTimeline,
  checkInDates: ReadonlySet<LocalDate>,
  today: LocalDate,
): Streak[] {
  const streaks: Streak[] = [];
  let streak: Streak | null = null;
  let isCurrent = true;
  visitDueDaysBackwards(habit, -Infinity, getEpochDay(today), (day) => {
    const date = getCachedDate(day);
    if (checkInDates.has(date)) {
      if (streak === null) {
        streak = { startDate: date, endDate: date, length: 0, isCurrent };
        streaks.push(streak);
      }
      streak.startDate = date;
      streak.length += 1;
    } else if (date !== today) {
      streak = null;
      isCurrent = false;
    }
    return true;
  });
  return streaks;
}

export function getStreakSummary(
  habit: HabitTimeline,
  checkInDates: ReadonlySet<LocalDate>,
  today: LocalDate,
): StreakSummary {
  const streaks = listStreaks(habit, checkInDates, today);
  return {
    currentStreak: streaks[0]?.isCurrent ? streaks[0].length : 0,
    bestStreak: streaks.reduce((best, { length }) => Math.max(best, length), 0),
  };
}
