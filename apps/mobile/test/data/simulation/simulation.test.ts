import { afterAll, beforeAll, expect, it } from 'vitest';
import { BACKEND_START_TIMEOUT_MS, startBackend, type Backend } from '../../support/startBackend';
import { runSimulation } from './runSimulation';

const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 10);
const seeds = Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index);

let backend: Backend;

beforeAll(async () => {
  backend = await startBackend();
}, BACKEND_START_TIMEOUT_MS);

afterAll(() => backend?.stop());

it.each(seeds)('seed %i: three devices converge and no edit is lost', async (seed) => {
  const { violations, serverRecords, deviceRecords, pendingCounts } = await runSimulation(
    backend,
    seed,
  );

  expect(violations).toEqual([]);
  expect(deviceRecords).toEqual([serverRecords, serverRecords, serverRecords]);
  expect(pendingCounts).toEqual([0, 0, 0]);
});
