import { createApiClient, type ApiClient, type Session, type User } from '@moonlap/api-client';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CoreServices } from '../services/coreServices';
import type { LocalDatabase } from '../store/localDatabase';
import { createRecordStore, type RecordStore } from '../store/recordStore';
import { SYNC_PROGRESS } from '../store/syncProgress';
import { SyncEngine } from '../sync/syncEngine';
import { startSyncScheduler } from '../sync/syncScheduler';
import type { DeviceMonitor } from './deviceMonitor';
import type { SessionState } from './sessionState';

/** The running parts of one signed-in session. */
export interface Account {
  user: StoreApi<User>;
  api: ApiClient;
  records: RecordStore;
  database: LocalDatabase;
  sync: SyncEngine;
  /** Asks the server to end the session. It works after `stop`. */
  revokeSession(): Promise<void>;
  /** Aborts the session's requests and stops syncing. */
  stop(): void;
}

export interface AccountOptions {
  services: CoreServices;
  session: Session;
  database: LocalDatabase;
  device: DeviceMonitor;
  onSyncStateChange(): void;
  onUnauthorized(): void;
  reportError(error: unknown): void;
}

export function startAccount(options: AccountOptions): Account {
  const { services, session, database, device } = options;
  const { httpClient, clock } = services;
  const { token } = session;
  const abortController = new AbortController();
  const { signal } = abortController;
  const api = createApiClient(httpClient, {
    token,
    signal,
    onUnauthorized: options.onUnauthorized,
  });
  const sync = new SyncEngine({ api, database, clock }, signal, options.reportError);
  const unsubscribe = sync.state.subscribe(options.onSyncStateChange);
  const stopScheduler = startSyncScheduler(sync, database, device.state);

  return {
    user: createStore(() => session.user),
    api,
    records: createRecordStore(database, clock),
    database,
    sync,
    revokeSession: () => createApiClient(httpClient, { token }).revokeSession(),
    stop() {
      unsubscribe();
      stopScheduler();
      abortController.abort();
    },
  };
}

export function getSignedInState({ database, sync }: Account, isOnline: boolean): SessionState {
  if (database.values.getValue(SYNC_PROGRESS).isFirstPullComplete) {
    return { status: 'ready' };
  }
  const { isSyncing, failure, pullProgress } = sync.state.getState();
  const error = isOnline ? failure : 'unreachable';
  return { status: 'firstSync', progress: pullProgress, error: isSyncing ? null : error };
}
