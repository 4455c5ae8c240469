import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const FRAME_DURATION_MS = 16;

// Timeouts count simulated time, so a slow machine cannot fail a test. This must follow the
// imports: React's scheduler keeps the timer functions that it finds when it loads.
jest.useFakeTimers();
configure({ asyncUtilTimeout: 5000 });

beforeAll(() => {
  // The worklets mock draws a frame every millisecond.
  globalThis.requestAnimationFrame = (callback) =>
    Number(setTimeout(() => callback(performance.now()), FRAME_DURATION_MS));
  globalThis.cancelAnimationFrame = (frameId) => clearTimeout(frameId);
});

/** Warnings that libraries print whatever the app does: on import, or without native views. */
const LIBRARY_WARNING_PATTERN =
  /InteractionManager has been deprecated|animatedRef is not initialized|scrollable node handle/;
const printWarning = console.warn;
console.warn = (...parts) =>
  LIBRARY_WARNING_PATTERN.test(String(parts[0])) || printWarning(...parts);
