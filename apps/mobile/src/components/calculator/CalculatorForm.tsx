import type { NutritionTarget } from '@moonlap/api-client';
import type { NutritionInput } from '@moonlap/domain';
import type { PropsWithChildren, ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useCalculatorForm } from '../../hooks/calculator/useCalculatorForm';
import { useDraftGuard } from '../../hooks/ui/useDraftGuard';
import { useIsCompact } from '../../hooks/ui/useIsCompact';
import { SPACING } from '../../theme';
import {
  AppText,
  Button,
  FieldError,
  FieldLabel,
  FormScreen,
  FormTextField,
  SegmentedControl,
  StackHeader,
} from '../common';
import { ActivityPicker } from './ActivityPicker';

const SEX_OPTIONS = [
  { value: 'female', title: 'Female' },
  { value: 'male', title: 'Male' },
] as const;

const GOAL_OPTIONS = [
  { value: 'lose', title: 'Lose' },
  { value: 'keep', title: 'Keep' },
  { value: 'gain', title: 'Gain' },
] as const;

interface CalculatorFormProps {
  target: NutritionTarget | undefined;
  latestKg: number | undefined;
  onSubmit(input: NutritionInput): void;
}

export function CalculatorForm({ target, latestKg, onSubmit }: CalculatorFormProps): ReactElement {
  const isCompact = useIsCompact();
  const { control, handleSubmit, formState } = useCalculatorForm(target, latestKg);
  const pairStyle = [styles.pair, !isCompact && styles.row];
  const columnStyle = !isCompact && styles.column;
  useDraftGuard(formState.isDirty);

  // On a small screen the invalid field may be scrolled out of view.
  const footer = (
    <>
      {Object.keys(formState.errors).length > 0 && (
        <AppText variant="label" colour="danger" align="center">
          Check the marked fields above.
        </AppText>
      )}
      <Button title="Calculate" onPress={handleSubmit((input) => onSubmit(input))} />
    </>
  );

  return (
    <FormScreen header={<StackHeader title="Calorie calculator" />} footer={footer}>
      <Controller
        control={control}
        name="sex"
        render={({ field, fieldState }) => (
          <LabelledField label="Sex">
            <SegmentedControl
              accessibilityLabel="Sex"
              options={SEX_OPTIONS}
              value={field.value}
              onChange={field.onChange}
            />
            <FieldError message={fieldState.error?.message} />
          </LabelledField>
        )}
      />
      <FormTextField
        control={control}
        name="age"
        label="Age"
        keyboardType="number-pad"
        selectTextOnFocus
        unit="years"
      />
      <View style={pairStyle}>
        <FormTextField
          control={control}
          name="heightCm"
          label="Height"
          accessibilityLabel="Height in cm"
          unit="cm"
          keyboardType="number-pad"
          selectTextOnFocus
          containerStyle={columnStyle}
        />
        <FormTextField
          control={control}
          name="weightKg"
          label="Weight"
          accessibilityLabel="Weight in kg"
          unit="kg"
          keyboardType="decimal-pad"
          selectTextOnFocus
          containerStyle={columnStyle}
        />
      </View>
      <LabelledField label="Activity level">
        <Controller
          control={control}
          name="activity"
          render={({ field }) => <ActivityPicker value={field.value} onChange={field.onChange} />}
        />
      </LabelledField>
      <LabelledField label="Goal for your weight">
        <Controller
          control={control}
          name="goal"
          render={({ field }) => (
            <SegmentedControl
              accessibilityLabel="Goal for your weight"
              options={GOAL_OPTIONS}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </LabelledField>
    </FormScreen>
  );
}

function LabelledField({ label, children }: PropsWithChildren<{ label: string }>): ReactElement {
  return (
    <View style={styles.field}>
      <FieldLabel text={label} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm - 2 },
  pair: { gap: SPACING.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
