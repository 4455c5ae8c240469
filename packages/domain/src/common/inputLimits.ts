export interface Range {
  min: number;
  max: number;
}

/** The ranges that the server accepts. Text ranges count graphemes, after trimming. */
export const INPUT_LIMITS = {
  habitName: { min: 1, max: 40 },
  intervalDays: { min: 1, max: 30 },
  noteText: { min: 1, max: 500 },
  sphereHours: { min: 1, max: 28 },
  sprintStake: { min: 1, max: 200 },
  logMinutes: { min: 5, max: 600 },
  reflectionAnswer: { min: 0, max: 5000 },
  waterGlasses: { min: 0, max: 50 },
  waterGoal: { min: 1, max: 20 },
  waterIntervalHours: { min: 1, max: 12 },
  weightKg: { min: 20, max: 400 },
  age: { min: 13, max: 120 },
  heightCm: { min: 100, max: 250 },
  foodName: { min: 1, max: 80 },
  foodKcal: { min: 0, max: 20000 },
  foodMacroGrams: { min: 0, max: 5000 },
  foodWeightGrams: { min: 1, max: 10000 },
  foodText: { min: 1, max: 500 },
  challengeTitle: { min: 1, max: 40 },
  challengeDays: { min: 3, max: 365 },
  feedbackMessage: { min: 10, max: 2000 },
} as const satisfies Record<string, Range>;

export function isInRange(value: number, range: Range): boolean {
  return value >= range.min && value <= range.max;
}

export function clampToRange(value: number, range: Range): number {
  return Math.min(range.max, Math.max(range.min, value));
}
