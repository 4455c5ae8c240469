import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import supertest from 'supertest';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../dev/databases.js';
import { REQUIRED_VARIABLES } from './support/productionEnvironment.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

function spawnScript(scriptArguments, variables = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', ...scriptArguments], {
    cwd: new URL('..', import.meta.url),
    env: {
      ...process.env,
      ...REQUIRED_VARIABLES,
      DATABASE_URL: server.databaseUrl,
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'info',
      ...variables,
    },
  });
  onTestFinished(() => void child.kill());
  return child;
}

async function runScript(scriptArguments, variables = {}) {
  const child = spawnScript(scriptArguments, variables);
  const [stdout, stderr, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return { exitCode, stdout, stderr };
}

/** Waits until the child prints its port, which `portPattern` captures. */
async function connectToChild(child, portPattern) {
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  const port = await vi.waitUntil(() => output.match(portPattern)?.[1], { timeout: 50_000 });
  return supertest(`http://127.0.0.1:${port}`);
}

describe('the production server', () => {
  it('refuses a database that has not been migrated', async () => {
    const DATABASE_URL = await createTemporaryDatabase();
    onTestFinished(() => dropDatabase(DATABASE_URL));

    const result = await runScript(['src/server.ts'], { DATABASE_URL });

    expect(result).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('npm run migrate'),
    });
  });

  it('serves without dev routes or the fake verifier, and exits cleanly on SIGTERM', async () => {
    const user = await server.createUser();
    await server.dataSource.query(`UPDATE sessions SET expires_at = '2199-01-01'`);
    const child = spawnScript(['src/server.ts']);
    const api = await connectToChild(child, /"port":(\d+),/);

    await api.put('/dev/clock').send({ now: null }).expect(404);
    await api
      .post('/account/purchases')
      .auth(user.token, { type: 'bearer' })
      .send({ receipt: 'fake:yearly:2199-01-01' })
      .expect(501);
    child.kill('SIGTERM');

    expect(await once(child, 'exit')).toEqual([0, null]);
  });
});

describe('grant-premium', () => {
  it('makes the account premium through the given day', async () => {
    const user = await server.createUser();

    await runScript(['src/commands/grantPremium.ts', user.email.toUpperCase(), '2199-06-30']);

    expect((await user.api.get('/account')).body).toMatchObject({
      isPremium: true,
      premiumUntil: '2199-06-30T23:59:59.999Z',
    });
  });
});

describe('the dev server', () => {
  it('signs in the seeded premium login with the code from /dev/mail', async () => {
    const email = 'premium@moonlap.test';
    const api = await connectToChild(spawnScript(['dev/server.ts']), /listening on .+:(\d+)\n/);

    await api.post('/auth/code').send({ email }).expect(204);
    const [code] = (await api.get('/dev/mail').query({ to: email })).body.subject.match(/\d{6}/);
    const { token, user } = (await api.post('/auth/verify').send({ email, code })).body;
    const { changes } = (await api.get('/sync').auth(token, { type: 'bearer' })).body;

    expect(user.isPremium).toBe(true);
    expect(changes.filter(({ collection }) => collection === 'habits')).toHaveLength(5);
  });
});
