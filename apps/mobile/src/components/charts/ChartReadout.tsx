import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChartSelection } from '../../hooks/charts/useChartSelection';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useIsCompact } from '../../hooks/ui/useIsCompact';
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
  const isCompact = useIsCompact();
  useAnnouncement(selection.isUserSelected ? `${title}, ${detail}` : undefined);

  return (
    <View style={styles.row}>
      <View style={isCompact ? styles.fullWidthTexts : styles.texts}>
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
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginVertical: -SPACING.sm + 2,
    marginRight: -SPACING.md,
  },
  texts: { flex: 1 },
  fullWidthTexts: { width: '100%' },
});
