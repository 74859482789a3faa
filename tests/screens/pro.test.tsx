import { cancelRequestContract, collections, paths, rejectProContract } from '@bulbit/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { createPaidJob } from '../../dev/scenarios/payment';
import { applyAsPro, createVerifiedPro } from '../../dev/scenarios/pro';
import { createQuotedRequest } from '../../dev/scenarios/quote';
import { submitSampleRequest } from '../../dev/scenarios/request';
import {
  controls,
  getRouteName,
  launchApp,
  openRoute,
  pressControl,
  pressAndroidBack,
  setNetworkMode,
  typeText,
} from '../support/phone';

const LABOR = '3 lights, Labor';

const listQuotes = () => controls.list({ collection: collections.quotes, orderBy: [['created_at', 'asc']] });
const submitRequest = async (overrides) =>
  submitSampleRequest(controls, await controls.createUser('customer'), overrides);

async function addPhoto() {
  await pressControl('Choose from library');
  await screen.findByText('Uploaded');
}

describe('onboarding', () => {
  test('a new professional lands in it and applies one question at a time', async () => {
    const pro = await controls.createUser('pro');
    await launchApp({ user: pro });
    await typeText('Legal name', ' 박정호 ');
    await pressControl('Next');
    await pressControl(/Individual qualification/, 'radio');
    await pressControl('Next');
    await typeText('License number', '21401050123A');
    await pressControl('Next');
    await typeText('Business name', '밝은전기');
    await typeText('Business registration number', '1052248210');
    await pressControl('Next');
    await addPhoto();
    await pressControl('Next');
    await screen.findByText(/Cover the resident registration number/);
    await addPhoto();
    await pressControl('Next');
    await pressControl(/Use my location/);
    await pressControl('Increase radius');
    await pressControl('Next');
    await pressControl('Lights', 'checkbox');
    await pressControl('Next');
    await pressControl('Next');
    await pressControl('Submit for verification');

    await waitFor(() => expect(getRouteName()).toBe('VerificationStatus'));
    expect(await controls.get(paths.pro(pro.id))).toMatchObject({
      status: 'pending',
      license_type: 'individual',
      registration_no: '105-22-48210',
      categories: ['lighting'],
    });
    expect((await controls.get(paths.proCredentials(pro.id))).legal_name).toBe('박정호');
    expect((await controls.get(paths.serviceArea(pro.id))).radius_km).toBe(11);
  });

  test('the draft survives a restart, and Android back returns to the previous answer', async () => {
    await launchApp({ user: await controls.createUser('pro') });
    await typeText('Legal name', '정하늘');
    await pressControl('Next');

    await launchApp();
    await screen.findByText(/Which license/);
    await pressAndroidBack();

    expect(await screen.findByLabelText('Legal name')).toHaveDisplayValue('정하늘');
  });

  test('a rejection appears live, and a resubmission needs only a new ID photo', async () => {
    const pro = await controls.createUser('pro');
    const { submitted_at } = await applyAsPro(controls, pro);
    await launchApp({ user: pro });
    await pressControl('See verification status');
    await screen.findByText('Document check');
    const rejection = { pro_id: pro.id, submitted_at, reason: 'The ID is blurred' };
    await controls.call(await controls.createUser('operator'), rejectProContract, rejection);
    await screen.findByText('The ID is blurred');

    await pressControl('Fix and resubmit');
    await pressControl(/ID photo/);
    await addPhoto();
    await pressControl('Done');
    await pressControl('Submit for verification');

    expect(await screen.findByRole('button', { name: 'Edit application' })).toBeOnTheScreen();
  });
});

