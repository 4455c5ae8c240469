import type { Sprint } from '@moonlap/api-client';
import { SPRINT_TOTAL_HOURS, sumLoggedMinutes } from '@moonlap/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSprintEnergy } from '../../hooks/sprint/useSprintEnergy';
import { useSprintFormatter } from '../../hooks/sprint/useSprintFormatter';
import { SPACING, SPHERE_COLOURS, useTheme } from '../../theme';
import { AppText, Icon, ProgressBar, Skeleton, TouchableCard } from '../common';

export const PastSprintRow = memo(function PastSprintRow({
  sprint,
}: {
  sprint: Sprint;
}): ReactElement {
  const navigation = useNavigation();
  const { colours } = useTheme();
  const { energies, isLoading } = useSprintEnergy(sprint);
  const { formatCycleDates, formatHours, formatStatus } = useSprintFormatter();
  if (isLoading) {
    return <Skeleton height={94} />;
  }
  const isCompleted = sprint.status === 'completed';
  const dates = formatCycleDates(sprint);
  const detail = `${formatStatus(sprint)} · ${formatHours(sumLoggedMinutes(energies))} of ${SPRINT_TOTAL_HOURS} h`;

  return (
    <TouchableCard
      accessibilityLabel={`${dates}, ${detail}`}
      onPress={() => navigation.navigate('SprintSummary', { sprintId: sprint.id })}
    >
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText weight="bold">{dates}</AppText>
          <AppText variant="label" colour="textSecondary">
            {detail}
          </AppText>
        </View>
        {isCompleted && <Icon name="checkmark-circle" size={22} colour={colours.success} />}
        <Icon name="chevron-forward" size={16} colour={colours.textSecondary} />
      </View>
      <View style={styles.bars}>
        {energies.map(({ sphere, plannedMinutes, fraction }) => (
          <View key={sphere} style={{ flex: plannedMinutes }}>
            <ProgressBar fraction={fraction} colour={SPHERE_COLOURS[sphere]} />
          </View>
        ))}
      </View>
    </TouchableCard>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: { flex: 1 },
  bars: { flexDirection: 'row', gap: SPACING.xs },
});
