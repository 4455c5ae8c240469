import { z } from 'zod';
import { createSession, findOrCreateAccount } from '../accounts';
import { HttpError, parseInput } from '../http';
import { emailSchema } from '../schemas';
import { getNow } from '../state';
import { requireSession, type Routes } from './route';

const CODE_LIFETIME_MS = 10 * 60_000;
const MAX_FAILURE_COUNT = 5;

const codeRequestSchema = z.object({ email: emailSchema });
const verifyRequestSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .trim()
    .regex(/^\d{6}$/),
});

export const authRoutes: Routes = {
  'POST /auth/code': ({ state, body }) => {
    const { email } = parseInput(codeRequestSchema, body);
    const code = String(Math.floor(Math.random() * 1_000_000)).padStart(6, '0');
    const expiresAtMs = getNow(state).getTime() + CODE_LIFETIME_MS;
    state.codesByEmail.set(email, { code, expiresAtMs, failureCount: 0 });
    const mail = {
      to: email,
      subject: `${code} is your Moonlap code`,
      text: `Your sign-in code is ${code}. It works once and expires in 10 minutes.`,
    };
    state.newestMailByEmail.set(email, mail);
    state.onMail?.(mail);
  },

  'POST /auth/verify': ({ state, body }) => {
    const { email, code } = parseInput(verifyRequestSchema, body);
    const issued = state.codesByEmail.get(email);
    const isUsable =
      issued &&
      issued.failureCount < MAX_FAILURE_COUNT &&
      getNow(state).getTime() < issued.expiresAtMs;
    if (isUsable && issued.code === code) {
      state.codesByEmail.delete(email);
      return createSession(state, findOrCreateAccount(state, email));
    }
    if (issued) {
      issued.failureCount += 1;
    }
    throw new HttpError('invalid_code', 'code is wrong, expired or already used');
  },

  'POST /auth/sign-out': requireSession(({ state, token = '' }) => {
    state.accountsByToken.delete(token);
  }),
};
