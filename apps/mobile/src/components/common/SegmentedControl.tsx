import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';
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
            style={[styles.segment, isSelected && styles.selected]}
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
    padding: 3,
    borderRadius: RADIUS.control,
    backgroundColor: colours.surfaceMuted,
  },
  segment: {
    flex: 1,
    minHeight: 38,
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.control - 3,
  },
  selected: { backgroundColor: colours.surface, boxShadow: `0 1px 3px ${colours.shadow}` },
}));
