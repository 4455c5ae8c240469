import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import axios, { type AxiosInstance } from 'axios';
import { beforeAll, beforeEach, describe } from 'vitest';
import { createMemoryAdapter, createMemoryServer } from '../../../dev/memoryServer';
import { createHttpServer } from '../../../dev/memoryServer/createHttpServer';
import { deviceClock } from '../../../src/services/clock/clock';
import { BACKEND_START_TIMEOUT_MS, startBackend } from '../../support/startBackend';
import { describeAccountContract } from './accountContract';
import { describeAuthContract } from './authContract';
import { describeChallengeContract } from './challengeContract';
import { createContractContext, NOW } from './contractContext';
import { describeFoodContract } from './foodContract';
import { describePasskeyContract } from './passkeyContract';
import { describeSyncContract } from './syncContract';
import { describeSyncRulesContract } from './syncRulesContract';

/** Starts a server, points `httpClient` at it, and returns the function that stops it. */
type ConnectServer = (httpClient: AxiosInstance) => Promise<() => unknown>;

const connectorsByName: Record<string, ConnectServer> = {
  'the in-memory server through its adapter': async (httpClient) => {
    httpClient.defaults.adapter = createMemoryAdapter(createMemoryServer({ clock: deviceClock }));
    return () => undefined;
  },
  'the in-memory server over HTTP': async (httpClient) => {
    const server = createHttpServer(createMemoryServer({ clock: deviceClock }));
    await once(server.listen(0, '127.0.0.1'), 'listening');
    httpClient.defaults.baseURL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
    return () => server.close();
  },
  'the backend': async (httpClient) => {
    const backend = await startBackend();
    httpClient.defaults.baseURL = backend.url;
    return backend.stop;
  },
};

for (const [name, connectServer] of Object.entries(connectorsByName)) {
  describe(name, () => {
    const context = createContractContext(axios.create({ proxy: false }));

    beforeAll(() => connectServer(context.httpClient), BACKEND_START_TIMEOUT_MS);
    beforeEach(() => context.setClock(NOW));

    describeAuthContract(context);
    describePasskeyContract(context);
    describeAccountContract(context);
    describeSyncContract(context);
    describeSyncRulesContract(context);
    describeChallengeContract(context);
    describeFoodContract(context);
  });
}
