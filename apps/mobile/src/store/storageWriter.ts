import type { KeyValueStorage } from '../services/keyValueStorage/keyValueStorage';
import { StorageError } from './storageError';

const RETRY_DELAY_MS = 5_000;

/** Returns the key's value at the moment of writing, or null to remove the key. */
type Serialiser = () => string | null;

/**
 * Writes one key at a time, priority keys first and otherwise in order. A failure stops the queue
 * and is retried, so a write never overtakes one that it depends on.
 */
export class StorageWriter {
  private readonly priorityQueue = new Map<string, Serialiser>();
  private readonly normalQueue = new Map<string, Serialiser>();
  private activeDrain: Promise<void> | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private isClosed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    /** Receives each failure, and null whenever the queue has been written in full. */
    private readonly onResult: (error: StorageError | null) => void,
  ) {}

  enqueueWrite(key: string, serialise: Serialiser, hasPriority: boolean = false): void {
    (hasPriority ? this.priorityQueue : this.normalQueue).set(key, serialise);
    if (!this.activeDrain) {
      this.flushInBackground();
    }
  }

  /** Resolves when every enqueued write is stored. Rejects with `StorageError`. */
  flush(): Promise<void> {
    // Starting in a microtask merges the writes that one event handler makes to one key.
    this.activeDrain ??= Promise.resolve().then(() => this.drainQueues());
    return this.activeDrain;
  }

  /** Discards the queue. Resolves when the write in progress has ended. */
  async close(): Promise<void> {
    this.isClosed = true;
    clearTimeout(this.retryTimer);
    await this.activeDrain?.catch(() => undefined);
  }

  private flushInBackground(): void {
    // `onResult` reports the failure.
    this.flush().catch(() => undefined);
  }

  private async drainQueues(): Promise<void> {
    clearTimeout(this.retryTimer);
    try {
      while (!this.isClosed && this.priorityQueue.size + this.normalQueue.size > 0) {
        await this.writeFirstKey(
          this.priorityQueue.size > 0 ? this.priorityQueue : this.normalQueue,
        );
      }
    } catch (cause) {
      const error = new StorageError('Writing to the key-value storage failed', cause);
      this.activeDrain = null;
      if (!this.isClosed) {
        this.retryTimer = setTimeout(() => this.flushInBackground(), RETRY_DELAY_MS);
      }
      this.onResult(error);
      throw error;
    }
    this.activeDrain = null;
    this.onResult(null);
  }

  private async writeFirstKey(queue: Map<string, Serialiser>): Promise<void> {
    const [key, serialise] = queue.entries().next().value as [string, Serialiser];
    queue.delete(key);
    try {
      const value = serialise();
      await (value === null ? this.storage.removeItem(key) : this.storage.setItem(key, value));
    } catch (error) {
      // The key returns to the front. A serialiser enqueued for it meanwhile replaces this one.
      const remainingWrites = [...queue];
      queue.clear();
      queue.set(key, serialise);
      remainingWrites.forEach(([otherKey, otherSerialiser]) =>
        queue.set(otherKey, otherSerialiser),
      );
      throw error;
    }
  }
}
