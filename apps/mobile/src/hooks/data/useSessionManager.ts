import { getSessionManager } from '../../session/getSessionManager';
import type { SessionManager } from '../../session/sessionManager';
import { useServices } from '../useServices';

export function useSessionManager(): SessionManager {
  return getSessionManager(useServices());
}
