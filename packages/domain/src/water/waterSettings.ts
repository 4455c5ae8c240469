import type { WaterSettings } from '@moonlap/api-client';

export type WaterPreferences = Omit<WaterSettings, 'updatedAt'>;

export const WATER_SETTINGS_ID = 'water-settings';

/** Applies until the user changes a setting. Never stored, so it cannot replace a synced record. */
export const DEFAULT_WATER_SETTINGS: WaterPreferences = {
  id: WATER_SETTINGS_ID,
  goal: 8,
  remindersEnabled: false,
  intervalHours: 2,
  quietStart: '22:00',
  quietEnd: '07:00',
};
