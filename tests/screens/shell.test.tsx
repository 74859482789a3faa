import { DAY_MS, getSeoulInstant, requestCodeContract } from '@bulbit/domain';
import { act, cleanup, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { terminate } from 'firebase/firestore';
import { Appearance, Linking } from 'react-native';

import { App } from '../../app/src/App';
import { navigationRef } from '../../app/src/lib/navigationRef';
import { deviceDateInput } from '../../app/src/services/core/deviceDateInput';
import { createDeviceServices } from '../../app/src/services/deviceServices';
import { usePreferencesStore } from '../../app/src/stores/preferences';
import { createDevClient } from '../../dev/client/devClient';
import { DevMenu } from '../../dev/client/DevMenu';
import { LOOPBACK_HOST, PORTS } from '../../dev/emulators/settings';
import { createVerifiedPro } from '../../dev/scenarios/pro';
import { TEST_LOGINS } from '../../dev/seed/testLogins';
import {
  controls,
  getRouteName,
  launchApp,
  openRoute,
  pressControl,
  pressAndroidBack,
  setNetworkMode,
} from '../support/phone';

const OFFLINE_BANNER = "You're offline. We'll continue when you reconnect.";

test.each([
  ['customer', ['Home', 'Shop', 'Chat', 'Profile']],
  ['pro', ['Requests', 'My work', 'Chat', 'Earnings', 'Profile']],
  ['operator', ['Verify', 'Disputes', 'Orders', 'Catalog', 'More']],
])('the %s role gets its own tabs', async (role, expectedLabels) => {
  // A professional who has not applied starts in the onboarding, which covers the tabs.
  await launchApp({ user: await (role === 'pro' ? createVerifiedPro(controls) : controls.createUser(role)) });
  const tabs = await screen.findAllByRole('tab');
  expect(tabs.map((tab) => tab.props.accessibilityLabel)).toEqual(expectedLabels);
});

test('the app opens offline with the stored session and shows the banner', async () => {
  await launchApp({ user: await controls.createUser('customer') });
  await setNetworkMode('offline');
  await launchApp();
  expect(await screen.findByText(OFFLINE_BANNER)).toBeOnTheScreen();
});

test('the app opens on Home while Auth has not confirmed the stored session', async () => {
  await launchApp({ user: await controls.createUser('customer') });
  await launchApp({
    wrapServices: (services) => ({
      ...services,
      backend: { ...services.backend, watchUserId: () => () => {} },
    }),
  });
  expect(getRouteName()).toBe('Home');
});

test('a link that launches the app opens its screen above the tabs', async () => {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce('bulbit://orders/unknown');
  await launchApp({ user: await controls.createUser('customer') });
  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'OrderDetail',
    params: { orderId: 'unknown' },
  });

  await pressAndroidBack();
  expect(getRouteName()).toBe('Home');
});

test('a failed listener starts again on reconnection', async () => {
  await launchApp({ user: await controls.createUser('customer') });
  await setNetworkMode('failing');
  await openRoute('Notifications');
  await screen.findByText('Try again');

  await setNetworkMode('offline');
  await setNetworkMode('online');

  expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
});

test("the chosen theme applies to the system's pickers", async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await launchApp();
  await act(() => usePreferencesStore.saveState({ theme: 'dark' }));
  expect(setColorScheme.mock.calls).toEqual([['unspecified'], ['dark']]);
});

test('a sheet waits behind a screen that a push opens, and leaves Back to that screen', async () => {
  await launchApp({ user: await controls.createUser('customer') });
  await pressControl('Profile', 'tab');
  await pressControl('Sign out');
  await screen.findByText('Sign out?');

  await openRoute('Notifications');
  expect(screen.queryByText('Sign out?')).toBeNull();

  await pressAndroidBack();
  expect(getRouteName()).toBe('Profile');
  expect(await screen.findByText('Sign out?')).toBeOnTheScreen();
});

describe('the date picker, after its parent renders again', () => {
  const createPicker = (onChange) => (
    <deviceDateInput.View mode="date" value="2027-01-13" onChange={onChange} onDismiss={jest.fn()} />
  );
  const getPicker = () => screen.getByTestId('native-date-picker');

  test("keeps its callbacks, because new ones reset Android's dialog", () => {
    render(createPicker(jest.fn()));
    const { onValueChange, onDismiss } = getPicker().props;
    screen.rerender(createPicker(jest.fn()));
    expect(getPicker().props).toMatchObject({ onValueChange, onDismiss });
  });

  test('reports the date to the latest callback', () => {
    const onChange = jest.fn();
    render(createPicker(jest.fn()));
    screen.rerender(createPicker(onChange));
    fireEvent(getPicker(), 'valueChange', {}, new Date(getSeoulInstant('2027-01-15', '00:30')));
    expect(onChange).toHaveBeenCalledWith('2027-01-15');
  });
});

describe('the dev menu', () => {
  let client;

  async function openDevMenu(user) {
    client = createDevClient(LOOPBACK_HOST, PORTS);
    await client.syncClock();
    if (user) await client.signInAs(user.id);
    const { backend, business } = client.services;
    render(
      <>
        <App services={{ ...createDeviceServices(backend, business), ...client.services }} />
        <DevMenu client={client} />
      </>,
    );
    await waitFor(() => expect(getRouteName()).toBeDefined());
    await pressControl('Open the dev menu');
  }

  afterEach(async () => {
    cleanup();
    await terminate(client.firebase.firestore);
    await deleteApp(client.firebase.firestore.app);
  });

  test('signs in as a test login', async () => {
    const { label, role, phone } = TEST_LOGINS.operator;
    await controls.createUser(role, { phone });
    await openDevMenu();
    await pressControl(new RegExp(`^${label}`));
    expect(await screen.findByRole('tab', { name: 'Disputes' })).toBeOnTheScreen();
  });

  test('shows the code that was delivered', async () => {
    await controls.call(null, requestCodeContract, { contact: '010-2345-6789', language: 'en' });
    const [{ code }] = await controls.listCodes();
    await openDevMenu();
    expect(await screen.findByText(code)).toBeOnTheScreen();
  });

  test("advances the app's clock with the server's", async () => {
    await openDevMenu();
    const { clock } = client.services;
    const startTime = clock.getTime();
    await pressControl('+7 days');
    await waitFor(() => expect(clock.getTime() - startTime).toBeGreaterThan(6 * DAY_MS));
  });

  test('takes the app offline', async () => {
    await openDevMenu(await controls.createUser('customer'));
    await pressControl('offline', 'radio');
    await pressControl('Close the dev menu');
    expect(await screen.findByText(OFFLINE_BANNER)).toBeOnTheScreen();
  });
});
