import { screen } from '@testing-library/react-native';
import { buildAccount } from '../../benchmarks/buildAccount';
import { buildSprint, buildSprintId } from '../data/support/recordBuilders';
import { openTab } from '../support/actions';
import { advanceTime, renderApp } from '../support/renderApp';

const TODAY = '2027-01-13';

async function renderWithAllTabsVisited() {
  const records = buildAccount({ habitCount: 4, dayCount: 20 }, TODAY);
  const sprints = [buildSprint({ id: buildSprintId(0), startDate: '2027-01-03' })];
  const app = await renderApp({ plan: 'premium', ...records, sprints });
  for (const tabName of ['Sprint', 'Statistics', 'Challenges', 'Profile', 'Today'] as const) {
    await openTab(app.user, tabName);
    await advanceTime(500);
  }
  return { ...app, habits: records.habits };
}

/** Returns the texts that `action` rendered, on hidden tabs too. A render replaces an element's props. */
async function listRenderedTexts(action) {
  const findTexts = () => screen.queryAllByText(/[A-Za-z\d]/, { includeHiddenElements: true });
  const previousProps = new Set(findTexts().map((element) => element.props));
  await action();
  return findTexts()
    .filter((element) => !previousProps.has(element.props))
    .map((element) => element.children.join(''));
}

it('renders only the tapped row and the summary after a check-in', async () => {
  const { user, habits } = await renderWithAllTabsVisited();

  const texts = await listRenderedTexts(() => user.press(screen.getAllByRole('checkbox')[1]));

  expect(texts).toEqual(['Habits', '1 of 4 done', 'All habits', habits[1].name, '21-day streak']);
});

it('renders nothing when a check-in syncs', async () => {
  const { user, getSyncedRecords } = await renderWithAllTabsVisited();
  await user.press(screen.getAllByRole('checkbox')[1]);

  const texts = await listRenderedTexts(() => getSyncedRecords('checkIns'));

  expect(texts).toEqual([]);
});
