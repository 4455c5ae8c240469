import { useSyncExternalStore } from 'react';
import type { CheckInDates } from '../../store/checkInDateIndex';
import { useRecordStore } from './useRecordStore';

/** Causes a render only when the dates of `habitId` change. */
export function useCheckInDates(habitId: string): CheckInDates {
  const store = useRecordStore();
  return useSyncExternalStore(store.subscribe, () => store.getCheckInDates(habitId));
}
