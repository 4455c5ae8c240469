import type { Habit } from '@moonlap/api-client';
import { addDays, type LocalDate } from '../common';
import { hasHabitEnded } from './dueDates';
import { getEarliestPauseDate, mergePauses } from './pauses';

/** Returns false for an archived habit, and for one past its `endDate`. */
export function isHabitActive(
  habit: Pick<Habit, 'archived' | 'endDate'>,
  today: LocalDate,
): boolean {
  return !habit.archived && !hasHabitEnded(habit, today);
}

/** Returns false for an ended challenge habit, whose dates are fixed. Ignores the habit limit. */
export function isHabitRestorable(habit: Habit, today: LocalDate): boolean {
  return hasHabitEnded(habit, today) ? habit.challengeId === null : habit.archived;
}

export function archiveHabit(
  habit: Habit,
  checkInDates: ReadonlySet<LocalDate>,
  today: LocalDate,
): Habit {
  if (habit.archived) {
    return habit;
  }
  const openPause = { startDate: getEarliestPauseDate(habit, checkInDates, today), endDate: null };
  return { ...habit, archived: true, pauseDateRanges: [...habit.pauseDateRanges, openPause] };
}

/** Makes `habit` due again from `today`. The days since it was archived or ended stay not due. */
export function restoreHabit(habit: Habit, today: LocalDate): Habit {
  if (!isHabitRestorable(habit, today)) {
    return habit;
  }
  const yesterday = addDays(today, -1);
  const pauses = habit.pauseDateRanges.map(({ startDate, endDate }) => ({
    startDate,
    endDate: endDate ?? yesterday,
  }));
  if (habit.endDate === null || habit.endDate >= today) {
    return { ...habit, archived: false, pauseDateRanges: mergePauses(pauses) };
  }
  pauses.push({ startDate: addDays(habit.endDate, 1), endDate: yesterday });
  return { ...habit, archived: false, endDate: null, pauseDateRanges: mergePauses(pauses) };
}
