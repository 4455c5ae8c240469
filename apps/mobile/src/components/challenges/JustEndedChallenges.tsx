import { listRecentlyEndedChallenges } from '@moonlap/domain';
import type { ReactElement } from 'react';
import { useRecords } from '../../hooks/data/useRecords';
import { useToday } from '../../hooks/data/useToday';
import { EndedChallengeCard } from './EndedChallengeCard';

/** Shows how a challenge went on the day after its end, when its habit leaves Today. */
export function JustEndedChallenges(): ReactElement[] {
  const habits = listRecentlyEndedChallenges(useRecords('habits'), useToday(), 1);
  return habits.map((habit) => <EndedChallengeCard key={habit.id} habit={habit} />);
}
