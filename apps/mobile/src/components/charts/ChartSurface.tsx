import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { Y_AXIS_WIDTH } from './axisProps';

const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ChartSurfaceProps {
  /** What a screen reader says in place of the drawing. */
  summary: string;
  /** Describes the selected value. */
  valueText: string;
  /** `x` counts from the left edge of the plot, and `y` from the top of the surface. */
  onTap(x: number, y: number): void;
  /** Called when a screen reader's user swipes up (1) or down (-1). */
  onStep(step: number): void;
  children: ReactNode;
}

/** Makes a whole chart one control, because its bars, cells and points are too small for a thumb. */
export function ChartSurface({
  summary,
  valueText,
  onTap,
  onStep,
  children,
}: ChartSurfaceProps): ReactElement {
  const { haptics } = useServices();
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      accessibilityLabel={summary}
      aria-valuetext={valueText}
      accessibilityActions={STEP_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent }) => {
        haptics.playSelection();
        onTap(nativeEvent.locationX - Y_AXIS_WIDTH, nativeEvent.locationY);
      }}
    >
      <View aria-hidden style={styles.drawing}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ drawing: { pointerEvents: 'none' } });
