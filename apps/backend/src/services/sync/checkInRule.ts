import type { CheckIn, Habit } from '../../validators/habit.validator.js';
import { wasPremiumAt } from './account.js';
import { addDays, getEarliestLocalDate, getLatestLocalDate, getTodayRange } from './dates.js';
import { canHaveReadOnlyHabits, findLimitedHabits, wasHabitReadOnly } from './habitLimit.js';
import type { Rule, SyncContext } from './types.js';

const MAX_BACKDATING_DAYS = 30;

function isImportedHistory({ date }: CheckIn, { importedThroughDate }: Habit): boolean {
  return importedThroughDate !== null && date <= importedThroughDate;
}

/** A check-in is judged by when it was made, and gets the benefit of every time zone. */
export async function loadCheckInRule(context: SyncContext): Promise<Rule<CheckIn>> {
  const limitedHabits = canHaveReadOnlyHabits(context.account)
    ? await findLimitedHabits(context)
    : [];
  const { maxDate } = getTodayRange(context.now);

  return ({ sent, stored, parent }) => {
    if (stored || isImportedHistory(sent, parent as Habit)) {
      return { record: sent };
    }

    const { habitId, date, createdAt } = sent;
    if (date > maxDate || date > getLatestLocalDate(createdAt)) {
      return { rejection: 'future_date' };
    }

    const earliestDate = getEarliestLocalDate(createdAt);
    const isBackdated = date < earliestDate;
    if (isBackdated && !wasPremiumAt(context.account, createdAt)) {
      return { rejection: 'backdating_requires_premium' };
    }
    if (isBackdated && date < addDays(earliestDate, -MAX_BACKDATING_DAYS)) {
      return { rejection: 'backdating_too_old' };
    }
    if (wasHabitReadOnly(context, limitedHabits, { habitId, editedAt: createdAt })) {
      return { rejection: 'habit_read_only' };
    }
    return { record: isBackdated ? { ...sent, backdated: true } : sent };
  };
}
