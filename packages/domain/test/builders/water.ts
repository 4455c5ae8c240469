import type { WaterDay, WaterSettings } from '@moonlap/api-client';
import { getLocalInstant } from '../../src/common';
import { DEFAULT_WATER_SETTINGS } from '../../src/water';

export function buildWaterDay(overrides: Partial<WaterDay> & Pick<WaterDay, 'date'>): WaterDay {
  const updatedAt = getLocalInstant(overrides.date, '00:00').toISOString();
  return { id: overrides.date, glasses: 5, goal: 8, updatedAt, ...overrides };
}

/** Returns the default settings: 8 glasses, reminders off, every 2 hours, quiet 22:00 to 07:00. */
export function buildWaterSettings(overrides: Partial<WaterSettings> = {}): WaterSettings {
  return { ...DEFAULT_WATER_SETTINGS, updatedAt: '2026-11-01T00:00:00.000Z', ...overrides };
}
