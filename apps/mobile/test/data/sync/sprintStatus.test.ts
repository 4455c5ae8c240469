import { endSprint } from '@moonlap/domain';
import { expect, it } from 'vitest';
import { buildSprint } from '../../../../../packages/domain/test/builders/sprints';
import { saveReflectionStatus } from '../../../src/store/sprintStatus';
import { addSignedInDevice, setUpTestDevices, startDevice } from '../support/testDevice';

setUpTestDevices();

const sprint = buildSprint({ startDate: '2026-12-20' });

/** One device quits offline. An hour later the other one stores the status `reflection` offline. */
async function startConflictingDevices() {
  const quittingDevice = await startDevice({ sprints: [sprint] });
  const staleDevice = await addSignedInDevice(quittingDevice.server);
  quittingDevice.setOnline(false);
  staleDevice.setOnline(false);
  const quitAt = quittingDevice.services.clock.getNow();
  quittingDevice.records.saveRecord('sprints', endSprint(sprint, 'quit', quitAt));
  staleDevice.services.clock.advanceBy(3_600_000);
  saveReflectionStatus(staleDevice.account.database, sprint.id);
  return { quittingDevice, staleDevice };
}

it.each([
  ['quittingDevice', 'staleDevice'],
  ['staleDevice', 'quittingDevice'],
])(
  'keeps an ending against a later status reflection when %s syncs first',
  async (first, second) => {
    const devices = await startConflictingDevices();

    for (const name of [first, second, first]) {
      devices[name].setOnline(true);
      await devices[name].sync();
    }

    expect(devices.staleDevice.records.getRecord('sprints', sprint.id).status).toBe('quit');
    expect(devices.quittingDevice.records.getRecord('sprints', sprint.id).status).toBe('quit');
  },
);
