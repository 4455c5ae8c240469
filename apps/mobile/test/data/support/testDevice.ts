import type { AxiosAdapter, InternalAxiosRequestConfig } from 'axios';
import { afterEach, beforeEach, vi } from 'vitest';
import {
  createMemoryAdapter,
  createMemoryServer,
  type MemoryServer,
  type RecordsByCollection,
  type UserSeed,
} from '../../../dev/memoryServer';
import { SessionManager } from '../../../src/session/sessionManager';
import { SYNC_NOTICES } from '../../../src/store/syncNotices';
import {
  buildFakeCoreServices,
  DEFAULT_START_TIME,
  type FakeCoreServices,
  type FakeCoreServicesOptions,
} from '../../fakes/core/buildFakeCoreServices';
import { buildFakeClock } from '../../fakes/core/fakeClock';
import type { StorageOperation } from '../../fakes/core/fakeKeyValueStorage';

export const EMAIL = 'ada@example.com';
export const TODAY = DEFAULT_START_TIME.slice(0, 10);

type RequestInterceptor = (
  request: InternalAxiosRequestConfig,
  sendToServer: AxiosAdapter,
) => ReturnType<AxiosAdapter>;

const managers: SessionManager[] = [];

/** Gives each test of the file fake timers, and stops its devices afterwards. */
export function setUpTestDevices() {
  beforeEach(() => void vi.useFakeTimers());
  afterEach(() => {
    managers.splice(0).forEach((manager) => void manager.dispose());
    vi.useRealTimers();
  });
}

/** The default is enough for loading and writing, and too short for the delayed push. */
export async function advanceTime(durationMs = 200) {
  await vi.advanceTimersByTimeAsync(durationMs);
}

/** The app's data layer on one phone, against the in-memory server. */
export class TestDevice {
  readonly services: FakeCoreServices;
  readonly requests: InternalAxiosRequestConfig[] = [];
  manager!: SessionManager;
  interceptRequest: RequestInterceptor | null = null;

  constructor(
    readonly server: MemoryServer,
    options: FakeCoreServicesOptions = {},
  ) {
    const sendToServer = createMemoryAdapter(server);
    this.services = buildFakeCoreServices({
      ...options,
      adapter: (request) => {
        this.requests.push(request);
        return this.interceptRequest?.(request, sendToServer) ?? sendToServer(request);
      },
    });
  }

  get account() {
    return this.manager.state.getState().account!;
  }

  get records() {
    return this.account.records;
  }

  get sessionState() {
    return this.manager.state.getState().session;
  }

  get storage() {
    return this.services.keyValueStorage;
  }

  get notices() {
    return this.account.database.values.getValue(SYNC_NOTICES);
  }

  get pendingCount() {
    return this.account.database.countPendingChanges();
  }

  get syncFailure() {
    return this.account.sync.state.getState().failure;
  }

  /** Kills the running app, if any, and launches it. Resolves before history loads. */
  async launch() {
    await this.manager?.dispose();
    this.manager = new SessionManager(this.services);
    managers.push(this.manager);
    await this.manager.getReadyAccount();
  }

  async restart() {
    await advanceTime();
    await this.launch();
    await advanceTime();
  }

  async signIn(email = EMAIL) {
    await this.manager.startSession(this.server.createUser({ email }));
    await advanceTime();
  }

  async sync() {
    const result = this.account.sync.syncNow();
    await advanceTime();
    return result;
  }

  setOnline(isOnline: boolean) {
    this.services.connectivity.setOnline(isOnline);
  }

  getRequests(method: 'get' | 'put') {
    return this.requests.filter((request) => request.method === method && request.url === '/sync');
  }

  findStorageKeys(pattern: string) {
    return [...this.storage.entries.keys()].filter((key) => key.includes(pattern));
  }

  /** Returns a list to which every later storage operation of `type` is appended. */
  recordStorageOperations(type: StorageOperation['type']) {
    const operations: StorageOperation[] = [];
    this.storage.setInterceptor((operation) => {
      if (operation.type === type) {
        operations.push(operation);
      }
    });
    return operations;
  }

  /** Lets `count` more writes or removals through, and fails the later ones. */
  failStorageAfter(count: number) {
    let remainingCount = count;
    this.storage.setInterceptor(({ type }) => {
      if (type !== 'read' && remainingCount-- <= 0) {
        throw new Error('Injected storage failure');
      }
    });
  }
}

export async function addSignedInDevice(server: MemoryServer, options?: FakeCoreServicesOptions) {
  const device = new TestDevice(server, options);
  await device.launch();
  await device.signIn();
  device.requests.length = 0;
  return device;
}

/** Returns a signed-out device. The server has the account `EMAIL`, with the given records. */
export async function startSignedOutDevice({
  plan,
  premiumUntil,
  ...records
}: RecordsByCollection & UserSeed = {}) {
  const server = createMemoryServer({ clock: buildFakeClock(DEFAULT_START_TIME) });
  server.createUser({ email: EMAIL, plan, premiumUntil });
  server.seedRecords(EMAIL, records);
  const device = new TestDevice(server);
  await device.launch();
  return device;
}

/** Returns a device that has signed in and completed its first pull. */
export async function startDevice(seed: RecordsByCollection & UserSeed = {}) {
  const device = await startSignedOutDevice(seed);
  await device.signIn();
  device.requests.length = 0;
  return device;
}
