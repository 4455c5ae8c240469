import type { ReactElement } from 'react';
import type { DateTimePicker, PickerProps } from '../../src/services/dateTimePicker/dateTimePicker';
import { FONT_FAMILIES, RADIUS, SPACING, useTheme } from '../../src/theme';

function InputPicker({
  mode,
  value,
  minDate,
  maxDate,
  accessibilityLabel,
  onChange,
}: PickerProps): ReactElement {
  const { colours, isDark } = useTheme();
  return (
    <input
      type={mode}
      required
      aria-label={accessibilityLabel}
      defaultValue={value}
      min={minDate}
      max={maxDate}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      style={{
        padding: SPACING.lg,
        border: 'none',
        borderRadius: RADIUS.control,
        fontFamily: FONT_FAMILIES.bold,
        fontSize: 22,
        color: colours.text,
        background: colours.surfaceMuted,
        colorScheme: isDark ? 'dark' : 'light',
      }}
    />
  );
}

export const browserDateTimePicker: DateTimePicker = {
  presentation: 'inline',
  Picker: InputPicker,
};
