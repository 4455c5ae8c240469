import { describe, expect, it } from 'vitest';
import { MAX_JSON_BODY_BYTES } from '../src/app.js';
import { buildConfigFromVariables } from './support/productionEnvironment.js';
import { generateEmail, requestCode, verifyCode } from './support/signIn.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

function getStatusAndCode(response) {
  return [response.status, response.body.error?.code];
}

/** Makes the purchase route fail with a database error that quotes the receipt. */
async function sendRequestThatFailsInSql(receipt) {
  const verifyReceipt = (text) => server.dataSource.query('SELECT $1::uuid', [text]);
  await server.restartApp({ purchaseVerifier: { verifyReceipt } });
  const user = await server.createUser();
  return user.api.post('/account/purchases').send({ receipt });
}

describe('errors', () => {
  it('answers an unknown route with not_found', async () => {
    expect(getStatusAndCode(await server.api.get('/habits'))).toEqual([404, 'not_found']);
  });

  it.each(['{"email":', '[]', 'null', ''])('rejects the body %j', async (body) => {
    const response = await server.api.post('/auth/code').type('json').send(body);

    expect(getStatusAndCode(response)).toEqual([400, 'invalid_request']);
  });

  it.each(['%E0%A4%A', 'not-a-uuid'])('rejects the path parameter %s', async (id) => {
    const user = await server.createUser();

    const response = await user.api.delete(`/passkeys/${id}`);

    expect(getStatusAndCode(response)).toEqual([400, 'invalid_request']);
  });

  it('rejects a body above the limit', async () => {
    const email = 'a'.repeat(MAX_JSON_BODY_BYTES);

    const response = await server.api.post('/auth/code').send({ email });

    expect(getStatusAndCode(response)).toEqual([413, 'payload_too_large']);
  });

  it('reveals nothing of a failed SQL statement', async () => {
    const response = await sendRequestThatFailsInSql('private text');

    expect(response.body).toEqual({
      error: { code: 'internal_error', message: 'The server failed to handle the request.' },
    });
  });
});

describe('the log', () => {
  it('has one JSON line for a request', async () => {
    await server.api.get('/health').expect(200, { status: 'ok' });

    expect(server.logLines.map((line) => JSON.parse(line))).toMatchObject([
      { method: 'GET', route: '/health', status: 200, durationMs: expect.any(Number) },
    ]);
  });

  it('holds no address, code, token, IP address or search text', async () => {
    const email = generateEmail();
    const code = await requestCode(server, email);
    const { token } = (await verifyCode(server, email, code)).body;
    await server.buildClient(token).get('/challenges?search=sobriety').expect(200);

    const logText = server.logLines.join('');

    expect(server.logLines).toHaveLength(3);
    for (const secret of [email, `"${code}"`, token, '127.0.0.1', 'sobriety']) {
      expect(logText).not.toContain(secret);
    }
  });

  it('names an SMTP error without the address that it quotes', async () => {
    const email = generateEmail();
    server.isSmtpRefusing = true;

    await server.api.post('/auth/code').send({ email }).expect(502);

    expect(server.logLines.join('')).toContain('EMESSAGE');
    expect(server.logLines.join('')).not.toContain(email);
  });

  it('names an SQL error without the parameter that it quotes', async () => {
    await sendRequestThatFailsInSql('private\n    at private text');

    expect(server.logLines.join('')).toContain('22P02');
    expect(server.logLines.join('')).not.toContain('private');
  });
});

describe('the limit by IP address', () => {
  const rateLimits = { requestsByIp: { maxCount: 1, windowSeconds: 3600 } };

  function getConfigFrom(forwardedFor) {
    return server.api.get('/config').set('X-Forwarded-For', forwardedFor);
  }

  it('sends Retry-After', async () => {
    await server.restartApp({ config: { rateLimits } });
    await server.api.get('/config');

    const response = await server.api.get('/config');

    expect(getStatusAndCode(response)).toEqual([429, 'rate_limited']);
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  it('ignores X-Forwarded-For by default', async () => {
    await server.restartApp({ config: { ...buildConfigFromVariables(), rateLimits } });
    await getConfigFrom('192.0.2.1');

    expect((await getConfigFrom('192.0.2.2')).status).toBe(429);
  });

  it.each([
    ['192.0.2.1', '192.0.2.2', 200],
    ['192.0.2.1', '198.51.100.7, 192.0.2.1', 429],
    ['192.0.2.1', '::ffff:192.0.2.1', 429],
    ['2001:db8:0:1::1', '2001:db8:0:1::2', 429],
    ['2001:db8:0:1::1', '2001:db8:0:2::1', 200],
  ])('behind one proxy, after %s answers %s with %i', async (firstIp, secondIp, expectedStatus) => {
    await server.restartApp({ config: { trustedProxyCount: 1, rateLimits } });
    await getConfigFrom(firstIp);

    expect((await getConfigFrom(secondIp)).status).toBe(expectedStatus);
  });
});
