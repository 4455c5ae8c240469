import type { User } from '@moonlap/api-client';
import { useSyncExternalStore } from 'react';
import { subscribeToNothing } from './subscribeToNothing';
import { useOptionalAccount } from './useAccount';

/** Returns null while signed out. */
export function useOptionalUser(): User | null {
  const user = useOptionalAccount()?.user;
  return useSyncExternalStore(
    user?.subscribe ?? subscribeToNothing,
    () => user?.getState() ?? null,
  );
}
