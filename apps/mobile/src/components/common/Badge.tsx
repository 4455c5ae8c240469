import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { applyOpacity, RADIUS, useTheme } from '../../theme';
import { Icon, type IconName } from './Icon';

const DEFAULT_SIZE = 44;

interface BadgeProps {
  /** `#RRGGBB`; the theme's primary colour by default. */
  colour?: string;
  size?: number;
}

function TintedCircle({
  colour,
  size = DEFAULT_SIZE,
  children,
}: PropsWithChildren<BadgeProps>): ReactElement {
  const { colours, isDark } = useTheme();
  const backgroundColor = applyOpacity(colour ?? colours.primary, isDark ? 0.2 : 0.15);
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      {children}
    </View>
  );
}

export function EmojiBadge({
  emoji,
  colour,
  size = DEFAULT_SIZE,
}: BadgeProps & { emoji: string }): ReactElement {
  const { colours } = useTheme();
  return (
    <TintedCircle colour={colour} size={size}>
      <Text allowFontScaling={false} style={{ fontSize: size * 0.48, color: colours.text }}>
        {emoji}
      </Text>
    </TintedCircle>
  );
}

export function IconBadge({
  icon,
  colour,
  size = DEFAULT_SIZE,
}: BadgeProps & { icon: IconName }): ReactElement {
  const { colours } = useTheme();
  return (
    <TintedCircle colour={colour} size={size}>
      <Icon name={icon} size={size * 0.46} colour={colour ?? colours.primary} />
    </TintedCircle>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
});
