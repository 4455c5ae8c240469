import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { SYNC_PROGRESS } from '../../store/syncProgress';
import { useAccount } from './useAccount';
import { useHasStorageError } from './useHasStorageError';
import { useIsOnline } from './useIsOnline';
import { useLocalValue } from './useLocalValue';
import { useSyncFailure, type SyncFailure } from './useSyncFailure';

export interface SyncStatus {
  isOnline: boolean;
  isSyncing: boolean;
  pendingCount: number;
  /** An ISO timestamp. */
  lastSyncedAt: string | null;
  failure: SyncFailure | null;
  hasStorageError: boolean;
  /** Resolves to whether the sync succeeded. */
  syncNow(): Promise<boolean>;
}

/** Causes a render on every write and sync, so call it in a small component. */
export function useSyncStatus(): SyncStatus {
  const { database, sync } = useAccount();
  const { entries, values } = database;
  const pendingEntryCount = useSyncExternalStore(entries.changes.subscribe, () =>
    entries.countPendingEntries(),
  );
  const pendingItemCount = useSyncExternalStore(values.changes.subscribe, () =>
    values.countPendingItems(),
  );
  const [{ lastSyncedAt }] = useLocalValue(SYNC_PROGRESS);

  return {
    isOnline: useIsOnline(),
    isSyncing: useStore(sync.state, (state) => state.isSyncing),
    pendingCount: pendingEntryCount + pendingItemCount,
    lastSyncedAt,
    failure: useSyncFailure(),
    hasStorageError: useHasStorageError(),
    syncNow: useCallback(() => sync.syncNow(), [sync]),
  };
}
