import { cancelOrderContract, collections, DAY_MS, MINUTE_MS, paths } from '@bulbit/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';

import { SAMPLE_ADDRESS } from '../../dev/scenarios/location';
import { createMaterial } from '../../dev/scenarios/material';
import { placeSampleOrder } from '../../dev/scenarios/order';
import { createAcceptedRequest, payForTarget } from '../../dev/scenarios/payment';
import { createQuotedRequest } from '../../dev/scenarios/quote';
import { setCheckoutOutcome } from '../support/mocks/payment';
import {
  advanceClock,
  controls,
  launchApp,
  openRoute,
  pressControl,
  pressAndroidBack,
  setAppState,
  setNetworkMode,
  typeText,
  waitForRoute,
} from '../support/phone';

const listPayments = () => controls.list({ collection: collections.payments });

async function createUnpaidOrder() {
  const customer = await controls.createUser('customer');
  const order = await placeSampleOrder(controls, customer, [await createMaterial(controls)]);
  return { customer, target: { kind: 'order', id: order.id } };
}

async function openPayment({ customer, target }) {
  await launchApp({ user: customer });
  await openRoute('Payment', { target });
}

async function openQuote({ customer, quotes }) {
  await launchApp({ user: customer });
  await openRoute('QuoteDetail', { quoteId: quotes[0].id });
}

