import type { CollectionName } from '@moonlap/api-client';
import { COLLECTIONS, getOwnerHabitId, getPeriod, isCollectionName } from './collections';
import { getEntryDate, type Entry } from './entry';

const MAX_SEQUENCE_PARTITION_SIZE = 100;

/** The entries stored under one key, `<prefix><collection>/<period>/<group>`. */
export interface Partition {
  readonly key: string;
  readonly collection: CollectionName;
  readonly period: string;
  readonly entries: Map<string, Entry>;
  /** False while storage holds entries that memory lacks. Such a partition must not be written. */
  isLoaded: boolean;
}

/** Knows every partition of one account, and assigns new records to them. */
export class PartitionDirectory {
  private readonly partitionsByName = new Map<string, Partition>();
  private readonly partitionsByHabitId = new Map<string, Partition[]>();
  private readonly sequenceNumbers = new Map<string, number>();

  constructor(private readonly keyPrefix: string) {}

  /** Registers the account's partitions among `keys` as not loaded, and returns them. */
  registerStoredKeys(keys: readonly string[]): Partition[] {
    return keys.flatMap((key) => {
      if (!key.startsWith(this.keyPrefix)) {
        return [];
      }
      const [collection, period = '', group = ''] = key.slice(this.keyPrefix.length).split('/');
      if (!isCollectionName(collection)) {
        return [];
      }
      const partition = this.getOrCreatePartition(collection, period, group);
      partition.isLoaded = false;
      return [partition];
    });
  }

  getHabitPartitions(habitId: string): readonly Partition[] {
    return this.partitionsByHabitId.get(habitId) ?? [];
  }

  /** Returns the partition for a record that has none. A record stays there when its date changes. */
  assignPartition(entry: Entry): Partition {
    const { collection, id } = entry;
    const period = getPeriod(collection, getEntryDate(entry) ?? entry.updatedAt);
    switch (COLLECTIONS[collection].grouping) {
      case 'record':
        return this.getOrCreatePartition(collection, period, id);
      case 'habit':
        return this.getOrCreatePartition(collection, period, getOwnerHabitId(collection, id) ?? '');
      case 'date':
        return this.getOrCreatePartition(collection, period, 'days');
      case 'sequence':
        return this.findPartitionWithCapacity(collection, period);
    }
  }

  private findPartitionWithCapacity(collection: CollectionName, period: string): Partition {
    const sequenceName = `${collection}/${period}`;
    for (let number = this.sequenceNumbers.get(sequenceName) ?? 0; ; number += 1) {
      const partition = this.getOrCreatePartition(collection, period, String(number));
      if (partition.isLoaded && partition.entries.size < MAX_SEQUENCE_PARTITION_SIZE) {
        this.sequenceNumbers.set(sequenceName, number);
        return partition;
      }
    }
  }

  private getOrCreatePartition(
    collection: CollectionName,
    period: string,
    group: string,
  ): Partition {
    const name = `${collection}/${period}/${group}`;
    let partition = this.partitionsByName.get(name);
    if (!partition) {
      const key = this.keyPrefix + name;
      partition = { key, collection, period, entries: new Map(), isLoaded: true };
      this.partitionsByName.set(name, partition);
      if (COLLECTIONS[collection].grouping === 'habit') {
        this.partitionsByHabitId.set(group, [...this.getHabitPartitions(group), partition]);
      }
    }
    return partition;
  }
}
