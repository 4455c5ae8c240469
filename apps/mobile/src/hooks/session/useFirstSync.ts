import { useState } from 'react';
import { useSessionState } from '../data/useSessionState';
import type { SyncFailure } from '../data/useSyncFailure';

export interface FirstSync {
  /** From 0 to 1. */
  progress: number;
  error: SyncFailure | null;
  isRetrying: boolean;
}

/** Keeps an error until a retry makes progress, so that automatic retries do not flash the screen. */
export function useFirstSync(): FirstSync {
  const session = useSessionState();
  const { progress = 1, error = null } = session.status === 'firstSync' ? session : {};
  const [lastFailure, setLastFailure] = useState<{ error: SyncFailure; progress: number } | null>(
    null,
  );

  if (error !== null && (error !== lastFailure?.error || progress !== lastFailure.progress)) {
    setLastFailure({ error, progress });
  }
  const isRetrying = error === null && lastFailure !== null && progress <= lastFailure.progress;
  return { progress, error: isRetrying ? lastFailure.error : error, isRetrying };
}
