import { INPUT_LIMITS } from '@moonlap/domain';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { HabitFormControl } from '../../../hooks/habits/useHabitForm';
import { SPACING } from '../../../theme';
import { EmojiBadge, EmojiPicker, FormTextField } from '../../common';

/** The habit's name and icon, beside a preview of its badge. */
export function IdentityFields({ control }: { control: HabitFormControl }): ReactElement {
  const { value: icon, onChange } = useController({ control, name: 'icon' }).field;
  const colour = useWatch({ control, name: 'colour' });
  return (
    <>
      <View style={styles.row}>
        <EmojiBadge emoji={icon} colour={colour} size={56} />
        <FormTextField
          control={control}
          name="name"
          label="Habit name"
          isLabelHidden
          placeholder="Name your habit"
          returnKeyType="done"
          maxGraphemes={INPUT_LIMITS.habitName.max}
          containerStyle={styles.name}
        />
      </View>
      <EmojiPicker value={icon} colour={colour} onChange={onChange} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  name: { flex: 1, paddingTop: 2 },
});
