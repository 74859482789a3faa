import { screen, waitFor } from '@testing-library/react-native';

import { createSampleThread } from '../../dev/scenarios/chat';
import { controls, launchApp, navigate, press, setNetworkMode, typeText } from '../support/phone';

test('acceptance check 11: a message sent offline shows a retry icon, then arrives once', async () => {
  const { customer, pro, threadId } = await createSampleThread(controls);
  await launchApp({ user: customer });
  await navigate('Chat', { threadId });
  await screen.findByText('Send the first message');

  await setNetworkMode('offline');
  await typeText('Message', "I'm home at 10");
  await press('Send');
  expect(await screen.findByRole('button', { name: 'Resend' })).toBeVisible();

  await setNetworkMode('online');
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Resend' })).toBeNull());

  await launchApp({ user: pro });
  await navigate('Chat', { threadId });
  expect(await screen.findAllByText("I'm home at 10")).toHaveLength(1);
});
