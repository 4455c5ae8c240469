import { once } from 'node:events';
import supertest from 'supertest';
import { afterAll, afterEach, beforeAll, beforeEach, inject } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import { devConfig } from '../../dev/devConfig.js';
import { fakePurchaseVerifier } from '../../dev/fakePurchaseVerifier.js';
import { startLocalSmtpServer } from '../../dev/localSmtpServer.js';
import { buildExpressApp } from '../../src/app.js';
import { buildDataSource } from '../../src/config/dataSource.js';
import { buildLogger } from '../../src/config/logger.js';
import { buildSmtpMailer } from '../../src/services/mailer.js';
import { setSubscription } from '../../src/services/premium.service.js';
import { createSession } from '../../src/services/session.service.js';
import { DAY_MS } from '../../src/services/sync/dates.js';
import { findOrCreateUser } from '../../src/services/user.service.js';
import { NOW } from './recordBuilders.js';
import { generateEmail } from './signIn.js';
import { buildTestClock } from './testClock.js';

/** The application on a loopback port, with its own database, SMTP server and clock. */
class TestServer {
  clock = buildTestClock();
  mails = [];
  logLines = [];
  isSmtpRefusing = false;
  databaseUrl;
  dataSource;
  dependencies;
  url;
  #smtpServer;
  #httpServer;

  async openResources() {
    this.databaseUrl = await createTemporaryDatabase(inject('templateDatabaseUrl'));
    this.dataSource = await buildDataSource(this.databaseUrl).initialize();
    this.#smtpServer = await startLocalSmtpServer((mail) => {
      if (this.isSmtpRefusing) {
        throw new Error(`Mailbox ${mail.to} is unavailable`);
      }
      this.mails.push(mail);
    });
  }

  async closeResources() {
    await this.#smtpServer.close();
    await this.dataSource.destroy();
    await dropDatabase(this.databaseUrl);
  }

  resetState() {
    this.clock.setNow(NOW);
    this.mails = [];
    this.logLines = [];
    this.isSmtpRefusing = false;
  }

  /** Starts the application anew with some dependencies, or some keys of `config`, replaced. */
  async restartApp({ config = {}, ...overrides } = {}) {
    this.stopApp();
    this.dependencies = {
      clock: this.clock,
      config: {
        ...devConfig,
        ...config,
        rateLimits: { ...devConfig.rateLimits, ...config.rateLimits },
      },
      dataSource: this.dataSource,
      logger: buildLogger('info', { write: (line) => this.logLines.push(line) }),
      mailer: buildSmtpMailer(this.#smtpServer.url, 'Moonlap <hello@moonlap.test>'),
      purchaseVerifier: fakePurchaseVerifier,
      ...overrides,
    };
    this.#httpServer = buildExpressApp(this.dependencies).listen(0, '127.0.0.1');
    await once(this.#httpServer, 'listening');
    this.url = `http://127.0.0.1:${this.#httpServer.address().port}`;
  }

  stopApp() {
    this.#httpServer?.close();
    this.#httpServer?.closeAllConnections();
    this.#httpServer = undefined;
  }

  /** Returns supertest's `get`, `post`, `put` and `delete`, which send `token` if one is given. */
  buildClient(token?) {
    const headers = token ? { Authorization: `Bearer ${token}` } : {};
    const bindMethod = (method) => (path) => supertest(this.url)[method](path).set(headers);
    return {
      get: bindMethod('get'),
      post: bindMethod('post'),
      put: bindMethod('put'),
      delete: bindMethod('delete'),
    };
  }

  /** A client without a session. */
  get api() {
    return this.buildClient();
  }

  /** Creates a signed-in user. Premium runs from a year before the clock to a year after it. */
  async createUser({ plan = 'free', email = generateEmail() } = {}) {
    const nowMs = this.clock.getNow().getTime();
    const createdAt = new Date(nowMs - 365 * DAY_MS);
    const { id } = await findOrCreateUser(this.dataSource.manager, email, createdAt);
    if (plan === 'premium') {
      const subscription = { premiumUntil: new Date(nowMs + 365 * DAY_MS), planId: 'yearly' };
      await setSubscription(this.dataSource, id, subscription, createdAt);
    }
    const token = await createSession(this.dependencies, id);
    return { id, email, token, api: this.buildClient(token) };
  }

  /** Starts or extends premium at the clock's time. Null ends it. */
  async setPremiumUntil(user, premiumUntil) {
    const subscription = { premiumUntil: premiumUntil && new Date(premiumUntil), planId: null };
    await setSubscription(this.dataSource, user.id, subscription, this.clock.getNow());
  }
}

/** Call once at the top of a test file. Its tests share the database and nothing else. */
export function setUpTestServer(overrides = {}) {
  const server = new TestServer();
  beforeAll(() => server.openResources());
  beforeEach(async () => {
    server.resetState();
    await server.dataSource.query('DELETE FROM rate_limits');
    await server.restartApp(overrides);
  });
  afterEach(() => server.stopApp());
  afterAll(() => server.closeResources());
  return server;
}
