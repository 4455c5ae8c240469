import type { SprintReport } from '@moonlap/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { AppText, Card, EmojiBadge, ProgressBar, SectionHeader } from '../common';

export function HabitResultsCard({
  report: { habitResults, completion },
}: {
  report: SprintReport;
}): ReactElement | null {
  if (completion.percent === null) {
    return null;
  }
  return (
    <Card>
      <SectionHeader title="Habits" detail={`${completion.percent}% done`} />
      {habitResults.map(({ habit, doneCount, dueCount, percent }) => (
        <View
          key={habit.id}
          accessible
          accessibilityLabel={`${habit.name}, ${doneCount} of ${dueCount}, ${percent}%`}
          style={styles.row}
        >
          <EmojiBadge emoji={habit.icon} colour={habit.colour} size={36} />
          <View style={styles.result}>
            <View style={styles.texts}>
              <AppText weight="semiBold" style={styles.name}>
                {habit.name}
              </AppText>
              <AppText variant="label" colour="textSecondary">
                {doneCount} of {dueCount} · {percent}%
              </AppText>
            </View>
            <ProgressBar fraction={percent / 100} colour={habit.colour} height={6} />
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  result: { flex: 1, gap: SPACING.xs },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  name: { flexShrink: 1 },
});
