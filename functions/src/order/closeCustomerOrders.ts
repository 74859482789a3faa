import { collections, paths } from '@bulbit/domain';

import type { Dependencies } from '../core/dependencies';
import { forEachDocumentInSeries } from '../core/paging';
import { runTransaction } from '../core/transaction';
import { cancelAndRefund } from './cancelOrder';
import { closeUnpaidOrder } from './closeUnpaidOrder';
import { listUnpaidOrders } from './listUnpaidOrders';

/** Cancels the customer's unpaid orders, for account deletion. */
export async function closeCustomerOrders(dependencies: Dependencies, customerId: string): Promise<void> {
  for (const order of await listUnpaidOrders(dependencies.database, customerId)) {
    await closeUnpaidOrder(dependencies, order, 'customer');
  }
}

/** An order cannot ship once its address is erased, so the customer gets its payment back. */
export function refundUnshippedOrders(dependencies: Dependencies, customerId: string): Promise<void> {
  return forEachDocumentInSeries(
    dependencies.database,
    {
      collection: collections.orders,
      where: [
        ['customer_id', '==', customerId],
        ['status', '==', 'paid'],
      ],
    },
    ({ id }) =>
      runTransaction(dependencies, async (transaction) => {
        const order = await transaction.get(paths.order(id));
        if (order.status === 'paid') await cancelAndRefund(transaction, order, 'customer');
      }),
  );
}
