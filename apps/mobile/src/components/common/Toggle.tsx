import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useServices } from '../../hooks/useServices';
import { applyOpacity, RADIUS, useTheme } from '../../theme';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface ToggleProps {
  accessibilityLabel: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function Toggle({ accessibilityLabel, isOn, onChange }: ToggleProps): ReactElement {
  const { colours } = useTheme();
  const { haptics } = useServices();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));

  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      accessibilityLabel={accessibilityLabel}
      hitSlop={8}
      onPress={() => {
        haptics.playSelection();
        onChange(!isOn);
      }}
      style={[
        styles.track,
        { backgroundColor: isOn ? colours.primary : applyOpacity(colours.textSecondary, 0.4) },
      ]}
    >
      <Animated.View style={[styles.thumb, { backgroundColor: colours.white }, thumbStyle]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, height: 30, padding: 3, borderRadius: RADIUS.round },
  thumb: { width: 24, height: 24, borderRadius: 12 },
});
