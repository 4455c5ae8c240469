import { z } from 'zod';
import { buildUser, findOrCreateAccount, setPremiumUntil } from '../accounts';
import { HttpError, parseInput } from '../http';
import { emailSchema } from '../schemas';
import { getNow } from '../state';
import type { Routes } from './route';

const instantSchema = z.iso.datetime({ offset: true }).nullable();
const mailQuerySchema = z.object({ to: emailSchema });
const clockRequestSchema = z.object({ now: instantSchema });
const premiumRequestSchema = z.object({ email: emailSchema, premiumUntil: instantSchema });

export const devRoutes: Routes = {
  'GET /dev/mail': ({ state, query }) => {
    const { to } = parseInput(mailQuerySchema, query);
    const mail = state.newestMailByEmail.get(to);
    if (!mail) {
      throw new HttpError('not_found', `No mail has been sent to ${to}`);
    }
    return { subject: mail.subject, text: mail.text };
  },

  'PUT /dev/clock': ({ state, body }) => {
    const { now } = parseInput(clockRequestSchema, body);
    state.clockOffsetMs = now === null ? 0 : Date.parse(now) - state.clock.getNow().getTime();
  },

  'PUT /dev/premium': ({ state, body }) => {
    const { email, premiumUntil } = parseInput(premiumRequestSchema, body);
    const account = findOrCreateAccount(state, email);
    setPremiumUntil(account, premiumUntil, getNow(state));
    return buildUser(state, account);
  },
};
