import { Dimensions, type ScaledSize } from 'react-native';

const DEFAULT_ROOT_FONT_SIZE = 16;
const MAX_PHONE_WIDTH = 440;

// A text field draws its own focus border, and the stack navigator leaves a fixed height behind.
const PAGE_STYLE = `
  input, textarea { outline: none }
  html body { height: 100% }
  #root { position: relative; max-width: ${MAX_PHONE_WIDTH}px; margin: 0 auto; overflow: clip; box-shadow: 0 0 0 1px #8883 }`;

/** react-native-web reports the whole window's width, and a `fontScale` of 1 at any text size. */
function adjustWindowSize(size: ScaledSize): void {
  size.width = Math.min(size.width, MAX_PHONE_WIDTH);
  size.fontScale =
    parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_FONT_SIZE;
}

/** Shows the app at a phone's width, with the browser's text size. */
export function preparePhoneWindow(): void {
  document.head.insertAdjacentHTML('beforeend', `<style>${PAGE_STYLE}</style>`);
  adjustWindowSize(Dimensions.get('window'));
  Dimensions.addEventListener('change', ({ window: size }) => adjustWindowSize(size));
}
