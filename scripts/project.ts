import { existsSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.join(__dirname, '..');
export const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/mobile');
export const BACKEND_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/backend');

/** Keeps the Expo CLI from contacting Expo's servers. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

export function requireBackendPackages(): void {
  if (!existsSync(path.join(BACKEND_DIRECTORY, 'node_modules'))) {
    exitWithError("The server's packages are missing. Run `npm ci --prefix apps/backend`.");
  }
}
