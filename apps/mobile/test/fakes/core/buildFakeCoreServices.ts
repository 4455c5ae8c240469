import { randomUUID } from 'node:crypto';
import axios, { AxiosError, type AxiosAdapter } from 'axios';
import type { CoreServices } from '../../../src/services/coreServices';
import { buildFakeAppLifecycle, type FakeAppLifecycle } from './fakeAppLifecycle';
import { buildFakeClock, type FakeClock } from './fakeClock';
import { buildFakeConnectivity, type FakeConnectivity } from './fakeConnectivity';
import { buildFakeKeyValueStorage, type FakeKeyValueStorage } from './fakeKeyValueStorage';
import { buildFakeTokenStorage } from './fakeTokenStorage';

/** A Wednesday, at noon in the local time zone. */
export const DEFAULT_START_TIME = '2027-01-13T12:00:00';

export interface FakeCoreServices extends CoreServices {
  clock: FakeClock;
  connectivity: FakeConnectivity;
  appLifecycle: FakeAppLifecycle;
  keyValueStorage: FakeKeyValueStorage;
}

export interface FakeCoreServicesOptions extends Partial<Omit<FakeCoreServices, 'httpClient'>> {
  /** Answers requests while `connectivity` is online. Without it, every request fails. */
  adapter?: AxiosAdapter;
}

/** Pass the `keyValueStorage` and `tokenStorage` of earlier services to simulate a restart. */
export function buildFakeCoreServices({
  adapter,
  connectivity = buildFakeConnectivity(),
  ...overrides
}: FakeCoreServicesOptions = {}): FakeCoreServices {
  const httpClient = axios.create({
    adapter: (config) =>
      adapter && connectivity.isOnline()
        ? adapter(config)
        : Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)),
  });
  return {
    clock: buildFakeClock(DEFAULT_START_TIME),
    httpClient,
    connectivity,
    appLifecycle: buildFakeAppLifecycle(),
    tokenStorage: buildFakeTokenStorage(),
    keyValueStorage: buildFakeKeyValueStorage(),
    generateUuid: randomUUID,
    ...overrides,
  };
}
