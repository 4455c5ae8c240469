/** Generates the native projects, exports the production bundles and compiles the backend. */
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, statSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { assertProductionSources } from './bundleSources';
import {
  BACKEND_DIRECTORY,
  exitWithError,
  EXPO_ENVIRONMENT,
  MOBILE_DIRECTORY,
  requireBackendPackages,
  ROOT_DIRECTORY,
} from './project';

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string }>;
}

const EXPORT_DIRECTORY = path.join(MOBILE_DIRECTORY, 'dist');
const GENERATED_DIRECTORY_NAMES = ['.expo', 'android', 'dist', 'ios', 'node_modules'];

/** Hermes ships no bytecode compiler for Linux on Arm. */
const CAN_COMPILE_BYTECODE = !(process.platform === 'linux' && process.arch === 'arm64');

function runCommand(workingDirectory: string, command: string, args: string[]): void {
  execFileSync(command, args, {
    cwd: workingDirectory,
    stdio: 'inherit',
    env: { ...process.env, ...EXPO_ENVIRONMENT, APP_VARIANT: 'production', CI: '1' },
  });
}

function readJsonFile<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

/** Runs every config plugin. Prebuild edits the project, so it works on a temporary copy. */
function checkNativeProjects(): void {
  const temporaryRoot = mkdtempSync(path.join(tmpdir(), 'moonlap-prebuild-'));
  const appCopy = path.join(temporaryRoot, 'apps/mobile');
  try {
    cpSync(MOBILE_DIRECTORY, appCopy, {
      recursive: true,
      filter: (source) =>
        !GENERATED_DIRECTORY_NAMES.includes(path.relative(MOBILE_DIRECTORY, source)),
    });
    for (const directory of ['node_modules', 'apps/mobile/node_modules']) {
      symlinkSync(path.join(ROOT_DIRECTORY, directory), path.join(temporaryRoot, directory));
    }
    runCommand(appCopy, 'expo', ['prebuild', '--no-install']);
  } finally {
    rmSync(temporaryRoot, { recursive: true });
  }
}

function exportBundles(): void {
  const bytecodeArgs = CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode'];
  runCommand(MOBILE_DIRECTORY, 'expo', ['export', '--source-maps', ...bytecodeArgs]);
}

function checkBundles(): void {
  const metadata = readJsonFile<ExportMetadata>(path.join(EXPORT_DIRECTORY, 'metadata.json'));
  for (const [platform, { bundle }] of Object.entries(metadata.fileMetadata)) {
    const bundlePath = path.join(EXPORT_DIRECTORY, bundle);
    const { sources } = readJsonFile<{ sources: string[] }>(`${bundlePath}.map`);
    assertProductionSources(platform, sources);
    const megabytes = (statSync(bundlePath).size / 1e6).toFixed(2);
    console.log(`${platform} bundle: ${megabytes} MB, ${sources.length} production modules`);
  }
}

requireBackendPackages();
try {
  checkNativeProjects();
  exportBundles();
  checkBundles();
  runCommand(BACKEND_DIRECTORY, 'npm', ['run', 'build']);
} catch (error) {
  exitWithError(error instanceof Error ? error.message : String(error));
}
