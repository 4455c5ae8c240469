import { zodResolver } from '@hookform/resolvers/zod';
import { INPUT_LIMITS, listWeekdays, SPHERES } from '@moonlap/domain';
import { useForm, type Control, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { buildTextField } from '../../formatting/fieldSchemas';
import { HABIT_COLOURS } from '../../theme';

const habitFormSchema = z
  .object({
    name: buildTextField(INPUT_LIMITS.habitName, 'Give your habit a name.'),
    icon: z.string(),
    colour: z.string(),
    scheduleType: z.enum(['weekdays', 'interval']),
    weekdays: z.array(z.number()),
    intervalDays: z.number(),
    reminderTime: z.string().nullable(),
    sphere: z.enum(SPHERES).nullable(),
  })
  .refine((values) => values.scheduleType === 'interval' || values.weekdays.length > 0, {
    path: ['weekdays'],
    message: 'Pick at least one day.',
  });

export type HabitFormValues = z.infer<typeof habitFormSchema>;
export type HabitFormControl = Control<HabitFormValues>;

const DEFAULT_VALUES: HabitFormValues = {
  name: '',
  icon: '🏃',
  colour: HABIT_COLOURS[0].value,
  scheduleType: 'weekdays',
  weekdays: listWeekdays(0),
  intervalDays: 2,
  reminderTime: null,
  sphere: null,
};

export function useHabitForm(
  initialValues: Partial<HabitFormValues>,
): UseFormReturn<HabitFormValues> {
  return useForm({
    resolver: zodResolver(habitFormSchema),
    defaultValues: { ...DEFAULT_VALUES, ...initialValues },
  });
}
