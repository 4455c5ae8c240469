import type { ErrorCode } from '@moonlap/api-client';
import { z } from 'zod';

export interface MemoryRequest {
  /** In upper case. */
  method: string;
  path: string;
  query?: Record<string, string>;
  token?: string;
  /** Parsed JSON, or the fields of a multipart form. */
  body?: unknown;
}

export interface MemoryResponse {
  status: number;
  headers: Record<string, string>;
  body?: unknown;
}

const STATUS_BY_CODE: Record<ErrorCode, number> = {
  invalid_request: 400,
  invalid_code: 400,
  invalid_passkey: 400,
  invalid_purchase: 400,
  clock_mismatch: 400,
  unauthorized: 401,
  premium_required: 403,
  habit_limit_reached: 403,
  quota_exceeded: 403,
  not_found: 404,
  payload_too_large: 413,
  no_food_found: 422,
  rate_limited: 429,
  internal_error: 500,
  store_not_connected: 501,
  mail_failed: 502,
  service_unavailable: 503,
  scanner_busy: 503,
};

export class HttpError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}

/** Responds with 204 when `body` is undefined. */
export function buildSuccessResponse(body: unknown): MemoryResponse {
  return body === undefined
    ? { status: 204, headers: {} }
    : { status: 200, headers: { 'content-type': 'application/json' }, body };
}

export function buildErrorResponse({
  code,
  message,
  retryAfterSeconds,
}: HttpError): MemoryResponse {
  const response = buildSuccessResponse({ error: { code, message } });
  if (retryAfterSeconds !== undefined) {
    response.headers['retry-after'] = String(retryAfterSeconds);
  }
  return { ...response, status: STATUS_BY_CODE[code] };
}

export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw new HttpError('invalid_request', z.prettifyError(result.error));
  }
  return result.data;
}

export function getBearerToken(authorizationHeader: unknown): string | undefined {
  return /^Bearer (.+)$/.exec(String(authorizationHeader))?.[1];
}

/** Reads the fields of a scan with `getAll`, which React Native's FormData has as well. */
export function readScanForm(form: { getAll(name: string): unknown[] }): Record<string, unknown> {
  return { photo: form.getAll('photo')[0], text: form.getAll('text')[0] };
}
