import { cancelOrderContract, deliverOrderContract, shipOrderContract, type User } from '@bulbit/domain';

import type { CheckoutOutcome } from '../fakes/gateway/charges';
import { placeSampleOrder } from '../scenarios/order';
import { payForTarget, startSamplePayment } from '../scenarios/payment';
import type { SeedContext } from './context';

/** One order in each status, a declined and a pending payment, and a refund that the gateway refuses at first. */
export async function seedOrders({
  controls,
  customer,
  operator,
  otherCustomers,
  getMaterial,
}: SeedContext): Promise<void> {
  async function buyMaterials(
    buyer: User,
    materialIds: string[],
    outcome?: CheckoutOutcome,
  ): Promise<{ order_id: string }> {
    const order = await placeSampleOrder(controls, buyer, materialIds.map(getMaterial));
    await payForTarget(controls, buyer, { kind: 'order', id: order.id }, outcome);
    return { order_id: order.id };
  }

  const deliveredOrder = await buyMaterials(customer, ['smoke-alarm', 'wireless-doorbell']);
  await controls.call(operator, shipOrderContract, {
    ...deliveredOrder,
    carrier: 'cj',
    tracking_number: '000000000001',
  });
  await controls.call(customer, deliverOrderContract, deliveredOrder);

  const shippedOrder = await buyMaterials(customer, ['dining-pendant-light']);
  await controls.call(operator, shipOrderContract, {
    ...shippedOrder,
    carrier: 'hanjin',
    tracking_number: '000000000002',
  });

  await buyMaterials(otherCustomers[0], ['track-spotlight-10w', 'lighting-track-2m']);
  await controls.call(
    otherCustomers[1],
    cancelOrderContract,
    await buyMaterials(otherCustomers[1], ['usb-outlet'], 'refund_failure'),
  );
  const { order_id } = await buyMaterials(otherCustomers[2], ['cable-cover-set'], 'decline');
  await startSamplePayment(controls, otherCustomers[2], { kind: 'order', id: order_id });
}
