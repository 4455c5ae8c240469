import { zodResolver } from '@hookform/resolvers/zod';
import type { NutritionTarget } from '@moonlap/api-client';
import { ACTIVITY_FACTORS, INPUT_LIMITS, type NutritionInput } from '@moonlap/domain';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { buildNumberField } from '../../formatting/fieldSchemas';
import { useFormatter } from '../useFormatter';
import { WEIGHT_FIELD } from '../weight/useWeightForm';

const calculatorSchema = z.object({
  sex: z.enum(['male', 'female'], 'Pick one: the formula differs by sex.'),
  age: buildNumberField(INPUT_LIMITS.age, { isInteger: true }),
  heightCm: buildNumberField(INPUT_LIMITS.heightCm, { unit: 'cm', isInteger: true }),
  weightKg: WEIGHT_FIELD,
  activity: z.literal(ACTIVITY_FACTORS),
  goal: z.enum(['lose', 'keep', 'gain']),
});

type CalculatorValues = z.input<typeof calculatorSchema>;
type CalculatorForm = UseFormReturn<CalculatorValues, unknown, NutritionInput>;

/** Starts from the inputs of `target`, with `latestKg` in place of its weight. */
export function useCalculatorForm(
  target: NutritionTarget | undefined,
  latestKg: number | undefined,
): CalculatorForm {
  const { formatInputNumber } = useFormatter();
  const formatField = (value: number | undefined): string =>
    value === undefined ? '' : formatInputNumber(value);

  return useForm<CalculatorValues, unknown, NutritionInput>({
    resolver: zodResolver(calculatorSchema),
    defaultValues: {
      sex: target?.sex,
      age: formatField(target?.age),
      heightCm: formatField(target?.heightCm),
      weightKg: formatField(latestKg ?? target?.weightKg),
      activity: target?.activity ?? 1.375,
      goal: target?.goal ?? 'keep',
    },
  });
}
