import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import { buffer } from 'node:stream/consumers';
import type { MemoryServer } from './createMemoryServer';
import {
  buildErrorResponse,
  getBearerToken,
  HttpError,
  readScanForm,
  type MemoryResponse,
} from './http';

const CORS_HEADERS = {
  'access-control-allow-origin': '*',
  'access-control-allow-methods': 'GET, POST, PUT, DELETE',
  'access-control-allow-headers': 'authorization, content-type',
  'access-control-expose-headers': 'retry-after',
};

async function readBody(request: IncomingMessage): Promise<unknown> {
  const bytes = new Uint8Array(await buffer(request));
  if (bytes.length === 0) {
    return undefined;
  }
  const contentType = request.headers['content-type'] ?? '';
  const body = new Response(bytes, { headers: { 'content-type': contentType } });
  try {
    return contentType.startsWith('multipart/')
      ? readScanForm(await body.formData())
      : await body.json();
  } catch {
    throw new HttpError('invalid_request', `The body is not valid ${contentType}`);
  }
}

function sendResponse(response: ServerResponse, { status, headers, body }: MemoryResponse): void {
  response.writeHead(status, { ...CORS_HEADERS, ...headers }).end(JSON.stringify(body));
}

/** Returns an HTTP server, not yet listening, that passes requests to `server`. */
export function createHttpServer(server: MemoryServer): Server {
  return createServer(async (request, response) => {
    if (request.method === 'OPTIONS') {
      sendResponse(response, { status: 204, headers: {} });
      return;
    }
    try {
      const url = new URL(request.url ?? '/', 'http://localhost');
      const result = server.handleRequest({
        method: request.method ?? 'GET',
        path: url.pathname,
        query: Object.fromEntries(url.searchParams),
        token: getBearerToken(request.headers.authorization),
        body: await readBody(request),
      });
      if (result === 'disconnect') {
        response.destroy();
      } else if (result !== 'hang') {
        sendResponse(response, result);
      }
    } catch (error) {
      const httpError =
        error instanceof HttpError ? error : new HttpError('internal_error', String(error));
      sendResponse(response, buildErrorResponse(httpError));
    }
  });
}
