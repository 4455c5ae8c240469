import { addDays, type LocalDate } from '@moonlap/domain';
import type { KeyValueStorage } from '../services/keyValueStorage/keyValueStorage';
import { COLLECTIONS, getPeriod } from './collections';
import type { Entry } from './entry';
import type { Partition } from './partitionDirectory';
import { parsePartition } from './partitionFormat';

/** Covers the days that can be backdated and the 28 days of a sprint. */
const LAUNCH_DAY_COUNT = 31;
const HISTORY_CHUNK_SIZE = 12;

export interface PartitionLoaderOptions {
  storage: KeyValueStorage;
  /** Must keep a copy of `text`. If it rejects, the partition stays unloaded. */
  onCorruptPartition(partition: Partition, text: string): Promise<void>;
  onPartitionLoaded(partition: Partition, entries: Entry[], needsWrite: boolean): void;
}

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Reads the recent partitions at launch, and the older ones afterwards, newest first. */
export class PartitionLoader {
  /** Oldest first, so that chunks are taken from the end. */
  private historyPartitions: Partition[] = [];
  private readonly editedPartitions = new Set<Partition>();
  private isClosed = false;

  constructor(private readonly options: PartitionLoaderOptions) {}

  async loadRecentPartitions(partitions: readonly Partition[], today: LocalDate): Promise<void> {
    const earliestDate = addDays(today, -LAUNCH_DAY_COUNT);
    const isRecent = ({ collection, period }: Partition): boolean =>
      period >= getPeriod(collection, earliestDate);
    const isParent = ({ collection }: Partition): boolean => !!COLLECTIONS[collection].isParent;

    this.historyPartitions = partitions.filter((partition) => !isRecent(partition));
    // Parents load first, so that the children of a deleted habit are recognised.
    await this.loadPartitions([
      ...partitions.filter(isParent),
      ...partitions.filter((partition) => !isParent(partition) && isRecent(partition)),
    ]);
  }

  hasUnloadedPartitions(): boolean {
    return this.historyPartitions.length > 0;
  }

  hasUnloadedEdits(): boolean {
    return this.editedPartitions.size > 0;
  }

  /** Loads `partition` next, because an edit cannot be written before it is loaded. */
  prioritisePartition(partition: Partition): void {
    this.editedPartitions.add(partition);
  }

  /** After a rejection, another call continues with the partitions that are left. */
  async loadHistory(): Promise<void> {
    await yieldToEventLoop();
    this.historyPartitions.sort((first, second) =>
      first.period === second.period ? 0 : first.period < second.period ? -1 : 1,
    );
    while (!this.isClosed && this.hasUnloadedPartitions()) {
      const candidates = this.hasUnloadedEdits()
        ? [...this.editedPartitions]
        : this.historyPartitions;
      await this.loadPartitions(candidates.slice(-HISTORY_CHUNK_SIZE));
      while (this.historyPartitions.at(-1)?.isLoaded) {
        this.historyPartitions.pop();
      }
      await yieldToEventLoop();
    }
  }

  close(): void {
    this.isClosed = true;
  }

  private async loadPartitions(partitions: readonly Partition[]): Promise<void> {
    const unloadedPartitions = partitions.filter((partition) => !partition.isLoaded);
    if (unloadedPartitions.length === 0) {
      return;
    }
    const texts = new Map(
      await this.options.storage.multiGet(unloadedPartitions.map(({ key }) => key)),
    );
    for (const partition of unloadedPartitions) {
      // A listed key without a value has lost its content, which counts as corruption.
      const text = texts.get(partition.key) ?? '';
      const { entries, isCorrupt } = parsePartition(partition.collection, text);
      if (isCorrupt) {
        await this.options.onCorruptPartition(partition, text);
      }
      partition.isLoaded = true;
      const wasEdited = this.editedPartitions.delete(partition);
      this.options.onPartitionLoaded(partition, entries, isCorrupt || wasEdited);
    }
  }
}
