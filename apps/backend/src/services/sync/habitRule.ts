import { HabitEntity } from '../../entities/synced/habit.entity.js';
import type { Habit } from '../../validators/habit.validator.js';
import { wasPremiumAt } from './account.js';
import { getTodayRange } from './dates.js';
import {
  areChallengesFree,
  findLimitedHabits,
  isHabitActive,
  isHabitLimitReached,
  wasHabitReadOnly,
} from './habitLimit.js';
import type { Rule, SyncContext } from './types.js';

function restoreImmutableFields(sent: Habit, stored: Habit): Habit {
  const { createdAt, importedThroughDate, challengeId } = stored;
  const habit = { ...sent, createdAt, importedThroughDate, challengeId };
  if (challengeId === null) {
    return habit;
  }
  const { scheduleType, weekdays, intervalDays, startDate, endDate, previousSchedules } = stored;
  return { ...habit, scheduleType, weekdays, intervalDays, startDate, endDate, previousSchedules };
}

/** A future `importedThroughDate` would allow backdating on any plan until that date. */
function clampImportedThroughDate({ now, today }: SyncContext, habit: Habit): Habit {
  const { importedThroughDate } = habit;
  const isFuture = importedThroughDate !== null && importedThroughDate > getTodayRange(now).maxDate;
  return isFuture ? { ...habit, importedThroughDate: today } : habit;
}

function archiveHabit(habit: Habit, today: string): Habit {
  const hasOpenPause = habit.pauseDateRanges.some(({ endDate }) => endDate === null);
  const pauseDateRanges = hasOpenPause
    ? habit.pauseDateRanges
    : [...habit.pauseDateRanges, { startDate: today, endDate: null }];
  return { ...habit, archived: true, pauseDateRanges };
}

/** Returns the ids of the archived habits that can be restored without counting to the limit. */
async function findExemptHabitIds(context: SyncContext): Promise<string[]> {
  if (!areChallengesFree(context, context.today)) {
    return [];
  }
  const habits = await context.manager.find(HabitEntity, {
    select: { id: true },
    where: { userId: context.account.id, isCreatedByJoin: true, archived: true },
  });
  return habits.map((habit) => habit.id);
}

/** Habits that leave the limit's count go first. The others take free slots oldest first. */
export function getHabitSortKey(habit: Habit): string {
  return habit.archived ? '' : habit.createdAt;
}

export async function loadHabitRule(context: SyncContext): Promise<Rule<Habit>> {
  const { account, today } = context;
  const limitedHabits = await findLimitedHabits(context);
  const exemptHabitIds = await findExemptHabitIds(context);

  return ({ sent, stored }) => {
    const habit = stored
      ? restoreImmutableFields(sent, stored)
      : clampImportedThroughDate(context, sent);
    if (!isHabitActive(habit, today)) {
      return { record: habit };
    }

    if (stored && isHabitActive(stored, today)) {
      const edit = { habitId: habit.id, editedAt: habit.updatedAt };
      return wasHabitReadOnly(context, limitedHabits, edit)
        ? { rejection: 'habit_read_only' }
        : { record: habit };
    }

    const isAllowed =
      !isHabitLimitReached(context, limitedHabits) ||
      exemptHabitIds.includes(habit.id) ||
      wasPremiumAt(account, habit.updatedAt) ||
      (!stored && wasPremiumAt(account, habit.createdAt));
    return isAllowed
      ? { record: habit }
      : { record: archiveHabit(habit, today), code: 'habit_archived_by_limit' };
  };
}
