import {
  MAX_PENDING_REMINDERS,
  isReminderRelevant,
  planReminders,
  type ReminderRecords,
} from '@moonlap/domain';
import type { LocalNotification, Notifier } from '../services/notifier/notifier';
import { buildReminderNotification } from './notificationContent';

/** Android delivers an inexact alarm up to an hour after its time. */
const MAX_DELIVERY_DELAY_MS = 3_600_000;

export interface ReminderSnapshot {
  userId: string;
  records: ReminderRecords;
  now: Date;
}

function isRelevant(
  { userId, records }: ReminderSnapshot,
  notification: LocalNotification,
): boolean {
  return (
    notification.userId === userId &&
    (notification.category === 'notice' || isReminderRelevant(records, notification.subject))
  );
}

/** Cancelling such a notification would lose it: the plan holds only future reminders. */
function isAwaitingDelivery(snapshot: ReminderSnapshot, notification: LocalNotification): boolean {
  const delayMs = snapshot.now.getTime() - notification.triggerAt;
  return delayMs >= 0 && delayMs < MAX_DELIVERY_DELAY_MS && isRelevant(snapshot, notification);
}

function planNotifications(
  { userId, records, now }: ReminderSnapshot,
  maxCount: number,
): LocalNotification[] {
  return planReminders(records, now, maxCount).map((reminder) =>
    buildReminderNotification(records, userId, reminder),
  );
}

/**
 * Makes the pending notifications equal to the plan, or cancels all when `snapshot` is null.
 * Schedules only those that differ, unless `shouldRescheduleAll` is true.
 */
export async function reconcilePendingNotifications(
  notifier: Notifier,
  snapshot: ReminderSnapshot | null,
  shouldRescheduleAll: boolean,
): Promise<void> {
  const pending = await notifier.listPendingNotifications();
  const overdue = pending.filter(
    (notification) => snapshot && isAwaitingDelivery(snapshot, notification),
  );
  const planned = snapshot
    ? planNotifications(snapshot, MAX_PENDING_REMINDERS - overdue.length)
    : [];

  const expectedIds = new Set([...overdue, ...planned].map(({ id }) => id));
  for (const { id } of pending) {
    if (!expectedIds.has(id)) {
      await notifier.cancelNotification(id);
    }
  }
  const serialisedPending = new Set(pending.map((notification) => JSON.stringify(notification)));
  for (const notification of planned) {
    if (shouldRescheduleAll || !serialisedPending.has(JSON.stringify(notification))) {
      await notifier.scheduleNotification(notification);
    }
  }
}

function getGroupKey({ category, subject }: LocalNotification): string {
  return subject.kind === 'habit' ? `${category}:${subject.habitId}` : category;
}

/** Dismisses what is no longer relevant, and all but the latest reminder of each habit and of water. */
export async function reconcileDisplayedNotifications(
  notifier: Notifier,
  snapshot: ReminderSnapshot | null,
): Promise<void> {
  const displayed = await notifier.listDisplayedNotifications();
  for (const notification of displayed) {
    const isSuperseded = displayed.some(
      (other) =>
        getGroupKey(other) === getGroupKey(notification) &&
        other.triggerAt > notification.triggerAt,
    );
    if (!snapshot || isSuperseded || !isRelevant(snapshot, notification)) {
      await notifier.dismissNotification(notification.id);
    }
  }
}
