import { getLocalDate } from '@moonlap/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeError } from '../../formatting/errorText';
import type { ChallengeList } from '../../hooks/challenges/useChallengeList';
import { useIsOnline } from '../../hooks/data/useIsOnline';
import { useToday } from '../../hooks/data/useToday';
import { useFormatter } from '../../hooks/useFormatter';
import { SPACING } from '../../theme';
import { Banner, EmptyState, Skeleton } from '../common';

const ROW_HEIGHT = 70;

/** Says how old the list is while it cannot be refreshed. */
export function StaleListBanner({ list }: { list: ChallengeList }): ReactElement | null {
  const { formatDate, formatTime } = useFormatter();
  const isOnline = useIsOnline();
  const today = useToday();
  if (list.fetchedAt === undefined || (isOnline && !list.error)) {
    return null;
  }

  const fetchedAt = new Date(list.fetchedAt);
  const fetchedDate = getLocalDate(fetchedAt);
  const age = fetchedDate === today ? formatTime(fetchedAt) : formatDate(fetchedDate, 'dayMonth');
  const cause = isOnline ? 'We couldn’t refresh.' : 'You’re offline.';
  return (
    <Banner
      icon="cloud-offline-outline"
      message={`${cause} This list is from ${age}.`}
      action={{ title: 'Retry', onPress: list.reloadList }}
    />
  );
}

export function ChallengeSkeletons({ rowCount }: { rowCount: number }): ReactElement {
  return (
    <View accessible aria-busy accessibilityLabel="Loading challenges" style={styles.skeletons}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Skeleton key={index} height={ROW_HEIGHT} />
      ))}
    </View>
  );
}

/** Stands in for the rows while they load, when they failed to load, and when there are none. */
export function EmptyChallengeList({
  list,
  search,
}: {
  list: ChallengeList;
  search: string;
}): ReactElement {
  const navigation = useNavigation();
  if (list.challenges) {
    return (
      <EmptyState
        emoji={search ? '🔍' : '🏁'}
        title={search ? 'No challenge matches' : 'No shared challenges yet'}
        message="Start your own, and others can join it."
        action={{
          title: 'Create a challenge',
          onPress: () => navigation.navigate('ChallengeEditor'),
        }}
      />
    );
  }
  if (list.error) {
    return (
      <EmptyState
        emoji="📡"
        title="Challenges didn’t load"
        message={describeError(list.error)}
        action={{ title: 'Retry', onPress: list.reloadList }}
      />
    );
  }
  return <ChallengeSkeletons rowCount={5} />;
}

const styles = StyleSheet.create({ skeletons: { gap: SPACING.sm } });
