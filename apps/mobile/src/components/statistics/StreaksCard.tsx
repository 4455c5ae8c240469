import type { HabitStreak, StreakRanking } from '@moonlap/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCompact } from '../../hooks/ui/useIsCompact';
import { useFormatter } from '../../hooks/useFormatter';
import { MIN_TARGET_SIZE, SPACING } from '../../theme';
import {
  AppText,
  Button,
  Card,
  EmojiBadge,
  ProgressBar,
  SectionHeader,
  Touchable,
} from '../common';

const COLLAPSED_ROW_COUNT = 6;

export function StreaksCard({ currentStreaks, bestStreak }: StreakRanking): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleStreaks = isExpanded ? currentStreaks : currentStreaks.slice(0, COLLAPSED_ROW_COUNT);

  return (
    <Card style={styles.card}>
      <SectionHeader title="Current streaks" />
      {currentStreaks.length === 0 && (
        <AppText variant="label" colour="textSecondary">
          No habit is active right now. Add or restore one to start a streak.
        </AppText>
      )}
      {visibleStreaks.map((streak) => (
        <StreakRow key={streak.habit.id} streak={streak} bestStreak={bestStreak} />
      ))}
      {currentStreaks.length > COLLAPSED_ROW_COUNT && (
        <Button
          title={isExpanded ? 'Show fewer' : `Show all ${currentStreaks.length} habits`}
          variant="text"
          size="small"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}

function StreakRow({
  streak: { habit, currentStreak },
  bestStreak,
}: {
  streak: HabitStreak;
  bestStreak: number;
}): ReactElement {
  const navigation = useNavigation();
  const { formatCount } = useFormatter();
  const isCompact = useIsCompact();
  const lengthText = formatCount(currentStreak, 'day');

  return (
    <Touchable
      accessibilityLabel={`${habit.name}, ${lengthText}`}
      onPress={() => navigation.navigate('HabitDetail', { habitId: habit.id })}
      style={styles.row}
    >
      <EmojiBadge emoji={habit.icon} colour={habit.colour} size={36} />
      <View style={styles.progress}>
        <View style={!isCompact && styles.texts}>
          <AppText variant="label" weight="bold" style={!isCompact && styles.name}>
            {habit.name}
          </AppText>
          <AppText variant="label" colour="textSecondary">
            {lengthText}
          </AppText>
        </View>
        <ProgressBar
          fraction={currentStreak / Math.max(1, bestStreak)}
          colour={habit.colour}
          height={7}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm - 2 },
  row: { minHeight: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  progress: { flex: 1, gap: 5, paddingVertical: SPACING.xs },
  texts: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  name: { flex: 1 },
});
