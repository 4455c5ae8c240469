import { buildExport, buildRecordLists, completeTask, listDates } from '@moonlap/domain';
import type { Page } from '@playwright/test';
import {
  buildHabitBullCsv,
  buildLoopZip,
  type LoopHabitSeed,
} from '../../../../packages/domain/test/builders/transfer';
import { buildAccount } from '../../benchmarks/buildAccount';
import { openTab, pressButton } from '../support/device';
import { captureScreen, SCENE_TODAY, test } from '../support/sceneTest';

const LOOP_FILE_NAME = 'Loop Habits CSV 2027-01-14.zip';
const DATES = listDates('2025-09-01', SCENE_TODAY);

function buildMarks(values: string[], note?: string) {
  return DATES.map((date, index) => [date, values[index % values.length], index === 7 ? note : '']);
}

const LOOP_HABITS: LoopHabitSeed[] = [
  { name: 'Meditate', colour: '#8E24AA', marks: buildMarks(['YES_MANUAL'], 'Calm') },
  {
    name: 'Morning run',
    colour: '#F57C00',
    frequency: [3, 7],
    marks: buildMarks(
      'YES_MANUAL YES_AUTO YES_MANUAL YES_AUTO YES_MANUAL YES_AUTO SKIP'.split(' '),
    ),
  },
  {
    name: 'Read',
    colour: '#00897B',
    description: 'Before bed',
    target: ['AT_LEAST', 20],
    marks: buildMarks(['25000', '30000', '12000', '20000']),
  },
  {
    name: 'Write in my journal about three good things that happened',
    colour: '#1976D2',
    marks: buildMarks(['YES_MANUAL', 'NO'], 'A long day. '.repeat(50)),
  },
  { name: 'Гитара', colour: '#D32F2F', isArchived: true, marks: [['2026-02-01', 'YES_MANUAL']] },
];

async function openTransfer(page: Page) {
  await openTab(page, 'Profile');
  await pressButton(page, 'Export and import');
}

async function pickFile(page: Page, name: string, bytes: Uint8Array) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a file');
  await (await fileChooser).setFiles({ name, mimeType: '', buffer: Buffer.from(bytes) });
}

/**
 * Holds a long task at its progress bar while `capture` runs. A task yields with zero-delay timers,
 * so those that are set once the bar has passed 30% wait until `capture` is done.
 */
async function holdProgress(page: Page, start: () => Promise<void>, capture: () => Promise<void>) {
  const hold = await page.evaluateHandle(() => {
    const RENDER_TIME_MS = 20;
    const { setTimeout: setRealTimeout } = window;
    const getRealTime = performance.now.bind(performance);
    const heldCallbacks: (() => void)[] = [];
    const getPercent = () => Number(document.querySelector('[aria-valuemax="100"]')?.ariaValueNow);
    let extraTimeMs = 0;
    // Shortens the task's time slices, so that it yields even on a fast machine. A step of 5 ms or
    // more would use up React's own time slice, and the bar would not render.
    performance.now = () => getRealTime() + (extraTimeMs += 4);
    window.setTimeout = ((callback: () => void, delayMs: number) =>
      delayMs === 0 && getPercent() >= 30
        ? heldCallbacks.push(callback)
        : setRealTimeout(callback, delayMs || RENDER_TIME_MS)) as typeof setTimeout;
    return {
      heldCallbacks,
      restoreTime: () => (performance.now = getRealTime),
      release() {
        window.setTimeout = setRealTimeout;
        heldCallbacks.forEach((callback) => callback());
      },
    };
  });
  await start();
  await page.waitForFunction(({ heldCallbacks }) => heldCallbacks.length > 0, hold);
  await hold.evaluate(({ restoreTime }) => void restoreTime());
  await capture();
  await hold.evaluate(({ release }) => release());
}

