import { randomUUID } from 'node:crypto';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import openApiDocument from '../openapi.json' with { type: 'json' };
import { buildRouters } from '../src/routes/index.js';
import { createSession } from '../src/services/session.service.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

const operations = Object.entries(openApiDocument.paths).flatMap(([path, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(([method, { security }]) => ({
    method,
    path,
    isPublic: security.length === 0,
  })),
);

function findSessions(user) {
  return server.dataSource.query('SELECT * FROM sessions WHERE user_id = $1', [user.id]);
}

it('mounts exactly the routes of openapi.json and the two well-known files', () => {
  const mountedRoutes = buildRouters(server.dependencies)
    .flatMap((router) => router.stack)
    .map(({ route }) => `${route.stack[0].method} ${route.path.replace(':id', '{id}')}`);

  expect(mountedRoutes.sort()).toEqual(
    [
      ...operations.map(({ method, path }) => `${method} ${path}`),
      'get /.well-known/apple-app-site-association',
      'get /.well-known/assetlinks.json',
    ].sort(),
  );
});

describe.each(operations.filter(({ isPublic }) => !isPublic))(
  '$method $path',
  ({ method, path }) => {
    const tokenBuilders = {
      missing: async () => undefined,
      async expired() {
        const { token } = await server.createUser({ plan: 'premium' });
        server.clock.advanceBy({ days: 90 });
        return token;
      },
      async revoked() {
        const { token, api } = await server.createUser({ plan: 'premium' });
        await api.post('/auth/sign-out').expect(204);
        return token;
      },
    };

    it.each(Object.keys(tokenBuilders))('refuses a token that is %s', async (tokenState) => {
      const client = server.buildClient(await tokenBuilders[tokenState]());

      const response = await client[method](path.replace('{id}', randomUUID()));

      expect([response.status, response.body.error.code]).toEqual([401, 'unauthorized']);
    });
  },
);

describe('a session', () => {
  it('outlives 90 days while it is used', async () => {
    const user = await server.createUser();
    server.clock.advanceBy({ days: 89 });
    await user.api.get('/account');
    server.clock.advanceBy({ days: 89 });

    expect((await user.api.get('/account')).status).toBe(200);
  });

  it('is not rewritten within a day of its last renewal', async () => {
    const user = await server.createUser();
    const sessionsBefore = await findSessions(user);
    server.clock.advanceBy({ hours: 23 });

    await user.api.get('/account');

    expect(await findSessions(user)).toEqual(sessionsBefore);
  });

  it('is not revived by a request after it expired', async () => {
    const user = await server.createUser();
    server.clock.advanceBy({ days: 91 });
    await user.api.get('/account');

    expect((await user.api.get('/account')).status).toBe(401);
  });

  it('is checked and renewed in one SQL statement', async () => {
    const user = await server.createUser();
    server.clock.advanceBy({ days: 2 });
    const logQuery = vi.spyOn(server.dataSource.logger, 'logQuery');
    onTestFinished(() => logQuery.mockRestore());

    await user.api.get('/account').expect(200);

    expect(logQuery).toHaveBeenCalledOnce();
  });

  it('is stored without its token', async () => {
    const user = await server.createUser();

    const sessions = await findSessions(user);

    expect(sessions).toHaveLength(1);
    expect(JSON.stringify(sessions)).not.toContain(user.token);
  });

  it("survives a sign-out on the user's other device", async () => {
    const user = await server.createUser();
    const otherDevice = server.buildClient(await createSession(server.dependencies, user.id));

    await otherDevice.post('/auth/sign-out').expect(204);

    expect((await user.api.get('/account')).status).toBe(200);
  });
});
