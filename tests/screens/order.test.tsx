import { collections, paths, placeOrderContract, Refusal, shipOrderContract } from '@bulbit/domain';
import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { advanceJob } from '../../dev/scenarios/job';
import { createMaterial } from '../../dev/scenarios/material';
import { placeSampleOrder } from '../../dev/scenarios/order';
import { createPaidJob, payForTarget } from '../../dev/scenarios/payment';
import { setCheckoutOutcome } from '../support/mocks/payment';
import {
  controls,
  launchApp,
  openRoute,
  pressControl,
  setNetworkMode,
  typeText,
  waitForRoute,
} from '../support/phone';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const LIGHT_NAME = 'LED room light 50 W';
let customer, light;

beforeEach(async () => {
  [customer, light] = await Promise.all([
    controls.createUser('customer'),
    createMaterial(controls, { stock: 2 }),
  ]);
});

const listOrders = () => controls.list({ collection: collections.orders });

async function fillCart(launchOptions) {
  await launchApp({ user: customer, ...launchOptions });
  await openRoute('Tabs', { screen: 'Shop' });
  await pressControl(`Add ${LIGHT_NAME}`);
  await pressControl(`Increase ${LIGHT_NAME}`);
  await pressControl(/Cart · 2 items/);
}

async function fillCheckout(launchOptions) {
  await fillCart(launchOptions);
  await pressControl(/Check out/);
  await pressControl(/Use my location/);
  await typeText('Street address', '월드컵로13길 22');
}

async function createPaidOrder() {
  const order = await placeSampleOrder(controls, customer, [light]);
  await payForTarget(controls, customer, { kind: 'order', id: order.id });
  return order;
}

test('a customer buys from the shop, and the cart is then empty', async () => {
  await fillCheckout();
  await typeText('Mobile number', '+82 10 9876 5432');
  await pressControl(/Go to payment/);
  setCheckoutOutcome(controls, 'success');
  await pressControl(/^Pay/);

  await screen.findByText("We're packing the order");
  expect(await listOrders()).toMatchObject([
    { status: 'paid', total_krw: 50_000, recipient_phone: '+821098765432' },
  ]);
  await openRoute('Cart');
  expect(await screen.findByText('Your cart is empty')).toBeTruthy();
});

test('after a declined payment and a restart, the cart still holds the last items in stock', async () => {
  await fillCheckout();
  await pressControl(/Go to payment/);
  setCheckoutOutcome(controls, 'decline');
  await pressControl(/^Pay/);
  await screen.findByText("The payment didn't go through");

  await launchApp();
  await openRoute('Cart');
  await pressControl('Change the order');

  expect(await screen.findByRole('button', { name: /Check out/ })).toHaveTextContent(/50,000/);
  expect(await listOrders()).toMatchObject([{ status: 'cancelled' }]);
});

test('a lost reply at checkout leads to the payment of the one order', async () => {
  const wrapServices = ({ backend, ...services }) => {
    async function call(contract, input) {
      const result = await backend.call(contract, input);
      if (contract === placeOrderContract) throw new Refusal('unreachable');
      return result;
    }
    return { ...services, backend: { ...backend, call } };
  };
  await fillCheckout({ wrapServices });

  await pressControl(/Go to payment/);

  await waitForRoute('Payment');
  expect(await listOrders()).toHaveLength(1);
});

test('the cart explains a changed price and a sold-out item', async () => {
  await fillCart();
  await screen.findByText('Only 2 left');

  await controls.write({ [paths.material(light.id)]: { price_krw: 27_000 } });
  await screen.findByText(`${LIGHT_NAME} changed from ₩25,000 to ₩27,000.`);
  await controls.write({ [paths.material(light.id)]: { stock: 0, is_available: false } });

  expect(await screen.findByText(`${LIGHT_NAME} is sold out, so we removed it.`)).toBeTruthy();
  expect(screen.queryByRole('button', { name: /Check out/ })).toBeNull();
});

test('the cart keeps a changed price when the connection is lost', async () => {
  await fillCart();
  await screen.findByText('Only 2 left');
  await controls.write({ [paths.material(light.id)]: { price_krw: 27_000 } });
  const notice = `${LIGHT_NAME} changed from ₩25,000 to ₩27,000.`;
  await screen.findByText(notice);

  await setNetworkMode('offline');

  expect(screen.getByText(notice)).toBeTruthy();
});

test('an operator ships an order from the queue and marks it delivered', async () => {
  const order = await createPaidOrder();
  await launchApp({ user: await controls.createUser('operator') });
  await openRoute('Tabs', { screen: 'OperatorOrders' });

  await pressControl(new RegExp(LIGHT_NAME));
  await pressControl('Mark shipped');
  await pressControl('Hanjin', 'radio');
  await typeText('Tracking number', '6543-2109-8765');
  await pressControl('Save tracking');
  await pressControl('Mark delivered');
  await pressControl('Yes, it arrived');

  await screen.findByText('The order has arrived');
  expect((await controls.get(paths.order(order.id))).shipment).toMatchObject({
    carrier: 'hanjin',
    tracking_number: '654321098765',
  });
});

test("the queue shows the visit of a job's order", async () => {
  const materials = [{ material_id: light.id, quantity: 1, price_krw: light.price_krw }];
  await advanceJob(controls, await createPaidJob(controls, { request: { materials } }), 'scheduled');
  await launchApp({ user: await controls.createUser('operator') });

  await openRoute('Tabs', { screen: 'OperatorOrders' });

  expect(await screen.findByText(/^Visit .* 10:00$/)).toBeTruthy();
});

test('a customer copies the tracking number of a shipped order and confirms its delivery', async () => {
  const order = await createPaidOrder();
  const shipment = { order_id: order.id, carrier: 'cj', tracking_number: '654321098765' };
  await controls.call(await controls.createUser('operator'), shipOrderContract, shipment);
  await launchApp({ user: customer });
  await openRoute('OrderDetail', { orderId: order.id });

  await pressControl('Copy the tracking number');
  expect(setStringAsync).toHaveBeenCalledWith('654321098765');
  expect(screen.queryByRole('button', { name: 'Cancel order' })).toBeNull();
  await pressControl('I received it');
  await pressControl('Yes, it arrived');

  expect(await screen.findByText('The order has arrived')).toBeTruthy();
});

test('a customer cancels a paid order from the history and sees the refund', async () => {
  await createPaidOrder();
  await launchApp({ user: customer });
  await openRoute('Orders');

  await pressControl(new RegExp(LIGHT_NAME));
  await pressControl('Cancel order');
  await pressControl('Yes, cancel the order');

  expect(await screen.findByText('₩25,000 refunded')).toBeTruthy();
  expect((await controls.get(paths.material(light.id))).stock).toBe(2);
});
