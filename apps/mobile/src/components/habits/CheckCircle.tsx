import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring, withTiming } from 'react-native-reanimated';
import { getForegroundColour, MIN_TARGET_SIZE, RADIUS, useTheme } from '../../theme';
import { Icon, Touchable } from '../common';

const CIRCLE_SIZE = 38;
/** The fill already shows the state, so the tick stays white on all but pale colours. */
const MIN_TICK_CONTRAST = 2.2;

interface CheckCircleProps {
  accessibilityLabel: string;
  colour: string;
  isChecked: boolean;
  isLocked: boolean;
  onPress(): void;
}

export function CheckCircle({
  accessibilityLabel,
  colour,
  isChecked,
  isLocked,
  onPress,
}: CheckCircleProps): ReactElement {
  const { colours } = useTheme();
  const fillStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isChecked ? 1 : 0, { duration: 90 }),
    transform: [{ scale: withSpring(isChecked ? 1 : 0.4, { duration: 350, dampingRatio: 0.5 }) }],
  }));

  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      accessibilityLabel={accessibilityLabel}
      hitSlop={{ top: 10, bottom: 10, right: 10 }}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View
        style={[styles.circle, styles.outline, { borderColor: isLocked ? colours.border : colour }]}
      >
        {isLocked && <Icon name="lock-closed" size={15} colour={colours.textSecondary} />}
      </View>
      <Animated.View style={[styles.circle, { backgroundColor: colour }, fillStyle]}>
        <Icon name="checkmark" size={24} colour={getForegroundColour(colour, MIN_TICK_CONTRAST)} />
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    position: 'absolute',
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  outline: { borderWidth: 2 },
});
