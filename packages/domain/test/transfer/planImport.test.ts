import { describe, expect, it } from 'vitest';
import { buildCheckIns, buildHabit, buildHabits } from '../builders/habits';
import { buildEnergyLogs, buildSprint, buildSprintId } from '../builders/sprints';
import { buildHabitBullCsv, buildLoopZip } from '../builders/transfer';
import { buildWaterDay } from '../builders/water';
import { exportRecords, getAddedRecords, NOW, planFile, TODAY } from './support';

const RUN_CSV = buildHabitBullCsv([
  ['Run', '2026-03-01', 1],
  ['Run', '2026-03-02', 1, 'Rain'],
  ['Run', '2026-03-03', 1],
]);
const RUN_RECORDS = getAddedRecords(planFile(RUN_CSV));
const RUN_HABIT = RUN_RECORDS.habits[0];

describe('a new habit', () => {
  it('is imported through the date of its last check-in', () => {
    expect(RUN_HABIT.importedThroughDate).toBe('2026-03-03');
  });

  it('has the id that earlier versions gave it', () => {
    expect(RUN_HABIT.id).toBe('0669a818-a716-8ffc-81bd-c9209b6119e2');
  });

  it('is distinct from another habit of the file with the same name', () => {
    const { habits } = getAddedRecords(planFile(buildLoopZip([{ name: 'Run' }, { name: 'Run' }])));

    expect(habits[0].id).not.toBe(habits[1].id);
  });

  it('reports a name that the account already uses', () => {
    const { habits } = planFile(RUN_CSV, { habits: [buildHabit({ name: 'run' })] });

    expect(habits).toMatchObject([{ status: 'new', adaptations: [{ code: 'nameInUse' }] }]);
  });

  it('has its name cut to 40 graphemes', () => {
    const { habits } = planFile(buildHabitBullCsv([['👨‍💻'.repeat(41), '2026-03-01', 1]]));

    expect(habits).toMatchObject([
      { habit: { name: '👨‍💻'.repeat(40) }, adaptations: [{ code: 'nameShortened' }] },
    ]);
  });

  it('has its notes cut to 500 graphemes', () => {
    const { habits } = planFile(buildHabitBullCsv([['Run', '2026-03-01', 1, 'x'.repeat(501)]]));

    expect(habits).toMatchObject([
      { notes: [{ text: 'x'.repeat(500) }], adaptations: [{ code: 'notesShortened', count: 1 }] },
    ]);
  });

  it('leaves out check-ins after today', () => {
    const bytes = buildHabitBullCsv([
      ['Run', TODAY, 1],
      ['Run', '2027-01-14', 1],
    ]);

    expect(planFile(bytes).habits).toMatchObject([
      { checkIns: [{ date: TODAY }], adaptations: [{ code: 'futureDatesDropped', count: 1 }] },
    ]);
  });
});

describe('the habit limit', () => {
  const bytes = buildLoopZip([
    { name: 'A', isArchived: true },
    { name: 'B' },
    { name: 'C' },
    { name: 'D', marks: [['2026-03-01', 'YES_MANUAL']] },
  ]);
  const listArchivedFlags = (seed) =>
    planFile(bytes, seed).habits.map(({ habit }) => habit.archived);

  it('archives the habits beyond the free slots', () => {
    const flags = listArchivedFlags({ isPremium: false, habits: buildHabits(2) });

    expect(flags).toEqual([true, false, true, true]);
  });

  it('keeps the history of a habit that it archives', () => {
    expect(planFile(bytes, { isPremium: false, habits: buildHabits(5) }).counts.checkIns).toBe(1);
  });

  it('does not apply to premium', () => {
    expect(listArchivedFlags({ habits: buildHabits(3) })).toEqual([true, false, false, false]);
  });
});

