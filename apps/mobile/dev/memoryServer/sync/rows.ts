import type { Change, CollectionName, RecordOf, Tombstone } from '@moonlap/api-client';
import type { Account, Row } from '../state';

/** Returns the id and stamp that a record and a tombstone both have. */
export function getEntry(change: Change): Tombstone {
  return 'record' in change ? change.record : change.tombstone;
}

export function restampChange(change: Change, updatedAt: string): Change {
  return 'record' in change
    ? ({ ...change, record: { ...change.record, updatedAt } } as Change)
    : { ...change, tombstone: { ...change.tombstone, updatedAt } };
}

function getRows(account: Account, collection: CollectionName): Map<string, Row> {
  const rows = account.rowsByCollection.get(collection) ?? new Map<string, Row>();
  account.rowsByCollection.set(collection, rows);
  return rows;
}

export function findRow(account: Account, collection: CollectionName, id: string): Row | undefined {
  return getRows(account, collection).get(id);
}

export function findRecord<Name extends CollectionName>(
  account: Account,
  collection: Name,
  id: string,
): RecordOf<Name> | undefined {
  const change = findRow(account, collection, id)?.change;
  return change && 'record' in change ? (change.record as RecordOf<Name>) : undefined;
}

export function listRecords<Name extends CollectionName>(
  account: Account,
  collection: Name,
): RecordOf<Name>[] {
  return [...getRows(account, collection).keys()].flatMap(
    (id) => findRecord(account, collection, id) ?? [],
  );
}

export function listRowsAfter(account: Account, version: number): Row[] {
  return [...account.rowsByCollection.values()]
    .flatMap((rows) => [...rows.values()].filter((row) => row.version > version))
    .sort((first, second) => first.version - second.version);
}

function deleteHabitChildren(account: Account, habitId: string): void {
  for (const rows of [getRows(account, 'checkIns'), getRows(account, 'checkInNotes')]) {
    for (const id of rows.keys()) {
      if (id.startsWith(habitId)) {
        rows.delete(id);
      }
    }
  }
}

/** Stores `change` under the next version. A habit's tombstone removes its check-ins and notes. */
export function writeRow(account: Account, change: Change, adjustment?: Row['adjustment']): void {
  const { id } = getEntry(change);
  account.syncVersion += 1;
  getRows(account, change.collection).set(id, { change, version: account.syncVersion, adjustment });
  if (change.collection === 'habits' && 'tombstone' in change) {
    deleteHabitChildren(account, id);
  }
}
