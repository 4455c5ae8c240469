import type { ReminderRecords } from '@moonlap/domain';
import { useEffect, useReducer } from 'react';
import { useStore } from 'zustand';
import { readReminderRecords } from '../../reminders/reminderRecords';
import { useRecordStore } from '../data/useRecordStore';
import { useSessionManager } from '../data/useSessionManager';
import { usePlanContext } from '../habits/usePlanContext';

/** Renders on every write and as time passes, so it suits only screens that show the next reminder. */
export function useReminderRecords(): { records: ReminderRecords; now: Date } {
  const store = useRecordStore();
  const plan = usePlanContext();
  const now = useStore(useSessionManager().device.state, (state) => state.checkedAt);
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => store.subscribe(forceRender), [store]);
  return { records: readReminderRecords(store, plan), now };
}
