import { randomUUID } from 'node:crypto';

import {
  abandonOrderContract,
  cancelOrderAsOperatorContract,
  cancelOrderContract,
  collections,
  deliverOrderContract,
  MINUTE_MS,
  paths,
  placeOrderContract,
  shipOrderContract,
} from '@bulbit/domain';
import { beforeEach, describe, expect, test } from 'vitest';

import { advanceJob } from '../../../dev/scenarios/job';
import { SAMPLE_ADDRESS } from '../../../dev/scenarios/location';
import { createMaterial } from '../../../dev/scenarios/material';
import { placeSampleOrder } from '../../../dev/scenarios/order';
import { createPaidJob, payForTarget, startSamplePayment } from '../../../dev/scenarios/payment';
import { setUpBackend } from '../../../tests/support/functions';

const { controls } = setUpBackend();
let operator, customer, material, order;

beforeEach(async () => {
  [operator, customer, material] = await Promise.all([
    controls.createUser('operator'),
    controls.createUser('customer'),
    createMaterial(controls, { stock: 5 }),
  ]);
});

const getStock = async () => (await controls.get(paths.material(material.id))).stock;
const getOrder = () => controls.get(paths.order(order.id));
const getRefundedKrw = async () =>
  (await controls.get(paths.payment((await getOrder()).payment_id))).refunded_krw;
const callOnOrder = (user, contract, input) =>
  controls.call(user, contract, { order_id: order.id, ...input });
const shipOrder = (user = operator, trackingNumber = '6543-2109-8765') =>
  callOnOrder(user, shipOrderContract, { carrier: 'cj', tracking_number: trackingNumber });
const expectRefusal = (promise, reason) => expect(promise).rejects.toMatchObject({ reason });

describe('placing an order', () => {
  const createInput = (overrides) => ({
    id: randomUUID(),
    items: [{ material_id: material.id, quantity: 2, price_krw: 25_000 }],
    recipient_name: ' 김서연 ',
    recipient_phone: '010 1234 5678',
    address: SAMPLE_ADDRESS,
    ...overrides,
  });
  const placeOrder = (input, user = customer) => controls.call(user, placeOrderContract, input);

  test('computes the total and stores the recipient in normal form', async () => {
    expect(await placeOrder(createInput())).toMatchObject({
      status: 'pending_payment',
      total_krw: 50_000,
      recipient_name: '김서연',
      recipient_phone: '+821012345678',
      ship_address: '서울특별시 마포구 망원동 월드컵로13길 22 101동 502호',
    });
  });

  test('reserves the stock once when the call is repeated', async () => {
    const input = createInput();
    expect(await placeOrder(input)).toEqual(await placeOrder(input));
    expect(await getStock()).toBe(3);
  });

  test("refuses another customer's id", async () => {
    const input = createInput();
    await placeOrder(input);
    await expectRefusal(placeOrder(input, await controls.createUser('customer')), 'forbidden');
  });

  test('refuses a price that the catalog does not have', () =>
    expectRefusal(
      placeSampleOrder(controls, customer, [{ ...material, price_krw: 1 }]),
      'material_price_changed',
    ));

  test('refuses more than the stock, and names the material', async () => {
    await expect(placeSampleOrder(controls, customer, [{ ...material, quantity: 6 }])).rejects.toMatchObject({
      reason: 'material_unavailable',
      details: { material_id: material.id, name_en: material.name.en },
    });
  });

  test('refuses two lines of one material, no lines, and an address without a street', async () => {
    const { items } = createInput();
    for (const overrides of [
      { items: [...items, ...items] },
      { items: [] },
      { address: { ...SAMPLE_ADDRESS, street: ' ' } },
    ]) {
      await expectRefusal(placeOrder(createInput(overrides)), 'invalid_input');
    }
  });

  test('refuses a fourth unpaid order', async () => {
    for (let index = 0; index < 3; index += 1) await placeSampleOrder(controls, customer, [material]);
    await expectRefusal(placeSampleOrder(controls, customer, [material]), 'too_many_unpaid_orders');
  });

  test(
    'three concurrent buyers of the last item produce one order that can be paid',
    { timeout: 30_000 },
    async () => {
      const lastItem = await createMaterial(controls, { stock: 1 });
      const buyers = await Promise.all([1, 2, 3].map(() => controls.createUser('customer')));

      const results = await Promise.allSettled(
        buyers.map((buyer) => placeSampleOrder(controls, buyer, [lastItem])),
      );

      expect(results.flatMap(({ reason }) => reason?.reason ?? [])).toEqual([
        'material_unavailable',
        'material_unavailable',
      ]);
      const orders = await controls.list({ collection: collections.orders });
      expect(orders).toHaveLength(1);
      const buyer = buyers.find(({ id }) => id === orders[0].customer_id);
      expect((await payForTarget(controls, buyer, { kind: 'order', id: orders[0].id })).status).toBe(
        'captured',
      );
    },
  );
});

