import {
  createApiClient,
  type ApiClient,
  type RemoteConfig,
  type Session,
  type User,
} from '@moonlap/api-client';
import { shallow } from 'zustand/vanilla/shallow';
import { createStore } from 'zustand/vanilla';
import type { CoreServices } from '../services/coreServices';
import { createEmitter } from '../store/emitter';
import { StorageError } from '../store/storageError';
import { SYNC_NOTICES } from '../store/syncNotices';
import { getSignedInState, startAccount, type Account } from './account';
import { DatabasePool } from './databasePool';
import { startDeviceMonitor, type DeviceMonitor } from './deviceMonitor';
import { DEFAULT_REMOTE_CONFIG } from './remoteConfig';
import type { SessionState, SignOutOptions, SignOutResult } from './sessionState';
import { SessionStorage, type StoredSession } from './sessionStorage';

export interface SessionManagerState {
  session: SessionState;
  /** Set while `session.status` is `firstSync` or `ready`. */
  account: Account | null;
  remoteConfig: RemoteConfig;
}

type EndStatus = Exclude<StoredSession['status'], 'active'>;

function buildSignedOutState(storedSession: StoredSession | undefined): SessionState {
  const hasExpired = storedSession?.status === 'expired' || storedSession?.status === 'active';
  const hasData = storedSession !== undefined && storedSession.status !== 'erasing';
  return { status: 'signedOut', hasExpired, lastEmail: hasData ? storedSession.user.email : null };
}

/** Restores, starts and ends sessions. Get it with `getSessionManager`. */
export class SessionManager {
  readonly state = createStore<SessionManagerState>(() => ({
    session: { status: 'loading' },
    account: null,
    remoteConfig: DEFAULT_REMOTE_CONFIG,
  }));
  /** Emits on sign-out, expiry and account deletion. */
  readonly sessionEnds = createEmitter();
  /** Emits storage failures and defects, for the crash reporter. */
  readonly errors = createEmitter<unknown>();
  readonly device: DeviceMonitor;
  readonly publicApi: ApiClient;
  private readonly storage: SessionStorage;
  private readonly databases: DatabasePool;
  private lastOperation: Promise<void> = Promise.resolve();
  private isDisposed = false;
  private hasFetchedRemoteConfig = false;

  constructor(private readonly services: CoreServices) {
    this.publicApi = createApiClient(services.httpClient);
    this.storage = new SessionStorage(services);
    this.databases = new DatabasePool(services, this.errors.emit);
    this.device = startDeviceMonitor(services);
    this.device.state.subscribe((current, previous) => {
      this.updateSignedInState();
      // The keychain is unreadable when the system launches the app before the first unlock.
      if (current.isForeground && !previous.isForeground && this.hasStatus('storageError')) {
        void this.retry();
      }
    });
    void this.enqueueOperation(() => this.restoreSession());
  }

  /** Waits for the launch, and returns the account if it is ready for reads and writes. */
  async getReadyAccount(): Promise<Account | null> {
    await this.lastOperation;
    return this.hasStatus('ready') ? this.state.getState().account : null;
  }

  /** Rejects with `StorageError` if the session cannot be stored. */
  startSession(session: Session): Promise<void> {
    return this.enqueueOperation(async () => {
      if (!this.hasStatus('signedOut')) {
        const { status } = this.state.getState().session;
        throw new Error(`startSession requires the status "signedOut", received "${status}"`);
      }
      await this.storage.saveNewSession(session).catch((cause: unknown) => {
        throw new StorageError('Storing the session failed', cause);
      });
      await this.restoreSession();
    });
  }

  /** Sends what is pending, then ends the session and erases the account from the phone. */
  async signOut({ keepUnsentChanges = false }: SignOutOptions = {}): Promise<SignOutResult> {
    const { account } = this.state.getState();
    if (!account) {
      return { status: 'signedOut' };
    }
    const { database, sync } = account;
    const hasUnsentChanges = (): boolean =>
      !database.state.getState().isHistoryLoaded || database.countPendingChanges() > 0;

    // After a failed read, the unread partitions count as unsent.
    await database.loadHistory().catch(() => undefined);
    if (!keepUnsentChanges && hasUnsentChanges()) {
      const previousNotices = database.values.getValue(SYNC_NOTICES);
      await sync.syncNow();
      if (this.state.getState().account !== account) {
        return { status: 'signedOut' };
      }
      if (hasUnsentChanges()) {
        return { status: 'unsentChanges', pendingCount: database.countPendingChanges() };
      }
      if (database.values.getValue(SYNC_NOTICES) !== previousNotices) {
        return { status: 'refusedChanges' };
      }
    }
    // If the server is unreachable, the deleted token expires by itself.
    account.revokeSession().catch(() => undefined);
    await this.endSession(account, hasUnsentChanges() ? 'signedOut' : 'erasing');
    return { status: 'signedOut' };
  }

  /** Ends the session and erases everything, after the account was deleted on the server. */
  async clearAccount(): Promise<void> {
    const { account } = this.state.getState();
    await (account ? this.endSession(account, 'erasing') : this.eraseEndedSession());
    const { session } = this.state.getState();
    if (session.status === 'signedOut') {
      this.state.setState({ session: { ...session, isAccountDeleted: true } });
    }
  }

