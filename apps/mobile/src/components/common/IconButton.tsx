import type { ReactElement } from 'react';
import { createThemedStyles, MIN_TARGET_SIZE, RADIUS, useTheme } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress(): void;
  variant?: 'outlined' | 'primary' | 'plain';
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'outlined',
  size = MIN_TARGET_SIZE,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        { width: size, height: size },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon
        name={icon}
        size={size / 2}
        colour={variant === 'primary' ? colours.onPrimary : colours.text}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colours) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
  outlined: { backgroundColor: colours.surface, borderWidth: 1, borderColor: colours.border },
  primary: { backgroundColor: colours.primary },
  plain: {},
  disabled: { opacity: 0.35 },
}));
