import { AxiosError, isAxiosError, isCancel } from 'axios';
import type { ErrorCode, ErrorResponse } from './schema';

/** `invalid_response` is a response that is not the API's JSON, such as a captive portal's page. */
export type ApiErrorCode =
  ErrorCode | 'network_error' | 'timeout' | 'cancelled' | 'invalid_response';

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly status?: number,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Converts a failure of axios to an `ApiError`, and returns any other error unchanged. */
export function convertRequestError(error: unknown): unknown {
  if (isCancel(error)) {
    return new ApiError('cancelled', 'The request was aborted');
  }
  if (!isAxiosError<Partial<ErrorResponse> | undefined>(error)) {
    return error;
  }
  if (!error.response) {
    const isTimeout = error.code === AxiosError.ECONNABORTED || error.code === AxiosError.ETIMEDOUT;
    return new ApiError(isTimeout ? 'timeout' : 'network_error', error.message);
  }
  const { status, data, headers } = error.response;
  return new ApiError(
    data?.error?.code ?? 'invalid_response',
    data?.error?.message ?? `Received status ${status} without an error body`,
    status,
    Number(headers['retry-after']) || undefined,
  );
}
