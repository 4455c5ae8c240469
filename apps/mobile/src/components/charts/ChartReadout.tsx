import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChartSelection } from '../../hooks/charts/useChartSelection';
import { SPACING } from '../../theme';
import { AppText, IconButton } from '../common';

interface ChartReadoutProps {
  title: string;
  detail: string;
  /** Names the buttons: "Previous week". */
  itemName: string;
  selection: ChartSelection;
}

/** States the selected value of a chart, with buttons that move to its neighbours. */
export function ChartReadout({
  title,
  detail,
  itemName,
  selection,
}: ChartReadoutProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <AppText variant="label" weight="bold">
          {title}
        </AppText>
        <AppText variant="caption" colour="textSecondary">
          {detail}
        </AppText>
      </View>
      <IconButton
        icon="chevron-back"
        variant="plain"
        accessibilityLabel={`Previous ${itemName}`}
        isDisabled={selection.isFirst}
        onPress={() => selection.moveSelection(-1)}
      />
      <IconButton
        icon="chevron-forward"
        variant="plain"
        accessibilityLabel={`Next ${itemName}`}
        isDisabled={selection.isLast}
        onPress={() => selection.moveSelection(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -SPACING.sm + 2,
    marginRight: -SPACING.md,
  },
  texts: { flex: 1 },
});
