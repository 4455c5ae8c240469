import { zodResolver } from '@hookform/resolvers/zod';
import type { WeightEntry } from '@moonlap/api-client';
import { INPUT_LIMITS, roundWeight } from '@moonlap/domain';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { buildNumberField } from '../../formatting/fieldSchemas';
import { useFormatter } from '../useFormatter';
import { useWeightEntries } from './useWeightEntries';

export const WEIGHT_FIELD = buildNumberField(INPUT_LIMITS.weightKg, { unit: 'kg' }).transform(
  roundWeight,
);

const weightFormSchema = z.object({
  kg: WEIGHT_FIELD,
  /** Null stands for the day on which the form is submitted. */
  date: z.string().nullable(),
});

type WeightForm = UseFormReturn<
  z.input<typeof weightFormSchema>,
  unknown,
  z.output<typeof weightFormSchema>
>;

/** Starts from `entry`, or without it from the latest weight. */
export function useWeightForm(entry: WeightEntry | undefined): WeightForm {
  const { formatInputNumber } = useFormatter();
  const latestEntry = useWeightEntries().at(-1);
  const initialKg = (entry ?? latestEntry)?.kg;
  return useForm({
    resolver: zodResolver(weightFormSchema),
    defaultValues: {
      kg: initialKg === undefined ? '' : formatInputNumber(initialKg),
      date: entry?.date ?? null,
    },
  });
}
