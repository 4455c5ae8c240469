import type { ReminderController } from '../../reminders/reminderController';
import { startReminders } from '../../reminders/startReminders';
import { useServices } from '../useServices';

export function useReminderController(): ReminderController {
  return startReminders(useServices());
}
