import { randomUUID } from 'node:crypto';
import type { Dependencies } from '../../dependencies.js';
import { ChallengeParticipantEntity } from '../../entities/challengeParticipant.entity.js';
import { HabitEntity } from '../../entities/synced/habit.entity.js';
import { HttpError } from '../../errors/httpError.js';
import type { Challenge, JoinChallengeResponse } from '../../validators/challenge.validator.js';
import type { Habit } from '../../validators/habit.validator.js';
import { collectionsByName } from '../sync/collections.js';
import { addDays } from '../sync/dates.js';
import {
  areChallengesFree,
  findLimitedHabits,
  FREE_HABIT_LIMIT,
  isHabitActive,
  isHabitLimitReached,
} from '../sync/habitLimit.js';
import { countAdmissibleRows, findRows, saveRows } from '../sync/rowRepository.js';
import { runSyncTransaction } from '../sync/syncTransaction.js';
import type { SyncContext } from '../sync/types.js';
import { lockVisibleChallenge } from './challengeQuery.js';

const CHALLENGE_HABIT_COLOUR = '#6C63FF';
const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const { habits: habitCollection } = collectionsByName;

function buildChallengeHabit({ now, today }: SyncContext, challenge: Challenge): Habit {
  return {
    id: randomUUID(),
    name: challenge.title,
    icon: challenge.icon,
    colour: CHALLENGE_HABIT_COLOUR,
    scheduleType: 'weekdays',
    weekdays: ALL_WEEKDAYS,
    intervalDays: 1,
    startDate: today,
    endDate: addDays(today, challenge.days - 1),
    previousSchedules: [],
    pauseDateRanges: [],
    reminderTime: null,
    sphere: null,
    challengeId: challenge.id,
    archived: false,
    importedThroughDate: null,
    createdAt: now,
    updatedAt: now,
  };
}

async function findRunningHabit(
  context: SyncContext,
  challengeId: string,
): Promise<Habit | undefined> {
  const entities = await context.manager.find(HabitEntity, {
    select: { id: true },
    where: { userId: context.account.id, challengeId },
  });
  const ids = entities.map(({ id }) => id);
  const { rows } = await findRows(context, habitCollection, ids);
  return rows
    .map(({ record }) => record as Habit)
    .find((habit) => isHabitActive(habit, context.today));
}

async function assertHabitAllowed(context: SyncContext): Promise<void> {
  const isExempt = areChallengesFree(context, context.today);
  if (!isExempt && isHabitLimitReached(context, await findLimitedHabits(context))) {
    throw new HttpError(
      'habit_limit_reached',
      `A free account can have at most ${FREE_HABIT_LIMIT} active habits.`,
    );
  }
  if ((await countAdmissibleRows(context, habitCollection, 1)) < 1) {
    throw new HttpError(
      'quota_exceeded',
      `An account can have at most ${habitCollection.quota} habits.`,
    );
  }
}

async function createChallengeHabit(context: SyncContext, challenge: Challenge): Promise<Habit> {
  await assertHabitAllowed(context);
  const habit = buildChallengeHabit(context, challenge);
  const { id, updatedAt } = habit;
  await saveRows(context, habitCollection, [
    { id, updatedAt, record: habit, sentUpdatedAt: null, adjustmentCode: null },
  ]);
  const userId = context.account.id;
  await context.manager.update(HabitEntity, { userId, id }, { isCreatedByJoin: true });
  return habit;
}

/** Makes the user a participant, and returns their running habit, which it creates if need be. */
export function joinChallenge(
  dependencies: Dependencies,
  { userId, challengeId, today }: { userId: string; challengeId: string; today: string },
): Promise<JoinChallengeResponse> {
  return runSyncTransaction(dependencies, { userId, today }, async (context) => {
    const { manager, now } = context;
    const challenge = await lockVisibleChallenge(manager, userId, challengeId);
    const habit =
      (await findRunningHabit(context, challengeId)) ??
      (await createChallengeHabit(context, challenge));

    if (await manager.existsBy(ChallengeParticipantEntity, { challengeId, userId })) {
      return { challenge, habit };
    }
    await manager.insert(ChallengeParticipantEntity, { challengeId, userId, createdAt: now });
    return { challenge: { ...challenge, participants: challenge.participants + 1 }, habit };
  });
}
