import type { RequestHandler } from 'express';
import type { z } from 'zod';
import { HttpError } from '../errors/httpError.js';

const MAX_REPORTED_ISSUE_COUNT = 3;

/** Returns `value` as parsed by `schema`, or throws `invalid_request` naming the fields. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  value: unknown,
  name: string,
): Output {
  const result = schema.safeParse(value);
  if (result.success) {
    return result.data;
  }
  const descriptions = result.error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map((issue) => `${[name, ...issue.path].join('.')}: ${issue.message}`);
  throw new HttpError('invalid_request', descriptions.join('; '));
}

/** Replaces `request.body` with its parsed value. */
export function validateBody(schema: z.ZodType): RequestHandler {
  return (request, _response, next) => {
    request.body = parseInput(schema, request.body, 'body');
    next();
  };
}

/** Rejects a request whose path parameters do not match `schema`. */
export function validateParams(schema: z.ZodType): RequestHandler {
  return (request, _response, next) => {
    parseInput(schema, request.params, 'params');
    next();
  };
}
