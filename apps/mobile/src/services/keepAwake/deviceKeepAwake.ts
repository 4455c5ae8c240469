import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { KeepAwake } from './keepAwake';

const TAG = 'moonlap';

export const deviceKeepAwake: KeepAwake = {
  setEnabled(isEnabled) {
    const change = isEnabled ? activateKeepAwakeAsync(TAG) : deactivateKeepAwake(TAG);
    // Android rejects while the app has no activity, and so no screen to keep awake.
    change.catch(() => undefined);
  },
};
