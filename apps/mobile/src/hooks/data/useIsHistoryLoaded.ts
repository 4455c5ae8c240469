import { useStore } from 'zustand';
import { useAccount } from './useAccount';

/** False just after launch, while dated records older than 31 days may still be missing. */
export function useIsHistoryLoaded(): boolean {
  return useStore(useAccount().database.state, (state) => state.isHistoryLoaded);
}
