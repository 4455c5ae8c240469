import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsCompact } from '../../hooks/ui/useIsCompact';
import { applyOpacity, createThemedStyles, RADIUS, SPACING, useTheme } from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: readonly { value: Value; title: string }[];
  value: Value | undefined;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const { isDark } = useTheme();
  const isCompact = useIsCompact();
  const selectedStyle = isDark ? styles.selectedOnDark : styles.selected;

  return (
    <View role="radiogroup" accessibilityLabel={accessibilityLabel} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.title}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={option.title}
            hitSlop={{ top: 3, bottom: 3 }}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isCompact ? styles.wrapping : styles.equalWidth,
              isSelected && selectedStyle,
            ]}
          >
            <AppText
              variant="label"
              weight="bold"
              align="center"
              colour={isSelected ? 'text' : 'textSecondary'}
            >
              {option.title}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: RADIUS.control,
    backgroundColor: colours.surfaceMuted,
  },
  segment: {
    minHeight: 38,
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.control - 3,
  },
  equalWidth: { flex: 1 },
  wrapping: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: SPACING.xxl },
  selectedOnDark: { backgroundColor: applyOpacity(colours.text, 0.16) },
  selected: { backgroundColor: colours.surface, boxShadow: `0 1px 3px ${colours.shadow}` },
}));
