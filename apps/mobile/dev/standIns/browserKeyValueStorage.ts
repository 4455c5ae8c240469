import { del, delMany, get, getMany, keys, set } from 'idb-keyval';
import type { KeyValueStorage } from '../../src/services/keyValueStorage/keyValueStorage';

/** Uses IndexedDB, because years of records exceed the 5 MB quota of localStorage. */
export const browserKeyValueStorage: KeyValueStorage = {
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: (key, value) => set(key, value),
  removeItem: (key) => del(key),
  getAllKeys: () => keys<string>(),
  async multiGet(requestedKeys) {
    const values = await getMany<string | undefined>([...requestedKeys]);
    return requestedKeys.map((key, index) => [key, values[index] ?? null]);
  },
  multiRemove: (removedKeys) => delMany([...removedKeys]),
};
