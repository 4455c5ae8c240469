import type { User } from '@moonlap/api-client';
import { getLocalDate } from '@moonlap/domain';
import type { Formatter } from './formatter';

/** Formats the local date of an ISO timestamp, as "14 Jan 2027". */
export function formatTimestampDate(timestamp: string, { formatDate }: Formatter): string {
  return formatDate(getLocalDate(new Date(timestamp)), 'shortDayMonthYear');
}

/** Returns "Free plan" or "Premium until 14 Jan 2028". */
export function describePlan(
  { premiumUntil }: User,
  isPremium: boolean,
  formatter: Formatter,
): string {
  if (!isPremium) {
    return 'Free plan';
  }
  return premiumUntil === null
    ? 'Premium'
    : `Premium until ${formatTimestampDate(premiumUntil, formatter)}`;
}
