import {
  DEFAULT_WATER_SETTINGS,
  WATER_SETTINGS_ID,
  addGlasses,
  getWaterProgress,
  type LocalDate,
  type WaterLog,
  type WaterPreferences,
  type WaterProgress,
} from '@moonlap/domain';
import type { RecordStore } from './recordStore';

export function readWaterSettings(store: RecordStore): WaterPreferences {
  return store.getRecord('waterSettings', WATER_SETTINGS_ID) ?? DEFAULT_WATER_SETTINGS;
}

function readWaterLog(store: RecordStore, today: LocalDate): WaterLog {
  return {
    today,
    goal: readWaterSettings(store).goal,
    getWaterDay: (date) => store.getRecord('waterDays', date),
  };
}

/** Adds `glassCount`, which may be negative, to `date`. Returns null if the count is at its limit. */
export function saveGlasses(
  store: RecordStore,
  glassCount: number,
  { date, today }: { date: LocalDate; today: LocalDate },
): WaterProgress | null {
  const previous = getWaterProgress(readWaterLog(store, today), date);
  const next = addGlasses(previous, glassCount);
  if (next.glasses === previous.glasses) {
    return null;
  }
  store.saveRecord('waterDays', next);
  return next;
}

/** A new goal is also stored with today's glasses, where it stays once the day is over. */
export function saveWaterSettings(
  store: RecordStore,
  changes: Partial<WaterPreferences>,
  today: LocalDate,
): void {
  store.saveRecord('waterSettings', { ...readWaterSettings(store), ...changes });
  const waterDay = store.getRecord('waterDays', today);
  if (waterDay && changes.goal !== undefined) {
    store.saveRecord('waterDays', { ...waterDay, goal: changes.goal });
  }
}
