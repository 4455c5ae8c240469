import type { Sprint } from '@moonlap/api-client';
import {
  convertToHours,
  countDaysBetween,
  getSprintCutoffDate,
  getSprintDate,
  getSprintDayNumber,
  getSprintPhase,
  MINUTES_PER_HOUR,
  SPHERE_NAMES,
  SPRINT_ACTION_DAYS,
  SPRINT_CYCLE_DAYS,
  type LocalDate,
  type SprintPace,
} from '@moonlap/domain';
import type { Formatter } from './formatter';

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

export interface SprintFormatter extends Formatter {
  /** Returns "6.5" for 390. */
  formatHours(minutes: number): string;
  /** Returns "45 min" or "1 h 30 min". */
  formatDuration(minutes: number): string;
  /** Returns "Today", "Yesterday", "Tomorrow" or a short date. */
  formatDay(date: LocalDate): string;
  /** Returns the first and last date of the cycle. A past year is shown even without `hasYear`. */
  formatCycleDates(sprint: Sprint, options?: { hasYear: boolean }): string;
  formatStatus(sprint: Sprint): string;
  formatPace(pace: SprintPace): string;
}

export function createSprintFormatter(formatter: Formatter, today: LocalDate): SprintFormatter {
  const { formatCount, formatDate, formatNumber } = formatter;

  function formatLongDuration(minutes: number): string {
    return minutes < 2 * MINUTES_PER_HOUR
      ? formatCount(minutes, 'minute')
      : `${formatNumber(convertToHours(minutes), 2)} hours`;
  }

  function formatDuration(minutes: number): string {
    const wholeHours = Math.floor(minutes / MINUTES_PER_HOUR);
    const extraMinutes = minutes % MINUTES_PER_HOUR;
    if (wholeHours === 0) {
      return `${extraMinutes} min`;
    }
    return extraMinutes === 0 ? `${wholeHours} h` : `${wholeHours} h ${extraMinutes} min`;
  }

  function formatCycleDates({ startDate }: Sprint, { hasYear } = { hasYear: false }): string {
    const endDate = getSprintDate(startDate, SPRINT_CYCLE_DAYS);
    const isYearShown = hasYear || endDate.slice(0, 4) < today.slice(0, 4);
    if (startDate.slice(0, 7) === endDate.slice(0, 7)) {
      // The day is the first number in either order: "3 – 30 January" or "January 3 – 30".
      const yearStyle = hasYear ? 'dayMonthYear' : 'shortDayMonthYear';
      const endText = formatDate(endDate, isYearShown ? yearStyle : 'dayMonth');
      return endText.replace(/\d+/, (endDay) => `${Number(startDate.slice(8))} – ${endDay}`);
    }
    const hasStartYear = hasYear && startDate.slice(0, 4) !== endDate.slice(0, 4);
    return `${formatDate(startDate, hasStartYear ? 'shortDayMonthYear' : 'shortDayMonth')} – ${formatDate(endDate, isYearShown ? 'shortDayMonthYear' : 'shortDayMonth')}`;
  }

  function formatStatus(sprint: Sprint): string {
    const dayNumber = getSprintDayNumber(sprint.startDate, getSprintCutoffDate(sprint, today));
    switch (getSprintPhase(sprint, today)) {
      case 'upcoming':
        return dayNumber === 0 ? 'Starts tomorrow' : `Starts in ${1 - dayNumber} days`;
      case 'action':
        return `Day ${dayNumber} of ${SPRINT_ACTION_DAYS}`;
      case 'reflection':
        return `Reflection · Day\u00a0${dayNumber}`;
      case 'overdue':
        return 'Reflection';
      case 'completed':
        return 'Completed';
      case 'quit':
        return `Quit on day ${Math.max(1, dayNumber)}`;
      case 'superseded':
        return 'Set aside';
    }
  }

  function formatPace({
    sphere,
    remainingMinutes,
    remainingDayCount,
    minutesPerDay,
  }: SprintPace): string {
    const remainder = `${formatLongDuration(remainingMinutes)} of ${SPHERE_NAMES[sphere]} to go`;
    return remainingDayCount === 1
      ? `Last day: ${remainder}.`
      : `${remainder}: about ${formatLongDuration(minutesPerDay)} a day.`;
  }

  return {
    ...formatter,
    formatHours: (minutes) => formatNumber(convertToHours(minutes), 2),
    formatDay: (date) =>
      RELATIVE_DAY_NAMES[countDaysBetween(today, date)] ?? formatDate(date, 'shortWeekdayDayMonth'),
    formatDuration,
    formatCycleDates,
    formatStatus,
    formatPace,
  };
}
