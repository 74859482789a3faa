import { cancelRequestContract, DURATIONS_MS, paths } from '@bulbit/domain';
import { screen, waitFor } from '@testing-library/react-native';

import { advanceJob } from '../../dev/scenarios/job';
import { SAMPLE_ADDRESS } from '../../dev/scenarios/location';
import { createMaterial } from '../../dev/scenarios/material';
import { uploadSamplePhoto } from '../../dev/scenarios/media';
import { createAcceptedRequest, createPaidJob } from '../../dev/scenarios/payment';
import { createQuotedRequest } from '../../dev/scenarios/quote';
import { submitSampleRequest } from '../../dev/scenarios/request';
import { controls, getRouteName, launchApp, openRoute, pressControl, setNetworkMode } from '../support/phone';
import { createSampleDraft } from '../support/sampleDraft';
import { findQuestion, launchCustomer, waitForSubmission } from '../support/wizardScreen';

const EMPTY_TEXT = /No requests yet/;

/** Presses each `[name, role]` once and types nothing, so the length of `taps` is the whole effort. */
async function submitByTaps(taps) {
  for (const [name, role] of taps) await pressControl(name, role);
  return { tapCount: taps.length, request: (await waitForSubmission()).at(-1) };
}

async function createOpenRequest(overrides) {
  const user = await controls.createUser('customer');
  return { user, request: await submitSampleRequest(controls, user, overrides) };
}

describe('tap counts', () => {
  const FIRST_TAPS = [['Lights'], [/Apartment/, 'radio'], [/^Next/], ['Next'], ['Continue without photos']];
  const LAST_TAPS = [[/Any day/, 'radio'], [/Leave it to/, 'radio'], ['Get free quotes']];

  test('a first request takes 10 taps from a task tile, and the next, with the saved address, 9', async () => {
    await launchCustomer();
    const first = await submitByTaps([...FIRST_TAPS, [/Use my location/], ['Next'], ...LAST_TAPS]);
    await pressControl('Back');
    const second = await submitByTaps([...FIRST_TAPS, [/Mangwon/, 'radio'], ...LAST_TAPS]);

    expect([first.tapCount, second.tapCount]).toEqual([10, 9]);
    expect(second.request.id).not.toBe(first.request.id);
  });

  test('Request again takes 2 taps, and repeats the answers, the photo and the unmasked note', async () => {
    const user = await controls.createUser('customer');
    const photo_keys = [await uploadSamplePhoto(controls, user, 'request')];
    const note = '010-1234-5678로 전화 주세요';
    const original = await submitSampleRequest(controls, user, { photo_keys, note });
    await controls.call(user, cancelRequestContract, { request_id: original.id });
    await launchApp({ user });

    const { tapCount, request } = await submitByTaps([['Request again'], ['Get free quotes']]);

    expect(tapCount).toBe(2);
    expect(request).toMatchObject({
      status: 'open',
      categories: original.categories,
      photo_keys,
      preferred_dates: [],
    });
    expect(await controls.get(paths.requestContact(request.id))).toMatchObject({
      note,
      address: SAMPLE_ADDRESS,
    });
  });
});

