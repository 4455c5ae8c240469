import type { RemoteConfig } from '@moonlap/api-client';
import { useStore } from 'zustand';
import { useSessionManager } from './useSessionManager';

/** Returns the last configuration that the server sent, or the built-in one. */
export function useRemoteConfig(): RemoteConfig {
  return useStore(useSessionManager().state, (state) => state.remoteConfig);
}