describe('the work profile', () => {
  async function openCategoryEditor() {
    const pro = await createVerifiedPro(controls, { categories: ['lighting'] });
    await launchApp({ user: pro });
    await openRoute('ProSettings');
    await pressControl(/Categories/);
    await pressControl('Breaker box', 'checkbox');
    return pro;
  }

  test('saved categories show at once and keep the verification', async () => {
    await openCategoryEditor();
    await pressControl('Save');
    expect(await screen.findByText('Lights · Breakers')).toBeOnTheScreen();
    expect(screen.getByText('Verified')).toBeOnTheScreen();
  });

  test('leaving with an unsaved change asks first', async () => {
    const pro = await openCategoryEditor();
    await pressControl('Back');
    await pressControl('Leave');
    await waitFor(() => expect(getRouteName()).toBe('ProSettings'));
    expect((await controls.get(paths.pro(pro.id))).categories).toEqual(['lighting']);
  });
});

describe('the feed', () => {
  test('the category filter narrows the list', async () => {
    await submitRequest();
    await submitRequest({ tasks: [{ category: 'breaker_panel', quantity: 2 }] });
    await launchApp({ user: await createVerifiedPro(controls) });
    await screen.findByText('3 lights · Leakage check');
    await pressControl('All my categories');
    await pressControl('Breaker box', 'radio');
    expect(await screen.findByText('2 breakers')).toBeOnTheScreen();
    expect(screen.queryByText('3 lights · Leakage check')).toBeNull();
  });

  test('pulling down shows a new request', async () => {
    await launchApp({ user: await createVerifiedPro(controls) });
    await screen.findByText('No requests nearby.');
    await submitRequest();
    await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
    expect(await screen.findByText('3 lights · Leakage check')).toBeOnTheScreen();
  });

  test('a request that has closed says so, and is gone on the way back', async () => {
    const request = await submitRequest();
    await launchApp({ user: await createVerifiedPro(controls) });
    await screen.findByText('3 lights · Leakage check');
    await controls.call({ id: request.customer_id }, cancelRequestContract, { request_id: request.id });

    await pressControl(/3 lights/);
    await screen.findByText('This request is not taking quotes now.');
    await pressControl('See other requests');

    expect(await screen.findByText('No requests nearby.')).toBeOnTheScreen();
  });

  test('a request that has closed since it was last opened does not show as open again', async () => {
    const request = await submitRequest();
    await launchApp({ user: await createVerifiedPro(controls) });
    await openRoute('QuoteEditor', { requestId: request.id });
    await screen.findByLabelText(LABOR);
    await pressAndroidBack();
    await controls.call({ id: request.customer_id }, cancelRequestContract, { request_id: request.id });

    await openRoute('ProRequest', { requestId: request.id });

    expect(await screen.findByText('This request is not taking quotes now.')).toBeOnTheScreen();
  });
});

