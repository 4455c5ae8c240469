import type { ThemeId } from '@moonlap/api-client';
import { screen } from '@testing-library/react-native';
import { getAnimatedStyle, useReducedMotion } from 'react-native-reanimated';
import { pressButton } from '../support/actions';
import { advanceTime, renderApp } from '../support/renderApp';

jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated'),
  __esModule: true,
  useReducedMotion: jest.fn(),
}));

const HIDDEN_ELEMENTS = { includeHiddenElements: true };

function renderTheme(themeId: ThemeId) {
  return renderApp({
    themeChoices: [{ id: 'theme-choice', themeId, updatedAt: '2026-12-01T00:00:00.000Z' }],
    prepare: ({ server }) => server.setConfig({ activeThemes: ['halloween', 'winter'] }),
  });
}

/** Returns whether the view's transform changes within the next second. */
async function isMoving(testId: string) {
  const getTransform = () =>
    JSON.stringify(getAnimatedStyle(screen.getByTestId(testId, HIDDEN_ELEMENTS)).transform);
  const initialTransform = getTransform();
  await advanceTime(1000);
  return getTransform() !== initialTransform;
}

async function beginMeditation() {
  const { user } = await renderApp();
  await pressButton(user, /^Meditate/);
  await pressButton(user, 'Begin');
}

describe('without Reduce Motion', () => {
  beforeEach(() => jest.mocked(useReducedMotion).mockReturnValue(false));

  it('shows falling snow', async () => {
    await renderTheme('winter');

    expect(screen.getByTestId('snowfall', HIDDEN_ELEMENTS)).toBeOnTheScreen();
  });

  it('moves the bats', async () => {
    await renderTheme('halloween');

    expect(await isMoving('bats')).toBe(true);
  });

  it('scales the breathing circle', async () => {
    await beginMeditation();

    expect(await isMoving('breathing-circle')).toBe(true);
  });
});

describe('with Reduce Motion', () => {
  beforeEach(() => jest.mocked(useReducedMotion).mockReturnValue(true));

  it('shows no snow', async () => {
    await renderTheme('winter');

    expect(screen.queryByTestId('snowfall', HIDDEN_ELEMENTS)).toBeNull();
  });

  it('keeps the bats still', async () => {
    await renderTheme('halloween');

    expect(await isMoving('bats')).toBe(false);
  });

  it('keeps the breathing circle at one size', async () => {
    await beginMeditation();

    expect(await isMoving('breathing-circle')).toBe(false);
  });
});
