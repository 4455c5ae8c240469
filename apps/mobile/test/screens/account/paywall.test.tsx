import { screen } from '@testing-library/react-native';
import { buildHabits } from '../../../../../packages/domain/test/builders/habits';
import { unconnectedBilling } from '../../../src/services/billing/unconnectedBilling';
import { openAccountScreen } from '../../support/accountActions';
import { openTab, pressButton, pressControl } from '../../support/actions';
import { saveNewHabit } from '../../support/habitActions';
import { advanceTime, renderApp, TEST_EMAIL } from '../../support/renderApp';

const LAPSED_ACCOUNT = {
  premiumUntil: new Date('2027-01-10T12:00:00').toISOString(),
  habits: buildHabits(4),
};
const PAUSES_AFTER_LAPSE = [[], [], [], [{ startDate: '2027-01-10', endDate: '2027-01-12' }]];

async function renderPaywall(options = {}) {
  const app = await renderApp({ plan: 'free', ...options });
  await openTab(app.user, 'Profile');
  await pressButton(app.user, 'Upgrade');
  return app;
}

async function renderUnverifiedPurchase() {
  const app = await renderPaywall();
  app.server.failRequests('POST /account/purchases', 'disconnect');
  await pressButton(app.user, 'Get Premium');
  await screen.findByText(/Your purchase is safe/);
  app.server.clearFailures();
  return app;
}

async function getSyncedPauses({ getSyncedRecords }) {
  const habits = await getSyncedRecords('habits');
  return LAPSED_ACCOUNT.habits.map(
    ({ id }) => habits.find((habit) => habit.id === id).pauseDateRanges,
  );
}

it('finishes the action that opened it after a purchase', async () => {
  const { user, getSyncedRecords } = await renderApp({ plan: 'free', habits: buildHabits(3) });
  await saveNewHabit(user, { name: 'Stretch' });

  await pressButton(user, 'Get Premium');
  await advanceTime(100);

  expect(await getSyncedRecords('habits')).toContainEqual(
    expect.objectContaining({ name: 'Stretch', archived: false }),
  );
});

it('buys the selected plan and shows it with its end date', async () => {
  const { user } = await renderPaywall();
  await pressControl(user, 'radio', /^Monthly/);
  expect(screen.getByText(/Renews at \$3.99 a month/)).toBeOnTheScreen();

  await pressButton(user, 'Get Premium');
  await pressButton(user, /^Account,/);

  expect(await screen.findByText('Premium, monthly')).toBeOnTheScreen();
  expect(screen.getByText('13 Feb 2027')).toBeOnTheScreen();
});

it('stays open without a message when the purchase is cancelled', async () => {
  const { user, services } = await renderPaywall();
  services.billing.setOutcome('cancel');

  await pressButton(user, 'Get Premium');
  await advanceTime(100);

  expect(screen.getByRole('button', { name: 'Get Premium' })).toBeEnabled();
  expect(screen.queryByText(/couldn’t/)).not.toBeOnTheScreen();
});

it('reports a failure of the store', async () => {
  const { user, services } = await renderPaywall();
  services.billing.setOutcome('failure');

  await pressButton(user, 'Get Premium');

  expect(await screen.findByText(/The app store couldn’t complete that/)).toBeOnTheScreen();
});

it('grants nothing when the server refuses the receipt', async () => {
  const { user, server } = await renderPaywall();
  server.failRequests('POST /account/purchases', 'invalid_purchase');

  await pressButton(user, 'Get Premium');
  await screen.findByText('The app store didn’t confirm this purchase.');
  await pressButton(user, 'Close Premium');

  expect(await screen.findByText(/^Free plan/)).toBeOnTheScreen();
});

it('verifies a purchase at the next launch when the network failed', async () => {
  const { user, restartApp } = await renderUnverifiedPurchase();

  await restartApp();
  await advanceTime();
  await openTab(user, 'Profile');

  expect(await screen.findByText(/^Premium until 13 Jan 2028/)).toBeOnTheScreen();
});

it('does not buy an unverified purchase a second time', async () => {
  const { user, services } = await renderUnverifiedPurchase();
  const purchasePlan = jest.spyOn(services.billing, 'purchasePlan');

  await pressButton(user, 'Get Premium');

  expect(await screen.findByText('Welcome to Premium!')).toBeOnTheScreen();
  expect(purchasePlan).not.toHaveBeenCalled();
});

it('restores a purchase that the store holds', async () => {
  const { user, server, services } = await renderApp({ plan: 'free' });
  await openAccountScreen(user);
  await services.billing.purchasePlan('yearly', server.createUser({ email: TEST_EMAIL }).user.id);

  await pressButton(user, 'Restore purchase');

  expect(await screen.findByText('Premium, yearly')).toBeOnTheScreen();
});

it('says when there is nothing to restore', async () => {
  const { user } = await renderPaywall();

  await pressButton(user, 'Restore purchase');

  expect(await screen.findByText(/no running subscription/)).toBeOnTheScreen();
});

it('says that nothing can be bought when no store is connected', async () => {
  await renderPaywall({
    prepare: ({ services }) => Object.assign(services, { billing: unconnectedBilling }),
  });

  expect(await screen.findByText(/isn’t connected to an app store/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Get Premium' })).not.toBeOnTheScreen();
});

it('loads the prices on Retry after a failure', async () => {
  const { user, services } = await renderPaywall({
    prepare: (app) => app.services.billing.setOutcome('pricesFail'),
  });
  await screen.findByText(/We couldn’t load the prices/);
  services.billing.setOutcome('success');

  await pressButton(user, 'Retry');

  expect(await screen.findByRole('button', { name: 'Get Premium' })).toBeOnTheScreen();
});

it('records read-only days as a pause when premium is bought again', async () => {
  const app = await renderPaywall(LAPSED_ACCOUNT);

  await pressButton(app.user, 'Get Premium');

  expect(await getSyncedPauses(app)).toEqual(PAUSES_AFTER_LAPSE);
});

it('records read-only days as a pause when an operator grants premium', async () => {
  const app = await renderApp(LAPSED_ACCOUNT);
  app.server.setPremiumUntil(TEST_EMAIL, '2028-01-01T00:00:00.000Z');

  await app.resumeAt('2027-01-13T13:00:00');

  expect(await getSyncedPauses(app)).toEqual(PAUSES_AFTER_LAPSE);
});
