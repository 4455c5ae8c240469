import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Express } from 'express';
import type { Dependencies } from './dependencies.js';
import { StartupError } from './errors/startupError.js';
import { deleteExpiredRows } from './services/cleanup.service.js';

const CLEANUP_INTERVAL_MS = 10 * 60 * 1000;
const SHUTDOWN_TIMEOUT_MS = 25_000;
const IDLE_CHECK_INTERVAL_MS = 50;

/** Longer than a load balancer's usual 60 s, so that the balancer closes an idle socket first. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export interface RunningServer {
  port: number;
  /** Resolves once the requests in flight have been answered. Leaves the dependencies open. */
  stop(): Promise<void>;
}

async function closeGracefully(httpServer: Server): Promise<void> {
  // `close` ends only the keep-alive connections that are idle when it is called.
  const idleTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const deadlineTimer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(httpServer.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}

/** Serves `app`, and deletes expired rows at intervals. */
export async function startServer(
  app: Express,
  dependencies: Dependencies,
  { host, port }: { host: string; port: number },
): Promise<RunningServer> {
  const httpServer = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  try {
    await once(httpServer.listen(port, host), 'listening');
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new StartupError(`Cannot listen on ${host}:${port} (${code}). Change PORT or HOST.`);
  }

  const cleanupTimer = setInterval(() => {
    deleteExpiredRows(dependencies).catch((error: unknown) => {
      dependencies.logger.error({ error }, 'Deleting expired rows failed');
    });
  }, CLEANUP_INTERVAL_MS);

  return {
    port: (httpServer.address() as AddressInfo).port,
    stop() {
      clearInterval(cleanupTimer);
      return closeGracefully(httpServer);
    },
  };
}

/** Resolves at the first SIGTERM or SIGINT. npm repeats a terminal's signal, so later ones are ignored. */
export function waitForShutdownSignal(): Promise<void> {
  return new Promise((resolve) => {
    process.on('SIGTERM', resolve);
    process.on('SIGINT', resolve);
  });
}
