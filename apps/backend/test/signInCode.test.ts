import { describe, expect, it } from 'vitest';
import { DEFAULT_RATE_LIMITS } from '../src/config/appConfig.js';
import { generateEmail, requestCode, signInWithCode, verifyCode } from './support/signIn.js';
import { NOW } from './support/recordBuilders.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer({ config: { rateLimits: DEFAULT_RATE_LIMITS } });

function postCodeRequest(email) {
  return server.api.post('/auth/code').send({ email });
}

function sendWrongCodes(email, correctCode, count) {
  const wrongCode = correctCode === '000000' ? '111111' : '000000';
  return Promise.all(Array.from({ length: count }, () => verifyCode(server, email, wrongCode)));
}

describe('requesting a code', () => {
  it('mails the code in the subject, the text and the HTML', async () => {
    const email = generateEmail();

    const code = await requestCode(server, email);

    expect(server.mails).toMatchObject([
      {
        to: email,
        subject: `${code} is your Moonlap code`,
        text: expect.stringContaining(code),
        html: expect.stringContaining(`>${code}<`),
      },
    ]);
  });

  it('answers alike for known and unknown addresses', async () => {
    const user = await server.createUser();

    const responses = [await postCodeRequest(user.email), await postCodeRequest(generateEmail())];

    expect(responses.map(({ status }) => status)).toEqual([204, 204]);
  });

  it('stores only a hash of the code', async () => {
    const email = generateEmail();
    await requestCode(server, email);

    const rows = await server.dataSource.query(
      'SELECT code_hash FROM sign_in_codes WHERE email = $1',
      [email],
    );

    expect(rows).toEqual([{ code_hash: expect.stringMatching(/^[\da-f]{64}$/) }]);
  });

  it.each(['', 'ada', 'ada@moonlap.test, bob@moonlap.test', 'ada@moonlap.test\r\nBcc: b@c.test'])(
    'rejects the address %j',
    async (email) => {
      const response = await postCodeRequest(email);

      expect(response.body.error).toMatchObject({
        code: 'invalid_request',
        message: expect.stringContaining('body.email'),
      });
    },
  );

  it('throttles the sixth request for one address, with Retry-After', async () => {
    const email = generateEmail();

    const responses = await Promise.all(Array.from({ length: 6 }, () => postCodeRequest(email)));

    const throttledResponses = responses.filter(({ status }) => status === 429);
    expect(server.mails).toHaveLength(5);
    expect(throttledResponses).toHaveLength(1);
    expect(Number(throttledResponses[0].headers['retry-after'])).toBeGreaterThan(0);
  });

  it('throttles one IP address across addresses and restarts', async () => {
    const config = { rateLimits: { codeRequestsByIp: { maxCount: 1, windowSeconds: 3600 } } };
    await server.restartApp({ config });
    await requestCode(server, generateEmail());
    await server.restartApp({ config });

    const response = await postCodeRequest(generateEmail());

    expect(response.body.error.code).toBe('rate_limited');
  });
});

describe('an SMTP failure', () => {
  it('is reported as mail_failed', async () => {
    server.isSmtpRefusing = true;

    const response = await postCodeRequest(generateEmail());

    expect([response.status, response.body.error.code]).toEqual([502, 'mail_failed']);
  });

  it('leaves the previous code valid', async () => {
    const email = generateEmail();
    const code = await requestCode(server, email);
    server.isSmtpRefusing = true;
    await postCodeRequest(email);

    expect((await verifyCode(server, email, code)).status).toBe(200);
  });

  it("does not count against the address's limit", async () => {
    const email = generateEmail();
    server.isSmtpRefusing = true;
    await Promise.all(Array.from({ length: 5 }, () => postCodeRequest(email)));
    server.isSmtpRefusing = false;

    expect((await postCodeRequest(email)).status).toBe(204);
  });
});

describe('verifying a code', () => {
  it('creates a free account at the first sign-in', async () => {
    const email = generateEmail();

    const { user } = await signInWithCode(server, email);

    expect(user).toEqual({
      id: expect.any(String),
      email,
      isPremium: false,
      premiumUntil: null,
      planId: null,
      createdAt: NOW,
    });
  });

  it('finds the same account whatever the case and padding of the address', async () => {
    const existingUser = await server.createUser();

    const { user } = await signInWithCode(server, `  ${existingUser.email.toUpperCase()} `);

    expect(user.id).toBe(existingUser.id);
  });

  it('accepts one of ten concurrent uses', async () => {
    const email = generateEmail();
    const code = await requestCode(server, email);

    const responses = await Promise.all(
      Array.from({ length: 10 }, () => verifyCode(server, email, code)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, ...Array(9).fill(400)]);
  });

  it.each([
    { seconds: 599, expectedStatus: 200 },
    { seconds: 600, expectedStatus: 400 },
  ])('answers $expectedStatus after $seconds seconds', async ({ seconds, expectedStatus }) => {
    const email = generateEmail();
    const code = await requestCode(server, email);
    server.clock.advanceBy({ seconds });

    expect((await verifyCode(server, email, code)).status).toBe(expectedStatus);
  });

  it.each([
    { wrongCount: 4, expectedStatus: 200 },
    { wrongCount: 5, expectedStatus: 400 },
  ])(
    'answers $expectedStatus after $wrongCount concurrent wrong tries',
    async ({ wrongCount, expectedStatus }) => {
      const email = generateEmail();
      const code = await requestCode(server, email);
      await sendWrongCodes(email, code, wrongCount);

      expect((await verifyCode(server, email, code)).status).toBe(expectedStatus);
    },
  );

  it('accepts a new code after the previous one was used up by wrong tries', async () => {
    const email = generateEmail();
    await sendWrongCodes(email, await requestCode(server, email), 5);

    const code = await requestCode(server, email);

    expect((await verifyCode(server, email, code)).status).toBe(200);
  });

  it("rejects another address's code", async () => {
    const code = await requestCode(server, generateEmail());

    const response = await verifyCode(server, generateEmail(), code);

    expect(response.body.error.code).toBe('invalid_code');
  });
});
