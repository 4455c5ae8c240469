import { randomUUID } from 'node:crypto';
import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route's pattern and never the URL or headers, which can hold user text or a token. */
export function buildRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startMs = performance.now();
    const requestId = randomUUID();
    response.locals.requestId = requestId;
    response.on('close', () => {
      const fields = {
        requestId,
        method: request.method,
        route: request.route?.path,
        status: response.statusCode,
        durationMs: Math.round(performance.now() - startMs),
      };
      logger.info(fields, response.writableEnded ? 'Request completed' : 'Request aborted');
    });
    next();
  };
}
