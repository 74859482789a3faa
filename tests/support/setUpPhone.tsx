import './mocks/core';
import './mocks/location';
import './mocks/media';
import './mocks/notification';
import './mocks/payment';

import { configure } from '@testing-library/react-native';

for (const [name, value] of Object.entries(globalThis.nodeGlobals)) {
  Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
}

// Loading a test file blocks Node long enough for the server to close a kept-alive socket unnoticed.
globalThis.fetch = (url, options) =>
  globalThis.nodeGlobals.fetch(url, { ...options, headers: { ...options?.headers, Connection: 'close' } });

configure({ asyncUtilTimeout: 30_000 });

// Snapshots from the emulators arrive at any time, so React cannot expect every update inside `act`.
const logError = console.error;
console.error = (message, ...values) => {
  if (!/not wrapped in act|not configured to support act/.test(message)) logError(message, ...values);
};

// @react-navigation/stack and @gluestack-ui/toast still import two deprecated React Native modules,
// the bottom sheet finds no native view under Jest, and phone.tsx handles the emulator's stream errors.
const EXPECTED_WARNINGS =
  /^(InteractionManager|SafeAreaView) has been deprecated|scrollable node handle|RPC 'Listen' stream/;
const logWarning = console.warn;
console.warn = (...values) => {
  if (!EXPECTED_WARNINGS.test(values.join(' '))) logWarning(...values);
};
