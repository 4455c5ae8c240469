import type { ApiClient } from '@moonlap/api-client';
import { useOptionalAccount } from './useAccount';
import { useSessionManager } from './useSessionManager';

/** Returns the session's client, or the public one while signed out. */
export function useApi(): ApiClient {
  const { publicApi } = useSessionManager();
  return useOptionalAccount()?.api ?? publicApi;
}
