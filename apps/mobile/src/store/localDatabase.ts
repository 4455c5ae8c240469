import { getLocalDate } from '@moonlap/domain';
import { createStore } from 'zustand/vanilla';
import type { CoreServices } from '../services/coreServices';
import { COLLECTIONS } from './collections';
import { EntryTable } from './entryTable';
import { LocalValueStore } from './localValueStore';
import { PartitionDirectory, type Partition } from './partitionDirectory';
import { serialisePartition } from './partitionFormat';
import { PartitionLoader } from './partitionLoader';
import { StorageError } from './storageError';
import { getCorruptCopyKey, getLocalValueKeyPrefix, getPartitionKeyPrefix } from './storageKeys';
import { StorageWriter } from './storageWriter';
import { addNotices } from './syncNotices';
import { resetCursor } from './syncProgress';

const HISTORY_RETRY_DELAY_MS = 5_000;

export interface LocalDatabaseState {
  isHistoryLoaded: boolean;
  hasReadError: boolean;
  hasWriteError: boolean;
}

type StorageServices = Pick<CoreServices, 'keyValueStorage' | 'clock'>;

/** Everything that the phone stores for one account: connects the memory to the storage. */
export class LocalDatabase {
  readonly state = createStore<LocalDatabaseState>(() => ({
    isHistoryLoaded: false,
    hasReadError: false,
    hasWriteError: false,
  }));
  readonly entries: EntryTable;
  readonly values: LocalValueStore;
  private readonly directory: PartitionDirectory;
  private readonly writer: StorageWriter;
  private readonly loader: PartitionLoader;
  private activeHistoryLoad: Promise<void> | null = null;
  private historyRetryTimer: ReturnType<typeof setTimeout> | undefined;
  private isClosed = false;

  constructor(
    private readonly services: StorageServices,
    private readonly userId: string,
    private readonly reportError: (error: unknown) => void,
  ) {
    this.writer = new StorageWriter(services.keyValueStorage, (error) =>
      this.setErrorFlag('hasWriteError', error),
    );
    this.directory = new PartitionDirectory(getPartitionKeyPrefix(userId));
    this.entries = new EntryTable(this.directory, (partition) => this.savePartition(partition));
    this.values = new LocalValueStore(getLocalValueKeyPrefix(userId), this.writer, (key, text) =>
      this.keepCorruptCopy(key, text),
    );
    this.loader = new PartitionLoader({
      storage: services.keyValueStorage,
      onCorruptPartition: (partition, text) => this.prepareRecovery(partition, text),
      onPartitionLoaded: (partition, entries, needsWrite) => {
        entries.forEach((entry) => this.entries.mergeStoredEntry(partition, entry));
        if (needsWrite) {
          this.savePartition(partition);
        }
      },
    });
  }

  /** Resolves when the local values and the recent records are loaded. History follows. */
  async open(): Promise<void> {
    const { keyValueStorage, clock } = this.services;
    const keys = await keyValueStorage.getAllKeys();
    const valueKeyPrefix = getLocalValueKeyPrefix(this.userId);
    const valueKeys = keys.filter((key) => key.startsWith(valueKeyPrefix));
    for (const [key, text] of await keyValueStorage.multiGet(valueKeys)) {
      this.values.addStoredValue(key, text ?? '');
    }
    const partitions = this.directory.registerStoredKeys(keys);
    await this.loader.loadRecentPartitions(partitions, getLocalDate(clock.getNow()));
    this.entries.publishChanges();
    this.state.setState({ isHistoryLoaded: !this.loader.hasUnloadedPartitions() });
    this.loadHistoryInBackground();
  }

  /** Resolves when every record is in memory. Rejects with `StorageError`. */
  async loadHistory(): Promise<void> {
    if (!this.state.getState().isHistoryLoaded) {
      await (this.activeHistoryLoad ??= this.runHistoryLoad());
    }
  }

  /** Resolves when every write so far is stored. Rejects with `StorageError`. */
  async flushWrites(): Promise<void> {
    if (this.loader.hasUnloadedEdits()) {
      await this.loadHistory();
    }
    await this.writer.flush();
  }

  /** Counts unsent records and local items. The count is complete once history is loaded. */
  countPendingChanges(): number {
    return this.entries.countPendingEntries() + this.values.countPendingItems();
  }

  /** Stops all reading and writing. Writes that were not flushed are discarded. */
  close(): Promise<void> {
    this.isClosed = true;
    clearTimeout(this.historyRetryTimer);
    this.loader.close();
    return this.writer.close();
  }

  private loadHistoryInBackground(): void {
    // `hasReadError` reports the failure.
    this.loadHistory().catch(() => undefined);
  }

  private async runHistoryLoad(): Promise<void> {
    clearTimeout(this.historyRetryTimer);
    try {
      await this.loader.loadHistory();
    } catch (cause) {
      const error = new StorageError('Reading history from the key-value storage failed', cause);
      this.activeHistoryLoad = null;
      if (!this.isClosed) {
        this.historyRetryTimer = setTimeout(
          () => this.loadHistoryInBackground(),
          HISTORY_RETRY_DELAY_MS,
        );
      }
      this.setErrorFlag('hasReadError', error);
      throw error;
    }
    if (!this.isClosed) {
      this.state.setState({ isHistoryLoaded: true, hasReadError: false });
      this.entries.publishChanges();
    }
  }

  private savePartition(partition: Partition): void {
    if (!partition.isLoaded) {
      this.loader.prioritisePartition(partition);
      return;
    }
    // A habit's tombstone must be stored before its check-ins are removed, and a new parent before
    // its children, in case the app is killed between the two writes.
    this.writer.enqueueWrite(
      partition.key,
      () => serialisePartition(partition.entries.values()),
      COLLECTIONS[partition.collection].isParent,
    );
  }

  private keepCorruptCopy(key: string, text: string): void {
    const copyKey = getCorruptCopyKey(this.userId, key, this.services.clock.getNow());
    this.writer.enqueueWrite(copyKey, () => text);
    this.reportError(new Error(`A stored value of ${text.length} characters is corrupt`));
  }

  /** Stores a copy, a notice and the reset cursor before the partition may be overwritten. */
  private async prepareRecovery({ key, collection }: Partition, text: string): Promise<void> {
    this.keepCorruptCopy(key, text);
    resetCursor(this.values);
    const code = 'storage_corrupt';
    addNotices(this.values, [
      { id: code, code, collection, recordId: null, name: null, date: null, changeCount: 1 },
    ]);
    await this.writer.flush();
  }

  private setErrorFlag(flag: 'hasReadError' | 'hasWriteError', error: StorageError | null): void {
    if (this.state.getState()[flag] !== (error !== null)) {
      this.state.setState({ [flag]: error !== null });
      if (error) {
        this.reportError(error);
      }
    }
  }
}
