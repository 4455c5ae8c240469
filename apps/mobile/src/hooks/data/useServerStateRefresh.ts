import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { remoteConfigSchema } from '../../session/remoteConfig';
import { userSchema } from '../../session/user';
import { SYNC_NOTICES } from '../../store/syncNotices';
import { parseResponse } from '../../sync/responseSchemas';
import { ACCOUNT_QUERY_KEY, REMOTE_CONFIG_QUERY_KEY } from './queryKeys';
import { useOptionalAccount } from './useAccount';
import { useApi } from './useApi';
import { useSessionManager } from './useSessionManager';

const REFRESH_INTERVAL_MS = 15 * 60_000;

/** Refreshes the configuration and the user at launch, at foreground, on reconnect and at intervals. */
export function useServerStateRefresh(): void {
  const manager = useSessionManager();
  const queryClient = useQueryClient();
  const account = useOptionalAccount();
  const api = useApi();
  const userId = account?.user.getState().id;
  const isStorageOpen = useStore(
    manager.state,
    ({ session }) => session.status !== 'loading' && session.status !== 'storageError',
  );

  useQuery({
    queryKey: REMOTE_CONFIG_QUERY_KEY,
    enabled: isStorageOpen,
    refetchInterval: REFRESH_INTERVAL_MS,
    notifyOnChangeProps: [],
    async queryFn() {
      const config = parseResponse(remoteConfigSchema, await manager.publicApi.getConfig());
      manager.updateRemoteConfig(config);
      return config;
    },
  });

  useQuery({
    queryKey: [...ACCOUNT_QUERY_KEY, userId],
    enabled: account !== null,
    refetchInterval: REFRESH_INTERVAL_MS,
    notifyOnChangeProps: [],
    async queryFn({ signal }) {
      const user = parseResponse(userSchema, await api.getAccount());
      if (!signal.aborted) {
        manager.updateUser(user);
      }
      return user;
    },
  });

  // A refused change often means that premium has ended without the app knowing.
  useEffect(() => {
    const values = account?.database.values;
    let noticeCount = values?.getValue(SYNC_NOTICES).length ?? 0;
    return values?.changes.subscribe(() => {
      const previousCount = noticeCount;
      noticeCount = values.getValue(SYNC_NOTICES).length;
      if (noticeCount > previousCount) {
        void queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
      }
    });
  }, [account, queryClient]);
}
