/** Starts a server and the app, and stops both when one ends. `--memory` needs no database. */
import concurrently from 'concurrently';
import { once } from 'node:events';
import { connect } from 'node:net';
import { exitWithError, EXPO_ENVIRONMENT, requireBackendPackages, ROOT_DIRECTORY } from './project';

const DATABASE_URL = process.env.DATABASE_URL || 'postgresql://postgres@localhost:5432/moonlap';
const DEFAULT_DATABASE_PORT = '5432';
const CONNECT_TIMEOUT_MS = 3000;

const BACKEND_COMMAND = 'npm run dev --silent --prefix apps/backend';
const MEMORY_SERVER_COMMAND = 'tsx apps/mobile/dev/memoryServer/main.ts';
const APP_COMMAND = 'npm run dev --silent -w @moonlap/mobile';

async function isListening(host: string, port: number): Promise<boolean> {
  const socket = connect(port, host);
  try {
    await once(socket, 'connect', { signal: AbortSignal.timeout(CONNECT_TIMEOUT_MS) });
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/** Fails before Expo starts, whose output would bury the backend's own error. */
async function requireDatabase(): Promise<void> {
  if (!URL.canParse(DATABASE_URL)) {
    exitWithError('DATABASE_URL must have the form postgresql://USER@HOST:PORT/DATABASE.');
  }
  const url = new URL(DATABASE_URL);
  const isUnixSocket = !url.hostname || url.searchParams.has('host');
  if (isUnixSocket) return;

  const port = url.port || DEFAULT_DATABASE_PORT;
  const host = url.hostname.replace(/^\[|\]$/g, '');
  if (!(await isListening(host, Number(port)))) {
    exitWithError(
      `PostgreSQL is not reachable at ${url.hostname}:${port}. Start it, set DATABASE_URL, or run \`npm run dev:memory\`.`,
    );
  }
}

async function startDevelopment(usesMemoryServer: boolean): Promise<void> {
  if (!usesMemoryServer) {
    requireBackendPackages();
    await requireDatabase();
  }
  const { result } = concurrently(
    [
      {
        name: 'server',
        command: usesMemoryServer ? MEMORY_SERVER_COMMAND : BACKEND_COMMAND,
        env: { DATABASE_URL },
      },
      // `raw` hands the terminal to Expo, for its QR code and keyboard shortcuts.
      { name: 'app', command: APP_COMMAND, env: EXPO_ENVIRONMENT, raw: true },
    ],
    { cwd: ROOT_DIRECTORY, killOthersOn: ['success', 'failure'], successCondition: 'first' },
  );
  await result.catch(() => {
    process.exitCode = 1;
  });
}

void startDevelopment(process.argv.includes('--memory'));
