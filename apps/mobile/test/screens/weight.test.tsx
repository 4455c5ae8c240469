import { screen } from '@testing-library/react-native';
import {
  buildNutritionTarget,
  buildWeightEntry,
} from '../../../../packages/domain/test/builders/weight';
import { fillField, openTab, pickDateTime, pressButton, pressControl } from '../support/actions';
import { findChart, tapChart } from '../support/chartActions';
import { renderApp, type RenderAppOptions } from '../support/renderApp';

const TODAY = '2027-01-13';
const weightEntries = [
  buildWeightEntry('2026-10-20', 82.4),
  buildWeightEntry('2027-01-11', 80.6),
  buildWeightEntry('2027-01-12', 80),
];

async function renderProfile(options: RenderAppOptions = {}) {
  const app = await renderApp(options);
  await openTab(app.user, 'Profile');
  return app;
}

async function renderLogSheet(options?: RenderAppOptions) {
  const app = await renderProfile(options);
  await pressButton(app.user, 'Log weight');
  return app;
}

async function renderWeightScreen() {
  const app = await renderProfile({ weightEntries });
  await pressButton(app.user, /^All entries/);
  return app;
}

async function getSyncedWeights(app) {
  const entries = await app.getSyncedRecords('weightEntries');
  return Object.fromEntries(entries.map(({ date, kg }) => [date, kg]));
}

describe('logging a weight', () => {
  it.each(['93,5', ' 93.5 '])('scenario 17: saves "%s" as 93.5 kg', async (text) => {
    const app = await renderLogSheet();

    await fillField(app.user, 'Weight in kg', text);
    await pressButton(app.user, 'Save weight');

    expect(await screen.findByText('93.5 kg')).toBeOnTheScreen();
    expect(await getSyncedWeights(app)).toEqual({ [TODAY]: 93.5 });
  });

  it('scenario 17: refuses "935" with a message that names the range', async () => {
    const app = await renderLogSheet();

    await fillField(app.user, 'Weight in kg', '935');
    await pressButton(app.user, 'Save weight');

    expect(await screen.findByText('Enter a number from 20 to 400 kg.')).toBeOnTheScreen();
    expect(await getSyncedWeights(app)).toEqual({});
  });

  it('starts from the latest weight, which the buttons adjust', async () => {
    const app = await renderLogSheet({ weightEntries });

    await pressButton(app.user, 'Decrease weight');
    await pressButton(app.user, 'Save weight');

    expect(await getSyncedWeights(app)).toMatchObject({ [TODAY]: 79.9 });
  });

  it('uses the new date when the sheet stays open past midnight', async () => {
    const app = await renderLogSheet({ weightEntries, now: `${TODAY}T23:50:00` });

    await app.resumeAt('2027-01-14T07:00:00');
    await pressButton(app.user, 'Save weight');

    expect(await getSyncedWeights(app)).toMatchObject({ '2027-01-14': 80 });
  });

  it('warns before it replaces the entry of an earlier day', async () => {
    const app = await renderLogSheet({ weightEntries });

    await pressButton(app.user, 'Day, Today');
    await pickDateTime('2027-01-11');
    expect(
      await screen.findByText('This replaces the 80.6 kg logged for that day.'),
    ).toBeOnTheScreen();
    await pressButton(app.user, 'Save weight');

    expect(await getSyncedWeights(app)).toEqual({
      '2026-10-20': 82.4,
      '2027-01-11': 80,
      '2027-01-12': 80,
    });
  });
});

