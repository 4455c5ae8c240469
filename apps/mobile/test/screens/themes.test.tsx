import type { ThemeId } from '@moonlap/api-client';
import { screen } from '@testing-library/react-native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { PALETTES } from '../../src/theme';
import { openTab, pressControl } from '../support/actions';
import { renderApp } from '../support/renderApp';

jest.mock('expo-splash-screen');

const HIDDEN_ELEMENTS = { includeHiddenElements: true };

function buildThemeChoices(themeId: ThemeId) {
  return [{ id: 'theme-choice' as const, themeId, updatedAt: '2026-12-01T00:00:00.000Z' }];
}

it('applies a chosen theme to the app and to native surfaces, and syncs it', async () => {
  const { user, services, getSyncedRecords } = await renderApp();
  await openTab(user, 'Profile');

  await pressControl(user, 'radio', 'Dark');

  expect(screen.getByRole('heading', { name: 'Theme' })).toHaveStyle({ color: PALETTES.dark.text });
  expect(services.appearance.setColourScheme).toHaveBeenLastCalledWith('dark');
  expect(services.appearance.setBackgroundColour).toHaveBeenLastCalledWith(
    PALETTES.dark.background,
  );
  expect(await getSyncedRecords('themeChoices')).toMatchObject([{ themeId: 'dark' }]);
});

it('opens the paywall instead of saving Katana for a free user', async () => {
  const { user, getSyncedRecords } = await renderApp({ plan: 'free' });
  await openTab(user, 'Profile');

  await pressControl(user, 'radio', 'Katana, needs Premium');

  expect(await screen.findByRole('button', { name: /Get Premium/ })).toBeOnTheScreen();
  expect(await getSyncedRecords('themeChoices')).toEqual([]);
});

it('falls back to System when premium lapses, and keeps the choice', async () => {
  const { services, resumeAt, getSyncedRecords } = await renderApp({
    premiumUntil: '2027-01-20T00:00:00.000Z',
    themeChoices: buildThemeChoices('katana'),
  });
  expect(screen.getByTestId('katana-art', HIDDEN_ELEMENTS)).toBeOnTheScreen();

  await resumeAt('2027-01-22T12:00:00');

  expect(screen.queryByTestId('katana-art', HIDDEN_ELEMENTS)).toBeNull();
  expect(services.appearance.setColourScheme).toHaveBeenLastCalledWith('system');
  expect(await getSyncedRecords('themeChoices')).toMatchObject([{ themeId: 'katana' }]);
});

it('explains a chosen theme that is out of season, and does not offer it', async () => {
  const { user } = await renderApp({
    themeChoices: buildThemeChoices('halloween'),
    prepare: ({ server }) => server.setConfig({ activeThemes: ['winter'] }),
  });

  await openTab(user, 'Profile');

  expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
  expect(screen.queryByRole('radio', { name: 'Halloween' })).toBeNull();
  expect(screen.getByText(/Your Halloween theme comes back in its season/)).toBeOnTheScreen();
});

it('has a seasonal theme in place when the splash screen hides, offline too', async () => {
  const { services, setOnline, restartApp } = await renderApp({
    themeChoices: buildThemeChoices('winter'),
  });
  const { setBackgroundColour } = services.appearance;
  const backgroundsAtHide: unknown[] = [];
  jest
    .mocked(hideSplashScreen)
    .mockImplementationOnce(
      () => void backgroundsAtHide.push(setBackgroundColour.mock.lastCall[0]),
    );
  await setOnline(false);

  await restartApp();

  expect(backgroundsAtHide).toEqual([PALETTES.winter.background]);
  expect(screen.getByTestId('snowfall', HIDDEN_ELEMENTS)).toBeOnTheScreen();
});
