import compression from 'compression';
import { Router } from 'express';
import { getChanges, putChanges } from '../controllers/sync.controller.js';
import type { Dependencies } from '../dependencies.js';
import { buildAuthenticate } from '../middleware/authenticate.js';
import { validateBody } from '../middleware/validate.js';
import { pushEnvelopeSchema } from '../validators/sync.validator.js';

export function buildSyncRouter(dependencies: Dependencies): Router {
  const authenticate = buildAuthenticate(dependencies);
  return Router()
    .get('/sync', authenticate, compression(), getChanges(dependencies))
    .put('/sync', authenticate, validateBody(pushEnvelopeSchema), putChanges(dependencies));
}
