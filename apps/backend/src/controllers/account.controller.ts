import type { RequestHandler } from 'express';
import type { Dependencies } from '../dependencies.js';
import { getAuthenticatedUser } from '../middleware/authenticate.js';
import { applyPurchase, deleteUser, serialiseUser } from '../services/account.service.js';

export function getAccount({ clock }: Dependencies): RequestHandler {
  return (_request, response) => {
    response.json(serialiseUser(getAuthenticatedUser(response), clock.getNow()));
  };
}

export function deleteAccount(dependencies: Dependencies): RequestHandler {
  return async (_request, response) => {
    await deleteUser(dependencies, getAuthenticatedUser(response));
    response.status(204).end();
  };
}

export function verifyPurchase(dependencies: Dependencies): RequestHandler {
  return async (request, response) => {
    const { receipt } = request.body;
    const user = await applyPurchase(dependencies, getAuthenticatedUser(response), receipt);
    response.json(serialiseUser(user, dependencies.clock.getNow()));
  };
}
