import { Dimensions, type ScaledSize } from 'react-native';

const DEFAULT_ROOT_FONT_SIZE = 16;

/** Reports the browser's text size as `fontScale`, which react-native-web fixes at 1. */
export function followBrowserFontScale(): void {
  const applyFontScale = (size: ScaledSize): void => {
    size.fontScale =
      parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_FONT_SIZE;
  };
  applyFontScale(Dimensions.get('window'));
  Dimensions.addEventListener('change', ({ window: size }) => applyFontScale(size));
}
