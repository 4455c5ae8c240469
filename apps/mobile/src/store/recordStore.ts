import type { CollectionName, RecordChange, RecordOf } from '@moonlap/api-client';
import type { Clock } from '../services/clock/clock';
import type { CheckInDates, CheckInDatesByHabit } from './checkInDateIndex';
import { buildEntry, getNextTimestamp } from './entry';
import type { LocalDatabase } from './localDatabase';
import { SYNC_PROGRESS } from './syncProgress';

/** A record before the store sets its `updatedAt`. */
export type RecordDraft<Name extends CollectionName> = Omit<RecordOf<Name>, 'updatedAt'>;

export type RecordWrite = {
  [Name in CollectionName]: { collection: Name; record: RecordDraft<Name> };
}[CollectionName];

/** The user's records. Writes change memory at once, and are persisted and pushed afterwards. */
export interface RecordStore {
  getRecord<Name extends CollectionName>(collection: Name, id: string): RecordOf<Name> | undefined;
  /** The order is unspecified. The array keeps its identity until the collection changes. */
  getRecords<Name extends CollectionName>(collection: Name): readonly RecordOf<Name>[];
  getCheckInDates(habitId: string): CheckInDates;
  /** Omits habits without check-ins. */
  getAllCheckInDates(): CheckInDatesByHabit;
  isDeleted(collection: CollectionName, id: string): boolean;
  /** Ignores a deleted habit and its children, because deleting a habit is final. */
  saveRecord<Name extends CollectionName>(collection: Name, record: RecordDraft<Name>): void;
  /** Saves many records with one notification. */
  saveRecords(writes: readonly RecordWrite[]): void;
  /**
   * Adds imported records, skipping those that exist or were deleted. Each keeps its `updatedAt`,
   * so it loses to a later edit that this device has not pulled. History must be loaded.
   */
  addMissingRecords(changes: readonly RecordChange[]): void;
  deleteRecord(collection: CollectionName, id: string): void;
  /** Stores a record that another route returned, such as the habit of a joined challenge. */
  applyServerRecord<Name extends CollectionName>(collection: Name, record: RecordOf<Name>): void;
  /** Calls `listener` after local writes, pulls and the loading of history. */
  subscribe(listener: (changedCollections: ReadonlySet<CollectionName>) => void): () => void;
  /** Resolves when every record is in memory. Rejects with `StorageError`. */
  loadHistory(): Promise<void>;
  /** Resolves when every write so far is stored. Rejects with `StorageError`. */
  flushWrites(): Promise<void>;
}

export function createRecordStore(database: LocalDatabase, clock: Clock): RecordStore {
  const { entries, values } = database;

  function assertFirstPullComplete(): void {
    if (!values.getValue(SYNC_PROGRESS).isFirstPullComplete) {
      throw new Error('Records cannot be written before the first pull is complete');
    }
  }

  function saveRecords(writes: readonly RecordWrite[]): void {
    assertFirstPullComplete();
    const now = clock.getNow().toISOString();
    for (const { collection, record } of writes) {
      const previous = entries.getEntry(collection, record.id);
      if (collection !== 'habits' || previous?.record !== null) {
        const updatedAt = getNextTimestamp(now, previous);
        entries.putEntry(buildEntry(collection, { record: { ...record, updatedAt } }, true));
      }
    }
    entries.publishChanges();
  }

  function addMissingRecords(changes: readonly RecordChange[]): void {
    assertFirstPullComplete();
    for (const { collection, record } of changes) {
      if (!entries.getEntry(collection, record.id)) {
        entries.putEntry(buildEntry(collection, { record }, true));
      }
    }
    entries.publishChanges();
  }

  function deleteRecord(collection: CollectionName, id: string): void {
    assertFirstPullComplete();
    const previous = entries.getEntry(collection, id);
    const mayExist = previous ? !!previous.record : !database.state.getState().isHistoryLoaded;
    if (mayExist) {
      const updatedAt = getNextTimestamp(clock.getNow().toISOString(), previous);
      entries.putEntry(buildEntry(collection, { tombstone: { id, updatedAt } }, true));
      entries.publishChanges();
    }
  }

  return {
    getRecord: <Name extends CollectionName>(collection: Name, id: string) =>
      (entries.getEntry(collection, id)?.record ?? undefined) as RecordOf<Name> | undefined,
    getRecords: <Name extends CollectionName>(collection: Name) =>
      entries.getRecords(collection) as readonly RecordOf<Name>[],
    getCheckInDates: (habitId) => entries.checkInDates.getDates(habitId),
    getAllCheckInDates: () => entries.checkInDates.getAllDates(),
    isDeleted: (collection, id) => entries.isDeleted(collection, id),
    saveRecord: (collection, record) => saveRecords([{ collection, record } as RecordWrite]),
    saveRecords,
    addMissingRecords,
    deleteRecord,
    applyServerRecord(collection, record) {
      const current = entries.getEntry(collection, record.id);
      // A pull may have delivered a later version while the response was in transit.
      if (!current || (!current.isPending && current.updatedAt < record.updatedAt)) {
        entries.putEntry(buildEntry(collection, { record }, false));
        entries.publishChanges();
      }
    },
    subscribe: (listener) =>
      entries.changes.subscribe((changedCollections) => {
        if (changedCollections.size > 0) {
          listener(changedCollections);
        }
      }),
    loadHistory: () => database.loadHistory(),
    flushWrites: () => database.flushWrites(),
  };
}
