import { describe, expect, it } from 'vitest';
import { MAX_PASSKEY_COUNT } from '../src/services/passkey.service.js';
import { buildConfigFromVariables } from './support/productionEnvironment.js';
import {
  buildRegistrationRequest,
  buildSignInRequest,
  registerPasskey,
  signInWithPasskey,
  SoftwareAuthenticator,
} from './support/softwareAuthenticator.js';
import { NOW } from './support/recordBuilders.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

async function createUserWithPasskey(authenticatorFields = {}) {
  const user = await server.createUser();
  const authenticator = Object.assign(new SoftwareAuthenticator(), authenticatorFields);
  const { body: passkey } = await registerPasskey(user, authenticator);
  return { user, authenticator, passkey };
}

function expectInvalidPasskey(response) {
  expect([response.status, response.body.error?.code]).toEqual([400, 'invalid_passkey']);
}

describe('registration', () => {
  it('lists the new passkey', async () => {
    const { user, passkey } = await createUserWithPasskey();

    expect((await user.api.get('/passkeys')).body.passkeys).toEqual([
      { id: passkey.id, name: 'iPhone', createdAt: NOW, lastUsedAt: null },
    ]);
  });

  it("excludes the user's existing passkeys", async () => {
    const { user, authenticator } = await createUserWithPasskey();

    const { options } = (await user.api.post('/passkeys/options')).body;

    expect(options.excludeCredentials).toMatchObject([
      { id: authenticator.credentialId.toString('base64url') },
    ]);
  });

  it.each([
    ['another origin', { origin: 'https://other.test' }],
    ['an unverified user', { isUserVerified: false }],
    ['an oversized credential id', { credentialId: Buffer.alloc(4000, 1) }],
    [
      'a certificate chain',
      { attestationFormat: 'packed', attestationStatement: new Map([['x5c', []]]) },
    ],
  ])('rejects %s', async (_description, fields) => {
    const authenticator = Object.assign(new SoftwareAuthenticator(), fields);

    expectInvalidPasskey(await registerPasskey(await server.createUser(), authenticator));
  });

  it("rejects another account's ceremony", async () => {
    const [owner, otherUser] = [await server.createUser(), await server.createUser()];
    const request = await buildRegistrationRequest(owner, new SoftwareAuthenticator());

    expectInvalidPasskey(await otherUser.api.post('/passkeys').send(request));
  });

  it('rejects a credential id that another account holds', async () => {
    const { authenticator } = await createUserWithPasskey();

    expectInvalidPasskey(await registerPasskey(await server.createUser(), authenticator));
  });

  it('refuses a passkey beyond the quota', async () => {
    const user = await server.createUser();
    await Promise.all(Array.from({ length: MAX_PASSKEY_COUNT }, () => registerPasskey(user)));

    expect((await user.api.post('/passkeys/options')).body.error.code).toBe('quota_exceeded');
  });
});

