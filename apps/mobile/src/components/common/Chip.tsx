import type { PropsWithChildren, ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { applyOpacity, createThemedStyles, MIN_TARGET_SIZE, RADIUS, SPACING } from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChipProps {
  title: string;
  onPress(): void;
  accessibilityLabel?: string;
  /** Makes the chip a radio button. Without it the chip is a plain button. */
  isSelected?: boolean;
  /** Shows a dot, and tints the selected chip instead of filling it. */
  dotColour?: string;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  title,
  onPress,
  accessibilityLabel = title,
  isSelected,
  dotColour,
  style,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const isFilled = isSelected && !dotColour;
  const tintStyle =
    isSelected && dotColour
      ? { borderColor: dotColour, backgroundColor: applyOpacity(dotColour, 0.15) }
      : null;

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.chip, isFilled && styles.filled, tintStyle, style]}
    >
      {dotColour && <View style={[styles.dot, { backgroundColor: dotColour }]} />}
      <AppText
        variant="label"
        weight={isSelected ? 'bold' : 'semiBold'}
        colour={isFilled ? 'onPrimary' : 'text'}
        style={styles.title}
      >
        {title}
      </AppText>
    </Touchable>
  );
}

export function ChipRow({
  children,
  style,
}: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>): ReactElement {
  return <View style={[useStyles().row, style]}>{children}</View>;
}

const useStyles = createThemedStyles((colours) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  chip: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md + 1,
    borderRadius: RADIUS.round,
    borderWidth: 1.5,
    borderColor: colours.border,
    backgroundColor: colours.surface,
  },
  filled: { borderColor: colours.primary, backgroundColor: colours.primary },
  dot: { width: 10, height: 10, borderRadius: 5 },
  title: { flexShrink: 1 },
}));
