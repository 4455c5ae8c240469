import { randomUUID } from 'node:crypto';
import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

/** Logs the route's pattern and never the URL or headers, which can hold user text or a token. */
function describeRequest(
  request: Request,
  response: Response,
  { responseTime }: { responseTime: number },
): object {
  return {
    method: request.method,
    route: request.route?.path,
    status: response.statusCode,
    durationMs: responseTime,
  };
}

export function buildRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    genReqId: () => randomUUID(),
    quietReqLogger: true,
    quietResLogger: true,
    customAttributeKeys: { reqId: 'requestId' },
    customSuccessObject: describeRequest,
    customErrorObject: (request, response, _error, values) =>
      describeRequest(request, response, values),
  });
}
