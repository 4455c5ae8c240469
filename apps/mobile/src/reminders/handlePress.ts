import type { ReminderSubject } from '@moonlap/domain';
import { z } from 'zod';
import type { Account } from '../session/account';
import type { SessionManager } from '../session/sessionManager';
import type { NotificationEvent } from '../services/notifier/notifier';
import { defineLocalValue } from '../store/localValueStore';
import { saveGlasses } from '../store/waterLog';
import { saveReminderCheckIn, type CheckInRefusal } from './reminderCheckIn';
import { readPlanContext } from './reminderRecords';

/** What the screens have to do after a press. */
export type ReminderIntent =
  { type: 'open'; subject: ReminderSubject } | { type: 'explain'; refusal: CheckInRefusal };

const MAX_HANDLED_PRESS_COUNT = 100;

const HANDLED_PRESSES = defineLocalValue<string[]>({
  key: 'handledNotificationPresses',
  schema: z.array(z.string()),
  defaultValue: [],
});

/** Returns false if the same press was handled before, in this process or an earlier one. */
function claimPress({ database }: Account, { type, notification }: NotificationEvent): boolean {
  const key = `${type}:${notification.id}:${notification.triggerAt}`;
  const handledKeys = database.values.getValue(HANDLED_PRESSES);
  if (handledKeys.includes(key)) {
    return false;
  }
  database.values.setValue(HANDLED_PRESSES, [...handledKeys, key].slice(-MAX_HANDLED_PRESS_COUNT));
  return true;
}

/** Applies a press on a notification or on its button, at most once. */
export async function handlePress(
  manager: SessionManager,
  account: Account,
  event: NotificationEvent,
  now: Date,
): Promise<ReminderIntent | null> {
  const { subject, category, userId } = event.notification;
  if (userId !== account.user.getState().id) {
    return null;
  }
  const plan = readPlanContext(manager, account, now);
  const { today } = plan;
  const isWrite = event.type === 'actionPressed' || category === 'notice';
  if (isWrite && subject.date < today) {
    await account.records.loadHistory();
  }
  if (!claimPress(account, event)) {
    return null;
  }

  if (isWrite && subject.kind === 'habit') {
    const refusal = saveReminderCheckIn(account.records, subject, plan, now);
    return refusal && { type: 'explain', refusal };
  }
  if (isWrite && subject.kind === 'water') {
    // After a flight to the west, the reminder's date can be tomorrow.
    saveGlasses(account.records, 1, { date: subject.date < today ? subject.date : today, today });
    return null;
  }
  return { type: 'open', subject };
}
