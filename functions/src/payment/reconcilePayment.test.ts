import {
  cancelJobContract,
  cancelOrderContract,
  collections,
  HOUR_MS,
  MINUTE_MS,
  paths,
  reconcilePaymentContract,
  retryRefundContract,
  startPaymentContract,
  undoAcceptanceContract,
} from '@bulbit/domain';
import { afterEach, describe, expect, test, vi } from 'vitest';

import { createMaterial } from '../../../dev/scenarios/material';
import { placeSampleOrder } from '../../../dev/scenarios/order';
import {
  acceptSampleQuote,
  beginCheckout,
  createAcceptedRequest,
  createPaidJob,
  payForTarget,
  startSamplePayment,
} from '../../../dev/scenarios/payment';
import { setUpBackend } from '../../../tests/support/functions';
import { startPayment } from './startPayment';

const { controls, dependencies, fakeGateway } = setUpBackend();

afterEach(() => vi.restoreAllMocks());

const listPayments = () => controls.list({ collection: collections.payments });
const listJobs = () => controls.list({ collection: collections.jobs });
const listRefunds = () => controls.list({ collection: collections.refunds });
const reconcilePayment = ({ customer, target }) =>
  controls.call(customer, reconcilePaymentContract, { target });

async function runSweepsAfter(durationMs) {
  await controls.advanceClock(durationMs);
  await controls.runSweeps();
}

/** An order of 25,000 KRW: the cheapest target to set up. */
async function createUnpaidOrder() {
  const [customer, material] = await Promise.all([controls.createUser('customer'), createMaterial(controls)]);
  const order = await placeSampleOrder(controls, customer, [material]);
  return { customer, order, target: { kind: 'order', id: order.id } };
}

/** Lets the gateway complete `method` once, then fails the transaction that would record the result. */
function failAfterGatewayCall(method) {
  const callGateway = fakeGateway.gateway[method];
  vi.spyOn(fakeGateway.gateway, method).mockImplementationOnce(async (...parameters) => {
    const result = await callGateway(...parameters);
    vi.spyOn(dependencies.database.firestore, 'runTransaction').mockRejectedValueOnce(
      new Error('Interrupted'),
    );
    return result;
  });
}

describe('startPayment', () => {
  test('is refused without a gateway', async () => {
    const { customer, target } = await createUnpaidOrder();
    const caller = { uid: customer.id, ipAddress: '' };
    await expect(
      startPayment.invoke({ ...dependencies, paymentGateway: null }, caller, { target, amount_krw: 25_000 }),
    ).rejects.toMatchObject({ reason: 'payment_unavailable' });
  });

  test("refuses another customer's target", async () => {
    const { target } = await createUnpaidOrder();
    await expect(
      startSamplePayment(controls, await controls.createUser('customer'), target),
    ).rejects.toMatchObject({
      reason: 'forbidden',
    });
  });

  test('refuses an amount that differs from the total', async () => {
    const { customer, target } = await createUnpaidOrder();
    await expect(
      controls.call(customer, startPaymentContract, { target, amount_krw: 100 }),
    ).rejects.toMatchObject({
      reason: 'payment_amount_changed',
    });
  });

  test('a retry is a new payment that does not extend the window', async () => {
    const { customer, target } = await createUnpaidOrder();
    const first = await payForTarget(controls, customer, target, 'decline');
    await controls.advanceClock(20 * MINUTE_MS);
    const second = await payForTarget(controls, customer, target, 'cancel');
    expect(second).toMatchObject({ attempt_number: 2, due_at: first.due_at, failure_reason: 'cancelled' });

    await controls.advanceClock(10 * MINUTE_MS);
    await expect(startSamplePayment(controls, customer, target)).rejects.toMatchObject({
      reason: 'payment_window_closed',
    });
  });

  test('resumes the same payment after the gateway failed to create it', async () => {
    const { customer, target } = await createUnpaidOrder();
    await controls.setGatewayFault('unreachable');
    await expect(startSamplePayment(controls, customer, target)).rejects.toMatchObject({
      reason: 'payment_gateway_unreachable',
    });

    await controls.setGatewayFault('none');
    expect(await payForTarget(controls, customer, target)).toMatchObject({
      attempt_number: 1,
      status: 'captured',
    });
  });

  test('failure case 14: concurrent calls create one payment', async () => {
    const { customer, target } = await createUnpaidOrder();
    await Promise.all([1, 2].map(() => startSamplePayment(controls, customer, target)));
    expect(await listPayments()).toHaveLength(1);
  });
});

