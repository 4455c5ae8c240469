import type { RequestHandler } from 'express';
import type { Dependencies } from '../dependencies.js';
import { HttpError } from '../errors/httpError.js';
import { isPremium } from '../services/premium.service.js';
import { getAuthenticatedUser } from './authenticate.js';

/** Must follow the authenticate middleware. */
export function requirePremium({ clock }: Dependencies): RequestHandler {
  return (_request, response, next) => {
    if (!isPremium(getAuthenticatedUser(response), clock.getNow())) {
      throw new HttpError('premium_required', 'The route needs a premium subscription.');
    }
    next();
  };
}
