import { zodResolver } from '@hookform/resolvers/zod';
import {
  INPUT_LIMITS,
  NUTRIENT_NAMES,
  roundFood,
  scaleFood,
  type Food,
  type NutrientName,
} from '@moonlap/domain';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { z } from 'zod';
import { buildNumberField, buildTextField } from '../../formatting/fieldSchemas';
import { useFormatter } from '../useFormatter';

const MACRO_FIELD = buildNumberField(INPUT_LIMITS.foodMacroGrams, { unit: 'g' });

const foodFormSchema = z.object({
  name: buildTextField(INPUT_LIMITS.foodName, 'Give this food a name.'),
  weightGrams: buildNumberField(INPUT_LIMITS.foodWeightGrams, { unit: 'g' }),
  kcal: buildNumberField(INPUT_LIMITS.foodKcal, { unit: 'kcal' }),
  protein: MACRO_FIELD,
  fat: MACRO_FIELD,
  carbs: MACRO_FIELD,
});

export type AmountName = 'weightGrams' | NutrientName;

export interface FoodForm {
  control: Control<z.input<typeof foodFormSchema>, unknown, Food>;
  isDirty: boolean;
  /** A valid weight also rescales the nutrient fields. */
  changeAmount(name: AmountName, text: string): void;
  submitForm(): void;
}

/** `onSave` receives unrounded values. */
export function useFoodForm(food: Food, onSave: (food: Food) => void): FoodForm {
  const { formatInputNumber } = useFormatter();
  const formatAmount = (source: Food, name: AmountName): string =>
    formatInputNumber(roundFood(source)[name]);
  // The last valid amounts, unrounded. Rescaling the rounded text of the fields would drift.
  const [exactFood, setExactFood] = useState(food);
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(foodFormSchema),
    defaultValues: {
      name: food.name,
      weightGrams: formatAmount(food, 'weightGrams'),
      kcal: formatAmount(food, 'kcal'),
      protein: formatAmount(food, 'protein'),
      fat: formatAmount(food, 'fat'),
      carbs: formatAmount(food, 'carbs'),
    },
  });

  function setText(name: AmountName, text: string): void {
    setValue(name, text, { shouldDirty: true, shouldValidate: formState.isSubmitted });
  }

  function changeAmount(name: AmountName, text: string): void {
    setText(name, text);
    const { data: amount } = foodFormSchema.shape[name].safeParse(text);
    if (amount === undefined) {
      return;
    }
    if (name === 'weightGrams') {
      const scaledFood = scaleFood(exactFood, amount);
      setExactFood(scaledFood);
      NUTRIENT_NAMES.forEach((nutrient) => setText(nutrient, formatAmount(scaledFood, nutrient)));
    } else {
      setExactFood({ ...exactFood, [name]: amount });
    }
  }

  return {
    control,
    isDirty: formState.isDirty,
    changeAmount,
    submitForm: handleSubmit(({ name }) => onSave({ ...exactFood, name })),
  };
}
