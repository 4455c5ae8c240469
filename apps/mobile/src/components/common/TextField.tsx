import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { getTextLength } from '@moonlap/domain';
import { useContext, useState, type ReactElement, type Ref } from 'react';
import {
  Platform,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { useIsCompact } from '../../hooks/ui/useIsCompact';
import {
  applyOpacity,
  createThemedStyles,
  RADIUS,
  SPACING,
  TEXT_STYLES,
  useTheme,
} from '../../theme';
import { AppText } from './AppText';
import { FieldError, FieldLabel } from './FieldLabel';
import { Icon, type IconName } from './Icon';
import { IsInSheetContext } from './Sheet';

export interface TextFieldProps extends Omit<TextInputProps, 'maxLength'> {
  label: string;
  value: string;
  isLabelHidden?: boolean;
  error?: string;
  icon?: IconName;
  unit?: string;
  /** Shows a counter where it fits. Longer text is kept, so that a paste loses nothing; the form reports it. */
  maxGraphemes?: number;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  icon,
  unit,
  maxGraphemes,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colours, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const isInSheet = useContext(IsInSheetContext);
  // The sheet's input tells the sheet to move above the keyboard.
  const Input = (isInSheet ? BottomSheetTextInput : TextInput) as typeof TextInput;
  const isMultiline = inputProps.multiline;
  const isCompact = useIsCompact();

  return (
    <View style={[styles.container, containerStyle]}>
      {!isLabelHidden && <FieldLabel text={label} />}
      <View
        style={[
          styles.frame,
          isMultiline && styles.multilineFrame,
          isFocused && styles.focused,
          !!error && styles.invalid,
        ]}
      >
        {icon && <Icon name={icon} size={18} colour={colours.textSecondary} />}
        <Input
          accessibilityLabel={label}
          accessibilityHint={error}
          placeholderTextColor={colours.textSecondary}
          // iOS lightens the highlight itself. Android would cover the selected text with it.
          selectionColor={
            Platform.OS === 'android' ? applyOpacity(colours.primary, 0.3) : colours.primary
          }
          cursorColor={colours.primary}
          selectionHandleColor={colours.primary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            isMultiline ? styles.multilineInput : styles.singleLineInput,
            isMultiline && isInSheet && styles.boundedInput,
            style,
          ]}
        />
        {unit && <AppText colour="textSecondary">{unit}</AppText>}
        {maxGraphemes !== undefined && (isMultiline || !isCompact) && (
          <LengthCounter text={inputProps.value} maxGraphemes={maxGraphemes} />
        )}
      </View>
      <FieldError message={error} />
    </View>
  );
}

function LengthCounter({
  text,
  maxGraphemes,
}: {
  text: string;
  maxGraphemes: number;
}): ReactElement {
  const length = getTextLength(text);
  return (
    <AppText
      variant="caption"
      align="right"
      colour={length > maxGraphemes ? 'danger' : 'textSecondary'}
      accessibilityLabel={`${length} of ${maxGraphemes} characters`}
    >
      {length}/{maxGraphemes}
    </AppText>
  );
}

const useStyles = createThemedStyles((colours) => ({
  container: { gap: SPACING.sm - 2 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg - 2,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
    borderColor: colours.border,
    backgroundColor: colours.surface,
  },
  multilineFrame: { flexDirection: 'column', alignItems: 'stretch', paddingBottom: SPACING.sm },
  focused: { borderColor: colours.primary },
  invalid: { borderColor: colours.danger },
  input: {
    paddingHorizontal: 0,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    color: colours.text,
  },
  singleLineInput: { flex: 1, minWidth: 0, minHeight: 49 },
  multilineInput: {
    minHeight: 72,
    paddingTop: SPACING.md + 2,
    lineHeight: TEXT_STYLES.body.lineHeight,
    textAlignVertical: 'top',
  },
  // A sheet does not scroll to the caret, so a long text scrolls inside its field.
  boundedInput: { maxHeight: 140 },
}));
