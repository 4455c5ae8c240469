import type { Challenge } from '@moonlap/api-client';
import { addDays, type ChallengeProgress, type LocalDate } from '@moonlap/domain';
import type { Formatter } from './formatter';

export function describeParticipants(
  { shared, participants }: Challenge,
  { formatNumber }: Formatter,
): string {
  if (!shared) {
    return 'Just for you';
  }
  return participants === 0 ? 'Be the first' : `${formatNumber(participants)} taking part`;
}

export function describeChallengeTerms(
  { days }: Challenge,
  today: LocalDate,
  { formatDate }: Formatter,
): string {
  const endDate = addDays(today, days - 1);
  const isThisYear = endDate.slice(0, 4) === today.slice(0, 4);
  const endText = formatDate(endDate, isThisYear ? 'dayMonth' : 'dayMonthYear');
  return `It becomes a daily habit from today until ${endText}. Nobody sees your check-ins.`;
}

export function describeChallengeResult({ doneCount, dayCount }: ChallengeProgress): string {
  return doneCount === dayCount
    ? `You did all ${dayCount} days!`
    : `You did ${doneCount} of ${dayCount} days.`;
}
