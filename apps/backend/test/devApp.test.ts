import supertest from 'supertest';
import { expect, it } from 'vitest';
import { buildAdjustableClock } from '../dev/adjustableClock.js';
import { buildDevApp } from '../dev/devApp.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

function buildDevClient() {
  const clock = buildAdjustableClock();
  return supertest(buildDevApp({ ...server.dependencies, clock, newestMailByAddress: new Map() }));
}

it("moves the application's clock", async () => {
  const api = buildDevClient();

  await api.put('/dev/clock').send({ now: '2026-10-15T12:00:00Z' }).expect(204);

  expect((await api.get('/config')).body.activeThemes).toEqual(['halloween']);
});

it('makes an account premium', async () => {
  const user = await server.createUser();
  const request = { email: user.email, premiumUntil: '2199-01-01T00:00:00Z' };

  await buildDevClient().put('/dev/premium').send(request).expect(200);

  expect((await user.api.get('/account')).body.isPremium).toBe(true);
});

it('lets the browser preview read responses and their Retry-After', async () => {
  const response = await buildDevClient().get('/config').set('Origin', 'http://localhost:8081');

  expect(response.headers).toMatchObject({
    'access-control-allow-origin': 'http://localhost:8081',
    'access-control-expose-headers': 'Retry-After',
  });
});

it('does not let another website read the mail', async () => {
  const response = await buildDevClient()
    .get('/dev/mail?to=free@moonlap.test')
    .set('Origin', 'https://other.test');

  expect(response.headers).not.toHaveProperty('access-control-allow-origin');
});
