import { useStore } from 'zustand';
import { useAccount } from './useAccount';

/** True while the phone's storage fails. Changes stay in memory, and are retried and pushed. */
export function useHasStorageError(): boolean {
  return useStore(
    useAccount().database.state,
    ({ hasReadError, hasWriteError }) => hasReadError || hasWriteError,
  );
}
