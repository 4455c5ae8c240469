import type { AppServices } from '../src/services/appServices';
import { createDeviceServices } from '../src/services/deviceServices';
import { FakeBilling } from './standIns/fakeBilling';

/** The production services, with a fake store in place of real billing. */
export function createPhoneServices(apiUrl: string): AppServices {
  const services = createDeviceServices({ apiUrl });
  return { ...services, billing: new FakeBilling(services.clock, services.keyValueStorage) };
}
