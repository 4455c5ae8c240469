import { ReminderController, type ReminderServices } from './reminderController';

const controllersByServices = new WeakMap<ReminderServices, ReminderController>();

/**
 * Starts the one controller of `services` and returns it on later calls. An entry point calls this
 * at module load, because a notification's button can launch the app without rendering a screen.
 */
export function startReminders(services: ReminderServices): ReminderController {
  let controller = controllersByServices.get(services);
  if (!controller) {
    controller = new ReminderController(services);
    controllersByServices.set(services, controller);
  }
  return controller;
}
