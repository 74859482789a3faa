// The checks share one file because every file loads the whole app, once for each preset.
import { collections, findNearestDistrictContract, HOUR_MS, paths } from '@bulbit/domain';
import { screen, waitFor } from '@testing-library/react-native';

import { addTask, removeTask } from '../../app/src/lib/request/draftChanges';
import { createSampleThread } from '../../dev/scenarios/chat';
import { createJobInStatus } from '../../dev/scenarios/job';
import { SAMPLE_ADDRESS } from '../../dev/scenarios/location';
import { createMaterial } from '../../dev/scenarios/material';
import { createAcceptedRequest } from '../../dev/scenarios/payment';
import { applyAsPro, createVerifiedPro, SAMPLE_AREA } from '../../dev/scenarios/pro';
import { createQuotedRequest } from '../../dev/scenarios/quote';
import { submitSampleRequest } from '../../dev/scenarios/request';
import { submitSampleReview } from '../../dev/scenarios/review';
import { setCheckoutOutcome } from '../support/mocks/payment';
import {
  advanceClock,
  controls,
  getRouteName,
  launchApp,
  openRoute,
  pressControl,
  setNetworkMode,
  typeText,
} from '../support/phone';
import { createSampleDraft } from '../support/sampleDraft';
import { findQuestion, launchCustomer, resumeDraft, waitForSubmission } from '../support/wizardScreen';

const KM_PER_LATITUDE_DEGREE = 111.195;

