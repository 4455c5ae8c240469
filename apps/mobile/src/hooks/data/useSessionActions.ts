import { useMemo } from 'react';
import type { SessionManager } from '../../session/sessionManager';
import { useSessionManager } from './useSessionManager';

export type SessionActions = Pick<
  SessionManager,
  'startSession' | 'signOut' | 'clearAccount' | 'retry'
>;

export function useSessionActions(): SessionActions {
  const manager = useSessionManager();
  return useMemo(
    () => ({
      startSession: (session) => manager.startSession(session),
      signOut: (options) => manager.signOut(options),
      clearAccount: () => manager.clearAccount(),
      retry: () => manager.retry(),
    }),
    [manager],
  );
}
