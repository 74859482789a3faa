import { screen } from '@testing-library/react-native';

import { controls, launchApp, setNetworkMode } from '../support/phone';

test.each([
  ['customer', ['Home', 'Shop', 'Chat', 'Profile']],
  ['operator', ['Verification', 'Disputes', 'Orders', 'Catalog', 'More']],
])('a %s gets the tabs of that role', async (role, expectedLabels) => {
  await launchApp({ user: await controls.createUser(role) });
  const tabs = await screen.findAllByRole('tab');
  expect(tabs.map((tab) => tab.props.accessibilityLabel)).toEqual(expectedLabels);
});

test('the app opens offline with the stored session and shows the banner', async () => {
  await launchApp({ user: await controls.createUser('customer') });
  await setNetworkMode('offline');
  await launchApp();
  expect(await screen.findByText("You're offline. We'll carry on when you reconnect.")).toBeOnTheScreen();
});
