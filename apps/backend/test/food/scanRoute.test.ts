import { once } from 'node:events';
import { request as sendRequest } from 'node:http';
import { afterAll, describe, expect, it, vi } from 'vitest';
import { createFoodScanner } from '../../src/services/food/foodScanner.js';
import { ScannerBusyError } from '../../src/services/food/photo/photoErrors.js';
import { foodScanSchema } from '../../src/validators/food.validator.js';
import { setUpTestServer } from '../support/testServer.js';
import { drawBanana, drawBlank } from './drawImage.js';

const MEBIBYTE = 1024 * 1024;

const foodScanner = createFoodScanner({ execArgv: ['--import', 'tsx'], timeoutMs: 180_000 });
const server = setUpTestServer({ foodScanner });
afterAll(() => foodScanner.close());

async function postText(text) {
  const user = await server.createUser({ plan: 'premium' });
  return user.api.post('/food/scan').field('text', text);
}

async function postPhoto(photo) {
  const user = await server.createUser({ plan: 'premium' });
  return user.api.post('/food/scan').attach('photo', photo, 'meal.jpg');
}

/** Declares an upload of `byteCount` bytes, sends none of it, and returns the response's status. */
async function sendUploadHeaders(user, byteCount) {
  const headers = {
    Authorization: `Bearer ${user.token}`,
    'Content-Type': 'multipart/form-data; boundary=part',
    'Content-Length': byteCount,
  };
  const request = sendRequest(`${server.url}/food/scan`, { method: 'POST', headers });
  request.on('error', () => {}).flushHeaders();
  const [response] = await once(request, 'response');
  request.destroy();
  return response.statusCode;
}

function expectError(response, status, code) {
  expect([response.status, response.body.error?.code]).toEqual([status, code]);
}

describe('access', () => {
  it('refuses an account whose premium has lapsed', async () => {
    const user = await server.createUser({ plan: 'premium' });
    await server.setPremiumUntil(user, null);

    expectError(await user.api.post('/food/scan').field('text', 'egg'), 403, 'premium_required');
  });

  it('refuses a free account before reading the upload', async () => {
    expect(await sendUploadHeaders(await server.createUser(), MEBIBYTE)).toBe(403);
  });

  it('limits the scans of one user and not of another', async () => {
    const rateLimits = { foodScansByUser: { maxCount: 1, windowSeconds: 3600 } };
    await server.restartApp({ foodScanner, config: { rateLimits } });
    const user = await server.createUser({ plan: 'premium' });
    await user.api.post('/food/scan').field('text', 'egg');

    expectError(await user.api.post('/food/scan').field('text', 'egg'), 429, 'rate_limited');
    expect((await postText('egg')).status).toBe(200);
  });
});

describe('text', () => {
  it('returns the items and the parts that were not understood', async () => {
    const response = await postText('½ avocado, 🍌 and a stapler');

    expect(foodScanSchema.parse(response.body)).toMatchObject({
      items: [{ name: 'Avocado', kcal: 112 }, { name: 'Banana' }],
      unrecognised: ['a stapler'],
    });
  });

  it('answers "No food found" for words that name no food', async () => {
    const response = await postText('my laptop');

    expect(response.status).toBe(422);
    expect(response.body.error).toEqual({ code: 'no_food_found', message: 'No food found' });
  });

  it.each([
    ['blank text', '  '],
    ['501 characters', 'a'.repeat(501)],
    ['a field over the byte limit', 'a'.repeat(40_000)],
  ])('refuses %s', async (_name, text) => {
    expectError(await postText(text), 400, 'invalid_request');
  });
});

describe('the body', () => {
  it('must hold a photo or text', async () => {
    const user = await server.createUser({ plan: 'premium' });

    expectError(await user.api.post('/food/scan'), 400, 'invalid_request');
  });

  it('must not hold both', async () => {
    const user = await server.createUser({ plan: 'premium' });
    const request = user.api.post('/food/scan').field('text', 'egg');

    expectError(await request.attach('photo', Buffer.from('x'), 'a.jpg'), 400, 'invalid_request');
  });

  it('must be well-formed multipart', async () => {
    const user = await server.createUser({ plan: 'premium' });
    const request = user.api.post('/food/scan').type('multipart/form-data; boundary=part');

    expectError(await request.send('--part\r\nbroken'), 400, 'invalid_request');
  });
});

describe('photos', { timeout: 200_000 }, () => {
  it('names a drawn banana with the real models', async () => {
    const response = await postPhoto(await drawBanana().jpeg().toBuffer());

    expect(foodScanSchema.parse(response.body).items).toMatchObject([
      { name: 'Banana', portion: '1 medium' },
    ]);
  });

  it('finds no food in a blank image with the real models', async () => {
    expectError(await postPhoto(await drawBlank(64, 64).jpeg().toBuffer()), 422, 'no_food_found');
  });

  it.each([
    ['bytes that are no image', Buffer.from('not an image')],
    ['an empty file', Buffer.alloc(0)],
  ])('finds no food in %s', async (_name, photo) => {
    expectError(await postPhoto(photo), 422, 'no_food_found');
  });

  it('refuses a photo over 5 MB', async () => {
    expectError(await postPhoto(Buffer.alloc(5 * MEBIBYTE + 1)), 413, 'payload_too_large');
  });

  it('refuses a far larger upload before reading it', async () => {
    const user = await server.createUser({ plan: 'premium' });

    expect(await sendUploadHeaders(user, 50 * MEBIBYTE)).toBe(413);
  });

  it('refuses a photo over 25 megapixels', async () => {
    const photo = await drawBlank(5001, 5000).jpeg({ quality: 1 }).toBuffer();

    expectError(await postPhoto(photo), 413, 'payload_too_large');
  });

  it('asks the client to retry when the queue is full', async () => {
    const scanPhoto = () => Promise.reject(new ScannerBusyError('The photo queue is full'));
    await server.restartApp({ foodScanner: { scanPhoto } });

    const response = await postPhoto(Buffer.from('photo'));

    expectError(response, 503, 'scanner_busy');
    expect(response.headers['retry-after']).toBe('5');
  });

  it('aborts the scan when the client disconnects', async () => {
    const scanPhoto = vi.fn((_photo, _signal) => new Promise(() => {}));
    await server.restartApp({ foodScanner: { scanPhoto } });
    const user = await server.createUser({ plan: 'premium' });
    const request = user.api.post('/food/scan').attach('photo', Buffer.from('photo'), 'meal.jpg');
    request.then(
      () => {},
      () => {},
    );
    await vi.waitUntil(() => scanPhoto.mock.calls.length > 0, { timeout: 60_000 });
    const [[, signal]] = scanPhoto.mock.calls;
    expect(signal.aborted).toBe(false);

    request.abort();

    await expect.poll(() => signal.aborted, { timeout: 60_000 }).toBe(true);
  });
});
