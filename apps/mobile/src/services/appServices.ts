import type { NativeAppearance } from './appearance/appearance';
import type { AudioOutput } from './audio/audioOutput';
import type { Billing } from './billing/billing';
import type { Camera } from './camera/camera';
import type { CoreServices } from './coreServices';
import type { CrashReporter } from './crashReporter/crashReporter';
import type { DateTimePicker } from './dateTimePicker/dateTimePicker';
import type { Documents } from './documents/documents';
import type { Haptics } from './haptics/haptics';
import type { KeepAwake } from './keepAwake/keepAwake';
import type { Locale } from './locale/locale';
import type { Notifier } from './notifier/notifier';
import type { Passkeys } from './passkeys/passkeys';
import type { SystemSettings } from './systemSettings/systemSettings';

/** Everything that the app takes from the device. An entry point passes one to `App`. */
export interface AppServices extends CoreServices {
  appearance: NativeAppearance;
  audio: AudioOutput;
  billing: Billing;
  camera: Camera;
  crashReporter: CrashReporter;
  dateTimePicker: DateTimePicker;
  documents: Documents;
  haptics: Haptics;
  keepAwake: KeepAwake;
  locale: Locale;
  notifier: Notifier;
  passkeys: Passkeys;
  systemSettings: SystemSettings;
}