describe('importing again', () => {
  const partialRecords = { habits: [RUN_HABIT], checkIns: RUN_RECORDS.checkIns.slice(0, 1) };

  it('adds nothing, also after the habit was renamed', () => {
    const account = { ...RUN_RECORDS, habits: [{ ...RUN_HABIT, name: 'Jog' }] };

    expect(planFile(RUN_CSV, account).changes).toEqual([]);
  });

  it('adds no history to a habit whose import finished', () => {
    const plan = planFile(RUN_CSV, partialRecords);

    expect(plan.changes).toEqual([]);
    expect(plan.habits[0].adaptations).toEqual([{ code: 'historyDropped', count: 3 }]);
  });

  it('completes an interrupted import', () => {
    const plan = planFile(RUN_CSV, { ...partialRecords, unfinishedHabitIds: [RUN_HABIT.id] });

    expect(plan.counts).toMatchObject({ habits: 0, checkIns: 2, checkInNotes: 1 });
  });

  it('gives a deleted habit and its history a new id', () => {
    const { habits, checkIns } = getAddedRecords(planFile(RUN_CSV, { deletedIds: [RUN_HABIT.id] }));

    expect(habits[0].id).not.toBe(RUN_HABIT.id);
    expect(checkIns[0]).toMatchObject({ id: `${habits[0].id}:2026-03-01`, habitId: habits[0].id });
  });

  it('recognises a habit that was deleted and imported a second time', () => {
    const deletedIds = [RUN_HABIT.id];
    const records = getAddedRecords(planFile(RUN_CSV, { deletedIds }));

    expect(planFile(RUN_CSV, { ...records, deletedIds }).changes).toEqual([]);
  });
});

describe('a Moonlap export', () => {
  it('replaces no record and restores no deleted one', () => {
    const waterDays = ['2027-01-01', '2027-01-02'].map((date) => buildWaterDay({ date }));
    const account = { waterDays: [{ ...waterDays[0], glasses: 9 }], deletedIds: ['2027-01-02'] };

    expect(planFile(exportRecords({ waterDays }), account)).toMatchObject({
      changes: [],
      adaptations: [{ code: 'existingRecordsKept', count: 2 }],
    });
  });

  it('supersedes its running sprint when the account has one', () => {
    const bytes = exportRecords({ sprints: [buildSprint({ id: buildSprintId(1) })] });

    const plan = planFile(bytes, { sprints: [buildSprint({ id: buildSprintId(2) })] });

    expect(getAddedRecords(plan).sprints).toMatchObject([{ status: 'superseded' }]);
    expect(plan.adaptations).toEqual([{ code: 'sprintSuperseded' }]);
  });

  it('leaves out records whose habit or sprint is not there', () => {
    const bytes = exportRecords({
      checkIns: buildCheckIns(buildHabit(), ['2027-01-01']),
      energyLogs: buildEnergyLogs(buildSprint(), [{ date: '2027-01-01' }]),
    });

    expect(planFile(bytes)).toMatchObject({
      changes: [],
      adaptations: [{ code: 'orphansDropped', count: 2 }],
    });
  });

  it('keeps the position of a habit that returns under a new id', () => {
    const habits = buildHabits(2);
    const habitIds = [habits[1].id, habits[0].id];
    const order = { id: 'habit-order' as const, habitIds, updatedAt: NOW.toISOString() };
    const bytes = exportRecords({ habits, habitOrders: [order] });

    const records = getAddedRecords(planFile(bytes, { deletedIds: [habits[1].id] }));

    expect(records.habitOrders[0].habitIds).toEqual(records.habits.map(({ id }) => id));
  });

  it('pauses a habit that was archived by editing the file', () => {
    const bytes = exportRecords({ habits: [buildHabit({ archived: true, pauseDateRanges: [] })] });

    expect(planFile(bytes).habits[0].habit.pauseDateRanges).toEqual([
      { startDate: TODAY, endDate: null },
    ]);
  });

  it('replaces an updatedAt that lies in the future', () => {
    const waterDay = buildWaterDay({ date: TODAY, updatedAt: '2100-01-01T00:00:00.000Z' });

    const { waterDays } = getAddedRecords(planFile(exportRecords({ waterDays: [waterDay] })));

    expect(waterDays[0].updatedAt).toBe(NOW.toISOString());
  });
});
