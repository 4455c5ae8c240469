import type { CollectionName, RecordOf } from '@moonlap/api-client';

export const MANIFEST_PATH = 'moonlap.json';
export const EXPORT_FORMAT_VERSION = 1;

export interface ExportManifest {
  formatVersion: number;
  exportedAt: string;
  /** The paths of each collection's JSON files, relative to the manifest. */
  files: Partial<Record<CollectionName, string[]>>;
}

export type RecordLists = { [Name in CollectionName]: readonly RecordOf<Name>[] };

export const EMPTY_RECORD_LISTS: RecordLists = {
  habits: [],
  checkIns: [],
  checkInNotes: [],
  habitOrders: [],
  sprints: [],
  energyLogs: [],
  reflections: [],
  reflectionExports: [],
  waterDays: [],
  waterSettings: [],
  weightEntries: [],
  nutritionTargets: [],
  foodEntries: [],
  themeChoices: [],
};

export const EXPORTED_COLLECTIONS = Object.keys(EMPTY_RECORD_LISTS) as CollectionName[];

export function buildRecordLists(
  getRecords: (collection: CollectionName) => readonly RecordOf<CollectionName>[],
): RecordLists {
  const entries = EXPORTED_COLLECTIONS.map((collection) => [collection, getRecords(collection)]);
  return Object.fromEntries(entries) as RecordLists;
}

export function groupByHabitId<Item extends { habitId: string }>(
  items: readonly Item[],
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const group = groups.get(item.habitId) ?? [];
    group.push(item);
    groups.set(item.habitId, group);
  }
  return groups;
}
