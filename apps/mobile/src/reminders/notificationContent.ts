import type { PlannedReminder, ReminderRecords, ReminderSubject } from '@moonlap/domain';
import type { LocalNotification } from '../services/notifier/notifier';

type NotificationText = Pick<LocalNotification, 'title' | 'body'>;

const APP_LAUNCH_TEXT = 'Open Moonlap to keep your reminders coming.';

/** The text is written days ahead, so it states no count or streak that could be wrong by then. */
function getReminderText(records: ReminderRecords, subject: ReminderSubject): NotificationText {
  switch (subject.kind) {
    case 'habit': {
      const { icon, name } = records.habits.find(({ id }) => id === subject.habitId)!;
      return { title: `${icon} ${name}`, body: 'Now is a good moment for it.' };
    }
    case 'water':
      return { title: '💧 Time for a glass of water', body: 'One step closer to today’s goal.' };
    case 'sprint':
      return {
        title: '🌙 Reflection week starts today',
        body: '21 days of action are behind you. Take a few minutes to look back.',
      };
  }
}

export function buildReminderNotification(
  records: ReminderRecords,
  userId: string,
  { id, subject, triggerAt, needsAppLaunch }: PlannedReminder,
): LocalNotification {
  const { title, body } = getReminderText(records, subject);
  return {
    id,
    category: subject.kind,
    title,
    body: needsAppLaunch ? APP_LAUNCH_TEXT : body,
    triggerAt,
    userId,
    subject,
  };
}

export function getRefusalNoticeId(habitId: string): string {
  return `refusal:${habitId}`;
}

/** Returns the notification that reports a refused "Done" while the app is not on screen. */
export function buildRefusalNotice(
  reminder: LocalNotification,
  habitId: string,
  now: Date,
): LocalNotification {
  return {
    ...reminder,
    id: getRefusalNoticeId(habitId),
    category: 'notice',
    body: 'This check-in wasn’t saved. Tap to see why.',
    triggerAt: now.getTime(),
  };
}
