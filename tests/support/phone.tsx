import AsyncStorage from '@react-native-async-storage/async-storage';
import { StackActions } from '@react-navigation/native';
import { act, cleanup, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { terminate } from 'firebase/firestore';
import { AppState, DeviceEventEmitter } from 'react-native';

import { App } from '../../app/src/App';
import { navigationRef } from '../../app/src/lib/navigationRef';
import { createDeviceServices } from '../../app/src/services/deviceServices';
import { createDevClient } from '../../dev/client/devClient';
import { connectControls } from '../../dev/emulators/connectControls';
import { LOOPBACK_HOST, PORTS } from '../../dev/emulators/settings';

export const controls = connectControls();

let client = null;
let networkMode = 'online';
const appStateListeners = new Set();

/** Stops the app as a kill does: what is on the device's storage remains. */
export async function closeApp() {
  cleanup();
  if (!client) return;
  const { firestore } = client.firebase;
  client = null;
  await terminate(firestore);
  await deleteApp(firestore.app);
}

/**
 * Renders the real `App`, in English, with the device adapters on mocked native modules.
 * Without `user` it starts with the device's stored session. `wrapServices` can replace or spy on services.
 */
export async function launchApp({ user, wrapServices = (services) => services } = {}) {
  await closeApp();
  client = createDevClient(LOOPBACK_HOST, PORTS);
  await client.syncClock();
  if (user) await client.signInAs(user.id);
  if (networkMode !== 'online') await client.setNetworkMode(networkMode);

  const { backend, business } = client.services;
  const services = wrapServices({ ...createDeviceServices(backend, business), ...client.services });
  render(<App services={services} />);
  await waitFor(() => expect(getRouteName()).toBeDefined());
  return services;
}

export function getRouteName() {
  return navigationRef.isReady() ? navigationRef.getCurrentRoute()?.name : undefined;
}

export function waitForRoute(name) {
  return waitFor(() => expect(getRouteName()).toBe(name));
}

export function openRoute(name, params) {
  return act(async () =>
    navigationRef.dispatch(
      name === 'Tabs' ? StackActions.popTo(name, params) : StackActions.push(name, params),
    ),
  );
}

/** Waits for an enabled control with this accessible name, and presses it. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function pressAndroidBack() {
  return act(async () => void DeviceEventEmitter.emit('hardwareBackPress'));
}

export function setAppState(state) {
  AppState.currentState = state;
  return act(async () => [...appStateListeners].forEach((listener) => listener(state)));
}

/** The mode also holds for the next launch. */
export async function setNetworkMode(mode) {
  networkMode = mode;
  await act(async () => client?.setNetworkMode(mode));
}

export async function advanceClock(durationMs) {
  await controls.advanceClock(durationMs);
  await client?.syncClock();
}

// The Firestore emulator sometimes sends a corrupt gRPC frame, after which the SDK waits a minute to reconnect.
const logError = console.error;
console.error = (...values) => {
  if (/RESOURCE_EXHAUSTED|maximum backoff/.test(values.join(' '))) void client?.services.backend.reconnect();
  else logError(...values);
};

// A corrupt frame can also stall the stream without an error, so a failed test runs once more and logs why.
jest.retryTimes(1, { logErrorsBeforeRetry: true });

beforeEach(async () => {
  networkMode = 'online';
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((type, listener) => {
    if (type === 'change') appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  await AsyncStorage.clear();
  await controls.reset();
});

afterEach(closeApp);
