import { listDates } from '@moonlap/domain';
import { screen } from '@testing-library/react-native';
import {
  buildCheckInNote,
  buildCheckIns,
  buildHabit,
  buildHabits,
} from '../../../../packages/domain/test/builders/habits';
import { fillField, pickDateTime, pressButton } from '../support/actions';
import { findCheckbox, toggleHabit } from '../support/habitActions';
import { renderApp } from '../support/renderApp';

const TODAY = '2027-01-13';
const habit = buildHabit({ name: 'Read' });
const twoDayHistory = buildCheckIns(habit, ['2027-01-11', '2027-01-12']);

describe('breaks', () => {
  it('keeps the streak across a skipped day', async () => {
    const { user, resumeAt } = await renderApp({ habits: [habit], checkIns: twoDayHistory });
    await pressButton(user, 'Open Read');

    await pressButton(user, 'Take a break');
    await pressButton(user, 'Skip today');
    await resumeAt('2027-01-14T09:00:00');

    expect(screen.getByLabelText('Current streak, 2')).toBeOnTheScreen();
  });

  it('pauses every habit until the chosen date', async () => {
    const { user, getSyncedRecords } = await renderApp({ habits: buildHabits(2) });
    await pressButton(user, 'All habits');

    await pressButton(user, /^Pause all habits/);
    await pressButton(user, /^Last day/);
    await pickDateTime('2027-01-17');
    await pressButton(user, 'Pause for 5 days');

    const expected = { pauseDateRanges: [{ startDate: TODAY, endDate: '2027-01-17' }] };
    expect(await getSyncedRecords('habits')).toMatchObject([expected, expected]);
  });

  it('makes a habit due again when its break is ended early', async () => {
    const { user } = await renderApp({
      habits: [
        buildHabit({ pauseDateRanges: [{ startDate: '2027-01-12', endDate: '2027-01-20' }] }),
      ],
    });

    await pressButton(user, 'Resume');

    expect(await findCheckbox('Read')).toBeOnTheScreen();
  });
});

describe('notes', () => {
  const checkIns = buildCheckIns(habit, listDates('2027-01-11', TODAY));

  it('scenario 18: syncs a note from Today unchanged', async () => {
    const text = 'Читать 📚 <b> =1+1';
    const { user, getSyncedRecords } = await renderApp({ habits: [habit], checkIns });

    await pressButton(user, 'Add a note for Read');
    await fillField(user, 'Note', text);
    await pressButton(user, 'Save note');

    expect(await getSyncedRecords('checkInNotes')).toMatchObject([{ date: TODAY, text }]);
  });

  it('keeps a note when its check-in is undone', async () => {
    const note = buildCheckInNote({ habitId: habit.id, date: TODAY });
    const { user, getSyncedRecords } = await renderApp({
      habits: [habit],
      checkIns,
      checkInNotes: [note],
    });

    await toggleHabit(user, 'Read');

    expect(await getSyncedRecords('checkInNotes')).toEqual([note]);
  });

  it('marks a day with a note in the grid', async () => {
    const { user } = await renderApp({
      habits: [habit],
      checkIns,
      checkInNotes: [buildCheckInNote({ habitId: habit.id, date: '2027-01-12' })],
    });

    await pressButton(user, 'Open Read');

    expect(await screen.findByLabelText('Tuesday, 12 January, done, has a note')).toBeOnTheScreen();
  });
});
