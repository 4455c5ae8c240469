import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

/** Omits `multiSet`, which is not atomic on iOS. */
export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  'getItem' | 'setItem' | 'removeItem' | 'getAllKeys' | 'multiGet' | 'multiRemove'
>;
