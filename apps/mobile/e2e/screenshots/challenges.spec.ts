import { listDates } from '@moonlap/domain';
import { expect } from '@playwright/test';
import {
  buildCheckIns,
  buildHabit,
  buildHabitId,
} from '../../../../packages/domain/test/builders/habits';
import { openTab, pressButton } from '../support/device';
import { captureScreen, SCENE_EMAIL, test } from '../support/sceneTest';

const participantEmails = [SCENE_EMAIL];
const CHALLENGES = [
  { title: 'Walk every day', icon: '🚶', days: 30, participants: 214, participantEmails },
  { title: 'No added sugar', icon: '🍬', days: 21, participants: 167 },
  { title: 'Phone-free mornings', icon: '📵', days: 14, participants: 98 },
  { title: 'Cold showers', icon: '🧊', days: 7, participants: 54, participantEmails },
  { title: 'One page a day', icon: '✍️', days: 100, participants: 31 },
].map((seed, index) => ({ ...seed, id: buildHabitId(100 + index) }));

function buildChallengeHabit(index: number, startDate: string, endDate: string) {
  const { id, title, icon } = CHALLENGES[index];
  return buildHabit({
    id: buildHabitId(index),
    name: title,
    icon,
    challengeId: id,
    startDate,
    endDate,
  });
}

test('the list, online and offline', async ({ page, openScene }) => {
  const { setOnline } = await openScene({
    habits: [buildChallengeHabit(0, '2027-01-06', '2027-02-04')],
    prepare: (server) => server.seedChallenges(CHALLENGES),
  });
  await openTab(page, 'Challenges');
  await expect(page.getByText('No added sugar')).toBeVisible();
  await captureScreen(page, 'challenges');

  await pressButton(page, /^No added sugar/);
  await captureScreen(page, 'challenge-sheet');
  await page.getByLabel('Close No added sugar').click({ position: { x: 20, y: 20 } });
  await setOnline(false);
  await captureScreen(page, 'challenges-offline');
  await setOnline(true);

  await page.getByLabel('Search challenges').fill('marathon');
  await expect(page.getByText('No challenge matches')).toBeVisible();
  await captureScreen(page, 'challenges-no-match');
  await pressButton(page, 'New challenge');
  await page.getByLabel('Title').fill('Ten minutes of Spanish');
  await captureScreen(page, 'challenge-editor');
});

test('an ending, loading and a failure', async ({ page, openScene }) => {
  const habit = buildChallengeHabit(3, '2027-01-07', '2027-01-13');
  const { server, restartApp } = await openScene({
    habits: [habit],
    checkIns: buildCheckIns(habit, listDates('2027-01-08', '2027-01-13')),
  });
  await captureScreen(page, 'today-challenge-ended');

  server.failRequests('GET /challenges', 'hang');
  await openTab(page, 'Challenges');
  await captureScreen(page, 'challenges-loading');
  server.failRequests('GET /challenges', 'service_unavailable', { count: 1 });
  await restartApp();
  await openTab(page, 'Challenges');
  await captureScreen(page, 'challenges-error');

  server.seedChallenges(CHALLENGES);
  await pressButton(page, 'Retry');
  await captureScreen(page, 'challenges-ended');
});
