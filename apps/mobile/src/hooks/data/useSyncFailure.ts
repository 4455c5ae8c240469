import { useStore } from 'zustand';
import type { SyncFailure } from '../../sync/syncFailure';
import { useAccount } from './useAccount';

export type { SyncFailure } from '../../sync/syncFailure';

/** Returns why the last sync failed, or null. Unlike `useSyncStatus`, a tap causes no render. */
export function useSyncFailure(): SyncFailure | null {
  return useStore(useAccount().sync.state, (state) => state.failure);
}
