import { usePermissionOffer } from '../../hooks/reminders/usePermissionOffer';
import { useReminderIntents } from '../../hooks/reminders/useReminderIntents';

/** Connects reminders to the screens. It is mounted once for a session, inside the navigation. */
export function ReminderHost(): null {
  useReminderIntents();
  usePermissionOffer();
  return null;
}
