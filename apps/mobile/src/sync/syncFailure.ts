import { ApiError } from '@moonlap/api-client';
import { StorageError } from '../store/storageError';

/** Why the last sync failed. `unreachable` includes timeouts and captive portals. */
export type SyncFailure = 'unreachable' | 'server' | 'clockMismatch' | 'storage' | 'unexpected';

const BASE_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;
const MAX_RETRY_AFTER_MS = 60 * 60_000;

export function classifySyncError(error: unknown): SyncFailure {
  if (error instanceof StorageError) {
    return 'storage';
  }
  if (!(error instanceof ApiError)) {
    return 'unexpected';
  }
  switch (error.code) {
    case 'clock_mismatch':
      return 'clockMismatch';
    case 'network_error':
    case 'timeout':
    case 'cancelled':
    case 'invalid_response':
      return 'unreachable';
    default:
      return 'server';
  }
}

/** Returns the wait that the server asked for with `Retry-After`, or 0. */
export function getRetryAfterMs(error: unknown): number {
  const seconds = error instanceof ApiError ? (error.retryAfterSeconds ?? 0) : 0;
  return Math.min(seconds * 1000, MAX_RETRY_AFTER_MS);
}

/** Returns an exponential delay, scaled by 0.5 to 1 so that devices do not retry together. */
export function getBackoffDelayMs(failureCount: number): number {
  const delayMs = Math.min(BASE_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}
