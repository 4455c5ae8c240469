import { clampToRange } from '@moonlap/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../common';
import { AXIS_TEXT_STYLE, Y_AXIS_WIDTH } from './axisProps';

export const AXIS_LABELS_HEIGHT = 18;
const LABEL_WIDTH = 64;
/** Keeps the centre of the last label far enough from the edge of the card. */
const END_INSET = 10;

export interface AxisLabel {
  text: string;
  /** The label's centre, from the left edge of the plot. */
  x: number;
}

/** The labels of a horizontal axis. The chart library can only label data points. */
export function AxisLabels({
  labels,
  plotWidth,
}: {
  labels: readonly AxisLabel[];
  plotWidth: number;
}): ReactElement {
  return (
    <View style={styles.row}>
      {labels.map(({ text, x }) => (
        <AppText
          key={x}
          allowFontScaling={false}
          colour="textSecondary"
          align="center"
          style={[
            styles.label,
            { left: clampToRange(x, { min: 0, max: plotWidth - END_INSET }) - LABEL_WIDTH / 2 },
          ]}
        >
          {text}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: AXIS_LABELS_HEIGHT, marginLeft: Y_AXIS_WIDTH },
  label: { ...AXIS_TEXT_STYLE, position: 'absolute', width: LABEL_WIDTH },
});
