import type { LocalDate } from '@moonlap/domain';
import { useSessionManager } from './useSessionManager';

/** Returns a stable function for event handlers, which reads the clock and updates `useToday`. */
export function useGetToday(): () => LocalDate {
  return useSessionManager().device.getToday;
}
