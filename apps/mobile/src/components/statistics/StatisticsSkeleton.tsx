import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { Skeleton } from '../common';

const TILE_KEYS = ['first', 'second', 'third'];

export function StatisticsSkeleton(): ReactElement {
  return (
    <View accessible aria-busy accessibilityLabel="Loading your statistics" style={styles.column}>
      <View style={styles.tiles}>
        {TILE_KEYS.map((key) => (
          <View key={key} style={styles.tile}>
            <Skeleton height={94} />
          </View>
        ))}
      </View>
      <Skeleton height={196} />
      <Skeleton height={228} />
      <Skeleton height={160} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.md },
  tiles: { flexDirection: 'row', gap: SPACING.sm },
  tile: { flex: 1 },
});
