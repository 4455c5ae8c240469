import { Router } from 'express';
import {
  finishPasskeySignIn,
  requestCode,
  signOut,
  startPasskeySignIn,
  verifyCode,
} from '../controllers/auth.controller.js';
import type { Dependencies } from '../dependencies.js';
import { buildAuthenticate } from '../middleware/authenticate.js';
import { limitByIp } from '../middleware/rateLimit.js';
import { validateBody } from '../middleware/validate.js';
import { codeRequestSchema, verifyRequestSchema } from '../validators/auth.validator.js';
import { passkeySignInRequestSchema } from '../validators/passkey.validator.js';

export function buildAuthRouter(dependencies: Dependencies): Router {
  const router = Router();
  const limitSignInAttempts = limitByIp(dependencies, 'signInAttemptsByIp');

  router.post(
    '/auth/code',
    validateBody(codeRequestSchema),
    limitByIp(dependencies, 'codeRequestsByIp'),
    requestCode(dependencies),
  );
  router.post(
    '/auth/verify',
    validateBody(verifyRequestSchema),
    limitSignInAttempts,
    verifyCode(dependencies),
  );
  router.post('/auth/passkey/options', limitSignInAttempts, startPasskeySignIn(dependencies));
  router.post(
    '/auth/passkey/verify',
    validateBody(passkeySignInRequestSchema),
    limitSignInAttempts,
    finishPasskeySignIn(dependencies),
  );
  router.post('/auth/sign-out', buildAuthenticate(dependencies), signOut(dependencies));
  return router;
}
