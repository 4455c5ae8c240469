import {
  focusManager,
  onlineManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import type { DeviceState } from '../../session/deviceMonitor';
import { useServices } from '../useServices';
import { useServerStateRefresh } from './useServerStateRefresh';
import { useSessionManager } from './useSessionManager';

function createQueryClient(): QueryClient {
  // With `always`, a request made offline fails at once instead of waiting for the network.
  // The cache is small, and lasts until the session ends.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: Infinity },
    },
  });
}

function updateQueryManagers({ isOnline, isForeground }: DeviceState): void {
  onlineManager.setOnline(isOnline);
  focusManager.setFocused(isForeground);
}

function ServerStateRefresher(): null {
  useServerStateRefresh();
  return null;
}

/** Provides the React Query client, and keeps the configuration and the user up to date. */
export function DataProvider({ children }: PropsWithChildren): ReactElement {
  const manager = useSessionManager();
  const { crashReporter } = useServices();
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    updateQueryManagers(manager.device.state.getState());
    const unsubscribers = [
      manager.device.state.subscribe(updateQueryManagers),
      manager.sessionEnds.subscribe(() => queryClient.clear()),
      manager.errors.subscribe((error) => crashReporter.reportError(error)),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [manager, queryClient, crashReporter]);

  return (
    <QueryClientProvider client={queryClient}>
      <ServerStateRefresher />
      {children}
    </QueryClientProvider>
  );
}
