import type { CheckIn, Habit } from '@moonlap/api-client';
import { countDaysBetween, type LocalDate } from '../common';
import { isHabitActive } from './archiving';

export const MAX_BACKDATING_DAYS = 30;

export type CheckInDecision =
  'allowed' | 'futureDate' | 'readOnly' | 'premiumRequired' | 'tooOld' | 'archived';

export interface CheckInContext {
  today: LocalDate;
  isPremium: boolean;
  isReadOnly: boolean;
}

/** Also the id of the check-in's note. */
export function getCheckInId(habitId: string, date: LocalDate): string {
  return `${habitId}:${date}`;
}

export function parseCheckInId(id: string): { habitId: string; date: LocalDate } {
  const separatorIndex = id.lastIndexOf(':');
  return { habitId: id.slice(0, separatorIndex), date: id.slice(separatorIndex + 1) };
}

export function createCheckIn(
  habitId: string,
  date: LocalDate,
  { today, now }: { today: LocalDate; now: Date },
): Omit<CheckIn, 'updatedAt'> {
  const id = getCheckInId(habitId, date);
  return { id, habitId, date, backdated: date < today, createdAt: now.toISOString() };
}

/** Decides whether the check-in of `habit` on `date` may be added or undone. */
export function decideCheckIn(
  habit: Habit,
  date: LocalDate,
  { today, isPremium, isReadOnly }: CheckInContext,
): CheckInDecision {
  if (date > today) {
    return 'futureDate';
  }
  if (isReadOnly) {
    return 'readOnly';
  }
  if (date === today) {
    return isHabitActive(habit, today) ? 'allowed' : 'archived';
  }
  if (!isPremium) {
    return 'premiumRequired';
  }
  return countDaysBetween(date, today) > MAX_BACKDATING_DAYS ? 'tooOld' : 'allowed';
}
