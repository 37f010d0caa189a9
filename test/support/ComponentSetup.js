// The Jest set-ups that the UI libraries publish for their native modules.
// Import this file first in a test that renders components.
import 'react-native-gesture-handler/jestSetup';
import '@shopify/flash-list/jestSetup';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// @react-navigation/stack reads InteractionManager when it is imported.
const IGNORED_WARNING = /^InteractionManager has been deprecated/;
const printWarning = console.warn;
console.warn = (message, ...args) => {
  if (!IGNORED_WARNING.test(message)) {
    printWarning(message, ...args);
  }
};