describe('the quote editor', () => {
  async function openEditor(pro) {
    const request = await submitRequest();
    await launchApp({ user: pro ?? (await createVerifiedPro(controls)) });
    await openRoute('QuoteEditor', { requestId: request.id });
    await screen.findByLabelText(LABOR);
    return request;
  }

  test('failure case 3: an amount is read as typed, or refused with its reason and kept', async () => {
    await openEditor();
    for (const [text, message] of [
      ['10,000,001', 'Labor can be at most ₩10,000,000.'],
      ['-5000', "Labor can't be negative."],
      ['35.5', 'Labor must be whole won, without a decimal point.'],
    ]) {
      await typeText(LABOR, text);
      expect(screen.getByText(message)).toBeOnTheScreen();
      expect(screen.getByLabelText(LABOR)).toHaveDisplayValue(text);
      expect(screen.getByRole('button', { name: /Send quote/ })).toBeDisabled();
    }

    await typeText(LABOR, '3만5천');
    fireEvent(screen.getByLabelText(LABOR), 'blur');
    expect(screen.getByLabelText(LABOR)).toHaveDisplayValue('35,000');
  });

  test('the last prices and a quick amount fill the fields with a tap each', async () => {
    await openEditor((await createQuotedRequest(controls)).pros[0]);
    await pressControl('Reuse ₩95,000 · 3 lights');
    fireEvent(screen.getByLabelText(LABOR), 'focus');
    await pressControl('+5,000 to Labor');
    expect(screen.getByLabelText('3 lights, Travel')).toHaveDisplayValue('20,000');
    expect(screen.getByLabelText(LABOR)).toHaveDisplayValue('45,000');
  });

  test('a draft written offline cannot be sent, and survives a restart', async () => {
    const request = await openEditor();
    await setNetworkMode('offline');
    await typeText(LABOR, '40000');
    expect(screen.getByText('Connect to the internet to continue.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Send quote/ })).toBeDisabled();

    await setNetworkMode('online');
    await launchApp();
    await openRoute('QuoteEditor', { requestId: request.id });
    expect(await screen.findByLabelText(LABOR)).toHaveDisplayValue('40,000');
  });

  test('a retry after a lost reply leaves one quote', async () => {
    await openEditor();
    await typeText(LABOR, '40000');
    await setNetworkMode('losing_replies');
    await pressControl(/Send quote/);
    await screen.findByText(/couldn't reach the server/);
    await setNetworkMode('online');
    await pressControl(/Send quote/);
    await screen.findByText('Awaiting reply');
    expect(await listQuotes()).toMatchObject([{ status: 'sent', total_krw: 40_000 }]);
  });
});

describe('an own quote', () => {
  async function openQuote() {
    const { pros, quotes } = await createQuotedRequest(controls);
    await launchApp({ user: pros[0] });
    await openRoute('ProQuote', { quoteId: quotes[0].id });
  }

  test('a replacement starts from the old amounts and withdraws the old quote', async () => {
    await openQuote();
    await pressControl('Replace quote');
    await typeText(LABOR, '43,000');
    await pressControl(/Send quote/);
    await screen.findByText('Quote sent');
    expect(await listQuotes()).toMatchObject([
      { status: 'withdrawn', total_krw: 137_000 },
      { status: 'sent', total_krw: 140_000 },
    ]);
  });

  test('a withdrawal is confirmed, and then offers a new quote', async () => {
    await openQuote();
    await pressControl('Withdraw quote');
    await pressControl('Withdraw');
    await screen.findByText('Withdrawn');
    expect(await screen.findByRole('button', { name: 'Send a new quote' })).toBeOnTheScreen();
  });

  test('a paid quote opens its job', async () => {
    const { pro, quote } = await createPaidJob(controls);
    await launchApp({ user: pro });
    await openRoute('ProQuote', { quoteId: quote.id });
    await pressControl('Open the job');
    expect(getRouteName()).toBe('JobDetail');
  });
});

describe('the verification queue', () => {
  test('lists the oldest application first, and drops it after the approval', async () => {
    for (const business_name of ['Old Electric', 'New Electric']) {
      await applyAsPro(controls, await controls.createUser('pro'), { business_name });
    }
    await launchApp({ user: await controls.createUser('operator') });
    await screen.findByText('2 waiting, oldest first');
    expect(screen.getAllByText(/Electric$/)[0]).toHaveTextContent('Old Electric');

    await pressControl(/Old Electric/);
    await pressControl('Approve');
    await pressControl('Approve application');

    expect(await screen.findByText('1 waiting, oldest first')).toBeOnTheScreen();
  });

  test('an operator suspends with a reason and restores', async () => {
    await createVerifiedPro(controls);
    await launchApp({ user: await controls.createUser('operator') });
    await pressControl('Verified', 'radio');
    await pressControl(/밝은전기/);
    await pressControl('Suspend');
    await typeText('Reason', 'License expired');
    await pressControl('Suspend electrician');
    await screen.findByText('Electrician suspended');
    await screen.findByText('Reason for the suspension');

    await pressControl('Restore');
    await typeText('Reason', 'License renewed');
    await pressControl('Lift suspension');
    expect(await screen.findByText('Verified')).toBeOnTheScreen();
  });
});
