import { Router } from 'express';
import { sendFeedback } from '../controllers/feedback.controller.js';
import type { Dependencies } from '../dependencies.js';
import { buildAuthenticate } from '../middleware/authenticate.js';
import { limitByUser } from '../middleware/rateLimit.js';
import { validateBody } from '../middleware/validate.js';
import { feedbackRequestSchema } from '../validators/feedback.validator.js';

export function buildFeedbackRouter(dependencies: Dependencies): Router {
  return Router().post(
    '/feedback',
    buildAuthenticate(dependencies),
    validateBody(feedbackRequestSchema),
    limitByUser(dependencies, 'feedbackByUser'),
    sendFeedback(dependencies),
  );
}
