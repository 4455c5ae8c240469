import {
  isPerfectDay,
  type DailyCount,
  type LocalDate,
  type WeeklyCompletion,
} from '@moonlap/domain';
import type { Formatter } from './formatter';

export function formatPercent(percent: number | null): string {
  return percent === null ? '–' : `${percent}%`;
}

export function formatWeekName(
  { startDate, days }: WeeklyCompletion,
  today: LocalDate,
  { formatDate }: Formatter,
): string {
  const endDate = days.at(-1)!.date;
  return endDate === today
    ? 'This week'
    : `${formatDate(startDate, 'shortDayMonth')} – ${formatDate(endDate, 'shortDayMonth')}`;
}

export function describeWeek(
  { percent, doneCount, dueCount, days }: WeeklyCompletion,
  { formatNumber, formatCount }: Formatter,
): string {
  if (percent !== null) {
    return `${percent}% · ${formatNumber(doneCount)} of ${formatCount(dueCount, 'check-in')}`;
  }
  // Today's open habits count in no percentage.
  return days.some((day) => day.dueCount > 0) ? 'No check-ins yet' : 'Nothing was due';
}

export function describeDay(day: DailyCount, today: LocalDate): string {
  const isToday = day.date === today;
  if (day.dueCount === 0) {
    return isToday ? 'Nothing is due' : 'Nothing was due';
  }
  const progress = `${day.doneCount} of ${day.dueCount} done`;
  if (isPerfectDay(day)) {
    return `Perfect day · ${progress}`;
  }
  return isToday ? `${progress} so far` : progress;
}

export function summariseTrend(weeks: readonly WeeklyCompletion[]): string {
  const title = `Week by week, last ${weeks.length} weeks.`;
  const percents = weeks.flatMap(({ percent }) => percent ?? []);
  if (percents.length < 2) {
    return `${title} ${percents.length === 0 ? 'No results yet' : `One week so far, at ${percents[0]}%`}.`;
  }
  return `${title} From ${percents[0]}% to ${percents.at(-1)}%. The best week reached ${Math.max(...percents)}%.`;
}

export function summariseActivity(days: readonly DailyCount[], { formatCount }: Formatter): string {
  const activeDayCount = days.filter(({ doneCount }) => doneCount > 0).length;
  return `Activity, last 6 months. Check-ins on ${formatCount(activeDayCount, 'day')}, and ${formatCount(days.filter(isPerfectDay).length, 'perfect day')}.`;
}
