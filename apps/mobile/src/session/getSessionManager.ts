import type { CoreServices } from '../services/coreServices';
import { SessionManager } from './sessionManager';

const managersByServices = new WeakMap<CoreServices, SessionManager>();

/**
 * Returns the one manager of `services`, which starts loading at the first call. The running app
 * and notification actions share it, so neither can overwrite the other's writes.
 */
export function getSessionManager(services: CoreServices): SessionManager {
  let manager = managersByServices.get(services);
  if (!manager) {
    manager = new SessionManager(services);
    managersByServices.set(services, manager);
  }
  return manager;
}
