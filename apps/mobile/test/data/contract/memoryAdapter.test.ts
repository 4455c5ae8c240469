import { createApiClient } from '@moonlap/api-client';
import axios from 'axios';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { createMemoryAdapter, createMemoryServer } from '../../../dev/memoryServer';
import { buildHabitChange } from './changeBuilders';
import { NOW, TODAY } from './contractContext';

function setUpServer() {
  const server = createMemoryServer({ clock: { getNow: () => new Date(NOW) } });
  const { token, user } = server.createUser({ plan: 'premium' });
  const abortController = new AbortController();
  const httpClient = axios.create({ adapter: createMemoryAdapter(server) });
  const session = { token, signal: abortController.signal, onUnauthorized: () => undefined };
  return { server, email: user.email, abortController, api: createApiClient(httpClient, session) };
}

afterEach(() => {
  vi.useRealTimers();
});

describe('injected failures', () => {
  it('times out a request that hangs', async () => {
    vi.useFakeTimers();
    const { server, api } = setUpServer();
    server.failRequests('GET /account', 'hang');

    const outcome = api.getAccount().catch((error) => error);
    await vi.advanceTimersByTimeAsync(20_000);

    expect(await outcome).toMatchObject({ code: 'timeout' });
  });

  it('cancels a request that hangs when its signal aborts', async () => {
    vi.useFakeTimers();
    const { server, api, abortController } = setUpServer();
    server.failRequests('GET /account', 'hang');

    const outcome = api.getAccount().catch((error) => error);
    await vi.advanceTimersByTimeAsync(1000);
    abortController.abort();

    expect(await outcome).toMatchObject({ code: 'cancelled' });
  });

  it('applies a request whose response is lost', async () => {
    const { server, api, email } = setUpServer();
    const habit = buildHabitChange();
    server.failRequests('PUT /sync', 'lost_response');

    await expect(api.pushChanges({ today: TODAY, changes: [habit] })).rejects.toMatchObject({
      code: 'network_error',
    });

    expect(server.getRecords(email, 'habits')).toEqual([habit.record]);
  });

  it('fails only the given number of requests', async () => {
    const { server, api, email } = setUpServer();
    server.failRequests('GET /account', 'rate_limited', { count: 1, retryAfterSeconds: 30 });

    await expect(api.getAccount()).rejects.toMatchObject({ status: 429, retryAfterSeconds: 30 });
    expect(await api.getAccount()).toMatchObject({ email });
  });
});

describe('seeded state', () => {
  it('pulls a long history in pages of 2,000', async () => {
    const { server, api, email } = setUpServer();
    server.seedChanges(
      email,
      Array.from({ length: 2001 }, () => buildHabitChange()),
    );

    const firstPage = await api.pullChanges(0);
    const lastPage = await api.pullChanges(firstPage.cursor);

    expect([firstPage.changes.length, lastPage.changes.length]).toEqual([2000, 1]);
  });

  it('signs in with a seeded passkey', async () => {
    const { server, api, email } = setUpServer();
    server.seedPasskey(email, { credentialId: 'AAAA' });
    const { ceremonyId } = await api.startPasskeySignIn();

    const { user } = await api.finishPasskeySignIn({ ceremonyId, credential: { id: 'AAAA' } });

    expect(user.email).toBe(email);
  });

  it('finds no food when the next scan has no items', async () => {
    const { server, api, abortController } = setUpServer();
    server.setNextScan({ items: [], unrecognised: [] });
    const form = new FormData();
    form.append('photo', new Blob(['photo']));

    await expect(api.scanFood(form, abortController.signal)).rejects.toMatchObject({
      code: 'no_food_found',
      message: 'No food found',
    });
  });
});
