import { z } from 'zod';
import { parseInput } from '../http';
import { dateSchema } from '../schemas';
import { assertPlausibleToday } from '../serverDates';
import { getNow } from '../state';
import { pushChanges } from '../sync/pushChanges';
import { listRowsAfter } from '../sync/rows';
import { requireSession, type Routes } from './route';

const MAX_PUSH_CHANGE_COUNT = 500;
const PULL_PAGE_SIZE = 2000;

const pullQuerySchema = z.object({ cursor: z.coerce.number().int().min(0).default(0) });
const pushRequestSchema = z.object({
  today: dateSchema,
  changes: z.array(z.unknown()).max(MAX_PUSH_CHANGE_COUNT),
});

export const syncRoutes: Routes = {
  'GET /sync': requireSession(({ query = {} }, account) => {
    const { cursor } = parseInput(pullQuerySchema, query);
    const latestCursor = account.syncVersion;
    const rows = listRowsAfter(account, cursor > latestCursor ? 0 : cursor);
    return {
      changes: rows.slice(0, PULL_PAGE_SIZE).map((row) => row.change),
      cursor: rows[PULL_PAGE_SIZE - 1]?.version ?? latestCursor,
      latestCursor,
    };
  }),

  'PUT /sync': requireSession(({ state, body }, account) => {
    const { today, changes } = parseInput(pushRequestSchema, body);
    const now = getNow(state);
    assertPlausibleToday(today, now);
    const { freeChallengesUntil } = state.config;
    return { results: pushChanges({ account, today, now, freeChallengesUntil }, changes) };
  }),
};
