import type { CollectionName, RecordOf } from '@moonlap/api-client';
import { useSyncExternalStore } from 'react';
import { useRecordStore } from './useRecordStore';

export function useRecord<Name extends CollectionName>(
  collection: Name,
  id: string,
): RecordOf<Name> | undefined {
  const store = useRecordStore();
  return useSyncExternalStore(store.subscribe, () => store.getRecord(collection, id));
}
