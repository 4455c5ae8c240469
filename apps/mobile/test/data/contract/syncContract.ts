import { describe, expect, it } from 'vitest';
import {
  buildChangeOfEveryCollection,
  buildCheckInChange,
  buildHabitChange,
  buildTombstone,
  editChange,
} from './changeBuilders';
import { addMinutes, NOW, type ContractContext } from './contractContext';

export function describeSyncContract(context: ContractContext): void {
  describe('pull', () => {
    it('returns a record of every collection as it was pushed', async () => {
      const user = await context.createUser();
      const changes = buildChangeOfEveryCollection();

      expect(await user.push([...changes].reverse())).toEqual([]);
      expect(await user.pull()).toEqual(changes);
    });

    it('returns only the changes after the cursor', async () => {
      const user = await context.createUser();
      await user.push([buildHabitChange()]);
      const { cursor } = await user.api.pullChanges(0);
      const laterHabit = buildHabitChange();
      await user.push([laterHabit]);

      const page = await user.api.pullChanges(cursor);

      expect(page.changes).toEqual([laterHabit]);
      expect(page.cursor).toBe(page.latestCursor);
    });

    it('starts again when the cursor is ahead of the server', async () => {
      const user = await context.createUser();
      const habit = buildHabitChange();
      await user.push([habit]);

      expect((await user.api.pullChanges(1000)).changes).toEqual([habit]);
    });

    it("returns none of another account's records", async () => {
      await (await context.createUser()).push([buildHabitChange()]);

      expect(await (await context.createUser()).pull()).toEqual([]);
    });
  });

  describe('push', () => {
    it('scenario 15: stores a retried batch once', async () => {
      const user = await context.createUser();
      const habit = buildHabitChange();
      await user.push([habit]);

      expect(await user.push([habit])).toEqual([]);
      expect(await user.pull()).toEqual([habit]);
    });

    it.each([
      ['an earlier stamp', addMinutes(NOW, -1)],
      ['the same stamp', NOW],
    ])('keeps the stored record against an edit with %s', async (_, updatedAt) => {
      const user = await context.createUser();
      const habit = buildHabitChange();
      await user.push([habit]);

      const results = await user.push([editChange(habit, { name: 'Run', updatedAt })]);

      expect(results).toEqual([{ index: 0, outcome: 'stale', stored: habit }]);
    });

    it('stores the latest of two edits in one batch', async () => {
      const user = await context.createUser();
      const habit = buildHabitChange();
      const edit = editChange(habit, { name: 'Run' });

      expect(await user.push([edit, habit])).toEqual([
        { index: 1, outcome: 'stale', stored: edit },
      ]);
    });

    it('applies two edits of one record in their order', async () => {
      const user = await context.createUser();
      const habit = buildHabitChange();
      const edit = editChange(habit, { name: 'Run' });

      expect(await user.push([habit, edit])).toEqual([]);
      expect(await user.pull()).toEqual([edit]);
    });

    it('rejects an invalid change alone', async () => {
      const user = await context.createUser();
      const habit = buildHabitChange();

      const results = await user.push([buildHabitChange({ name: '' }), habit]);

      expect(results).toEqual([{ index: 0, outcome: 'rejected', code: 'invalid_change' }]);
      expect(await user.pull()).toEqual([habit]);
    });

    it('trims text and returns the stored record without a code', async () => {
      const user = await context.createUser();
      const habit = buildHabitChange({ name: ' Read ' });

      const stored = editChange(habit, { name: 'Read', updatedAt: NOW });
      expect(await user.push([habit])).toEqual([{ index: 0, outcome: 'adjusted', stored }]);
    });

    it('replaces a stamp that is days ahead', async () => {
      const user = await context.createUser();

      const results = await user.push([
        buildHabitChange({ updatedAt: '2030-01-01T00:00:00.000Z' }),
      ]);

      const updatedAt = expect.stringMatching(/^2027-01-13T12/);
      expect(results).toMatchObject([{ outcome: 'adjusted', stored: { record: { updatedAt } } }]);
    });

    it('rejects a check-in whose habit it has never seen', async () => {
      const user = await context.createUser();

      expect(await user.push([buildCheckInChange(buildHabitChange())])).toEqual([
        { index: 0, outcome: 'rejected', code: 'parent_missing' },
      ]);
    });

    it('rejects a batch whose today is two days off', async () => {
      const user = await context.createUser();

      await expect(user.push([buildHabitChange()], '2027-01-15')).rejects.toMatchObject({
        code: 'clock_mismatch',
        status: 400,
      });
    });

    it('rejects a batch of more than 500 changes', async () => {
      const user = await context.createUser();

      await expect(user.push(Array(501).fill(buildHabitChange()))).rejects.toMatchObject({
        code: 'invalid_request',
      });
    });
  });

  describe('deletion', () => {
    it('stores a check-in again after its undo', async () => {
      const user = await context.createUser();
      const habit = buildHabitChange();
      const checkIn = buildCheckInChange(habit);
      const secondCheckIn = editChange(checkIn, { updatedAt: addMinutes(NOW, 2) });
      await user.push([habit, checkIn]);
      await user.push([buildTombstone(checkIn)]);

      await user.push([secondCheckIn]);

      expect(await user.pull()).toEqual([habit, secondCheckIn]);
    });

    it('leaves only the tombstone of a habit, whatever its stamp', async () => {
      const user = await context.createUser();
      const habit = buildHabitChange();
      const tombstone = buildTombstone(habit, addMinutes(NOW, -60));
      await user.push([habit, buildCheckInChange(habit)]);

      expect(await user.push([tombstone])).toEqual([]);
      expect(await user.pull()).toEqual([tombstone]);
    });

    it('rejects later edits and check-ins of a deleted habit', async () => {
      const user = await context.createUser();
      const habit = buildHabitChange();
      const tombstone = buildTombstone(habit);
      await user.push([tombstone]);

      const edit = editChange(habit, { updatedAt: addMinutes(NOW, 5) });
      expect(await user.push([edit, buildCheckInChange(habit)])).toEqual([
        { index: 0, outcome: 'rejected', code: 'habit_deleted', stored: tombstone },
        { index: 1, outcome: 'rejected', code: 'habit_deleted' },
      ]);
    });
  });
}
