import { DAYS_PER_WEEK, type WeeklyCompletion } from '@moonlap/domain';
import type { Formatter } from '../../formatting/formatter';
import type { AxisLabel } from '../charts/AxisLabels';

/** Labels the first week that starts in each month. */
export function listMonthLabels(
  weeks: readonly WeeklyCompletion[],
  columnWidth: number,
  { formatDate }: Formatter,
): AxisLabel[] {
  return weeks.flatMap(({ startDate }, index) => {
    const dayOfMonth = Number(startDate.slice(-2));
    return dayOfMonth <= DAYS_PER_WEEK
      ? { text: formatDate(startDate, 'shortMonth'), x: (index + 0.5) * columnWidth }
      : [];
  });
}

export function listWeekLabels(
  weeks: readonly WeeklyCompletion[],
  columnWidth: number,
  { formatDate }: Formatter,
): AxisLabel[] {
  return weeks.map(({ startDate }, index) => ({
    text: index === weeks.length - 1 ? 'This week' : formatDate(startDate, 'shortDayMonth'),
    x: (index + 0.5) * columnWidth,
  }));
}
