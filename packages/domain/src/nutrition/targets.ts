import type { NutritionTarget } from '@moonlap/api-client';
import { sumNumbers } from '../common';

export const NUTRITION_TARGET_ID = 'nutrition-target';

export type NutritionInput = Pick<
  NutritionTarget,
  'sex' | 'age' | 'heightCm' | 'weightKg' | 'activity' | 'goal'
>;
export type MacroGrams = Pick<NutritionTarget, 'proteinG' | 'fatG' | 'carbsG'>;

export const ACTIVITY_FACTORS = [1.2, 1.375, 1.55, 1.725, 1.9] as const;

const SEX_OFFSETS_KCAL = { male: 5, female: -161 };
const GOAL_FACTORS = { lose: 0.85, keep: 1, gain: 1.1 };
const PROTEIN_GRAMS_PER_KG = 1.8;
const FAT_GRAMS_PER_KG = 0.9;
const KCAL_PER_GRAM: MacroGrams = { proteinG: 4, fatG: 9, carbsG: 4 };
const MIN_ADULT_AGE = 18;
const LOW_INTAKE_KCAL = 1200;

/** The Mifflin–St Jeor equation, in kcal a day. */
function getBasalMetabolicRate({ sex, age, heightCm, weightKg }: NutritionInput): number {
  return 10 * weightKg + 6.25 * heightCm - 5 * age + SEX_OFFSETS_KCAL[sex];
}

function getTargetKcal(input: NutritionInput): number {
  return getBasalMetabolicRate(input) * input.activity * GOAL_FACTORS[input.goal];
}

/** Rounds each result once, at the end. */
export function createNutritionTarget(input: NutritionInput): Omit<NutritionTarget, 'updatedAt'> {
  const kcal = getTargetKcal(input);
  const proteinG = PROTEIN_GRAMS_PER_KG * input.weightKg;
  const fatG = FAT_GRAMS_PER_KG * input.weightKg;
  const carbsKcal = kcal - KCAL_PER_GRAM.proteinG * proteinG - KCAL_PER_GRAM.fatG * fatG;
  return {
    ...input,
    id: NUTRITION_TARGET_ID,
    kcal: Math.round(kcal),
    proteinG: Math.round(proteinG),
    fatG: Math.round(fatG),
    carbsG: Math.round(Math.max(0, carbsKcal) / KCAL_PER_GRAM.carbsG),
  };
}

/** Whole numbers whose sum is the target's `kcal`. */
export interface KcalBreakdown {
  restingKcal: number;
  activityKcal: number;
  /** Negative when the goal is to lose weight. */
  goalKcal: number;
}

export function getKcalBreakdown(input: NutritionInput): KcalBreakdown {
  const basalRate = getBasalMetabolicRate(input);
  const restingKcal = Math.round(basalRate);
  const maintenanceKcal = Math.round(basalRate * input.activity);
  return {
    restingKcal,
    activityKcal: maintenanceKcal - restingKcal,
    goalKcal: Math.round(getTargetKcal(input)) - maintenanceKcal,
  };
}

/** Returns the fraction, from 0 to 1, that `macro` contributes to the energy of all three. */
export function getMacroEnergyFraction(grams: MacroGrams, macro: keyof MacroGrams): number {
  const getKcal = (name: keyof MacroGrams): number => grams[name] * KCAL_PER_GRAM[name];
  return getKcal(macro) / sumNumbers([getKcal('proteinG'), getKcal('fatG'), getKcal('carbsG')]);
}

/** Returns why the target should not be followed without medical advice, or null. */
export function getTargetWarning({
  age,
  kcal,
}: Pick<NutritionTarget, 'age' | 'kcal'>): 'underAge' | 'lowIntake' | null {
  if (age < MIN_ADULT_AGE) {
    return 'underAge';
  }
  return kcal < LOW_INTAKE_KCAL ? 'lowIntake' : null;
}
