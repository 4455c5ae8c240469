import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { CODE_LENGTH } from '../../formatting/signInFields';
import { createThemedStyles, RADIUS, SPACING, useTheme } from '../../theme';
import { AppText, FieldError, FieldLabel } from '../common';

const DIGIT_INDEXES = Array.from({ length: CODE_LENGTH }, (_, index) => index);

interface CodeFieldProps {
  code: string;
  error: string | undefined;
  onChangeText(text: string): void;
}

/** Six boxes under one invisible input, so that paste, autofill and screen readers see a single field. */
export function CodeField({ code, error, onChangeText }: CodeFieldProps): ReactElement {
  const styles = useStyles();
  const { isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      <FieldLabel text="Code" />
      <View>
        <View aria-hidden style={styles.boxes}>
          {DIGIT_INDEXES.map((index) => (
            <View
              key={index}
              style={[
                styles.box,
                error !== undefined && styles.invalid,
                isFocused && index === code.length && styles.focused,
              ]}
            >
              <AppText variant="subtitle" maxFontSizeMultiplier={1.3}>
                {code[index]}
              </AppText>
            </View>
          ))}
        </View>
        <TextInput
          accessibilityLabel="Code"
          accessibilityHint="Six digits, from the e-mail"
          value={code}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          keyboardAppearance={isDark ? 'dark' : 'light'}

          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  field: { gap: SPACING.sm - 2 },
  boxes: { flexDirection: 'row', gap: SPACING.sm },
  box: {
    flex: 1,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
    borderColor: colours.border,
    backgroundColor: colours.surface,
  },
  focused: { borderColor: colours.primary, borderWidth: 2 },
  invalid: { borderColor: colours.danger },
  // iOS sends no touches to a view whose opacity is 0.01 or less. The tiny text leaves every tap
  // to its right, which keeps the caret at the end. `caretHidden` would disable Android's Paste menu.
  input: { opacity: 0.02, fontSize: 1, color: colours.surface },
}));
