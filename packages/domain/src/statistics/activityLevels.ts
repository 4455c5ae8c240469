import type { DailyCount } from './dailyCounts';
import { isPerfectDay } from './perfectDays';

/** The shades of the activity calendar, from a day with nothing done to a perfect one. */
export const ACTIVITY_LEVELS = ['none', 'low', 'medium', 'high', 'perfect'] as const;

export type ActivityLevel = (typeof ACTIVITY_LEVELS)[number] | 'notDue';

export function getActivityLevel(count: Omit<DailyCount, 'date'>): ActivityLevel {
  if (count.dueCount === 0) {
    return 'notDue';
  }
  if (isPerfectDay(count)) {
    return 'perfect';
  }
  // The three levels between 'none' and 'perfect' each cover a third.
  return ACTIVITY_LEVELS[Math.ceil((3 * count.doneCount) / count.dueCount)]!;
}