describe('reconcilePayment', () => {
  test('failure case 14: two confirmations give one capture and one job', async () => {
    const scenario = await createAcceptedRequest(controls);
    await beginCheckout(controls, scenario.customer, scenario.target);
    await Promise.all([reconcilePayment(scenario), reconcilePayment(scenario)]);

    expect(await listJobs()).toHaveLength(1);
    expect(await controls.listCharges()).toMatchObject([{ capturedKrw: 137_000, refundedKrw: 0 }]);
  });

  test('the sweep creates the job once after an interruption between the capture and the transaction', async () => {
    const scenario = await createAcceptedRequest(controls);
    await beginCheckout(controls, scenario.customer, scenario.target);
    failAfterGatewayCall('confirm');
    await expect(reconcilePayment(scenario)).rejects.toThrow('Interrupted');
    expect(await controls.listCharges()).toMatchObject([{ capturedKrw: 137_000 }]);
    expect(await listJobs()).toEqual([]);

    await runSweepsAfter(HOUR_MS);
    const jobs = await listJobs();
    await runSweepsAfter(HOUR_MS);
    expect(jobs).toMatchObject([{ status: 'scheduled' }]);
    expect(await listJobs()).toEqual(jobs);
    expect(await listRefunds()).toEqual([]);
  });

  test('a timeout keeps the payment pending and blocks a second attempt until it has failed', async () => {
    const { customer, target } = await createUnpaidOrder();
    const payment = await payForTarget(controls, customer, target, 'timeout_without_capture');
    expect(payment).toMatchObject({ status: 'pending', is_result_unknown: true });
    await expect(startSamplePayment(controls, customer, target)).rejects.toMatchObject({
      reason: 'payment_being_checked',
    });

    await runSweepsAfter(MINUTE_MS);
    expect(await listPayments()).toMatchObject([{ status: 'failed', failure_reason: 'timed_out' }]);
  });

  test('a checkout that is finished after the window charges nothing', async () => {
    const scenario = await createUnpaidOrder();
    const paymentId = await startSamplePayment(controls, scenario.customer, scenario.target);
    await controls.advanceClock(30 * MINUTE_MS);
    await controls.completeCheckout(paymentId, 'success');
    await reconcilePayment(scenario);

    expect(await controls.listCharges()).toMatchObject([{ capturedKrw: 0 }]);
    expect((await controls.get(paths.order(scenario.order.id))).status).toBe('cancelled');
  });

  test('a capture after the reversion is refunded and creates no job', async () => {
    const { customer, target } = await createAcceptedRequest(controls);
    await payForTarget(controls, customer, target, 'late_capture');
    await runSweepsAfter(30 * MINUTE_MS);
    expect(await listPayments()).toMatchObject([{ status: 'failed', failure_reason: 'abandoned' }]);

    await runSweepsAfter(11 * MINUTE_MS);
    expect(await listPayments()).toMatchObject([
      { status: 'refunded', failure_reason: 'late_capture', refunded_krw: 137_000 },
    ]);
    expect(await listJobs()).toEqual([]);
  });

  test('a capture from an undone acceptance does not pay for the next one', async () => {
    const { customer, target, quote } = await createAcceptedRequest(controls);
    await payForTarget(controls, customer, target, 'timeout_with_capture');
    await controls.call(customer, undoAcceptanceContract, { quote_id: quote.id });
    await acceptSampleQuote(controls, customer, quote);
    await runSweepsAfter(11 * MINUTE_MS);

    expect(await controls.listCharges()).toMatchObject([{ capturedKrw: 137_000, refundedKrw: 137_000 }]);
    expect((await controls.get(paths.request(target.id))).status).toBe('accepted');
  });

  test('a capture of another amount is refunded, and the order stays unpaid', async () => {
    const { customer, target } = await createUnpaidOrder();
    expect(await payForTarget(controls, customer, target, 'wrong_amount')).toMatchObject({
      status: 'refunded',
      failure_reason: 'amount_mismatch',
      refunded_krw: 12_500,
    });
    expect((await controls.get(paths.order(target.id))).status).toBe('pending_payment');
  });

  test('an abandoned payment is watched for 24 hours, and longer while the gateway is unreachable', async () => {
    const { customer, target } = await createUnpaidOrder();
    await startSamplePayment(controls, customer, target);
    await runSweepsAfter(HOUR_MS);
    await runSweepsAfter(22 * HOUR_MS);
    await controls.setGatewayFault('unreachable');
    await runSweepsAfter(2 * HOUR_MS);
    expect(await listPayments()).toMatchObject([{ status: 'failed', next_check_at: expect.any(Number) }]);

    await controls.setGatewayFault('none');
    await runSweepsAfter(HOUR_MS);
    expect(await listPayments()).toMatchObject([{ status: 'failed', next_check_at: null }]);
  });
});

