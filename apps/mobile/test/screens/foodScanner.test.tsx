import type { FoodScan } from '@moonlap/api-client';
import { screen } from '@testing-library/react-native';
import { DEFAULT_FOOD_SCAN } from '../../dev/memoryServer/routes/foodRoutes';
import { fillField, pressButton } from '../support/actions';
import { describeMeal, renderFoodScreen } from '../support/foodActions';
import { advanceTime, TEST_EMAIL } from '../support/renderApp';

const SCAN_ROUTE = 'POST /food/scan';
const ADD_RESULT = 'Add 233 kcal to today';
const TIMEOUT_TEXT = 'Try again or describe in text';

describe('a result', () => {
  it('is saved with the selected alternative', async () => {
    const { user, getSyncedRecords } = await renderFoodScreen();
    await describeMeal(user);

    await pressButton(user, 'Change to Toast, rye');
    await pressButton(user, 'Add 232 kcal to today');

    expect(await getSyncedRecords('foodEntries')).toMatchObject([
      { name: 'Egg, boiled', kcal: 155, date: '2027-01-13', source: 'text' },
      { name: 'Toast, rye', kcal: 77, date: '2027-01-13', source: 'text' },
    ]);
  });

  it('rescales without drift across edits', async () => {
    const { user } = await renderFoodScreen();
    await describeMeal(user);

    for (const weight of ['1', '100']) {
      await pressButton(user, /^Egg, boiled/);
      await fillField(user, 'Weight in g', weight);
      await pressButton(user, 'Save changes');
    }

    expect(
      await screen.findByLabelText(
        'Egg, boiled, 155 kcal, 100 g, protein 12.6 g, fat 10.6 g, carbs 1.1 g',
      ),
    ).toBeOnTheScreen();
  });

  it('restores a removed item on Undo', async () => {
    const { user } = await renderFoodScreen();
    await describeMeal(user);
    await pressButton(user, /^Toast, white/);
    await pressButton(user, 'Remove from this meal');
    expect(await screen.findByText('Add 155 kcal to today')).toBeOnTheScreen();

    await pressButton(user, 'Undo');

    expect(screen.getByText(ADD_RESULT)).toBeOnTheScreen();
  });

  it('names the parts that were not recognised', async () => {
    const { user, server } = await renderFoodScreen();
    server.setNextScan({ ...DEFAULT_FOOD_SCAN, unrecognised: ['zorb'] });

    await describeMeal(user, 'eggs, toast and zorb');

    expect(await screen.findByText(/^We didn’t recognise “zorb”/)).toBeOnTheScreen();
  });

  it('is not lost without a question', async () => {
    const { user } = await renderFoodScreen();
    await describeMeal(user);
    await screen.findByText(ADD_RESULT);

    for (const [action, refusal] of [
      ['Back', 'Keep editing'],
      ['Library', 'Keep it'],
      ['Discard this scan', 'Keep it'],
    ]) {
      await pressButton(user, action);
      await pressButton(user, refusal);
    }

    expect(screen.getByText(ADD_RESULT)).toBeOnTheScreen();
  });
});

describe('photos', () => {
  it('logs a camera photo and deletes its file', async () => {
    const { user, services, getSyncedRecords } = await renderFoodScreen();

    await pressButton(user, 'Camera');
    await pressButton(user, 'Take photo');
    await pressButton(user, ADD_RESULT);

    expect(await getSyncedRecords('foodEntries')).toMatchObject([
      { source: 'photo' },
      { source: 'photo' },
    ]);
    expect(services.camera.storedUris.size).toBe(0);
  });

  it('offers the library and text when the camera is denied', async () => {
    const { user, services } = await renderFoodScreen();
    services.camera.requestPermission.mockResolvedValue(false);

    await pressButton(user, 'Camera');
    expect(await screen.findByText(/^Camera access is off. Pick a photo/)).toBeOnTheScreen();
    await pressButton(user, 'Library');

    expect(await screen.findByText(ADD_RESULT)).toBeOnTheScreen();
  });

  it('reports a photo that cannot be opened', async () => {
    const { user, services } = await renderFoodScreen();
    services.camera.pickPhoto.mockRejectedValue(new Error('Decoding failed'));

    await pressButton(user, 'Library');

    expect(await screen.findByText(/^That photo couldn’t be opened/)).toBeOnTheScreen();
  });
});

describe('failures', () => {
  it('times out after 20 s and keeps the photo for a retry', async () => {
    const { user, server, services } = await renderFoodScreen();
    server.failRequests(SCAN_ROUTE, 'hang', { count: 1 });
    await pressButton(user, 'Library');

    await advanceTime(19_000);
    expect(screen.queryByText(TIMEOUT_TEXT)).toBeNull();
    await advanceTime(1_100);
    expect(screen.getByText(TIMEOUT_TEXT)).toBeOnTheScreen();
    await pressButton(user, 'Try again');

    expect(await screen.findByText(ADD_RESULT)).toBeOnTheScreen();
    expect(services.camera.storedUris.size).toBe(1);
  });

  it('keeps the description after Cancel', async () => {
    const { user, server } = await renderFoodScreen();
    server.failRequests(SCAN_ROUTE, 'hang');
    await describeMeal(user, 'lentil soup');

    await pressButton(user, 'Cancel');
    await pressButton(user, 'Describe');

    expect(await screen.findByLabelText('What did you have?')).toHaveDisplayValue('lentil soup');
  });

  it.each([
    ['an input without food', []],
    ['an unreadable result', [{ name: 'Egg' }]],
  ])('shows "No food found" for %s', async (_, items) => {
    const { user, server } = await renderFoodScreen();
    server.setNextScan({ items, unrecognised: [] } as FoodScan);

    await pressButton(user, 'Library');

    expect(await screen.findByText('No food found')).toBeOnTheScreen();
  });

  it('says how long to wait when rate-limited', async () => {
    const { user, server } = await renderFoodScreen();
    server.failRequests(SCAN_ROUTE, 'rate_limited', { retryAfterSeconds: 40 });

    await pressButton(user, 'Library');

    expect(await screen.findByText(/Try again in 40 seconds/)).toBeOnTheScreen();
  });
});

describe('the plan', () => {
  it('opens the paywall for a free account, then carries on', async () => {
    const { user } = await renderFoodScreen({ plan: 'free' });

    await pressButton(user, 'Library');
    await pressButton(user, 'Get Premium');

    expect(await screen.findByText(ADD_RESULT)).toBeOnTheScreen();
  });

  it('repeats the scan after renewing a subscription that only the server knew had ended', async () => {
    const { user, server } = await renderFoodScreen();
    server.setPremiumUntil(TEST_EMAIL, null);
    await pressButton(user, 'Library');

    await pressButton(user, 'Renew Premium');
    await pressButton(user, 'Get Premium');

    expect(await screen.findByText(ADD_RESULT)).toBeOnTheScreen();
  });
});