describe('sign-in', () => {
  it("starts a session of the passkey's owner", async () => {
    const { user, authenticator } = await createUserWithPasskey();

    const { token } = (await signInWithPasskey(server, authenticator)).body;

    expect((await server.buildClient(token).get('/account')).body.id).toBe(user.id);
  });

  it('records when the passkey was used', async () => {
    const { user, authenticator } = await createUserWithPasskey();

    await signInWithPasskey(server, authenticator);

    expect((await user.api.get('/passkeys')).body.passkeys[0].lastUsedAt).toBe(NOW);
  });

  it('accepts one of five concurrent answers to a challenge', async () => {
    const { authenticator } = await createUserWithPasskey();
    const request = await buildSignInRequest(server, authenticator);

    const responses = await Promise.all(
      Array.from({ length: 5 }, () => server.api.post('/auth/passkey/verify').send(request)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400, 400, 400]);
  });

  it('rejects an answer after five minutes', async () => {
    const { authenticator } = await createUserWithPasskey();
    const request = await buildSignInRequest(server, authenticator);
    server.clock.advanceBy({ minutes: 5 });

    expectInvalidPasskey(await server.api.post('/auth/passkey/verify').send(request));
  });

  it("rejects an answer to another ceremony's challenge", async () => {
    const { authenticator } = await createUserWithPasskey();
    const { credential } = await buildSignInRequest(server, authenticator);
    const { ceremonyId } = await buildSignInRequest(server, authenticator);

    const response = await server.api.post('/auth/passkey/verify').send({ ceremonyId, credential });

    expectInvalidPasskey(response);
  });

  it.each([
    ['another origin', { origin: 'http://localhost.other.test' }],
    ['an unverified user', { isUserVerified: false }],
    ['another private key', { keyPair: new SoftwareAuthenticator().keyPair }],
    ['an unknown credential', { credentialId: Buffer.from('unknown') }],
    ['a signature count that went back', { signatureCount: 4 }],
  ])('rejects %s', async (_description, fields) => {
    const { authenticator } = await createUserWithPasskey({ signatureCount: 5 });
    Object.assign(authenticator, { signatureCount: 6 }, fields);

    expectInvalidPasskey(await signInWithPasskey(server, authenticator));
  });

  it.each([{}, { id: 5 }, { id: 'a\0b' }])(
    'rejects the malformed credential %j',
    async (credential) => {
      const { ceremonyId } = (await server.api.post('/auth/passkey/options')).body;

      const response = await server.api
        .post('/auth/passkey/verify')
        .send({ ceremonyId, credential });

      expectInvalidPasskey(response);
    },
  );
});

describe('removal', () => {
  it('stops the passkey from signing in', async () => {
    const { user, authenticator, passkey } = await createUserWithPasskey();

    await user.api.delete(`/passkeys/${passkey.id}`).expect(204);

    expectInvalidPasskey(await signInWithPasskey(server, authenticator));
  });

  it('lets a second account neither see nor remove the passkey', async () => {
    const { user, passkey } = await createUserWithPasskey();
    const otherUser = await server.createUser();

    await otherUser.api.delete(`/passkeys/${passkey.id}`).expect(404);

    expect((await otherUser.api.get('/passkeys')).body.passkeys).toEqual([]);
    expect((await user.api.get('/passkeys')).body.passkeys).toEqual([passkey]);
  });
});

describe('production configuration', () => {
  const fingerprint = Array(32).fill('FB').join(':');
  const config = buildConfigFromVariables({
    PASSKEY_DOMAIN: 'api.moonlap.test',
    IOS_APP_IDS: 'ABCDE12345.com.moonlap.app',
    ANDROID_PACKAGE_NAME: 'com.moonlap.app',
    ANDROID_CERTIFICATE_FINGERPRINTS: fingerprint.toLowerCase(),
  });

  it.each([
    ['iOS', 'https://api.moonlap.test'],
    ['Android', `android:apk-key-hash:${'-_v7'.repeat(10)}-_s`],
  ])('accepts the origin of the %s app', async (_platform, origin) => {
    await server.restartApp({ config });
    const { authenticator } = await createUserWithPasskey({ origin });

    expect((await signInWithPasskey(server, authenticator)).status).toBe(200);
  });

  it("rejects the browser preview's origin", async () => {
    await server.restartApp({ config });

    expectInvalidPasskey(await registerPasskey(await server.createUser()));
  });

  it('serves apple-app-site-association as JSON', async () => {
    await server.restartApp({ config });

    const response = await server.api.get('/.well-known/apple-app-site-association');

    expect(response.body).toEqual({ webcredentials: { apps: ['ABCDE12345.com.moonlap.app'] } });
  });

  it('serves assetlinks.json', async () => {
    await server.restartApp({ config });

    expect((await server.api.get('/.well-known/assetlinks.json')).body).toEqual([
      {
        relation: expect.arrayContaining(['delegate_permission/common.get_login_creds']),
        target: {
          namespace: 'android_app',
          package_name: 'com.moonlap.app',
          sha256_cert_fingerprints: [fingerprint],
        },
      },
    ]);
  });

  it('turns passkeys off without a domain', async () => {
    await server.restartApp({ config: buildConfigFromVariables() });

    expect((await server.api.post('/auth/passkey/options')).body.error.code).toBe('not_found');
  });
});