describe('refunds', () => {
  async function cancelPaidOrder(beforeCancel) {
    const { customer, target } = await createUnpaidOrder();
    await payForTarget(controls, customer, target);
    await beforeCancel();
    await controls.call(customer, cancelOrderContract, { order_id: target.id });
    const [refund] = await listRefunds();
    return { customer, refund };
  }

  test('a payment for a job and an order stays captured until both are refunded', async () => {
    const material = await createMaterial(controls);
    const materials = [{ material_id: material.id, quantity: 1, price_krw: 25_000 }];
    const { customer, job } = await createPaidJob(controls, { request: { materials } });
    await controls.call(customer, cancelOrderContract, { order_id: job.order_id });
    expect(await listPayments()).toMatchObject([
      { status: 'captured', amount_krw: 162_000, refunded_krw: 25_000 },
    ]);

    await controls.call(customer, cancelJobContract, { job_id: job.id, reason: '이사해요' });
    expect(await listPayments()).toMatchObject([{ status: 'refunded', refunded_krw: 162_000 }]);
  });

  test('the sweep records a refund once after an interruption between the gateway and the transaction', async () => {
    const { refund } = await cancelPaidOrder(() => failAfterGatewayCall('refundPayment'));
    expect(refund.status).toBe('pending');
    expect(await controls.listCharges()).toMatchObject([{ refundedKrw: 25_000 }]);

    await runSweepsAfter(5 * MINUTE_MS);
    await runSweepsAfter(5 * MINUTE_MS);
    expect(await listPayments()).toMatchObject([{ status: 'refunded', refunded_krw: 25_000 }]);
    expect(await controls.listCharges()).toMatchObject([{ refundedKrw: 25_000 }]);
  });

  test('the sweep retries a failed refund, and the customer is told when it is done', async () => {
    const { customer, refund } = await cancelPaidOrder(() => controls.setGatewayFault('refund_failure'));
    expect(refund).toMatchObject({ status: 'failed', failure_count: 1 });

    await controls.setGatewayFault('none');
    await runSweepsAfter(5 * MINUTE_MS);
    expect(await listRefunds()).toMatchObject([{ status: 'done', next_attempt_at: null }]);
    expect(
      await controls.list({
        collection: collections.notifications,
        where: [['event', '==', 'order_refunded']],
      }),
    ).toMatchObject([{ user_id: customer.id }]);
  });

  test('only an operator can retry a refund, and the retry is logged', async () => {
    const { customer, refund } = await cancelPaidOrder(() => controls.setGatewayFault('refund_failure'));
    const retryRefund = (user) => controls.call(user, retryRefundContract, { refund_id: refund.id });
    await expect(retryRefund(customer)).rejects.toMatchObject({ reason: 'forbidden' });
    await expect(retryRefund(await controls.createUser('operator'))).rejects.toMatchObject({
      reason: 'refund_failed_again',
    });

    expect(
      await controls.list({
        collection: collections.operatorActions,
        where: [['kind', '==', 'retry_refund']],
      }),
    ).toMatchObject([{ target_id: refund.id }]);
  });
});
