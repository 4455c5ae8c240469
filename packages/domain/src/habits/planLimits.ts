import type { Habit } from '@moonlap/api-client';
import { addDays, getLocalDate, type LocalDate } from '../common';
import { isHabitActive } from './archiving';
import { sortHabitsByCreation } from './ordering';

export const FREE_HABIT_LIMIT = 3;
/** The last day on which challenge habits are exempt, unless the remote configuration differs. */
export const DEFAULT_FREE_CHALLENGES_UNTIL: LocalDate = '2026-12-01';

export interface PlanContext {
  isPremium: boolean;
  today: LocalDate;
  freeChallengesUntil: LocalDate;
}

export function areChallengesFree({
  today,
  freeChallengesUntil,
}: Omit<PlanContext, 'isPremium'>): boolean {
  return today <= freeChallengesUntil;
}

/** Returns the habits that count towards the free limit, oldest first. */
export function listLimitedHabits(habits: readonly Habit[], plan: PlanContext): Habit[] {
  const isExempt = (habit: Habit): boolean => habit.challengeId !== null && areChallengesFree(plan);
  return sortHabitsByCreation(
    habits.filter((habit) => isHabitActive(habit, plan.today) && !isExempt(habit)),
  );
}

/** Returns whether the plan allows one more active habit that is not from a challenge. */
export function canAddHabit(habits: readonly Habit[], plan: PlanContext): boolean {
  return plan.isPremium || listLimitedHabits(habits, plan).length < FREE_HABIT_LIMIT;
}

export function canAddChallengeHabit(habits: readonly Habit[], plan: PlanContext): boolean {
  return areChallengesFree(plan) || canAddHabit(habits, plan);
}

/** Returns whether the plan allows `habit` to become active beside the active ones of `habits`. */
export function canActivateHabit(
  habit: Pick<Habit, 'challengeId'>,
  habits: readonly Habit[],
  plan: PlanContext,
): boolean {
  return habit.challengeId === null
    ? canAddHabit(habits, plan)
    : canAddChallengeHabit(habits, plan);
}

/** Returns the ids of a free account's active habits beyond the oldest three. */
export function getReadOnlyHabitIds(habits: readonly Habit[], plan: PlanContext): Set<string> {
  const readOnlyHabits = plan.isPremium
    ? []
    : listLimitedHabits(habits, plan).slice(FREE_HABIT_LIMIT);
  return new Set(readOnlyHabits.map((habit) => habit.id));
}

export interface ReadOnlyHabits {
  habitIds: ReadonlySet<string>;
  sinceDate: LocalDate;
}

/** Dates the restriction from the lapse or, without one, from the end of the challenge exemption. */
export function getReadOnlyHabits(
  habits: readonly Habit[],
  plan: PlanContext,
  premiumUntil: string | null,
): ReadOnlyHabits {
  const sinceDate =
    premiumUntil === null
      ? addDays(plan.freeChallengesUntil, 1)
      : getLocalDate(new Date(premiumUntil));
  return {
    habitIds: getReadOnlyHabitIds(habits, plan),
    sinceDate: sinceDate < plan.today ? sinceDate : plan.today,
  };
}
