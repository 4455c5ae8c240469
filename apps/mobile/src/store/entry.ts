import type { Change, CollectionName, RecordOf } from '@moonlap/api-client';
import type { LocalDate } from '@moonlap/domain';
import { COLLECTIONS, getDateOfId } from './collections';

export type AnyRecord = RecordOf<CollectionName>;

/** One version of one record. Entries are immutable, so identity tells two edits apart. */
export interface Entry {
  readonly collection: CollectionName;
  readonly id: string;
  readonly updatedAt: string;
  /** Null for a tombstone. */
  readonly record: AnyRecord | null;
  /** True until the server has answered for this version. */
  readonly isPending: boolean;
}

interface Versioned {
  id: string;
  updatedAt: string;
}

export interface RecordOrTombstone {
  record?: Versioned;
  tombstone?: Versioned;
}

// Written without zod, because it runs for every stored and pulled record.
export function isRecordOrTombstone(value: unknown): value is RecordOrTombstone {
  const candidate = value as RecordOrTombstone | null | undefined;
  const versioned = candidate?.record ?? candidate?.tombstone;
  return typeof versioned?.id === 'string' && typeof versioned.updatedAt === 'string';
}

export function buildEntry(
  collection: CollectionName,
  { record, tombstone }: RecordOrTombstone,
  isPending: boolean,
): Entry {
  const { id, updatedAt } = (record ?? tombstone) as Versioned;
  return { collection, id, updatedAt, record: (record ?? null) as AnyRecord | null, isPending };
}

export function convertToChange({ collection, id, updatedAt, record }: Entry): Change {
  return record ? ({ collection, record } as Change) : { collection, tombstone: { id, updatedAt } };
}

/** Returns `max(timestamp, previous.updatedAt + 1 ms)`, so that an edit beats what it replaces. */
export function getNextTimestamp(timestamp: string, previous: Entry | undefined): string {
  return !previous || timestamp > previous.updatedAt
    ? timestamp
    : new Date(Date.parse(previous.updatedAt) + 1).toISOString();
}

export function replaceTimestamp(entry: Entry, updatedAt: string): Entry {
  return { ...entry, updatedAt, record: entry.record && { ...entry.record, updatedAt } };
}

/** Returns the calendar date that the entry is about, or null if it has none. */
export function getEntryDate({ collection, id, record }: Entry): LocalDate | null {
  const { grouping } = COLLECTIONS[collection];
  if (grouping === 'habit' || grouping === 'date') {
    return getDateOfId(id);
  }
  return record && 'date' in record ? record.date : null;
}

export function hasSameContent(first: Entry, second: Entry): boolean {
  if (first.updatedAt !== second.updatedAt || !first.record || !second.record) {
    return first.updatedAt === second.updatedAt && first.record === second.record;
  }
  const secondFields: Record<string, unknown> = second.record;
  return Object.entries(first.record).every(
    ([name, value]) =>
      value === secondFields[name] || JSON.stringify(value) === JSON.stringify(secondFields[name]),
  );
}
