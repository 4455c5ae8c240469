import type { WaterProgress } from '@moonlap/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ACCENT_COLOURS } from '../../theme';
import { ProgressBar } from '../common';

const MAX_WIDELY_SPACED_COUNT = 10;

/** One segment for each glass of the goal. */
export function WaterSegments({
  progress: { glasses, goal },
}: {
  progress: WaterProgress;
}): ReactElement {
  return (
    <View style={[styles.row, { gap: goal > MAX_WIDELY_SPACED_COUNT ? 2 : 4 }]}>
      {Array.from({ length: goal }, (_, index) => (
        <View key={index} style={styles.segment}>
          <ProgressBar fraction={index < glasses ? 1 : 0} colour={ACCENT_COLOURS.water} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, segment: { flex: 1 } });
