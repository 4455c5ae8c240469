import { useSyncExternalStore } from 'react';
import type { CheckInDatesByHabit } from '../../store/checkInDateIndex';
import { useRecordStore } from './useRecordStore';

/** Omits habits without check-ins. A habit's set keeps its identity while others change. */
export function useAllCheckInDates(): CheckInDatesByHabit {
  const store = useRecordStore();
  return useSyncExternalStore(store.subscribe, store.getAllCheckInDates);
}
