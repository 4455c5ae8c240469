import { DEFAULT_WATER_SETTINGS, WATER_SETTINGS_ID, type WaterPreferences } from '@moonlap/domain';
import { useRecord } from '../data/useRecord';

export function useWaterSettings(): WaterPreferences {
  return useRecord('waterSettings', WATER_SETTINGS_ID) ?? DEFAULT_WATER_SETTINGS;
}
