import type { Habit } from '../../validators/habit.validator.js';
import { hasPremiumSince, type Account } from './account.js';
import { getEarliestLocalDate } from './dates.js';
import type { SyncContext } from './types.js';

export const FREE_HABIT_LIMIT = 3;

/** A habit that is neither deleted, archived nor ended. */
export interface ActiveHabit {
  id: string;
  isCreatedByJoin: boolean;
}

const FIND_ACTIVE_HABITS_SQL = `
  SELECT id, is_created_by_join AS "isCreatedByJoin" FROM habits
  WHERE user_id = $1 AND NOT archived AND (end_date IS NULL OR end_date >= $2)
  ORDER BY created_at, id`;

export function isHabitActive(habit: Habit, today: string): boolean {
  return !habit.archived && (habit.endDate === null || habit.endDate >= today);
}

/** Returns the active habits, oldest first. No limit applies to premium, so it gets none. */
export async function findLimitedHabits(context: SyncContext): Promise<ActiveHabit[]> {
  const { manager, account, now, today } = context;
  return hasPremiumSince(account, now)
    ? []
    : manager.query(FIND_ACTIVE_HABITS_SQL, [account.id, today]);
}

/** Only premium, or a challenge joined while they were free, takes an account past the limit. */
export function canHaveReadOnlyHabits({ premiumPeriods, hasJoinedHabit }: Account): boolean {
  return premiumPeriods.length > 0 || hasJoinedHabit;
}

export function areChallengesFree({ freeChallengesUntil }: SyncContext, date: string): boolean {
  return date <= freeChallengesUntil;
}

function selectCountedHabits(
  context: SyncContext,
  habits: ActiveHabit[],
  date: string,
): ActiveHabit[] {
  return areChallengesFree(context, date)
    ? habits.filter((habit) => !habit.isCreatedByJoin)
    : habits;
}

export function isHabitLimitReached(context: SyncContext, habits: ActiveHabit[]): boolean {
  return selectCountedHabits(context, habits, context.today).length >= FREE_HABIT_LIMIT;
}

/**
 * Returns whether the habit was read-only at `editedAt`. A habit that is beyond the limit now was
 * beyond it then, unless the account has had premium since or challenges were still free.
 */
export function wasHabitReadOnly(
  context: SyncContext,
  habits: ActiveHabit[],
  { habitId, editedAt }: { habitId: string; editedAt: string },
): boolean {
  if (habits.length <= FREE_HABIT_LIMIT || hasPremiumSince(context.account, editedAt)) {
    return false;
  }
  return selectCountedHabits(context, habits, getEarliestLocalDate(editedAt))
    .slice(FREE_HABIT_LIMIT)
    .some((habit) => habit.id === habitId);
}
