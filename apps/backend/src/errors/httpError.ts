import type { ErrorCode } from '../validators/error.validator.js';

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

interface HttpErrorOptions extends ErrorOptions {
  retryAfterSeconds?: number;
}

/** An error whose code and message are sent to the client. The code decides the status. */
export class HttpError extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ErrorCode, message: string, options: HttpErrorOptions = {}) {
    super(message, options);
    this.code = code;
    this.status = STATUS_BY_CODE[code];
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}

export function buildDeletedAccountError(): HttpError {
  return new HttpError('unauthorized', 'The account no longer exists.');
}
