import { describe, expect, it } from 'vitest';
import {
  buildCheckInChange,
  buildHabitChange,
  buildHabitChanges,
  buildSprintChange,
  editChange,
} from './changeBuilders';
import { addMinutes, NOW, TODAY, type ContractContext } from './contractContext';

const ARCHIVED_FIELDS = { archived: true, pauseDateRanges: [{ startDate: TODAY, endDate: null }] };
const AFTER_LAPSE = addMinutes(NOW, 60);

export function describeSyncRulesContract(context: ContractContext): void {
  async function createLapsedUserWithFourHabits() {
    const user = await context.createUser('premium');
    const fourthHabit = buildHabitChange();
    await user.push([...buildHabitChanges(3), fourthHabit]);
    await context.setPremium(user.email, addMinutes(NOW, 30));
    await context.setClock(AFTER_LAPSE);
    return { user, fourthHabit };
  }

  describe('the habit limit', () => {
    it("archives a free account's fourth habit, and says so again on a retry", async () => {
      const user = await context.createUser();
      const fourthHabit = buildHabitChange();
      const changes = [fourthHabit, ...buildHabitChanges(3)];

      const updatedAt = '2027-01-13T12:00:00.001Z';
      const stored = editChange(fourthHabit, { ...ARCHIVED_FIELDS, updatedAt });
      const expected = [{ index: 0, outcome: 'adjusted', code: 'habit_archived_by_limit', stored }];
      expect(await user.push(changes)).toEqual(expected);
      expect(await user.push(changes)).toEqual(expected);
    });

    it('does not apply to premium', async () => {
      const user = await context.createUser('premium');

      expect(await user.push(buildHabitChanges(5))).toEqual([]);
    });

    it('scenario 20: accepts an archive and a new habit in one batch', async () => {
      const user = await context.createUser();
      const habit = buildHabitChange();
      await user.push([...buildHabitChanges(2), habit]);

      expect(await user.push([buildHabitChange(), editChange(habit, ARCHIVED_FIELDS)])).toEqual([]);
    });

    it('rejects edits and check-ins of the fourth habit after a lapse', async () => {
      const { user, fourthHabit } = await createLapsedUserWithFourHabits();

      const results = await user.push([
        editChange(fourthHabit, { name: 'Run', updatedAt: AFTER_LAPSE }),
        buildCheckInChange(fourthHabit, { createdAt: AFTER_LAPSE, updatedAt: AFTER_LAPSE }),
      ]);

      expect(results).toEqual([
        { index: 0, outcome: 'rejected', code: 'habit_read_only', stored: fourthHabit },
        { index: 1, outcome: 'rejected', code: 'habit_read_only' },
      ]);
    });

    it('accepts a check-in that was made before the lapse', async () => {
      const { user, fourthHabit } = await createLapsedUserWithFourHabits();

      expect(await user.push([buildCheckInChange(fourthHabit)])).toEqual([]);
    });

    it('lets a read-only habit be archived', async () => {
      const { user, fourthHabit } = await createLapsedUserWithFourHabits();

      const archive = editChange(fourthHabit, { ...ARCHIVED_FIELDS, updatedAt: AFTER_LAPSE });
      expect(await user.push([archive])).toEqual([]);
    });
  });

  describe('check-in dates', () => {
    it.each([
      { plan: 'premium', date: '2027-01-15', code: 'future_date' },
      { plan: 'free', date: '2027-01-12', code: 'backdating_requires_premium' },
      { plan: 'premium', date: '2026-12-13', code: 'backdating_too_old' },
    ] as const)('rejects $date on the $plan plan with $code', async ({ plan, date, code }) => {
      const user = await context.createUser(plan);
      const habit = buildHabitChange();

      const results = await user.push([habit, buildCheckInChange(habit, { date })]);

      expect(results).toEqual([{ index: 1, outcome: 'rejected', code }]);
    });

    it('accepts a premium check-in 30 days back and marks it as backdated', async () => {
      const user = await context.createUser('premium');
      const habit = buildHabitChange();

      const results = await user.push([habit, buildCheckInChange(habit, { date: '2026-12-14' })]);

      expect(results).toMatchObject([
        { index: 1, outcome: 'adjusted', stored: { record: { backdated: true } } },
      ]);
    });

    it('judges a check-in by when it was made, not by when it arrives', async () => {
      const user = await context.createUser();
      const habit = buildHabitChange();
      const fields = { date: '2027-01-10', createdAt: '2027-01-10T18:00:00.000Z' };

      expect(await user.push([habit, buildCheckInChange(habit, fields)])).toEqual([]);
    });

    it('accepts imported history on the free plan', async () => {
      const user = await context.createUser();
      const habit = buildHabitChange({ importedThroughDate: '2026-12-31' });

      const checkIn = buildCheckInChange(habit, { date: '2026-11-05' });
      expect(await user.push([habit, checkIn])).toEqual([]);
    });

    it('replaces a future importedThroughDate with today', async () => {
      const user = await context.createUser();

      const results = await user.push([buildHabitChange({ importedThroughDate: '2030-01-01' })]);

      expect(results).toMatchObject([{ stored: { record: { importedThroughDate: TODAY } } }]);
    });

    it('keeps importedThroughDate as the import set it', async () => {
      const user = await context.createUser();
      const habit = buildHabitChange();
      await user.push([habit]);

      const results = await user.push([editChange(habit, { importedThroughDate: TODAY })]);

      expect(results).toMatchObject([{ stored: { record: { importedThroughDate: null } } }]);
    });
  });

  describe('sprints', () => {
    it('stores a second running sprint as superseded', async () => {
      const user = await context.createUser();
      await user.push([buildSprintChange()]);

      expect(await user.push([buildSprintChange()])).toMatchObject([
        { code: 'sprint_superseded', stored: { record: { status: 'superseded' } } },
      ]);
    });

    it('scenario 20: accepts a finished sprint and the next in one batch', async () => {
      const user = await context.createUser();
      const sprint = buildSprintChange();
      await user.push([sprint]);

      const finish = editChange(sprint, { status: 'completed', endedAt: NOW });
      expect(await user.push([buildSprintChange(), finish])).toEqual([]);
    });
  });
}
