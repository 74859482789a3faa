import { collections, paths } from '@bulbit/domain';
import { screen, waitFor } from '@testing-library/react-native';

import { SAMPLE_ADDRESS } from '../../dev/scenarios/location';
import { createAcceptedRequest } from '../../dev/scenarios/payment';
import { createQuotedRequest } from '../../dev/scenarios/quote';
import { setCheckoutOutcome } from '../support/mocks/payment';
import { controls, getRouteName, launchApp, navigate, press } from '../support/phone';

test('acceptance check 7: a declined payment fails, shows Retry and creates no job', async () => {
  const { customer, target } = await createAcceptedRequest(controls);
  setCheckoutOutcome(controls, 'decline');
  await launchApp({ user: customer });
  await navigate('Payment', { target });

  await press(/^Pay/);

  expect(
    await screen.findByText('It was declined for insufficient funds. Try another card.'),
  ).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /^Retry/, disabled: false })).toBeOnTheScreen();
  expect(await controls.list({ collection: collections.payments })).toMatchObject([{ status: 'failed' }]);
  expect(await controls.list({ collection: collections.jobs })).toEqual([]);
});

test('acceptance check 8: a capture schedules the job, declines the other quotes and reveals the address', async () => {
  const { customer, pros, request, quotes } = await createQuotedRequest(controls, { quoteCount: 3 });
  setCheckoutOutcome(controls, 'success');
  await launchApp({ user: customer });
  await navigate('QuoteDetail', { quoteId: quotes[0].id });

  await press(/^Accept/);
  await press(/^Pay/);

  await waitFor(() => expect(getRouteName()).toBe('JobDetail'));
  expect((await controls.get(paths.job(request.id))).status).toBe('scheduled');
  const storedQuotes = await Promise.all(quotes.map(({ id }) => controls.get(paths.quote(id))));
  expect(storedQuotes.map(({ status }) => status)).toEqual(['accepted', 'declined', 'declined']);

  await launchApp({ user: pros[0] });
  await navigate('JobDetail', { jobId: request.id });
  expect(await screen.findByText(new RegExp(SAMPLE_ADDRESS.street))).toBeOnTheScreen();
  expect(screen.getByText(new RegExp(SAMPLE_ADDRESS.unit))).toBeOnTheScreen();
});
