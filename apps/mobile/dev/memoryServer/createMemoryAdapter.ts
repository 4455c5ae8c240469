import {
  AxiosError,
  CanceledError,
  type AxiosAdapter,
  type InternalAxiosRequestConfig,
} from 'axios';
import type { MemoryServer } from './createMemoryServer';
import { getBearerToken, readScanForm, type MemoryRequest } from './http';

function readBody(data: string | FormData | null | undefined): unknown {
  if (!data) {
    return undefined;
  }
  return typeof data === 'string' ? JSON.parse(data) : readScanForm(data);
}

function buildRequest(config: InternalAxiosRequestConfig): MemoryRequest {
  const params = Object.entries(config.params ?? {}).filter(
    ([, value]) => value !== undefined && value !== null,
  );
  return {
    method: (config.method ?? 'get').toUpperCase(),
    path: config.url ?? '/',
    query: Object.fromEntries(params.map(([name, value]) => [name, String(value)])),
    token: getBearerToken(config.headers.get('Authorization')),
    body: readBody(config.data),
  };
}

function waitForTimeoutOrAbort(config: InternalAxiosRequestConfig): Promise<never> {
  return new Promise((_, reject) => {
    const rejectWithTimeout = (): void =>
      reject(new AxiosError(`timeout of ${config.timeout}ms exceeded`, AxiosError.ECONNABORTED));
    const timer = config.timeout ? setTimeout(rejectWithTimeout, config.timeout) : undefined;
    config.signal?.addEventListener?.('abort', () => {
      clearTimeout(timer);
      reject(new CanceledError());
    });
  });
}

/** Returns an axios adapter that passes requests to `server` in the same process. */
export function createMemoryAdapter(server: MemoryServer): AxiosAdapter {
  return async (config) => {
    const result = server.handleRequest(buildRequest(config));
    if (result === 'hang') {
      return waitForTimeoutOrAbort(config);
    }
    if (result === 'disconnect') {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const { status, headers, body } = result;
    // Serialising keeps the client from sharing objects with the server.
    const data = body === undefined ? '' : JSON.stringify(body);
    const response = { status, statusText: '', headers, data, config };
    if (config.validateStatus && !config.validateStatus(status)) {
      const message = `Request failed with status code ${status}`;
      throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
    }
    return response;
  };
}
