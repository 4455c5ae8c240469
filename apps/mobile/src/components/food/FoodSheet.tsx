import type { Food } from '@moonlap/domain';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { NUTRIENT_LABELS } from '../../formatting/foodText';
import { useFoodForm, type AmountName, type FoodForm } from '../../hooks/food/useFoodForm';
import { useIsCompact } from '../../hooks/ui/useIsCompact';
import { SPACING } from '../../theme';
import { AppText, Button, FormTextField, Sheet, TextField, useSheetDraftGuard } from '../common';

const AMOUNT_LABELS: Record<AmountName, string> = { weightGrams: 'Weight', ...NUTRIENT_LABELS };

interface FoodSheetProps {
  food: Food;
  removeTitle: string;
  onSave(food: Food): void;
  onRemove(): void;
  /** Also called after `onSave` and `onRemove`. */
  onClose(): void;
}

/** Edits an item of a scan result or an entry of the log. */
export function FoodSheet(props: FoodSheetProps): ReactElement {
  return (
    <Sheet title="Edit food" onClose={props.onClose}>
      <FoodFields {...props} />
    </Sheet>
  );
}

function FoodFields({
  food,
  removeTitle,
  onSave,
  onRemove,
  onClose,
}: FoodSheetProps): ReactElement {
  const form = useFoodForm(food, (editedFood) => {
    onSave(editedFood);
    onClose();
  });
  useSheetDraftGuard(form.isDirty);

  return (
    <>
      <FormTextField control={form.control} name="name" label="Name" returnKeyType="done" />
      <AmountRow form={form} names={['weightGrams', 'kcal']} />
      <AmountRow form={form} names={['protein', 'fat', 'carbs']} />
      <AppText variant="caption" colour="textSecondary">
        Change the weight and the other values follow.
      </AppText>
      <Button title="Save changes" onPress={form.submitForm} />
      <Button
        title={removeTitle}
        variant="dangerText"
        size="small"
        onPress={() => {
          onRemove();
          onClose();
        }}
      />
    </>
  );
}

function AmountRow({ form, names }: { form: FoodForm; names: AmountName[] }): ReactElement {
  const isCompact = useIsCompact();
  return (
    <View style={[styles.fields, !isCompact && styles.row]}>
      {names.map((name) => (
        <View key={name} style={!isCompact && styles.column}>
          <AmountField form={form} name={name} />
        </View>
      ))}
    </View>
  );
}

function AmountField({ form, name }: { form: FoodForm; name: AmountName }): ReactElement {
  const {
    field: { ref, value },
    fieldState,
  } = useController({ control: form.control, name });
  const unit = name === 'kcal' ? 'kcal' : 'g';
  return (
    <TextField
      ref={ref}
      label={AMOUNT_LABELS[name]}
      accessibilityLabel={`${AMOUNT_LABELS[name]} in ${unit}`}
      unit={unit}
      inputMode="decimal"
      selectTextOnFocus
      value={value}
      error={fieldState.error?.message}
      onChangeText={(text) => form.changeAmount(name, text)}
    />
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.sm + 2 },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
