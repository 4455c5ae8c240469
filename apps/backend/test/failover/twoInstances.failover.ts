import { randomInt } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { expect, it, onTestFinished } from 'vitest';
import { buildPush, createAccount } from '../../benchmarks/support/accounts.js';
import { buildDependencies } from '../../benchmarks/support/dependencies.js';
import { sendRequest, StatusError } from '../../benchmarks/support/http.js';
import { startServerProcess } from '../../benchmarks/support/serverProcess.js';
import { migrateDatabase } from '../../dev/databases.js';
import { connectDatabase } from '../../src/config/dataSource.js';
import { buildChange, buildFoodEntry } from '../support/recordBuilders.js';
import { startTemporaryCluster } from './temporaryCluster.js';

const ACCOUNT_COUNT = 4;
const WRITERS_PER_ACCOUNT = 3;
const WRITES_PER_PHASE = 1000;
const RETRY_DELAY_MS = 20;

async function createAccounts(databaseUrl) {
  await migrateDatabase(databaseUrl);
  const dataSource = await connectDatabase(databaseUrl);
  const dependencies = buildDependencies(dataSource);
  const accounts = await Promise.all(
    Array.from({ length: ACCOUNT_COUNT }, () => createAccount(dependencies, 'free')),
  );
  await dataSource.destroy();
  return accounts.map(({ token }) => ({ token, acknowledgedIds: [], pulledIds: [], cursor: 0 }));
}

/** Devices that write and pull without pause, each request to an instance chosen at random. */
class LoadGenerator {
  acknowledgedCount = 0;
  /** HTTP statuses and socket error codes. */
  failures = new Set();
  #isRunning = true;
  #loops;

  constructor(servers, accounts) {
    this.servers = servers;
    this.#loops = accounts.flatMap((account) => [
      this.#repeatUntilStopped(() => this.pullPage(account)),
      ...Array.from({ length: WRITERS_PER_ACCOUNT }, () =>
        this.#repeatUntilStopped(() => this.#writeRecord(account)),
      ),
    ]);
  }

  async waitForWrites() {
    const expectedCount = this.acknowledgedCount + WRITES_PER_PHASE;
    await expect
      .poll(() => this.acknowledgedCount, { timeout: 50_000 })
      .toBeGreaterThan(expectedCount);
  }

  stop() {
    this.#isRunning = false;
    return Promise.all(this.#loops);
  }

  /** Returns whether the account's cursor has caught up. */
  async pullPage(account) {
    const page = await this.#sendToRandomInstance({
      method: 'GET',
      path: `/sync?cursor=${account.cursor}`,
      token: account.token,
    });
    if (page) {
      account.pulledIds.push(...page.changes.map(({ record }) => record.id));
      account.cursor = page.cursor;
    }
    return page !== null && page.cursor === page.latestCursor;
  }

  /** Retries one new record, as the app does, until an instance acknowledges it. */
  async #writeRecord({ token, acknowledgedIds }) {
    const record = { ...buildFoodEntry(), updatedAt: new Date().toISOString() };
    const body = buildPush([buildChange('foodEntries', record)]);
    let response = null;
    while (response === null && this.#isRunning) {
      response = await this.#sendToRandomInstance({ method: 'PUT', path: '/sync', token, body });
    }
    if (response) {
      expect(response.results).toEqual([]);
      acknowledgedIds.push(record.id);
      this.acknowledgedCount += 1;
    }
  }

  /** Returns the response's body, or null after a failure. */
  async #sendToRandomInstance(request) {
    try {
      return (await sendRequest(this.servers[randomInt(this.servers.length)].url, request)).body;
    } catch (error) {
      this.failures.add(error instanceof StatusError ? error.status : error.code);
      await setTimeout(RETRY_DELAY_MS);
      return null;
    }
  }

  async #repeatUntilStopped(operation) {
    while (this.#isRunning) {
      await operation();
    }
  }
}

it('loses no acknowledged write and skips no change when an instance is killed and PostgreSQL crashes', async () => {
  const cluster = await startTemporaryCluster();
  onTestFinished(() => cluster.removeCluster());
  const accounts = await createAccounts(cluster.url);
  const servers = await Promise.all([
    startServerProcess(cluster.url),
    startServerProcess(cluster.url),
  ]);
  onTestFinished(() => Promise.all(servers.map((server) => server.stop())));
  const load = new LoadGenerator(servers, accounts);
  onTestFinished(() => load.stop());

  await load.waitForWrites();
  servers[0].child.kill('SIGKILL');
  servers[0] = await startServerProcess(cluster.url);
  await load.waitForWrites();
  await cluster.crashCluster();
  await cluster.startCluster();
  await load.waitForWrites();
  await load.stop();

  for (const account of accounts) {
    await expect.poll(() => load.pullPage(account), { timeout: 10_000 }).toBe(true);
    const pulledIds = new Set(account.pulledIds);
    expect(account.acknowledgedIds.filter((id) => !pulledIds.has(id))).toEqual([]);
    expect(account.pulledIds).toHaveLength(pulledIds.size);
  }
  expect([...load.failures].filter((failure) => typeof failure === 'number')).toEqual([503]);
  expect(servers.map(({ child }) => child.exitCode)).toEqual([null, null]);
});
