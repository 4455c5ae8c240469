import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import axios, { type AxiosInstance } from 'axios';
import { createDevClient, type DevClient } from '../../dev/devClient';

const BACKEND_DIRECTORY = path.resolve(__dirname, '../../../backend');
const LISTENING_PATTERN = /Moonlap API listening on (http:\/\/\S+)\s/;

/** Generous, because the backend is compiled at start and may share the CPU with other suites. */
export const BACKEND_START_TIMEOUT_MS = 120_000;

export interface Backend extends DevClient {
  url: string;
  httpClient: AxiosInstance;
  /** Ends the process, which drops its database. */
  stop(): Promise<void>;
}

function waitForUrl(child: ChildProcess): Promise<string> {
  return new Promise((resolve, reject) => {
    let output = '';
    const timer = setTimeout(() => child.kill(), BACKEND_START_TIMEOUT_MS);
    const readOutput = (chunk: Buffer): void => {
      output += chunk.toString();
      const url = LISTENING_PATTERN.exec(output)?.[1];
      if (url) {
        clearTimeout(timer);
        // The streams keep flowing, so that a full pipe never blocks the backend.
        child.stdout?.off('data', readOutput);
        child.stderr?.off('data', readOutput);
        resolve(url);
      }
    };
    child.stdout?.on('data', readOutput);
    child.stderr?.on('data', readOutput);
    child.once('error', reject);
    child.once('close', (code, signal) => {
      clearTimeout(timer);
      reject(new Error(`The backend exited with ${code ?? signal} before it listened:\n${output}`));
    });
  });
}

/** Starts the backend's dev entry on a free loopback port, with an empty temporary database. */
export async function startBackend(): Promise<Backend> {
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/server.ts', '--temporary'], {
    cwd: BACKEND_DIRECTORY,
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0' },
    // The backend also stops when the IPC channel closes, so a killed test run leaves nothing.
    stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
  });
  const url = await waitForUrl(child);
  const httpClient = axios.create({ baseURL: url, proxy: false });

  return {
    url,
    httpClient,
    ...createDevClient(httpClient),
    async stop() {
      if (child.exitCode === null && child.signalCode === null) {
        child.kill();
        await once(child, 'exit');
      }
    },
  };
}
