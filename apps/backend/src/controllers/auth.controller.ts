import type { RequestHandler } from 'express';
import type { Dependencies } from '../dependencies.js';
import type { UserEntity } from '../entities/user.entity.js';
import { getAuthentication } from '../middleware/authenticate.js';
import { serialiseUser } from '../services/account.service.js';
import { authenticateWithPasskey, createSignInCeremony } from '../services/passkey.service.js';
import { createSession, revokeSession } from '../services/session.service.js';
import { redeemSignInCode, sendSignInCode } from '../services/signInCode.service.js';
import type { User } from '../validators/account.validator.js';

async function startSession(
  dependencies: Dependencies,
  user: UserEntity,
): Promise<{ token: string; user: User }> {
  const token = await createSession(dependencies, user.id);
  return { token, user: serialiseUser(user, dependencies.clock.getNow()) };
}

export function requestCode(dependencies: Dependencies): RequestHandler {
  return async (request, response) => {
    await sendSignInCode(dependencies, request.body.email);
    response.status(204).end();
  };
}

export function verifyCode(dependencies: Dependencies): RequestHandler {
  return async (request, response) => {
    const user = await redeemSignInCode(dependencies, request.body.email, request.body.code);
    response.json(await startSession(dependencies, user));
  };
}

export function startPasskeySignIn(dependencies: Dependencies): RequestHandler {
  return async (_request, response) => {
    response.json(await createSignInCeremony(dependencies));
  };
}

export function finishPasskeySignIn(dependencies: Dependencies): RequestHandler {
  return async (request, response) => {
    const user = await authenticateWithPasskey(dependencies, request.body);
    response.json(await startSession(dependencies, user));
  };
}

export function signOut(dependencies: Dependencies): RequestHandler {
  return async (_request, response) => {
    await revokeSession(dependencies, getAuthentication(response).token);
    response.status(204).end();
  };
}
