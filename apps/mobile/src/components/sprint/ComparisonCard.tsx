import type { Sprint } from '@moonlap/api-client';
import {
  compareSprints,
  SPHERE_NAMES,
  type ComparisonRow,
  type SprintReport,
} from '@moonlap/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSprintFormatter } from '../../hooks/sprint/useSprintFormatter';
import { useSprintResults } from '../../hooks/sprint/useSprintResults';
import { useIsCompact } from '../../hooks/ui/useIsCompact';
import { applyOpacity, createThemedStyles, RADIUS, SPACING } from '../../theme';
import { AppText, Card, SectionHeader, Skeleton } from '../common';

const MEASURES: Record<ComparisonRow['measure'], { name: string; unit: string }> = {
  total: { name: 'All hours', unit: ' h' },
  drive: { name: SPHERE_NAMES.drive, unit: ' h' },
  foundation: { name: SPHERE_NAMES.foundation, unit: ' h' },
  joy: { name: SPHERE_NAMES.joy, unit: ' h' },
  completion: { name: 'Habits done', unit: '%' },
  perfectDays: { name: 'Perfect days', unit: '' },
};

export function ComparisonCard({
  report,
  previousSprint,
}: {
  report: SprintReport;
  previousSprint: Sprint;
}): ReactElement {
  const { formatCycleDates, formatStatus } = useSprintFormatter();
  const previousReport = useSprintResults(previousSprint)?.report;
  if (!previousReport) {
    return <Skeleton height={280} />;
  }

  return (
    <Card>
      <View>
        <SectionHeader title="Against the sprint before" />
        <AppText variant="label" colour="textSecondary">
          {formatCycleDates(previousSprint)} · {formatStatus(previousSprint)}
        </AppText>
      </View>
      {compareSprints(previousReport, report).map((row) => (
        <MeasureRow key={row.measure} {...row} />
      ))}
    </Card>
  );
}

function MeasureRow({ measure, previous, current, difference }: ComparisonRow): ReactElement {
  const styles = useStyles();
  const { formatNumber } = useSprintFormatter();
  const { name, unit } = MEASURES[measure];
  const previousText = formatNumber(previous, 2);
  const currentText = formatNumber(current, 2) + unit;
  const isGain = difference > 0;
  const isCompact = useIsCompact();

  return (
    <View
      accessible
      accessibilityLabel={`${name}, from ${previousText} to ${currentText}`}
      style={styles.row}
    >
      <AppText weight="semiBold" style={isCompact ? styles.nameAbove : styles.name}>
        {name}
      </AppText>
      <AppText variant="label" colour="textSecondary">
        {previousText} →{' '}
        <AppText variant="label" weight="bold">
          {currentText}
        </AppText>
      </AppText>
      <View style={[styles.difference, isGain && styles.gain]}>
        <AppText variant="caption" weight="bold" colour={isGain ? 'success' : 'textSecondary'}>
          {difference === 0
            ? 'same'
            : `${isGain ? '+' : '−'}${formatNumber(Math.abs(difference), 2)}`}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  name: { flexGrow: 1 },
  nameAbove: { width: '100%' },
  difference: {
    minWidth: 56,
    alignItems: 'center',
    paddingVertical: 3,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.round,
    backgroundColor: colours.surfaceMuted,
  },
  gain: { backgroundColor: applyOpacity(colours.success, 0.07) },
}));
