import { clampToRange, type Range } from '@moonlap/domain';
import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { SPACING } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StepperProps {
  /** Names the buttons: "Increase daily goal". */
  accessibilityLabel: string;
  value: number;
  range: Range;
  onChange(value: number): void;
  formatValue?(value: number): string;
}

export function Stepper({
  accessibilityLabel,
  value,
  range,
  onChange,
  formatValue = String,
}: StepperProps): ReactElement {
  const { haptics } = useServices();

  function changeValue(difference: number): void {
    const nextValue = clampToRange(value + difference, range);
    haptics.playSelection();
    AccessibilityInfo.announceForAccessibility(formatValue(nextValue));
    onChange(nextValue);
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon="remove"
        accessibilityLabel={`Decrease ${accessibilityLabel}`}
        isDisabled={value <= range.min}
        onPress={() => changeValue(-1)}
      />
      <AppText
        weight="bold"
        align="center"
        style={styles.value}
        accessibilityLabel={`${accessibilityLabel}, ${formatValue(value)}`}
      >
        {formatValue(value)}
      </AppText>
      <IconButton
        icon="add"
        accessibilityLabel={`Increase ${accessibilityLabel}`}
        isDisabled={value >= range.max}
        onPress={() => changeValue(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  value: { minWidth: 40 },
});
