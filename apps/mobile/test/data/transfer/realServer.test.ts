import { buildRecordLists, listDates } from '@moonlap/domain';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { buildLoopZip } from '../../../../../packages/domain/test/builders/transfer';
import { exportRecords } from '../../../../../packages/domain/test/transfer/support';
import { buildAccount } from '../../../benchmarks/buildAccount';
import { SessionManager } from '../../../src/session/sessionManager';
import { SYNC_NOTICES } from '../../../src/store/syncNotices';
import { buildFakeCoreServices, DEFAULT_START_TIME } from '../../fakes/core/buildFakeCoreServices';
import { BACKEND_START_TIMEOUT_MS, startBackend, type Backend } from '../../support/startBackend';
import { TODAY } from '../support/testDevice';
import { importBytes } from './importBytes';

const NOW = new Date(DEFAULT_START_TIME);

let backend: Backend;
const managers: SessionManager[] = [];

vi.setConfig({ testTimeout: 60_000 });

beforeAll(async () => {
  backend = await startBackend();
  await backend.setClock(NOW.toISOString());
}, BACKEND_START_TIMEOUT_MS);

afterAll(async () => {
  await Promise.all(managers.map((manager) => manager.dispose()));
  await backend?.stop();
});

async function startDevice(session) {
  const manager = new SessionManager({
    ...buildFakeCoreServices(),
    httpClient: backend.httpClient,
  });
  managers.push(manager);
  await manager.startSession(session);
  await manager.retry();
  return (await manager.getReadyAccount())!;
}

/** Imports into a new free account, and returns the plan with what a second device then pulls. */
async function importAndPull(email: string, bytes: Uint8Array) {
  const session = await backend.signIn(email);
  const account = await startDevice(session);
  const plan = await importBytes(account, bytes, { today: TODAY, now: NOW });
  await account.sync.syncNow();
  const { records } = await startDevice(session);
  return {
    plan,
    notices: account.database.values.getValue(SYNC_NOTICES),
    pulledRecords: plan.changes.map(({ collection, record }) =>
      records.getRecord(collection, record.id),
    ),
  };
}

it('stores a Loop export whole on a free account, with two of five habits archived', async () => {
  const marks = listDates('2026-09-01', TODAY).map((date, index) => [
    date,
    ['YES_MANUAL', 'YES_AUTO', 'YES_MANUAL', 'SKIP'][index % 4],
    index === 0 ? 'Rain' : '',
  ]);
  const names = ['Run', 'Swim', 'Read', 'Draw', 'Cook'];
  const bytes = buildLoopZip(names.map((name) => ({ name, frequency: [3, 7], marks })));

  const { plan, notices, pulledRecords } = await importAndPull('loop@example.com', bytes);

  expect(plan.habits.map(({ habit }) => habit.archived)).toEqual([false, false, false, true, true]);
  expect(pulledRecords).toEqual(plan.changes.map(({ record }) => record));
  expect(notices).toEqual([]);
});

it('stores a Moonlap export whole on a free account', async () => {
  const records = buildAccount({ habitCount: 4, dayCount: 60 }, TODAY);
  const bytes = exportRecords(buildRecordLists((collection) => records[collection] ?? []));

  const { plan, notices, pulledRecords } = await importAndPull('moonlap@example.com', bytes);

  expect(plan.changes).toHaveLength(Object.values(records).flat().length);
  expect(pulledRecords).toEqual(plan.changes.map(({ record }) => record));
  expect(notices).toEqual([]);
});

it('scenario 18: keeps names and notes identical through import and sync', async () => {
  const texts = ['Читать 📚', '<b>', '=1+1'];
  const bytes = buildLoopZip(texts.map((text) => ({ name: text, marks: [[TODAY, 'NO', text]] })));

  const { pulledRecords } = await importAndPull('text@example.com', bytes);

  expect(pulledRecords).toMatchObject([
    ...texts.map((name) => ({ name })),
    ...texts.map((text) => ({ text })),
  ]);
});
