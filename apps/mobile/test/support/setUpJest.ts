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

configure({ asyncUtilTimeout: 5000 });

/** Warnings that libraries print whatever the app does: the first on import, the second without native views. */
const LIBRARY_WARNING_PATTERN =
  /InteractionManager has been deprecated|animatedRef is not initialized/;
const printWarning = console.warn;
console.warn = (...parts) =>
  LIBRARY_WARNING_PATTERN.test(String(parts[0])) || printWarning(...parts);
