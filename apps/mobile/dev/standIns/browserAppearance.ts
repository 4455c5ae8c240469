import type { NativeAppearance } from '../../src/services/appearance/appearance';

export const browserAppearance: NativeAppearance = {
  setColourScheme(scheme) {
    document.documentElement.style.colorScheme = scheme === 'system' ? 'light dark' : scheme;
  },
  setBackgroundColour(colour) {
    document.body.style.backgroundColor = colour;
  },
};