  /** Repeats the launch after a storage error, and otherwise syncs. */
  async retry(): Promise<void> {
    await this.enqueueOperation(async () => {
      if (this.hasStatus('storageError')) {
        await this.restoreSession();
      }
    });
    await this.state.getState().account?.sync.syncNow();
  }

  updateUser(user: User): void {
    const { account } = this.state.getState();
    if (account?.user.getState().id === user.id && !shallow(account.user.getState(), user)) {
      account.user.setState(user, true);
      this.enqueueOperation(() => this.storage.saveSession({ status: 'active', user })).catch(
        this.errors.emit,
      );
    }
  }

  updateRemoteConfig(remoteConfig: RemoteConfig): void {
    const currentText = JSON.stringify(this.state.getState().remoteConfig);
    if (!this.hasFetchedRemoteConfig || JSON.stringify(remoteConfig) !== currentText) {
      this.hasFetchedRemoteConfig = true;
      this.state.setState({ remoteConfig });
      this.enqueueOperation(() => this.storage.saveRemoteConfig(remoteConfig)).catch(
        this.errors.emit,
      );
    }
  }

  /** Stops every timer, request and write, as the end of the process would. */
  async dispose(): Promise<void> {
    this.isDisposed = true;
    this.device.stop();
    this.state.getState().account?.stop();
    await this.databases.closeAllDatabases();
  }

  private hasStatus(status: SessionState['status']): boolean {
    return this.state.getState().session.status === status;
  }

  /** Runs operations on the stored session one at a time. */
  private enqueueOperation(operation: () => Promise<void>): Promise<void> {
    const result = this.lastOperation.then(() => (this.isDisposed ? undefined : operation()));
    this.lastOperation = result.catch(() => undefined);
    return result;
  }

  private async restoreSession(): Promise<void> {
    try {
      const { hasNewerFormat, storedSession, remoteConfig } = await this.storage.readLaunchData();
      if (hasNewerFormat) {
        this.state.setState({ session: { status: 'storageError', reason: 'newerFormat' } });
        return;
      }
      // A configuration that was fetched in the meantime is newer than the stored one.
      if (!this.hasFetchedRemoteConfig) {
        this.state.setState({ remoteConfig });
      }
      const { tokenStorage } = this.services;
      const token = storedSession?.status === 'active' ? await tokenStorage.readToken() : null;
      if (storedSession && token !== null) {
        return await this.openAccount({ token, user: storedSession.user });
      }
      // The iOS keychain outlives an uninstall, so a token may be left without its session.
      await tokenStorage.deleteToken().catch(this.errors.emit);
      if (storedSession?.status === 'erasing') {
        await this.storage.eraseAccount(storedSession.user);
      }
      this.state.setState({ session: buildSignedOutState(storedSession) });
    } catch (error) {
      this.errors.emit(error);
      this.state.setState({ session: { status: 'storageError', reason: 'unreadable' } });
    }
  }

  private async openAccount(session: Session): Promise<void> {
    const database = await this.databases.openDatabase(session.user.id);
    if (this.isDisposed) {
      return database.close();
    }
    const account = startAccount({
      services: this.services,
      session,
      database,
      device: this.device,
      onSyncStateChange: () => this.updateSignedInState(),
      onUnauthorized: () => void this.endSession(account, 'expired'),
      reportError: this.errors.emit,
    });
    const { isOnline } = this.device.state.getState();
    this.state.setState({ account, session: getSignedInState(account, isOnline) });
  }

  private updateSignedInState(): void {
    const { account, session } = this.state.getState();
    const nextSession = account && getSignedInState(account, this.device.state.getState().isOnline);
    if (nextSession && !shallow(nextSession, session)) {
      this.state.setState({ session: nextSession });
    }
  }

  /** Another request met the deleted account's 401 first, which kept the data. */
  private eraseEndedSession(): Promise<void> {
    return this.enqueueOperation(async () => {
      const { storedSession } = await this.storage.readLaunchData();
      if (storedSession && this.hasStatus('signedOut')) {
        this.state.setState({ session: buildSignedOutState(undefined) });
        await this.persistSessionEnd({ ...storedSession, status: 'erasing' });
      }
    });
  }

  private async endSession(account: Account, status: EndStatus): Promise<void> {
    if (this.state.getState().account !== account) {
      return;
    }
    const storedSession = { status, user: account.user.getState() };
    account.stop();
    const persistence = this.enqueueOperation(() => this.persistSessionEnd(storedSession));
    this.state.setState({ account: null, session: buildSignedOutState(storedSession) });
    this.sessionEnds.emit();
    await persistence;
  }

  private async persistSessionEnd(storedSession: StoredSession): Promise<void> {
    await this.storage.saveEndedSession(storedSession).catch(this.errors.emit);
    if (storedSession.status === 'erasing') {
      await this.databases.closeDatabase(storedSession.user.id);
      await this.storage.eraseAccount(storedSession.user).catch(this.errors.emit);
    }
  }
}
