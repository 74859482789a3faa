import {
  ACTIVE_JOB_STATUSES,
  cancelDeletionContract,
  DURATIONS_MS,
  deliverOrderContract,
  HOUR_MS,
  paths,
  requestDeletionContract,
  shipOrderContract,
} from '@bulbit/domain';
import { expect, test, vi } from 'vitest';

import { advanceJob } from '../../../dev/scenarios/job';
import { createMaterial } from '../../../dev/scenarios/material';
import { placeSampleOrder } from '../../../dev/scenarios/order';
import {
  beginCheckout,
  createAcceptedRequest,
  createPaidJob,
  payForTarget,
} from '../../../dev/scenarios/payment';
import { submitSampleRequest } from '../../../dev/scenarios/request';
import { setUpBackend } from '../../../tests/support/functions';

const { controls, dependencies } = setUpBackend();
const { deletionGracePeriod, deletionDeadline } = DURATIONS_MS;

const requestDeletion = (user) => controls.call(user, requestDeletionContract, {});
const cancelDeletion = (user) => controls.call(user, cancelDeletionContract, {});
const findProfile = (user) => controls.find(paths.user(user.id));
const getStatus = async (path) => (await controls.get(path)).status;

async function runSweepsAfter(durationMs) {
  await controls.advanceClock(durationMs);
  await controls.runSweeps();
}

test.each(ACTIVE_JOB_STATUSES)(
  'a job that is %s blocks both parties, and the refusal names it',
  async (status) => {
    const parties = await createPaidJob(controls);
    await advanceJob(controls, parties, status);
    const expected = { reason: 'deletion_blocked', details: { job_id: parties.job.id } };
    await expect(requestDeletion(parties.customer)).rejects.toMatchObject(expected);
    await expect(requestDeletion(parties.pro)).rejects.toMatchObject(expected);
  },
);

test('a payment that was captured but not yet recorded becomes a job and blocks the deletion', async () => {
  const { customer, target } = await createAcceptedRequest(controls);
  await beginCheckout(controls, customer, target);
  await expect(requestDeletion(customer)).rejects.toMatchObject({ reason: 'deletion_blocked' });
  expect((await findProfile(customer)).deletion_requested_at).toBeNull();
});

test("a customer's unpaid acceptance, request and order close at once", async () => {
  const { customer, request, quote } = await createAcceptedRequest(controls);
  const order = await placeSampleOrder(controls, customer, [await createMaterial(controls)]);
  await requestDeletion(customer);
  const statuses = [paths.request(request.id), paths.quote(quote.id), paths.order(order.id)].map(getStatus);
  expect(await Promise.all(statuses)).toEqual(['cancelled', 'declined', 'cancelled']);
});

test("a professional's unpaid acceptance is reverted and the quote withdrawn at once", async () => {
  const { pro, request, quote } = await createAcceptedRequest(controls);
  await requestDeletion(pro);
  expect(await getStatus(paths.quote(quote.id))).toBe('withdrawn');
  expect(await controls.get(paths.request(request.id))).toMatchObject({ acceptance: null, quote_count: 0 });
});

test('an account that awaits deletion can do nothing else', async () => {
  const customer = await controls.createUser('customer');
  await requestDeletion(customer);
  await expect(submitSampleRequest(controls, customer)).rejects.toMatchObject({ reason: 'account_deleting' });
});

test('an operator cannot request deletion', async () => {
  await expect(requestDeletion(await controls.createUser('operator'))).rejects.toMatchObject({
    reason: 'forbidden',
  });
});

test('the erasure comes 7 days after the first request, and not before', async () => {
  const customer = await controls.createUser('customer');
  await requestDeletion(customer);
  await runSweepsAfter(deletionGracePeriod - HOUR_MS);
  await requestDeletion(customer);
  expect(await findProfile(customer)).not.toBeNull();
  await runSweepsAfter(HOUR_MS);
  expect(await findProfile(customer)).toBeNull();
});

test('a cancelled deletion erases nothing', async () => {
  const customer = await controls.createUser('customer');
  await requestDeletion(customer);
  await cancelDeletion(customer);
  await runSweepsAfter(deletionDeadline);
  expect(await findProfile(customer)).toEqual(customer);
});

test('an undelivered order is flagged and delays the erasure until its delivery', async () => {
  const customer = await controls.createUser('customer');
  const operator = await controls.createUser('operator');
  const order = await placeSampleOrder(controls, customer, [await createMaterial(controls)]);
  await payForTarget(controls, customer, { kind: 'order', id: order.id });
  await requestDeletion(customer);
  await runSweepsAfter(deletionGracePeriod);
  expect((await findProfile(customer)).deletion_delay).toBe('undelivered_order');

  await controls.call(operator, shipOrderContract, {
    order_id: order.id,
    carrier: 'cj',
    tracking_number: '123456789012',
  });
  await controls.call(operator, deliverOrderContract, { order_id: order.id });
  await controls.runSweeps();
  expect(await findProfile(customer)).toBeNull();
});

test('an order that has not shipped by day 30 is refunded', async () => {
  const customer = await controls.createUser('customer');
  const order = await placeSampleOrder(controls, customer, [await createMaterial(controls)]);
  const payment = await payForTarget(controls, customer, { kind: 'order', id: order.id });
  await requestDeletion(customer);
  await runSweepsAfter(deletionDeadline);
  expect((await controls.get(paths.payment(payment.id))).status).toBe('refunded');
});

test('an unpaid payout is flagged and delays the erasure to day 30 at the latest', async () => {
  const parties = await createPaidJob(controls);
  await advanceJob(controls, parties, 'completed');
  await requestDeletion(parties.pro);
  await runSweepsAfter(deletionDeadline - HOUR_MS);
  expect((await findProfile(parties.pro)).deletion_delay).toBe('unpaid_payout');
  await runSweepsAfter(HOUR_MS);
  expect(await findProfile(parties.pro)).toBeNull();
});

test('an interrupted erasure cannot be cancelled, and the next sweep finishes it', async () => {
  const customer = await controls.createUser('customer');
  await requestDeletion(customer);
  vi.spyOn(dependencies.auth, 'deleteUser').mockRejectedValueOnce(new Error('Auth is unavailable'));
  await expect(runSweepsAfter(deletionGracePeriod)).rejects.toThrow('failedCount=1');
  await expect(cancelDeletion(customer)).rejects.toMatchObject({ reason: 'deletion_started' });
  await controls.runSweeps();
  expect(await findProfile(customer)).toBeNull();
});
