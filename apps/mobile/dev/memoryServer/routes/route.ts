import { HttpError, type MemoryRequest } from '../http';
import type { Account, ServerState } from '../state';

export interface RouteContext extends MemoryRequest {
  state: ServerState;
  /** The `:id` segment of the path. */
  id: string;
}

/** Returns the body of a 200 response, or nothing for 204. Throws `HttpError` to refuse. */
export type RouteHandler = (context: RouteContext) => unknown;
/** Handlers by method and path, such as `'POST /challenges/:id/join'`. */
export type Routes = Record<string, RouteHandler>;

export function requireSession(
  handler: (context: RouteContext, account: Account) => unknown,
): RouteHandler {
  return (context) => {
    const account = context.state.accountsByToken.get(context.token ?? '');
    if (!account) {
      throw new HttpError('unauthorized', 'The bearer token is missing or revoked');
    }
    return handler(context, account);
  };
}
