import type { RequestHandler, Response } from 'express';
import type { Dependencies } from '../dependencies.js';
import type { UserEntity } from '../entities/user.entity.js';
import { HttpError } from '../errors/httpError.js';
import { findSessionUser } from '../services/session.service.js';

export interface Authentication {
  token: string;
  user: UserEntity;
}

const BEARER_PATTERN = /^Bearer ([\w-]{43})$/i;

/** Requires a live session token. Costs one SQL statement. */
export function buildAuthenticate(dependencies: Dependencies): RequestHandler {
  return async (request, response, next) => {
    const token = request.headers.authorization?.match(BEARER_PATTERN)?.[1];
    const user = token && (await findSessionUser(dependencies, token));
    if (!user) {
      throw new HttpError('unauthorized', 'The session token is missing, expired or revoked.');
    }
    response.locals.authentication = { token, user } satisfies Authentication;
    next();
  };
}

export function getAuthentication(response: Response): Authentication {
  const authentication: Authentication | undefined = response.locals.authentication;
  if (!authentication) {
    throw new Error('The route lacks the authenticate middleware.');
  }
  return authentication;
}

export function getAuthenticatedUser(response: Response): UserEntity {
  return getAuthentication(response).user;
}
