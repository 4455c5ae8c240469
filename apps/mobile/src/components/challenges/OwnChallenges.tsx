import type { Challenge } from '@moonlap/api-client';
import {
  isChallengeHabit,
  listRecentlyEndedChallenges,
  type ChallengeHabit,
} from '@moonlap/domain';
import type { ReactElement } from 'react';
import { useToday } from '../../hooks/data/useToday';
import { useHabitList } from '../../hooks/habits/useHabitList';
import { EndedChallengeCard } from './EndedChallengeCard';
import { RunningChallengeCard } from './RunningChallengeCard';

const RESULT_VISIBLE_DAY_COUNT = 14;

/** The user's running and recently ended challenges. They come from habits, so they show offline. */
export function OwnChallenges({ joined }: { joined: readonly Challenge[] }): ReactElement {
  const { habits, activeHabits } = useHabitList();
  const runningHabits = activeHabits.filter(isChallengeHabit);
  const endedHabits = listRecentlyEndedChallenges(
    habits,
    useToday(),
    RESULT_VISIBLE_DAY_COUNT,
  ).filter((ended) => runningHabits.every((running) => running.challengeId !== ended.challengeId));
  const findChallenge = (habit: ChallengeHabit): Challenge | undefined =>
    joined.find(({ id }) => id === habit.challengeId);

  return (
    <>
      {runningHabits.map((habit) => (
        <RunningChallengeCard key={habit.id} habit={habit} challenge={findChallenge(habit)} />
      ))}
      {endedHabits.map((habit) => (
        <EndedChallengeCard key={habit.id} habit={habit} challenge={findChallenge(habit)} />
      ))}
    </>
  );
}
