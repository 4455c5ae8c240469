import { countDaysBetween, type LocalDate, type Reminder } from '@moonlap/domain';
import type { Formatter } from './formatter';

const RELATIVE_DAY_NAMES = ['today', 'tomorrow'];

/** Returns "today", "tomorrow" or "Fri, 22 Jan". */
export function formatReminderDay(
  { formatDate }: Formatter,
  { subject }: Reminder,
  today: LocalDate,
): string {
  return (
    RELATIVE_DAY_NAMES[countDaysBetween(today, subject.date)] ??
    formatDate(subject.date, 'shortWeekdayDayMonth')
  );
}

/** Returns "Next: tomorrow at 07:00". */
export function formatNextReminder(
  formatter: Formatter,
  reminder: Reminder,
  today: LocalDate,
): string {
  return `Next: ${formatReminderDay(formatter, reminder, today)} at ${formatter.formatTime(new Date(reminder.triggerAt))}`;
}
