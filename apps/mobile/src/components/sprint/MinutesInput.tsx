import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { clampToRange, INPUT_LIMITS, parseDecimal } from '@moonlap/domain';
import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { createThemedStyles, SPACING, TEXT_STYLES, useTheme } from '../../theme';
import { AppText, Chip, ChipRow, FieldError, IconButton } from '../common';

const STEP_MINUTES = 5;
const PRESET_MINUTES = [15, 30, 45, 60, 90];

interface MinutesInputProps {
  /** The text as typed, which may not be a number. */
  value: string;
  error: string | undefined;
  onChange(text: string): void;
}

/** Minutes by stepper, preset or keypad. It must be inside a `Sheet`. */
export function MinutesInput({ value, error, onChange }: MinutesInputProps): ReactElement {
  const styles = useStyles();
  const { colours, isDark } = useTheme();
  const { haptics } = useServices();
  const minutes = parseDecimal(value) ?? 0;
  const range = INPUT_LIMITS.logMinutes;

  function selectMinutes(requestedMinutes: number): void {
    const nextMinutes = clampToRange(Math.round(requestedMinutes), range);
    haptics.playSelection();
    AccessibilityInfo.announceForAccessibility(`${nextMinutes} minutes`);
    onChange(String(nextMinutes));
  }

  return (
    <>
      <View style={styles.stepper}>
        <IconButton
          icon="remove"
          accessibilityLabel="Decrease minutes"
          isDisabled={minutes <= range.min}
          onPress={() => selectMinutes(minutes - STEP_MINUTES)}
        />
        <View style={styles.value}>
          <BottomSheetTextInput
            accessibilityLabel="Minutes"
            value={value}
            onChangeText={onChange}
            keyboardType="number-pad"
            keyboardAppearance={isDark ? 'dark' : 'light'}
            selectionColor={colours.primary}
            selectTextOnFocus
            maxFontSizeMultiplier={1.2}
            style={styles.input}
          />
          <AppText aria-hidden variant="label" colour="textSecondary">
            minutes
          </AppText>
        </View>
        <IconButton
          icon="add"
          accessibilityLabel="Increase minutes"
          isDisabled={minutes >= range.max}
          onPress={() => selectMinutes(minutes + STEP_MINUTES)}
        />
      </View>
      <FieldError message={error} />
      <ChipRow>
        {PRESET_MINUTES.map((preset) => (
          <Chip
            key={preset}
            title={String(preset)}
            accessibilityLabel={`${preset} minutes`}
            isSelected={preset === minutes}
            onPress={() => selectMinutes(preset)}
            style={styles.preset}
          />
        ))}
      </ChipRow>
    </>
  );
}

const useStyles = createThemedStyles((colours) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
    paddingVertical: SPACING.xs,
  },
  value: { alignItems: 'center' },
  input: {
    width: 128,
    minHeight: 52,
    padding: 0,
    textAlign: 'center',
    fontFamily: TEXT_STYLES.display.fontFamily,
    fontSize: TEXT_STYLES.display.fontSize,
    color: colours.text,
  },
  preset: { flexGrow: 1 },
}));
