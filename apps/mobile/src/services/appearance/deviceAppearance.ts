import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import type { NativeAppearance } from './appearance';

export const deviceAppearance: NativeAppearance = {
  setColourScheme: (scheme) =>
    Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),
  // Android rejects while the app has no activity; a new activity mounts the app, which sets it again.
  setBackgroundColour: (colour) => void setBackgroundColorAsync(colour).catch(() => undefined),
};
