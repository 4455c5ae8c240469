import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { afterAll, describe, expect, it } from 'vitest';
import openApiDocument from '../openapi.json' with { type: 'json' };
import { createFoodScanner } from '../src/services/food/foodScanner.js';
import { pullResponseSchema } from '../src/validators/sync.validator.js';
import { buildChallengeRequest } from './support/challengeClient.js';
import { mutateOnePart, oddText, serialiseJson } from './support/oddInput.js';
import { buildChange, buildFoodEntry, buildOneOfEach, TODAY } from './support/recordBuilders.js';
import { pullPage } from './support/syncClient.js';
import { setUpTestServer } from './support/testServer.js';

const foodScanner = createFoodScanner();
const server = setUpTestServer({ foodScanner });
afterAll(() => foodScanner.close());

/** PROPERTY_SEED and PROPERTY_RUNS allow a longer search with other input. */
const seed = Number(process.env.PROPERTY_SEED ?? 1);
const numRuns = Number(process.env.PROPERTY_RUNS ?? 30);

const CEREMONY_ANSWER = {
  ceremonyId: randomUUID(),
  credential: { id: 'AA', rawId: 'AA', type: 'public-key', response: { clientDataJSON: 'AA' } },
};

/** Each test changes one part of these, so that its input gets past the first check. */
const WELL_FORMED_BODIES = {
  requestCode: { email: 'ada@moonlap.test' },
  verifyCode: { email: 'ada@moonlap.test', code: '123456' },
  finishPasskeySignIn: CEREMONY_ANSWER,
  finishPasskeyRegistration: { ...CEREMONY_ANSWER, name: 'iPhone' },
  verifyPurchase: { receipt: 'fake:yearly:2028-01-01T00:00:00.000Z' },
  pushChanges: { today: TODAY, changes: [buildChange('foodEntries', buildFoodEntry())] },
  createChallenge: buildChallengeRequest(),
  joinChallenge: { today: TODAY },
  sendFeedback: { id: randomUUID(), message: 'Please add a widget.' },
};

const MISLEADING_HEADERS = fc.record({
  'Content-Type': fc.constantFrom(
    ...['application/json', 'application/json; charset=utf-7', 'text/plain', ';'],
    ...['multipart/form-data', 'multipart/form-data; boundary=a'],
  ),
  'Content-Encoding': fc.constantFrom('identity', 'gzip', 'br', 'unknown'),
});

const operations = Object.entries(openApiDocument.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({ path, method, ...operation })),
);

function selectByMediaType(mediaType) {
  return operations.filter(({ requestBody }) => requestBody?.content[mediaType]);
}

function encodeUrlPart(text) {
  return encodeURIComponent(text.toWellFormed());
}

/** Sends one request for each generated input, as a premium user, and expects no status of 5xx. */
async function expectNoServerError(arbitrary, sendRequest, runCount = numRuns) {
  const createUser = () => server.createUser({ plan: 'premium' });
  let user = await createUser();
  const property = fc.asyncProperty(arbitrary, async (input) => {
    const response = await sendRequest(user.api, input);
    expect(response.status).toBeLessThan(500);
    if (response.status === 204) {
      // It may have been a sign-out or the account's deletion.
      user = await createUser();
    }
  });
  await fc.assert(property, { seed, numRuns: runCount });
}

describe('no server error', () => {
  it.each(operations.filter(({ parameters }) => parameters))(
    'for odd parameters of $method $path',
    ({ method, path, parameters }) =>
      expectNoServerError(
        fc.tuple(fc.constantFrom(...parameters), oddText),
        (api, [parameter, text]) =>
          parameter.in === 'path'
            ? api[method](path.replace(`{${parameter.name}}`, encodeUrlPart(text)))
            : api[method](`${path}?${parameter.name}=${encodeUrlPart(text)}`),
      ),
  );

  it.each(selectByMediaType('application/json'))(
    'for an odd value in the body of $method $path',
    ({ method, path, operationId }) => {
      expect(WELL_FORMED_BODIES).toHaveProperty(operationId);
      return expectNoServerError(mutateOnePart(WELL_FORMED_BODIES[operationId]), (api, body) =>
        api[method](path.replace('{id}', randomUUID())).type('json').send(serialiseJson(body)),
      );
    },
  );

  it.each(selectByMediaType('multipart/form-data'))(
    'for an odd form in $method $path',
    ({ method, path }) =>
      expectNoServerError(
        fc.tuple(fc.constantFrom('text', 'photo', 'text[a]'), oddText, fc.boolean()),
        (api, [name, text, isFile]) =>
          isFile
            ? api[method](path).attach(name, Buffer.from(`${text} `), 'meal.jpg')
            : api[method](path).field(name, text),
      ),
  );

  it.each(operations)(
    'for arbitrary bytes under misleading headers in $method $path',
    ({ method, path }) =>
      expectNoServerError(
        fc.tuple(MISLEADING_HEADERS, fc.string({ unit: 'binary' })),
        (api, [headers, body]) =>
          api[method](path.replace('{id}', randomUUID())).set(headers).send(body),
        Math.ceil(numRuns / 3),
      ),
  );
});

it('stores the valid change of a batch in which all others are odd, and a retry changes nothing', () => {
  const validChanges = buildOneOfEach();
  const parents = validChanges.filter(({ collection }) =>
    ['habits', 'sprints'].includes(collection),
  );
  const tombstones = validChanges.map(({ collection, record: { id, updatedAt } }) => ({
    collection,
    tombstone: { id, updatedAt },
  }));
  const oddChanges = fc.tuple(...[...validChanges, ...tombstones].map(mutateOnePart));

  const property = fc.asyncProperty(oddChanges, async (changes) => {
    const user = await server.createUser();
    const validChange = buildChange('foodEntries', buildFoodEntry());
    const body = serialiseJson({ today: TODAY, changes: [...changes, ...parents, validChange] });
    const sendBatch = () => user.api.put('/sync').type('json').send(body).expect(200);

    await sendBatch();
    const page = await pullPage(user);
    await sendBatch();

    expect(pullResponseSchema.parse(page).changes).toContainEqual(validChange);
    expect(await pullPage(user)).toEqual(page);
  });
  return fc.assert(property, { seed, numRuns });
});