test('acceptance check 1: a new customer sees the empty state and the New request button', async () => {
  await launchCustomer();

  expect(await screen.findByText("No requests yet. It's free to ask.")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New request' })).toBeEnabled();
});

test('acceptance check 2: the wizard creates an open request with two tasks and charges nothing', async () => {
  const customer = await launchCustomer();

  await pressControl('New request');
  await pressControl(/Apartment/, 'radio');
  await pressControl(/Replace a light/, 'checkbox');
  await pressControl(/Leakage check/, 'checkbox');
  await pressControl(/^Next/);
  await pressControl('Increase Quantity');
  await pressControl('Increase Quantity');
  await pressControl('Next');
  await pressControl('When it rains', 'checkbox');
  await pressControl('Next');
  await pressControl('Continue without photos');
  await typeText('Type an address', '서울 마포구 망원동');
  await pressControl('Find this address');
  await pressControl('Next');
  await pressControl(/Any day/, 'radio');
  await pressControl(/Leave it to the electrician/, 'radio');
  await pressControl('Get free quotes');

  expect(await waitForSubmission()).toMatchObject([
    {
      customer_id: customer.id,
      status: 'open',
      space_type: 'apartment',
      district: { name: { ko: '마포구 망원동' } },
      tasks: [
        { category: 'lighting', quantity: 3 },
        { category: 'leakage_check', quantity: 1, detail_codes: ['trips_in_rain'] },
      ],
    },
  ]);
  expect(await screen.findByText('What happens next')).toBeOnTheScreen();
  expect(await controls.list({ collection: collections.payments })).toEqual([]);
});

test('acceptance check 3: with only outlets and switches chosen, the picker lists only those items', async () => {
  const createItem = (category, name) => createMaterial(controls, { category, name: { ko: name, en: name } });
  await Promise.all([
    createItem('outlet_switch', 'Double outlet'),
    createItem('outlet_switch', 'Dimmer switch'),
    createItem('lighting', 'Room light'),
    createItem('breaker_panel', 'Main breaker'),
  ]);
  await resumeDraft(addTask(removeTask(createSampleDraft(), 'lighting'), 'outlet_switch'));
  await pressControl(/^Next/);
  await findQuestion('outlet_switch');
  await pressControl('Next');
  await pressControl('Change Materials');

  await pressControl(/I'll pick them myself/, 'radio');

  expect(await screen.findByText('Double outlet')).toBeOnTheScreen();
  expect(screen.getByText('Dimmer switch')).toBeOnTheScreen();
  expect(screen.queryByText(/Room light|Main breaker/)).toBeNull();
});

test('acceptance check 4: a request 12 km away is listed only after the radius grows from 10 to 15 km', async () => {
  const customer = await controls.createUser('customer');
  const position = { lat: SAMPLE_AREA.lat - 12 / KM_PER_LATITUDE_DEGREE, lng: SAMPLE_AREA.lng };
  const { district } = await controls.call(customer, findNearestDistrictContract, position);
  await submitSampleRequest(controls, customer, { address: { ...SAMPLE_ADDRESS, ...position, district } });
  await launchApp({ user: await createVerifiedPro(controls) });
  await screen.findByText('No requests nearby.');
  expect(screen.queryByText('3 lights · Leakage check')).toBeNull();

  await pressControl('Within 10 km');
  await pressControl('15 km', 'radio');
  await pressControl('Save');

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
  await pressControl(/3 lights · Leakage check/);
  await pressControl('Write a quote');
  for (const [label, amount] of amounts) await typeText(label, amount);
  expect(screen.getByLabelText('₩137,000')).toBeOnTheScreen();
  expect(screen.getByText('You receive ₩123,300 after the 10% fee')).toBeOnTheScreen();
  await pressControl(/Send quote/);
  await screen.findByText('Awaiting reply');

  const quotes = await controls.list({ collection: collections.quotes });
  expect(quotes).toMatchObject([{ total_krw: 137_000 }]);
  expect(await controls.listPushes()).toMatchObject([
    { token: 'customer-token', reference: { event: 'quote_received', ref_id: quotes[0].id } },
  ]);

  await launchApp({ user: customer });
  await openRoute('QuoteDetail', { quoteId: quotes[0].id });
  for (const [label, amount] of amounts) {
    expect(await screen.findByLabelText(`${label}, ₩${amount}`)).toBeOnTheScreen();
  }
});

test('acceptance check 7: a declined payment fails, shows Retry and creates no job', async () => {
  const { customer, target } = await createAcceptedRequest(controls);
  setCheckoutOutcome(controls, 'decline');
  await launchApp({ user: customer });
  await openRoute('Payment', { target });

  await pressControl(/^Pay/);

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
  await openRoute('QuoteDetail', { quoteId: quotes[0].id });

  await pressControl(/^Accept/);
  await pressControl(/^Pay/);

  await waitFor(() => expect(getRouteName()).toBe('JobDetail'));
  expect((await controls.get(paths.job(request.id))).status).toBe('scheduled');
  const storedQuotes = await Promise.all(quotes.map(({ id }) => controls.get(paths.quote(id))));
  expect(storedQuotes.map(({ status }) => status)).toEqual(['accepted', 'declined', 'declined']);

  await launchApp({ user: pros[0] });
  await openRoute('JobDetail', { jobId: request.id });
  expect(await screen.findByText(new RegExp(SAMPLE_ADDRESS.street))).toBeOnTheScreen();
  expect(screen.getByText(new RegExp(SAMPLE_ADDRESS.unit))).toBeOnTheScreen();
});

test('acceptance check 9: start, finish and approval complete the job and open the review', async () => {
  const { customer, pro, job } = await createJobInStatus(controls, 'scheduled');
  await launchApp({ user: pro });
  await openRoute('JobDetail', { jobId: job.id });
  await pressControl('Start work');
  await pressControl('Start now');
  await pressControl('Mark finished');
  await pressControl('Choose from library');
  await screen.findByText('Uploaded');
  await pressControl('Ask for approval');
  await screen.findByText('Waiting for the customer to approve');

  await launchApp({ user: customer });
  await openRoute('JobDetail', { jobId: job.id });
  await pressControl('Approve completion');
  await pressControl('Yes, approve');

  await screen.findByText('How did 밝은전기 do?');
  expect(getRouteName()).toBe('Review');
  expect(await controls.get(paths.job(job.id))).toMatchObject({
    status: 'completed',
    after_photo_keys: [expect.any(String)],
  });
});

test('acceptance check 10: the scheduled check completes a job after 72 hours', async () => {
  const { customer, job } = await createJobInStatus(controls, 'finished');
  await launchApp({ user: customer });
  await openRoute('JobDetail', { jobId: job.id });
  await screen.findByText(/^Auto-approves in 7[12] hours$/);

  await advanceClock(72 * HOUR_MS);
  await controls.runSweeps();

  await screen.findByText('Approved automatically');
  expect((await controls.get(paths.job(job.id))).status).toBe('completed');
});

test('acceptance check 11: a message sent offline shows a retry icon, then arrives once', async () => {
  const { customer, pro, threadId } = await createSampleThread(controls);
  await launchApp({ user: customer });
  await openRoute('Chat', { threadId });
  await screen.findByText('Send the first message');

  await setNetworkMode('offline');
  await typeText('Message', "I'm home at 10");
  await pressControl('Send');
  expect(await screen.findByRole('button', { name: 'Resend' })).toBeVisible();

  await setNetworkMode('online');
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Resend' })).toBeNull());

  await launchApp({ user: pro });
  await openRoute('Chat', { threadId });
  expect(await screen.findAllByText("I'm home at 10")).toHaveLength(1);
});

test('acceptance check 12: a second review is refused with "Already reviewed"', async () => {
  const { customer, job } = await createJobInStatus(controls, 'completed');
  await launchApp({ user: customer });
  await openRoute('Review', { jobId: job.id });
  await pressControl('2 stars', 'radio');
  await submitSampleReview(controls, job, { stars: 5 });

  await pressControl('Post the review');

  await screen.findByText('Already reviewed');
  expect((await controls.get(paths.review(job.id))).stars).toBe(5);
});
