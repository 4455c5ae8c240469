import type { RequestHandler } from 'express';
import type { Dependencies } from '../dependencies.js';
import { getAuthenticatedUser } from '../middleware/authenticate.js';
import { parseInput } from '../middleware/validate.js';
import {
  createChallenge,
  reportChallenge,
  withdrawChallenge,
} from '../services/challenge/challenge.service.js';
import { joinChallenge } from '../services/challenge/join.service.js';
import { listChallenges } from '../services/challenge/list.service.js';
import { challengeListQuerySchema } from '../validators/challenge.validator.js';

export function getChallenges(dependencies: Dependencies): RequestHandler {
  return async (request, response) => {
    const query = parseInput(challengeListQuerySchema, request.query, 'query');
    response.json(await listChallenges(dependencies, getAuthenticatedUser(response).id, query));
  };
}

export function postChallenge(dependencies: Dependencies): RequestHandler {
  return async (request, response) => {
    const userId = getAuthenticatedUser(response).id;
    response.json(await createChallenge(dependencies, userId, request.body));
  };
}

export function deleteChallenge(dependencies: Dependencies): RequestHandler<{ id: string }> {
  return async (request, response) => {
    await withdrawChallenge(dependencies, getAuthenticatedUser(response).id, request.params.id);
    response.status(204).end();
  };
}

export function postJoin(dependencies: Dependencies): RequestHandler<{ id: string }> {
  return async (request, response) => {
    const userId = getAuthenticatedUser(response).id;
    const { today } = request.body;
    response.json(
      await joinChallenge(dependencies, { userId, challengeId: request.params.id, today }),
    );
  };
}

export function postReport(dependencies: Dependencies): RequestHandler<{ id: string }> {
  return async (request, response) => {
    await reportChallenge(dependencies, getAuthenticatedUser(response).id, request.params.id);
    response.status(204).end();
  };
}
