import { randomUUID } from 'node:crypto';
import {
  createApiClient,
  type ApiClient,
  type Change,
  type ChangeResult,
  type Session,
} from '@moonlap/api-client';
import type { AxiosInstance } from 'axios';
import { createDevClient, type DevClient } from '../../../dev/devClient';

/** The server's time at the start of each test. */
export const NOW = '2027-01-13T12:00:00.000Z';
export const TODAY = '2027-01-13';
export const PREMIUM_UNTIL = '2028-01-13T12:00:00.000Z';

export interface ContractUser {
  email: string;
  api: ApiClient;
  push(changes: Change[], today?: string): Promise<ChangeResult[]>;
  /** Returns the first page of the account's changes. */
  pull(): Promise<Change[]>;
}

export interface ContractContext extends DevClient {
  httpClient: AxiosInstance;
  publicApi: ApiClient;
  createSessionApi(session: Session): ApiClient;
  /** Signs in a new account. */
  createUser(plan?: 'free' | 'premium'): Promise<ContractUser>;
}

export function buildEmail(): string {
  return `${randomUUID()}@moonlap.test`;
}

export function addMinutes(timestamp: string, minuteCount: number): string {
  return new Date(Date.parse(timestamp) + minuteCount * 60_000).toISOString();
}

export function createContractContext(httpClient: AxiosInstance): ContractContext {
  const devClient = createDevClient(httpClient);
  const createSessionApi = ({ token }: Session): ApiClient =>
    createApiClient(httpClient, {
      token,
      signal: new AbortController().signal,
      onUnauthorized: () => undefined,
    });

  return {
    ...devClient,
    httpClient,
    publicApi: createApiClient(httpClient),
    createSessionApi,
    async createUser(plan = 'free') {
      const email = buildEmail();
      const api = createSessionApi(await devClient.signIn(email));
      if (plan === 'premium') {
        await devClient.setPremium(email, PREMIUM_UNTIL);
      }
      return {
        email,
        api,
        push: async (changes, today = TODAY) => (await api.pushChanges({ today, changes })).results,
        pull: async () => (await api.pullChanges(0)).changes,
      };
    },
  };
}
