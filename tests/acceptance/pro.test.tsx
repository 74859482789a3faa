import { collections, paths } from '@bulbit/domain';
import { screen } from '@testing-library/react-native';

import { SAMPLE_ADDRESS } from '../../dev/scenarios/location';
import { applyAsPro, createVerifiedPro, SAMPLE_AREA } from '../../dev/scenarios/pro';
import { submitSampleRequest } from '../../dev/scenarios/request';
import { controls, launchApp, navigate, press, typeText } from '../support/phone';

const KM_PER_LATITUDE_DEGREE = 111.195;

test('acceptance check 4: a request 12 km away is listed only after the radius grows from 10 to 15 km', async () => {
  const address = {
    ...SAMPLE_ADDRESS,
    lat: SAMPLE_AREA.lat - 12 / KM_PER_LATITUDE_DEGREE,
    lng: SAMPLE_AREA.lng,
  };
  await submitSampleRequest(controls, await controls.createUser('customer'), { address });
  await launchApp({ user: await createVerifiedPro(controls) });
  await screen.findByText('No requests nearby.');
  expect(screen.queryByText('3 lights · Leakage check')).toBeNull();

  await press('Within 10 km');
  await press('15 km', 'radio');
  await press('Save');

  expect(await screen.findByText('3 lights · Leakage check')).toBeOnTheScreen();
  expect(screen.getByLabelText('About 12 km')).toBeOnTheScreen();
});

test('acceptance check 5: a pending professional sees the verification message and no requests', async () => {
  await submitSampleRequest(controls, await controls.createUser('customer'));
  const pro = await controls.createUser('pro');
  await applyAsPro(controls, pro);

  await launchApp({ user: pro });

  expect(await screen.findByText('Verification pending')).toBeOnTheScreen();
  expect(screen.queryByText('3 lights · Leakage check')).toBeNull();
});

test('acceptance check 6: a quote totals 137,000, and the customer gets a push and sees three columns per line', async () => {
  const customer = await controls.createUser('customer');
  await controls.write({ [paths.user(customer.id)]: { push_token: 'customer-token' } });
  await submitSampleRequest(controls, customer);
  const amounts = [
    ['3 lights, Travel', '20,000'],
    ['3 lights, Material', '35,000'],
    ['3 lights, Labor', '40,000'],
    ['Leakage check, Travel', '0'],
    ['Leakage check, Material', '12,000'],
    ['Leakage check, Labor', '30,000'],
  ];

  await launchApp({ user: await createVerifiedPro(controls) });
  await press(/3 lights · Leakage check/);
  await press('Write a quote');
  for (const [label, amount] of amounts) await typeText(label, amount);
  expect(screen.getByLabelText('₩137,000')).toBeOnTheScreen();
  expect(screen.getByText('You receive ₩123,300 after the 10% fee')).toBeOnTheScreen();
  await press(/Send quote/);
  await screen.findByText('Awaiting reply');

  const quotes = await controls.list({ collection: collections.quotes });
  expect(quotes).toMatchObject([{ total_krw: 137_000 }]);
  expect(await controls.listPushes()).toMatchObject([
    { token: 'customer-token', reference: { event: 'quote_received', ref_id: quotes[0].id } },
  ]);

  await launchApp({ user: customer });
  await navigate('QuoteDetail', { quoteId: quotes[0].id });
  for (const [label, amount] of amounts) {
    expect(await screen.findByLabelText(`${label}, ₩${amount}`)).toBeOnTheScreen();
  }
});