describe('Home', () => {
  test('failure case 11: opened offline, it shows the offline state and never the empty one', async () => {
    const { user } = await createOpenRequest();
    await launchApp({ user });
    await screen.findByText('3 lights · Leakage check');
    await setNetworkMode('offline');
    await launchApp();

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
    expect(screen.queryByText(EMPTY_TEXT)).toBeNull();
    await setNetworkMode('online');
    expect(await screen.findByText('3 lights · Leakage check')).toBeOnTheScreen();
  });

  test('a quoted request shows its count and lowest price, and opens the quotes', async () => {
    await launchApp({ user: (await createQuotedRequest(controls, { quoteCount: 2 })).customer });
    await screen.findByText('2 quotes');
    expect(screen.getByLabelText('₩137,000')).toBeOnTheScreen();

    await pressControl(/Compare quotes/);
    expect(await screen.findByText('You have 2 quotes')).toBeOnTheScreen();
    expect(screen.getByLabelText('2 of 10 electricians have quoted')).toBeOnTheScreen();
  });

  test('an accepted request leads to the payment', async () => {
    await launchApp({ user: (await createAcceptedRequest(controls)).customer });
    await pressControl('Continue to payment');
    expect(getRouteName()).toBe('Payment');
  });

  test('a completed request leads to the review', async () => {
    const paid = await createPaidJob(controls);
    await advanceJob(controls, paid, 'completed');
    await launchApp({ user: paid.customer });
    await pressControl('Write a review');
    expect(getRouteName()).toBe('Review');
  });

  test('a draft is discarded after a confirmation', async () => {
    await launchCustomer({ draft: createSampleDraft('dates') });
    await pressControl('Discard');
    await pressControl('Discard request');
    await screen.findByRole('button', { name: 'New request' });
    expect(screen.queryByText('Unfinished request')).toBeNull();
  });

  test('a draft whose request arrived after the wizard closed is no longer offered', async () => {
    const draft = createSampleDraft();
    const user = await launchCustomer({ draft });
    await screen.findByText(EMPTY_TEXT);
    await submitSampleRequest(controls, user, { request_id: draft.id });
    await waitFor(() => expect(screen.queryByText('Unfinished request')).toBeNull());
  });
});

describe('starting with an unfinished draft', () => {
  test('a task tile can add its task to the draft', async () => {
    await launchCustomer({ draft: createSampleDraft() });
    await pressControl('Outlets');
    await pressControl('Add to it and continue');
    await findQuestion('outlet_switch');
    await pressControl('Next');
    await findQuestion('review');
    expect(screen.getByText('Lights · Outlets')).toBeOnTheScreen();
  });

  test('starting over opens the first question without the old answers', async () => {
    await launchCustomer({ draft: createSampleDraft() });
    await pressControl('New request');
    await pressControl('Discard it and start over');
    expect(await screen.findByRole('radio', { name: /Apartment/ })).not.toBeChecked();
  });

  test("the Shop's material joins the draft", async () => {
    await createMaterial(controls);
    await launchCustomer({ draft: createSampleDraft() });
    await openRoute('Tabs', { screen: 'Shop' });
    await pressControl(/^LED room light/);
    await pressControl('Get free quotes');
    await pressControl('Add to it and continue');
    expect(await screen.findByText('1 material · ₩25,000')).toBeOnTheScreen();
  });
});

describe('Request detail', () => {
  async function openDetail({ user, request }) {
    await launchApp({ user });
    await openRoute('RequestDetail', { requestId: request.id });
  }

  test('its customer reads the details, the symptoms, the exact address and the unmasked note', async () => {
    await openDetail(await createOpenRequest({ note: '502호 {{count}}', symptom_codes: ['tingles'] }));
    await screen.findByText('502호 {{count}}');
    for (const text of ['Replace in the same spot', 'It tingles when I touch it', /월드컵로13길 22/]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('canceling needs a confirmation, and then offers Request again', async () => {
    const open = await createOpenRequest();
    await openDetail(open);
    await pressControl('Cancel request');
    await pressControl('Yes, cancel it');
    expect(await screen.findByRole('button', { name: 'Request again' })).toBeOnTheScreen();
    expect((await controls.get(paths.request(open.request.id))).status).toBe('cancelled');
  });

  test('an open confirmation is disabled when the connection drops', async () => {
    await openDetail(await createOpenRequest());
    await pressControl('Cancel request');
    await setNetworkMode('offline');
    expect(await screen.findByRole('button', { name: 'Yes, cancel it' })).toBeDisabled();
  });

  test('an overdue request shows as expired before the sweep has run', async () => {
    const open = await createOpenRequest();
    await controls.advanceClock(DURATIONS_MS.requestLifetime + 1000);
    await openDetail(open);
    expect(await screen.findByText('This request has expired')).toBeOnTheScreen();
    expect(screen.queryByText('Cancel request')).toBeNull();
  });
});
