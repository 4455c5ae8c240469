import type { ErrorRequestHandler, RequestHandler } from 'express';
import type { Logger } from 'pino';
import { isTransientDatabaseError, isDeletedUserError } from '../errors/databaseErrors.js';
import { buildDeletedAccountError, HttpError } from '../errors/httpError.js';

const DATABASE_RETRY_AFTER_SECONDS = 2;

/** Express and its body parser mark the errors that a request causes with a 4xx `status`. */
function getClientErrorStatus(error: unknown): number | null {
  const status = error instanceof Error && 'status' in error ? Number(error.status) : NaN;
  return status >= 400 && status < 500 ? status : null;
}

function convertToHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) {
    return error;
  }
  const clientErrorStatus = getClientErrorStatus(error);
  if (clientErrorStatus === 413) {
    return new HttpError('payload_too_large', 'The request body exceeds the size limit.');
  }
  if (clientErrorStatus !== null) {
    return new HttpError('invalid_request', 'The URL is malformed or the body is not UTF-8 JSON.');
  }
  if (isDeletedUserError(error)) {
    return buildDeletedAccountError();
  }
  if (isTransientDatabaseError(error)) {
    return new HttpError('service_unavailable', 'The database is temporarily unavailable.', {
      retryAfterSeconds: DATABASE_RETRY_AFTER_SECONDS,
    });
  }
  return new HttpError('internal_error', 'The server failed to handle the request.');
}

export const rejectUnknownRoute: RequestHandler = () => {
  throw new HttpError('not_found', 'No route matches the method and path.');
};

export function buildErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const { status, code, message, retryAfterSeconds } = convertToHttpError(error);
    if (status >= 500) {
      logger.error({ error, requestId: response.locals.requestId }, 'Request failed');
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (retryAfterSeconds !== undefined) {
      response.set('Retry-After', String(retryAfterSeconds));
    }
    if (code === 'unauthorized') {
      response.set('WWW-Authenticate', 'Bearer');
    }
    response.status(status).json({ error: { code, message } });
  };
}
