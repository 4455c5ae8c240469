import { clampToRange, INPUT_LIMITS } from '@moonlap/domain';
import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { formatWeight } from '../../formatting/weightText';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { WEIGHT_FIELD } from '../../hooks/weight/useWeightForm';
import { FONT_FAMILIES, SPACING } from '../../theme';
import { IconButton, TextField } from '../common';

const STEP_KG = 0.1;
const BUTTON_SIZE = 48;
const INPUT_HEIGHT = 62;

interface WeightInputProps {
  value: string;
  error: string | undefined;
  onChange(value: string): void;
}

/** A large number field, between buttons that adjust it without the keyboard. */
export function WeightInput({ value, error, onChange }: WeightInputProps): ReactElement {
  const formatter = useFormatter();
  const { haptics } = useServices();
  const kg = WEIGHT_FIELD.safeParse(value).data;

  function changeWeight(differenceKg: number): void {
    const nextKg = clampToRange(kg! + differenceKg, INPUT_LIMITS.weightKg);
    haptics.playSelection();
    AccessibilityInfo.announceForAccessibility(formatWeight(nextKg, formatter));
    onChange(formatter.formatInputNumber(nextKg));
  }

  return (
    <View style={styles.row}>
      <View style={styles.button}>
        <IconButton
          icon="remove"
          size={BUTTON_SIZE}
          accessibilityLabel="Decrease weight"
          isDisabled={kg === undefined}
          onPress={() => changeWeight(-STEP_KG)}
        />
      </View>
      <TextField
        label="Weight in kg"
        isLabelHidden
        unit="kg"
        keyboardType="decimal-pad"
        selectTextOnFocus
        maxFontSizeMultiplier={1.3}
        value={value}
        error={error}
        onChangeText={onChange}
        containerStyle={styles.field}
        style={styles.input}
      />
      <View style={styles.button}>
        <IconButton
          icon="add"
          size={BUTTON_SIZE}
          accessibilityLabel="Increase weight"
          isDisabled={kg === undefined}
          onPress={() => changeWeight(STEP_KG)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  button: { height: INPUT_HEIGHT + 3, justifyContent: 'center' },
  field: { flex: 1 },
  input: {
    minHeight: INPUT_HEIGHT,
    paddingLeft: SPACING.xxl,
    fontFamily: FONT_FAMILIES.extraBold,
    fontSize: 28,
    textAlign: 'center',
  },
});
