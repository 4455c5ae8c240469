import type { Habit } from '@moonlap/api-client';
import {
  addDays,
  DAYS_PER_WEEK,
  getCurrentBreak,
  getNextDueDate,
  hasHabitEnded,
  listWeekdays,
  type HabitBreak,
  type LocalDate,
  type Recurrence,
} from '@moonlap/domain';
import type { Formatter } from './formatter';

const SCHEDULE_NAMES: Record<string, string> = { '1,2,3,4,5': 'Weekdays', '0,6': 'Weekends' };

export function describeSchedule(
  { scheduleType, weekdays, intervalDays }: Recurrence,
  formatter: Formatter,
): string {
  if (scheduleType === 'interval') {
    return intervalDays === 1 ? 'Every day' : `Every ${intervalDays} days`;
  }
  if (weekdays.length === DAYS_PER_WEEK) {
    return 'Every day';
  }
  const names = listWeekdays(formatter.firstWeekday)
    .filter((weekday) => weekdays.includes(weekday))
    .map((weekday) => formatter.formatWeekday(weekday, 'short'));
  return SCHEDULE_NAMES[weekdays.join()] ?? names.join(', ');
}

export function describeStreak(streak: number, formatter: Formatter): string {
  return streak === 0 ? 'No streak yet' : `${formatter.formatNumber(streak)}-day streak`;
}

export function describeBreak(
  { startDate, endDate }: HabitBreak,
  today: LocalDate,
  { formatDate }: Formatter,
): string {
  if (endDate === today) {
    return 'On a break today';
  }
  const endText = formatDate(endDate, 'shortDayMonth');
  if (startDate <= today) {
    return `On a break until ${endText}`;
  }
  return startDate === endDate
    ? `Break on ${endText}`
    : `Break from ${formatDate(startDate, 'shortDayMonth')} to ${endText}`;
}

/** Returns when the habit is next due, or why it is not. */
export function describeHabitStatus(habit: Habit, today: LocalDate, formatter: Formatter): string {
  if (habit.endDate !== null && hasHabitEnded(habit, today)) {
    return `Ended ${formatter.formatDate(habit.endDate, 'shortDayMonthYear')}`;
  }
  if (habit.archived) {
    return 'Archived';
  }
  const currentBreak = getCurrentBreak(habit, today);
  if (currentBreak) {
    return describeBreak(currentBreak, today, formatter);
  }
  const nextDate = getNextDueDate(habit, today);
  if (nextDate === null) {
    return 'No days left';
  }
  if (nextDate <= addDays(today, 1)) {
    return nextDate === today ? 'Due today' : 'Due tomorrow';
  }
  return `Next on ${formatter.formatDate(nextDate, 'shortWeekdayDayMonth')}`;
}
