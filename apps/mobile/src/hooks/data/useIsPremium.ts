import { useStore } from 'zustand';
import { isPremiumAt } from '../../session/user';
import { useOptionalUser } from './useOptionalUser';
import { useSessionManager } from './useSessionManager';

/** Turns false when `premiumUntil` passes, offline too. False while signed out. */
export function useIsPremium(): boolean {
  const user = useOptionalUser();
  return useStore(
    useSessionManager().device.state,
    ({ checkedAt }) => user !== null && isPremiumAt(user, checkedAt),
  );
}
