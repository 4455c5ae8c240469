import type { CoreServices } from './coreServices';
import type { CrashReporter } from './crashReporter/crashReporter';
import type { DateTimePicker } from './dateTimePicker/dateTimePicker';
import type { Documents } from './documents/documents';
import type { Haptics } from './haptics/haptics';
import type { Locale } from './locale/locale';
import type { Notifier } from './notifier/notifier';
import type { SystemSettings } from './systemSettings/systemSettings';

/** Everything that the app takes from the device. An entry point passes one to `App`. */
export interface AppServices extends CoreServices {
  crashReporter: CrashReporter;
  dateTimePicker: DateTimePicker;
  documents: Documents;
  haptics: Haptics;
  locale: Locale;
  notifier: Notifier;
  systemSettings: SystemSettings;
}
