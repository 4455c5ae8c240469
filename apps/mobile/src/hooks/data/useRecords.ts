import type { CollectionName, RecordOf } from '@moonlap/api-client';
import { useSyncExternalStore } from 'react';
import { useRecordStore } from './useRecordStore';

/** The order is unspecified. For check-ins use `useCheckInDates`, which a tap does not rebuild. */
export function useRecords<Name extends CollectionName>(
  collection: Name,
): readonly RecordOf<Name>[] {
  const store = useRecordStore();
  return useSyncExternalStore(store.subscribe, () => store.getRecords(collection));
}
