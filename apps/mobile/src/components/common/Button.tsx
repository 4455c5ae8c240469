import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import {
  getForegroundColour,
  MIN_TARGET_SIZE,
  RADIUS,
  SPACING,
  useTheme,
  type ThemeColours,
} from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text' | 'dangerText';

interface ButtonProps {
  title: string;
  onPress(): void;
  /** Replaces `title` for screen readers when the title alone is ambiguous. */
  accessibilityLabel?: string;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getButtonColours(
  colours: ThemeColours,
  variant: ButtonVariant,
): { background?: string; foreground: string } {
  switch (variant) {
    case 'primary':
      return { background: colours.primary, foreground: colours.onPrimary };
    case 'secondary':
      return { background: colours.primaryMuted, foreground: colours.primary };
    case 'danger':
      return { background: colours.danger, foreground: getForegroundColour(colours.danger) };
    case 'text':
      return { foreground: colours.primary };
    case 'dangerText':
      return { foreground: colours.danger };
  }
}

export function Button({
  title,
  onPress,
  accessibilityLabel = title,
  variant = 'primary',
  size = 'regular',
  icon,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps): ReactElement {
  const { colours } = useTheme();
  const { background, foreground } = getButtonColours(colours, variant);
  const backgroundColor = background && isDisabled ? colours.surfaceMuted : background;
  const contentColour = isDisabled ? colours.textSecondary : foreground;
  const isSmall = size === 'small';

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isSmall && styles.small,
        !background && styles.textOnly,
        { backgroundColor },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={contentColour} />}
      {icon && !isLoading && <Icon name={icon} size={isSmall ? 17 : 20} colour={contentColour} />}
      <AppText
        weight="bold"
        align="center"
        style={[isSmall ? styles.smallTitle : styles.title, { color: contentColour }]}
      >
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control + 2,
  },
  small: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    gap: 6,
    borderRadius: RADIUS.control,
  },
  textOnly: { paddingHorizontal: 0 },
  title: { fontSize: 16, flexShrink: 1 },
  smallTitle: { fontSize: 14, flexShrink: 1 },
});
