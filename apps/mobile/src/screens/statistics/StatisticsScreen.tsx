import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EmptyState, Screen, TabHeader } from '../../components/common';
import { StatisticsOverview } from '../../components/statistics/StatisticsOverview';
import { StatisticsSkeleton } from '../../components/statistics/StatisticsSkeleton';
import { useIsHistoryLoaded } from '../../hooks/data/useIsHistoryLoaded';
import { useRecords } from '../../hooks/data/useRecords';

export function StatisticsScreen(): ReactElement {
  const navigation = useNavigation();
  const hasHabits = useRecords('habits').length > 0;
  const isHistoryLoaded = useIsHistoryLoaded();

  return (
    <Screen>
      <TabHeader title="Statistics" />
      {hasHabits && (isHistoryLoaded ? <StatisticsOverview /> : <StatisticsSkeleton />)}
      {!hasHabits && (
        <EmptyState
          emoji="📈"
          title="Your progress will show here"
          message="Streaks and weekly trends begin with your first check-in."
          action={{ title: 'Create a habit', onPress: () => navigation.navigate('HabitEditor') }}
        />
      )}
    </Screen>
  );
}
