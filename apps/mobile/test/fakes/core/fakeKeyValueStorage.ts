import type { KeyValueStorage } from '../../../src/services/keyValueStorage/keyValueStorage';

export interface StorageOperation {
  type: 'read' | 'write' | 'remove';
  key: string;
  value?: string;
}

/** Runs before each operation on one key. It may throw to fail it, or return a promise to delay it. */
export type StorageInterceptor = (operation: StorageOperation) => void | Promise<void>;

export interface FakeKeyValueStorage extends KeyValueStorage {
  /** The stored values, for direct inspection and corruption. */
  readonly entries: Map<string, string>;
  setInterceptor(interceptor: StorageInterceptor | null): void;
  /** Fails every operation of `type` until `setInterceptor(null)`. */
  failOperations(type: StorageOperation['type']): void;
}

/** Returns an in-memory storage. Operations on several keys are not atomic. */
export function buildFakeKeyValueStorage(entries = new Map<string, string>()): FakeKeyValueStorage {
  let interceptor: StorageInterceptor | null = null;

  async function getItem(key: string): Promise<string | null> {
    await interceptor?.({ type: 'read', key });
    return entries.get(key) ?? null;
  }

  async function removeItem(key: string): Promise<void> {
    await interceptor?.({ type: 'remove', key });
    entries.delete(key);
  }

  return {
    entries,
    getItem,
    removeItem,
    async setItem(key, value) {
      await interceptor?.({ type: 'write', key, value });
      entries.set(key, value);
    },
    getAllKeys: async () => [...entries.keys()],
    multiGet: (keys) =>
      Promise.all(
        keys.map(async (key): Promise<[string, string | null]> => [key, await getItem(key)]),
      ),
    async multiRemove(keys) {
      for (const key of keys) {
        await removeItem(key);
      }
    },
    setInterceptor(nextInterceptor) {
      interceptor = nextInterceptor;
    },
    failOperations(type) {
      interceptor = (operation) => {
        if (operation.type === type) {
          throw new Error(`Injected ${type} failure for key ${operation.key}`);
        }
      };
    },
  };
}
