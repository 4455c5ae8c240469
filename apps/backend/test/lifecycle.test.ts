import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import supertest from 'supertest';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { buildExpressApp } from '../src/app.js';
import { deleteExpiredRows } from '../src/services/cleanup.service.js';
import { startServer } from '../src/startServer.js';
import { createChallenge, joinChallenge } from './support/challengeClient.js';
import { buildOneOfEach, TODAY } from './support/recordBuilders.js';
import { generateEmail, requestCode, verifyCode } from './support/signIn.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

describe('cleanup', () => {
  it.each(['sign_in_codes', 'passkey_ceremonies', 'sessions', 'rate_limits'])(
    'deletes the expired rows of %s',
    async (tableName) => {
      const countRows = async () => (await server.dataSource.query(`TABLE ${tableName}`)).length;
      const user = await server.createUser();
      await user.api.post('/passkeys/options');
      await requestCode(server, user.email);
      expect(await countRows()).toBeGreaterThan(0);
      server.clock.setNow('2199-01-01');

      await deleteExpiredRows(server.dependencies);

      expect(await countRows()).toBe(0);
    },
  );

  it('keeps a live code and a live session', async () => {
    const user = await server.createUser();
    const code = await requestCode(server, user.email);

    await deleteExpiredRows(server.dependencies);

    expect((await verifyCode(server, user.email, code)).status).toBe(200);
    expect((await user.api.get('/account')).status).toBe(200);
  });
});

describe('a request that waits for a database lock', () => {
  /** Starts `request` while a transaction holds `statement`'s locks, and waits until it blocks. */
  async function startBlockedRequest(statement, parameters, request) {
    const transaction = server.dataSource.createQueryRunner();
    onTestFinished(() => transaction.release());
    await transaction.startTransaction();
    await transaction.query(statement, parameters);
    const responsePromise = Promise.resolve(request);
    const blockedPid = await vi.waitUntil(
      async () => {
        const [connection] = await server.dataSource.query(
          `SELECT pid FROM pg_stat_activity
           WHERE datname = current_database() AND wait_event_type = 'Lock'`,
        );
        return connection?.pid;
      },
      { timeout: 30_000 },
    );
    return { transaction, responsePromise, blockedPid };
  }

  it('gets 503 with Retry-After if its connection is terminated, and a retry succeeds', async () => {
    const user = await server.createUser();
    const sendPurchase = () =>
      user.api.post('/account/purchases').send({ receipt: 'fake:yearly:2028-01-01' });
    const { transaction, responsePromise, blockedPid } = await startBlockedRequest(
      'SELECT FROM users WHERE id = $1 FOR UPDATE',
      [user.id],
      sendPurchase(),
    );

    await transaction.query('SELECT pg_terminate_backend($1)', [blockedPid]);
    const response = await responsePromise;
    await transaction.commitTransaction();

    expect([response.status, response.headers['retry-after']]).toEqual([503, '2']);
    expect((await sendPurchase()).body.isPremium).toBe(true);
  });

  it.each([
    ['post', '/feedback', { id: randomUUID(), message: 'One last thought' }],
    ['put', '/sync', { today: TODAY, changes: buildOneOfEach() }],
  ])('gets 401 from %s %s if the account is deleted meanwhile', async (method, path, body) => {
    const user = await server.createUser();
    const { transaction, responsePromise } = await startBlockedRequest(
      'DELETE FROM users WHERE id = $1',
      [user.id],
      user.api[method](path).send(body),
    );

    await transaction.commitTransaction();

    expect((await responsePromise).status).toBe(401);
  });

  it('gets 404 from a join if the challenge is withdrawn meanwhile', async () => {
    const challenge = await createChallenge(await server.createUser());
    const { transaction, responsePromise } = await startBlockedRequest(
      'DELETE FROM challenges WHERE id = $1',
      [challenge.id],
      joinChallenge(await server.createUser(), challenge),
    );

    await transaction.commitTransaction();

    expect((await responsePromise).status).toBe(404);
  });
});

describe('stopping the server', () => {
  it('answers the request in flight and accepts no other', async () => {
    const mailEvents = new EventEmitter();
    const sendMail = () => {
      mailEvents.emit('started');
      return once(mailEvents, 'accepted');
    };
    const dependencies = { ...server.dependencies, mailer: { sendMail } };
    const address = { host: '127.0.0.1', port: 0 };
    const runningServer = await startServer(buildExpressApp(dependencies), dependencies, address);
    const api = supertest(`http://127.0.0.1:${runningServer.port}`);
    const responsePromise = Promise.resolve(
      api.post('/auth/code').send({ email: generateEmail() }),
    );
    await once(mailEvents, 'started');

    const stopPromise = runningServer.stop();
    await expect(api.get('/health')).rejects.toThrow('ECONNREFUSED');
    mailEvents.emit('accepted');

    expect((await responsePromise).status).toBe(204);
    await stopPromise;
  });
});
