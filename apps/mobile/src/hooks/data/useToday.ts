import type { LocalDate } from '@moonlap/domain';
import { useStore } from 'zustand';
import { useSessionManager } from './useSessionManager';

/** Updates at midnight, at foreground, and within 30 seconds of a clock or time zone change. */
export function useToday(): LocalDate {
  return useStore(useSessionManager().device.state, (state) => state.today);
}
