import type { CollectionName } from '@moonlap/api-client';
import { buildEntry, isRecordOrTombstone, type Entry, type RecordOrTombstone } from './entry';
import { parseJson } from './parseJson';

interface StoredEntry extends RecordOrTombstone {
  isPending?: true;
}

export interface ParsedPartition {
  /** Of a corrupt partition, the entries that are still readable. */
  entries: Entry[];
  isCorrupt: boolean;
}

/** Returns null for an empty partition, whose key is removed. */
export function serialisePartition(entries: Iterable<Entry>): string | null {
  const storedEntries = Array.from(
    entries,
    ({ id, updatedAt, record, isPending }): StoredEntry => ({
      record: record ?? undefined,
      tombstone: record ? undefined : { id, updatedAt },
      isPending: isPending || undefined,
    }),
  );
  return storedEntries.length > 0 ? JSON.stringify(storedEntries) : null;
}

export function parsePartition(collection: CollectionName, text: string): ParsedPartition {
  const items = parseJson(text);
  if (!Array.isArray(items)) {
    return { entries: [], isCorrupt: true };
  }
  const entries = items
    .filter(isRecordOrTombstone)
    .map((item: StoredEntry) => buildEntry(collection, item, item.isPending === true));
  return { entries, isCorrupt: entries.length < items.length };
}
