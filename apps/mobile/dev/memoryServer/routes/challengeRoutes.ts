import type { Challenge, Habit } from '@moonlap/api-client';
import {
  addDays,
  canAddChallengeHabit,
  createHabit,
  INPUT_LIMITS,
  isHabitActive,
  listWeekdays,
  type LocalDate,
} from '@moonlap/domain';
import { z } from 'zod';
import { isPremium } from '../accounts';
import { HttpError, parseInput } from '../http';
import { buildIntegerSchema, buildTextSchema, dateSchema, iconSchema } from '../schemas';
import { assertPlausibleToday } from '../serverDates';
import { getNow, type Account, type ServerState, type StoredChallenge } from '../state';
import { listRecords, writeRow } from '../sync/rows';
import { requireSession, type RouteContext, type Routes } from './route';

const PAGE_SIZE = 20;
const CHALLENGE_HABIT_COLOUR = '#6C63FF';

const listQuerySchema = z.object({
  search: buildTextSchema({ min: 0, max: 40 }).default(''),
  cursor: z.coerce.number().int().min(0).default(0),
});
const createRequestSchema = z.object({
  id: z.uuid(),
  title: buildTextSchema(INPUT_LIMITS.challengeTitle),
  icon: iconSchema,
  days: buildIntegerSchema(INPUT_LIMITS.challengeDays),
  shared: z.boolean(),
});
const joinRequestSchema = z.object({ today: dateSchema });

function buildChallenge(stored: StoredChallenge, account: Account): Challenge {
  const { id, title, icon, days, shared, createdAt } = stored;
  const participants = stored.seededParticipantCount + stored.participantIds.size;
  const isOwn = stored.creatorId === account.id;
  return { id, title, icon, days, shared, participants, isOwn, createdAt };
}

function isVisible(challenge: StoredChallenge, account: Account): boolean {
  const isListed = challenge.shared || challenge.creatorId === account.id;
  return isListed && !challenge.reporterIds.has(account.id);
}

function findChallenge(
  { state, id }: RouteContext,
  isAccessible: (challenge: StoredChallenge) => boolean,
): StoredChallenge {
  const challenge = state.challenges.get(id);
  if (!challenge || !isAccessible(challenge)) {
    throw new HttpError('not_found', `No challenge has the id ${id}`);
  }
  return challenge;
}

function addChallengeHabit(
  state: ServerState,
  account: Account,
  challenge: StoredChallenge,
  today: LocalDate,
): Habit {
  const now = getNow(state);
  const plan = { ...state.config, today, isPremium: isPremium(account, now) };
  if (!canAddChallengeHabit(listRecords(account, 'habits'), plan)) {
    throw new HttpError('habit_limit_reached', 'The free plan allows 3 active habits');
  }
  const dailyHabit = createHabit(
    {
      name: challenge.title,
      icon: challenge.icon,
      colour: CHALLENGE_HABIT_COLOUR,
      scheduleType: 'weekdays',
      weekdays: listWeekdays(0),
      intervalDays: 1,
      reminderTime: null,
      sphere: null,
    },
    { id: crypto.randomUUID(), today, now },
  );
  const endDate = addDays(today, challenge.days - 1);
  const habit = { ...dailyHabit, challengeId: challenge.id, endDate, updatedAt: now.toISOString() };
  writeRow(account, { collection: 'habits', record: habit });
  account.joinedHabitIds.add(habit.id);
  return habit;
}

export const challengeRoutes: Routes = {
  'GET /challenges': requireSession(({ state, query = {} }, account) => {
    const { search, cursor } = parseInput(listQuerySchema, query);
    const visible = [...state.challenges.values()]
      .filter((challenge) => isVisible(challenge, account))
      .reverse();
    const matches = visible.filter(({ title }) =>
      title.toLowerCase().includes(search.toLowerCase()),
    );
    const joined = visible.filter(({ participantIds }) => participantIds.has(account.id));
    const endIndex = cursor + PAGE_SIZE;
    return {
      challenges: matches.slice(cursor, endIndex).map((stored) => buildChallenge(stored, account)),
      joined: cursor === 0 ? joined.map((stored) => buildChallenge(stored, account)) : [],
      nextCursor: endIndex < matches.length ? String(endIndex) : null,
    };
  }),

  'POST /challenges': requireSession(({ state, body }, account) => {
    const request = parseInput(createRequestSchema, body);
    const challenge = state.challenges.get(request.id) ?? {
      ...request,
      createdAt: getNow(state).toISOString(),
      creatorId: account.id,
      participantIds: new Set(),
      seededParticipantCount: 0,
      reporterIds: new Set(),
    };
    if (challenge.creatorId !== account.id) {
      throw new HttpError('invalid_request', `id ${request.id} is already in use`);
    }
    state.challenges.set(challenge.id, challenge);
    return buildChallenge(challenge, account);
  }),

  'DELETE /challenges/:id': requireSession((context, account) => {
    const challenge = findChallenge(context, ({ creatorId }) => creatorId === account.id);
    context.state.challenges.delete(challenge.id);
  }),

  'POST /challenges/:id/join': requireSession((context, account) => {
    const { today } = parseInput(joinRequestSchema, context.body);
    assertPlausibleToday(today, getNow(context.state));
    const challenge = findChallenge(context, (stored) => isVisible(stored, account));
    const runningHabit = listRecords(account, 'habits').find(
      (habit) => habit.challengeId === challenge.id && isHabitActive(habit, today),
    );
    const habit = runningHabit ?? addChallengeHabit(context.state, account, challenge, today);
    challenge.participantIds.add(account.id);
    return { challenge: buildChallenge(challenge, account), habit };
  }),

  'POST /challenges/:id/report': requireSession((context, account) => {
    const challenge = findChallenge(
      context,
      ({ shared, creatorId }) => shared || creatorId === account.id,
    );
    if (challenge.creatorId === account.id) {
      throw new HttpError('invalid_request', 'A creator cannot report their own challenge');
    }
    challenge.reporterIds.add(account.id);
  }),
};
