import { collections, MAX_UNPAID_ORDER_COUNT, type MaterialOrder } from '@bulbit/domain';

import type { Reader } from '../core/database';

export function listUnpaidOrders(reader: Reader, customerId: string): Promise<MaterialOrder[]> {
  return reader.list({
    collection: collections.orders,
    where: [
      ['customer_id', '==', customerId],
      ['status', '==', 'pending_payment'],
    ],
    limit: MAX_UNPAID_ORDER_COUNT,
  });
}
