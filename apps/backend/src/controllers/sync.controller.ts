import type { RequestHandler } from 'express';
import type { Dependencies } from '../dependencies.js';
import { getAuthenticatedUser } from '../middleware/authenticate.js';
import { parseInput } from '../middleware/validate.js';
import { pullChanges } from '../services/sync/pull.service.js';
import { pushChanges } from '../services/sync/push.service.js';
import { pullQuerySchema } from '../validators/sync.validator.js';

export function getChanges(dependencies: Dependencies): RequestHandler {
  return async (request, response) => {
    const { cursor } = parseInput(pullQuerySchema, request.query, 'query');
    response.json(await pullChanges(dependencies, getAuthenticatedUser(response), cursor));
  };
}

export function putChanges(dependencies: Dependencies): RequestHandler {
  return async (request, response) => {
    response.json(await pushChanges(dependencies, getAuthenticatedUser(response), request.body));
  };
}
