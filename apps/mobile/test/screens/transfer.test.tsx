import { IMPORT_LIMITS, parseHabitImport } from '@moonlap/domain';
import { screen } from '@testing-library/react-native';
import { buildCheckIns, buildHabit } from '../../../../packages/domain/test/builders/habits';
import {
  buildHabitBullCsv,
  buildLoopZip,
} from '../../../../packages/domain/test/builders/transfer';
import { openTab, pressButton } from '../support/actions';
import { advanceTime, renderApp, type RenderAppOptions } from '../support/renderApp';

const LOOP_ZIP = buildLoopZip([
  { name: 'Run', frequency: [3, 7], marks: [['2026-03-02', 'YES_MANUAL', 'Rain']] },
  { name: 'Read' },
  { name: 'Swim' },
  { name: 'Draw' },
]);

async function openTransfer(options?: RenderAppOptions) {
  const app = await renderApp(options);
  await openTab(app.user, 'Profile');
  await pressButton(app.user, 'Export and import');
  return app;
}

async function pickFile(bytes: Uint8Array, size?: number) {
  const app = await openTransfer();
  app.services.documents.setPickedFile({ name: 'export', bytes, size });
  await pressButton(app.user, 'Choose a file');
  return app;
}

describe('export', () => {
  it('shares a zip of the account while offline', async () => {
    const habit = buildHabit();
    const app = await openTransfer({
      habits: [habit],
      checkIns: buildCheckIns(habit, ['2026-11-01']),
    });
    await app.setOnline(false);

    await pressButton(app.user, 'Export everything');
    await advanceTime(100);

    const [{ bytes, fileName }] = app.services.documents.sharedFiles;
    expect(fileName).toBe('moonlap-2027-01-13.zip');
    expect(parseHabitImport(bytes).habits).toEqual([
      { name: 'Read', checkIns: [{ date: '2026-11-01', note: null }] },
    ]);
  });

  it('says when the zip cannot be shared', async () => {
    const { user, services } = await openTransfer();
    services.documents.setFailing(true);

    await pressButton(user, 'Export everything');

    expect(await screen.findByText(/^The export couldn’t be made/)).toBeOnTheScreen();
  });
});

describe('import', () => {
  it('previews habits, counts and adaptations without writing anything', async () => {
    const { getSyncedRecords } = await pickFile(LOOP_ZIP);

    expect(await screen.findByText('Mon, Wed, Fri · 1 check-in · 1 note')).toBeOnTheScreen();
    expect(screen.getByText(/^“3 times a week” becomes fixed days/)).toBeOnTheScreen();
    expect(screen.getByText(/^1 habit arrives archived/)).toBeOnTheScreen();
    expect(await getSyncedRecords('habits')).toEqual([]);
  });

  it('writes the records once the user agrees', async () => {
    const { user, getSyncedRecords } = await pickFile(LOOP_ZIP);

    await pressButton(user, 'Import');

    expect(await screen.findByText('Added 4 habits, 1 check-in and 1 note.')).toBeOnTheScreen();
    expect(await getSyncedRecords('checkIns')).toMatchObject([{ date: '2026-03-02' }]);
  });

  it('archives no habit after a purchase from the preview', async () => {
    const { user } = await pickFile(LOOP_ZIP);

    await pressButton(user, 'See Premium');
    await pressButton(user, /^Get Premium/);
    await advanceTime(1000);

    expect(await screen.findByText('Draw')).toBeOnTheScreen();
    expect(screen.queryByText('Archived')).toBeNull();
  });

  it('finishes on Retry after the phone ran out of space', async () => {
    const { user, services } = await pickFile(LOOP_ZIP);
    services.keyValueStorage.failOperations('write');
    await pressButton(user, 'Import');
    await screen.findByText('The import didn’t finish');
    services.keyValueStorage.setInterceptor(null);

    await pressButton(user, 'Retry');

    expect(await screen.findByText('Added 4 habits, 1 check-in and 1 note.')).toBeOnTheScreen();
  });

  it('asks which date an ambiguous one is', async () => {
    const { user, getSyncedRecords } = await pickFile(buildHabitBullCsv([['Run', '3/4/2026', 1]]));

    await pressButton(user, /April/);
    await pressButton(user, 'Import');

    expect(await getSyncedRecords('checkIns')).toMatchObject([{ date: '2026-04-03' }]);
  });

  it('names the file and line of a value that it cannot read', async () => {
    await pickFile(buildLoopZip([{ name: 'Run', marks: [['2026-03-02', 'MAYBE']] }]));

    expect(
      await screen.findByText(/^Line 2 of 001 Run\/Checkmarks.csv has “MAYBE” under “Value”/),
    ).toBeOnTheScreen();
  });

  it('refuses a large file by its size alone', async () => {
    await pickFile(LOOP_ZIP, IMPORT_LIMITS.fileBytes + 1);

    expect(await screen.findByText(/larger than 20 MB/)).toBeOnTheScreen();
  });
});
