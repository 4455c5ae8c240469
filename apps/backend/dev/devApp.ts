import cors from 'cors';
import express, { Router, type Express } from 'express';
import { z } from 'zod';
import { buildExpressApp } from '../src/app.js';
import type { Dependencies } from '../src/dependencies.js';
import { HttpError } from '../src/errors/httpError.js';
import { buildErrorHandler } from '../src/middleware/errorHandler.js';
import { parseInput } from '../src/middleware/validate.js';
import { serialiseUser } from '../src/services/account.service.js';
import { setSubscription } from '../src/services/premium.service.js';
import { findOrCreateUser } from '../src/services/user.service.js';
import { emailSchema } from '../src/validators/auth.validator.js';
import type { AdjustableClock } from './adjustableClock.js';
import type { ReceivedMail } from './localSmtpServer.js';

export interface DevDependencies extends Dependencies {
  clock: AdjustableClock;
  newestMailByAddress: ReadonlyMap<string, ReceivedMail>;
}

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

const instantSchema = z.iso.datetime({ offset: true }).transform((text) => new Date(text));
const mailQuerySchema = z.object({ to: emailSchema });
const clockRequestSchema = z.object({ now: instantSchema.nullable() });
const premiumRequestSchema = z.object({
  email: emailSchema,
  premiumUntil: instantSchema.nullable(),
});

function buildDevRouter({ clock, dataSource, newestMailByAddress }: DevDependencies): Router {
  const router = Router().use(express.json());

  router.get('/mail', (request, response) => {
    const mail = newestMailByAddress.get(parseInput(mailQuerySchema, request.query, 'query').to);
    if (!mail) {
      throw new HttpError('not_found', 'No mail has been sent to this address.');
    }
    response.json({ subject: mail.subject, text: mail.text });
  });

  router.put('/clock', (request, response) => {
    clock.setNow(parseInput(clockRequestSchema, request.body, 'body').now);
    response.status(204).end();
  });

  router.put('/premium', async (request, response) => {
    const { email, premiumUntil } = parseInput(premiumRequestSchema, request.body, 'body');
    const now = clock.getNow();
    const { id } = await findOrCreateUser(dataSource.manager, email, now);
    const user = await setSubscription(dataSource, id, { premiumUntil, planId: null }, now);
    response.json(serialiseUser(user, now));
  });

  return router;
}

/** Wraps the production app with the /dev routes, and with CORS for the browser preview. */
export function buildDevApp(dependencies: DevDependencies): Express {
  const app = express();
  app.use(cors({ origin: LOOPBACK_ORIGIN_PATTERN, exposedHeaders: ['Retry-After'], maxAge: 600 }));
  app.use('/dev', buildDevRouter(dependencies), buildErrorHandler(dependencies.logger));
  app.use(buildExpressApp(dependencies));
  return app;
}
