import {
  buildErrorResponse,
  buildSuccessResponse,
  HttpError,
  type MemoryRequest,
  type MemoryResponse,
} from '../http';
import type { ServerState } from '../state';
import { accountRoutes } from './accountRoutes';
import { authRoutes } from './authRoutes';
import { challengeRoutes } from './challengeRoutes';
import { devRoutes } from './devRoutes';
import { foodRoutes } from './foodRoutes';
import { passkeyRoutes } from './passkeyRoutes';
import type { Routes } from './route';
import { syncRoutes } from './syncRoutes';

const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/;

const routes: Routes = {
  'GET /health': () => ({ status: 'ok' }),
  'GET /config': ({ state }) => state.config,
  ...accountRoutes,
  ...authRoutes,
  ...challengeRoutes,
  ...devRoutes,
  ...foodRoutes,
  ...passkeyRoutes,
  ...syncRoutes,
};

/** Returns the key of the request's route, such as `'POST /challenges/:id/join'`. */
export function getRouteKey({ method, path }: MemoryRequest): string {
  return `${method} ${path.replace(UUID_PATTERN, ':id')}`;
}

export function routeRequest(state: ServerState, request: MemoryRequest): MemoryResponse {
  try {
    const handler = routes[getRouteKey(request)];
    if (!handler) {
      throw new HttpError('not_found', `No route matches ${request.method} ${request.path}`);
    }
    const id = UUID_PATTERN.exec(request.path)?.[0] ?? '';
    return buildSuccessResponse(handler({ ...request, state, id }));
  } catch (error) {
    if (error instanceof HttpError) {
      return buildErrorResponse(error);
    }
    throw error;
  }
}
