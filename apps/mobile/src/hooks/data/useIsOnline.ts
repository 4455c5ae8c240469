import { useStore } from 'zustand';
import { useSessionManager } from './useSessionManager';

export function useIsOnline(): boolean {
  return useStore(useSessionManager().device.state, (state) => state.isOnline);
}
