import type { WaterDay } from '@moonlap/api-client';
import { INPUT_LIMITS, clampToRange, type LocalDate } from '../common';

export type WaterProgress = Omit<WaterDay, 'updatedAt'>;

export interface WaterLog {
  today: LocalDate;
  /** The goal in the settings. */
  goal: number;
  getWaterDay(date: LocalDate): WaterDay | undefined;
}

/** A past day keeps the goal that it was logged with. From today, the current goal applies. */
export function getWaterProgress(log: WaterLog, date: LocalDate): WaterProgress {
  const waterDay = log.getWaterDay(date);
  const goal = waterDay && date < log.today ? waterDay.goal : log.goal;
  return { id: date, date, glasses: waterDay?.glasses ?? 0, goal };
}

/** `glassCount` may be negative. The result stays within the range that the server accepts. */
export function addGlasses(progress: WaterProgress, glassCount: number): WaterProgress {
  return {
    ...progress,
    glasses: clampToRange(progress.glasses + glassCount, INPUT_LIMITS.waterGlasses),
  };
}

export function isWaterGoalMet({ glasses, goal }: WaterProgress): boolean {
  return glasses >= goal;
}

/** Returns the share of the goal that is met, from 0 to 1. */
export function getWaterFraction({ glasses, goal }: WaterProgress): number {
  return Math.min(1, glasses / goal);
}
