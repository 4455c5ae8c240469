import { useEffect, useEffectEvent } from 'react';
import type { SyncTask } from '../../sync/syncEngine';
import { useAccount } from './useAccount';

/** Runs `task` at the end of every sync, including the one before sign-out, while mounted. */
export function useSyncTask(task: SyncTask): void {
  const { sync } = useAccount();
  const runTask = useEffectEvent(task);
  useEffect(() => sync.registerTask(() => runTask()), [sync]);
}
