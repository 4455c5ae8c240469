import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADIUS } from '../../theme';

/** Progress in whole steps, on a gradient. It is a decoration: the text beside it states the value. */
export function SegmentStrip({
  segmentCount,
  filledCount,
}: {
  segmentCount: number;
  filledCount: number;
}): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.strip}>
      {Array.from({ length: segmentCount }, (_, index) => (
        <View key={index} style={[styles.segment, index < filledCount && styles.filled]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  strip: { flexDirection: 'row', gap: 2 },
  segment: {
    flex: 1,
    height: 6,
    borderRadius: RADIUS.round,
    backgroundColor: colours.trackOnGradient,
  },
  filled: { backgroundColor: colours.onGradient },
}));
