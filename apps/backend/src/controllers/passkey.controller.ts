import type { RequestHandler } from 'express';
import type { Dependencies } from '../dependencies.js';
import type { PasskeyEntity } from '../entities/passkey.entity.js';
import { getAuthenticatedUser } from '../middleware/authenticate.js';
import {
  createRegistrationCeremony,
  findPasskeys,
  registerPasskey,
  removePasskey,
} from '../services/passkey.service.js';

function serialisePasskey({ id, name, createdAt, lastUsedAt }: PasskeyEntity): object {
  return { id, name, createdAt, lastUsedAt };
}

export function listPasskeys(dependencies: Dependencies): RequestHandler {
  return async (_request, response) => {
    const passkeys = await findPasskeys(dependencies, getAuthenticatedUser(response).id);
    response.json({ passkeys: passkeys.map(serialisePasskey) });
  };
}

export function startPasskeyRegistration(dependencies: Dependencies): RequestHandler {
  return async (_request, response) => {
    response.json(await createRegistrationCeremony(dependencies, getAuthenticatedUser(response)));
  };
}

export function finishPasskeyRegistration(dependencies: Dependencies): RequestHandler {
  return async (request, response) => {
    const user = getAuthenticatedUser(response);
    response.json(serialisePasskey(await registerPasskey(dependencies, user.id, request.body)));
  };
}

export function deletePasskey(dependencies: Dependencies): RequestHandler<{ id: string }> {
  return async (request, response) => {
    await removePasskey(dependencies, getAuthenticatedUser(response).id, request.params.id);
    response.status(204).end();
  };
}
