import type { WeightEntry } from '@moonlap/api-client';
import { getWeightChange } from '@moonlap/domain';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { formatEntryDay, formatWeight, formatWeightDifference } from '../../formatting/weightText';
import { useToday } from '../../hooks/data/useToday';
import { useFormatter } from '../../hooks/useFormatter';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import { ListRow } from '../common';

interface WeightEntryRowProps {
  entry: WeightEntry;
  /** Undefined for the oldest entry, which is the last row. */
  previousEntry: WeightEntry | undefined;
  isFirstRow: boolean;
  onPress(entry: WeightEntry): void;
}

/** One row of a virtualised list. Together the rows draw a card. */
export const WeightEntryRow = memo(function WeightEntryRow({
  entry,
  previousEntry,
  isFirstRow,
  onPress,
}: WeightEntryRowProps): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();
  const today = useToday();

  return (
    <View style={[styles.row, isFirstRow && styles.first, !previousEntry && styles.last]}>
      <View style={!isFirstRow && styles.divided}>
        <ListRow
          title={formatWeight(entry.kg, formatter)}
          subtitle={formatEntryDay(entry.date, today, formatter)}
          value={
            previousEntry &&
            formatWeightDifference(getWeightChange(previousEntry, entry).kg, formatter)
          }
          onPress={() => onPress(entry)}
        />
      </View>
    </View>
  );
});

const useStyles = createThemedStyles((colours) => ({
  row: {
    paddingHorizontal: SPACING.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  divided: { borderTopWidth: 1, borderTopColor: colours.border },
}));
