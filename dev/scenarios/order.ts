import { randomUUID } from 'node:crypto';

import { placeOrderContract, type Material, type MaterialOrder, type User } from '@bulbit/domain';

import type { Controls } from '../functions/controls';
import { SAMPLE_ADDRESS } from './location';

/** Places an unpaid order for `SAMPLE_ADDRESS`. A material without a `quantity` is ordered once. */
export function placeSampleOrder(
  controls: Controls,
  customer: Pick<User, 'id' | 'display_name' | 'phone'>,
  materials: (Pick<Material, 'id' | 'price_krw'> & { quantity?: number })[],
): Promise<MaterialOrder> {
  return controls.call(customer, placeOrderContract, {
    id: randomUUID(),
    items: materials.map(({ id, price_krw, quantity = 1 }) => ({ material_id: id, quantity, price_krw })),
    recipient_name: customer.display_name,
    recipient_phone: customer.phone ?? '010-1234-5678',
    address: SAMPLE_ADDRESS,
  });
}