describe('an unpaid order', () => {
  beforeEach(async () => {
    order = await placeSampleOrder(controls, customer, [{ ...material, quantity: 2 }]);
  });
  /** The gateway captures the payment, and its reply times out. */
  async function captureWithTimeout() {
    await payForTarget(controls, customer, { kind: 'order', id: order.id }, 'timeout_with_capture');
    await controls.advanceClock(MINUTE_MS);
  }

  test('holds its stock for 30 minutes, then expires and releases it', async () => {
    await controls.advanceClock(29 * MINUTE_MS);
    await controls.runSweeps();
    expect(await getStock()).toBe(3);

    await controls.advanceClock(MINUTE_MS);
    await controls.runSweeps();
    expect(await getOrder()).toMatchObject({
      status: 'cancelled',
      cancellation: { cause: 'payment_timeout' },
    });
    expect(await getStock()).toBe(5);
  });

  test('does not expire when its payment was captured in time', async () => {
    await captureWithTimeout();
    await controls.advanceClock(31 * MINUTE_MS);
    await controls.runSweeps();
    expect((await getOrder()).status).toBe('paid');
  });

  test('is not abandoned when its payment has just been captured', async () => {
    await captureWithTimeout();
    await callOnOrder(customer, abandonOrderContract);
    expect((await getOrder()).status).toBe('paid');
  });

  test('is refunded when it is cancelled just after a capture', async () => {
    await captureWithTimeout();
    await callOnOrder(customer, cancelOrderContract);
    expect(await getRefundedKrw()).toBe(50_000);
  });

  test('gives up its pending payment when it is abandoned', async () => {
    const paymentId = await startSamplePayment(controls, customer, { kind: 'order', id: order.id });
    await callOnOrder(customer, abandonOrderContract);
    expect(await controls.get(paths.payment(paymentId))).toMatchObject({
      status: 'failed',
      failure_reason: 'abandoned',
    });
  });

  test('cannot be shipped', () => expectRefusal(shipOrder(), 'invalid_status'));
});

describe('a paid order', () => {
  beforeEach(async () => {
    order = await placeSampleOrder(controls, customer, [{ ...material, quantity: 2 }]);
    await payForTarget(controls, customer, { kind: 'order', id: order.id });
  });

  test('is refunded and restocked once when it is cancelled twice', async () => {
    await callOnOrder(customer, cancelOrderContract);
    await callOnOrder(customer, cancelOrderContract);
    expect([await getRefundedKrw(), await getStock()]).toEqual([50_000, 5]);
  });

  test("is refunded with the operator's reason when the operator cancels it", async () => {
    await callOnOrder(operator, cancelOrderAsOperatorContract, { reason: '파손' });
    expect((await getOrder()).cancellation).toMatchObject({ cause: 'operator', reason: '파손' });
    expect(await getRefundedKrw()).toBe(50_000);
  });

  test('is closed to other customers', async () => {
    const otherCustomer = await controls.createUser('customer');
    for (const contract of [cancelOrderContract, abandonOrderContract, deliverOrderContract]) {
      await expectRefusal(callOnOrder(otherCustomer, contract), 'forbidden');
    }
  });

  test('cannot be shipped by its customer', () => expectRefusal(shipOrder(customer), 'forbidden'));

  test('cannot be cancelled after it ships', async () => {
    await shipOrder();
    await expectRefusal(callOnOrder(customer, cancelOrderContract), 'order_already_shipped');
  });

  test('is either shipped or refunded when both happen together', { timeout: 30_000 }, async () => {
    await Promise.allSettled([shipOrder(), callOnOrder(customer, cancelOrderContract)]);
    const outcome = [(await getOrder()).status, await getRefundedKrw(), await getStock()];
    expect([
      ['shipped', 0, 3],
      ['cancelled', 50_000, 5],
    ]).toContainEqual(outcome);
  });

  test('keeps its shipping time when the tracking number is corrected', async () => {
    await shipOrder();
    const { shipment } = await getOrder();
    await shipOrder(operator, '111122223333');
    expect((await getOrder()).shipment).toEqual({ ...shipment, tracking_number: '111122223333' });
  });

  test('logs and notifies once for a repeated shipment and delivery', async () => {
    await shipOrder();
    await shipOrder();
    await callOnOrder(operator, deliverOrderContract);
    await callOnOrder(operator, deliverOrderContract);

    const actions = await controls.list({
      collection: collections.operatorActions,
      where: [['target_id', '==', order.id]],
    });
    const notifications = await controls.list({ collection: collections.notifications });
    expect(actions.map(({ kind }) => kind).sort()).toEqual(['deliver_order', 'ship_order']);
    expect(notifications.map(({ event }) => event).sort()).toEqual([
      'order_delivered',
      'order_paid',
      'order_shipped',
    ]);
  });
});

describe("a job's order", () => {
  let parties;
  beforeEach(async () => {
    const materials = [{ material_id: material.id, quantity: 2, price_krw: 25_000 }];
    parties = await createPaidJob(controls, { request: { materials } });
    order = { id: parties.job.order_id };
  });

  test('is refunded once when it is cancelled before its job', async () => {
    await callOnOrder(parties.customer, cancelOrderContract);
    expect(await getRefundedKrw()).toBe(50_000);

    await advanceJob(controls, parties, 'refunded');
    expect([await getRefundedKrw(), await getStock()]).toEqual([187_000, 5]);
  });

  test('stays paid for when its job is cancelled after shipping', async () => {
    await shipOrder();
    await advanceJob(controls, parties, 'refunded');
    expect([(await getOrder()).status, await getRefundedKrw()]).toEqual(['shipped', 137_000]);
  });
});
