import { Router } from 'express';
import {
  deletePasskey,
  finishPasskeyRegistration,
  listPasskeys,
  startPasskeyRegistration,
} from '../controllers/passkey.controller.js';
import type { Dependencies } from '../dependencies.js';
import { buildAuthenticate } from '../middleware/authenticate.js';
import { limitByUser } from '../middleware/rateLimit.js';
import { validateBody, validateParams } from '../middleware/validate.js';
import { idParamsSchema } from '../validators/common.validator.js';
import { passkeyRegistrationRequestSchema } from '../validators/passkey.validator.js';

export function buildPasskeyRouter(dependencies: Dependencies): Router {
  const router = Router();
  const authenticate = buildAuthenticate(dependencies);

  router.get('/passkeys', authenticate, listPasskeys(dependencies));
  router.post(
    '/passkeys/options',
    authenticate,
    limitByUser(dependencies, 'passkeyRegistrationsByUser'),
    startPasskeyRegistration(dependencies),
  );
  router.post(
    '/passkeys',
    authenticate,
    validateBody(passkeyRegistrationRequestSchema),
    finishPasskeyRegistration(dependencies),
  );
  router.delete(
    '/passkeys/:id',
    authenticate,
    validateParams(idParamsSchema),
    deletePasskey(dependencies),
  );
  return router;
}
