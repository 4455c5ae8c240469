import { NavigationContext } from '@react-navigation/native';
import { memo, useContext, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../../theme';
import { Snowfall } from './art/Snowfall';

/** Lies behind a screen's content. Screens outside the navigator have no focus, and so no snow. */
export const ThemeBackdrop = memo(function ThemeBackdrop(): ReactElement | null {
  const isWinter = useTheme().id === 'winter';
  const isInNavigator = useContext(NavigationContext) !== undefined;
  const isMotionReduced = useReducedMotion();
  return isWinter && isInNavigator && !isMotionReduced ? <Snowfall /> : null;
});
