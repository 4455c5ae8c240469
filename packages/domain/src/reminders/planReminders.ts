import { getCurrentSprint } from '../sprints';
import { getNextHabitReminder, listRemindedHabits } from './habitReminders';
import type { Reminder, ReminderRecords } from './reminder';
import { getNextSprintReminder } from './sprintReminders';
import { getNextWaterReminder } from './waterReminders';

export const MAX_PENDING_REMINDERS = 50;

export interface PlannedReminder extends Reminder {
  /** True when the next reminder in time did not fit, so the app has to run again to schedule it. */
  needsAppLaunch: boolean;
}

/** Returns the first reminder of one habit, of water or of a sprint that is later than `after`. */
type ReminderSource = (after: Date) => Reminder | null;

interface Candidate {
  reminder: Reminder;
  source: ReminderSource;
}

function listSources(records: ReminderRecords): ReminderSource[] {
  const sprint = getCurrentSprint(records.sprints);
  return [
    ...listRemindedHabits(records).map(
      (habit) => (after: Date) => getNextHabitReminder(records, habit, after),
    ),
    (after) => (sprint ? getNextSprintReminder(sprint, after) : null),
    (after) => getNextWaterReminder(records, after),
  ];
}

function findCandidate(source: ReminderSource, after: Date): Candidate[] {
  const reminder = source(after);
  return reminder ? [{ reminder, source }] : [];
}

function findSuccessor({ reminder, source }: Candidate): Candidate[] {
  return findCandidate(source, new Date(reminder.triggerAt));
}

/** Ties are ordered by id, so that the plan does not depend on the order of the records. */
function sortByTime(candidates: Candidate[]): Candidate[] {
  return candidates.sort(
    ({ reminder: left }, { reminder: right }) =>
      left.triggerAt - right.triggerAt || (left.id < right.id ? -1 : 1),
  );
}

/**
 * Returns the reminders that should be pending at `now`, in time order. The next reminder of each
 * habit, of water and of the sprint is reserved; later ones fill the list up to `maxCount`.
 */
export function planReminders(
  records: ReminderRecords,
  now: Date,
  maxCount: number = MAX_PENDING_REMINDERS,
): PlannedReminder[] {
  const firstCandidates = sortByTime(
    listSources(records).flatMap((source) => findCandidate(source, now)),
  );
  const accepted = firstCandidates.slice(0, maxCount);
  let queue = sortByTime([...firstCandidates.slice(maxCount), ...accepted.flatMap(findSuccessor)]);
  while (queue[0] && accepted.length < maxCount) {
    accepted.push(queue[0]);
    queue = sortByTime([...queue.slice(1), ...findSuccessor(queue[0])]);
  }

  const firstOmittedAt = queue[0]?.reminder.triggerAt;
  const reminders = sortByTime(accepted).map((candidate) => candidate.reminder);
  return reminders.map((reminder, index) => ({
    ...reminder,
    needsAppLaunch:
      firstOmittedAt !== undefined &&
      (reminders[index + 1]?.triggerAt ?? Infinity) > firstOmittedAt,
  }));
}
