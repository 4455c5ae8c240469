import type { CollectionName } from '@moonlap/api-client';
import { CheckInDateIndex } from './checkInDateIndex';
import { COLLECTION_NAMES, getDateOfId, getOwnerHabitId } from './collections';
import { createEmitter } from './emitter';
import { getNextTimestamp, replaceTimestamp, type AnyRecord, type Entry } from './entry';
import type { Partition, PartitionDirectory } from './partitionDirectory';

interface CollectionState {
  partitionsById: Map<string, Partition>;
  pendingEntries: Map<string, Entry>;
  recordsSnapshot: readonly AnyRecord[] | null;
}

/** The in-memory copy of one account's entries, with its indexes. It does no I/O. */
export class EntryTable {
  readonly checkInDates = new CheckInDateIndex();
  /** Emits the collections whose records changed. The set is empty if only `isPending` did. */
  readonly changes = createEmitter<ReadonlySet<CollectionName>>();
  private changedCollections = new Set<CollectionName>();
  private readonly collections = Object.fromEntries(
    COLLECTION_NAMES.map((name): [CollectionName, CollectionState] => [
      name,
      { partitionsById: new Map(), pendingEntries: new Map(), recordsSnapshot: null },
    ]),
  ) as Record<CollectionName, CollectionState>;

  constructor(
    private readonly directory: PartitionDirectory,
    private readonly onPartitionChange: (partition: Partition) => void,
  ) {}

  getEntry(collection: CollectionName, id: string): Entry | undefined {
    return this.collections[collection].partitionsById.get(id)?.entries.get(id);
  }

  getRecords(collection: CollectionName): readonly AnyRecord[] {
    const state = this.collections[collection];
    if (!state.recordsSnapshot) {
      const records: AnyRecord[] = [];
      state.partitionsById.forEach((partition, id) => {
        const record = partition.entries.get(id)?.record;
        if (record) {
          records.push(record);
        }
      });
      state.recordsSnapshot = records;
    }
    return state.recordsSnapshot;
  }

  getPendingEntries(collection: CollectionName): Iterable<Entry> {
    return this.collections[collection].pendingEntries.values();
  }

  countPendingEntries(): number {
    return COLLECTION_NAMES.reduce(
      (count, name) => count + this.collections[name].pendingEntries.size,
      0,
    );
  }

  isDeleted(collection: CollectionName, id: string): boolean {
    return this.getEntry(collection, id)?.record === null;
  }

  /** Stores `entry`, unless its habit is deleted. A habit's tombstone removes its children. */
  putEntry(entry: Entry): void {
    if (this.hasDeletedOwner(entry)) {
      return;
    }
    const partition =
      this.collections[entry.collection].partitionsById.get(entry.id) ??
      this.directory.assignPartition(entry);
    this.setEntry(partition, entry.id, entry);
    this.onPartitionChange(partition);
    if (entry.collection === 'habits' && !entry.record) {
      for (const childPartition of this.directory.getHabitPartitions(entry.id)) {
        childPartition.entries.forEach((child) => this.removeEntry(child));
      }
    }
  }

  /** Removes the entry without leaving a tombstone. */
  removeEntry({ collection, id }: Entry): void {
    const partition = this.collections[collection].partitionsById.get(id);
    if (partition) {
      this.setEntry(partition, id, undefined);
      this.onPartitionChange(partition);
    }
  }

  /** Adds an entry read from `partition`. An edit made before it was read stays, and beats it. */
  mergeStoredEntry(partition: Partition, storedEntry: Entry): void {
    const currentEntry = this.getEntry(storedEntry.collection, storedEntry.id);
    if (!currentEntry && !this.hasDeletedOwner(storedEntry)) {
      this.setEntry(partition, storedEntry.id, storedEntry);
      return;
    }
    if (currentEntry && currentEntry.updatedAt <= storedEntry.updatedAt) {
      const updatedAt = getNextTimestamp(currentEntry.updatedAt, storedEntry);
      this.putEntry(
        currentEntry.isPending ? replaceTimestamp(currentEntry, updatedAt) : storedEntry,
      );
    }
    this.onPartitionChange(partition);
  }

  /** Notifies subscribers of everything that changed since the last call. */
  publishChanges(): void {
    const { changedCollections } = this;
    this.changedCollections = new Set();
    this.changes.emit(changedCollections);
  }

  private hasDeletedOwner({ collection, id }: Entry): boolean {
    const habitId = getOwnerHabitId(collection, id);
    return habitId !== null && this.isDeleted('habits', habitId);
  }

  private setEntry(partition: Partition, id: string, entry: Entry | undefined): void {
    const { collection, entries } = partition;
    const state = this.collections[collection];
    const previousRecord = entries.get(id)?.record ?? null;
    const record = entry?.record ?? null;

    if (entry) {
      entries.set(id, entry);
      state.partitionsById.set(id, partition);
    } else {
      entries.delete(id);
      state.partitionsById.delete(id);
    }
    if (entry?.isPending) {
      state.pendingEntries.set(id, entry);
    } else {
      state.pendingEntries.delete(id);
    }
    if (record === previousRecord) {
      return;
    }
    state.recordsSnapshot = null;
    this.changedCollections.add(collection);
    if (collection === 'checkIns') {
      const habitId = getOwnerHabitId(collection, id) ?? '';
      this.checkInDates.setChecked(habitId, getDateOfId(id), record !== null);
    }
  }
}
