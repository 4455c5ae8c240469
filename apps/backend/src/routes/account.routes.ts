import { Router } from 'express';
import { deleteAccount, getAccount, verifyPurchase } from '../controllers/account.controller.js';
import type { Dependencies } from '../dependencies.js';
import { buildAuthenticate } from '../middleware/authenticate.js';
import { limitByUser } from '../middleware/rateLimit.js';
import { validateBody } from '../middleware/validate.js';
import { purchaseRequestSchema } from '../validators/account.validator.js';

export function buildAccountRouter(dependencies: Dependencies): Router {
  const router = Router();
  const authenticate = buildAuthenticate(dependencies);

  router.get('/account', authenticate, getAccount(dependencies));
  router.delete('/account', authenticate, deleteAccount(dependencies));
  router.post(
    '/account/purchases',
    authenticate,
    validateBody(purchaseRequestSchema),
    limitByUser(dependencies, 'purchasesByUser'),
    verifyPurchase(dependencies),
  );
  return router;
}
