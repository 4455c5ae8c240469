import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { HabitFormControl } from '../../../hooks/habits/useHabitForm';
import { FIXED_COLOURS, HABIT_COLOURS, MIN_TARGET_SIZE, RADIUS, SPACING } from '../../../theme';
import { FieldLabel, Icon, Touchable } from '../../common';

export function ColourField({ control }: { control: HabitFormControl }): ReactElement {
  const { field } = useController({ control, name: 'colour' });
  return (
    <View style={styles.field}>
      <FieldLabel text="Colour" />
      <View role="radiogroup" accessibilityLabel="Colour" style={styles.grid}>
        {HABIT_COLOURS.map(({ name, value }) => (
          <Touchable
            key={value}
            role="radio"
            aria-checked={value === field.value}
            accessibilityLabel={name}
            onPress={() => field.onChange(value)}
            style={styles.cell}
          >
            <View style={[styles.swatch, { backgroundColor: value }]}>
              {value === field.value && <Icon name="checkmark" colour={FIXED_COLOURS.white} />}
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.sm },
  cell: {
    width: '16.66%',
    height: MIN_TARGET_SIZE + 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  swatch: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
