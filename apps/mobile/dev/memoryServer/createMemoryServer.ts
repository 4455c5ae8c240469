import type { ErrorCode } from '@moonlap/api-client';
import type { Clock } from '../../src/services/clock/clock';
import { buildErrorResponse, HttpError, type MemoryRequest, type MemoryResponse } from './http';
import { getRouteKey, routeRequest } from './routes/routeRequest';
import { createServerState, type Mail } from './state';
import { createTestControls, type TestControls } from './testControls';

/** `hang` never responds. `disconnect` closes the connection without a response. */
export type TransportFailure = 'hang' | 'disconnect';
/** `lost_response` applies the request and then disconnects. The others do not apply it. */
export type RequestFailure = ErrorCode | TransportFailure | 'lost_response';

export interface FailureOptions {
  /** The number of requests that fail. Unlimited by default. */
  count?: number;
  retryAfterSeconds?: number;
}

export interface MemoryServer extends TestControls {
  handleRequest(request: MemoryRequest): MemoryResponse | TransportFailure;
  /** Makes requests to `route`, such as `'POST /challenges/:id/join'`, fail. */
  failRequests(route: string, failure: RequestFailure, options?: FailureOptions): void;
  clearFailures(): void;
}

export interface MemoryServerOptions {
  clock: Clock;
  onMail?: (mail: Mail) => void;
}

/** Returns a stand-in for the API with the same routes. It has no rate limits and no quotas. */
export function createMemoryServer({ clock, onMail }: MemoryServerOptions): MemoryServer {
  const state = createServerState(clock, onMail);
  const failuresByRoute = new Map<
    string,
    { failure: RequestFailure; remainingCount: number; retryAfterSeconds?: number }
  >();

  return {
    ...createTestControls(state),

    handleRequest(request) {
      const injected = failuresByRoute.get(getRouteKey(request));
      if (!injected || injected.remainingCount === 0) {
        return routeRequest(state, request);
      }
      injected.remainingCount -= 1;
      const { failure, retryAfterSeconds } = injected;
      if (failure === 'hang' || failure === 'disconnect') {
        return failure;
      }
      if (failure === 'lost_response') {
        routeRequest(state, request);
        return 'disconnect';
      }
      return buildErrorResponse(new HttpError(failure, 'Injected failure', retryAfterSeconds));
    },

    failRequests(route, failure, { count = Infinity, retryAfterSeconds } = {}) {
      failuresByRoute.set(route, { failure, remainingCount: count, retryAfterSeconds });
    },

    clearFailures: () => failuresByRoute.clear(),
  };
}
