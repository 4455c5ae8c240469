import type { RequestHandler } from 'express';
import type { Dependencies } from '../dependencies.js';
import { getAuthenticatedUser } from '../middleware/authenticate.js';
import { saveFeedback } from '../services/feedback.service.js';

export function sendFeedback(dependencies: Dependencies): RequestHandler {
  return async (request, response) => {
    await saveFeedback(dependencies, getAuthenticatedUser(response), request.body);
    response.status(204).end();
  };
}
