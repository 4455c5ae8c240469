import { Router } from 'express';
import {
  deleteChallenge,
  getChallenges,
  postChallenge,
  postJoin,
  postReport,
} from '../controllers/challenge.controller.js';
import type { Dependencies } from '../dependencies.js';
import { buildAuthenticate } from '../middleware/authenticate.js';
import { limitByUser } from '../middleware/rateLimit.js';
import { validateBody, validateParams } from '../middleware/validate.js';
import {
  createChallengeRequestSchema,
  joinChallengeRequestSchema,
} from '../validators/challenge.validator.js';
import { idParamsSchema } from '../validators/common.validator.js';

export function buildChallengeRouter(dependencies: Dependencies): Router {
  const authenticate = buildAuthenticate(dependencies);
  const validateId = validateParams(idParamsSchema);
  const limitWrites = limitByUser(dependencies, 'challengeWritesByUser');

  return Router()
    .get('/challenges', authenticate, getChallenges(dependencies))
    .post(
      '/challenges',
      authenticate,
      validateBody(createChallengeRequestSchema),
      limitByUser(dependencies, 'challengeCreationsByUser'),
      postChallenge(dependencies),
    )
    .delete('/challenges/:id', authenticate, validateId, deleteChallenge(dependencies))
    .post(
      '/challenges/:id/join',
      authenticate,
      validateId,
      validateBody(joinChallengeRequestSchema),
      limitWrites,
      postJoin(dependencies),
    )
    .post(
      '/challenges/:id/report',
      authenticate,
      validateId,
      limitWrites,
      postReport(dependencies),
    );
}