test('importing from Loop on the free plan', async ({ page, openScene }) => {
  await openScene();
  await openTransfer(page);
  await captureScreen(page, 'transfer');

  await pickFile(page, LOOP_FILE_NAME, buildLoopZip(LOOP_HABITS));
  await page.getByText('From Loop Habit Tracker').waitFor();
  await captureScreen(page, 'transfer-preview');

  await page.getByText('Гитара').scrollIntoViewIfNeeded();
  await captureScreen(page, 'transfer-preview-habits');

  await pressButton(page, 'Import');
  await page.getByText('Import complete').waitFor();
  await captureScreen(page, 'transfer-done');

  await pressButton(page, 'Done');
  await pickFile(page, LOOP_FILE_NAME, buildLoopZip(LOOP_HABITS));
  await page.getByText('Nothing new to add').waitFor();
  await captureScreen(page, 'transfer-nothing-new');

  await pressButton(page, 'Done');
  await pressButton(page, 'Back');
  await openTab(page, 'Today');
  await captureScreen(page, 'transfer-today-after-import');
});

test('files that need attention', async ({ page, openScene }) => {
  await openScene();
  await openTransfer(page);
  await pickFile(page, 'habitbull_data.csv', buildHabitBullCsv([['Run', 'last Tuesday', 1]]));
  await page.getByText('Nothing was imported').waitFor();
  await captureScreen(page, 'transfer-refused');

  await pickFile(page, 'habitbull_data.csv', buildHabitBullCsv([['Run', '3/4/2026', 1]]));
  await page.getByText('Which date is this?').waitFor();
  await captureScreen(page, 'transfer-ambiguous-date');

  await pressButton(page, 'Cancel');
  await page.evaluate(() => {
    File.prototype.arrayBuffer = () => Promise.reject(new Error('Simulated read failure'));
    URL.createObjectURL = () => {
      throw new Error('Simulated share failure');
    };
  });
  await pressButton(page, 'Export everything');
  await page.getByText('The export couldn’t be made').waitFor();
  await captureScreen(page, 'transfer-export-failed');

  await pickFile(page, 'habitbull_data.csv', buildHabitBullCsv([]));
  await page.getByText('The file couldn’t be opened').waitFor();
  await captureScreen(page, 'transfer-unreadable');
});

test('a long Moonlap export', async ({ page, openScene }) => {
  const records = buildAccount({ habitCount: 5, dayCount: 730 }, SCENE_TODAY);
  const recordLists = buildRecordLists((collection) => records[collection] ?? []);
  const bytes = completeTask(buildExport(recordLists, new Date(SCENE_TODAY)));
  await openScene({ plan: 'premium', waterDays: records.waterDays!.slice(-3) });
  await openTransfer(page);

  await holdProgress(
    page,
    () => pickFile(page, 'moonlap-2027-01-14.zip', bytes),
    () => captureScreen(page, 'transfer-reading'),
  );
  await page.getByText('From Moonlap').waitFor();
  await captureScreen(page, 'transfer-preview-moonlap');

  await holdProgress(
    page,
    () => pressButton(page, 'Import'),
    async () => {
      await captureScreen(page, 'transfer-importing');
      await pressButton(page, 'Back');
      await captureScreen(page, 'transfer-stop');
      await pressButton(page, 'Keep going');
    },
  );
  await pressButton(page, 'Done');

  await holdProgress(
    page,
    () => pressButton(page, 'Export everything'),
    () => captureScreen(page, 'transfer-exporting'),
  );
});

test('an import onto a full phone', async ({ page, openScene }) => {
  await openScene();
  await openTransfer(page);
  await pickFile(page, LOOP_FILE_NAME, buildLoopZip(LOOP_HABITS));
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = Storage.prototype.setItem = () => {
      throw new Error('Simulated storage failure');
    };
  });
  await pressButton(page, 'Import');
  await page.getByText('The import didn’t finish').waitFor();
  await captureScreen(page, 'transfer-write-failed');
});
