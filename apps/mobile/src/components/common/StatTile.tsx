import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCompact } from '../../hooks/ui/useIsCompact';
import { SPACING } from '../../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Skeleton } from './Skeleton';

interface StatTileProps {
  icon: IconName;
  iconColour: string;
  label: string;
  /** Undefined while it loads. */
  value: string | undefined;
}

export function StatTile({ icon, iconColour, label, value }: StatTileProps): ReactElement {
  const isCompact = useIsCompact();
  return (
    <Card accessible accessibilityLabel={`${label}, ${value ?? 'loading'}`} style={styles.tile}>
      <View style={isCompact ? styles.inlineHeadline : styles.headline}>
        <Icon name={icon} size={isCompact ? 26 : 18} colour={iconColour} />
        <View style={styles.value}>
          {value === undefined ? (
            <Skeleton height={22} width={44} radius={6} />
          ) : (
            <AppText variant="subtitle">{value}</AppText>
          )}
        </View>
      </View>
      <AppText variant="caption" colour="textSecondary">
        {label}
      </AppText>
    </Card>
  );
}

/** Lays tiles out side by side at equal widths, or stacked when the text is large. */
export function TileRow({ children }: PropsWithChildren): ReactElement {
  return <View style={[styles.row, useIsCompact() && styles.stacked]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  stacked: { flexDirection: 'column' },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    width: '100%',
    gap: 0,
    padding: SPACING.md + 1,
    paddingRight: 2,
  },
  headline: { gap: SPACING.xs },
  inlineHeadline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  value: { minHeight: 28, justifyContent: 'center' },
});
