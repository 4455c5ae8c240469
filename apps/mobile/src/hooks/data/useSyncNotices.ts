import { useCallback } from 'react';
import { dismissNotices, SYNC_NOTICES, type SyncNotice } from '../../store/syncNotices';
import { useAccount } from './useAccount';
import { useLocalValue } from './useLocalValue';

export type { SyncNotice, SyncNoticeCode } from '../../store/syncNotices';

export interface SyncNotices {
  /** Oldest first. They persist until dismissed. */
  notices: readonly SyncNotice[];
  dismissNotices(ids: readonly string[]): void;
}

export function useSyncNotices(): SyncNotices {
  const { values } = useAccount().database;
  const [notices] = useLocalValue(SYNC_NOTICES);
  return {
    notices,
    dismissNotices: useCallback((ids) => dismissNotices(values, ids), [values]),
  };
}
