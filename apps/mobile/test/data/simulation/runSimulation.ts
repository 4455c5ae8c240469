import { randomUUID } from 'node:crypto';
import type { Change } from '@moonlap/api-client';
import { COLLECTION_NAMES } from '../../../src/store/collections';
import type { Backend } from '../../support/startBackend';
import { EditLedger } from './editLedger';
import { SeededRandom } from './seededRandom';
import { SimulatedDevice, type SimulationContext } from './simulatedDevice';
import { UnreliableNetwork } from './unreliableNetwork';

const START_TIME = '2027-01-13T12:00:00.000Z';
const PREMIUM_END_TIME = '2028-01-01T00:00:00.000Z';
const DEVICE_COUNT = 3;
const STEP_COUNT = 120;
const MAX_CLOCK_OFFSET_HOURS = 6;
const HOUR_MS = 3_600_000;

const STEP_WEIGHTS = {
  edit: 55,
  sync: 22,
  killDuringLaterWrite: 8,
  relaunchAndEdit: 5,
  fillDisk: 2,
  deliverDelayedRequest: 3,
  revokeToken: 1,
  signOut: 1,
  endPremium: 2,
};

export interface SimulationResult {
  violations: string[];
  serverRecords: RecordsByKey;
  deviceRecords: RecordsByKey[];
  pendingCounts: number[];
}

type RecordsByKey = Record<string, unknown>;

async function runStep(context: SimulationContext, device: SimulatedDevice) {
  const { random, network, backend, email } = context;
  const steps: Record<keyof typeof STEP_WEIGHTS, () => unknown> = {
    edit: () => device.makeEdit(),
    sync: () => device.sync(),
    killDuringLaterWrite: () => (device.process.writeCountUntilKill = random.getInteger(0, 8)),
    relaunchAndEdit: () => device.relaunch().then(() => device.makeEdit()),
    fillDisk: () => (device.process.failingWriteCount = random.getInteger(1, 6)),
    deliverDelayedRequest: () => network.deliverDelayedRequest(),
    revokeToken: () => device.revokeToken(),
    signOut: () => device.signOut(),
    endPremium: () => backend.setPremium(email, null),
  };
  // Steps without elapsed time give equal stamps.
  context.timeMs += random.pickItem([0, 1, 20_000])!;
  await device.signInIfNeeded();
  await steps[random.pickWeighted(STEP_WEIGHTS)]();
  await device.confirmEdits();
  if (device.process.isKilled) {
    await device.relaunch();
  }
  await device.account?.records.loadHistory();
}

/** Ends all faults, syncs every device twice, and relaunches it from its storage. */
async function settleDevices(context: SimulationContext, devices: SimulatedDevice[]) {
  context.network.isReliable = true;
  for (const device of devices) {
    Object.assign(device.process, { writeCountUntilKill: Infinity, failingWriteCount: 0 });
    // This sync meets the 401 of a revoked token.
    await device.sync();
    await device.signInIfNeeded();
    await device.sync();
  }
  for (const device of devices) {
    await device.sync();
    await device.confirmEdits();
    await device.relaunch();
    await device.account!.records.loadHistory();
    device.readNotices();
  }
}

function getDeviceRecords({ account }: SimulatedDevice): RecordsByKey {
  return Object.fromEntries(
    COLLECTION_NAMES.flatMap((collection) =>
      account!.records
        .getRecords(collection)
        .map((record) => [`${collection}/${record.id}`, record]),
    ),
  );
}

function getLiveRecords(changes: Change[]): RecordsByKey {
  return Object.fromEntries(
    changes.flatMap((change) =>
      'record' in change ? [[`${change.collection}/${change.record.id}`, change.record]] : [],
    ),
  );
}

/** Runs three devices of a new account through the steps that `seed` chooses. */
export async function runSimulation(backend: Backend, seed: number): Promise<SimulationResult> {
  const random = new SeededRandom(seed);
  const context: SimulationContext = {
    backend,
    email: `${randomUUID()}@example.com`,
    random,
    network: new UnreliableNetwork(backend.url, random),
    ledger: new EditLedger(),
    timeMs: Date.parse(START_TIME),
  };
  await backend.setClock(START_TIME);
  const devices = Array.from({ length: DEVICE_COUNT }, (_, index) => {
    const offsetHours = random.getBoolean()
      ? 0
      : random.getInteger(-MAX_CLOCK_OFFSET_HOURS, MAX_CLOCK_OFFSET_HOURS);
    return new SimulatedDevice(context, index, offsetHours * HOUR_MS);
  });

  try {
    await devices[0].signInIfNeeded();
    if (random.getBoolean()) {
      await backend.setPremium(context.email, PREMIUM_END_TIME);
    }
    for (let step = 0; step < STEP_COUNT; step += 1) {
      await runStep(context, random.pickItem(devices)!);
    }
    await settleDevices(context, devices);

    // The account is far smaller than one page.
    const { changes } = await devices[0].account!.api.pullChanges(0);
    return {
      violations: context.ledger.findViolations(changes),
      serverRecords: getLiveRecords(changes),
      deviceRecords: devices.map(getDeviceRecords),
      pendingCounts: devices.map(({ account }) => account!.database.countPendingChanges()),
    };
  } finally {
    await Promise.all(devices.map(({ process }) => process.kill()));
  }
}
