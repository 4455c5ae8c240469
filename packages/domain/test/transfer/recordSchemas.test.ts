import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { recordSchemas as serverSchemas } from '../../../../apps/backend/src/validators/sync.validator';
import { EXPORTED_COLLECTIONS } from '../../src/transfer/exportFormat';
import { buildRecordSchemas } from '../../src/transfer/parsing/recordSchemas';
import { accountArbitrary } from './accountArbitrary';

// The generated cases can outlast the default on a busy machine.
vi.setConfig({ testTimeout: 60_000 });

const NUMBER_BOUNDS = [
  0, 1, 5, 12, 13, 20, 28, 30, 50, 100, 120, 250, 400, 600, 5000, 10_000, 20_000,
];
const TEXT_BOUNDS = [0, 1, 40, 80, 200, 500, 5000];
const UUID = 'abcdef00-0000-4000-8000-000000000001';

/** Values on both sides of every bound that a field has. */
const PROBE_VALUES = [
  ...[undefined, null, true, 1.2, 20.5, [], [6], [7], [UUID], [{}], UUID, UUID.toUpperCase()],
  ...['2026-02-28', '2026-02-30', '1899-12-31', '2200-01-01', '23:59', '24:00', '#12AB56'],
  ...['2026-02-28T10:00:00.000Z', '2026-02-28T10:00:00Z', '2200-01-01T00:00:00.000Z'],
  ...['joy', 'interval', 'reflection', 'superseded', 'female', 'gain', 'photo', 'halloween'],
  ...NUMBER_BOUNDS.flatMap((bound) => [bound - 1, bound, bound + 1]),
  ...TEXT_BOUNDS.flatMap((bound) => ['x'.repeat(bound), 'x'.repeat(bound + 1)]),
];

const importSchemas = buildRecordSchemas();
const accounts = fc.sample(accountArbitrary, { seed: 8, numRuns: 20 });

it.each(EXPORTED_COLLECTIONS)('accepts the same %s as the server', (collection) => {
  const [record] = accounts.flatMap((account) => account[collection]);
  const serverSchema = serverSchemas[collection];

  const disagreements = Object.keys(serverSchema.shape).flatMap((field) =>
    PROBE_VALUES.map((value) => ({ ...record, [field]: value })).filter(
      (probe) =>
        importSchemas[collection].safeParse(probe).success !==
        serverSchema.safeParse(probe).success,
    ),
  );

  expect(importSchemas[collection].parse(record)).toEqual(serverSchema.parse(record));
  expect(disagreements).toEqual([]);
});
