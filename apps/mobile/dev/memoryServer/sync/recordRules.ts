import type { Change, ChangeCode, CheckIn, Habit, Sprint } from '@moonlap/api-client';
import {
  canActivateHabit,
  countDaysBetween,
  getReadOnlyHabitIds,
  isHabitActive,
  MAX_BACKDATING_DAYS,
  type LocalDate,
  type PlanContext,
} from '@moonlap/domain';
import { isPremium, wasPremiumAt, wasPremiumSince } from '../accounts';
import { getDateAtOffset, getLatestPlausibleDate } from '../serverDates';
import type { Account } from '../state';
import { findRecord, listRecords } from './rows';

const EARLIEST_OFFSET_HOURS = -12;
const LATEST_OFFSET_HOURS = 14;

export interface PushContext {
  account: Account;
  today: LocalDate;
  now: Date;
  freeChallengesUntil: LocalDate;
}

/** The change to store, with a code if the user must be told. Without `change` it is rejected. */
export type RuleResult =
  { change: Change; code?: ChangeCode } | { change?: never; code: ChangeCode };

function getPlan({ account, now, today, freeChallengesUntil }: PushContext): PlanContext {
  return { isPremium: isPremium(account, now), today, freeChallengesUntil };
}

/** A challengeId that arrived through sync does not exempt its habit from the limit. */
function removeUnverifiedChallengeId(account: Account, habit: Habit): Habit {
  return account.joinedHabitIds.has(habit.id) ? habit : { ...habit, challengeId: null };
}

function listHabitsForLimit(account: Account): Habit[] {
  return listRecords(account, 'habits').map((habit) => removeUnverifiedChallengeId(account, habit));
}

function wasReadOnly(context: PushContext, habitId: string, editedAt: string): boolean {
  const editDate = getDateAtOffset(new Date(editedAt), EARLIEST_OFFSET_HOURS);
  const plan = { ...getPlan(context), today: editDate };
  const habits = listHabitsForLimit(context.account).filter((habit) =>
    isHabitActive(habit, context.today),
  );
  return (
    !wasPremiumSince(context.account, editedAt) && getReadOnlyHabitIds(habits, plan).has(habitId)
  );
}

function restoreImmutableFields(habit: Habit, stored: Habit): Habit {
  const { createdAt, importedThroughDate, challengeId } = stored;
  const restoredHabit = { ...habit, createdAt, importedThroughDate, challengeId };
  if (challengeId === null) {
    return restoredHabit;
  }
  const { scheduleType, weekdays, intervalDays, startDate, endDate, previousSchedules } = stored;
  const schedule = { scheduleType, weekdays, intervalDays, startDate, endDate, previousSchedules };
  return { ...restoredHabit, ...schedule };
}

function clampImportedThroughDate({ now, today }: PushContext, habit: Habit): Habit {
  const isFuture = (habit.importedThroughDate ?? today) > getLatestPlausibleDate(now);
  return isFuture ? { ...habit, importedThroughDate: today } : habit;
}

function applyHabitRules(context: PushContext, sent: Habit): RuleResult {
  const { account, today } = context;
  const stored = findRecord(account, 'habits', sent.id);
  const habit = stored
    ? restoreImmutableFields(sent, stored)
    : clampImportedThroughDate(context, sent);
  const accepted: RuleResult = { change: { collection: 'habits', record: habit } };
  if (!isHabitActive(habit, today)) {
    return accepted;
  }
  if (stored && isHabitActive(stored, today)) {
    return wasReadOnly(context, habit.id, habit.updatedAt) ? { code: 'habit_read_only' } : accepted;
  }
  const wasPremium =
    wasPremiumAt(account, habit.updatedAt) || (!stored && wasPremiumAt(account, habit.createdAt));
  const limitedHabit = removeUnverifiedChallengeId(account, habit);
  if (wasPremium || canActivateHabit(limitedHabit, listHabitsForLimit(account), getPlan(context))) {
    return accepted;
  }
  const pauseDateRanges = [...habit.pauseDateRanges, { startDate: today, endDate: null }];
  return {
    change: { collection: 'habits', record: { ...habit, archived: true, pauseDateRanges } },
    code: 'habit_archived_by_limit',
  };
}

function applyCheckInRules(context: PushContext, checkIn: CheckIn): RuleResult {
  const { account, now } = context;
  const { date, createdAt, habitId } = checkIn;
  const importedThroughDate = findRecord(account, 'habits', habitId)?.importedThroughDate;
  const isImported = Boolean(importedThroughDate && date <= importedThroughDate);
  if (isImported || findRecord(account, 'checkIns', checkIn.id)) {
    return { change: { collection: 'checkIns', record: checkIn } };
  }
  const latestDate = getDateAtOffset(new Date(createdAt), LATEST_OFFSET_HOURS);
  if (date > latestDate || date > getLatestPlausibleDate(now)) {
    return { code: 'future_date' };
  }
  const earliestDate = getDateAtOffset(new Date(createdAt), EARLIEST_OFFSET_HOURS);
  const ageInDays = countDaysBetween(date, earliestDate);
  if (ageInDays > 0 && !wasPremiumAt(account, createdAt)) {
    return { code: 'backdating_requires_premium' };
  }
  if (ageInDays > MAX_BACKDATING_DAYS) {
    return { code: 'backdating_too_old' };
  }
  if (wasReadOnly(context, habitId, createdAt)) {
    return { code: 'habit_read_only' };
  }
  const backdated = checkIn.backdated || ageInDays > 0;
  return { change: { collection: 'checkIns', record: { ...checkIn, backdated } } };
}

export function isSprintRunning({ status }: Sprint): boolean {
  return status === 'action' || status === 'reflection';
}

function applySprintRules({ account, now }: PushContext, sprint: Sprint): RuleResult {
  const isAnotherRunning = listRecords(account, 'sprints').some(
    (other) => other.id !== sprint.id && isSprintRunning(other),
  );
  if (!isSprintRunning(sprint) || !isAnotherRunning) {
    return { change: { collection: 'sprints', record: sprint } };
  }
  const record: Sprint = { ...sprint, status: 'superseded', endedAt: now.toISOString() };
  return { change: { collection: 'sprints', record }, code: 'sprint_superseded' };
}

export function applyRecordRules(context: PushContext, change: Change): RuleResult {
  if ('tombstone' in change) {
    return { change };
  }
  switch (change.collection) {
    case 'habits':
      return applyHabitRules(context, change.record);
    case 'checkIns':
      return applyCheckInRules(context, change.record);
    case 'sprints':
      return applySprintRules(context, change.record);
    default:
      return { change };
  }
}