describe('the weight chart', () => {
  it('selects by date, so that the middle of a long gap is nearest to its ends', async () => {
    await renderProfile({ weightEntries });

    await tapChart(/^Weight chart/, 330);

    expect(await findChart(/^Weight chart/)).toHaveAccessibilityValue({
      text: '82.4\u00A0kg · 20 Oct 2026',
    });
  });

  it('summarises the chosen range', async () => {
    const { user } = await renderWeightScreen();
    expect(
      await findChart('Weight chart. −2.4 kg in 3 months. Lowest 80.0 kg, highest 82.4 kg.'),
    ).toBeOnTheScreen();

    await pressControl(user, 'radio', 'Month');

    expect(
      await findChart('Weight chart. −0.6 kg in 1 day. Lowest 80.0 kg, highest 80.6 kg.'),
    ).toBeOnTheScreen();
  });
});

describe('an entry', () => {
  it('can be corrected and moved to another day', async () => {
    const app = await renderWeightScreen();

    await pressButton(app.user, /^80.6 kg/);
    await fillField(app.user, 'Weight in kg', '80.9');
    await pressButton(app.user, /^Day,/);
    await pickDateTime('2027-01-09');
    await pressButton(app.user, 'Save weight');

    expect(await getSyncedWeights(app)).toEqual({
      '2026-10-20': 82.4,
      '2027-01-09': 80.9,
      '2027-01-12': 80,
    });
  });

  it('returns, with the entry that it replaced, when a move is undone', async () => {
    const app = await renderWeightScreen();
    await pressButton(app.user, /^80.6 kg/);
    await pressButton(app.user, /^Day,/);
    await pickDateTime('2027-01-12');
    await pressButton(app.user, 'Save weight');

    await pressButton(app.user, 'Undo');

    expect(await getSyncedWeights(app)).toEqual({
      '2026-10-20': 82.4,
      '2027-01-11': 80.6,
      '2027-01-12': 80,
    });
  });

  it('returns when its deletion is undone', async () => {
    const app = await renderWeightScreen();
    await pressButton(app.user, /^80.6 kg/);
    await pressButton(app.user, 'Delete entry');
    expect(await getSyncedWeights(app)).not.toHaveProperty('2027-01-11');

    await pressButton(app.user, 'Undo');

    expect(await getSyncedWeights(app)).toHaveProperty('2027-01-11', 80.6);
  });
});

describe('the calculator', () => {
  async function renderRecalculation(options?: RenderAppOptions) {
    const app = await renderProfile({
      nutritionTargets: [buildNutritionTarget({ weightKg: 85, goal: 'lose' })],
      ...options,
    });
    await pressButton(app.user, /^Calorie calculator, 2,411 kcal/);
    await pressButton(app.user, 'Recalculate');
    return app;
  }

  it('starts from the latest weight and the last inputs', async () => {
    await renderRecalculation({ weightEntries });

    expect(screen.getByLabelText('Weight in kg')).toHaveDisplayValue('80');
    expect(screen.getByLabelText('Height in cm')).toHaveDisplayValue('180');
    expect(screen.getByLabelText('Lose')).toBeChecked();
  });

  it('scenario 17: reads commas and spaces in every number field', async () => {
    const { user, getSyncedRecords } = await renderRecalculation();

    await fillField(user, 'Age', ' 41 ');
    await fillField(user, 'Height in cm', '175,0');
    await fillField(user, 'Weight in kg', '93,5');
    await pressButton(user, 'Calculate');

    expect(await getSyncedRecords('nutritionTargets')).toMatchObject([
      { age: 41, heightCm: 175, weightKg: 93.5 },
    ]);
  });

  it('scenario 17: names the range of every number field', async () => {
    const { user } = await renderRecalculation();

    await fillField(user, 'Age', '935');
    await fillField(user, 'Height in cm', '1,80');
    await fillField(user, 'Weight in kg', '935');
    await pressButton(user, 'Calculate');

    expect(await screen.findByText('Enter a whole number from 13 to 120.')).toBeOnTheScreen();
    expect(screen.getByText('Enter a whole number from 100 to 250 cm.')).toBeOnTheScreen();
    expect(screen.getByText('Enter a number from 20 to 400 kg.')).toBeOnTheScreen();
  });
});
