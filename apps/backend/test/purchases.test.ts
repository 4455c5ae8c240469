import { expect, it } from 'vitest';
import { PremiumPeriodEntity } from '../src/entities/premiumPeriod.entity.js';
import { NOW } from './support/recordBuilders.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

const JANUARY_20 = '2027-01-20T00:00:00.000Z';
const FEBRUARY_10 = '2027-02-10T00:00:00.000Z';
const MARCH_10 = '2027-03-10T00:00:00.000Z';
const APRIL_10 = '2027-04-10T00:00:00.000Z';

function purchaseUntil(user, expiry) {
  return user.api.post('/account/purchases').send({ receipt: `fake:monthly:${expiry}` });
}

async function findPremiumPeriods(user) {
  const periods = await server.dataSource.manager.find(PremiumPeriodEntity, {
    where: { userId: user.id },
    order: { startsAt: 'ASC' },
  });
  return periods.map(({ startsAt, endsAt }) => [startsAt.toISOString(), endsAt.toISOString()]);
}

it('makes the account premium after a verified purchase', async () => {
  const user = await server.createUser();

  const response = await purchaseUntil(user, FEBRUARY_10);

  expect(response.body).toMatchObject({
    isPremium: true,
    premiumUntil: FEBRUARY_10,
    planId: 'monthly',
  });
  expect((await user.api.get('/account')).body).toEqual(response.body);
});

it('ends premium when premiumUntil is reached', async () => {
  const user = await server.createUser();
  await purchaseUntil(user, FEBRUARY_10);

  server.clock.setNow(FEBRUARY_10);

  expect((await user.api.get('/account')).body.isPremium).toBe(false);
});

it('rejects a receipt that the verifier does not confirm', async () => {
  const user = await server.createUser();

  const response = await user.api.post('/account/purchases').send({ receipt: 'forged' });

  expect(response.body.error.code).toBe('invalid_purchase');
  expect((await user.api.get('/account')).body.isPremium).toBe(false);
});

it('verifies a receipt for the caller, so that another account cannot use it', async () => {
  const [buyer, otherUser] = [await server.createUser(), await server.createUser()];
  const verifyReceipt = async (_receipt, userId) =>
    userId === buyer.id ? { planId: 'monthly', expiresAt: new Date(FEBRUARY_10) } : null;
  await server.restartApp({ purchaseVerifier: { verifyReceipt } });
  await purchaseUntil(buyer, FEBRUARY_10).expect(200);

  const response = await purchaseUntil(otherUser, FEBRUARY_10);

  expect(response.body.error.code).toBe('invalid_purchase');
});

it.each([
  { receiptExpiry: '2027-01-01T00:00:00.000Z', premiumUntil: MARCH_10 },
  { receiptExpiry: FEBRUARY_10, premiumUntil: MARCH_10 },
  { receiptExpiry: APRIL_10, premiumUntil: APRIL_10 },
])(
  "does not shorten an operator's grant for a receipt that expires at $receiptExpiry",
  async ({ receiptExpiry, premiumUntil }) => {
    const user = await server.createUser();
    await server.setPremiumUntil(user, MARCH_10);

    await purchaseUntil(user, receiptExpiry).expect(200);

    expect((await user.api.get('/account')).body.premiumUntil).toBe(premiumUntil);
  },
);

it('answers store_not_connected without a verifier', async () => {
  await server.restartApp({ purchaseVerifier: null });

  const response = await purchaseUntil(await server.createUser(), FEBRUARY_10);

  expect(response.body.error.code).toBe('store_not_connected');
});

it('extends the running period on a renewal', async () => {
  const user = await server.createUser();
  await purchaseUntil(user, FEBRUARY_10);
  server.clock.setNow(JANUARY_20);

  await purchaseUntil(user, MARCH_10);

  expect(await findPremiumPeriods(user)).toEqual([[NOW, MARCH_10]]);
});

it('starts a second period after a gap', async () => {
  const user = await server.createUser();
  await purchaseUntil(user, FEBRUARY_10);
  server.clock.setNow(MARCH_10);

  await purchaseUntil(user, APRIL_10);

  expect(await findPremiumPeriods(user)).toEqual([
    [NOW, FEBRUARY_10],
    [MARCH_10, APRIL_10],
  ]);
});

it('ends the running period when it learns of a lapse, and keeps the time before', async () => {
  const user = await server.createUser();
  await purchaseUntil(user, FEBRUARY_10);
  server.clock.setNow(JANUARY_20);

  const response = await purchaseUntil(user, '2027-01-01T00:00:00.000Z');

  expect(response.body.isPremium).toBe(false);
  expect(await findPremiumPeriods(user)).toEqual([[NOW, JANUARY_20]]);
});

it('records one period for concurrent copies of a purchase', async () => {
  const user = await server.createUser();

  await Promise.all(Array.from({ length: 5 }, () => purchaseUntil(user, FEBRUARY_10).expect(200)));

  expect(await findPremiumPeriods(user)).toEqual([[NOW, FEBRUARY_10]]);
});
