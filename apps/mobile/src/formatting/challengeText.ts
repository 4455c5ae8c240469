import type { Challenge } from '@moonlap/api-client';
import type { ChallengeProgress } from '@moonlap/domain';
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

export function describeChallengeResult({ doneCount, dayCount }: ChallengeProgress): string {
  return doneCount === dayCount
    ? `You did all ${dayCount} days!`
    : `You did ${doneCount} of ${dayCount} days.`;
}
