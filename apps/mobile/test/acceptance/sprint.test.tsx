import { screen } from '@testing-library/react-native';
import { buildEnergyLogs, buildSprint } from '../../../../packages/domain/test/builders/sprints';
import { openTab, pressButton } from '../support/actions';
import { renderApp } from '../support/renderApp';
import { fillAnswers, fillStakes } from '../support/sprintActions';

const DAY_22 = '2027-01-22T09:00:00';
const sprint = buildSprint({
  startDate: '2027-01-01',
  planDrive: 12,
  planFoundation: 10,
  planJoy: 8,
});

it('acceptance check 5: hours of 10/10/9 keep the start button disabled', async () => {
  const { user } = await renderApp();
  await pressButton(user, 'Start a sprint');
  await fillStakes(user);

  await pressButton(user, 'Decrease Joy hours');

  expect(screen.getByText('total must be 30')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start sprint' })).toBeDisabled();
});

it('acceptance check 6: a sprint that started 21 days ago opens the Reflection form', async () => {
  const { user } = await renderApp({ now: DAY_22, sprints: [sprint] });

  await openTab(user, 'Sprint');

  expect(await screen.findByLabelText('What did you do?')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Reflection · Day 22' })).toBeOnTheScreen();
});

it('acceptance check 7: Export PDF shares the four answers and the hours per sphere', async () => {
  const energyLogs = buildEnergyLogs(sprint, [
    { sphere: 'drive', minutes: 390 },
    { sphere: 'foundation', minutes: 420 },
    { sphere: 'joy', minutes: 120 },
  ]);
  const answers = {
    done: 'Ran often',
    notDone: 'No guitar',
    why: 'Too tired',
    change: 'Play at noon',
  };
  const { user, services } = await renderApp({ now: DAY_22, sprints: [sprint], energyLogs });
  await openTab(user, 'Sprint');
  await fillAnswers(user, answers);
  await pressButton(user, 'Finish');

  await pressButton(user, 'Export PDF');

  const [{ html, fileName }] = services.documents.sharedPdfs;
  expect(fileName).toBe('Moonlap-sprint-2027-01-01-to-2027-01-28.pdf');
  for (const text of [...Object.values(answers), '6.5 of 12 h', '7 of 10 h', '2 of 8 h']) {
    expect(html).toContain(text);
  }
});
