import type { NutritionInput } from '@moonlap/domain';
import { formatKcal } from './foodText';
import type { Formatter } from './formatter';

export const ACTIVITY_TEXTS: Record<
  NutritionInput['activity'],
  { title: string; description: string }
> = {
  1.2: { title: 'Mostly sitting', description: 'A desk job, little or no exercise' },
  1.375: { title: 'Lightly active', description: 'Exercise 1–3 days a week' },
  1.55: { title: 'Moderately active', description: 'Exercise 3–5 days a week' },
  1.725: { title: 'Very active', description: 'Hard exercise 6–7 days a week' },
  1.9: { title: 'Extremely active', description: 'A physical job and daily training' },
};

export const GOAL_TEXTS: Record<NutritionInput['goal'], { purpose: string; adjustment: string }> = {
  lose: { purpose: 'to lose weight', adjustment: '15% less, to lose weight' },
  keep: { purpose: 'to keep your weight', adjustment: 'No change, to keep your weight' },
  gain: { purpose: 'to gain weight', adjustment: '10% more, to gain weight' },
};

export const TARGET_WARNING_TEXTS = {
  underAge:
    'This formula is made for adults. While you’re still growing, ask a doctor before you change how you eat.',
  lowIntake: 'This is very little food for a day. Ask a doctor before you follow it.',
};

/** Returns "+979 kcal", "−414 kcal" or "0 kcal". */
export function formatKcalDifference(kcal: number, formatter: Formatter): string {
  const sign = kcal > 0 ? '+' : '−';
  return `${kcal === 0 ? '' : sign}${formatKcal(Math.abs(kcal), formatter)}`;
}
