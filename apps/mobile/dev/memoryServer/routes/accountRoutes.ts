import { INPUT_LIMITS } from '@moonlap/domain';
import { z } from 'zod';
import { buildUser, revokeSessions, setPremiumUntil } from '../accounts';
import { HttpError, parseInput } from '../http';
import { buildTextSchema } from '../schemas';
import { getNow } from '../state';
import { requireSession, type Routes } from './route';

const RECEIPT_PATTERN = /^fake:(monthly|yearly):(.+)$/;

const purchaseRequestSchema = z.object({ receipt: z.string().trim().min(1) });
const feedbackRequestSchema = z.object({
  id: z.uuid(),
  message: buildTextSchema(INPUT_LIMITS.feedbackMessage),
});

export const accountRoutes: Routes = {
  'GET /account': requireSession(({ state }, account) => buildUser(state, account)),

  'DELETE /account': requireSession(({ state }, account) => {
    revokeSessions(state, account);
    state.accountsByEmail.delete(account.email);
    for (const challenge of state.challenges.values()) {
      challenge.participantIds.delete(account.id);
      if (challenge.creatorId === account.id) {
        state.challenges.delete(challenge.id);
      }
    }
  }),

  'POST /account/purchases': requireSession(({ state, body }, account) => {
    const { receipt } = parseInput(purchaseRequestSchema, body);
    const [, planId, expiry = ''] = RECEIPT_PATTERN.exec(receipt) ?? [];
    if (!planId || Number.isNaN(Date.parse(expiry))) {
      throw new HttpError('invalid_purchase', 'receipt must be "fake:<planId>:<ISO expiry>"');
    }
    const hasLongerGrant =
      account.planId === null && Date.parse(account.premiumUntil ?? '') > Date.parse(expiry);
    if (!hasLongerGrant) {
      setPremiumUntil(account, expiry, getNow(state));
      account.planId = planId;
    }
    return buildUser(state, account);
  }),

  'POST /feedback': requireSession(({ body }, account) => {
    const feedback = parseInput(feedbackRequestSchema, body);
    if (!account.feedback.some(({ id }) => id === feedback.id)) {
      account.feedback.push(feedback);
    }
  }),
};
