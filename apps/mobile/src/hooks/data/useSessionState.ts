import { useStore } from 'zustand';
import type { SessionState } from '../../session/sessionState';
import { useSessionManager } from './useSessionManager';

export type { SessionState } from '../../session/sessionState';

export function useSessionState(): SessionState {
  return useStore(useSessionManager().state, (state) => state.session);
}