describe('quotes', () => {
  test('the cards sort by price, then by the chosen order, and the comparison marks the lowest', async () => {
    const { customer, request, quotes } = await createQuotedRequest(controls, { quoteCount: 2 });
    await controls.write({ [paths.quote(quotes[1].id)]: { pro: { rating_avg: 4.8, rating_count: 64 } } });
    await launchApp({ user: customer });
    await openRoute('RequestDetail', { requestId: request.id });
    const listRatings = async () =>
      (await screen.findAllByText(/^(New electrician|4\.8 \(64\))$/)).map(
        (element) => element.props.children,
      );

    expect(await listRatings()).toEqual(['New electrician', '4.8 (64)']);
    await pressControl('Top rated', 'radio');
    expect(await listRatings()).toEqual(['4.8 (64)', 'New electrician']);

    await pressControl('Compare side by side');
    expect(await screen.findByLabelText('밝은전기 · Lights Labor · 40,000 · Lowest')).toBeOnTheScreen();
    expect(screen.getByLabelText('한빛전기공사 · Lights Labor · 55,000')).toBeOnTheScreen();
  });

  test('accepting asks for a missing unit and phone number, and keeps what was typed', async () => {
    const scenario = await createQuotedRequest(controls, {
      request: { address: { ...SAMPLE_ADDRESS, unit: '' } },
    });
    await controls.write({ [paths.requestContact(scenario.request.id)]: { phone: null } });
    await openQuote(scenario);

    await pressControl(/^Accept/);
    await typeText('Building and unit', '502호');
    await typeText('Mobile number', '010-12');
    await pressControl(/^Save and accept/);
    expect(await screen.findByText('Enter a Korean mobile number that starts with 010.')).toBeOnTheScreen();

    await pressControl('Close');
    await pressControl(/^Accept/);
    expect(await screen.findByDisplayValue('502호')).toBeOnTheScreen();
    await typeText('Mobile number', '010 1234 5678');
    await pressControl(/^Save and accept/);
    await waitForRoute('Payment');
  });

  test('a sold-out material is named, and the customer continues without it', async () => {
    const material = await createMaterial(controls);
    const materials = [{ material_id: material.id, quantity: 2, price_krw: 25_000 }];
    const scenario = await createQuotedRequest(controls, { request: { materials } });
    await controls.write({ [paths.material(material.id)]: { stock: 0 } });
    await openQuote(scenario);

    await pressControl(/^Accept/);
    expect(await screen.findByText('LED room light 50 W is out of stock')).toBeOnTheScreen();
    await pressControl('Continue without it');
    expect(await screen.findByRole('button', { name: /^Pay/ })).toHaveTextContent(/137,000/);
  });

  test('a material that the customer removes is not charged', async () => {
    const material = await createMaterial(controls);
    const materials = [{ material_id: material.id, quantity: 2, price_krw: 25_000 }];
    await openQuote(await createQuotedRequest(controls, { request: { materials } }));
    await screen.findByText('Registration number');

    await pressControl(/^Remove/);
    await pressControl(/^Accept/);
    expect(await screen.findByRole('button', { name: /^Pay/ })).toHaveTextContent(/137,000/);
  });

  test('a quote past its validity says so and cannot be accepted', async () => {
    const scenario = await createQuotedRequest(controls);
    await advanceClock(6 * DAY_MS);
    await openQuote(scenario);

    expect(await screen.findByText('This quote has expired')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Accept/ })).toBeNull();
  });

  test('Accept and Pay are disabled offline, with the reason', async () => {
    await openQuote(await createQuotedRequest(controls));
    await screen.findByRole('button', { name: /^Accept/ });
    await setNetworkMode('offline');
    expect(await screen.findByText('Connect to the internet to accept this quote.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Accept/ })).toBeDisabled();

    await setNetworkMode('online');
    await pressControl(/^Accept/);
    await screen.findByRole('button', { name: /^Pay/ });
    await setNetworkMode('offline');
    expect(await screen.findByText('Connect to the internet to pay.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Pay/ })).toBeDisabled();
  });
});

describe('payment', () => {
  test('failure case 14: two presses of Pay in one tick open one checkout for one payment', async () => {
    await openPayment(await createUnpaidOrder());
    const button = await screen.findByRole('button', { name: /^Pay/ });
    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    await screen.findByText("The payment isn't finished");
    expect(openAuthSessionAsync).toHaveBeenCalledTimes(1);
    expect(await listPayments()).toHaveLength(1);
  });

  test('failure case 17: a browser dismissed after paying opens the job, directly above the tabs', async () => {
    setCheckoutOutcome(controls, 'success', { isDismissed: true });
    await openQuote(await createQuotedRequest(controls));
    await pressControl(/^Accept/);
    await pressControl(/^Pay/);

    await waitForRoute('JobDetail');
    await pressAndroidBack();
    await waitForRoute('Home');
  });

  test('failure case 17: a browser dismissed before paying resumes the same payment', async () => {
    await openPayment(await createUnpaidOrder());
    await pressControl(/^Pay/);
    await screen.findByText("The payment isn't finished");

    setCheckoutOutcome(controls, 'success');
    await pressControl(/^Continue/);
    await waitForRoute('OrderDetail');
    expect(await listPayments()).toMatchObject([{ status: 'captured' }]);
  });

  test('a timeout is being checked, offers no second attempt, and resolves when the app resumes', async () => {
    const scenario = await createUnpaidOrder();
    setCheckoutOutcome(controls, 'timeout_with_capture');
    await openPayment(scenario);
    await pressControl(/^Pay/);
    expect(await screen.findByText('Your payment is being checked')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Pay|Retry|Continue)/ })).toBeNull();

    await setAppState('background');
    await advanceClock(MINUTE_MS);
    await setAppState('active');
    await waitForRoute('OrderDetail');
  });

  test('undoing the acceptance returns to the request', async () => {
    const scenario = await createAcceptedRequest(controls);
    await openPayment(scenario);
    await pressControl('Undo acceptance');
    await pressControl('Yes, undo it');

    await waitForRoute('RequestDetail');
    expect((await controls.get(paths.request(scenario.request.id))).status).toBe('quoted');
  });

  test('the end of the countdown reverts the acceptance without the sweep', async () => {
    await openPayment(await createAcceptedRequest(controls));
    await screen.findByText('Time left to pay');
    await advanceClock(30 * MINUTE_MS);
    expect(await screen.findByText('The acceptance was undone')).toBeOnTheScreen();
  });

  test('an operator retries a failed refund, and it leaves the list', async () => {
    const { customer, target } = await createUnpaidOrder();
    await payForTarget(controls, customer, target, 'refund_failure');
    await controls.call(customer, cancelOrderContract, { order_id: target.id });
    await launchApp({ user: await controls.createUser('operator') });
    await openRoute('FailedRefunds');

    await pressControl('Retry refund now');
    expect(await screen.findByText('Failed 2 times')).toBeOnTheScreen();
    await pressControl('Retry refund now');
    expect(await screen.findByText('No failed refunds')).toBeOnTheScreen();
  });
});
