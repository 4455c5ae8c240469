import type { CollectionName } from '@moonlap/api-client';
import type { LocalDate } from '@moonlap/domain';

export interface CollectionDefinition {
  /** The date range of one partition. A collection with `all` loads whole at launch. */
  period: 'all' | 'quarter' | 'month';
  /**
   * What bounds a partition within its period: one record, one habit (ids are `habitId:date`),
   * one record a day (ids are dates), or a fixed number of records in numbered partitions.
   */
  grouping: 'record' | 'habit' | 'date' | 'sequence';
  /** Parents are written and pushed before all other records. */
  isParent?: true;
}

export const COLLECTIONS: Record<CollectionName, CollectionDefinition> = {
  habits: { period: 'all', grouping: 'record', isParent: true },
  checkIns: { period: 'quarter', grouping: 'habit' },
  checkInNotes: { period: 'month', grouping: 'habit' },
  habitOrders: { period: 'all', grouping: 'record' },
  sprints: { period: 'all', grouping: 'sequence', isParent: true },
  energyLogs: { period: 'month', grouping: 'sequence' },
  reflections: { period: 'all', grouping: 'record' },
  reflectionExports: { period: 'all', grouping: 'sequence' },
  waterDays: { period: 'quarter', grouping: 'date' },
  waterSettings: { period: 'all', grouping: 'record' },
  weightEntries: { period: 'quarter', grouping: 'date' },
  nutritionTargets: { period: 'all', grouping: 'record' },
  foodEntries: { period: 'month', grouping: 'sequence' },
  themeChoices: { period: 'all', grouping: 'record' },
};

export const COLLECTION_NAMES = Object.keys(COLLECTIONS) as CollectionName[];

const DATE_LENGTH = 'YYYY-MM-DD'.length;
const MONTHS_PER_QUARTER = 3;

export function isCollectionName(name: unknown): name is CollectionName {
  return COLLECTION_NAMES.includes(name as CollectionName);
}

/** Returns the habit that owns the record `id`, or null in a collection that no habit owns. */
export function getOwnerHabitId(collection: CollectionName, id: string): string | null {
  return COLLECTIONS[collection].grouping === 'habit' ? id.slice(0, -DATE_LENGTH - 1) : null;
}

/** Returns the date at the end of an id of the form `date` or `habitId:date`. */
export function getDateOfId(id: string): LocalDate {
  return id.slice(-DATE_LENGTH);
}

/** Returns `all`, `2027-Q1` or `2027-01`. Periods of one collection compare as strings. */
export function getPeriod(collection: CollectionName, date: LocalDate): string {
  switch (COLLECTIONS[collection].period) {
    case 'all':
      return 'all';
    case 'quarter':
      return `${date.slice(0, 4)}-Q${Math.ceil(Number(date.slice(5, 7)) / MONTHS_PER_QUARTER)}`;
    case 'month':
      return date.slice(0, 7);
  }
}
