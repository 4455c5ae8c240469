import { SPHERE_DESCRIPTIONS, SPHERE_NAMES, SPHERES } from '@moonlap/domain';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { HabitFormControl } from '../../../hooks/habits/useHabitForm';
import { SPACING, SPHERE_COLOURS } from '../../../theme';
import { AppText, Chip, ChipRow, FieldLabel } from '../../common';

export function SphereField({ control }: { control: HabitFormControl }): ReactElement {
  const { value, onChange } = useController({ control, name: 'sphere' }).field;
  return (
    <View style={styles.field}>
      <FieldLabel text="Sphere (optional)" />
      <ChipRow>
        {SPHERES.map((sphere) => (
          <Chip
            key={sphere}
            title={SPHERE_NAMES[sphere]}
            dotColour={SPHERE_COLOURS[sphere]}
            isSelected={sphere === value}
            onPress={() => onChange(sphere === value ? null : sphere)}
            style={styles.chip}
          />
        ))}
      </ChipRow>
      {value !== null && (
        <AppText variant="caption" colour="textSecondary">
          {SPHERE_DESCRIPTIONS[value]}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm - 2 },
  chip: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
