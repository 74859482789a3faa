import { cancelRequestContract, DURATIONS_MS, MINUTE_MS, paths } from '@bulbit/domain';
import { expect, test } from 'vitest';

import { createAcceptedRequest } from '../../../dev/scenarios/payment';
import { createQuotedRequest } from '../../../dev/scenarios/quote';
import { submitSampleRequest } from '../../../dev/scenarios/request';
import { setUpBackend } from '../../../tests/support/functions';

const { controls } = setUpBackend();

const cancelRequest = (customer, { id }) =>
  controls.call(customer, cancelRequestContract, { request_id: id });
const getStatus = async ({ id }) => (await controls.get(paths.request(id))).status;

async function createOpenRequest() {
  const customer = await controls.createUser('customer');
  return { customer, request: await submitSampleRequest(controls, customer) };
}

test('canceling unlists the request and declines its quotes', async () => {
  const { customer, request, quotes } = await createQuotedRequest(controls);
  await cancelRequest(customer, request);

  expect(await controls.get(paths.request(request.id))).toMatchObject({
    status: 'cancelled',
    is_listed: false,
    quote_count: 0,
  });
  expect((await controls.get(paths.quote(quotes[0].id))).status).toBe('declined');
});

test('a repeated cancellation succeeds', async () => {
  const { customer, request } = await createOpenRequest();
  await cancelRequest(customer, request);
  await expect(cancelRequest(customer, request)).resolves.toBeNull();
});

test("another customer's request cannot be cancelled", async () => {
  const { request } = await createOpenRequest();
  await expect(cancelRequest(await controls.createUser('customer'), request)).rejects.toMatchObject({
    reason: 'forbidden',
  });
});

test('an accepted request cannot be cancelled', async () => {
  const { customer, request } = await createAcceptedRequest(controls);
  await expect(cancelRequest(customer, request)).rejects.toMatchObject({ reason: 'invalid_status' });
});

test('canceling an overdue request expires it', async () => {
  const { customer, request } = await createOpenRequest();
  await controls.advanceClock(DURATIONS_MS.requestLifetime);
  await cancelRequest(customer, request);
  expect(await getStatus(request)).toBe('expired');
});

test('the sweep expires a request after 7 days and not before', async () => {
  const { request } = await createOpenRequest();
  await controls.setTime(request.expires_at - MINUTE_MS);
  await controls.runSweeps();
  expect(await getStatus(request)).toBe('open');

  await controls.advanceClock(MINUTE_MS);
  await controls.runSweeps();
  expect(await controls.get(paths.request(request.id))).toMatchObject({
    status: 'expired',
    is_listed: false,
  });
});

test('the customer is told of the expiry', async () => {
  const { customer, request } = await createOpenRequest();
  await controls.setTime(request.expires_at);
  await controls.runSweeps();
  expect(
    await controls.find(paths.notification(`${customer.id}:request_expired:${request.id}`)),
  ).not.toBeNull();
});

test('a request does not expire during its payment window', async () => {
  const { request } = await createAcceptedRequest(controls);
  await controls.write({ [paths.request(request.id)]: { expires_at: (await controls.getTime()) - 1 } });
  await controls.runSweeps();
  expect(await getStatus(request)).toBe('accepted');
});
