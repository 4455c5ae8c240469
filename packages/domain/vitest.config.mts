import { defineConfig } from 'vitest/config';

// The rules are pure functions, so test files can share their loaded modules.
export default defineConfig({ test: { isolate: false, unstubEnvs: true, testTimeout: 60_000 } });
