import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: { include: ['test/failover/*.failover.ts'], testTimeout: 180_000, hookTimeout: 60_000 },
});
